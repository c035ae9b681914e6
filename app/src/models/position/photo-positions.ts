import type { Coordinates } from '@tidecall/core/position/coordinates';
import { shallow } from 'zustand/vanilla/shallow';
import type { ReportForm, DraftPhoto } from '../form/report-form';
import { isApartInTime } from './fix-rules';
import { isRough } from './pin';
import type { PhotoEvidence } from './pin-evidence';

function placed(position: Coordinates | null, locationEstimated: boolean) {
  return { lat: position?.lat ?? null, lng: position?.lng ?? null, locationEstimated };
}

function positionOf({ pin, pinEvidence }: ReportForm, photo: PhotoEvidence, takenAt: number) {
  const { fix, rivalFix, begunAt, declined } = pinEvidence;
  if (photo.gps) return placed(photo.gps, false);
  if (photo.origin === 'library')
    return placed(pin ?? (declined.includes('fix') ? null : fix), true);
  if (!pin) return placed(null, false);

  const isSound = fix && !rivalFix && !isRough(fix) && !isApartInTime(fix, begunAt);
  return isSound && !isApartInTime(fix, takenAt) ? placed(fix, false) : placed(pin, true);
}

/** A photo with no GPS of its own follows the pin. One that changes gets a new id, so it is stamped afresh. */
export function positionedPhotos(form: ReportForm, newId: () => string): DraftPhoto[] {
  const photos = form.photos.map((photo) => {
    const evidence = form.pinEvidence.photos.find(({ fileName }) => fileName === photo.fileName);
    if (!evidence) return photo;
    const takenAt = evidence.isUndated ? form.observedAt : photo.takenAt;
    const stamped = { ...photo, takenAt, ...positionOf(form, evidence, Date.parse(takenAt)) };
    return shallow(stamped, photo) ? photo : { ...stamped, id: newId() };
  });
  return photos.every((photo, index) => photo === form.photos[index]) ? form.photos : photos;
}
