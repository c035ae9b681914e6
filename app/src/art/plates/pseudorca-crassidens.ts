import { glow } from '../anatomy/brushes';
import { cetacean, FLIPPERS } from '../anatomy/cetacean';
import { line } from '../drawing';

/** Long, slim and black, with a tapering round head, a central fin and an elbow in the flipper. */
export const falseKillerWhale = () =>
  cetacean({
    body: 'M15 112C9 111 8 104 13 98C22 87 44 81 70 78C104 74 140 73 172 74C183 63 195 49 213 47C220 46.5 221 49 218 52C210 60 209 71 221 77C262 81 304 91 340 98Q360 101 374 104Q358 108 340 111C316 118 294 121 268 124C228 130 190 133 150 132C110 131 72 128 44 123C30 120.5 18 118 15 112Z',
    skin: ['#1b2026', '#272e36', '#333b44', '#414a54'],
    marks: [
      glow([84, 129, 46, 8], '#9aa4ad', 0.75, 6),
      glow([34, 93, 22, 6], '#ffffff', 0.2, -24),
      line('M16 113.5C28 115 42 114 52 110', '#8a949e', 0.8, 0.6),
    ],
    mouth: 'M15 112C28 114 42 113 52 109',
    eye: [57, 104, 0.9],
    flipper: { shape: FLIPPERS.elbowed, at: [86, 121], size: 1, color: '#1f252c' },
    flukes: { notch: [374, 104], size: 0.92, color: '#272e36' },
  });
