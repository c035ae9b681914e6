import { pinEvidenceSchema, pinSchema } from '@tidecall/app/src/models/position/pin-schemas';
import { getPlaceQuestion, getTimeQuestion } from '@tidecall/app/src/models/position/questions';
import { metresBetween } from '@tidecall/core/position/distance';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, it } from 'vitest';
import { BEGUN_AT, createDraft, moveNorth, OFF_TAI_O } from './draft-driver';

const SIGHTING_SECONDS = 20 * 60;
const YEAR_SECONDS = 365 * 86_400;
const OPTIONS = { seed: 1823, numRuns: 300 };
const ANSWERS = ['place', 'yes', 'no'];
const NEW_EVIDENCE = ['fix', 'shot', 'pick'];

const actionArbitrary = fc.record({
  kind: fc.constantFrom('fix', ...NEW_EVIDENCE, ...ANSWERS, 'remove', 'retime'),
  delaySeconds: fc.constantFrom(0, 1, 4, 30, 90, 4000),
  metres: fc.constantFrom(0, 10, 150, 2000, 30_000),
  accuracyM: fc.constantFrom(3, 20, 90, 3000, null),
  speedMps: fc.constantFrom(0, 0, 10, undefined),
  ageSeconds: fc.constantFrom(0, 0, 2, 30, 7200),
  date: fc.constantFrom('right', 'right', 'right', 'none', 'reset'),
  gps: fc.constantFrom('sound', 'sound', 'none', 'unreliable'),
});

function applyAction(draft, action) {
  const { kind, now, position, accuracyM, speedMps, ageSeconds, date, gps } = action;
  const takenAt = { right: now - ageSeconds, none: null, reset: -YEAR_SECONDS }[date];
  const photoGps = gps === 'none' ? null : { ...position, accuracyM };
  const handlers = {
    fix: () => draft.receiveFix(now, position, accuracyM, { ageSeconds, speedMps }),
    shot: () => draft.takePhoto(now, photoGps),
    pick: () => draft.pickPhoto(takenAt, photoGps, { isGpsUnreliable: gps === 'unreliable' }),
    place: () => draft.placePin(position),
    yes: () => draft.getPlaceQuestion() && draft.answerYes(),
    no: () => draft.getPlaceQuestion() && draft.answerNo(),
    remove: () => draft.removePhoto(draft.form.photos[0]?.fileName),
    retime: () => draft.setTime(now - ageSeconds, now),
  };
  return handlers[kind]();
}

/** Runs random actions on a draft, and calls `check` after each. */
function assertAfterEveryAction(check) {
  const property = fc.property(fc.array(actionArbitrary, { maxLength: 12, size: 'max' }), (all) => {
    const draft = createDraft();
    const history = [];
    // Each action has a latitude of its own, so a position shows which action it came from.
    const findSource = ({ lat }) => history.find(({ position }) => position.lat === lat);
    for (const next of all) {
      const now = (history.at(-1)?.now ?? 0) + next.delaySeconds;
      const position = moveNorth(OFF_TAI_O, next.metres + history.length / 100);
      const action = { ...next, now, position };
      const before = draft.form;
      history.push({ ...action, fileName: applyAction(draft, action) });
      check({ draft, before, after: draft.form, action, history, findSource });
    }
  });
  fc.assert(property, OPTIONS);
}

it('an exact pin was measured, to 100 m or better, when the animal was seen', () => {
  assertAfterEveryAction(({ after: { pin, observedAt }, findSource }) => {
    if (!pin || pin.estimated) return;
    const { kind, now, ageSeconds, date, gps } = findSource(pin);
    expect(NEW_EVIDENCE).toContain(kind);
    expect(pin.accuracyM ?? 0).toBeLessThanOrEqual(100);
    if (kind === 'pick') expect(gps).toBe('sound');
    // A photo with no usable date was taken at "When seen" by definition.
    if (kind === 'pick' && date !== 'right') return;
    const measuredAt = kind === 'shot' ? now : now - ageSeconds;
    const seenAt = (Date.parse(observedAt) - BEGUN_AT) / 1000;
    // A fix may be a minute late, and sharpens for 10 s more.
    expect(Math.abs(measuredAt - seenAt)).toBeLessThanOrEqual(SIGHTING_SECONDS + 70);
  });
});

it('a picked photo without sound GPS leaves no pin that the reporter has not confirmed', () => {
  assertAfterEveryAction(({ after: { pin, photos }, history }) => {
    const unlocated = history.filter(({ kind, gps }) => kind === 'pick' && gps !== 'sound');
    const isListed = ({ fileName }) => photos.some((photo) => photo.fileName === fileName);
    if (pin && unlocated.some(isListed)) expect(pin.confirmed).toBe(true);
  });
});

it('new evidence never makes a questioned position the pin', () => {
  assertAfterEveryAction(({ before, after, action }) => {
    const question = getPlaceQuestion(before);
    if (question && NEW_EVIDENCE.includes(action.kind))
      expect(after.pin?.lat).not.toBe(question.pin.lat);
  });
});

it('a photo never closes a place question', () => {
  assertAfterEveryAction(({ before, after, action }) => {
    if (getPlaceQuestion(before) && ['shot', 'pick'].includes(action.kind))
      expect(getPlaceQuestion(after)).not.toBeNull();
  });
});

it('a fix closes a place question only by becoming the pin, as in a report made on the spot', () => {
  assertAfterEveryAction(({ before, after, action, findSource }) => {
    const hasClosed = getPlaceQuestion(before) && !getPlaceQuestion(after);
    if (hasClosed && action.kind === 'fix') expect(findSource(after.pin)).toMatchObject(action);
  });
});

it('a time question stays until it is answered or its photo is removed', () => {
  assertAfterEveryAction(({ before, after, action }) => {
    if (getTimeQuestion(before) && !['retime', 'remove'].includes(action.kind))
      expect(getTimeQuestion(after)).not.toBeNull();
  });
});

it('an open question stops Submit', () => {
  assertAfterEveryAction(({ draft, after }) => {
    if (getPlaceQuestion(after)) expect(draft.submit().problems).toHaveProperty('pin');
    if (getTimeQuestion(after)) expect(draft.submit().problems).toHaveProperty('observedAt');
  });
});

it('an answered question is not asked again', () => {
  assertAfterEveryAction(({ before, after, action }) => {
    const question = getPlaceQuestion(before);
    if (question && ANSWERS.includes(action.kind))
      expect(getPlaceQuestion(after)?.key).not.toBe(question.key);
  });
});

it('only the reporter moves a confirmed pin', () => {
  assertAfterEveryAction(({ before, after, action }) => {
    if (before.pin?.confirmed && !['place', 'yes'].includes(action.kind))
      expect(after.pin.lat).toBe(before.pin.lat);
  });
});

it('a stamp’s position is exact only if it was measured with the photo', () => {
  assertAfterEveryAction(({ after, history, findSource }) => {
    for (const photo of after.photos.filter((each) => each.lat && !each.locationEstimated)) {
      const added = history.find(({ fileName }) => fileName === photo.fileName);
      const source = findSource(photo);
      if (added.kind === 'pick') expect(source).toEqual({ ...added, gps: 'sound' });
      else expect(Math.abs(source.now - added.now)).toBeLessThanOrEqual(70);
    }
  });
});

it('a stamp’s time is the photo’s own, or else "When seen" as an estimate', () => {
  assertAfterEveryAction(({ after, history }) => {
    if (getTimeQuestion(after)) return;
    for (const photo of after.photos) {
      const { kind, date } = history.find(({ fileName }) => fileName === photo.fileName);
      expect(photo.timeEstimated).toBe(kind === 'pick' && date !== 'right');
      if (photo.timeEstimated) expect(photo.takenAt).toBe(after.observedAt);
    }
  });
});

it('the pin and its evidence survive storage', () => {
  const reload = (schema, value) => v.parse(schema, JSON.parse(JSON.stringify(value)));
  assertAfterEveryAction(({ after: { pin, pinEvidence } }) => {
    expect(reload(pinEvidenceSchema, pinEvidence)).toEqual(pinEvidence);
    if (pin) expect(reload(pinSchema, pin)).toEqual(pin);
  });
});

it('an ordinary report made on the spot raises no question, and is exact', () => {
  const firstFixSeconds = fc.integer({ min: 0, max: 60 });
  const shots = fc.array(fc.tuple(fc.nat(SIGHTING_SECONDS), fc.nat(200)), { maxLength: 5 });
  const property = fc.property(firstFixSeconds, shots, (fixSeconds, allShots) => {
    const draft = createDraft();
    draft.receiveFix(fixSeconds, OFF_TAI_O, 12);
    for (const [seconds, metres] of allShots)
      draft.takePhoto(seconds, seconds < fixSeconds ? null : moveNorth(OFF_TAI_O, metres));
    const exact = { locationEstimated: false, timeEstimated: false };
    expect(draft.submit().submission).toMatchObject({
      ...exact,
      photos: allShots.map(() => exact),
    });
  });
  fc.assert(property, OPTIONS);
});

it('the pin’s radius covers where a moving boat was when the report began', () => {
  const boat = fc.record({
    firstFixSeconds: fc.nat(600),
    speedMps: fc.nat(20),
    accuracies: fc.array(fc.integer({ min: 3, max: 60 }), { minLength: 1 }),
  });
  const property = fc.property(boat, ({ firstFixSeconds, speedMps, accuracies }) => {
    const draft = createDraft();
    accuracies.forEach((accuracyM, index) => {
      const seconds = firstFixSeconds + index;
      draft.receiveFix(seconds, moveNorth(OFF_TAI_O, seconds * speedMps), accuracyM, { speedMps });
    });
    if (draft.getPlaceQuestion()) draft.answerYes();
    const { pin } = draft.form;
    expect(pin.accuracyM).toBeGreaterThanOrEqual(metresBetween(pin, OFF_TAI_O));
  });
  fc.assert(property, OPTIONS);
});

it('the pin is the same whether the place or the time is answered first', () => {
  const property = fc.property(fc.nat(20), fc.integer({ min: 2, max: 60 }), (speedMps, minutes) => {
    const [placeFirst, timeFirst] = [createDraft(), createDraft()];
    for (const draft of [placeFirst, timeFirst]) {
      draft.receiveFix(1, OFF_TAI_O, 8, { speedMps });
      draft.pickPhoto(null);
    }
    placeFirst.answerYes();
    placeFirst.setTime(-minutes * 60);
    timeFirst.setTime(-minutes * 60);
    timeFirst.answerYes();
    expect(placeFirst.form.pin).toEqual(timeFirst.form.pin);
  });
  fc.assert(property, OPTIONS);
});
