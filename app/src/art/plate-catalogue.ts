import type { SpeciesGroup } from '@tidecall/core/reports/vocabulary';

import type { Drawing } from './drawing';
import { SILHOUETTES } from './silhouettes';

const PLATES = new Map<string, Drawing>();

export function plateFor(speciesId: string, group: SpeciesGroup): Drawing {
  return PLATES.get(speciesId) ?? SILHOUETTES[group];
}
