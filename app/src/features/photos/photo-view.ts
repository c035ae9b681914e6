import type { Size, Point } from '../../models/chart/projection';

/** How far a photo is enlarged, and where its middle lies from the frame's. */
interface PhotoView extends Point {
  zoom: number;
}

interface Bounds {
  frame: Size;
  /** As shown whole. */
  photo: Size;
}

export const MAX_ZOOM = 8;
export const WHOLE_PHOTO: PhotoView = { x: 0, y: 0, zoom: 1 };

export function fittedSize({ width, height }: Size, frame: Size): Size {
  const scale = Math.min(frame.width / width, frame.height / height);
  return { width: width * scale, height: height * scale };
}

function withinOverflow(offset: number, overflow: number): number {
  'worklet';
  return overflow > 0 ? Math.min(overflow / 2, Math.max(-overflow / 2, offset)) : 0;
}

export function panned(
  { x, y, zoom }: PhotoView,
  dx: number,
  dy: number,
  bounds: Bounds,
): PhotoView {
  'worklet';
  return {
    zoom,
    x: withinOverflow(x + dx, bounds.photo.width * zoom - bounds.frame.width),
    y: withinOverflow(y + dy, bounds.photo.height * zoom - bounds.frame.height),
  };
}

/** Keeps `focus`, measured from the frame's middle, where it is. */
export function zoomed(view: PhotoView, factor: number, focus: Point, bounds: Bounds): PhotoView {
  'worklet';
  const zoom = Math.min(MAX_ZOOM, Math.max(1, view.zoom * factor));
  const growth = zoom / view.zoom - 1;
  return panned(
    { ...view, zoom },
    (view.x - focus.x) * growth,
    (view.y - focus.y) * growth,
    bounds,
  );
}
