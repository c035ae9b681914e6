import { sliver, wash } from '../anatomy/brushes';
import { cetacean, FLIPPERS } from '../anatomy/cetacean';
import { patch } from '../drawing';

/** Stocky, with a stub of a beak, a tiny fin and flippers, and a wide dark band along the side. */
export const frasersDolphin = () =>
  cetacean({
    body: 'M15 112C17 109.5 21 108 26 106.5C28 93 44 82 70 75C100 67 140 64 178 65C190 59 199 48 212 44C215 43 216 44.5 215 47C212 55 213 65 222 70C264 76 305 90 338 97Q358 101 372 104Q356 108 338 112C316 120 298 128 272 131C232 141 192 146 152 145C110 144 74 137 48 126C36 121.5 24 120 17 118C13 117 13 114 15 112Z',
    skin: ['#8a909c', '#a5a7ac', '#b5b4b4'],
    marks: [
      wash('M14 118L56 110C120 104 210 112 282 128V160H14Z', '#f9e6e3', 1.5),
      wash('M28 98C56 82 96 82 140 85C200 88 250 92 290 102L350 112V20H28Z', '#525a6c', 4),
      patch(sliver([44, 97], [160, 84], [284, 119], 4), '#efe6d8', 0.85),
      wash(
        'M25 106C40 103 52 99 72 99C140 95 214 104 282 130L272 134C206 114 140 111 76 113C56 113 44 110 25 110Z',
        '#20252f',
        1.5,
      ),
      patch(
        'M10 106H28L42 114L28 118L10 122Z' + sliver([34, 116], [66, 117], [98, 128], 4.5),
        '#20252f',
      ),
    ],
    mouth: 'M14 114.5C22 114 30 115.5 39 115Q46 114.5 49 112',
    eye: [56, 106, 1],
    flipper: { shape: FLIPPERS.slender, at: [95, 128], size: 0.72, color: '#2f3643' },
    flukes: { notch: [372, 104], size: 0.82, color: '#4b5364' },
  });
