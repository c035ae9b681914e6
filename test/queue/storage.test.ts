import { listPhotoStatuses } from '@tidecall/app/src/models/report/sync-status';
import { isStorageFull } from '@tidecall/app/src/services/files/storage-full';
import { HOUR_MS, MINUTE_MS } from '@tidecall/core/time';
import { expect, test, vi } from 'vitest';
import { isLost, isRefused } from '../link/scripted-link';
import { startPhone } from './test-phone';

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
