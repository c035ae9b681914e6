import { shallow } from 'zustand/vanilla/shallow';
import type { ReportForm } from '../form/report-form';
import { recordFix } from './fix-rules';
import { stampNewPhoto, stampPhotos, type NewPhoto } from './photo-stamps';
import { isSamePlace, type Fix, type Pin, type Spot } from './pin';
import type { PhotoEvidence, PinEvidence } from './pin-evidence';
import { derivePin, listCandidates } from './pin-rules';
import { getPlaceQuestion } from './questions';
import { confirmTime, getSuggestedTime, isTimeConfirmed } from './when-seen';

export type PhotoEvent =
  | ({ kind: 'photo_added' } & NewPhoto)
  /** Android gave up the GPS that it had withheld. */
  | { kind: 'photo_located'; fileName: string; gps: Spot }
  | { kind: 'photo_removed'; fileName: string };

export type EvidenceEvent =
  | PhotoEvent
  | { kind: 'fix_received'; fix: Fix; now: number }
  /** By hand, by typing, or by answering "Yes, it was here". */
  | { kind: 'pin_placed'; pin: Pin }
  | { kind: 'place_declined'; position: Spot }
  | { kind: 'time_set'; time: number; now: number };

function updateEvidence(form: ReportForm, changes: Partial<PinEvidence>): ReportForm {
  return { ...form, pinEvidence: { ...form.pinEvidence, ...changes } };
}

function updatePhotos(form: ReportForm, fileNames: string[], changes: Partial<PhotoEvidence>) {
  const photos = form.pinEvidence.photos.map((photo) =>
    fileNames.includes(photo.fileName) ? { ...photo, ...changes } : photo,
  );
  return updateEvidence(form, { photos });
}

function declineCandidates(form: ReportForm, keys: string[]): ReportForm {
  return updateEvidence(form, { declined: [...form.pinEvidence.declined, ...keys] });
}

function confirmPin(form: ReportForm): ReportForm {
  if (!form.pin) return form;
  const pin = { ...form.pin, confirmed: true };
  return updateEvidence({ ...form, pin }, { pinConfirmedFor: Date.parse(form.observedAt) });
}

/** One "no" answers for every candidate at that place, and no photo is stamped with it. */
function declinePlace(form: ReportForm, position: Spot): ReportForm {
  const keys = listCandidates(form)
    .filter(({ pin }) => isSamePlace(pin, position) && !shallow(pin, form.pin))
    .map(({ key }) => key);
  return confirmPin(updatePhotos(declineCandidates(form, keys), keys, { isGpsRejected: true }));
}

/** A pin overrules every candidate so far. Placed elsewhere, it answers an open question with "no". */
function placePin(form: ReportForm, pin: Pin): ReportForm {
  const asked = getPlaceQuestion(form)?.pin;
  const answered = asked && !isSamePlace(asked, pin) ? declinePlace(form, asked) : form;
  const keys = listCandidates(answered).map(({ key }) => key);
  return confirmPin({ ...declineCandidates(answered, keys), pin });
}

/** While a place question is open, a photo's GPS only proposes a pin: the reporter has to answer. */
function addPhoto(form: ReportForm, added: NewPhoto): ReportForm {
  const setsPin = added.evidence.setsPin && getPlaceQuestion(form) === null;
  const evidence = { ...added.evidence, setsPin, fileName: added.photo.fileName };
  const photos = [...form.photos, stampNewPhoto(added)];
  return updateEvidence({ ...form, photos }, { photos: [...form.pinEvidence.photos, evidence] });
}

function removePhoto(form: ReportForm, fileName: string): ReportForm {
  const isOther = (photo: { fileName: string }) => photo.fileName !== fileName;
  const photos = form.photos.filter(isOther);
  return updateEvidence({ ...form, photos }, { photos: form.pinEvidence.photos.filter(isOther) });
}

/** "When seen" follows a change of photos, unless the reporter has confirmed it. */
function followPhotoTime(before: ReportForm, after: ReportForm): ReportForm {
  return isTimeConfirmed(before) ? after : { ...after, observedAt: getSuggestedTime(after) };
}

function recordEvent(form: ReportForm, event: EvidenceEvent): ReportForm {
  switch (event.kind) {
    case 'fix_received': {
      if (form.pin?.confirmed) return form;
      const pinEvidence = recordFix(form.pinEvidence, event.fix, event.now);
      return pinEvidence === form.pinEvidence ? form : { ...form, pinEvidence };
    }
    case 'pin_placed':
      return placePin(form, event.pin);
    case 'place_declined':
      return declinePlace(form, event.position);
    case 'time_set':
      return confirmTime(form, event.time, event.now);
    case 'photo_added':
      return followPhotoTime(form, addPhoto(form, event));
    case 'photo_removed':
      return followPhotoTime(form, removePhoto(form, event.fileName));
    case 'photo_located':
      return updatePhotos(form, [event.fileName], { gps: event.gps });
  }
}

/** Records an event, then derives the pin and the stamps. Returns `form` itself if nothing changes. */
export function applyEvidenceEvent(form: ReportForm, event: EvidenceEvent): ReportForm {
  const recorded = recordEvent(form, event);
  if (recorded === form) return form;
  // The pin depends on the photos' times, and the photos' positions depend on the pin.
  const timed = { ...recorded, photos: stampPhotos(recorded) };
  const pin = derivePin(timed);
  const pinned = shallow(pin, timed.pin) ? timed : { ...timed, pin };
  return { ...pinned, photos: stampPhotos(pinned) };
}

/** Submit confirms the pin and "When seen", so that a later change of photos moves neither. */
export function confirmSubmitted(form: ReportForm): ReportForm {
  return updateEvidence(confirmPin(form), { isTimeConfirmed: true });
}
