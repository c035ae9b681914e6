import { type Layer, line, oval, patch, placed, type Point, ramp } from '../drawing';
import { OUTLINE, sliver, times } from './brushes';

/** Throat grooves, fanning out below the one that runs from `chin` to `end`. */
export function pleats(chin: Point, end: Point, gap: number, color: string): Layer {
  const grooves = times(8, (index) =>
    sliver(
      [chin[0], chin[1] + index * gap * 0.4],
      [chin[0] + 55, end[1] - 2 + index * gap * 1.35],
      [end[0] + index * 4, end[1] + index * gap * 0.75],
      0.8,
    ),
  );
  return patch(grooves.join(''), color, 0.7);
}

const HEAD_FROM_ABOVE = 'M92-21C60-23 20-16 2-3Q-1 0 2 3C20 16 60 23 92 21Z';
const ROSTRUM = 'M76-20C54-17 22-12 5-2Q3 0 5 2C22 12 54 17 76 20';

/** A second view, since the ridges that tell these whales apart lie on top of the head. */
export function headFromAbove(color: string, ridges: string, ...marks: Layer[]): Layer {
  return placed(
    'translate(22 36)',
    patch(HEAD_FROM_ABOVE, ramp([74, 0], [92, 0], [0, color, 1], [1, color, 0])),
    ...marks,
    line(ROSTRUM, OUTLINE, 0.7, 0.7),
    placed('translate(0 1)', line(ridges, OUTLINE, 1.8, 0.6)),
    line(ridges, '#dbe5ec', 1.5),
    patch(oval(79, -19.5, 2.4, 1.4) + oval(79, 19.5, 2.4, 1.4), OUTLINE),
    line('M64-1.2l7-2M64 1.2l7 2', OUTLINE, 1.4),
  );
}
