import { wash } from '../anatomy/brushes';
import { cetacean, FLIPPERS } from '../anatomy/cetacean';
import { oval, patch } from '../drawing';

/** Very slender, in three bands of colour, with a thin dark-tipped beak and an upright fin. */
export const spinnerDolphin = () =>
  cetacean({
    body: 'M8 111.5C20 109.5 38 108 51 104.5C58 96 70 89 90 84C114 78 142 75 172 75C185 64 195 47 209 40C213 38.5 214 40 213.5 43C212 55 214 71 226 79C266 84 305 94 338 99Q358 101 372 104Q356 107 338 110C315 115 296 121 272 122C232 129 194 133 158 132C122 131 94 127 70 119.5C52 116 24 116 10 115.5C6 115 6 112 8 111.5Z',
    skin: ['#a4abb1', '#aeb3b6', '#bcbfc0'],
    marks: [
      wash(
        'M20 114C50 111 74 110 104 117C150 117 200 113 238 116Q262 118 280 128V150H20Z',
        '#fbf8f5',
        1.5,
      ),
      wash(
        'M54 101C76 91 104 92 136 95C180 99 220 95 256 95C290 96 320 102 350 104V20H54Z',
        '#434d59',
        1.5,
      ),
      patch(
        'M4 106L51 103L77 103.5V106L56 107.5L58 112L22 114L18 119H4Z' + oval(78, 105, 4.5, 3),
        '#262d36',
      ),
      patch('M80 104Q98 109 118 117L105 122Q94 112 79 107Z', '#56616d', 0.9),
    ],
    mouth: 'M7 113.5C26 112.5 48 112 62 111.5Q68 111.5 72 109.5',
    eye: [78, 105, 0.9],
    flipper: { shape: FLIPPERS.slender, at: [112, 119], size: 0.98, color: '#434d59' },
    flukes: { notch: [372, 104], size: 0.88, color: '#48525e' },
  });
