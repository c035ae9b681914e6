import { blend, box, type Drawing, type Layer, line, oval, patch, placed } from './drawing';
import { FLUKE } from './figures';

const WHITE = '#ffffff';

const square = (...layers: Layer[]): Drawing => ({ width: 100, height: 100, layers });
const scaled = (factor: number, ...layers: Layer[]) =>
  placed(`translate(50 50) scale(${factor}) translate(-50 -50)`, ...layers);

const call = line('M41.5 31.5Q50 24.5 58.5 31.5M34 22.5Q50 9 66 22.5', WHITE, 4.6);

// Sky and sea run past the square, since Android's launchers show more of an icon as it moves.
const scene: Layer[] = [
  patch('M-40-40H140V140H-40Z', blend([30, 0], [70, 100], '#1198f5', '#0a79d4', '#0d5fa8')),
  patch(
    'M-40 76Q-20 86 0 76C18 67 32 74 50 78S84 80 100 72Q120 64 140 74V140H-40Z',
    '#d7f0ff',
    0.35,
  ),
  { ...call, stroke: '#d7f0ff' },
  patch(FLUKE, blend([50, 45], [50, 84], WHITE, WHITE, '#d7f0ff')),
  patch(
    'M-40 80Q-20 74 0 82C18 89 34 85 50 80S82 73 100 82Q120 90 140 80V140H-40Z',
    blend([50, 75], [50, 100], '#124f88', '#164370'),
  ),
];

const glyph: Layer[] = [
  call,
  { clip: 'M0 0H100V76H60L40 82H0Z', layers: [patch(FLUKE, WHITE)] },
  line('M20 81C31 86 40 83 50 80S69 75 80 80', WHITE, 5.5),
];

/** A tail going under, and the call that goes out from it. */
export const MARK = square({ clip: box(0, 0, 100, 100, 23), layers: scene });

/** The mark as the platforms ask for it; they round or tint it themselves. */
export const MARK_VARIANTS = {
  fullBleed: square(...scene),
  // Android crops a splash icon to a circle, which would cut the corners off a square.
  round: square({ clip: oval(50, 50, 50), layers: [scaled(0.92, ...scene)] }),
  // Android keeps only a centred circle, 66 dp of 108, safe from every launcher's mask.
  adaptive: square(scaled(0.66, ...scene)),
  adaptiveGlyph: square(scaled(0.64, ...glyph)),
  glyph: square(scaled(1.2, ...glyph)),
};
