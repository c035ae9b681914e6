import {
  box,
  type Drawing,
  fade,
  type Layer,
  line,
  oval,
  patch,
  placed,
  type Shape,
} from './drawing';
import { FLUKE, LEAPING_DOLPHIN, TURTLE_LIMBS, TURTLE_SHELL } from './figures';

// Mid blues and translucency, so that one drawing serves the light page and the dark one.
const BLUE = '#1198f5';
const DEEP = '#0a79d4';
const FOAM = '#eef9ff';

const SURFACE = `M24 112${'q12-7 24 0t24 0'.repeat(4)}`;
const ABOVE_WATER = `${SURFACE}V0H24Z`;

const cutOut = (...parts: string[]): Shape => ({ d: parts.join(''), fill: DEEP, holes: true });
const cloud = (x: number, y: number) =>
  patch(`M${x} ${y}a6 6 0 0 1 1-12a10 10 0 0 1 19-2a7 7 0 0 1 3 14Z`, BLUE, 0.24);
const gulls = (x: number, y: number) =>
  line(`M${x} ${y}q5-4 8 1q3-5 8-1m4 10q4-3 6 1q2-4 6-1`, BLUE, 1.8, 0.7);
const afloat = (...layers: Layer[]): Layer => ({ clip: ABOVE_WATER, layers });

function seaScene(...subject: Layer[]): Drawing {
  return {
    width: 240,
    height: 160,
    layers: [
      afloat(patch(oval(120, 88, 82), BLUE, 0.11)),
      patch(
        `${SURFACE}C208 142 170 158 120 158S32 142 24 112Z`,
        fade([0, 106], [0, 158], BLUE),
        0.36,
      ),
      line('M56 129h16M166 131h20', BLUE, 2.5, 0.4),
      ...subject,
      line(SURFACE, BLUE, 3),
    ],
  };
}

export const SCENES = {
  'no-reports': seaScene(
    cloud(48, 48),
    gulls(156, 30),
    afloat(placed('translate(55 8) scale(1.3)', patch(FLUKE, DEEP))),
    line('M82 80v4M89 91v3M158 80v4M151 92v3', BLUE, 3, 0.6),
  ),
  'no-results': seaScene(
    gulls(160, 36),
    patch(oval(112, 58, 28), BLUE, 0.18),
    line('M96 60q4-5 8 0t8 0t8 0t8 0', BLUE, 3),
    line(oval(112, 58, 28), DEEP, 7),
    line('M134 80l17 17', DEEP, 10),
  ),
  offline: seaScene(
    cloud(44, 62),
    afloat(
      patch('M72 97H146L136 118H84ZM106 91V30C92 48 82 70 78 91Z', DEEP),
      patch('M112 91V42C126 55 136 72 139 91Z', BLUE),
    ),
    line('M152 58v-4M161 58v-11M170 58v-18M179 58v-26', BLUE, 5, 0.4),
    line('M151 33l33 29', DEEP, 3.5),
  ),
  error: seaScene(
    cloud(168, 52),
    afloat(
      line(oval(120, 78, 31), DEEP, 21),
      {
        clip: `${oval(120, 78, 39.5)}`,
        layers: [
          patch(
            'M131 58L143 38L160 55L140 67ZM109 58L97 38L80 55L100 67ZM131 98L143 118L160 101L140 89ZM109 98L97 118L80 101L100 89Z',
            FOAM,
          ),
        ],
      },
      line(oval(120, 78, 48), BLUE, 2, 0.5),
    ),
  ),
  'all-clear': seaScene(
    patch(oval(172, 44, 14), BLUE, 0.3),
    gulls(46, 46),
    placed('translate(68 30) scale(1.05)', cutOut(LEAPING_DOLPHIN)),
    placed(
      'translate(138 116) rotate(80) scale(0.34)',
      patch(TURTLE_LIMBS + TURTLE_SHELL, BLUE, 0.7),
    ),
  ),
  camera: seaScene(
    gulls(168, 34),
    patch(`${box(78, 42, 84, 56, 12)}M102 43l6-11h24l6 11Z`, DEEP),
    patch(oval(120, 70, 21) + oval(151, 53, 3), FOAM),
    {
      clip: oval(120, 70, 17),
      layers: [
        patch(oval(120, 70, 17), BLUE, 0.25),
        placed('translate(98 47) scale(0.44)', patch(FLUKE, DEEP)),
        patch('M100 81q10-4 20 0t20 0V90H100Z', BLUE),
      ],
    },
  ),
  location: seaScene(
    cloud(52, 58),
    gulls(160, 40),
    line(oval(120, 130, 24, 6), BLUE, 2, 0.6),
    patch(oval(120, 130, 9, 2.5), BLUE),
    cutOut(
      'M120 104C108 88 92 73 92 54a28 28 0 0 1 56 0C148 73 132 88 120 104Z',
      oval(120, 54, 11),
    ),
  ),
  'sign-in': seaScene(
    patch('M128 40L204 20V62Z', fade([128, 0], [204, 0], BLUE), 0.6),
    patch('M112 40L36 20V62Z', fade([112, 0], [36, 0], BLUE), 0.6),
    afloat(patch('M82 118Q92 98 120 99T160 118Z', BLUE)),
    cutOut(
      'M120 18L133 31H130V47H135V53H130L136 102H104L110 53H105V47H110V31H107Z',
      box(114, 34, 12, 11, 2),
    ),
    patch('M111 62H129L130 70H110ZM108.8 80H131.2L132.2 88H107.8Z', FOAM),
  ),
} satisfies Record<string, Drawing>;
