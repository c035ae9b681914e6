// How far a fingertip lands from where it was aimed.
const FINGER_SLIP_DP = 12;

/** The accuracy of a pin placed by hand: the finger's slip at this zoom, and the map's own error. */
export function handAccuracyM(metresPerDp: number, mapErrorM: number): number {
  return Math.ceil(Math.hypot(FINGER_SLIP_DP * metresPerDp, mapErrorM) / 10) * 10;
}
