import { confirmSubmitted } from '@tidecall/app/src/models/position/evidence-events';
import { describe, expect, it } from 'vitest';
import { createDraft, HOME, OFF_LAMMA, toIsoTime } from './draft-driver';

describe('"When seen"', () => {
  it('follows the first picked photo, and goes back to the beginning when none is left', () => {
    const draft = createDraft();
    const fileName = draft.pickPhoto(-3600);
    expect(draft.form).toMatchObject({ observedAt: toIsoTime(-3600), timeEstimated: false });
    draft.removePhoto(fileName);
    expect(draft.form.observedAt).toBe(toIsoTime(0));
  });

  it.each(['takePhoto', 'pickPhoto'])('stays when %s comes 3 hours after beginning', (action) => {
    const draft = createDraft();
    draft[action](3 * 3600);
    expect(draft.form.observedAt).toBe(toIsoTime(0));
  });

  it('stays when the only photo of a submitted report is swapped', () => {
    const draft = createDraft();
    const fileName = draft.pickPhoto(-3600, OFF_LAMMA);
    draft.form = confirmSubmitted(draft.form);
    draft.removePhoto(fileName);
    draft.pickPhoto(-3000, OFF_LAMMA);
    expect(draft.submit().submission.observedAt).toBe(toIsoTime(-3600));
  });

  it('stays as the reporter corrected it, and is then an estimate', () => {
    const draft = createDraft();
    draft.setTime(-900);
    draft.pickPhoto(-3600);
    expect(draft.form).toMatchObject({ observedAt: toIsoTime(-900), timeEstimated: true });
  });

  it('is never set in the future', () => {
    const draft = createDraft();
    draft.setTime(600, 60);
    expect(draft.form).toMatchObject({ observedAt: toIsoTime(60), timeEstimated: false });
  });
});

describe('a photo with no date', () => {
  function createDraftWithUndatedPhoto() {
    const draft = createDraft();
    draft.placePin(HOME);
    draft.pickPhoto(null);
    return draft;
  }

  it('raises a question that stops Submit', () => {
    const draft = createDraftWithUndatedPhoto();
    expect(draft.getTimeQuestion()).toMatchObject({ doubt: 'undated', photoNumber: 1 });
    expect(draft.submit().problems).toEqual({ observedAt: 'required' });
  });

  it('is stamped with the answer, as an estimate, unlike a dated photo', () => {
    const draft = createDraftWithUndatedPhoto();
    draft.pickPhoto(-3600);
    draft.setTime(-7200);
    expect(draft.submit().submission).toMatchObject({
      observedAt: toIsoTime(-7200),
      timeEstimated: true,
      photos: [
        { takenAt: toIsoTime(-7200), timeEstimated: true },
        { takenAt: toIsoTime(-3600), timeEstimated: false },
      ],
    });
  });

  it('makes "Just now" an estimate too', () => {
    const draft = createDraftWithUndatedPhoto();
    draft.setTime(60, 60);
    expect(draft.submit().submission.timeEstimated).toBe(true);
  });
});
