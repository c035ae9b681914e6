import { glow, sliver, wash } from '../anatomy/brushes';
import { cetacean, FLIPPERS } from '../anatomy/cetacean';
import { patch } from '../drawing';

/** A squarish shark-like head, a false gill, and a tiny hooked fin behind the middle of the back. */
export const pygmySpermWhale = () =>
  cetacean({
    body: 'M12 103C12 94 15 84 25 79C44 69 92 64 134 63C168 62 200 65 226 70C235 65 243 57 255 57C259 57 260 59 257 61C252 65 252 73 260 78C288 85 312 94 338 98Q356 101 370 104Q356 108 338 112C312 119 292 126 266 132C228 142 186 147 146 146C108 145 76 137 54 127C46 125 38 123 35 120L35 117C24 113 13 109 12 103Z',
    skin: ['#3d4a59', '#566575', '#7d8a97', '#a5aeb7'],
    marks: [
      wash('M30 120C56 116 76 124 100 127C150 126 210 128 274 132V160H30Z', '#f1e5e3', 9),
      glow([45, 102, 8, 6], '#d9dee3', 0.55),
      patch('M68 88C79 96 81 112 73 126L80 128C87 112 83 96 68 88Z', '#f1eeee', 0.92),
      patch(sliver([67, 90], [82, 104], [71, 124], 2.6), '#2f3a47', 0.8),
    ],
    mouth: 'M35 117.5Q47 119.5 57 117',
    eye: [55, 101, 1],
    flipper: { shape: FLIPPERS.paddle, at: [94, 126], size: 0.92, color: '#4a5868' },
    flukes: { notch: [370, 104], size: 1.05, color: '#4a5868' },
  });
