import { SECOND_MS } from '@tidecall/core/time';
import { expect, test } from 'vitest';
import { hangs, isAnswered, isLost, isRefused } from '../link/scripted-link';
import { startPhone } from './test-phone';

test('records go first, incidents before sightings, then previews, then full photos', async () => {
  const phone = await startPhone();
  phone.link.set(isLost);
  const sighting = await phone.submit(phone.sighting({ photos: [phone.photo()] }));
  const incident = await phone.submit(phone.incident(2));
  phone.link.log.length = 0;

  await phone.sendNow();

  expect(phone.link.log.map(({ what, reportId }) => [what, reportId])).toEqual([
    ['record', incident.id],
    ['record', sighting.id],
    ['preview', incident.id],
    ['preview', incident.id],
    ['preview', sighting.id],
    ['full', incident.id],
    ['full', incident.id],
    ['full', sighting.id],
  ]);
  expect([await phone.stage(incident), await phone.stage(sighting)]).toEqual([
    'submitted',
    'submitted',
  ]);
  expect(phone.summary()).toMatchObject({ unsent: 0, photosLeft: 0, retry: null, transfers: [] });
});

test('a new incident and its preview pass an upload in progress, which goes on', async () => {
  const phone = await startPhone();
  phone.link.set(({ deliver }) => phone.clock.sleep(20 * SECOND_MS).then(deliver), 'full');
  const first = await phone.submit(phone.incident());

  const second = await phone.submit(phone.incident());

  expect(phone.model.inspect.alerts()).toContainEqual({ reportId: second.id, change: 'new' });
  expect((await phone.local(second)).server?.photos[0]?.stored).toBe('preview');
  await phone.clock.advance(20 * SECOND_MS);
  expect(await phone.stage(first)).toBe('submitted');
});

test('what is submitted during a send drains with no further trigger', async () => {
  const phone = await startPhone();
  phone.link.set(({ deliver }) => phone.clock.sleep(SECOND_MS).then(deliver));
  const reports = [await phone.submit(phone.incident())];
  await phone.clock.advance(1500);
  reports.push(await phone.submit(phone.sighting()), await phone.submit(phone.incident(2)));

  await phone.clock.advance(10 * SECOND_MS);

  expect(await Promise.all(reports.map(phone.stage))).toEqual(Array(3).fill('submitted'));
});

test.each([
  ['is refused for good', isRefused(422, 'validation_failed'), 'record', 0],
  ['keeps failing on the server', isAnswered(500), 'record', 0],
  ['gets no answer to its record', hangs, 'record', 5],
  ['gets no answer to its photo', hangs, 'full', 15],
])('a report that %s does not hold up the rest', async (_, fate, kind, withinSeconds) => {
  const phone = await startPhone();
  const stuck = phone.engine.reports.newIdentity();
  phone.link.set(fate, ({ reportId, what }) => reportId === stuck.id && what === kind);
  await phone.submit(phone.incident(), stuck);
  const rest = [await phone.submit(phone.incident()), await phone.submit(phone.sighting())];

  await phone.clock.advance(withinSeconds * SECOND_MS);

  expect(await Promise.all(rest.map(phone.stage))).toEqual(['submitted', 'submitted']);
  expect(await phone.stage(stuck)).not.toBe('submitted');
});

test('a photo that keeps failing does not hold up the other photos of its report', async () => {
  const phone = await startPhone();
  const form = phone.incident(3);
  phone.link.set(isAnswered(500), ({ photoId }) => photoId === form.photos[0]?.id);

  const report = await phone.submit(form);

  expect(await phone.delivery(report)).toMatchObject({
    stage: 'received',
    photosSent: 2,
    photoCount: 3,
  });
});

test('full photos leave a dropping link to the previews, but not for ever', async () => {
  const phone = await startPhone();
  phone.link.set(isLost, 'preview');
  const report = await phone.submit(phone.incident());

  await phone.clock.advance(20 * SECOND_MS);
  expect(phone.link.sent('full')).toEqual([]);

  await phone.clock.advance(20 * SECOND_MS);
  expect(await phone.stage(report)).toBe('submitted');
});
