import { metresBetween } from '@tidecall/core/position/distance';
import { describe, expect, it } from 'vitest';
import { createDraft, HOME, moveNorth, OFF_LAMMA, OFF_TAI_O } from './draft-driver';

const TWENTY_KNOTS_MPS = 10.29;

describe('a pin from the phone’s fixes', () => {
  it('sharpens briefly, then stays while the boat moves on', () => {
    const draft = createDraft();
    draft.receiveFix(0, moveNorth(OFF_TAI_O, 30), 60);
    draft.receiveFix(4, OFF_TAI_O, 12);
    draft.receiveFix(9, moveNorth(OFF_TAI_O, 80), 6);
    draft.receiveFix(14, moveNorth(OFF_TAI_O, 5), 4);
    draft.receiveFix(200, moveNorth(OFF_TAI_O, 2000), 3);
    expect(draft.form.pin).toMatchObject({ ...OFF_TAI_O, accuracyM: 12, estimated: false });
    expect(draft.getPlaceQuestion()).toBeNull();
  });

  it('ignores a last-known fix, 0,0 and NaN', () => {
    const draft = createDraft();
    const untouched = draft.form;
    draft.receiveFix(0, HOME, 5, { ageSeconds: 3600 });
    draft.receiveFix(1, { lat: 0, lng: 0 }, 5);
    draft.receiveFix(2, { lat: NaN, lng: 114 }, 5);
    expect(draft.form).toBe(untouched);
  });

  it.each([
    ['a first fix over a minute late', 61],
    ['a draft resumed the next day', 86_400],
  ])('asks about %s, and takes "yes" as an estimate', (_case, seconds) => {
    const draft = createDraft();
    draft.receiveFix(seconds, OFF_TAI_O, 8);
    expect(draft.form.pin).toBeNull();
    expect(draft.getPlaceQuestion().doubt).toBe('late_fix');
    draft.answerYes();
    expect(draft.form.pin).toMatchObject({ ...OFF_TAI_O, accuracyM: 100, estimated: true });
  });

  it('asks no more once a late fix is declined', () => {
    const draft = createDraft();
    draft.receiveFix(90, HOME, 30);
    draft.answerNo();
    draft.receiveFix(92, HOME, 5);
    expect([draft.form.pin, draft.getPlaceQuestion()]).toEqual([null, null]);
  });

  it('keeps a 3 km fix as an estimate, and takes the satellites’ within the minute', () => {
    const draft = createDraft();
    draft.receiveFix(1, moveNorth(OFF_TAI_O, 5000), 3000);
    expect(draft.form.pin).toMatchObject({ accuracyM: 3000, estimated: true });
    draft.receiveFix(45, OFF_TAI_O, 9);
    expect(draft.form.pin).toMatchObject({ ...OFF_TAI_O, accuracyM: 9, estimated: false });
  });

  it('only offers the first sharp fix that comes after the minute', () => {
    const draft = createDraft();
    draft.receiveFix(1, moveNorth(OFF_TAI_O, 200), 3000);
    draft.receiveFix(100, OFF_TAI_O, 9);
    draft.receiveFix(200, moveNorth(OFF_TAI_O, 900), 4);
    expect(draft.getPlaceQuestion()).toMatchObject({ doubt: 'sharper_fix', pin: OFF_TAI_O });
    draft.answerNo();
    expect(draft.form.pin.accuracyM).toBe(3000);
  });

  it('asks when a sharper fix lies further off than any boat could go', () => {
    const draft = createDraft();
    draft.receiveFix(1, HOME, 40);
    draft.receiveFix(4, OFF_LAMMA, 5);
    expect(draft.getPlaceQuestion()).toMatchObject({ doubt: 'sharper_fix', pin: OFF_LAMMA });
  });

  it('asks when "When seen" is put back, and not once it is put right', () => {
    const draft = createDraft();
    draft.receiveFix(1, HOME, 8);
    draft.setTime(-7200);
    expect([draft.form.pin, draft.getPlaceQuestion().doubt]).toEqual([null, 'seen_earlier']);
    draft.setTime(60);
    expect(draft.form.pin).toMatchObject({ ...HOME, estimated: false });
  });

  it('asks about an old draft’s fix when "When seen" is moved hours later', () => {
    const draft = createDraft();
    draft.receiveFix(1, HOME, 8);
    draft.setTime(4 * 3600, 4 * 3600);
    expect([draft.form.pin, draft.getPlaceQuestion().doubt]).toEqual([null, 'seen_later']);
  });
});

describe('a first fix after 55 s', () => {
  it.each([
    ['reports its speed', TWENTY_KNOTS_MPS, 1],
    ['reports no speed', undefined, 1],
    ['reports no speed, and goes on reporting', undefined, 10],
    ['reports Android’s 0 for no speed', 0, 10],
  ])('covers the drift at 20 knots when the phone %s', (_case, speedMps, fixCount) => {
    const draft = createDraft();
    for (let seconds = 55; seconds < 55 + fixCount; seconds += 1)
      draft.receiveFix(seconds, moveNorth(OFF_TAI_O, seconds * TWENTY_KNOTS_MPS), 6, { speedMps });
    const { submission } = draft.submit();
    expect(submission.locationEstimated).toBe(true);
    expect(submission.accuracyM).toBeGreaterThanOrEqual(metresBetween(submission, OFF_TAI_O));
    expect(submission.accuracyM).toBeLessThan(1200);
  });

  it('is exact once a later fix shows that the phone is at rest', () => {
    const draft = createDraft();
    draft.receiveFix(55, OFF_TAI_O, 6, { speedMps: undefined });
    draft.receiveFix(56, OFF_TAI_O, 6);
    expect(draft.form.pin).toMatchObject({ accuracyM: 6, estimated: false });
  });

  it('is exact, with no speed known, once the animal is photographed there', () => {
    const draft = createDraft();
    draft.receiveFix(55, OFF_TAI_O, 6, { speedMps: undefined });
    draft.takePhoto(70, OFF_TAI_O);
    expect(draft.submit().submission).toMatchObject({ accuracyM: 6, locationEstimated: false });
  });
});
