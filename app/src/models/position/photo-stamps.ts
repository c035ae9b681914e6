import { metresBetween } from '@tidecall/core/position/distance';
import { shallow } from 'zustand/vanilla/shallow';
import type { DraftPhoto, ReportForm } from '../form/report-form';
import { isApartInTime, widenForDrift } from './fix-rules';
import { isRough, pinAt, type Spot } from './pin';
import type { PhotoEvidence } from './pin-evidence';
import {
  hasUsableDate,
  isTimeConfirmed,
  listPhotosWithEvidence,
  type PhotoWithEvidence,
} from './when-seen';

type StampPosition = Pick<DraftPhoto, 'lat' | 'lng' | 'locationEstimated'>;

/** A photo that has just been saved, and what is known about where and when it was taken. */
export interface NewPhoto {
  photo: Omit<DraftPhoto, keyof StampPosition | 'timeEstimated'>;
  evidence: Omit<PhotoEvidence, 'fileName'>;
}

// A photo from further away than this shows something else, such as a dive camera's screen.
const MAX_SHOOTING_DISTANCE_M = 2000;
const NO_POSITION: StampPosition = { lat: null, lng: null, locationEstimated: false };

/** Where a photo was taken: by its own GPS or, for a shot just before the first fix, by that fix. */
export function getMeasuredPosition(photo: PhotoWithEvidence, form: ReportForm): Spot | null {
  if (photo.isGpsRejected) return null;
  if (photo.gps || photo.origin === 'library') return photo.gps;

  const { fix, rivalFix } = form.pinEvidence;
  const takenAt = Date.parse(photo.takenAt);
  if (!fix || rivalFix || isApartInTime(fix, takenAt)) return null;
  const position = widenForDrift(fix, takenAt);
  return isRough(position) ? null : position;
}

/** A pin from the phone overrules nothing: the reporter may have stayed with a drifting animal. */
function isOverruled(position: Spot, fileName: string, { pin, pinEvidence }: ReportForm): boolean {
  if (!pin || pin.source === 'fix' || !pinEvidence.declined.includes(fileName)) return false;
  return metresBetween(position, pin) > MAX_SHOOTING_DISTANCE_M + (pin.accuracyM ?? 0);
}

function toMeasuredStamp(position: Spot, isGpsUnreliable = false): StampPosition {
  const { lat, lng, estimated } = pinAt(position, 'photo');
  return { lat, lng, locationEstimated: estimated || isGpsUnreliable };
}

function getStampPosition(photo: PhotoWithEvidence, form: ReportForm): StampPosition {
  const measured = getMeasuredPosition(photo, form);
  if (measured && !isOverruled(measured, photo.fileName, form))
    return toMeasuredStamp(measured, photo.isGpsUnreliable);

  const { fix, declined } = form.pinEvidence;
  const mayUseFix = photo.origin === 'library' && !declined.includes('fix');
  const estimate = form.pin ?? (mayUseFix ? fix : null);
  return estimate ? { lat: estimate.lat, lng: estimate.lng, locationEstimated: true } : NO_POSITION;
}

/** A date that is too old stands until the reporter has answered the question about it. */
function getStampTime(photo: PhotoWithEvidence, form: ReportForm) {
  const isEstimated = photo.isUndated || (!hasUsableDate(photo, form) && isTimeConfirmed(form));
  return { takenAt: isEstimated ? form.observedAt : photo.takenAt, timeEstimated: isEstimated };
}

/**
 * Gives each photo its own time and position or, as estimates, "When seen" and the pin.
 * Returns `form.photos` itself if no stamp changes.
 */
export function stampPhotos(form: ReportForm): DraftPhoto[] {
  const photosWithEvidence = listPhotosWithEvidence(form);
  const photos = form.photos.map((photo) => {
    const known = photosWithEvidence.find(({ fileName }) => fileName === photo.fileName);
    if (!known) return photo;
    const stamped = { ...photo, ...getStampTime(known, form), ...getStampPosition(known, form) };
    return shallow(stamped, photo) ? photo : stamped;
  });
  return shallow(photos, form.photos) ? form.photos : photos;
}

/** Stamps a photo from its own evidence alone. Without GPS it has no position. */
export function stampNewPhoto({ photo, evidence }: NewPhoto): DraftPhoto {
  const { gps, isGpsUnreliable, isUndated = false } = evidence;
  const position = gps ? toMeasuredStamp(gps, isGpsUnreliable) : NO_POSITION;
  return { ...photo, ...position, timeEstimated: isUndated };
}
