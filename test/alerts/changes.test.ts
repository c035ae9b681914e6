import { expect, test } from 'vitest';
import { incidentBody } from '../support/samples';
import { headlineOf, startAlertScene } from './alert-scene';

const { server, report, revise, remove, acknowledge, letMinutesPass, mailsAbout } =
  await startAlertScene();
const injured = { status: 'injured' } as const;
const headlines = (sent: any) => mailsAbout(sent).map(headlineOf);

test('an edit alerts again when it makes an incident or changes its status, and not otherwise', async () => {
  let sent = await report({ status: 'sighting' });
  for (const edit of [injured, { notes: 'Two now', count: 2 }, { status: 'dead' } as const]) {
    sent = await revise(sent, edit);
  }
  expect(headlines(sent)).toEqual(['Injured', 'Update · Dead']);
});

test('small moves of the pin add up to an alert at 500 m', async () => {
  const sent = await report(injured);
  const nudged = await revise(sent, { lat: sent.lat + 0.003 });
  expect(headlines(sent)).toEqual(['Injured']);
  await revise(nudged, { lat: sent.lat + 0.006 });
  expect(headlines(sent)).toEqual(['Injured', 'Update · Injured']);
});

test('a deleted incident is withdrawn once, from those who heard of it, and leaves nothing', async () => {
  const sent = await report(injured);
  const newcomer = await server.signUp('rosa');
  await remove(sent);
  await remove(sent);
  expect(headlines(sent)).toEqual(['Injured', 'Withdrawn · Injured']);
  expect(mailsAbout(sent)[1].text).not.toContain('tidecall://');
  expect(mailsAbout(sent, newcomer)).toEqual([]);
  expect(await server.database.query('select from alerts where report_id = $1', [sent.id])).toEqual(
    [],
  );
});

test('an incident edited into a sighting is withdrawn, and can become one again', async () => {
  const sent = await revise(await report(injured), { status: 'sighting' });
  await revise(sent, { status: 'dead' });
  expect(headlines(sent)).toEqual(['Injured', 'Withdrawn · Injured', 'Dead']);
});

test('deleting an account withdraws its incidents', async () => {
  const leaver = await server.signUp('kit');
  const sent = incidentBody(injured);
  await leaver.post('/reports', sent);
  await server.jobsSettled();
  await leaver.delete('/me');
  await server.jobsSettled();
  expect(headlines(sent)).toEqual(['Injured', 'Withdrawn · Injured']);
});

test('an acknowledged report stands when its reporter deletes it, so nobody is stood down', async () => {
  const sent = await report(injured);
  await acknowledge(sent);
  await remove(sent);
  expect(headlines(sent)).toEqual(['Injured']);
});

test('after an outage, only what is still true is sent', async () => {
  const restored = await report(injured);
  await server.mail.stop();
  const deleted = await report(injured);
  await remove(deleted);
  const changed = await revise(await report(injured), { status: 'dead' });
  await revise(await revise(restored, { status: 'sighting' }), { status: 'dead' });

  await server.mail.start();
  await letMinutesPass(1);
  expect([deleted, changed, restored].map(headlines)).toEqual([[], ['Dead'], ['Injured', 'Dead']]);
});
