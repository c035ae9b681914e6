import { CHARTED_AREA } from '@tidecall/core/position/charted-area';
import { HONG_KONG_BOUNDARY } from '@tidecall/core/position/regions';
import { boxAround, overlaps, type Box } from '../../models/chart/camera';
import { project, type Point } from '../../models/chart/projection';
import { decodeRing } from '../../models/chart/ring-encoding';
import { COASTLINE_RINGS } from './coastline';

// Boxes and paths here are in dp from the chart's origin.

/** Wider than any stroke, so that the edges left by culling stay out of view. */
const CULL_MARGIN_DP = 16;
const MIN_STEP_DP = 1.25;
// About 55 m: enough to smooth the source's grid, and well within its error.
const CORNER_RADIUS_UNITS = 0.5;
const GRID_LINES_PER_DEGREE = 12;

let coastline: { points: Point[]; box: Box }[] | undefined;

/** In chart units. Decoded on first use, so that it costs nothing at launch. */
function getCoastline() {
  coastline ??= COASTLINE_RINGS.map((ring) => {
    const points = decodeRing(ring).slice(1).map(project);
    return { points, box: boxAround(points) };
  });
  return coastline;
}

export function scalePoint({ x, y }: Point, scale: number): Point {
  return { x: x * scale, y: y * scale };
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function formatLine(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

function formatRoundedRing(corners: Point[], radiusDp: number): string {
  function stepTowards(from: Point, to = from): string {
    const fraction = Math.min(0.5, radiusDp / Math.hypot(to.x - from.x, to.y - from.y));
    return formatPoint({
      x: from.x + (to.x - from.x) * fraction,
      y: from.y + (to.y - from.y) * fraction,
    });
  }
  const curves = corners.map((corner, index) => {
    const start = stepTowards(corner, corners.at(index - 1));
    const end = stepTowards(corner, corners[(index + 1) % corners.length]);
    return `${start}Q${formatPoint(corner)} ${end}`;
  });
  return `M${curves.join('L')}`;
}

/** Returns a bit for each side of `box` that `point` lies beyond, as in Cohen–Sutherland clipping. */
function getOutcode({ x, y }: Point, box: Box): number {
  return (
    (x < box.left ? 1 : 0) |
    (x > box.right ? 2 : 0) |
    (y < box.top ? 4 : 0) |
    (y > box.bottom ? 8 : 0)
  );
}

/** Drops the points that change nothing inside `box`, and those within `minStep` of the one before. */
function cullRing(points: Point[], box: Box, minStep: number): Point[] {
  const kept: Point[] = [];
  points.forEach((point, index) => {
    const previous = kept.at(-1);
    const next = points[index + 1];
    if (previous && next) {
      if (getOutcode(previous, box) & getOutcode(point, box) & getOutcode(next, box)) return;
      if (Math.hypot(point.x - previous.x, point.y - previous.y) < minStep) return;
    }
    kept.push(point);
  });
  return kept;
}

/** Returns the land in `view`, with no more detail than `scale` can show. */
export function buildLandPath(view: Box, scale: number): string {
  const box = {
    left: (view.left - CULL_MARGIN_DP) / scale,
    top: (view.top - CULL_MARGIN_DP) / scale,
    right: (view.right + CULL_MARGIN_DP) / scale,
    bottom: (view.bottom + CULL_MARGIN_DP) / scale,
  };
  const radiusDp = CORNER_RADIUS_UNITS * scale;
  return getCoastline()
    .filter((ring) => overlaps(ring.box, box))
    .map(({ points }) => {
      const corners = cullRing(points, box, MIN_STEP_DP / scale).map((point) =>
        scalePoint(point, scale),
      );
      return `${radiusDp > MIN_STEP_DP ? formatRoundedRing(corners, radiusDp) : formatLine(corners)}Z`;
    })
    .join('');
}

export function buildBoundaryPath(scale: number): string {
  return HONG_KONG_BOUNDARY.map((corners) =>
    formatLine(corners.map((corner) => scalePoint(project(corner), scale))),
  ).join('');
}

function listGridDegrees(min: number, max: number): number[] {
  const first = Math.ceil(min * GRID_LINES_PER_DEGREE);
  const length = Math.ceil(max * GRID_LINES_PER_DEGREE) - first;
  return Array.from({ length }, (_, index) => (first + index) / GRID_LINES_PER_DEGREE);
}

export function buildGridPath(scale: number): string {
  const { west, south, east, north } = CHARTED_AREA;
  const meridians = listGridDegrees(west, east).map((lng) =>
    [north, south].map((lat) => ({ lat, lng })),
  );
  const parallels = listGridDegrees(south, north).map((lat) =>
    [west, east].map((lng) => ({ lat, lng })),
  );
  return [...meridians, ...parallels]
    .map((ends) => formatLine(ends.map((end) => scalePoint(project(end), scale))))
    .join('');
}
