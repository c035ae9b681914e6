import type { Coordinates } from '@tidecall/core/position/coordinates';

/** Where the animal was, and how that is known. */
export interface Pin extends Coordinates {
  accuracyM: number | null;
  source: 'fix' | 'photo' | 'hand' | 'typed';
}
