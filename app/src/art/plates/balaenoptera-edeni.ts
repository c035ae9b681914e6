import { spots, wash } from '../anatomy/brushes';
import { cetacean, FLIPPERS } from '../anatomy/cetacean';
import { headFromAbove, pleats } from '../anatomy/rorqual';
import { line } from '../drawing';

/** Three ridges on the head, a dark lower jaw, and an upright curved fin far back. */
export const brydesWhale = () =>
  cetacean({
    body: 'M9 104C24 97 48 91 68 88Q73 85 80 86.5C120 81 170 80 214 83C234 84 250 86 262 87C269 81 273 69 286 66C289 65.5 290 67 288 69C283 75 283 86 291 91C310 94 328 98 344 100Q362 102 374 105Q360 108 344 111C320 117 296 120 270 123C230 129 190 134 146 135C104 136 60 131 32 120C20 115 10 111 8 107Z',
    skin: ['#2f3a46', '#3f4b58', '#586572', '#7d8994'],
    marks: [
      wash('M34 125C70 125 110 125 150 125C190 124 226 126 262 128V150H34Z', '#eee7e6', 6),
      pleats([20, 112], [168, 119], 2.6, '#3a4552'),
      line('M16 102C32 96.5 50 92.5 66 90M26 101.5C40 97.5 54 95.5 68 94', '#b9c6d1', 0.9, 0.8),
      spots([250, 104, 70, 12], 26, 1.6, '#aeb9c3', 0.45),
    ],
    mouth: 'M9 105C30 102 58 101 76 105Q85 108 92 112',
    eye: [88, 104, 0.7],
    flipper: { shape: FLIPPERS.slender, at: [122, 120], size: 0.82, color: '#36424f' },
    flukes: { notch: [374, 105], size: 0.98, color: '#3d4956' },
    extras: [headFromAbove('#465361', 'M8 0H60M20-4Q40-8.5 62-9M20 4Q40 8.5 62 9')],
  });
