import type { Status } from '@tidecall/core/reports/vocabulary';

import { DrawingView } from './drawing-view';
import { STATUS_PICTOGRAMS } from './pictograms';

interface StatusDrawingProps {
  status: Status;
  size: number;
  color: string;
}

export function StatusDrawing({ status, size, color }: StatusDrawingProps) {
  return <DrawingView drawing={STATUS_PICTOGRAMS[status]} width={size} color={color} />;
}
