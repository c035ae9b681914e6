import { OUTLINE, sliver, wash } from '../anatomy/brushes';
import { cetacean, FLIPPERS } from '../anatomy/cetacean';
import { line, patch } from '../drawing';

/** Smaller than the pygmy, with a shorter, more pointed snout and a taller fin at mid-back. */
export const dwarfSpermWhale = () =>
  cetacean({
    body: 'M27 106C26 99 34 89 46 83C68 72 104 68 138 68L170 68C185 58 198 40 221 36C226 35.5 227 37 224 40C216 50 216 66 231 74C266 80 296 93 324 98Q342 101 356 104Q342 108 324 112C300 119 282 125 258 131C222 140 186 144 150 143C114 142 84 135 62 125C55 123.5 48 122 45 119L45 116.5C36 115 28 112 27 106Z',
    skin: ['#454c56', '#5e6670', '#858c94', '#abb0b5'],
    marks: [
      wash('M40 119C62 115 82 122 104 124C150 122 206 125 266 130V160H40Z', '#f3ebe8', 9),
      patch('M74 90C84 97 86 111 79 124L85 126C92 111 88 97 74 90Z', '#f3f0ee', 0.92),
      patch(sliver([73, 92], [87, 104], [77, 122], 2.5), '#333a43', 0.8),
      line('M64 123l9 3M66 126l8 3', OUTLINE, 0.6, 0.4),
    ],
    mouth: 'M45 117Q54 118.5 63 116',
    eye: [62, 101, 1.05],
    flipper: { shape: FLIPPERS.paddle, at: [99, 124], size: 0.86, color: '#515963' },
    flukes: { notch: [356, 104], size: 1.02, color: '#515963' },
  });
