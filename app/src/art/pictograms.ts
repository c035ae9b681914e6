import type { SpeciesGroup, Status } from '@tidecall/core/reports/vocabulary';

import {
  box,
  type Drawing,
  INK,
  type Layer,
  line,
  oval,
  patch,
  placed,
  type Shape,
} from './drawing';
import { LEAPING_DOLPHIN, LEVEL_DOLPHIN, TURTLE_LIMBS, TURTLE_SHELL } from './figures';

const SECONDARY = 0.55;

const pictogram = (...layers: Layer[]): Drawing => ({ width: 100, height: 100, layers });
const stencil = (...parts: string[]): Shape => ({ d: parts.join(''), fill: INK, holes: true });
const waves = (x: number, y: number, count: number) =>
  `M${x} ${y}${'q5.5-6 11 0t11 0'.repeat(count)}`;

const BEACHED_DOLPHIN =
  'M97 65C94 63 91 62 88 61.5C86 52 75 48 61 49C56 42 49 39 41 40C44 43 45 47 44 51C34 51 26 46 22 36C26 32 28 25 26 18C23 23 19 25 16 29C12 28 7 29 1 27C4 34 9 37 15 38C17 58 32 75 56 74C70 73.5 85 71 95 69C98 68.5 98.5 66 97 65Z';

const UPTURNED_DOLPHIN =
  'M97 48L87 51C86 60 76 64 60 63C55 70 47 75 38 74C42 70 43 66 42 61C33 59 25 55 18 53C14 58 8 61 1 60C4 56 6 54 9 51C7 48 5 45 4 41C11 41 15 44 19 47C30 42 42 35 58 35.5C56 31 53 28 49 26Q48 23 52 23C61 24 67 30 70 37C80 39 88 42 96 42.5C100 43 100 47 97 48Z';

const SHELL_IN_MESH = [
  'M50 39L63 52L50 65L37 52Z',
  'M42.5 27.3Q50 24.7 57.5 27.3L50 34.5Z',
  'M39 29.5L47.5 37L34.7 49.7L29 44Q31 34.5 39 29.5Z',
  'M61 29.5L52.5 37L65.3 49.7L71 44Q69 34.5 61 29.5Z',
  'M34.7 54.3L47.7 67.3L38 77Q31 69 29 60Z',
  'M65.3 54.3L52.3 67.3L62 77Q69 69 71 60Z',
  'M50 69.6L60 79.5Q55 84.5 50 87Q45 84.5 40 79.5Z',
  'M28 47.6L32.4 52L28 56.4ZM72 47.6L67.6 52L72 56.4Z',
];
const NET =
  'M20 7L95 82M5 22L80 97M5 52L50 97M65 22L95 52M80 7L5 82M95 22L20 97M95 52L50 97M35 22L5 52';

export const STATUS_PICTOGRAMS: Record<Status, Drawing> = {
  sighting: pictogram(
    stencil(LEAPING_DOLPHIN),
    line(waves(6, 78, 4), INK, 6),
    line(waves(17, 92, 3), INK, 6, SECONDARY),
  ),
  live_stranded: pictogram(
    patch(oval(77, 21, 8), INK),
    line(
      'M77 4v3M77 35v3M60 21h3M91 21h3M65 9l2 2M87 31l2 2M89 9l-2 2M67 31l-2 2',
      INK,
      4,
      SECONDARY,
    ),
    patch('M3 91C25 80 60 77 98 73V91Q98 96 93 96H5Q0 95 3 91Z', INK, SECONDARY),
    stencil(BEACHED_DOLPHIN, oval(78, 61, 2.3), 'M66 62Q62 70 51 70Q58 66 60 61Z'),
  ),
  injured: pictogram(
    placed(
      'translate(0 21)',
      stencil(
        LEVEL_DOLPHIN,
        oval(78, 50, 2.3),
        'M52 39Q53 49 44 54Q44 45 52 39ZM64 39Q65 49 56 54Q56 45 64 39Z',
      ),
    ),
    placed(
      'translate(72 25) rotate(-32)',
      stencil(
        box(-27, -11, 54, 22, 11),
        box(-10, -7.5, 20, 15, 2),
        oval(-4, -3, 1.8),
        oval(4, -3, 1.8),
        oval(-4, 3, 1.8),
        oval(4, 3, 1.8),
      ),
    ),
  ),
  entangled: pictogram(line(NET, INK, 2.6, SECONDARY), stencil(TURTLE_LIMBS, ...SHELL_IN_MESH)),
  dead: pictogram(
    stencil(
      UPTURNED_DOLPHIN,
      'M76 51l2.3-2.3l1.7 1.7l-2.3 2.3l2.3 2.3l-1.7 1.7l-2.3-2.3l-2.3 2.3l-1.7-1.7l2.3-2.3l-2.3-2.3l1.7-1.7Z',
      'M30 47C44 36 64 37 84 44C66 45 48 43 30 47Z',
    ),
    line('M6 75H26M64 75H94M22 89H78', INK, 6, SECONDARY),
  ),
};

export const GROUP_PICTOGRAMS: Record<SpeciesGroup, Drawing> = {
  cetacean: pictogram(placed('translate(0 14)', stencil(LEAPING_DOLPHIN))),
  turtle: pictogram(stencil(TURTLE_LIMBS, TURTLE_SHELL)),
};
