import { glow, plate, spots } from '../anatomy/brushes';
import { cetacean, FLIPPERS } from '../anatomy/cetacean';
import { line, placed } from '../drawing';

const BODY =
  'M10 115C18 112.5 32 110 42 106.5C47 103 47 92 60 85C82 73 120 68 152 66C174 64 192 53 209 48C216 46 220 47 219 51C218 60 226 67 242 71C276 77 308 88 338 96Q358 100 372 104Q356 109 338 113C316 122 294 125 270 129C232 139 194 144 156 143C118 142 86 135 62 126C46 121 26 121 12 120C8 119.5 8 116 10 115Z';
const MOUTH = 'M9.5 117.5C26 116.5 44 114 56 114.5Q63 114.5 67 111.5';

const adult = () =>
  cetacean({
    body: BODY,
    skin: ['#e0b5ba', '#f0cacd', '#f7dddd', '#fdf0ed'],
    marks: [
      glow([130, 68, 85, 16], '#a99ba8', 0.5, -7),
      glow([275, 78, 70, 12], '#a99ba8', 0.45, 14),
      glow([206, 54, 26, 16], '#e796a4', 0.5),
      glow([26, 115, 30, 10], '#eba3ae', 0.6),
      glow([60, 95, 14, 8], '#ffffff', 0.4, -40),
      spots([128, 78, 56, 15], 80, 1.5, '#77717f', 0.55),
      spots([250, 86, 84, 19], 110, 1.5, '#77717f', 0.5),
      line('M43 106Q51 108.5 59 108.5M76 80q3 0 5-2', '#94626d', 0.7, 0.55),
    ],
    mouth: MOUTH,
    eye: [73, 107, 0.9],
    flipper: { shape: FLIPPERS.paddle, at: [108, 126], size: 0.98, color: '#e9b7bd' },
    flukes: { notch: [372, 104], size: 1.05, color: '#d9a2ab' },
  });

const calf = () =>
  cetacean({
    body: BODY,
    skin: ['#4b535d', '#656e78', '#8b939b', '#b9bec3'],
    marks: [],
    mouth: MOUTH,
    eye: [73, 107, 1.3],
    flipper: { shape: FLIPPERS.paddle, at: [108, 126], size: 1.05, color: '#565f69' },
    flukes: { notch: [372, 104], size: 1.1, color: '#565f69' },
  });

/**
 * Pink, with a long narrow beak and a low fin on a wide base. The calf is there because it is as
 * dark as a finless porpoise, but has the fin and the beak.
 */
export const chineseWhiteDolphin = () =>
  plate(
    placed('translate(0 -20)', ...adult().layers),
    placed('translate(184 114) scale(0.42 0.45)', ...calf().layers),
  );
