import type { ReportForm } from '../form/report-form';
import { isSamePlace } from './pin';
import { listCandidates, type Candidate, type Doubt } from './pin-rules';
import { findUndatedPhoto, isTimeConfirmed } from './when-seen';

/** "Was the animal here?" */
export interface PlaceQuestion extends Candidate {
  doubt: Doubt;
}

/** "When did you see it?" */
export interface TimeQuestion {
  doubt: 'undated' | 'too_old';
  /** The photo that raised it, counted from 1. */
  photoNumber: number;
  takenAt: string;
}

function findContender(form: ReportForm): Candidate | undefined {
  const { pin } = form;
  const candidates = listCandidates(form);
  if (!pin) return candidates[0];
  if (pin.source === 'fix' && candidates.some(({ key }) => key === 'rivalFix'))
    return candidates.find(({ key }) => key !== 'fix');
  return candidates.find((other) => other.pin.source === 'photo' && !isSamePlace(other.pin, pin));
}

/** Open while a candidate is in doubt and there is no pin, or disagrees with the pin. It stops Submit. */
export function getPlaceQuestion(form: ReportForm): PlaceQuestion | null {
  const contender = findContender(form);
  return contender ? { ...contender, doubt: contender.doubt ?? 'photo_gps' } : null;
}

/** Open while a photo has no usable date and the reporter has not set the time. It stops Submit. */
export function getTimeQuestion(form: ReportForm): TimeQuestion | null {
  const photo = findUndatedPhoto(form);
  if (!photo || isTimeConfirmed(form)) return null;
  return {
    doubt: photo.isUndated ? 'undated' : 'too_old',
    photoNumber: form.photos.findIndex(({ fileName }) => fileName === photo.fileName) + 1,
    takenAt: photo.takenAt,
  };
}
