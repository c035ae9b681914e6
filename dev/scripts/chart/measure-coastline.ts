// Measures the bundled coastline: npx tsx dev/scripts/chart/measure-coastline.ts REFERENCE
// REFERENCE is Hong Kong's land, as a GeoJSON GeometryCollection of polygons.
import { readFileSync } from 'node:fs';
import { COASTLINE_RINGS } from '@tidecall/app/src/features/chart/coastline';
import type { Point } from '@tidecall/app/src/models/chart/projection';
import { decodeRing } from '@tidecall/app/src/models/chart/ring-encoding';
import {
  getDistance,
  indexRings,
  interpolate,
  listSegments,
  parseRings,
  toCoordinates,
  toMetres,
  type Ring,
} from './geometry';

const SAMPLE_INTERVAL_M = 200;
const MAX_DISTANCE_M = 2000;

function sampleRing(ring: Ring): Point[] {
  const samples: Point[] = [];
  let offsetM = 0;
  for (const [start, end] of listSegments(ring)) {
    const lengthM = getDistance(start, end);
    for (; offsetM < lengthM; offsetM += SAMPLE_INTERVAL_M) {
      samples.push(interpolate(start, end, offsetM / lengthM));
    }
    offsetM -= lengthM;
  }
  return samples;
}

/** The border with Shenzhen, from the river's mouth to Sha Tau Kok, is not coast. */
function isOnLandBorder(point: Point): boolean {
  const { lat, lng } = toCoordinates(point);
  return lng > 114.04 && lng < 114.226 && lat > (lng < 114.2 ? 22.495 : 22.547);
}

const referencePath = process.argv[2];
if (!referencePath) throw new Error('Missing argument REFERENCE: the path of a GeoJSON file');

const findNearest = indexRings(COASTLINE_RINGS.map((ring) => decodeRing(ring).map(toMetres)));
const distancesM = parseRings(readFileSync(referencePath, 'utf8'))
  .flatMap(sampleRing)
  .filter((sample) => !isOnLandBorder(sample))
  .map((sample) => {
    const nearest = findNearest(sample, MAX_DISTANCE_M);
    return nearest ? Math.round(getDistance(sample, nearest)) : MAX_DISTANCE_M;
  })
  .sort((a, b) => a - b);

console.log(`${distancesM.length} samples`);
for (const percent of [50, 90, 95]) {
  console.log(
    `${percent}% within ${distancesM[Math.floor((distancesM.length * percent) / 100)]} m`,
  );
}
