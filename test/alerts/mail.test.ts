import { DAY_MS, hongKongClock } from '@tidecall/core/time';
import { expect, test } from 'vitest';
import { runAdmin } from '../admin/run-admin';
import { until } from '../support/until';
import { headlineOf, startAlertScene } from './alert-scene';

const { server, mei, rosa, wen, report, letMinutesPass, mailsAbout } = await startAlertScene();

test('each reviewer is told what, where and when in their language, and nothing of who', async () => {
  const hoi = await server.signUp('rosa', { language: 'zh-Hant' });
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
  const facts = [`22°10.507'N 114°07.520'E`, `${day} 00:30`, `tidecall://review/${sent.id}`];
  for (const { subject, text } of mails) {
    for (const fact of facts) expect(text).toContain(fact);
    expect(subject + text).not.toMatch(/Mei|91234567|Green net/);
  }
  expect(mailsAbout(sent, mei)).toEqual([]);
});

test('an alert gives the accuracy of its position', async () => {
  const [mail] = mailsAbout(await report({ accuracyM: 3000, locationEstimated: true }));
  expect(mail.text).toContain(`114°07.520'E ±3000 m (estimated)`);
});

test('a sighting alerts nobody', async () => {
  expect(mailsAbout(await report({ status: 'sighting' }))).toEqual([]);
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
  await letMinutesPass(1);
  expect([mailsAbout(sent, rosa).length, mailsAbout(sent, wen).length]).toEqual([1, 1]);
});

test('however long the mail server was down, the next try is near, and each reviewer gets one mail', async () => {
  await server.mail.stop();
  const sent = await report({ status: 'dead' });
  for (let tries = 0; tries < 4; tries++) await letMinutesPass(1);
  await until('no retry is more than 15 seconds away', async () => {
    const [{ near }] = await server.database.query(
      `select bool_and(attempts >= 5 and run_at <= now() + interval '15 seconds') as near
       from graphile_worker.jobs where task_identifier = 'mail_alert'`,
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
