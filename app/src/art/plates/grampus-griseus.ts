import { glow, OUTLINE, scratches, spots } from '../anatomy/brushes';
import { cetacean, FLIPPERS } from '../anatomy/cetacean';
import { line } from '../drawing';

/** A blunt pale head, a body covered in scars, and a tall dark fin. */
export const rissosDolphin = () =>
  cetacean({
    body: 'M15 114C11 106 13 92 23 83C36 72 60 68 84 65C108 62 130 62 148 63C163 48 180 22 208 16C213 15 215 17 212 21C201 35 198 60 218 71C260 80 302 94 338 99Q358 101 372 104Q356 108 338 110C312 114 290 118 264 124C224 135 182 144 140 144C100 144 62 137 36 128C24 124 15 120 15 114Z',
    skin: ['#69727c', '#89929a', '#a2a9af', '#c0c5c8'],
    marks: [
      glow([40, 102, 84, 48], '#eef0f0', 0.9),
      glow([130, 139, 84, 16], '#fafafa', 0.9),
      glow([194, 36, 50, 46], '#343c46', 1),
      scratches([160, 98, 124, 32], 85, 32, '#ffffff', 0.8),
      scratches([270, 102, 56, 13], 16, 20, '#ffffff', 0.7),
      scratches([186, 50, 10, 16], 5, 14, '#ffffff', 0.6),
      scratches([56, 94, 34, 20], 12, 18, '#7b848d', 0.45),
      spots([170, 100, 120, 26], 22, 2.8, '#ffffff', 0.6),
      glow([53, 106, 11, 7], '#4b545e', 0.6),
      line('M25 85Q16 97 18 111', OUTLINE, 0.8, 0.3),
    ],
    mouth: 'M15.5 116.5C26 118 38 115.5 46 110.5',
    eye: [53, 105, 1.05],
    flipper: { shape: FLIPPERS.sickle, at: [88, 126], size: 1.08, color: '#454e58' },
    flukes: { notch: [372, 104], size: 1, color: '#4a535d' },
  });
