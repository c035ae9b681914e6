import { glow, OUTLINE, spots, wash } from '../anatomy/brushes';
import { cetacean, FLIPPERS } from '../anatomy/cetacean';
import { line } from '../drawing';

/** A pale rounded forehead above a distinct beak, small flippers, and a curved fin far back. */
export const longmansBeakedWhale = () =>
  cetacean({
    body: 'M10 112C18 109.5 28 108 35 105C37 94 46 86 62 83C96 76 140 70 182 71C208 71 228 73 244 76C255 68 264 55 281 53C285 52.5 286 54 283 56C276 63 275 76 285 84C304 89 322 94 340 98Q358 101 372 104Q356 108 340 112C318 120 296 124 272 128C232 136 194 140 156 139C118 138 84 131 58 122C44 118.5 24 118.5 11 117C7 116.5 7 113 10 112Z',
    skin: ['#635a54', '#7c726a', '#948a81', '#aca39a'],
    marks: [
      glow([142, 124, 66, 26], '#e6e0d7', 0.85),
      wash('M30 104C32 84 48 78 64 80C60 94 60 106 70 113C82 118 92 124 98 140H30Z', '#e9e0d2', 5),
      glow([90, 104, 36, 12], '#4a423d', 0.75, 56),
      glow([20, 109, 24, 5], '#4a423d', 0.95, -12),
      glow([22, 118, 24, 5], '#e9d6cc', 0.9),
      spots([222, 114, 80, 16], 24, 2.2, '#eee9e1', 0.7),
      line('M52 118l15 4', OUTLINE, 0.6, 0.4),
    ],
    mouth: 'M9 113.5C22 113 36 113 45 111.5Q52 110 57 111',
    eye: [70, 105, 0.85],
    flipper: { shape: FLIPPERS.slender, at: [106, 124], size: 0.68, color: '#544c46' },
    // Beaked whales have no notch between the flukes.
    flukes: {
      notch: [372, 104],
      size: 1,
      color: '#635a54',
      shape: 'M5 0C5-8 8-15 13-20C-2-21-15-12-32-5V6C-18 13-2 27 19 25C10 18 5 9 5 0Z',
    },
  });
