import { form, glow, OUTLINE, plate, spots } from '../anatomy/brushes';
import { turtleEye } from '../anatomy/turtle';
import { blend, line, patch, placed } from '../drawing';

const SHELL =
  'M106 88C112 58 150 40 196 42C254 44 312 76 364 106C312 122 258 144 196 144C150 144 110 128 106 88Z';
const HEAD =
  'M24 104C22 94 30 83 43 78C58 72 76 74 90 75C104 74 116 66 132 60L146 134C122 134 104 126 88 122C68 121 46 120 33 113Q26 109 24 104Z';
const FORE_FLIPPER =
  'M-16-12C-24 8-22 28-4 42C26 64 90 74 146 64C150 63 149 61 145 60C104 54 56 42 32 22C24 14 22 2 22-12Z';
const HIND_FLIPPER =
  'M272 124C282 146 304 160 330 158C342 156 346 148 342 140C336 128 330 116 322 106Z';
const RIDGES = [
  'M116 68C160 34 250 46 362 105',
  'M109 80C160 50 250 64 362 106',
  'M107 94C160 78 250 88 362 106',
  'M113 110C164 114 250 118 362 106',
  'M124 123C176 156 262 138 362 107',
].join('');

const HIDE = '#232a33';
const PALE = '#e6ecef';

const foreFlipper = () =>
  form(
    FORE_FLIPPER,
    patch(FORE_FLIPPER, HIDE),
    glow([24, 36, 54, 10], '#ffffff', 0.16, 28),
    spots([44, 36, 88, 36], 200, 1.9, PALE),
  );

/** No scutes: a black, white-spotted hide with ridges that meet in a point, and huge flippers. */
export const leatherbackTurtle = () =>
  plate(
    placed('translate(130 62) rotate(-2) scale(0.74 -0.66)', foreFlipper()),
    form(HIND_FLIPPER, patch(HIND_FLIPPER, HIDE), spots([314, 140, 32, 20], 46, 1.8, PALE)),
    form(
      HEAD,
      patch(HEAD, blend([70, 78], [66, 128], HIDE, '#39424d', '#a9aeb4')),
      spots([76, 104, 58, 30], 150, 2.2, PALE),
      glow([60, 78, 10, 5], '#eeb0b8', 1),
      glow([118, 100, 18, 44], OUTLINE, 0.5),
    ),
    // The upper jaw has a tooth-like cusp between two notches.
    line('M25 104l3-2l4 6l4-6C44 105 54 108 64 105', '#b8c0c7', 2.2, 0.7),
    line('M25 104l3-2l4 6l4-6C44 105 54 108 64 105', OUTLINE, 1.1),
    turtleEye([46, 91]),
    placed('translate(134 122) rotate(-1)', foreFlipper()),
    form(
      SHELL,
      patch(SHELL, blend([0, 42], [0, 144], HIDE, '#3d4855', '#2c343f', '#1a2027')),
      placed('translate(0 -4)', line(RIDGES, '#ffffff', 8, 0.07)),
      placed('translate(0 3)', line(RIDGES, '#0a0d11', 5, 0.45)),
      spots([220, 96, 130, 52], 340, 1.7, PALE, 0.6),
      line(RIDGES, '#b3bfc9', 1.7, 0.9),
    ),
  );
