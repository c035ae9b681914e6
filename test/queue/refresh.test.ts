import { MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import { expect, test } from 'vitest';
import { isLost } from '../link/scripted-link';
import { startPhone } from './test-phone';

test('an empty phone fetches every page of the person’s reports, and only reads', async () => {
  const old = await startPhone();
  for (let made = 0; made < 105; made += 1) {
    await old.submit(old.sighting());
    await old.clock.advance(made % 2);
  }
  const phone = await startPhone({ world: old });
  await phone.engine.reports.refresh('recent');
  await phone.sendNow();

  expect(phone.link.log.map(({ what }) => what)).toEqual(['get /reports', 'get /reports']);
  const first = await phone.engine.reports.list({ limit: 60 });
  const second = await phone.engine.reports.list({ limit: 60, after: first.at(-1) });
  expect([...first, ...second].map(({ id }) => id)).toEqual(await old.listed());

  await phone.engine.reports.refresh('recent');
  expect([phone.link.log.length, (await phone.listed()).length]).toEqual([3, 105]);
});

test('a refresh drops what was deleted elsewhere, and keeps what has yet to go', async () => {
  const phone = await startPhone();
  const deleted = await phone.submit(phone.incident());
  await (await startPhone({ world: phone })).engine.api.deleteReport(deleted.id);
  phone.link.set(isLost, 'record');
  const queued = await phone.submit(phone.sighting());

  await phone.engine.reports.refresh('all');

  expect([await phone.listed(), phone.device.files.kept.size]).toEqual([[queued.id], 0]);
});

test('a list that was overtaken on its way undoes nothing', async () => {
  const phone = await startPhone();
  const edited = await phone.submit(phone.sighting());
  phone.link.set(
    ({ deliver }) => deliver().finally(() => phone.clock.sleep(SECOND_MS)),
    'get /reports',
  );
  const refreshed = phone.engine.reports.refresh('all');
  await phone.clock.advance();
  await phone.edit(edited, { count: '7' });
  const added = await phone.submit(phone.incident());
  await phone.clock.advance(SECOND_MS);
  await refreshed;

  expect(await phone.local(edited)).toMatchObject({ form: { count: '7' }, server: { count: 7 } });
  expect(await phone.stage(added)).toBe('submitted');
});

test("a reviewer's move counts as unseen, for its owner, until they look", async () => {
  const phone = await startPhone();
  const { reports } = phone.engine;
  const report = await phone.submit(phone.incident());
  const counts = [await reports.countUnseen()];
  phone.acknowledge(report.id);
  for (const step of [
    () => reports.refreshOne(report.id),
    () => phone.signIn('kit'),
    () => phone.signIn('mei'),
    () => reports.markSeen(report.id),
    () => reports.refresh('all'),
  ]) {
    await step();
    counts.push(await reports.countUnseen());
  }
  expect(counts).toEqual([0, 1, 0, 1, 0, 0]);
});

test("a reviewer's message counts as unseen", async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident());
  phone.sendMessage(report.id, 'Please send one more photo');
  await phone.engine.reports.refreshOne(report.id);
  expect(await phone.engine.reports.countUnseen()).toBe(1);
});

test('serverCheckedAt is the time of the last successful check', async () => {
  const phone = await startPhone();
  const report = await phone.submit(phone.incident());
  await phone.clock.advance(5 * MINUTE_MS);
  await phone.refresh();
  const checkedAt = phone.clock.now();
  await phone.clock.advance(5 * MINUTE_MS);
  phone.link.set(isLost);
  await expect(phone.refresh()).rejects.toThrow('no_link');
  expect((await phone.local(report)).serverCheckedAt).toBe(checkedAt);
});

/** Makes every listing give `values` for the report `id`, as a newer server might. */
function overrideListedValues(phone, id: string, values: object) {
  phone.link.set(async ({ deliver }) => {
    const response = await deliver();
    const page = JSON.parse(response.data);
    const items = page.items.map((item) => (item.id === id ? { ...item, ...values } : item));
    return { ...response, data: JSON.stringify({ ...page, items }) };
  }, 'get /reports');
}

test('a report with an unknown status is kept as it was, and the others are refreshed', async () => {
  const phone = await startPhone();
  const [unreadable, other] = [
    await phone.submit(phone.incident()),
    await phone.submit(phone.incident()),
  ];
  phone.acknowledge(other.id);
  overrideListedValues(phone, unreadable.id, { status: 'oiled' });

  expect(await phone.engine.reports.refresh('all')).toEqual({ unreadableCount: 1 });
  expect([await phone.stage(unreadable), await phone.stage(other)]).toEqual([
    'submitted',
    'acknowledged',
  ]);
});

test.each([
  [{ count: '2' }, 'kayaking'],
  [{ activity: 'diving' }, 'diving'],
])(
  'the edit %o sends an activity that this release does not know as %s',
  async (changes, expected) => {
    const phone = await startPhone();
    const report = await phone.submit(phone.sighting());
    overrideListedValues(phone, report.id, { activity: 'kayaking' });
    await phone.refresh();
    await phone.edit(await phone.local(report), changes);
    expect(JSON.parse(phone.link.sent('record')[1].request.data).activity).toBe(expected);
  },
);
