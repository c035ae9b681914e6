import { expect, it } from 'vitest';
import { beginStory, HOME, OFF_LAMMA } from '../position/pin-story';

const secondsOf = ({ form }, time = form.observedAt) =>
  (Date.parse(time) - form.pinEvidence.begunAt) / 1000;

it('follows the first photo, and goes back to the beginning when none is left', () => {
  const story = beginStory();
  const first = story.addPhoto('library', -3600);
  const second = story.addPhoto('camera', 20);
  expect(secondsOf(story)).toBe(-3600);
  story.removePhoto(first);
  expect(secondsOf(story)).toBe(20);
  story.removePhoto(second);
  expect(secondsOf(story)).toBe(0);
});

it('stays as the reporter corrected it', () => {
  const story = beginStory();
  story.seenAt(-900);
  story.removePhoto(story.addPhoto('library', -3600));
  story.addPhoto('camera', 20);
  expect(secondsOf(story)).toBe(-900);
});

it('takes no time from an undated photo, which is stamped with "when seen"', () => {
  const story = beginStory();
  story.addPhoto('library', null);
  story.addPhoto('library', -3600);
  expect(secondsOf(story)).toBe(-3600);
  const { id } = story.form.photos[0];
  story.seenAt(-7200);
  expect(story.form.photos.map(({ takenAt }) => secondsOf(story, takenAt))).toEqual([-7200, -3600]);
  expect(story.form.photos[0].id).not.toBe(id);
});

it('asks where the animal was when a photo from a chat could be of any age', () => {
  const story = beginStory();
  story.fix(1, HOME, 8);
  story.addPhoto('library', null);
  expect(story.form.pin).toBeNull();
  expect(story.proposal().doubt).toBe('seen_earlier');
});

it('asks the diver who photographs a camera’s screen at home and puts the time back', () => {
  const story = beginStory();
  story.fix(1, HOME, 8);
  story.addPhoto('camera', 5, HOME);
  story.seenAt(-3 * 3600);
  expect(story.form.pin).toBeNull();
  story.decline();
  expect(story.proposal()).toBeNull();
});

it.each([
  ['library', null],
  ['camera', OFF_LAMMA],
])('asks about an old draft’s fix when its %s photo was taken hours later', (origin, gps) => {
  const story = beginStory();
  story.fix(1, HOME, 8);
  const late = story.addPhoto(origin, 4 * 3600, gps);
  expect([story.form.pin, story.proposal().doubt]).toEqual([null, 'seen_later']);
  story.removePhoto(late);
  story.addPhoto('camera', 4 * 3600, HOME);
  expect([story.form.pin.lat, story.proposal()]).toEqual([HOME.lat, null]);
});
