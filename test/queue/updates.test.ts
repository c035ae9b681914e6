import { createUpdateDraft } from '@tidecall/app/src/models/form/update-form';
import { hasUnsubmittedEdits } from '@tidecall/app/src/models/report/stored-report';
import { listUpdateStatuses } from '@tidecall/app/src/models/report/sync-status';
import { MAX_UPDATES } from '@tidecall/core/reports/limits';
import { MINUTE_MS } from '@tidecall/core/time';
import { expect, test } from 'vitest';
import { isLost, isRefused, losesAnswer } from '../link/scripted-link';
import { startPhone } from './test-phone';

const UPDATE = 'post /reports/:id/entries';

test('updates queued offline go in order, after the record and before any photo', async () => {
  const phone = await startPhone();
  phone.link.set(isLost);
  const report = await phone.submit(phone.incident());
  await phone.sendUpdate(report, { change: 'weaker', photos: [phone.photo()] });
  await phone.sendUpdate(report, { change: 'seems_dead' });
  await phone.relaunch();
  phone.link.log.length = 0;
  await phone.sendNow();

  const uploads = ['preview', 'preview', 'full', 'full'];
  expect(phone.listRequestKinds()).toEqual(['record', UPDATE, UPDATE, ...uploads]);
  expect(phone.getServerReport(report).entries).toMatchObject([
    { change: 'weaker', photos: [{ stored: 'full' }] },
    { change: 'seems_dead' },
  ]);
});

test('an update that is sent twice, and loses its response, arrives once', async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident());
  phone.link.set(losesAnswer);
  await phone.sendUpdate(report, await phone.sendUpdate(report));
  await phone.sendNow();
  expect(phone.getServerReport(report).entries).toHaveLength(1);
  expect(listUpdateStatuses(await phone.local(report))).toMatchObject([{ stage: 'sent' }]);
});

test('a refused update stays on the phone, with a notice, and does not block the next', async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident());
  phone.link.set(isRefused(422, 'validation_failed', { text: 'too_long' }));
  await phone.sendUpdate(report);
  phone.link.heal();
  await phone.sendUpdate(report);

  expect(listUpdateStatuses(await phone.local(report))).toMatchObject([
    { stage: 'sent' },
    { stage: 'refused', refusal: { text: 'too_long' } },
  ]);
  expect(phone.summary()).toMatchObject({ updates: 0, notices: 1 });
});

test('an update past the limit is refused on the phone, and stays as the draft', async () => {
  const phone = await startPhone({ signedIn: false });
  const report = await phone.submit(phone.sighting());
  for (let count = 0; count < MAX_UPDATES; count += 1) await phone.sendUpdate(report);
  const draft = { ...createUpdateDraft(report.id), change: 'moved' as const };

  const result = await phone.engine.reports.sendUpdate(report.id, draft);
  expect(result).toEqual({ ok: false, problems: { id: 'too_many_updates' } });
  expect((await phone.local(report)).updateDraft).toEqual(draft);
});

test('a draft update and its photo survive a restart, as unfinished work', async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.sighting());
  const updateDraft = { ...createUpdateDraft(report.id), photos: [phone.photo()] };
  await phone.engine.reports.saveUpdateDraft(report.id, updateDraft);
  await phone.relaunch();

  expect(await phone.engine.reports.list({ filter: 'unfinished' })).toMatchObject([
    { updateDraft },
  ]);
  expect(phone.device.files.kept.size).toBe(2);
});

test('an edit that arrives after the acknowledgement becomes a correction, in its order', async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident(1, { notes: 'Breathing' }));
  phone.link.set(isLost);
  await phone.sendUpdate(report, { change: 'weaker' });
  await phone.edit(report, { notes: 'Has stopped breathing' });
  await phone.sendUpdate(report, { change: 'must_leave' });
  phone.acknowledge(report.id);
  await phone.sendNow();

  expect(phone.getServerReport(report)).toMatchObject({
    notes: 'Breathing',
    entries: [
      { change: 'weaker' },
      { change: 'correction', correctedFields: { notes: 'Has stopped breathing' } },
      { change: 'must_leave' },
    ],
  });
  const local = await phone.local(report);
  expect([local.form.notes, hasUnsubmittedEdits(local)]).toEqual(['Has stopped breathing', false]);
});

test('a correction holds only what changed since the previous one', async () => {
  const phone = await startPhone();
  let report = await phone.submit(phone.incident());
  phone.acknowledge(report.id);
  report = await phone.edit(report, { count: '2', contactPhone: '6123 4567' });
  report = await phone.edit(report, { count: '1' });

  expect(phone.getServerReport(report).entries.map((entry) => entry.correctedFields)).toEqual([
    { count: 2, contactPhone: '+85261234567' },
    { count: 1 },
  ]);
});

test('a photo that a late edit removes is never sent, and its replacement is', async () => {
  const phone = await startPhone();
  phone.link.set(isLost, ({ what }) => what !== 'record');
  const report = await phone.submit(phone.incident());
  phone.link.set(isLost);
  const replacement = phone.photo();
  await phone.edit(report, { photos: [replacement] });
  phone.acknowledge(report.id);
  await phone.sendNow();
  await phone.refresh();
  await phone.clock.advance(10 * MINUTE_MS);

  const uploadedIds = phone.model.inspect.uploads().map(({ photoId }) => photoId);
  expect(uploadedIds).toEqual([replacement.id, replacement.id]);
  expect((await phone.local(report)).form.photos).toEqual([replacement]);
});

test('a refused correction returns to the form, and is sent whole once it is fixed', async () => {
  const phone = await startPhone();
  let report = await phone.submit(phone.incident());
  phone.acknowledge(report.id);
  report = await phone.edit(report, { count: '2', speciesId: 'kraken' });
  expect(hasUnsubmittedEdits(await phone.local(report))).toBe(true);

  await phone.edit(report, { speciesId: null });
  expect(phone.getServerReport(report).entries).toMatchObject([{ correctedFields: { count: 2 } }]);
});
