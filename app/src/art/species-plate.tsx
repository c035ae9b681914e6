import type { SpeciesGroup } from '@tidecall/core/reports/vocabulary';

import { DrawingView } from './drawing-view';
import { plateFor } from './plate-catalogue';

interface SpeciesPlateProps {
  speciesId: string;
  group: SpeciesGroup;
  width: number;
  label?: string;
}

/** Half as tall as it is wide, and transparent: dark animals need a pale panel behind them. */
export function SpeciesPlate({ speciesId, group, width, label }: SpeciesPlateProps) {
  return <DrawingView drawing={plateFor(speciesId, group)} width={width} label={label} />;
}
