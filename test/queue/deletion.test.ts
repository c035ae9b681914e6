import { rememberActivity } from '@tidecall/app/src/features/draft/days-activity';
import { rememberStep } from '@tidecall/app/src/features/draft/draft-step';
import { getDeletionEffect } from '@tidecall/app/src/models/report/sync-status';
import { SECOND_MS } from '@tidecall/core/time';
import { expect, test } from 'vitest';
import { hangs, isLost, losesAnswer } from '../link/scripted-link';
import { startPhone, type TestPhone } from './test-phone';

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

test.each([
  ['request', isLost, true],
  ['response', losesAnswer, false],
])(
  'an account deletion whose %s is lost and whose session ends is flagged only if it failed',
  async (_, fault, expected) => {
    const phone = await startPhone();
    const { id: userId } = phone.engine.session.getState().user!;
    phone.link.set(fault, 'delete /me');
    await phone.engine.session.deleteAccount();
    phone.model.endSignIns(userId);

    phone.link.heal();
    await phone.relaunch();
    expect(phone.engine.session.getState().deletionFailed).toBe(expected);
  },
);

test('the effect of deleting an acknowledged report counts what will never be sent', async () => {
  const phone = await startPhone();
  phone.link.set(isLost, 'full');
  const report = await phone.submit(phone.incident(2));
  phone.acknowledge(report.id);
  await phone.refresh();
  phone.link.set(isLost);
  await phone.sendUpdate(report, { photos: [phone.photo()] });

  expect(getDeletionEffect(await phone.local(report))).toEqual({
    outcome: 'anonymised',
    unsentPhotoCount: 3,
    unsentUpdateCount: 1,
  });
});

test.each([
  ['the report', ({ reports }, id) => reports.remove(id)],
  ['the account', ({ session }) => session.deleteAccount()],
])('deleting %s removes its updates, corrections and their files', async (_, deleteIt) => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident());
  phone.acknowledge(report.id);
  await phone.edit(report, { contactName: 'Private Name' });
  phone.link.set(isLost, ({ what }) => what.includes('entries') || what === 'delete');
  const draft = await phone.sendUpdate(report, { text: 'Private text', photos: [phone.photo()] });
  const unsentDraft = { ...draft, id: 'draft', photos: [phone.photo()] };
  await phone.engine.reports.saveUpdateDraft(report.id, unsentDraft);

  await deleteIt(phone.engine, report.id);

  const rows = await phone.engine.database.all('SELECT * FROM reports');
  expect(JSON.stringify(rows)).not.toContain('Private');
  expect(phone.device.files.kept.size).toBe(0);
});

test('an account deletion that is cancelled on a slow link changes nothing', async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident());
  phone.link.set(({ deliver }) => phone.clock.sleep(SECOND_MS).then(deliver), 'get /me');
  const controller = new AbortController();
  const deletion = phone.engine.session.deleteAccount(controller.signal);
  await phone.clock.advance();
  controller.abort();
  await phone.clock.advance(SECOND_MS);

  expect(await deletion).toBe('cancelled');
  expect([await phone.listed(), phone.link.sent('delete /me')]).toEqual([[report.id], []]);
});

test('deleting the account keeps an incident that was submitted while signed out', async () => {
  const phone = await startPhone({ signedIn: false });
  const report = await phone.submit(phone.incident());
  await phone.signIn('mei');
  await phone.engine.session.deleteAccount();
  expect([await phone.stage(report), phone.device.files.kept.size]).toEqual(['needs_sign_in', 2]);
});

async function deleteOnAnotherPhone(phone: TestPhone) {
  await (await startPhone({ world: phone })).engine.session.deleteAccount();
}

test.each([
  ['here', (phone) => phone.engine.session.deleteAccount()],
  [
    'elsewhere, and then here',
    (phone) => deleteOnAnotherPhone(phone).then(() => phone.engine.session.deleteAccount()),
  ],
  [
    'elsewhere, and wiped here',
    async (phone) => {
      await deleteOnAnotherPhone(phone);
      await expect(phone.refresh()).rejects.toThrow('account_deleted');
      await phone.engine.session.wipeDeletedAccount();
    },
  ],
])('the phone holds nothing of an account that was deleted %s', async (_, deleteAccount) => {
  const phone = await startPhone({ signedIn: false });
  const { database, reports } = phone.engine;
  const declined = await phone.submit(phone.sighting());
  const mei = await phone.signIn('mei');
  await reports.decline([declined.id]);
  const { id, form } = await phone.submit(phone.incident(1, { activity: 'fishing' }));
  await rememberActivity(phone.engine, form, new Date(form.observedAt));
  await rememberStep(phone.engine.preferences, id, 'details');

  await deleteAccount(phone);
  await phone.clock.advance();

  const stored = JSON.stringify([
    await database.all('SELECT * FROM preferences'),
    await database.all('SELECT * FROM reports'),
    await phone.device.tokens.read(),
  ]);
  expect([mei.id, mei.email, id].filter((text) => stored.includes(text))).toEqual([]);
  expect(phone.device.files.kept.size).toBe(0);
});

test('an account deleted on another phone is hidden, and its wipe is offered until done', async () => {
  const phone = await startPhone();
  await phone.submit(phone.incident());
  await deleteOnAnotherPhone(phone);
  await expect(phone.refresh()).rejects.toThrow('account_deleted');
  expect([phone.engine.session.getState().user, await phone.listed()]).toEqual([null, []]);

  await phone.signIn('kit');
  await phone.relaunch();
  expect(phone.engine.session.getState().accountDeleted).toBe(true);
});

test('an incident whose sending reveals the deletion can be sent from a new account', async () => {
  const phone = await startPhone();
  await deleteOnAnotherPhone(phone);
  const report = await phone.submit(phone.incident());
  expect(await phone.stage(report)).toBe('needs_sign_in');

  await phone.signIn('kit');
  await phone.engine.reports.adopt([report.id]);
  await phone.clock.advance();
  expect(await phone.stage(report)).toBe('submitted');
});

test('wiping an account that was deleted elsewhere erases the draft that was left in view', async () => {
  const phone = await startPhone();
  await phone.engine.reports.saveDraft(phone.engine.reports.newIdentity(), phone.incident());
  await deleteOnAnotherPhone(phone);
  await expect(phone.refresh()).rejects.toThrow('account_deleted');
  await phone.relaunch();
  await phone.engine.session.wipeDeletedAccount();
  expect([await phone.listed(), phone.device.files.kept.size]).toEqual([[], 0]);
});

test('wiping a deleted account keeps its report that another account has adopted', async () => {
  const phone = await startPhone();
  await deleteOnAnotherPhone(phone);
  const report = await phone.submit(phone.incident());
  await phone.signIn('kit');
  await phone.engine.reports.adopt([report.id]);
  await phone.engine.session.wipeDeletedAccount();
  expect(await phone.listed()).toEqual([report.id]);
});

test('a session that the server has merely lost offers no wipe, and hides nothing', async () => {
  const phone = await startPhone();
  const { session } = phone.engine;
  const report = await phone.submit(phone.incident());
  phone.model.endSignIns(session.getState().user!.id);
  await expect(phone.refresh()).rejects.toThrow('not_signed_in');
  await session.wipeDeletedAccount();
  expect([session.getState().accountDeleted, await phone.listed()]).toEqual([false, [report.id]]);
});
