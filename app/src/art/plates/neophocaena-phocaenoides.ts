import { glow, OUTLINE, spots } from '../anatomy/brushes';
import { cetacean, FLIPPERS } from '../anatomy/cetacean';
import { line, patch } from '../drawing';

/** No fin and no beak; a low ridge with a strip of small bumps runs along the back. */
export const finlessPorpoise = () =>
  cetacean({
    body: 'M30 112C25 104 26 91 37 83C48 75 64 75 80 74C108 69 140 66 172 67C200 67 222 69 244 75C276 83 302 93 326 97Q344 100 358 104Q342 108 326 111C302 116 282 121 258 127C224 136 188 141 152 140C118 139 94 134 72 129C56 127 40 124 33 119Q29 116 30 112Z',
    skin: ['#39424b', '#505b66', '#6e7a85', '#98a3ab'],
    marks: [
      glow([48, 122, 36, 12], '#ccd3d8', 0.7, 12),
      glow([44, 89, 17, 8], '#ffffff', 0.24, -35),
      patch('M112 69C160 62 230 62 286 87C236 75 180 76 112 69Z', '#232a31', 0.55),
      spots([190, 70, 62, 5], 110, 1.1, '#aab4bc', 0.65),
      line('M64 77q3 1 6-1M80 96q4 12 1 24', OUTLINE, 0.7, 0.22),
    ],
    mouth: 'M30 113C37 115.5 46 115 53 111',
    eye: [60, 104, 0.95],
    flipper: { shape: FLIPPERS.pointed, at: [94, 122], size: 1.18, color: '#434d57' },
    flukes: {
      notch: [358, 104],
      size: 1.15,
      color: '#47515b',
      shape:
        'M1 0C4-2 4-7 6-11C8-16 13-19 18-21C2-23-15-14-32-5V6C-15 13 3 26 21 24C15 22 10 18 8 13C6 8 5 2 1 0Z',
    },
  });
