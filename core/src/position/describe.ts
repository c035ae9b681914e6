import { findNearest, getGreatCircleBearing } from 'geolib';
import type { Language } from '../language';
import { isFarFromHongKong } from './charted-area';
import type { Coordinates } from './coordinates';
import { metresBetween } from './distance';
import {
  HONG_KONG,
  HONG_KONG_ISLANDS,
  HONG_KONG_SHORES,
  NEIGHBOURING_PLACES,
  type Place,
} from './places';
import { regionOf } from './regions';

interface Wording {
  /** Clockwise from north. */
  directions: string[];
  metres: string;
  kilometres: string;
  near(place: string): string;
  away(place: string, direction: string, distance: string): string;
}

const WORDING: Record<Language, Wording> = {
  en: {
    directions: 'north north-east east south-east south south-west west north-west'.split(' '),
    metres: ' m',
    kilometres: ' km',
    near: (name) => `Near ${name}`,
    away: (name, direction, distance) => `${distance} ${direction} of ${name}`,
  },
  'zh-Hant': {
    directions: ['以北', '東北', '以東', '東南', '以南', '西南', '以西', '西北'],
    metres: '米',
    kilometres: '公里',
    near: (name) => `${name}附近`,
    away: (name, direction, distance) => `${name}${direction}約${distance}`,
  },
  'zh-Hans': {
    directions: ['以北', '东北', '以东', '东南', '以南', '西南', '以西', '西北'],
    metres: '米',
    kilometres: '公里',
    near: (name) => `${name}附近`,
    away: (name, direction, distance) => `${name}${direction}约${distance}`,
  },
};

// A place's own point is no surer than this, so a direction from any closer would be noise.
const NEAR_M = 250;
const LOCAL_PLACES = [...HONG_KONG_ISLANDS, ...HONG_KONG_SHORES];

function landmarkFor(position: Coordinates): Place {
  if (isFarFromHongKong(position)) return HONG_KONG;
  const known = regionOf(position) ? LOCAL_PLACES : [...LOCAL_PLACES, ...NEIGHBOURING_PLACES];
  return findNearest(position, known);
}

function roundedDistance(metres: number, wording: Wording): string {
  const hundreds = Math.round(metres / 100);
  if (hundreds < 10) return `${hundreds * 100}${wording.metres}`;
  return `${hundreds < 100 ? hundreds / 10 : Math.round(metres / 1000)}${wording.kilometres}`;
}

/** The position in words, with no network: "1.2 km south-west of Tai O". */
export function describePosition(position: Coordinates, language: Language): string {
  const wording = WORDING[language];
  const landmark = landmarkFor(position);
  const metres = metresBetween(landmark, position);
  const direction =
    wording.directions[Math.round(getGreatCircleBearing(landmark, position) / 45) % 8];
  if (metres < NEAR_M || !direction) return wording.near(landmark.name[language]);
  return wording.away(landmark.name[language], direction, roundedDistance(metres, wording));
}
