import { describe, expect, it } from 'vitest';
import { beginStory, HOME, OFF_LAMMA, OFF_TAI_O } from './pin-story';

describe('a picked photo', () => {
  it('sets the pin by its own GPS, until it is removed', () => {
    const story = beginStory();
    story.fix(1, HOME, 8);
    const fileName = story.addPhoto('library', -7200, OFF_LAMMA);
    expect(story.form.pin).toMatchObject({ ...OFF_LAMMA, source: 'photo', estimated: false });
    expect(story.proposal()).toBeNull();
    story.removePhoto(fileName);
    expect(story.form).toMatchObject({ pin: HOME, photos: [] });
  });

  it.each([0, -86_400])('only proposes a pin once "when seen" is moved to %i s', (seconds) => {
    const story = beginStory();
    story.addPhoto('library', -7200, OFF_LAMMA);
    story.seenAt(seconds);
    expect(story.form.pin).toBeNull();
    expect(story.proposal()).toMatchObject({ doubt: 'photo_gps', pin: OFF_LAMMA });
  });

  it('only proposes a pin when location is denied', () => {
    const story = beginStory({ mayLocate: false });
    story.addPhoto('library', -60, OFF_LAMMA);
    expect(story.form).toMatchObject({
      pin: null,
      photos: [{ ...OFF_LAMMA, locationEstimated: false }],
    });
    story.agree();
    expect(story.form.pin).toMatchObject({ ...OFF_LAMMA, estimated: false });
  });

  it('asks, once for each place, before it moves a pin placed by hand', () => {
    const story = beginStory();
    story.place(OFF_TAI_O);
    story.addPhoto('library', -60, OFF_LAMMA);
    story.addPhoto('library', -50, OFF_LAMMA);
    expect(story.proposal()).toMatchObject({ doubt: 'photo_gps', pin: OFF_LAMMA });
    story.decline();
    expect(story.form.pin).toMatchObject(OFF_TAI_O);
    expect(story.proposal()).toBeNull();
  });

  it('asks before it takes the pin away from an animal just photographed', () => {
    const story = beginStory();
    story.fix(1, OFF_TAI_O, 8);
    story.addPhoto('camera', 5, OFF_TAI_O);
    story.addPhoto('library', -7200, OFF_LAMMA);
    expect(story.form.pin).toMatchObject(OFF_TAI_O);
    expect(story.proposal().pin).toMatchObject(OFF_LAMMA);
  });

  it('takes the phone’s position, as an estimate, when it is fresh and has no GPS', () => {
    const story = beginStory();
    story.fix(1, OFF_TAI_O, 8);
    story.addPhoto('library', -40);
    expect(story.form).toMatchObject({
      pin: OFF_TAI_O,
      photos: [{ ...OFF_TAI_O, locationEstimated: true }],
    });
  });

  it('makes the diver at home say where, and follows the pin under a new id', () => {
    const story = beginStory();
    story.fix(1, HOME, 8);
    story.addPhoto('library', -7200);
    const [atHome] = story.form.photos;
    expect(atHome).toMatchObject({ ...HOME, locationEstimated: true });
    expect([story.form.pin, story.proposal().doubt]).toEqual([null, 'seen_earlier']);

    story.place(OFF_LAMMA);
    expect(story.form.photos).toEqual([
      { ...atHome, ...OFF_LAMMA, id: expect.not.stringMatching(atHome.id) },
    ]);
  });
});

describe('a photo from the camera', () => {
  it('gets its position when the first fix arrives, and keeps it when the pin is moved', () => {
    const story = beginStory();
    story.addPhoto('camera', 5);
    expect(story.form.photos[0].lat).toBeNull();
    story.fix(20, OFF_TAI_O, 8);
    const { photos } = story.form;
    expect(photos).toMatchObject([{ ...OFF_TAI_O, locationEstimated: false }]);
    story.place(OFF_LAMMA);
    expect(story.form.photos).toBe(photos);
  });

  it('takes nothing from a fix in doubt, and an estimate from a pin placed by hand', () => {
    const story = beginStory();
    story.addPhoto('camera', 5);
    story.fix(3600, HOME, 8);
    expect(story.form.photos[0].lat).toBeNull();
    story.place(OFF_LAMMA);
    expect(story.form.photos).toMatchObject([{ ...OFF_LAMMA, locationEstimated: true }]);
  });
});
