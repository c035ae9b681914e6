/*
 * The rule: a position is exact only if it was measured where and when the animal was seen.
 * Each measured position is a candidate for the pin. One that may be from another place or time
 * has a doubt, and becomes the pin only if the reporter agrees. One from another time, or with a
 * wide radius, is an estimate even then.
 */
import { metresBetween } from '@tidecall/core/position/distance';
import type { ReportForm } from '../form/report-form';
import { isApartInTime, widenForDrift } from './fix-rules';
import { getMeasuredPosition } from './photo-stamps';
import { markEstimated, pinAt, type Fix, type Pin } from './pin';
import {
  hasUsableDate,
  isSameSighting,
  listPhotosWithEvidence,
  type PhotoWithEvidence,
} from './when-seen';

export type Doubt =
  | 'late_fix'
  | 'seen_earlier'
  | 'seen_later'
  | 'sharper_fix'
  | 'photo_gps'
  | 'unreliable_gps'
  | 'unlocated_photo';

export interface Candidate {
  /** `fix`, `rivalFix` or a photo's file name. */
  key: string;
  pin: Pin;
  doubt: Doubt | null;
}

const SAME_SPOT_M = 100;

/** A picked photo with no reliable GPS may be from anywhere, which puts every candidate in doubt. */
function hasUnlocatedPhoto({ pinEvidence }: ReportForm): boolean {
  return pinEvidence.photos.some(
    ({ origin, gps, isGpsUnreliable, isGpsRejected }) =>
      origin === 'library' && (!gps || isGpsUnreliable || isGpsRejected),
  );
}

/** When the phone was first with the animal. A report made on the spot begins then. */
function getSightingStart(form: ReportForm, seenAt = Date.parse(form.observedAt)): number {
  const { begunAt } = form.pinEvidence;
  return isSameSighting(seenAt, begunAt) ? Math.min(seenAt, begunAt) : seenAt;
}

function getFixDoubt(fix: Fix, isRival: boolean, form: ReportForm): Doubt | null {
  const seenAt = getSightingStart(form);
  const isApart = isApartInTime(fix, seenAt);
  if (isApart && seenAt < form.pinEvidence.begunAt) return 'seen_earlier';
  if (isApart && seenAt > fix.at) return 'seen_later';
  if (hasUnlocatedPhoto(form)) return 'unlocated_photo';
  if (isRival) return 'sharper_fix';
  return isApart ? 'late_fix' : null;
}

function hasShotAt(fix: Fix, { pinEvidence }: ReportForm): boolean {
  return pinEvidence.photos.some(
    ({ origin, gps }) => origin === 'camera' && gps && metresBetween(gps, fix) <= SAME_SPOT_M,
  );
}

function toFixCandidate(key: 'fix' | 'rivalFix', form: ReportForm): Candidate | null {
  const fix = form.pinEvidence[key];
  if (!fix) return null;
  const seenAt = getSightingStart(form);
  const doubt = getFixDoubt(fix, key === 'rivalFix', form);
  // An unknown speed counts as a fast boat's, unless a "yes" or a shot puts the animal at the fix.
  const isCorroborated = doubt !== null || hasShotAt(fix, form);
  const pin = pinAt(widenForDrift(fix, seenAt, isCorroborated ? 0 : undefined), 'fix');
  return { key, doubt, pin: isApartInTime(fix, seenAt) ? markEstimated(pin) : pin };
}

function isTakenWhenSeen(photo: PhotoWithEvidence, form: ReportForm): boolean {
  return isSameSighting(Date.parse(photo.takenAt), Date.parse(form.observedAt));
}

function getPhotoDoubt(photo: PhotoWithEvidence, form: ReportForm): Doubt | null {
  if (photo.isGpsUnreliable) return 'unreliable_gps';
  if (hasUnlocatedPhoto(form)) return 'unlocated_photo';
  const mayBeOld = !photo.isUndated && !hasUsableDate(photo, form);
  return photo.setsPin && !mayBeOld && isTakenWhenSeen(photo, form) ? null : 'photo_gps';
}

function toPhotoCandidate(photo: PhotoWithEvidence, form: ReportForm): Candidate | null {
  const position = getMeasuredPosition(photo, form);
  if (!position) return null;
  const pin = pinAt(position, 'photo');
  const isMeasuredWhenSeen = isTakenWhenSeen(photo, form) && !photo.isGpsUnreliable;
  const doubt = getPhotoDoubt(photo, form);
  return { key: photo.fileName, doubt, pin: isMeasuredWhenSeen ? pin : markEstimated(pin) };
}

/** The candidates that the reporter has not turned down. Photos come first: they show the animal. */
export function listCandidates(form: ReportForm): Candidate[] {
  const photos = listPhotosWithEvidence(form).map((photo) => toPhotoCandidate(photo, form));
  return [...photos, toFixCandidate('fix', form), toFixCandidate('rivalFix', form)]
    .filter((candidate) => candidate !== null)
    .filter(({ key }) => !form.pinEvidence.declined.includes(key));
}

/** A measured pin becomes an estimate if "When seen" moves from the time that it was confirmed for. */
function reassessConfirmedPin(pin: Pin, form: ReportForm): Pin {
  const seenAt = Date.parse(form.observedAt);
  const { fix, pinConfirmedFor = seenAt } = form.pinEvidence;
  if (pin.source === 'photo' && !isSameSighting(seenAt, pinConfirmedFor)) return markEstimated(pin);
  if (pin.source !== 'fix') return pin;

  const sightingStart = getSightingStart(form);
  const confirmedFix = { ...pin, at: getSightingStart(form, pinConfirmedFor) };
  if (!isApartInTime(confirmedFix, sightingStart)) return pin;
  if (!fix || pin.accuracyM === null) return markEstimated(pin);
  const driftRadiusM = widenForDrift(fix, sightingStart, 0).accuracyM ?? 0;
  return markEstimated({ ...pin, accuracyM: Math.max(pin.accuracyM, driftRadiusM) });
}

/** The pin that the reporter confirmed, or else a candidate with no doubt: an exact photo's, or the first. */
export function derivePin(form: ReportForm): Pin | null {
  if (form.pin?.confirmed) return reassessConfirmedPin(form.pin, form);
  const pins = listCandidates(form)
    .filter(({ doubt }) => doubt === null)
    .map(({ pin }) => pin);
  return pins.find(({ source, estimated }) => source === 'photo' && !estimated) ?? pins[0] ?? null;
}
