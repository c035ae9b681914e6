import type { AnimalGroup, Status } from '@tidecall/core/reports/vocabulary';

import { DrawingView } from './drawing-view';
import { GROUP_PICTOGRAMS, STATUS_PICTOGRAMS } from './pictograms';

interface StatusDrawingProps {
  status: Status;
  /** If the status pictogram depicts the other group, this group's pictogram is drawn instead. */
  group?: AnimalGroup | null;
  size: number;
  color: string;
}

export function StatusDrawing({ status, group, size, color }: StatusDrawingProps) {
  const undepictedGroup = status === 'entangled' ? 'cetacean' : 'turtle';
  const drawing = group === undepictedGroup ? GROUP_PICTOGRAMS[group] : STATUS_PICTOGRAMS[status];
  return <DrawingView drawing={drawing} width={size} color={color} />;
}
