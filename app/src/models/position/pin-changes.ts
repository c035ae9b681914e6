import { shallow } from 'zustand/vanilla/shallow';
import type { ReportForm, DraftPhoto } from '../form/report-form';
import { recordFix } from './fix-rules';
import { positionedPhotos } from './photo-positions';
import type { Fix, Pin, Spot } from './pin';
import type { PhotoEvidence } from './pin-evidence';
import { candidatesOf, isSamePlace, pinOf, type Proposal } from './pin-rules';
import { whenSeenAfter } from './when-seen';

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
  /** Android gave up the GPS that it had withheld. */
  | { kind: 'located'; fileName: string; gps: Spot }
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

/** `mayLocate` is whether location is allowed, without which a photo's GPS only proposes a pin. */
function changedPhotos(form: ReportForm, change: PhotoChange, mayLocate: boolean) {
  const [photos, evidence] = [form.photos, form.pinEvidence.photos];
  if (change.kind === 'added') {
    const { kind, photo, ...known } = change;
    const setsPin = known.origin === 'library' && mayLocate;
    return {
      photos: [...photos, { ...photo, lat: null, lng: null, locationEstimated: false }],
      evidence: [...evidence, { ...known, fileName: photo.fileName, setsPin }],
    };
  }
  const isOther = ({ fileName }: { fileName: string }) => fileName !== change.fileName;
  return change.kind === 'removed'
    ? { photos: photos.filter(isOther), evidence: evidence.filter(isOther) }
    : {
        photos,
        evidence: evidence.map((old) => (isOther(old) ? old : { ...old, gps: change.gps })),
      };
}

/** Changes a draft's photos, with all that follows for the pin and "when seen". */
export function withPhotoChange(
  form: ReportForm,
  change: PhotoChange,
  { newId, mayLocate }: { newId: () => string; mayLocate: boolean },
): ReportForm {
  const { photos, evidence } = changedPhotos(form, change, mayLocate);
  const changed = { ...form, photos, pinEvidence: { ...form.pinEvidence, photos: evidence } };
  return settled({ ...changed, observedAt: whenSeenAfter(form, changed) }, newId);
}
