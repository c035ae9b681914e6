import { listPhotoStatuses } from '@tidecall/app/src/models/report/sync-status';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import { expect, test } from 'vitest';
import {
  hangs,
  isAnswered,
  isCutAt,
  isRefused,
  isLost,
  meetsLoginPage,
  type Passage,
} from '../link/scripted-link';
import { startPhone, type TestPhone } from './test-phone';

const secondsBetween = (tries: Passage[]) =>
  tries.slice(1).map(({ at }, index) => (at - tries[index]!.at) / SECOND_MS);

/** An incident that has just begun a ten-minute wait. */
async function inTheLongWait(fate = isLost) {
  const phone = await startPhone();
  phone.link.set(fate);
  const report = await phone.submit(phone.incident());
  await phone.clock.advance(5 * MINUTE_MS + SECOND_MS);
  expect(phone.summary().retry!.dueAt - phone.clock.now()).toBeGreaterThan(7 * MINUTE_MS);
  phone.link.heal();
  return { phone, report };
}

test('tries again after 5 s, 30 s, 2 min and then every 10 min', async () => {
  const phone = await startPhone();
  phone.link.set(isAnswered(500), 'record');
  await phone.submit(phone.sighting());
  await phone.clock.advance(35 * MINUTE_MS);
  expect(secondsBetween(phone.link.sent('record'))).toEqual([5, 30, 120, 600, 600, 600]);
});

test('each photo has a schedule and a state of its own', async () => {
  const phone = await startPhone();
  const [good, bad] = [phone.photo(), phone.photo()];
  phone.link.set(isAnswered(503), ({ photoId }) => photoId === bad.id);
  const report = await phone.submit(phone.sighting({ photos: [good, bad] }));
  await phone.clock.advance(3 * MINUTE_MS);

  const triesOf = ({ id }) => phone.link.sent('full').filter(({ photoId }) => photoId === id);
  expect(secondsBetween(triesOf(bad))).toEqual([5, 30, 120]);
  expect(triesOf(good)).toHaveLength(1);
  expect(listPhotoStatuses(await phone.local(report))).toMatchObject([
    { uploadState: 'uploaded', retry: null },
    { uploadState: 'failed', retry: { dueAt: triesOf(bad)[3]!.at + 10 * MINUTE_MS } },
  ]);
});

test('a restart tries at once, and keeps its place in the schedule', async () => {
  const phone = await startPhone();
  phone.link.set(isAnswered(500));
  await phone.submit(phone.sighting());
  await phone.clock.advance(6 * SECOND_MS);
  await phone.relaunch();
  await phone.clock.advance(13 * MINUTE_MS);
  expect(secondsBetween(phone.link.sent('record'))).toEqual([5, 1, 29, 120, 600]);
});

test.each<[string, (phone: TestPhone) => unknown]>([
  ['a reconnection', ({ device }) => device.network.reconnect()],
  ['a launch', (phone) => phone.relaunch()],
  ['"Send now" or the foreground', ({ engine }) => engine.queue.sendNow()],
  ['a sign-in', (phone) => phone.engine.session.signOut().then(() => phone.signIn('mei'))],
])('%s ends the wait at once', async (_, trigger) => {
  const { phone, report } = await inTheLongWait();
  await trigger(phone);
  await phone.clock.advance();
  expect(await phone.stage(report)).toBe('submitted');
});

test.each([
  ['refuses', isLost],
  ['swallows', hangs],
  ['shows a login page for', meetsLoginPage],
])('the probe notices within 30 s when a link that %s everything comes back', async (_, fate) => {
  const { phone, report } = await inTheLongWait(fate);
  await phone.clock.advance(30 * SECOND_MS);
  expect(await phone.stage(report)).toBe('submitted');
});

test('the radio is left alone once everything has gone', async () => {
  const { phone } = await inTheLongWait();
  await phone.sendNow();
  phone.link.log.length = 0;
  await phone.clock.advance(HOUR_MS);
  expect(phone.link.log).toEqual([]);
});

test('the background task sends everything with the app closed, and ends if it cannot', async () => {
  const { phone, report } = await inTheLongWait();
  await phone.relaunch({ inBackground: true });

  phone.link.set(isLost);
  await phone.engine.queue.drainOnce();
  phone.link.heal();
  await phone.clock.advance(HOUR_MS);
  expect(await phone.stage(report)).toBe('not_sent');

  await phone.engine.queue.drainOnce();
  expect(await phone.stage(report)).toBe('submitted');
});

const FALSE_ANSWERS = [
  ["a proxy's 502 page", isAnswered(502, '<h1>Bad Gateway</h1>'), 'server'],
  ["a proxy's 413 page", isAnswered(413, '<h1>Too Large</h1>'), 'server'],
  ["a proxy's 404", isAnswered(404, 'Not Found'), 'server'],
  ['a 429', isAnswered(429), 'busy'],
  ['a cut body', isAnswered(201, '{"id":"0b9c'), 'no_link'],
  ['an empty 200', isAnswered(200), 'no_link'],
  ["a login page's 200", meetsLoginPage, 'no_link'],
  ["a login page's redirect", isAnswered(302), 'no_link'],
] as const;

test.each(FALSE_ANSWERS)(
  'after %s a record, a photo and a deletion are all still owed',
  async (_, fate, reason) => {
    const phone = await startPhone();
    const deleted = await phone.submit(phone.sighting());
    phone.link.set(fate, 'full');
    await phone.submit(phone.incident());
    phone.link.set(fate);
    await phone.engine.reports.remove(deleted.id);
    const unsent = await phone.submit(phone.sighting());

    expect(await phone.delivery(unsent)).toMatchObject({ stage: 'not_sent', retry: { reason } });
    expect(phone.summary()).toMatchObject({
      unsent: 1,
      photosLeft: 1,
      deletions: 1,
      needSignIn: 0,
    });

    await phone.sendNow();
    expect(phone.model.inspect.reports().map(({ state }) => state)).toEqual([
      'submitted',
      'submitted',
    ]);
  },
);

test.each([
  ['seconds', () => '90'],
  ['a date', (now: number) => new Date(now + 90 * SECOND_MS).toUTCString()],
])('Retry-After in %s outlasts "Send now" and a restart', async (_, header) => {
  const phone = await startPhone();
  phone.link.set(isAnswered(429, '', { 'retry-after': header(phone.clock.now()) }));
  await phone.submit(phone.sighting());
  await phone.sendNow();
  await phone.relaunch();
  await phone.clock.advance(5 * MINUTE_MS);
  expect(secondsBetween(phone.link.sent('record'))).toEqual([90]);
});

test('no Retry-After parks a report for more than an hour', async () => {
  const phone = await startPhone();
  phone.link.set(isAnswered(503, '', { 'retry-after': '31536000' }));
  const report = await phone.submit(phone.sighting());
  phone.link.heal();
  await phone.clock.advance(HOUR_MS);
  expect(await phone.stage(report)).toBe('submitted');
});

test('putting the clock back does not lengthen a wait', async () => {
  const { phone, report } = await inTheLongWait(isAnswered(500));
  phone.setClockAhead(-DAY_MS);
  await phone.clock.advance(10 * MINUTE_MS);
  expect(await phone.stage(report)).toBe('submitted');
});

test('failed taps on "Send now" do not lengthen the backoff', async () => {
  const phone = await startPhone();
  phone.link.set(isAnswered(502));
  const report = await phone.submit(phone.incident());
  for (let tapCount = 0; tapCount < 4; tapCount += 1) {
    phone.engine.queue.sendNow();
    await phone.clock.advance(SECOND_MS);
  }
  phone.link.heal();
  await phone.clock.advance(SECOND_MS);
  expect(await phone.stage(report)).toBe('submitted');
});

test('after an outage, the first good response to any request sends the report', async () => {
  const { phone, report } = await inTheLongWait(isAnswered(502));
  await phone.engine.api.getContent();
  await phone.clock.advance();
  expect(await phone.stage(report)).toBe('submitted');
});

test('the probe notices the end of an outage within 30 s', async () => {
  const { phone, report } = await inTheLongWait(isAnswered(502));
  await phone.clock.advance(30 * SECOND_MS);
  expect(await phone.stage(report)).toBe('submitted');
});

test('progress resets the backoff, so a photo that is cut eight times arrives in a minute', async () => {
  const phone = await startPhone();
  let cutCount = 0;
  phone.link.set(isCutAt(0.5), ({ request }) => request.method === 'patch' && cutCount++ < 8);
  const report = await phone.submit(phone.sighting({ photos: [phone.createLargePhoto()] }));
  await phone.clock.advance(MINUTE_MS);
  expect(await phone.stage(report)).toBe('submitted');
});

test.each([
  ['answers 503', isRefused(503, 'unavailable')],
  ['drops the connection', isLost],
])('photos back off when a server with a full disk %s', async (_, fate) => {
  const phone = await startPhone();
  phone.link.set(fate, ({ photoId }) => photoId !== undefined);
  await phone.submit(phone.incident());
  await phone.clock.advance(HOUR_MS);
  expect(phone.link.sent('preview').length).toBeLessThanOrEqual(10);
  expect(phone.link.sent('full').length).toBeLessThanOrEqual(10);
});

test('a paused queue sends nothing until it is resumed', async () => {
  const phone = await startPhone();
  await phone.engine.queue.pause();
  const report = await phone.submit(phone.incident());
  await phone.clock.advance(HOUR_MS);
  expect(phone.link.log).toEqual([]);

  phone.engine.queue.resume();
  await phone.clock.advance();
  expect(await phone.stage(report)).toBe('submitted');
});

test('a photo that arrives ends the backoff of one that the link kept cutting', async () => {
  const phone = await startPhone();
  phone.link.set(isLost, 'full');
  const firstReport = await phone.submit(phone.incident());
  await phone.clock.advance(5 * MINUTE_MS);
  phone.link.heal();
  await phone.submit(phone.incident());
  expect(await phone.stage(firstReport)).toBe('submitted');
});
