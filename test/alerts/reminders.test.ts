import { expect, test } from 'vitest';
import { headlineOf, startAlertScene } from './alert-scene';

const { server, report, revise, remove, acknowledge, letMinutesPass, mailsAbout } =
  await startAlertScene();
const reminders = (sent: any) =>
  mailsAbout(sent).filter(({ subject }) => subject.includes('Still waiting')).length;

test('a live animal that nobody has acknowledged is alerted again after 10 and 30 minutes', async () => {
  const sent = await report();
  const counts = [];
  for (const minutes of [9, 1, 19, 1, 600]) {
    await letMinutesPass(minutes);
    counts.push(reminders(sent));
  }
  expect(counts).toEqual([0, 1, 1, 2, 2]);
});

test('reminders follow the report: only one that is live, standing and unanswered gets them', async () => {
  const [acknowledged, deleted] = [await report(), await report()];
  await acknowledge(acknowledged);
  await remove(deleted);
  const carcass = await report({ status: 'dead' });
  const died = await revise(await report(), { status: 'dead' });
  const aliveAfterAll = await revise(await report({ status: 'dead' }), { status: 'live_stranded' });

  await letMinutesPass(10);
  const counts = [acknowledged, deleted, carcass, died, aliveAfterAll].map(reminders);
  expect(counts).toEqual([0, 0, 0, 0, 1]);
});

test('a reviewer whom the first alert never reached gets it once, even if another has answered', async () => {
  await server.mail.stop();
  const sent = await report({ status: 'injured' });
  await letMinutesPass(10);
  await acknowledge(sent);
  await server.mail.start();
  await letMinutesPass(1);
  expect(mailsAbout(sent).map(headlineOf)).toEqual(['Injured']);
});
