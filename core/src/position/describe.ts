import { getGreatCircleBearing } from 'geolib';
import type { Language } from '../language';
import { isFarFromHongKong } from './charted-area';
import type { Coordinates } from './coordinates';
import { getPlanarDistanceM, metresBetween } from './distance';
import { HONG_KONG, HONG_KONG_PLACES, PLACES, type Place } from './places';
import { regionOf } from './regions';

interface Wording {
  /** Clockwise from north. */
  directions: string[];
  metres: string;
  kilometres: string;
  middle(place: string): string;
  near(place: string): string;
  away(place: string, direction: string, distance: string): string;
}

const WORDING: Record<Language, Wording> = {
  en: {
    directions: 'north north-east east south-east south south-west west north-west'.split(' '),
    metres: ' m',
    kilometres: ' km',
    middle: (name) => `the middle of ${name}`,
    near: (name) => `Near ${name}`,
    away: (name, direction, distance) => `${distance} ${direction} of ${name}`,
  },
  'zh-Hant': {
    directions: ['以北', '東北', '以東', '東南', '以南', '西南', '以西', '西北'],
    metres: '米',
    kilometres: '公里',
    middle: (name) => `${name}中部`,
    near: (name) => `${name}附近`,
    away: (name, direction, distance) => `${name}${direction}約${distance}`,
  },
  'zh-Hans': {
    directions: ['以北', '东北', '以东', '东南', '以南', '西南', '以西', '西北'],
    metres: '米',
    kilometres: '公里',
    middle: (name) => `${name}中部`,
    near: (name) => `${name}附近`,
    away: (name, direction, distance) => `${name}${direction}约${distance}`,
  },
};

// A place's own point is no surer than this, so a direction from any closer would be noise.
const NEAR_M = 250;
// Inside a larger island or bay, "1 km west of" it would be read as outside it.
const MAX_POINT_LIKE_RADIUS_M = 1000;

/** Returns the nearest place, with a penalty for size: a listener can only guess a wide bay's centre. */
function findLandmark(position: Coordinates): Place {
  const candidates = regionOf(position) ? HONG_KONG_PLACES : PLACES;
  return candidates
    .map((place) => ({ place, costM: getPlanarDistanceM(place, position) + place.radiusM / 2 }))
    .reduce((best, candidate) => (candidate.costM < best.costM ? candidate : best)).place;
}

function formatDistance(metres: number, wording: Wording): string {
  const hundreds = Math.round(metres / 100);
  if (hundreds < 10) return `${hundreds * 100}${wording.metres}`;
  return `${hundreds < 100 ? hundreds / 10 : Math.round(metres / 1000)}${wording.kilometres}`;
}

function describeOffset(
  origin: Coordinates,
  name: string,
  position: Coordinates,
  wording: Wording,
) {
  const metres = metresBetween(origin, position);
  const direction =
    wording.directions[Math.round(getGreatCircleBearing(origin, position) / 45) % 8];
  if (metres < NEAR_M || !direction) return wording.near(name);
  return wording.away(name, direction, formatDistance(metres, wording));
}

/** The position in words, with no network: "1.2 km south-west of Tai O". */
export function describePosition(position: Coordinates, language: Language): string {
  const wording = WORDING[language];
  if (isFarFromHongKong(position)) {
    return describeOffset(HONG_KONG, HONG_KONG.name[language], position, wording);
  }
  const landmark = findLandmark(position);
  const name = landmark.name[language];
  const isInsideLargePlace =
    landmark.radiusM > MAX_POINT_LIKE_RADIUS_M &&
    metresBetween(landmark, position) < landmark.radiusM;
  return describeOffset(
    landmark,
    isInsideLargePlace ? wording.middle(name) : name,
    position,
    wording,
  );
}
