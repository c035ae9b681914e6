import { confirmSubmitted } from '@tidecall/app/src/models/position/evidence-events';
import { describe, expect, it } from 'vitest';
import { createDraft, HOME, moveNorth, OFF_LAMMA, OFF_TAI_O } from './draft-driver';

function createDraftAt(position) {
  const draft = createDraft();
  draft.receiveFix(1, position, 8);
  return draft;
}

describe('a picked photo with GPS', () => {
  it('sets the pin until it is removed', () => {
    const draft = createDraftAt(HOME);
    const fileName = draft.pickPhoto(-7200, OFF_LAMMA);
    expect(draft.form.pin).toMatchObject({ ...OFF_LAMMA, source: 'photo', estimated: false });
    expect(draft.getPlaceQuestion()).toBeNull();
    draft.removePhoto(fileName);
    expect(draft.form).toMatchObject({ pin: HOME, photos: [] });
  });

  it('leaves the pin of a submitted report in place when it is removed', () => {
    const draft = createDraftAt(HOME);
    const fileName = draft.pickPhoto(-7200, OFF_LAMMA);
    draft.form = confirmSubmitted(draft.form);
    draft.removePhoto(fileName);
    expect(draft.submit().submission).toMatchObject({ ...OFF_LAMMA, locationEstimated: false });
  });

  it.each([0, -86_400])('only proposes a pin once "When seen" is moved to %i s', (seconds) => {
    const draft = createDraft();
    draft.pickPhoto(-7200, OFF_LAMMA);
    draft.setTime(seconds);
    expect(draft.form.pin).toBeNull();
    expect(draft.getPlaceQuestion()).toMatchObject({ doubt: 'photo_gps', pin: OFF_LAMMA });
  });

  it('only proposes a pin when location is denied', () => {
    const draft = createDraft({ isLocationAllowed: false });
    draft.pickPhoto(-60, OFF_LAMMA);
    expect(draft.form.pin).toBeNull();
    draft.answerYes();
    const exact = { ...OFF_LAMMA, locationEstimated: false };
    expect(draft.submit().submission).toMatchObject({ ...exact, photos: [exact] });
  });

  it('only proposes a pin while a question is open', () => {
    const draft = createDraft();
    draft.receiveFix(100, HOME, 8);
    draft.pickPhoto(-7200, OFF_LAMMA);
    expect(draft.getPlaceQuestion()).toMatchObject({ doubt: 'photo_gps', pin: OFF_LAMMA });
  });

  it('replaces the pin of an earlier photo with a 3.5 km error', () => {
    const draft = createDraft();
    draft.pickPhoto(-100, { ...moveNorth(OFF_LAMMA, 300), accuracyM: 3500 });
    draft.pickPhoto(-90, { ...OFF_LAMMA, accuracyM: 5 });
    expect(draft.submit().submission).toMatchObject({ ...OFF_LAMMA, locationEstimated: false });
  });

  it('asks, once for each place, before it moves a pin placed by hand', () => {
    const draft = createDraft();
    draft.placePin(OFF_TAI_O);
    draft.pickPhoto(-60, OFF_LAMMA);
    draft.pickPhoto(-50, OFF_LAMMA);
    expect(draft.getPlaceQuestion()).toMatchObject({ doubt: 'photo_gps', pin: OFF_LAMMA });
    draft.answerNo();
    expect(draft.form.pin).toMatchObject(OFF_TAI_O);
    expect(draft.getPlaceQuestion()).toBeNull();
  });
});

describe('a picked photo with no GPS', () => {
  it('raises the question however fresh it is', () => {
    const draft = createDraftAt(HOME);
    draft.pickPhoto(-20);
    expect(draft.getPlaceQuestion()).toMatchObject({ doubt: 'unlocated_photo', pin: HOME });
    expect(draft.submit().problems).toEqual({ pin: 'required' });
  });

  it('takes the phone’s position as an estimate after "yes"', () => {
    const draft = createDraftAt(OFF_TAI_O);
    draft.pickPhoto(-20);
    draft.answerYes();
    expect(draft.submit().submission).toMatchObject({
      ...OFF_TAI_O,
      locationEstimated: false,
      photos: [{ ...OFF_TAI_O, locationEstimated: true }],
    });
  });

  it('makes an agreed fix an estimate if "When seen" then moves back', () => {
    const draft = createDraftAt(OFF_TAI_O);
    draft.pickPhoto(null);
    draft.answerYes();
    draft.setTime(-7200);
    expect(draft.submit().submission).toMatchObject({ accuracyM: 100, locationEstimated: true });
  });
});

describe.each([
  ['no GPS', -7200, null],
  ['no GPS or date', null, null],
  ['GPS', -7200, OFF_LAMMA],
])('at home, an old dive photo with %s', (_case, seconds, gps) => {
  const actions = {
    pick: (draft) => draft.pickPhoto(seconds, gps),
    shot: (draft) => draft.takePhoto(20, HOME),
  };

  it.each([
    ['pick', 'shot'],
    ['shot', 'pick'],
  ])('keeps the question open after a %s and then a %s', (first, second) => {
    const draft = createDraftAt(HOME);
    actions[first](draft);
    actions[second](draft);
    expect(draft.getPlaceQuestion()).not.toBeNull();
    expect(draft.form.pin?.lat).not.toBe(HOME.lat);
    expect(draft.submit().problems.pin).toBe('required');
  });
});

describe('a shot of the dive camera’s screen', () => {
  it.each([
    ['far from home', OFF_LAMMA],
    ['near home', moveNorth(HOME, 300)],
  ])('follows a pin %s after "No, somewhere else"', (_case, diveSite) => {
    const draft = createDraftAt(HOME);
    draft.takePhoto(5, HOME);
    draft.setTime(-3 * 3600);
    draft.answerNo();
    expect(draft.getPlaceQuestion()).toBeNull();
    draft.placePin(diveSite);
    expect(draft.form.photos).toMatchObject([{ ...diveSite, locationEstimated: true }]);
  });

  it('follows a pin placed 1 km away while the question is open', () => {
    const draft = createDraftAt(HOME);
    draft.takePhoto(5, HOME);
    draft.setTime(-3 * 3600);
    draft.placePin(moveNorth(HOME, 1000));
    expect(draft.form.photos).toMatchObject([moveNorth(HOME, 1000)]);
  });

  it('follows a pin moved out of sight, though nothing was asked', () => {
    const draft = createDraftAt(HOME);
    draft.takePhoto(5, HOME);
    draft.placePin(OFF_LAMMA);
    expect(draft.form.photos).toMatchObject([{ ...OFF_LAMMA, locationEstimated: true }]);
  });
});

describe('a shot of the animal', () => {
  it('takes its position from a first fix that comes just after it', () => {
    const draft = createDraft();
    draft.takePhoto(5);
    expect(draft.form.photos[0].lat).toBeNull();
    draft.receiveFix(20, OFF_TAI_O, 8);
    expect(draft.form.photos).toMatchObject([{ ...OFF_TAI_O, locationEstimated: false }]);
  });

  it('keeps its position when the pin is moved within sight of it', () => {
    const draft = createDraftAt(OFF_TAI_O);
    draft.takePhoto(5, OFF_TAI_O);
    const { photos } = draft.form;
    draft.placePin(moveNorth(OFF_TAI_O, 900));
    expect(draft.form.photos).toBe(photos);
  });

  it('takes nothing from a fix an hour later', () => {
    const draft = createDraft();
    draft.takePhoto(5);
    draft.receiveFix(3600, HOME, 8);
    expect(draft.form.photos[0].lat).toBeNull();
  });

  it.each([
    ['after the first fix', 70, OFF_TAI_O],
    ['just before the first fix', 95, null],
  ])('makes "yes" exact after a minute’s call, when taken %s', (_case, fixSeconds, gps) => {
    const draft = createDraft();
    draft.takePhoto(80, gps);
    draft.receiveFix(fixSeconds, OFF_TAI_O, 8);
    draft.answerYes();
    const exact = { ...OFF_TAI_O, locationEstimated: false };
    expect(draft.submit().submission).toMatchObject({ ...exact, accuracyM: 8, photos: [exact] });
  });
});
