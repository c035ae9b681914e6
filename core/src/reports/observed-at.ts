import { FAST_CLOCK_ALLOWANCE_MS, MAX_REPORT_AGE_MS } from './limits';

export type ObservedAtCheck =
  { ok: true; observedAt: string } | { ok: false; reason: 'in_future' | 'too_old' };

/** A time slightly ahead is a fast clock, and becomes `now`. */
export function checkObservedAt(
  observedAt: string,
  now: Date,
  maxAgeMs = MAX_REPORT_AGE_MS,
): ObservedAtCheck {
  const ageMs = now.getTime() - Date.parse(observedAt);
  if (ageMs < -FAST_CLOCK_ALLOWANCE_MS) return { ok: false, reason: 'in_future' };
  if (ageMs > maxAgeMs) return { ok: false, reason: 'too_old' };
  return { ok: true, observedAt: ageMs < 0 ? now.toISOString() : observedAt };
}
