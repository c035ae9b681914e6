// GSHHG has detailed shapes, but is decades old and locally offset by up to 250 m. The simplified
// OpenStreetMap coast has few vertices, but they are recent and lie on the true shore.
import type { Point } from '@tidecall/app/src/models/chart/projection';
import { HONG_KONG_PLACES, type PlaceKind } from '@tidecall/core/position/places';
import { getDistance, indexRings, interpolate, toMetres, type Ring } from './geometry';

/** A point that is known to lie on the shore. */
export interface ControlPoint extends Point {
  /** Farther than this from the coast, the point is on new land and is ignored. */
  maxShiftM: number;
  /** Which way its shore runs, so that it does not pull the opposite side of a strait. */
  direction?: Point;
}

const MAX_VERTEX_SHIFT_M = 250;
// A pier often stands on reclaimed land. A beach rarely does, so it may pull the coast farther.
const MAX_PLACE_SHIFT_M: Partial<Record<PlaceKind, number>> = { pier: 400, beach: 900 };
const EXCLUDED_PLACES = [
  // On reclaimed land, and nearer to Chek Lap Kok than to Lantau's old shore.
  'Tung Chung Development Pier',
  // These were estimated from the reference coast, which must stay independent of the fit.
  'Fan Lau Tung Wan',
  'Lai Chi Chong Pier',
  'Starfish Bay (Ma On Shan)',
  'Tai Long Wan (Chi Ma Wan, Lantau)',
];

// Standard deviations of the Gaussian kernel, coarse to fine. Each is applied three times, since a
// shift changes which points are nearest.
const KERNEL_SIGMAS_M = [4000, 1500, 500, 200].flatMap((sigmaM) => [sigmaM, sigmaM, sigmaM]);
// The weight of a zero shift at every point, so that shifts fade away from the control points.
const DAMPING_WEIGHT = 0.5;

// Where the shore has not changed, the fitted coast is this close to OpenStreetMap's vertices.
const FIT_TOLERANCE_M = 200;
// The deepest bay that the upstream simplification replaced with a straight line.
const SIMPLIFICATION_TOLERANCE_M = 600;
// Bays that were filled up to a straight sea wall, which geometry cannot tell from a simplified bay.
const FILLED_BAYS = {
  Cyberport: { lat: 22.259, lng: 114.13 },
  'Hung Hom Bay': { lat: 22.302, lng: 114.184 },
  'Kai Tak': { lat: 22.3235, lng: 114.196 },
  'Nim Wan': { lat: 22.422, lng: 113.935 },
  'Pak Shek Kok': { lat: 22.4315, lng: 114.204 },
  'Taikoo Shing': { lat: 22.2905, lng: 114.214 },
  'To Kwa Wan': { lat: 22.314, lng: 114.191 },
};
const FILLED_BAY_REACH_M = 200;

function listVertices(ring: Ring): ControlPoint[] {
  const vertices = ring.slice(1);
  return vertices.map((vertex, index) => {
    const stepTowards = (neighbour = vertex) =>
      interpolate(vertex, neighbour, 1 / (getDistance(vertex, neighbour) || 1));
    const before = stepTowards(vertices.at(index - 1));
    const after = stepTowards(vertices[(index + 1) % vertices.length]);
    const direction = { x: after.x - before.x, y: after.y - before.y };
    return { ...vertex, direction, maxShiftM: MAX_VERTEX_SHIFT_M };
  });
}

export function listControlPoints(simplified: Ring[]): ControlPoint[] {
  const vertices = simplified.flatMap(listVertices);
  const places = HONG_KONG_PLACES.flatMap((place) => {
    const maxShiftM = MAX_PLACE_SHIFT_M[place.kind];
    if (!maxShiftM || EXCLUDED_PLACES.includes(place.name.en)) return [];
    return { ...toMetres(place), maxShiftM };
  });
  return [...vertices, ...places];
}

function shiftRings(rings: Ring[], controlPoints: ControlPoint[], sigmaM: number): Ring[] {
  const findNearest = indexRings(rings);
  const shifts = controlPoints.flatMap((target) => {
    const source = findNearest(target, target.maxShiftM, target.direction);
    return source ? { source, dx: target.x - source.x, dy: target.y - source.y } : [];
  });

  function shiftPoint({ x, y }: Point): Point {
    const sum = { dx: 0, dy: 0, weight: DAMPING_WEIGHT };
    for (const { source, dx, dy } of shifts) {
      const weight = Math.exp(-((source.x - x) ** 2 + (source.y - y) ** 2) / (2 * sigmaM ** 2));
      sum.dx += dx * weight;
      sum.dy += dy * weight;
      sum.weight += weight;
    }
    return { x: x + sum.dx / sum.weight, y: y + sum.dy / sum.weight };
  }
  return rings.map((ring) => ring.map(shiftPoint));
}

/** Warps `rings` smoothly so that they pass through the nearby `controlPoints`. */
export function fitRings(rings: Ring[], controlPoints: ControlPoint[]): Ring[] {
  return KERNEL_SIGMAS_M.reduce(
    (fitted, sigmaM) => shiftRings(fitted, controlPoints, sigmaM),
    rings,
  );
}

/**
 * `differences` are land in `simplified` and sea in `fitted`. Returns those that are reclamations or
 * dammed inlets, and omits bays that the simplification cut across.
 */
export function selectReclamations(differences: Ring[], fitted: Ring[], simplified: Ring[]) {
  const findOnFitted = indexRings(fitted);
  const findOnSimplified = indexRings(simplified);
  const isOnNewLand = (point: Point) =>
    !findOnFitted(point, FIT_TOLERANCE_M) || !findOnSimplified(point, SIMPLIFICATION_TOLERANCE_M);

  function isFilledBay(ring: Ring): boolean {
    const findOnRing = indexRings([ring]);
    return Object.values(FILLED_BAYS).some((bay) => findOnRing(toMetres(bay), FILLED_BAY_REACH_M));
  }
  return differences.filter((ring) => ring.some(isOnNewLand) || isFilledBay(ring));
}
