import { glow, spots, wash } from '../anatomy/brushes';
import { cetacean, FLIPPERS } from '../anatomy/cetacean';
import { line, oval, patch } from '../drawing';

/** A dark cape that sweeps low in front of the fin, pale spots, and white lips and beak tip. */
export const spottedDolphin = () =>
  cetacean({
    body: 'M10 112C18 109.5 32 107.5 42 104.5C46 94 58 86 80 81C106 74 140 71 172 72C185 61 198 43 222 40C226 39.5 227 41 224 44C213 52 210 68 224 76C264 81 305 91 338 98Q358 101 372 104Q356 108 338 112C315 119 295 122 270 124C230 132 192 137 154 136C118 135 86 130 62 122C46 118 24 118 12 117C8 116.5 8 113 10 112Z',
    skin: ['#77838f', '#909ba5', '#a3adb5', '#bcc3c9'],
    marks: [
      wash(
        'M44 99C60 90 78 90 98 98C124 110 150 116 176 112C208 106 232 88 268 82V20H44Z',
        '#343e4a',
        1.5,
      ),
      glow([312, 92, 56, 11], '#3f4a56', 0.9, 12),
      patch(
        'M5 106L42 103Q56 104 70 103V108Q58 107 52 109L58 114Q82 114 104 119V125Q78 117 54 118L5 124Z' +
          oval(70, 105, 5, 3.5),
        '#343e4a',
        0.92,
      ),
      spots([178, 98, 96, 20], 230, 1.4, '#eef2f5'),
      spots([280, 104, 50, 13], 60, 1.5, '#eef2f5'),
      spots([172, 125, 104, 10], 130, 1.8, '#46515d', 0.7),
      line('M10 114.5C24 113.5 42 113 54 113', '#ffffff', 2.8),
      patch(oval(11, 114, 6, 6), '#ffffff'),
    ],
    mouth: 'M9 114.5C24 113.5 42 113 54 113Q60 112.5 64 110',
    eye: [70, 105, 0.95],
    flipper: { shape: FLIPPERS.pointed, at: [104, 121], size: 0.88, color: '#3a4551' },
    flukes: { notch: [372, 104], size: 0.92, color: '#414c58' },
  });
