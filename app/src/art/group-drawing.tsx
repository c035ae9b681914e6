import type { SpeciesGroup } from '@tidecall/core/reports/vocabulary';

import { DrawingView } from './drawing-view';
import { GROUP_PICTOGRAMS } from './pictograms';

interface GroupDrawingProps {
  group: SpeciesGroup;
  size: number;
  color: string;
}

export function GroupDrawing({ group, size, color }: GroupDrawingProps) {
  return <DrawingView drawing={GROUP_PICTOGRAMS[group]} width={size} color={color} />;
}
