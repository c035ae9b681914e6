import { formatMapLink } from '@tidecall/core/position/format';
import { DAY_MS, hongKongClock } from '@tidecall/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { runAdmin } from '../admin/run-admin';
import { incidentBody } from '../support/samples';
import { until } from '../support/until';
import { headlineOf, startAlertScene } from './alert-scene';

const PUBLIC_URL = 'https://tidecall.example.org';
const scene = await startAlertScene({ environment: { PUBLIC_URL } });
const { server, mei, rosa, wen, report, letMinutesPass, mailsAbout } = scene;

test('each reviewer is told what, where and when in their language, and nothing of who', async () => {
  const hoi = await server.signUp('rosa', { language: 'zh-Hant' });
  onTestFinished(() => hoi.delete('/me'));
  const day = hongKongClock(Date.now() - DAY_MS).date;
  const sent = await report({
    status: 'injured',
    group: 'turtle',
    speciesId: 'chelonia-mydas',
    observedAt: `${day}T00:30:00+08:00`,
  });

  const mails = [rosa, hoi, wen].flatMap((reviewer) => mailsAbout(sent, reviewer));
  expect(mails.map(({ subject }) => subject)).toEqual([
    expect.stringMatching(/^\[Tidecall\] Injured: Green turtle/i),
    expect.stringContaining('[海訊] 受傷：綠海龜'),
    expect.stringContaining('[海讯] 受伤：绿海龟'),
  ]);
  const facts = [`22°10.507'N 114°07.520'E`, `${day} 00:30`, formatMapLink(sent)];
  for (const { subject, text } of mails) {
    for (const fact of facts) expect(text).toContain(fact);
    expect(subject + text).not.toMatch(/Mei Chan|91234567|Green net/);
  }
  expect(mailsAbout(sent, mei)).toEqual([]);
});

test('the link in a mail leads to a page that opens the report in the app', async () => {
  const sent = await report();
  const [, path] = mailsAbout(sent)[0].text.trim().split(PUBLIC_URL);
  const page = await server.nobody.get(path);
  expect(page.headers.get('content-type')).toContain('text/html');
  expect(page.body.toString()).toContain(`href="tidecall://review/${sent.id}"`);
});

test.each([
  [{ accuracyM: 3000, locationEstimated: true }, `114°07.520'E ±3000 m (estimated)`],
  [{ timeEstimated: true }, '(Hong Kong time, estimated)'],
  [{ group: 'turtle', gear: 'hook' }, 'Status: Entangled or hooked · on a hook · at sea'],
] as const)('an alert for %j says "%s"', async (fields, expected) => {
  expect(mailsAbout(await report(fields))[0].text).toContain(expected);
});

test.each([
  ['an ordinary sighting', { speciesId: 'sousa-chinensis' }, []],
  ['a whale', { speciesHint: 'whale' }, ['Sighting: A whale, species unknown']],
  ['an unlisted species', { speciesHint: 'unlisted' }, ['Sighting: Dolphin or whale, not in']],
  ['a rare species', { speciesId: 'physeter-macrocephalus' }, ['Sighting: Sperm whale']],
  ['a turtle ashore', { group: 'turtle', setting: 'shore' }, ['Sighting: Sea turtle']],
] as const)('%s, %j, sends %j', async (_, fields, expectedSubjects) => {
  const mails = mailsAbout(await report({ status: 'sighting', ...fields }));
  expect(mails.map(({ subject }) => subject)).toEqual(
    expectedSubjects.map((subject) => expect.stringContaining(subject)),
  );
});

test("a reviewer's waiting alerts go as one mail, live animals first", async () => {
  const mail = scene.blockMail();
  await mei.post('/reports', incidentBody());
  await until('both mails are in transit', () => mail.countBlocked() === 2);
  const carcasses = Array.from({ length: 4 }, () => incidentBody({ status: 'dead' }));
  const live = incidentBody({ status: 'injured' });
  for (const sent of [...carcasses, live]) await mei.post('/reports', sent);
  await until('every alert is waiting', async () => {
    return (await server.database.query('select from pending_alerts')).length === 2 * 6;
  });
  server.mail.received.length = 0;
  await mail.release();

  const [, combined, ...others] = server.mail.received.filter(({ to }) => to === rosa.email);
  expect(others).toEqual([]);
  expect(combined.subject).toMatch(
    new RegExp(`^\\[Tidecall] 5 alerts · Injured.*${live.refCode}$`),
  );
  const [first, ...rest] = combined.text.match(/(?<=Reference: )\w+/g)!;
  expect(first).toBe(live.refCode);
  expect(rest.sort()).toEqual(carcasses.map(({ refCode }) => refCode).sort());
});

test('a report that is sent again after a lost answer alerts once', async () => {
  const sent = await report();
  await Promise.all([report(sent), report(sent)]);
  expect(mailsAbout(sent)).toHaveLength(1);
});

test('one refused address holds up no other, and gets its alert once it is mended', async () => {
  server.mail.refused.add(rosa.email!);
  const sent = await report({ status: 'dead' });
  expect([mailsAbout(sent, rosa).length, mailsAbout(sent, wen).length]).toEqual([0, 1]);
  const jobs = await server.database.query('select last_error from graphile_worker.jobs');
  expect(JSON.stringify([jobs, server.logs])).not.toContain(rosa.email);

  server.mail.refused.clear();
  await letMinutesPass(5);
  expect([mailsAbout(sent, rosa).length, mailsAbout(sent, wen).length]).toEqual([1, 1]);
});

test('after a 5xx reply the next attempt waits minutes, unless a new alert comes', async () => {
  server.mail.refused.add(rosa.email!);
  const rejected = await report({ status: 'dead' });
  server.mail.refused.clear();
  await letMinutesPass(4);
  expect(mailsAbout(rejected)).toEqual([]);

  const next = await report({ status: 'dead' });
  expect([mailsAbout(rejected).length, mailsAbout(next).length]).toEqual([1, 1]);
});

test('an alert that is rejected for three days expires, with a warning', async () => {
  server.mail.refused.add(rosa.email!);
  await report({ status: 'dead' });
  await letMinutesPass(60);
  await server.database.query(`update pending_alerts set queued_at = now() - interval '3 days'`);
  await letMinutesPass(5);
  server.mail.refused.clear();
  expect(await server.database.query('select from pending_alerts')).toEqual([]);
  expect(server.logs.join('')).toContain('An alert expired unsent');
});

test('however long the mail server was down, the next try is near, and each reviewer gets one mail', async () => {
  await server.mail.stop();
  const sent = await report({ status: 'dead' });
  for (let tries = 0; tries < 4; tries++) await letMinutesPass(1);
  await until('no retry is more than 15 seconds away', async () => {
    const [{ near }] = await server.database.query(
      `select bool_and(attempts >= 5 and run_at <= now() + interval '15 seconds') as near
       from graphile_worker.jobs where task_identifier = 'send_mail_alerts'`,
    );
    return near;
  });

  await server.mail.start();
  await letMinutesPass(0.25);
  expect(mailsAbout(sent, rosa).map(headlineOf)).toEqual(['Dead']);
  expect(mailsAbout(sent, wen)).toHaveLength(1);
});

test('a waiting alert goes to nobody who has since been revoked or deleted', async () => {
  const [revoked, deleted] = [await server.signUp('rosa'), await server.signUp('rosa')];
  await report();
  await server.mail.stop();
  const sent = await report();
  await runAdmin(server.context, `revoke-reviewer ${revoked.id}`);
  await deleted.delete('/me');
  await letMinutesPass(1);
  const traces = await server.database.query(
    `select from graphile_worker.jobs where flags ? $1
     union all select from pending_alerts where user_id::text = $1
     union all select from alert_deliveries where user_id::text = $1`,
    [deleted.id],
  );
  expect(traces).toEqual([]);

  await server.mail.start();
  await letMinutesPass(1);
  expect([revoked, deleted, rosa].map((who) => mailsAbout(sent, who).length)).toEqual([0, 0, 1]);
});

test('a server with no push credentials and no reviewer says so at start', () => {
  for (const warning of [
    'credentials for iOS',
    'credentials for Android',
    'No reviewer can be reached',
  ]) {
    expect(server.logs.join('')).toContain(warning);
  }
});
