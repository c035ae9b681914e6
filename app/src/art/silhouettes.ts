import type { SpeciesGroup } from '@tidecall/core/reports/vocabulary';

import { type Drawing, patch, placed } from './drawing';
import { LEVEL_DOLPHIN, TURTLE_LIMBS, TURTLE_SHELL } from './figures';

function silhouette(d: string, transform: string): Drawing {
  return { width: 400, height: 200, layers: [placed(transform, patch(d, '#124f88', 0.4))] };
}

/** For a species with no plate. Plainly a symbol, so that nobody reads field marks into it. */
export const SILHOUETTES: Record<SpeciesGroup, Drawing> = {
  cetacean: silhouette(LEVEL_DOLPHIN, 'translate(330 -28) scale(-2.6 2.5)'),
  turtle: silhouette(TURTLE_LIMBS + TURTLE_SHELL, 'translate(122 180) rotate(-90) scale(1.6)'),
};
