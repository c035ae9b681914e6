import { glow, OUTLINE, scatter, scratches, sliver, times } from '../anatomy/brushes';
import { cetacean, FLIPPERS } from '../anatomy/cetacean';
import { line, patch, placed, ramp } from '../drawing';

const JAW = 'M28 125C50 124 76 121 98 117L104 128C80 129 52 130 30 128.5Q26 127 28 125Z';

const wrinkles = () =>
  times(
    110,
    (index) =>
      `M${(132 + scatter(index, 1) * 180).toFixed(1)} ${(78 + scatter(index, 2) * 54).toFixed(1)}q3-2 6 0t7 0`,
  ).join('');
const teeth = () =>
  times(12, (index) => `M${32 + index * 4.5} ${125 - index * 0.42}l1-3l1.2 2.8Z`).join('');

/** A third of it is square head. Narrow jaw, wrinkled skin, a hump, and a blow angled forward. */
export const spermWhale = () =>
  cetacean({
    body: 'M24 118C15 114 13 100 14 87C14 77 19 72 30 71C60 69 96 70 122 73C160 70 200 71 232 75C242 73 249 66 257 67C263 68 263 77 271 81Q278 79 283 84Q290 82 295 87Q302 86 307 91Q313 90 318 94C336 98 354 100 368 104Q354 109 338 113C318 123 300 128 278 128C240 136 200 141 162 139C136 138 116 133 98 128L90 119C68 120 40 122 24 118Z',
    skin: ['#45423f', '#575350', '#625e5b', '#6f6b68'],
    marks: [
      line(wrinkles(), '#262423', 0.8, 0.4),
      placed('translate(0 1)', line(wrinkles(), '#b5afa9', 0.6, 0.25)),
      glow([56, 83, 46, 10], '#ffffff', 0.16),
      glow([70, 105, 54, 6], OUTLINE, 0.2, -4),
      glow([58, 121, 46, 5], '#f1ede8', 0.95, -2),
      glow([226, 136, 32, 8], '#e3ded8', 0.7, -8),
      scratches([44, 96, 26, 16], 12, 16, '#d8d3cd', 0.4),
      line('M20 77q3-4 8-3', OUTLINE, 1.2, 0.8),
    ],
    mouth: 'M88 119.5L101 116',
    eye: [109, 108, 0.8],
    flipper: { shape: FLIPPERS.paddle, at: [132, 126], size: 0.68, color: '#484542' },
    flukes: {
      notch: [368, 104],
      size: 1.2,
      color: '#4f4b48',
      shape: 'M1 0L7-3C9-10 10-17 10-24C-4-20-17-12-32-5V6C-16 14-2 24 13 27C12 19 10 10 7 3Z',
    },
    extras: [
      { d: teeth(), fill: '#fffaf0', stroke: '#575350', width: 0.3 },
      patch(JAW, ramp([50, 0], [104, 0], [0, '#ebe6df'], [0.7, '#8a8581'], [1, '#625e5b', 0])),
      line(
        'M90 118.5C70 122 48 124 28 125Q26 127 30 128.5C52 130 80 129 98 128',
        OUTLINE,
        0.6,
        0.65,
      ),
      glow([15, 52, 24, 9], '#7fa9c9', 0.55, 66),
      patch(
        sliver([23, 71], [18, 52], [7, 38], 2) +
          sliver([23, 71], [21, 50], [14, 33], 2) +
          sliver([22, 71], [15, 58], [5, 50], 1.5),
        '#ffffff',
        0.85,
      ),
    ],
  });
