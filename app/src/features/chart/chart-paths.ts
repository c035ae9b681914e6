import { CHARTED_AREA } from '@tidecall/core/position/charted-area';
import { cornersOf, HONG_KONG_BOUNDARY } from '@tidecall/core/position/regions';
import { CHART_BOX } from '../../models/chart/camera';
import { project, type Point } from '../../models/chart/projection';
import { COASTLINE } from './coastline';

// The coastline lacks Sha Chau, the Brothers, the Ninepins and Waglan, so they are drawn as dots.
const ISLETS = [
  { lat: 22.35, lng: 113.885 },
  { lat: 22.343, lng: 113.887 },
  { lat: 22.329, lng: 113.965 },
  { lat: 22.335, lng: 113.979 },
  { lat: 22.257, lng: 114.35 },
  { lat: 22.268, lng: 114.348 },
  { lat: 22.182, lng: 114.303 },
];
const ISLET_RADIUS = 2;
// In chart units: well within the coastline's own error.
const CORNER_ROUNDING = 1.5;
const GRID_LINES_PER_DEGREE = 12;

const figures = ({ x, y }: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;

function stepTowards(from: Point, to: Point): Point {
  const share = Math.min(0.5, CORNER_ROUNDING / Math.hypot(to.x - from.x, to.y - from.y));
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

function roundedOutline(outline: string): string {
  const corners = cornersOf(outline).slice(1).map(project);
  const turns = corners.map((corner, index) => {
    const before = stepTowards(corner, corners.at(index - 1) ?? corner);
    const after = stepTowards(corner, corners[(index + 1) % corners.length] ?? corner);
    return `${figures(before)}Q${figures(corner)} ${figures(after)}`;
  });
  return `M${turns.join('L')}Z`;
}

function dot({ x, y }: Point): string {
  const half = (across: number) => `a${ISLET_RADIUS} ${ISLET_RADIUS} 0 1 0 ${across} 0`;
  return `M${figures({ x: x - ISLET_RADIUS, y })}${half(2 * ISLET_RADIUS)}${half(-2 * ISLET_RADIUS)}Z`;
}

function gridDegrees(from: number, to: number): number[] {
  const first = Math.ceil(from * GRID_LINES_PER_DEGREE);
  const length = Math.ceil(to * GRID_LINES_PER_DEGREE) - first;
  return Array.from({ length }, (_, index) => (first + index) / GRID_LINES_PER_DEGREE);
}

function buildPaths() {
  const { west, south, east, north } = CHARTED_AREA;
  const meridians = gridDegrees(west, east).map(
    (lng) => `M${figures(project({ lat: north, lng }))}V${CHART_BOX.bottom}`,
  );
  const parallels = gridDegrees(south, north).map(
    (lat) => `M${figures(project({ lat, lng: west }))}H${CHART_BOX.right}`,
  );
  return {
    land: [...COASTLINE.map(roundedOutline), ...ISLETS.map(project).map(dot)].join(''),
    boundary: HONG_KONG_BOUNDARY.map(
      (corners) => `M${corners.map(project).map(figures).join('L')}`,
    ).join(''),
    grid: [...meridians, ...parallels].join(''),
  };
}

let paths: ReturnType<typeof buildPaths> | undefined;

/** In chart units. Built on first use, so that it costs nothing at launch. */
export function chartPaths() {
  paths ??= buildPaths();
  return paths;
}
