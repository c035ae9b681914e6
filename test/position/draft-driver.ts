import { newForm } from '@tidecall/app/src/models/form/form-changes';
import { toSubmission } from '@tidecall/app/src/models/form/to-submission';
import { applyEvidenceEvent } from '@tidecall/app/src/models/position/evidence-events';
import { pinAt } from '@tidecall/app/src/models/position/pin';
import { getPlaceQuestion, getTimeQuestion } from '@tidecall/app/src/models/position/questions';

export const OFF_TAI_O = { lat: 22.2476, lng: 113.8548 };
export const OFF_LAMMA = { lat: 22.175, lng: 114.125 };
export const HOME = { lat: 22.3193, lng: 114.1694 };
export const BEGUN_AT = Date.parse('2027-01-09T13:15:00+08:00');

export const moveNorth = ({ lat, lng }, metres: number) => ({ lat: lat + metres / 111_320, lng });
export const toIsoTime = (seconds: number) => new Date(toTime(seconds)).toISOString();
const toTime = (seconds: number) => BEGUN_AT + seconds * 1000;
const makeId = (index: number) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

/** A draft that lacks only its position. Times are in seconds since it was begun. */
export function createDraft({ isLocationAllowed = true } = {}) {
  let photoCount = 0;
  const applyEvent = (event) => void (draft.form = applyEvidenceEvent(draft.form, event));

  function addPhoto(seconds: number, evidence) {
    const id = makeId((photoCount += 1));
    const files = { fileName: `${id}.jpg`, previewFileName: `${id}-preview.jpg` };
    const photo = { id, ...files, width: 2048, height: 1536, takenAt: toIsoTime(seconds) };
    applyEvent({ kind: 'photo_added', photo, evidence });
    return photo.fileName;
  }

  const draft = {
    form: { ...newForm('sighting', new Date(BEGUN_AT)), group: 'turtle', activity: 'diving' },
    getPlaceQuestion: () => getPlaceQuestion(draft.form),
    getTimeQuestion: () => getTimeQuestion(draft.form),
    /** The phone is at rest unless `details` gives another `speedMps`, or undefined. */
    receiveFix(seconds: number, position, accuracyM: number | null, details = {}) {
      const { ageSeconds = 0, ...speed } = details;
      const fix = {
        ...position,
        accuracyM,
        at: toTime(seconds - ageSeconds),
        speedMps: 0,
        ...speed,
      };
      applyEvent({ kind: 'fix_received', now: toTime(seconds), fix });
    },
    placePin: (position) =>
      applyEvent({ kind: 'pin_placed', pin: pinAt({ ...position, accuracyM: 400 }, 'hand') }),
    answerYes: () => applyEvent({ kind: 'pin_placed', pin: draft.getPlaceQuestion().pin }),
    answerNo: () => applyEvent({ kind: 'place_declined', position: draft.getPlaceQuestion().pin }),
    setTime: (seconds: number, nowSeconds = 60) =>
      applyEvent({ kind: 'time_set', time: toTime(seconds), now: toTime(nowSeconds) }),
    takePhoto: (seconds: number, position = null) =>
      addPhoto(seconds, {
        origin: 'camera',
        setsPin: false,
        gps: position && { ...position, accuracyM: 8 },
      }),
    /** `seconds` is null for a photo with no date. */
    pickPhoto: (seconds: number | null, position = null, evidence = {}) =>
      addPhoto(seconds ?? 30, {
        origin: 'library',
        setsPin: isLocationAllowed,
        isUndated: seconds === null,
        gps: position && { accuracyM: null, ...position },
        ...evidence,
      }),
    removePhoto: (fileName: string) => applyEvent({ kind: 'photo_removed', fileName }),
    /** Returns `{ok, submission}` or `{ok, problems}`. */
    submit(nowSeconds = 86_400) {
      const identity = { id: makeId(0), refCode: 'K7M2QX9P', revision: 1 };
      return toSubmission(draft.form, { ...identity, now: new Date(toTime(nowSeconds)) });
    },
  };
  return draft;
}
