import { shallow } from 'zustand/vanilla/shallow';
import type { Fix } from '../../services/locator/locator';
import type { ReportForm } from '../draft/report-form';
import type { DraftPhoto } from '../photos/draft-photo';
import { whenSeenAfter } from '../photos/when-seen';
import { recordFix } from './fix-rules';
import { positionedPhotos } from './photo-positions';
import type { Pin, Spot } from './pin';
import type { PhotoEvidence } from './pin-evidence';
import { candidatesOf, isSamePlace, pinOf, type Proposal } from './pin-rules';

export type PinEvent =
  | { kind: 'fix'; fix: Fix; now: number }
  /** By hand, by typing, or by agreeing to a proposal. */
  | { kind: 'placed'; pin: Pin }
  | { kind: 'declined'; proposal: Proposal }
  /** "When seen" changed, which can put a fix in doubt. */
  | { kind: 'retimed' };

export type PhotoChange =
  | {
      kind: 'added';
      photo: Omit<DraftPhoto, 'lat' | 'lng' | 'locationEstimated'>;
      origin: PhotoEvidence['origin'];
      gps: Spot | null;
      isUndated?: boolean;
    }
  | { kind: 'removed'; fileName: string };

/** Works the pin and the photos' positions out afresh. Gives the same object if they stand. */
function settled(form: ReportForm, newId: () => string): ReportForm {
  const pin = pinOf(form);
  const pinned = shallow(pin, form.pin) ? form : { ...form, pin };
  const photos = positionedPhotos(pinned, newId);
  return photos === form.photos ? pinned : { ...pinned, photos };
}

function declining(form: ReportForm, proposals: Proposal[]): ReportForm {
  const declined = [...form.pinEvidence.declined, ...proposals.map(({ key }) => key)];
  return { ...form, pinEvidence: { ...form.pinEvidence, declined } };
}

function recorded(form: ReportForm, event: PinEvent): ReportForm {
  switch (event.kind) {
    case 'fix': {
      if (form.pin?.confirmed) return form;
      const pinEvidence = recordFix(form.pinEvidence, event.fix, event.now);
      return pinEvidence === form.pinEvidence ? form : { ...form, pinEvidence };
    }
    case 'placed':
      return { ...declining(form, candidatesOf(form)), pin: { ...event.pin, confirmed: true } };
    case 'declined':
      // One "no" answers for every other proposal of that place.
      return declining(
        form,
        candidatesOf(form).filter(
          ({ pin }) => isSamePlace(pin, event.proposal.pin) && !shallow(pin, form.pin),
        ),
      );
    case 'retimed':
      return form;
  }
}

export function withPinEvent(form: ReportForm, event: PinEvent, newId: () => string): ReportForm {
  return settled(recorded(form, event), newId);
}

/**
 * Adds or removes a photo, with all that follows for the pin and "when seen".
 * `mayLocate` is whether location is allowed.
 */
export function withPhotoChange(
  form: ReportForm,
  change: PhotoChange,
  { newId, mayLocate }: { newId: () => string; mayLocate: boolean },
): ReportForm {
  const fileName = change.kind === 'added' ? change.photo.fileName : change.fileName;
  const photos = form.photos.filter((photo) => photo.fileName !== fileName);
  const evidence = form.pinEvidence.photos.filter((photo) => photo.fileName !== fileName);
  if (change.kind === 'added') {
    const { photo, origin, gps, isUndated } = change;
    photos.push({ ...photo, lat: null, lng: null, locationEstimated: false });
    evidence.push({ fileName, origin, gps, isUndated, setsPin: origin === 'library' && mayLocate });
  }
  const changed = { ...form, photos, pinEvidence: { ...form.pinEvidence, photos: evidence } };
  return settled({ ...changed, observedAt: whenSeenAfter(form, changed) }, newId);
}
