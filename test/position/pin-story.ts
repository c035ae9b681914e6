import { withPhotoChange, withPinEvent } from '@tidecall/app/src/models/position/pin-changes';
import { pinAt } from '@tidecall/app/src/models/position/pin';
import { newPinEvidence } from '@tidecall/app/src/models/position/pin-evidence';
import { proposalOf } from '@tidecall/app/src/models/position/pin-rules';

export const OFF_TAI_O = { lat: 22.2476, lng: 113.8548 };
export const OFF_LAMMA = { lat: 22.175, lng: 114.125 };
export const HOME = { lat: 22.3193, lng: 114.1694 };

export const metresNorth = ({ lat, lng }, metres: number) => ({ lat: lat + metres / 111_320, lng });

export function formBegunAt(begunAt: Date) {
  return {
    pin: null,
    photos: [],
    observedAt: begunAt.toISOString(),
    pinEvidence: newPinEvidence(begunAt),
  };
}

/** A draft, and the things that happen to its pin. Times are in seconds since it was begun. */
export function beginStory({ mayLocate = true } = {}) {
  const at = (seconds: number) => Date.UTC(2027, 0, 7, 4) + seconds * 1000;
  let ids = 0;
  const newId = () => `id-${++ids}`;
  const happen = (event) => (story.form = withPinEvent(story.form, event, newId));
  const changePhotos = (change) =>
    (story.form = withPhotoChange(story.form, change, { newId, mayLocate }));

  const story = {
    form: formBegunAt(new Date(at(0))),
    proposal: () => proposalOf(story.form),
    fix: (seconds: number, position, accuracyM: number | null, ageSeconds = 0) =>
      happen({
        kind: 'fix',
        now: at(seconds),
        fix: { ...position, accuracyM, at: at(seconds - ageSeconds) },
      }),
    place: (position) =>
      happen({ kind: 'placed', pin: pinAt({ ...position, accuracyM: 400 }, 'hand') }),
    agree: () => happen({ kind: 'placed', pin: story.proposal().pin }),
    decline: () => happen({ kind: 'declined', proposal: story.proposal() }),
    seenAt(seconds: number) {
      story.form = { ...story.form, observedAt: new Date(at(seconds)).toISOString() };
      happen({ kind: 'retimed' });
    },
    addPhoto(origin: 'camera' | 'library', seconds: number | null, position = null) {
      const id = newId();
      const photo = {
        id,
        fileName: `${id}.jpg`,
        takenAt: new Date(at(seconds ?? 30)).toISOString(),
      };
      changePhotos({
        kind: 'added',
        photo,
        origin,
        isUndated: seconds === null,
        gps: position && { ...position, accuracyM: null },
      });
      return photo.fileName;
    },
    removePhoto: (fileName: string) => changePhotos({ kind: 'removed', fileName }),
  };
  return story;
}
