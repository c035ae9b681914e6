import { HOUR_MS } from '@tidecall/core/time';
import { expect, test } from 'vitest';
import { losesAnswer } from '../link/scripted-link';
import { startPhone, type TestPhone } from './test-phone';

/** Edits `report` on a second phone of the same account. */
async function editOnOtherPhone(phone: TestPhone, report, getChanges) {
  const other = await startPhone({ world: phone });
  await other.refresh();
  const copy = await other.local(report);
  return other.edit(copy, getChanges(copy.form, other));
}

test("a stale phone's edit keeps the other phone's count, pin and photo", async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident());
  await editOnOtherPhone(phone, report, ({ pin, photos }, other) => ({
    count: '4',
    pin: { ...pin, lat: 22.3 },
    photos: [...photos, other.photo()],
  }));

  await phone.edit(report, { notes: 'Net on the tail' });

  expect(phone.getServerReport(report)).toMatchObject({
    count: 4,
    lat: 22.3,
    notes: 'Net on the tail',
    photos: [{ stored: 'full' }, { stored: 'full' }],
  });
  expect((await phone.local(report)).form).toMatchObject({ count: '4', pin: { lat: 22.3 } });
});

test('of two edits to "When seen", the one that arrives later wins', async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident());
  const getHoursAgo = (hours) => new Date(phone.clock.now() - hours * HOUR_MS).toISOString();
  await editOnOtherPhone(phone, report, () => ({ observedAt: getHoursAgo(1) }));
  await phone.edit(report, { observedAt: getHoursAgo(2) });
  expect(phone.getServerReport(report).observedAt).toBe(getHoursAgo(2));
});

test("a form that was open when the other phone's edit arrived does not undo it", async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident());
  await editOnOtherPhone(phone, report, () => ({ count: '4' }));
  await phone.refresh();
  await phone.edit(report, { notes: 'Breathing' });
  expect(phone.getServerReport(report)).toMatchObject({ count: 4, notes: 'Breathing' });
});

test("the retry of a first submission does not undo the other phone's edit", async () => {
  const phone = await startPhone();
  phone.link.set(losesAnswer);
  const report = await phone.submit(phone.incident());
  await editOnOtherPhone(phone, report, () => ({ count: '4' }));
  await phone.sendNow();
  expect(phone.getServerReport(report)).toMatchObject({ count: 4, state: 'submitted' });
});

test("the retry of an applied edit does not undo the other phone's later one", async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident());
  phone.link.set(losesAnswer);
  await phone.edit(report, { count: '2' });
  await editOnOtherPhone(phone, report, () => ({ count: '4' }));
  await phone.sendNow();
  expect(phone.getServerReport(report).count).toBe(4);
  expect(await phone.local(report)).toMatchObject({ form: { count: '4' }, pending: null });
});

test('a stale edit does not bring back a photo that the other phone removed', async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident(2));
  await editOnOtherPhone(phone, report, ({ photos }) => ({ photos: photos.slice(1) }));
  await phone.edit(report, { count: '2' });
  expect(phone.getServerReport(report).photos).toMatchObject([{ id: report.form.photos[1].id }]);
});

test('a position is merged as one value', async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.sighting());
  const pin = report.form.pin!;
  await editOnOtherPhone(phone, report, () => ({ pin: { ...pin, lng: 114.3 } }));
  await phone.edit(report, { pin: { ...pin, lat: 22.3 } });
  expect(phone.getServerReport(report)).toMatchObject({ lat: 22.3, lng: pin.lng });
});

test('a merge with more than five photos is refused, and the form has them all', async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident(4));
  await editOnOtherPhone(phone, report, ({ photos }, other) => ({
    photos: [...photos, other.photo()],
  }));
  await phone.edit(report, { photos: [...report.form.photos, phone.photo()] });

  const { form, refusal } = await phone.local(report);
  expect([form.photos.length, refusal]).toEqual([6, { photos: 'too_many_photos' }]);
});
