import { DrawingView } from './drawing-view';
import { SCENES } from './scenes';

export type EmptyScene = keyof typeof SCENES;

/** Two thirds as tall as it is wide. */
export function EmptyDrawing({ scene, width }: { scene: EmptyScene; width: number }) {
  return <DrawingView drawing={SCENES[scene]} width={width} />;
}
