import {
  clamp,
  METRES_PER_UNIT,
  project,
  unproject,
  type Point,
} from '@tidecall/app/src/models/chart/projection';
import type { Coordinates } from '@tidecall/core/position/coordinates';

/** A closed outline in metres from the chart's origin. The last point repeats the first. */
export type Ring = Point[];

type GeoJsonRing = [lng: number, lat: number][];
type Geometry =
  | { type: 'Polygon'; coordinates: GeoJsonRing[] }
  | { type: 'MultiPolygon'; coordinates: GeoJsonRing[][] };

const CELL_SIZE_M = 500;

export function toMetres(position: Coordinates): Point {
  const { x, y } = project(position);
  return { x: x * METRES_PER_UNIT, y: y * METRES_PER_UNIT };
}

export function toCoordinates({ x, y }: Point): Coordinates {
  return unproject({ x: x / METRES_PER_UNIT, y: y / METRES_PER_UNIT });
}

export function getDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function interpolate(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function listSegments(ring: Ring): [Point, Point][] {
  return ring.slice(1).map((end, index) => [ring[index] ?? end, end]);
}

/** Returns the outer rings of a GeoJSON GeometryCollection of polygons. */
export function parseRings(geoJson: string): Ring[] {
  const { geometries }: { geometries: Geometry[] } = JSON.parse(geoJson);
  return geometries
    .flatMap(({ type, coordinates }) => (type === 'Polygon' ? [coordinates] : coordinates))
    .map(([outer = []]) => outer.map(([lng, lat]) => toMetres({ lat, lng })));
}

export function stringifyRings(rings: Ring[]): string {
  const geometries = rings.map((ring) => ({
    type: 'Polygon',
    coordinates: [ring.map(toCoordinates).map(({ lat, lng }) => [lng, lat])],
  }));
  return JSON.stringify({ type: 'GeometryCollection', geometries });
}

function* listCellKeys(a: Point, b: Point, marginM: number) {
  const toCell = (metres: number) => Math.floor(metres / CELL_SIZE_M);
  const lastColumn = toCell(Math.max(a.x, b.x) + marginM);
  const lastRow = toCell(Math.max(a.y, b.y) + marginM);
  for (let column = toCell(Math.min(a.x, b.x) - marginM); column <= lastColumn; column += 1) {
    for (let row = toCell(Math.min(a.y, b.y) - marginM); row <= lastRow; row += 1) {
      yield `${column},${row}`;
    }
  }
}

function findNearestOnSegment(point: Point, [start, end]: [Point, Point]): Point {
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  return interpolate(start, end, clamp(dotProduct / (getDistance(start, end) ** 2 || 1), 0, 1));
}

/** Builds a grid index of the segments of `rings`, for nearest-point queries. */
export function indexRings(rings: Ring[]) {
  const cells = new Map<string, [Point, Point][]>();
  for (const segment of rings.flatMap(listSegments)) {
    for (const key of listCellKeys(...segment, 0)) {
      cells.set(key, [...(cells.get(key) ?? []), segment]);
    }
  }

  /**
   * Returns the nearest point on any ring, or undefined if none is within `maxDistanceM`. Segments
   * that run against `direction` are skipped.
   */
  return function findNearest(
    point: Point,
    maxDistanceM: number,
    direction: Point = { x: 0, y: 0 },
  ): Point | undefined {
    return [...listCellKeys(point, point, maxDistanceM)]
      .flatMap((key) => cells.get(key) ?? [])
      .filter(
        ([start, end]) => (end.x - start.x) * direction.x + (end.y - start.y) * direction.y >= 0,
      )
      .map((segment) => findNearestOnSegment(point, segment))
      .filter((candidate) => getDistance(candidate, point) <= maxDistanceM)
      .sort((a, b) => getDistance(a, point) - getDistance(b, point))[0];
  };
}
