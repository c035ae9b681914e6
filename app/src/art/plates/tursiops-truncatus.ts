import { glow, OUTLINE, sliver, wash } from '../anatomy/brushes';
import { cetacean, FLIPPERS } from '../anatomy/cetacean';
import { line, patch } from '../drawing';

/** Sturdy and plain grey, with a short thick beak and a tall curved fin. */
export const commonBottlenose = () =>
  cetacean({
    body: 'M13 112C15 109 22 107 29 105C30 91 46 80 72 73C100 66 135 63 163 63C180 52 196 32 223 28C228 27.5 229 29 226 32C215 43 213 61 231 70C270 77 305 89 338 96Q358 100 372 104Q356 109 338 113C315 121 295 125 270 130C230 141 190 146 150 145C110 144 76 137 52 128C38 123 22 122 14 119.5C10 118 10 114 13 112Z',
    skin: ['#6a7783', '#85929d', '#9eaab3', '#b9c2c9'],
    marks: [
      wash('M8 122C40 118 70 124 100 130C150 128 210 132 268 132V160H8Z', '#f0eeee', 8),
      wash(
        'M30 99C52 84 84 82 120 89C160 98 200 92 232 82C270 80 310 90 345 94V20H30Z',
        '#535f6b',
        6,
      ),
      patch(
        sliver([60, 108], [78, 114], [96, 128], 5) + sliver([29, 105], [44, 104], [58, 106], 2),
        '#535f6b',
        0.4,
      ),
      glow([19, 109, 16, 6], '#535f6b', 0.8, -15),
      line('M29 105Q35 108 43 108M62 78q3 0 5-2', OUTLINE, 0.7, 0.45),
      line('M178 104l17-5M179 107l17-5M180 110l16-5', '#dfe5e9', 0.5, 0.5),
    ],
    mouth: 'M12 114.5C22 113.5 32 116 42 115.5Q50 115 54 111.5',
    eye: [60, 106, 1],
    flipper: { shape: FLIPPERS.pointed, at: [97, 127], size: 1.1, color: '#596571' },
    flukes: { notch: [372, 104], size: 1.05, color: '#5b6773' },
  });
