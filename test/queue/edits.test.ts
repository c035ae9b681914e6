import { getQueueMessage } from '@tidecall/app/src/features/delivery/queue-message';
import { expect, test } from 'vitest';
import { hangs, isLost, losesAnswer } from '../link/scripted-link';
import { startPhone } from './test-phone';

test('an edit wins over a record that the server already holds, and over its late retry', async () => {
  const phone = await startPhone();
  phone.link.set(losesAnswer);
  const report = await phone.submit(phone.incident(1, { count: '1' }));
  await phone.edit(report, { count: '2' });
  await phone.sendNow();
  await phone.link.sent('record')[0]!.deliver();

  expect(phone.model.inspect.reports()).toMatchObject([
    { count: 2, revision: 2, state: 'submitted' },
  ]);
  expect(phone.model.inspect.alerts()).toHaveLength(1);
});

test('an edit goes at once, without waiting for the try that it replaces', async () => {
  const phone = await startPhone();
  phone.link.set(hangs);
  const report = await phone.submit(phone.incident());
  phone.link.heal();
  await phone.edit(report, { count: '2' });
  expect(phone.model.inspect.reports()).toMatchObject([{ count: 2, state: 'submitted' }]);
});

test('an edit in progress is not sent, does not hold the report back, and can be dropped', async () => {
  const phone = await startPhone();
  phone.link.set(isLost);
  const report = await phone.submit(phone.incident(1, { notes: 'Net on tail' }));
  await phone.engine.reports.saveDraft(report, { ...report.form, notes: 'Net on', photos: [] });
  phone.link.heal();
  await phone.relaunch();

  expect(phone.model.inspect.reports()).toMatchObject([
    { notes: 'Net on tail', state: 'submitted' },
  ]);
  expect((await phone.local(report)).form.notes).toBe('Net on');
  await phone.engine.reports.discardEdits(report.id);
  expect((await phone.local(report)).form).toEqual(report.form);
});

test('removing a photo after the record went leaves it submitted with the other', async () => {
  const phone = await startPhone();
  const form = phone.incident(2);
  const [kept, removed] = form.photos;
  phone.link.set(hangs, ({ photoId }) => photoId === removed!.id);
  const report = await phone.submit(form);
  await phone.edit(report, { photos: [kept!] });

  expect(phone.model.inspect.reports()).toMatchObject([
    { state: 'submitted', photos: [{ id: kept!.id }] },
  ]);
  await phone.relaunch();
  expect([...phone.device.files.kept.keys()]).toEqual([kept!.fileName, kept!.previewFileName]);
});

test('a photo stamped with the pin goes again, under a new id, only when the pin moves', async () => {
  const phone = await startPhone();
  const report = await phone.submit(
    phone.sighting({ photos: [{ ...phone.photo(), lat: null, lng: null }] }),
  );
  await phone.edit(report, { notes: 'Two calves' });
  await phone.edit(report, { pin: { ...report.form.pin!, lat: 22.3 } });

  expect(new Set(phone.link.sent('full').map(({ photoId }) => photoId)).size).toBe(2);
  expect(phone.link.sent('full')).toHaveLength(2);
  expect(phone.model.inspect.reports()[0]!.photos).toMatchObject([{ lat: 22.3, stored: 'full' }]);
});

test('an edit that arrived in time becomes no correction because its response was lost', async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident());
  phone.link.set(losesAnswer);
  await phone.edit(report, { count: '2' });
  phone.acknowledge(report.id);
  await phone.sendNow();
  expect(await phone.local(report)).toMatchObject({
    pendingUpdates: [],
    pending: null,
    server: { count: 2, entries: [] },
  });
});

test('an edit alerts again when it makes an incident, changes its status or moves it far', async () => {
  const phone = await startPhone();
  let report = await phone.submit(phone.sighting({ photos: [phone.photo()] }));
  const pin = report.form.pin!;
  const metresNorth = (metres: number) => ({ pin: { ...pin, lat: pin.lat + metres / 111_000 } });
  const alertsAfter: number[] = [];
  for (const change of [
    { status: 'injured' },
    { count: '3' },
    metresNorth(450),
    metresNorth(550),
    { status: 'dead' },
  ] as const) {
    report = await phone.edit(report, change);
    alertsAfter.push(phone.model.inspect.alerts().length);
  }
  expect(alertsAfter).toEqual([1, 1, 1, 2, 3]);
});

test('the server keeps a delivered photo until its re-stamped copy is stored', async () => {
  const phone = await startPhone();
  const photo = { ...phone.photo(), lat: null, lng: null };
  let report = await phone.submit(phone.sighting({ photos: [photo] }));
  phone.link.set(isLost);
  for (const lat of [22.2, 22.3]) {
    report = await phone.edit(report, { pin: { ...report.form.pin!, lat } });
  }
  phone.link.heal();
  phone.link.set(isLost, 'full');
  await phone.relaunch();

  expect(phone.getServerReport(report).photos).toMatchObject([
    { lat: 22.3, replacesId: photo.id, stored: 'preview' },
  ]);
});

test('a submitted sighting that is edited into an incident offline reads as not sent', async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident(1, { status: 'sighting' }));
  phone.link.set(isLost);
  await phone.edit(report, { status: 'entangled' });
  expect(await phone.stage(report)).toBe('not_sent');
});

test('the banner counts a queued edit as an edit, not as an unsent report', async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident());
  phone.link.set(isLost);
  await phone.edit(report, { count: '2' });

  expect(getQueueMessage(phone.summary(), true)).toMatchObject({ subject: 'edits', count: 1 });
});
