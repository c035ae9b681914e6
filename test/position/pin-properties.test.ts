import fc from 'fast-check';
import { withPinEvent } from '@tidecall/app/src/models/position/pin-changes';
import { expect, it } from 'vitest';
import { beginStory, metresNorth, OFF_TAI_O } from './pin-story';

const step = fc.record({
  kind: fc.constantFrom(
    'fix',
    'fix',
    'fix',
    'place',
    'agree',
    'decline',
    'camera',
    'library',
    'remove',
    'retime',
  ),
  wait: fc.constantFrom(0, 1, 4, 30, 90, 4000),
  metres: fc.constantFrom(0, 10, 150, 2000, 30_000),
  accuracyM: fc.constantFrom(3, 20, 90, 3000, null),
  age: fc.constantFrom(0, 0, 2, 30, 7200),
  hasGps: fc.boolean(),
});

function play(story, { kind, accuracyM, age, hasGps }, now: number, position) {
  const moves = {
    fix: () => story.fix(now, position, accuracyM, age),
    place: () => story.place(position),
    agree: () => story.proposal() && story.agree(),
    decline: () => story.proposal() && story.decline(),
    camera: () => story.addPhoto('camera', now, hasGps ? position : null),
    library: () => story.addPhoto('library', now - age, hasGps ? position : null),
    remove: () => story.removePhoto(story.form.photos[0]?.fileName),
    retime: () => story.seenAt(-age),
  };
  moves[kind]();
}

function expectHonestPhotos(before, after) {
  for (const photo of after.photos) {
    if (photo.locationEstimated && after.pin) expect(photo.lat).toBe(after.pin.lat);
    if (after.pin) expect(photo.lat).not.toBeNull();
    const earlier = before.photos.find(({ fileName }) => fileName === photo.fileName);
    if (!earlier) continue;
    const isUnmoved =
      earlier.lat === photo.lat && earlier.locationEstimated === photo.locationEstimated;
    expect(photo.id === earlier.id).toBe(isUnmoved);
  }
}

it('keeps the pin honest through any run of events', () => {
  fc.assert(
    fc.property(
      fc.array(step, { maxLength: 14, size: 'max' }),
      fc.boolean(),
      (steps, mayLocate) => {
        const story = beginStory({ mayLocate });
        const allowed = new Set([undefined]);
        let now = 0;
        steps.forEach((next, index) => {
          now += next.wait;
          // Each step has a latitude of its own, so a pin shows which step it came from.
          const position = metresNorth(OFF_TAI_O, next.metres + index / 100);
          const isTimelyFix = next.kind === 'fix' && next.age <= 10 && now - next.age <= 60;
          const isOwnGps = next.kind === 'library' && next.hasGps && mayLocate;
          if (isTimelyFix || isOwnGps || next.kind === 'place') allowed.add(position.lat);
          if (next.kind === 'agree') allowed.add(story.proposal()?.pin.lat);

          const before = story.form;
          const asked = story.proposal();
          play(story, next, now, position);

          expect(allowed).toContain(story.form.pin?.lat);
          if (before.pin?.confirmed && !['place', 'agree'].includes(next.kind)) {
            expect(story.form.pin).toBe(before.pin);
          }
          if (asked && ['agree', 'decline'].includes(next.kind))
            expect(story.proposal()?.key).not.toBe(asked.key);
          if (next.kind === 'decline') expect(story.form.pin).toEqual(before.pin);
          expectHonestPhotos(before, story.form);
        });

        const reopened = JSON.parse(JSON.stringify(story.form));
        expect(withPinEvent(reopened, { kind: 'retimed' }, () => 'unused')).toEqual(story.form);
      },
    ),
    { seed: 1823, numRuns: 1500 },
  );
});
