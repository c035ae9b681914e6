import { MAX_REPORT_AGE_MS } from '@tidecall/core/reports/limits';
import { MINUTE_MS } from '@tidecall/core/time';
import type { DraftPhoto, ReportForm } from '../form/report-form';
import type { PhotoEvidence } from './pin-evidence';

// Long enough for a call to the hotline before the first photo.
const SIGHTING_DURATION_MS = 20 * MINUTE_MS;

export type PhotoWithEvidence = DraftPhoto & PhotoEvidence;

/** Leaves out photos that were added on another phone, which have no evidence here. */
export function listPhotosWithEvidence({ photos, pinEvidence }: ReportForm): PhotoWithEvidence[] {
  return photos.flatMap((photo) => {
    const evidence = pinEvidence.photos.find(({ fileName }) => fileName === photo.fileName);
    return evidence ? { ...photo, ...evidence } : [];
  });
}

export function isSameSighting(firstTime: number, secondTime: number): boolean {
  return Math.abs(firstTime - secondTime) <= SIGHTING_DURATION_MS;
}

/** False for a photo with no date, or with one too old to report, as from a reset clock. */
export function hasUsableDate(photo: PhotoWithEvidence, { pinEvidence }: ReportForm): boolean {
  if (photo.origin === 'camera') return true;
  const isTooOld = pinEvidence.begunAt - Date.parse(photo.takenAt) > MAX_REPORT_AGE_MS;
  return !photo.isUndated && !photo.timeEstimated && !isTooOld;
}

/** The picked photo that dates the report. A shot never does: the animal was seen before it. */
export function findDatingPhoto(form: ReportForm): PhotoWithEvidence | undefined {
  const dated = listPhotosWithEvidence(form).filter(
    ({ origin, isUndated, timeEstimated }) => origin === 'library' && !isUndated && !timeEstimated,
  );
  const photo = dated.find((each) => hasUsableDate(each, form)) ?? dated[0];
  const latestTime = form.pinEvidence.begunAt + SIGHTING_DURATION_MS;
  return photo && Date.parse(photo.takenAt) <= latestTime ? photo : undefined;
}

/** "When seen" as the evidence gives it. */
export function getSuggestedTime(form: ReportForm): string {
  return findDatingPhoto(form)?.takenAt ?? new Date(form.pinEvidence.begunAt).toISOString();
}

/** Release 1.0.0 stored no flag, so a time other than the suggested one also counts. */
export function isTimeConfirmed(form: ReportForm): boolean {
  return form.pinEvidence.isTimeConfirmed ?? form.observedAt !== getSuggestedTime(form);
}

export function findUndatedPhoto(form: ReportForm): PhotoWithEvidence | undefined {
  return listPhotosWithEvidence(form).find((photo) => !hasUsableDate(photo, form));
}

/** Sets "When seen", never past `now`. It is exact only if a clock recorded it at the sighting. */
export function confirmTime(form: ReportForm, time: number, now: number): ReportForm {
  const observedAt = new Date(Math.min(time, now)).toISOString();
  const isOnTheSpot = (time >= now || time === form.pinEvidence.begunAt) && !findUndatedPhoto(form);
  const isFromPhoto = observedAt === findDatingPhoto(form)?.takenAt;
  return {
    ...form,
    observedAt,
    timeEstimated: !isOnTheSpot && !isFromPhoto,
    pinEvidence: { ...form.pinEvidence, isTimeConfirmed: true },
  };
}
