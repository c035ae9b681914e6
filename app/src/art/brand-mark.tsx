import { DrawingView } from './drawing-view';
import { MARK } from './mark';

export function BrandMark({ size }: { size: number }) {
  return <DrawingView drawing={MARK} width={size} />;
}
