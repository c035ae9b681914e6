import { metresBetween } from '@tidecall/core/position/distance';
import { MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import { type Fix, isRealPlace, isRough } from './pin';
import type { PinEvidence } from './pin-evidence';

const MAX_FIX_AGE_MS = 10 * SECOND_MS;
const SHARPENING_MS = 10 * SECOND_MS;
const LATE_AFTER_MS = MINUTE_MS;
// With no data, the satellites can take minutes to better a fix from the masts.
const WAIT_FOR_SATELLITES_MS = 5 * MINUTE_MS;
// About 40 knots.
const FAST_BOAT_M_PER_S = 20;

/** False for a last-known fix. */
export function isCurrent(fix: Fix, now: number): boolean {
  return isRealPlace(fix) && Math.abs(now - fix.at) <= MAX_FIX_AGE_MS;
}

/** Whether a boat could have gone far between the fix and that moment. */
export function isApartInTime(fix: Fix, moment: number): boolean {
  return Math.abs(fix.at - moment) > LATE_AFTER_MS;
}

/** The sharp fix nearest in time to a shot, if one is near enough. */
export function fixAtShutter(fixes: Fix[], takenAt: number): Fix | null {
  const gapMs = (fix: Fix) => Math.abs(fix.at - takenAt);
  const usable = fixes.filter((fix) => isCurrent(fix, takenAt) && !isRough(fix));
  return usable.sort((a, b) => gapMs(a) - gapMs(b))[0] ?? null;
}

/** The moment after which no fix can change the evidence. */
export function searchEndsAt({ fix, rivalFix }: PinEvidence): number {
  if (!fix) return Infinity;
  if (rivalFix) return rivalFix.at;
  return fix.at + (isRough(fix) ? WAIT_FOR_SATELLITES_MS : SHARPENING_MS);
}

const radiusOf = (fix: Fix) => fix.accuracyM ?? Infinity;

export function recordFix(evidence: PinEvidence, fix: Fix, now: number): PinEvidence {
  const { fix: held, begunAt } = evidence;
  if (!isCurrent(fix, now) || now > searchEndsAt(evidence)) return evidence;
  if (!held) return { ...evidence, fix };
  if (radiusOf(fix) >= radiusOf(held)) return evidence;

  if (isRough(held)) {
    const isAsTimely = isApartInTime(fix, begunAt) === isApartInTime(held, begunAt);
    if (isAsTimely) return { ...evidence, fix };
    return isRough(fix) ? evidence : { ...evidence, rivalFix: fix };
  }

  const gapM = metresBetween(held, fix) - radiusOf(held) - radiusOf(fix);
  // It keeps the first fix's time, so that sharpening can't go on for ever.
  if (gapM <= 0) return { ...evidence, fix: { ...fix, at: held.at } };
  // A gap that no boat could cover means one of the two is wrong, as when a boat's Wi-Fi is mapped to its marina.
  const boatMovedOn = gapM <= (FAST_BOAT_M_PER_S * SHARPENING_MS) / SECOND_MS;
  return boatMovedOn ? evidence : { ...evidence, rivalFix: fix };
}
