import type { Coordinates } from '@tidecall/core/position/coordinates';
import { metresBetween } from '@tidecall/core/position/distance';

export interface Spot extends Coordinates {
  accuracyM: number | null;
}

export interface Fix extends Spot {
  /** When it was measured, in milliseconds since 1970. A phone may hand over a very old one. */
  at: number;
  /** The phone's speed in metres per second. Absent if unknown. */
  speedMps?: number;
}

/** `place` is a named place, such as a beach, with that place's radius. */
export const PIN_SOURCES = ['fix', 'photo', 'hand', 'typed', 'place'] as const;

/** Where the animal was, and how that is known. */
export interface Pin extends Spot {
  source: (typeof PIN_SOURCES)[number];
  /** The report's `locationEstimated`: not measured at the animal when it was seen. */
  estimated: boolean;
  /** Placed or agreed to by the reporter, so that nothing else may move it. */
  confirmed: boolean;
}

// Satellites do better than this, so a wider fix came from masts, Wi-Fi or an approximate permission.
const ROUGH_FIX_M = 100;
const VAGUE_M = 1000;
const SAME_PLACE_M = 500;

/** False for the 0,0 that a receiver with no fix gives, and for a photo whose GPS was wiped. */
export function isRealPlace({ lat, lng }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}

export function isRough({ accuracyM }: Spot): boolean {
  return accuracyM === null || accuracyM > ROUGH_FIX_M;
}

/** Typed or placed so loosely that a boat could reach the pin and not see the animal. */
export function isVague({ accuracyM }: Spot): boolean {
  return accuracyM !== null && accuracyM > VAGUE_M;
}

export function isSamePlace(first: Coordinates, second: Coordinates): boolean {
  return metresBetween(first, second) <= SAME_PLACE_M;
}

export function pinAt(spot: Spot, source: Pin['source']): Pin {
  const { lat, lng, accuracyM } = spot;
  const isMeasured = source !== 'hand' && source !== 'place';
  // Most cameras record no accuracy, whereas a phone omits it only for a poor fix.
  const isAccurate = accuracyM === null ? source !== 'fix' : !isRough(spot);
  const confirmed = source !== 'fix' && source !== 'photo';
  return { lat, lng, accuracyM, source, estimated: !(isMeasured && isAccurate), confirmed };
}

/** A measurement from another time locates the animal no better than a rough fix does. */
export function markEstimated(pin: Pin): Pin {
  const accuracyM = pin.accuracyM === null ? null : Math.max(pin.accuracyM, ROUGH_FIX_M);
  return { ...pin, accuracyM, estimated: true };
}
