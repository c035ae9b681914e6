import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openEngine } from '@tidecall/app/src/engine/create-engine';
import { listPhotoStatuses } from '@tidecall/app/src/models/report/sync-status';
import { isStorageFull } from '@tidecall/app/src/services/files/storage-full';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tidecall/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createFakeModel } from '../fake-api/fake-model';
import { isLost, isRefused } from '../link/scripted-link';
import { modelAdapter } from '../support/model-adapter';
import { nodeDatabase } from '../support/node-database';
import { createNodeDevice } from '../support/node-device';
import { startPhone } from './test-phone';
import { registrationOf } from './world';

test('a save on a full disk fails plainly, and what was saved before is kept', async () => {
  const phone = await startPhone();
  const { database, reports } = phone.engine;
  const [draft, form] = [reports.newIdentity(), phone.incident(1, { notes: 'Net' })];
  await reports.saveDraft(draft, form);
  await database.all('PRAGMA max_page_count = 1');

  await expect(reports.submit(draft, { ...form, notes: '網'.repeat(1000) })).rejects.toSatisfy(
    isStorageFull,
  );
  expect(phone.summary().storageFull).toBe(true);
  expect(await phone.local(draft)).toMatchObject({ form, pending: null });

  await database.all('PRAGMA max_page_count = 10000');
  await phone.submit(form, draft);
  expect([await phone.stage(draft), phone.summary().storageFull]).toEqual(['submitted', false]);
});

test('a disk that fills after Submit still lets the alert out, without flooding the link', async () => {
  const phone = await startPhone();
  phone.link.set(isLost);
  const report = await phone.submit(phone.incident());
  const write = vi.spyOn(await phone.device.openDatabase(), 'run');
  write.mockRejectedValue(new Error('database or disk is full'));
  phone.link.heal();
  await phone.clock.advance(MINUTE_MS);
  expect(phone.model.inspect.alerts()).toHaveLength(1);
  expect(phone.link.sent('record')).toHaveLength(3);
  expect(phone.summary().storageFull).toBe(true);

  write.mockRestore();
  await phone.clock.advance(MINUTE_MS);
  expect(await phone.stage(report)).toBe('submitted');
});

test('a missing photo file is flagged, the rest goes, and removing it completes the report', async () => {
  const phone = await startPhone();
  const form = phone.incident(2);
  phone.device.files.kept.delete(form.photos[0]!.fileName);
  const report = await phone.submit(form);

  expect(listPhotoStatuses(await phone.local(report))).toMatchObject([
    { uploadState: 'failed', fault: 'missing', stored: 'preview' },
    { uploadState: 'uploaded' },
  ]);
  expect(await phone.delivery(report)).toMatchObject({ photosSent: 1, photosLost: 1 });
  expect(phone.summary()).toMatchObject({ notices: 1, photosLeft: 0, retry: null });
  await phone.edit(report, { photos: form.photos.slice(1) });
  expect(await phone.stage(report)).toBe('submitted');
});

test('a missing preview costs nothing but the head start', async () => {
  const phone = await startPhone();
  const form = phone.incident();
  phone.device.files.kept.delete(form.photos[0]!.previewFileName);
  expect(await phone.stage(await phone.submit(form))).toBe('submitted');
  expect(phone.summary().notices).toBe(0);
});

test('a photo that the server refuses is flagged, and not sent again', async () => {
  const phone = await startPhone();
  phone.link.set(isRefused(422, 'validation_failed', { file: 'not_a_jpeg' }), 'full');
  const report = await phone.submit(phone.incident());
  await phone.clock.advance(HOUR_MS);
  expect(listPhotoStatuses(await phone.local(report))).toMatchObject([{ fault: 'refused' }]);
  expect(phone.link.sent('full')).toHaveLength(1);
});

test('a launch removes abandoned files, but not a photo that is being taken', async () => {
  const phone = await startPhone();
  await phone.engine.files.keep('file:///cache/1.jpg', 'abandoned.jpg');
  await phone.relaunch({ inBackground: true });
  await phone.engine.files.keep('file:///cache/2.jpg', 'new.jpg');
  phone.engine.queue.start();
  await phone.clock.advance();
  expect(await phone.engine.files.list()).toEqual(['new.jpg']);
});

test('an unexpected exception is logged, and shown as a fault', async () => {
  const logError = vi.spyOn(console, 'error').mockImplementation(() => undefined);
  onTestFinished(() => logError.mockRestore());
  const phone = await startPhone();
  const exception = new TypeError('undefined is not a function');
  vi.spyOn(phone.engine.api, 'submitReport').mockRejectedValueOnce(exception);
  const report = await phone.submit(phone.sighting());

  expect(logError).toHaveBeenCalledWith(expect.stringContaining(report.id), exception);
  expect(await phone.delivery(report)).toMatchObject({ retry: { reason: 'fault' } });
});

/** A delivered incident, on a phone that has then been closed for `dayCount` days. */
async function deliverAndWait(dayCount: number) {
  const phone = await startPhone();
  const snapshot = phone.model.takeSnapshot();
  const report = await phone.submit(phone.incident());
  await phone.relaunch({ inBackground: true });
  await phone.clock.advance(dayCount * DAY_MS);
  return { phone, report, snapshot };
}

test('the full-size file is deleted 30 days after the server has it, and the preview stays', async () => {
  const { phone, report } = await deliverAndWait(30.1);
  await phone.relaunch();
  expect([...phone.device.files.kept.keys()]).toEqual([report.form.photos[0].previewFileName]);
});

test.each([
  ['after 29 days', 29, () => undefined],
  ['if only the clock says 40 days', 0, (phone) => phone.setClockAhead(40 * DAY_MS)],
  ['while the server cannot confirm its copy', 31, (phone) => phone.link.set(isLost)],
  ['if the server has lost it', 31, (phone, snapshot) => phone.model.restoreSnapshot(snapshot)],
])('the full-size file is kept %s', async (_, dayCount, arrange) => {
  const { phone, snapshot } = await deliverAndWait(dayCount);
  arrange(phone, snapshot);
  await phone.relaunch();
  expect(phone.device.files.kept.size).toBe(2);
});

test('a sign-out leaves no copy of the profile in the database files', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'tidecall-phone-'));
  const { database, session } = await openEngine(
    createNodeDevice({
      httpAdapter: modelAdapter(createFakeModel()),
      openDatabase: nodeDatabase(join(directory, 'tidecall.db')),
    }),
  );
  onTestFinished(() => database.close().then(() => rmSync(directory, { recursive: true })));
  const { email } = await session.register(registrationOf('rosa'));
  const isEmailOnDisk = () =>
    ['tidecall.db', 'tidecall.db-wal'].some((name) =>
      readFileSync(join(directory, name)).includes(email),
    );

  expect(isEmailOnDisk()).toBe(true);
  await session.signOut();
  expect(isEmailOnDisk()).toBe(false);
});
