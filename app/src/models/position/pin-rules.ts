import { metresBetween } from '@tidecall/core/position/distance';
import { MINUTE_MS } from '@tidecall/core/time';
import type { ReportForm } from '../form/report-form';
import { isApartInTime } from './fix-rules';
import { isRough, pinAt, type Pin, type Spot } from './pin';

export type Doubt = 'late_fix' | 'seen_earlier' | 'seen_later' | 'sharper_fix' | 'photo_gps';

/** A position that the reporter is asked about. */
export interface Proposal {
  key: string;
  pin: Pin;
  doubt: Doubt;
}

interface Candidate extends Proposal {
  /** It may become the pin with no question. */
  isTrusted: boolean;
}

// Long enough to take a photo and then find the app.
const SEEN_EARLIER_MS = 2 * MINUTE_MS;
// Long enough for a call to the hotline before the first photo.
const SEEN_LATER_MS = 20 * MINUTE_MS;
const MAX_PHOTO_TIME_GAP_MS = 20 * MINUTE_MS;
const SAME_PLACE_M = 500;

export function isSamePlace(a: Spot, b: Spot): boolean {
  return metresBetween(a, b) <= SAME_PLACE_M;
}

/** The diver who reports from home. */
function wasSeenEarlier({ observedAt, photos, pinEvidence }: ReportForm): boolean {
  const isEarlier = (time: string) => pinEvidence.begunAt - Date.parse(time) > SEEN_EARLIER_MS;
  if (isEarlier(observedAt)) return true;
  // A photo from the app's own camera shows that the animal is at hand, however old the others are.
  if (pinEvidence.photos.some(({ origin }) => origin === 'camera')) return false;
  return (
    pinEvidence.photos.some(({ isUndated }) => isUndated) ||
    photos.some(({ takenAt }) => isEarlier(takenAt))
  );
}

/** An old draft, taken up again for a new animal. A shot from the same place settles the matter. */
function wasSeenLater({ observedAt, pinEvidence }: ReportForm): boolean {
  const { photos, fix, begunAt } = pinEvidence;
  const hasStayed = photos.some(
    ({ origin, gps }) => origin === 'camera' && gps && fix && isSamePlace(gps, fix),
  );
  return !hasStayed && Date.parse(observedAt) - begunAt > SEEN_LATER_MS;
}

function timeDoubtOf(form: ReportForm): Doubt | null {
  if (wasSeenEarlier(form)) return 'seen_earlier';
  return wasSeenLater(form) ? 'seen_later' : null;
}

function fixCandidates(form: ReportForm): Candidate[] {
  const { begunAt, ...fixes } = form.pinEvidence;
  const timeDoubt = timeDoubtOf(form);
  return (['fix', 'rivalFix'] as const).flatMap((key) => {
    const fix = fixes[key];
    if (!fix) return [];
    const isTimely = !timeDoubt && !isApartInTime(fix, begunAt);
    const ownDoubt = key === 'fix' ? 'late_fix' : 'sharper_fix';
    return {
      key,
      pin: { ...pinAt(fix, 'fix'), estimated: !isTimely || isRough(fix) },
      doubt: timeDoubt ?? ownDoubt,
      isTrusted: key === 'fix' && isTimely,
    };
  });
}

/** A photo's GPS locates the animal only if its `takenAt` is close to `observedAt`. */
function isTakenWhenSeen({ photos, observedAt }: ReportForm, fileName: string): boolean {
  return photos.some(
    (photo) =>
      photo.fileName === fileName &&
      Math.abs(Date.parse(photo.takenAt) - Date.parse(observedAt)) <= MAX_PHOTO_TIME_GAP_MS,
  );
}

function listPhotoCandidates(form: ReportForm): Candidate[] {
  return form.pinEvidence.photos.flatMap(({ fileName, gps, setsPin }) => {
    if (!gps) return [];
    const isTrusted = setsPin && isTakenWhenSeen(form, fileName);
    return { key: fileName, pin: pinAt(gps, 'photo'), doubt: 'photo_gps', isTrusted };
  });
}

/** Every position still in the running, the most telling first. */
export function candidatesOf(form: ReportForm): Candidate[] {
  const { photos, fix, declined } = form.pinEvidence;
  const isWithTheAnimal = photos[0]?.origin === 'camera' && fix !== null && !isRough(fix);
  const groups = [listPhotoCandidates(form), fixCandidates(form)];
  return (isWithTheAnimal ? groups.reverse() : groups)
    .flat()
    .filter(({ key }) => !declined.includes(key));
}

export function pinOf(form: ReportForm): Pin | null {
  if (form.pin?.confirmed) return form.pin;
  return candidatesOf(form).find(({ isTrusted }) => isTrusted)?.pin ?? null;
}

function contests({ key, pin: other }: Candidate, pin: Pin): boolean {
  if (other.source === 'photo') return !isSamePlace(other, pin);
  return key === 'rivalFix' && pin.source === 'fix';
}

/** The one question to put to the reporter, if there is any. */
export function proposalOf(form: ReportForm): Proposal | null {
  return candidatesOf(form).find((candidate) => !form.pin || contests(candidate, form.pin)) ?? null;
}
