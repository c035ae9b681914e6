import { getState } from '@tidecall/app/src/models/report/sync-status';
import { DAY_MS, HOUR_MS } from '@tidecall/core/time';
import { expect, test } from 'vitest';
import { isLost, isRefused } from '../link/scripted-link';
import { startPhone } from './test-phone';

test('a refused report is a draft again, with the error on its field, until it is corrected', async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident(2, { speciesId: 'kraken' }));
  await phone.clock.advance(HOUR_MS);

  const refused = await phone.local(report);
  expect(getState(refused)).toBe('draft');
  expect(refused).toMatchObject({ form: report.form, refusal: { speciesId: 'unknown_species' } });
  expect(await phone.engine.reports.list({ filter: 'unfinished' })).toEqual([refused]);
  expect(phone.summary()).toMatchObject({ refused: 1, unsent: 0 });
  expect(phone.link.sent('record')).toHaveLength(1);

  await phone.edit(report, { speciesId: null });
  expect(await phone.stage(report)).toBe('submitted');
  expect(phone.summary().refused).toBe(0);
});

test('a revision that arrives after its successor was refused gets its photos on refresh', async () => {
  const phone = await startPhone();
  phone.link.set(isLost);
  const report = await phone.submit(phone.incident());
  const [delayedRequest] = phone.link.sent('record');
  phone.link.heal();
  await phone.edit(report, { speciesId: 'kraken' });
  await delayedRequest.deliver();

  await phone.engine.reports.refresh('recent');
  await phone.clock.advance();
  expect(await phone.stage(report)).toBe('submitted');
});

test("a refusal of the position shows on the form's pin", async () => {
  const phone = await startPhone();
  phone.link.set(isRefused(422, 'validation_failed', { lng: 'longitude_out_of_range' }));
  const report = await phone.submit(phone.sighting());
  expect((await phone.local(report)).refusal).toEqual({ pin: 'longitude_out_of_range' });
});

test('a report that passes 30 days in the queue returns to draft, whole', async () => {
  const phone = await startPhone();
  phone.link.set(isLost);
  const report = await phone.submit(phone.incident());
  await phone.relaunch({ inBackground: true });
  await phone.clock.advance(31 * DAY_MS);
  phone.link.heal();
  await phone.relaunch();

  expect(await phone.local(report)).toMatchObject({
    form: report.form,
    refusal: { observedAt: 'too_old' },
  });
  expect(phone.device.files.kept.size).toBe(2);
});

test('discarding a refused edit restores the form to what the server has', async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident());
  await phone.edit(report, { speciesId: 'kraken', photos: [phone.photo()] });
  expect(phone.summary().refused).toBe(1);

  await phone.engine.reports.discardEdits(report.id);
  expect(await phone.local(report)).toMatchObject({ form: report.form, refusal: null });
});

test('an invalid form is saved and not sent, and nor is an abandoned draft', async () => {
  const phone = await startPhone();
  const { reports } = phone.engine;
  await reports.saveDraft(reports.newIdentity(), phone.incident());
  const result = await reports.submit(reports.newIdentity(), phone.incident(0));
  expect(result).toEqual({ ok: false, problems: { photos: 'photo_required' } });

  await phone.relaunch();
  await phone.sendNow();
  expect(await phone.listed()).toHaveLength(2);
  expect(phone.link.log).toEqual([]);
});
