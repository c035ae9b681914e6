import { metresBetween } from '@tidecall/core/position/distance';
import { MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import { isRealPlace, isRough, type Fix, type Spot } from './pin';
import type { PinEvidence } from './pin-evidence';

const MAX_FIX_AGE_MS = 10 * SECOND_MS;
const SHARPENING_MS = 10 * SECOND_MS;
const LATE_AFTER_MS = MINUTE_MS;
// With no data, the satellites can take minutes to better a fix from the masts.
const WAIT_FOR_SATELLITES_MS = 5 * MINUTE_MS;
// About 40 knots.
const MAX_BOAT_SPEED_MPS = 20;
// A speed says little about where the phone was longer ago than this.
const MAX_DRIFT_MS = 20 * MINUTE_MS;

const getRadius = (fix: Fix) => fix.accuracyM ?? Infinity;

/** False for a last-known fix. */
export function isCurrent(fix: Fix, now: number): boolean {
  return isRealPlace(fix) && Math.abs(now - fix.at) <= MAX_FIX_AGE_MS;
}

/** Whether a boat could have gone far between the fix and `time`. */
export function isApartInTime(fix: Fix, time: number): boolean {
  return Math.abs(fix.at - time) > LATE_AFTER_MS;
}

/** The sharp fix nearest in time to a shot, if one is near enough. */
export function findFixAtShutter(fixes: Fix[], takenAt: number): Fix | null {
  const getGapMs = (fix: Fix) => Math.abs(fix.at - takenAt);
  const usable = fixes.filter((fix) => isCurrent(fix, takenAt) && !isRough(fix));
  return usable.sort((a, b) => getGapMs(a) - getGapMs(b))[0] ?? null;
}

/**
 * Where the phone was at `time`: the fix, with its radius widened by the distance travelled in
 * between. `assumedSpeedMps` applies when the fix has no speed and is not current at `time`.
 */
export function widenForDrift(fix: Fix, time: number, assumedSpeedMps = MAX_BOAT_SPEED_MPS): Spot {
  const { lat, lng, accuracyM } = fix;
  const speedMps = fix.speedMps ?? (isCurrent(fix, time) ? 0 : assumedSpeedMps);
  const driftM = (speedMps * Math.min(Math.abs(fix.at - time), MAX_DRIFT_MS)) / SECOND_MS;
  return { lat, lng, accuracyM: accuracyM === null ? null : accuracyM + Math.round(driftM) };
}

/** The time after which no fix can change the evidence. */
export function getSearchDeadline({ fix, rivalFix }: PinEvidence): number {
  if (!fix) return Infinity;
  if (rivalFix) return rivalFix.at;
  return fix.at + (isRough(fix) ? WAIT_FOR_SATELLITES_MS : SHARPENING_MS);
}

/** The distance between the edges of two fixes' circles. It is negative if they overlap. */
function getClearance(first: Fix, second: Fix): number {
  return metresBetween(first, second) - getRadius(first) - getRadius(second);
}

/** An upper bound on the speed between two fixes. Undefined if their circles overlap. */
function estimateSpeed(first: Fix, second: Fix): number | undefined {
  const seconds = (second.at - first.at) / SECOND_MS;
  if (seconds <= 0 || getClearance(first, second) <= 0) return undefined;
  const maxDistanceM = metresBetween(first, second) + getRadius(first) + getRadius(second);
  return Math.min(maxDistanceM / seconds, MAX_BOAT_SPEED_MPS);
}

/** A first fix often has no speed, which Android reports as 0, so later fixes supply it. */
function getBestSpeed(held: Fix, later: Fix): number | undefined {
  if (later.speedMps) return Math.max(later.speedMps, held.speedMps ?? 0);
  return estimateSpeed(held, later) ?? held.speedMps ?? later.speedMps;
}

function replaceRoughFix(evidence: PinEvidence, held: Fix, fix: Fix): PinEvidence {
  if (getRadius(fix) >= getRadius(held)) return evidence;
  const { begunAt } = evidence;
  if (isApartInTime(fix, begunAt) === isApartInTime(held, begunAt)) return { ...evidence, fix };
  return isRough(fix) ? evidence : { ...evidence, rivalFix: fix };
}

function sharpenFix(evidence: PinEvidence, held: Fix, fix: Fix): PinEvidence {
  const clearanceM = getClearance(held, fix);
  // A gap that no boat could cover means one of the two is wrong, as when a boat's Wi-Fi is mapped to its marina.
  if (clearanceM > (MAX_BOAT_SPEED_MPS * SHARPENING_MS) / SECOND_MS)
    return getRadius(fix) < getRadius(held) ? { ...evidence, rivalFix: fix } : evidence;

  const speedMps = getBestSpeed(held, fix);
  // It takes the first fix's time, so that sharpening can't go on for ever.
  const backdated = { ...widenForDrift({ ...fix, speedMps }, held.at), at: held.at, speedMps };
  if (clearanceM <= 0 && getRadius(backdated) < getRadius(held))
    return { ...evidence, fix: backdated };
  return speedMps === held.speedMps ? evidence : { ...evidence, fix: { ...held, speedMps } };
}

/** Returns `evidence` itself if the fix changes nothing. */
export function recordFix(evidence: PinEvidence, fix: Fix, now: number): PinEvidence {
  const held = evidence.fix;
  if (!isCurrent(fix, now) || now > getSearchDeadline(evidence)) return evidence;
  if (!held) return { ...evidence, fix };
  return isRough(held) ? replaceRoughFix(evidence, held, fix) : sharpenFix(evidence, held, fix);
}
