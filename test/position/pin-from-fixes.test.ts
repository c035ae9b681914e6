import { describe, expect, it } from 'vitest';
import { beginStory, HOME, metresNorth, OFF_LAMMA, OFF_TAI_O } from './pin-story';

describe('a pin from the phone’s fixes', () => {
  it('sharpens briefly, then stays while the boat moves on', () => {
    const story = beginStory();
    story.fix(2, metresNorth(OFF_TAI_O, 30), 60);
    story.fix(6, OFF_TAI_O, 12);
    story.fix(11, metresNorth(OFF_TAI_O, 80), 6);
    story.fix(14, metresNorth(OFF_TAI_O, 5), 4);
    story.fix(200, metresNorth(OFF_TAI_O, 2000), 3);
    expect(story.form.pin).toMatchObject({ ...OFF_TAI_O, accuracyM: 12, estimated: false });
    expect(story.proposal()).toBeNull();
  });

  it('takes no last-known fix, no 0,0 and nothing that is not a number', () => {
    const story = beginStory();
    const untouched = story.form;
    story.fix(0, HOME, 5, 3600);
    story.fix(1, { lat: 0, lng: 0 }, 5);
    story.fix(2, { lat: NaN, lng: 114 }, 5);
    expect(story.form).toBe(untouched);
  });

  it.each([
    ['a first fix over a minute late', 61],
    ['a draft resumed the next day', 86_400],
  ])('asks about %s', (_case, seconds) => {
    const story = beginStory();
    story.fix(seconds, OFF_TAI_O, 8);
    expect(story.form.pin).toBeNull();
    expect(story.proposal().doubt).toBe('late_fix');
    story.agree();
    expect(story.form.pin).toMatchObject({ ...OFF_TAI_O, estimated: true });
  });

  it('asks no more once a late fix is declined', () => {
    const story = beginStory();
    story.fix(90, HOME, 30);
    story.decline();
    story.fix(92, HOME, 5);
    expect([story.form.pin, story.proposal()]).toEqual([null, null]);
  });

  it('keeps a 3 km fix as an estimate, and takes the satellites’ within the minute', () => {
    const story = beginStory();
    story.fix(1, metresNorth(OFF_TAI_O, 5000), 3000);
    expect(story.form.pin).toMatchObject({ accuracyM: 3000, estimated: true });
    story.fix(45, OFF_TAI_O, 9);
    expect(story.form.pin).toMatchObject({ ...OFF_TAI_O, accuracyM: 9, estimated: false });
  });

  it('only offers the first sharp fix that comes after the minute', () => {
    const story = beginStory();
    story.fix(1, metresNorth(OFF_TAI_O, 200), 3000);
    story.fix(100, OFF_TAI_O, 9);
    story.fix(200, metresNorth(OFF_TAI_O, 900), 4);
    expect(story.proposal()).toMatchObject({ doubt: 'sharper_fix', pin: OFF_TAI_O });
    story.decline();
    expect(story.form.pin.accuracyM).toBe(3000);
  });

  it('asks when a sharper fix lies further off than any boat could go', () => {
    const story = beginStory();
    story.fix(1, HOME, 40);
    story.fix(4, OFF_LAMMA, 5);
    expect(story.proposal()).toMatchObject({ doubt: 'sharper_fix', pin: OFF_LAMMA });
  });

  it('asks when "when seen" is put back, and not once it is put right', () => {
    const story = beginStory();
    story.fix(1, HOME, 8);
    story.seenAt(-7200);
    expect([story.form.pin, story.proposal().doubt]).toEqual([null, 'seen_earlier']);
    story.seenAt(0);
    expect(story.form.pin).toMatchObject(HOME);
  });
});
