import { applyCorrections } from '@tidecall/core/reports/current-report';
import { DAY_MS } from '@tidecall/core/time';
import { expect, test } from 'vitest';
import { isLost, losesAnswer } from '../link/scripted-link';
import { startPhone } from './test-phone';
import { createWorld } from './world';

async function restoreAndRefresh(phone, snapshot) {
  phone.model.restoreSnapshot(snapshot);
  await phone.refresh();
}

test('a report that a restore lost is sent again, with its updates and photos', async () => {
  const phone = await startPhone();
  const snapshot = phone.model.takeSnapshot();
  const report = await phone.submit(phone.incident());
  await phone.sendUpdate(report, { change: 'weaker', photos: [phone.photo()] });
  await phone.sendUpdate(report, { change: 'seems_dead' });
  await restoreAndRefresh(phone, snapshot);

  expect(phone.getServerReport(report)).toMatchObject({
    refCode: report.refCode,
    state: 'submitted',
    entries: [{ change: 'weaker', photos: [{ stored: 'full' }] }, { change: 'seems_dead' }],
  });
});

test('a report that is sent again includes its corrections', async () => {
  const phone = await startPhone();
  const snapshot = phone.model.takeSnapshot();
  const report = await phone.submit(phone.incident());
  phone.acknowledge(report.id);
  const replacement = phone.photo();
  await phone.edit(report, { count: '3', photos: [replacement] });
  await restoreAndRefresh(phone, snapshot);

  expect(phone.getServerReport(report)).toMatchObject({
    count: 3,
    photos: [{ id: replacement.id, stored: 'full' }],
  });
});

test('the edits, corrections and photo files that a restore lost are sent again', async () => {
  const phone = await startPhone();
  phone.link.set(isLost, 'full');
  let report = await phone.submit(phone.incident());
  const snapshot = phone.model.takeSnapshot();
  await phone.sendNow();
  report = await phone.edit(report, { count: '2' });
  phone.acknowledge(report.id);
  await phone.edit(report, { notes: 'A calf' });
  await restoreAndRefresh(phone, snapshot);

  expect(applyCorrections(phone.getServerReport(report))).toMatchObject({
    count: 2,
    notes: 'A calf',
    photos: [{ stored: 'full' }],
  });
});

test('an update made after a restore still arrives after the one that the restore lost', async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident());
  const snapshot = phone.model.takeSnapshot();
  await phone.sendUpdate(report, { change: 'weaker' });
  phone.model.restoreSnapshot(snapshot);
  await phone.sendUpdate(report, { change: 'seems_dead' });

  const { entries } = phone.getServerReport(report);
  expect(entries).toMatchObject([{ change: 'weaker' }, { change: 'seems_dead' }]);
});

async function submitAndClose(phone) {
  const report = await phone.submit(phone.incident());
  await phone.sendUpdate(report);
  phone.closeReport(report.id);
  await phone.refresh();
  return report;
}

test('a closed case that is sent again alerts nobody', async () => {
  const phone = await startPhone();
  const snapshot = phone.model.takeSnapshot();
  const report = await submitAndClose(phone);
  const alerts = phone.model.inspect.alerts();
  await restoreAndRefresh(phone, snapshot);

  expect(phone.getServerReport(report).entries).toHaveLength(1);
  expect(phone.model.inspect.alerts()).toEqual(alerts);
});

test('a closed case that waits to be sent again does not tell its reporter to call', async () => {
  const phone = await startPhone();
  const snapshot = phone.model.takeSnapshot();
  const report = await submitAndClose(phone);
  phone.link.set(isLost, 'record');
  await restoreAndRefresh(phone, snapshot);

  expect(await phone.delivery(report)).toEqual({ stage: 'acknowledged', state: 'closed' });
  expect(phone.summary()).toMatchObject({ unsent: 1, unsentIncidents: 0 });
});

test('a closed case stays closed for its reporter once it is sent again', async () => {
  const phone = await startPhone();
  const snapshot = phone.model.takeSnapshot();
  const report = await submitAndClose(phone);
  await restoreAndRefresh(phone, snapshot);
  await phone.refresh();

  expect(await phone.delivery(report)).toEqual({ stage: 'acknowledged', state: 'closed' });
});

test('a case that was open in the backup stays closed for its reporter', async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident());
  const snapshot = phone.model.takeSnapshot();
  phone.closeReport(report.id);
  await phone.refresh();
  await restoreAndRefresh(phone, snapshot);

  expect(await phone.delivery(report)).toEqual({ stage: 'acknowledged', state: 'closed' });
});

test('a closed case alerts nobody after a second restore', async () => {
  const phone = await startPhone();
  const [firstSnapshot, secondSnapshot] = [phone.model.takeSnapshot(), phone.model.takeSnapshot()];
  await submitAndClose(phone);
  const alerts = phone.model.inspect.alerts();
  await restoreAndRefresh(phone, firstSnapshot);
  await restoreAndRefresh(phone, secondSnapshot);

  expect(phone.model.inspect.reports()).toHaveLength(1);
  expect(phone.model.inspect.alerts()).toEqual(alerts);
});

test('a lost report that the server refuses stays on the phone, with its files', async () => {
  const phone = await startPhone();
  const snapshot = phone.model.takeSnapshot();
  const observedAt = new Date(phone.clock.now() - 29 * DAY_MS).toISOString();
  const report = await phone.submit(phone.incident(1, { observedAt }));
  await phone.relaunch({ inBackground: true });
  await phone.clock.advance(2 * DAY_MS);
  await restoreAndRefresh(phone, snapshot);
  await phone.relaunch();
  await phone.relaunch();

  expect(await phone.local(report)).toMatchObject({
    form: report.form,
    refusal: { observedAt: 'too_old' },
  });
  expect(phone.device.files.kept.size).toBe(2);
});

test('the reports of an account that a restore lost follow its login to the new account', async () => {
  const phone = await startPhone({ signedIn: false });
  const snapshot = phone.model.takeSnapshot();
  await phone.signIn('mei');
  const report = await phone.submit(phone.incident());
  await expect(restoreAndRefresh(phone, snapshot)).rejects.toThrow('not_signed_in');

  const user = await phone.signIn('mei');
  await phone.refresh();
  expect(phone.getServerReport(report)).toMatchObject({ userId: user.id, state: 'submitted' });
});

test.each(['report', 'revisions'])(
  'another phone does not undo an edit that is sent with the lost %s',
  async (lostPart) => {
    const world = createWorld();
    const [phone, otherPhone] = [await startPhone({ world }), await startPhone({ world })];
    const emptySnapshot = world.model.takeSnapshot();
    let report = await phone.submit(phone.sighting());
    const snapshot = lostPart === 'report' ? emptySnapshot : world.model.takeSnapshot();
    report = await phone.edit(report, { notes: 'Confirmed' });
    phone.link.set(losesAnswer, 'record');
    report = await phone.edit(report, { notes: 'Unconfirmed' });
    await otherPhone.refresh();
    phone.link.set(isLost, 'record');
    await phone.edit(report, { notes: 'Latest' });
    await restoreAndRefresh(phone, snapshot);
    await phone.sendNow();
    await otherPhone.refresh();

    expect(world.getServerReport(report).notes).toBe('Latest');
  },
);

/** A restore loses one phone's re-stamp, and another phone sends that edit again. */
async function resendRestampFromOtherPhone() {
  const world = createWorld();
  const [phone, otherPhone] = [await startPhone({ world }), await startPhone({ world })];
  const report = await phone.submit(phone.incident());
  const [photo] = report.form.photos;
  const snapshot = world.model.takeSnapshot();
  await phone.edit(report, { notes: 'Moved', photos: [{ ...photo, lat: photo.lat + 0.01 }] });
  await otherPhone.refresh();
  await restoreAndRefresh(otherPhone, snapshot);
  return { phone, photo, report };
}

test('a phone without the file does not replace a stored photo after a restore', async () => {
  const { phone, photo, report } = await resendRestampFromOtherPhone();
  expect(phone.getServerReport(report)).toMatchObject({
    notes: 'Moved',
    photos: [{ id: photo.id, stored: 'full' }],
  });
});

test('a phone keeps its file when the server lists the original of a re-stamp again', async () => {
  const { phone, photo } = await resendRestampFromOtherPhone();
  await phone.refresh();
  expect(await phone.device.files.list()).toContain(photo.fileName);
});
