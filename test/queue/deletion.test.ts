import { SECOND_MS } from '@tidecall/core/time';
import { expect, test } from 'vitest';
import { hangs, isLost, losesAnswer } from '../link/scripted-link';
import { startPhone } from './test-phone';

test('deleting a draft removes its files and tells nobody', async () => {
  const phone = await startPhone();
  const { reports } = phone.engine;
  const draft = reports.newIdentity();
  await reports.saveDraft(draft, phone.incident(2));
  await reports.remove(draft.id);
  await phone.clock.advance();
  expect([phone.device.files.kept.size, phone.link.log]).toEqual([0, []]);
});

test('deleting a report whose answer was lost reaches the server, across a restart', async () => {
  const phone = await startPhone();
  phone.link.set(losesAnswer);
  const report = await phone.submit(phone.incident());
  phone.link.set(isLost);
  await phone.engine.reports.remove(report.id);
  await phone.relaunch();
  expect([await phone.listed(), phone.summary().deletions]).toEqual([[], 1]);

  await phone.sendNow();
  expect(phone.model.inspect.reports()).toEqual([]);
  expect(phone.model.inspect.alerts().map(({ change }) => change)).toEqual(['new', 'withdrawn']);
  expect(await phone.engine.database.all('SELECT id FROM reports')).toEqual([]);
});

test('a record that arrives after its deletion does not bring it back', async () => {
  const phone = await startPhone();
  phone.link.set(hangs, 'record');
  const report = await phone.submit(phone.incident());
  await phone.engine.reports.remove(report.id);
  await phone.clock.advance();

  expect((await phone.link.sent('record')[0]!.deliver()).status).toBe(410);
  expect(phone.model.inspect.alerts()).toEqual([]);
});

test('nor does a slow list or a late autosave', async () => {
  const phone = await startPhone();
  const { reports } = phone.engine;
  const report = await phone.submit(phone.sighting());
  phone.link.set(
    ({ deliver }) => deliver().finally(() => phone.clock.sleep(SECOND_MS)),
    'get /reports',
  );
  const refreshed = reports.refresh('all');
  await phone.clock.advance();

  await reports.remove(report.id);
  await phone.clock.advance(SECOND_MS);
  await refreshed;
  await reports.saveDraft(report, report.form);

  expect(await phone.listed()).toEqual([]);
});

test('a deletion that loses the race to an acknowledgement removes the contact details', async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident());
  phone.link.set(isLost);
  await phone.engine.reports.remove(report.id);
  phone.acknowledge(report.id);
  await phone.sendNow();
  await phone.engine.reports.refresh('all');

  expect(phone.model.inspect.reports()).toMatchObject([
    { state: 'acknowledged', userId: null, contactName: '', contactPhone: '' },
  ]);
  expect(await phone.listed()).toEqual([]);
});

test("deleting the account wipes this person's reports and files, and not another's", async () => {
  const phone = await startPhone();
  const hers = await phone.submit(phone.incident());
  await phone.signIn('kit');
  await phone.submit(phone.incident(2));

  expect(await phone.engine.session.deleteAccount()).toBe('deleted');

  expect(await phone.engine.database.all('SELECT id FROM reports')).toEqual([{ id: hers.id }]);
  expect(phone.device.files.kept.size).toBe(2);
  expect(phone.model.inspect.reports()).toMatchObject([{ id: hers.id }]);
});

test('an account deletion that the link swallows is repeated until the server has it', async () => {
  const phone = await startPhone();
  await phone.submit(phone.incident());
  phone.link.set(isLost, 'delete /me');
  expect(await phone.engine.session.deleteAccount()).toBe('unconfirmed');
  await phone.clock.advance();
  expect(phone.model.inspect.reports()).toHaveLength(1);

  phone.link.heal();
  await phone.relaunch();
  expect(phone.model.inspect.reports()).toEqual([]);
  expect(await phone.device.tokens.read()).toBe('[]');
});
