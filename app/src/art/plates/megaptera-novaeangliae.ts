import { glow, spots, wash } from '../anatomy/brushes';
import { cetacean } from '../anatomy/cetacean';
import { pleats } from '../anatomy/rorqual';
import { line, placed } from '../drawing';

const KNOBS =
  'M19 95.5h1M28 92h1M38 89h1M49 86h1M60 83h1M32 94h1M44 91.5h1M56 89.5h1M68 89h1M14 105h1M19 109h1M26 103h1M38 102h1M51 102h1M64 103h1';

/** White flippers a third of its length, a knobbly head, and a stubby fin on a hump. */
export const humpbackWhale = () =>
  cetacean({
    body: 'M11 99C26 91 50 84 72 80Q79 74 88 76C124 66 170 63 208 67C220 66 228 62 238 61C244 59 249 55 254 56C256 58 252 64 259 73Q270 76 276 80Q283 80 288 84Q295 84 300 88C322 95 348 100 368 104Q354 109 338 113C316 120 298 127 274 130C238 141 196 149 150 149C104 149 60 139 32 122C20 115 9 108 9 102Z',
    skin: ['#1e242c', '#2b333d', '#39424d', '#4a545f'],
    marks: [
      wash('M34 124C58 122 74 131 98 130S140 136 164 135S210 138 236 143V160H34Z', '#e9edef', 5),
      pleats([20, 110], [166, 124], 4.2, '#77838f'),
      spots([214, 130, 50, 8], 36, 2, '#e9edef', 0.6),
      spots([22, 113, 9, 5], 14, 2, '#e6dfcd'),
      line('M12 101.5C34 97 62 95 80 102Q88 107 96 111', '#8793a0', 0.7, 0.6),
    ],
    mouth: 'M10 100.5C34 96 62 94 80 101Q88 106 96 110',
    eye: [94, 102, 0.75],
    flipper: {
      shape:
        'M-10-2Q-9 8-4 13Q-4 19 3 21Q4 28 12 30Q14 37 23 38Q27 45 35 45Q40 51 47 51Q53 57 60 56Q66 61 72 60Q82 65 91 63C94 61 88 57 82 54C56 40 32 20 12-4',
      at: [124, 122],
      size: 1,
      color: '#e2e6e8',
      marks: [
        glow([4, 0, 44, 24], '#2b333d', 1, 45),
        glow([58, 38, 60, 12], '#39424d', 0.35, 34),
        spots([32, 28, 18, 14], 26, 1.8, '#39424d', 0.6),
      ],
    },
    flukes: {
      notch: [368, 104],
      size: 1.25,
      color: '#2b333d',
      shape:
        'M1 0L5-3L5-6L7-8L6.5-11L9-13L9-16L12-18L16-23C0-23-16-14-32-5V6C-16 17 2 27 19 26L14 22L13 19L10 17L10 14L7.5 11L8 8L5 6L5 3Z',
    },
    extras: [
      line(KNOBS, '#1e242c', 4),
      placed('translate(-0.4 -0.7)', line(KNOBS, '#6c7885', 1.8)),
    ],
  });
