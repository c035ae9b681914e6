import { scratches, spots, wash } from '../anatomy/brushes';
import { cetacean, FLIPPERS } from '../anatomy/cetacean';

/** The forehead slopes into the beak with no crease. Big flippers, a narrow cape, pale lips. */
export const roughToothedDolphin = () =>
  cetacean({
    body: 'M11 113C26 108 40 101 54 93C80 77 122 68 160 68C177 56 194 36 216 31C221 30 222 32 220 35C214 48 215 65 232 74C270 80 305 90 338 97Q358 100 372 104Q356 108 338 112C315 120 295 123 270 127C230 136 192 141 154 140C116 139 86 134 60 126C44 121.5 24 120 13 118.5C9 118 8 114.5 11 113Z',
    skin: ['#65636f', '#7b7885', '#8b8893', '#96939c'],
    marks: [
      wash(
        'M30 104C60 86 92 80 122 79C146 78 160 80 180 89C204 98 230 90 254 84L345 96V20H30Z',
        '#34333e',
        2.5,
      ),
      wash(
        'M6 113C26 112 46 111 62 114C74 119 84 125 102 126C120 129 128 121 142 125S164 121 178 125S204 121 218 126S246 124 262 132V160H6Z',
        '#f6e7e5',
        2,
      ),
      spots([184, 118, 88, 10], 44, 3, '#f3e2e0', 0.75),
      spots([180, 130, 84, 6], 30, 2.4, '#7b7885', 0.7),
      scratches([200, 104, 90, 12], 9, 18, '#e6e0e4', 0.5),
    ],
    mouth: 'M10 115.5C26 115 44 115 57 114.5Q65 114 69 111',
    eye: [75, 105, 1.15],
    flipper: { shape: FLIPPERS.pointed, at: [116, 123], size: 1.36, color: '#44424e' },
    flukes: { notch: [372, 104], size: 1.08, color: '#484652' },
  });
