import { MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import { expect, test } from 'vitest';
import { isLost, losesAnswer } from '../link/scripted-link';
import { startPhone } from './test-phone';

test('answers that are lost after the server commits make one report, photo, step and alert', async () => {
  const phone = await startPhone();
  phone.link.set(losesAnswer, ({ what }) => phone.link.sent(what).length <= 2);
  const report = await phone.submit(phone.incident());
  await phone.clock.advance(5 * MINUTE_MS);

  const { reports, uploads, alerts } = phone.model.inspect;
  expect(phone.link.sent('record', 'full')).toHaveLength(6);
  expect(reports()).toMatchObject([{ id: report.id, history: [{ to: 'submitted' }] }]);
  expect(uploads().map(({ kind }) => kind)).toEqual(['preview', 'full']);
  expect(alerts()).toEqual([{ reportId: report.id, change: 'new' }]);
  expect(await phone.stage(report)).toBe('submitted');
});

test('two taps on Submit make one request', async () => {
  const phone = await startPhone();
  const [identity, form] = [phone.engine.reports.newIdentity(), phone.incident()];
  await Promise.all([phone.submit(form, identity), phone.submit(form, identity)]);
  await phone.submit(form, identity);
  expect(phone.link.sent('record')).toHaveLength(1);
});

test('four photos of one instant each arrive once, though the link is cut midway', async () => {
  const phone = await startPhone();
  const photos = Array.from({ length: 4 }, phone.photo);
  phone.link.set(losesAnswer, () => phone.link.sent('full').length === 2);
  phone.link.set(isLost, () => phone.link.sent('full').length > 2);
  await phone.submit(phone.sighting({ photos }));
  phone.link.heal();
  await phone.relaunch();

  const arrived = phone.model.inspect.uploads().filter(({ kind }) => kind === 'full');
  expect(arrived.map(({ photoId, bytes }) => [photoId, Buffer.from(bytes).toString()])).toEqual(
    photos.map(({ id, fileName }) => [id, fileName]),
  );
});

test('a preview that arrives after its full photo replaces nothing', async () => {
  const phone = await startPhone();
  phone.link.set(isLost, 'preview');
  const report = await phone.submit(phone.incident());
  await phone.clock.advance(45 * SECOND_MS);
  const previewTries = phone.link.sent('preview');

  await previewTries[0]!.deliver();
  await phone.sendNow();
  await phone.engine.reports.refreshOne(report.id);

  expect((await phone.local(report)).server!.photos).toMatchObject([{ stored: 'full' }]);
  expect(phone.link.sent('preview')).toEqual(previewTries);
});

test("the server's reference code replaces one that was taken", async () => {
  const phone = await startPhone();
  const { refCode } = await phone.submit(phone.sighting());
  const second = await phone.submit(phone.sighting(), {
    ...phone.engine.reports.newIdentity(),
    refCode,
  });
  const given = phone.model.inspect.reports()[1]!.refCode;
  expect(given).not.toBe(refCode);
  expect((await phone.local(second)).refCode).toBe(given);
});

test('a refresh confirms a record whose response was lost', async () => {
  const phone = await startPhone();
  phone.link.set(losesAnswer, 'record');
  const report = await phone.submit(phone.sighting());
  await phone.refresh();
  expect(await phone.local(report)).toMatchObject({ pending: null, retries: [] });
  expect([await phone.stage(report), phone.summary().unsent]).toEqual(['submitted', 0]);
});

test.each([
  ['never left the phone', isLost, false],
  ['lost its response', losesAnswer, true],
])(
  'mayHaveArrived is right for a record that %s, through later failures',
  async (_, fate, expected) => {
    const phone = await startPhone();
    phone.link.set(fate);
    const report = await phone.submit(phone.incident());
    phone.link.set(isLost);
    await phone.edit(report, { count: '2' });
    await phone.relaunch();
    expect(await phone.delivery(report)).toMatchObject({
      stage: 'not_sent',
      mayHaveArrived: expected,
    });
  },
);
