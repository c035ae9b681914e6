import { formatDegreesMinutes } from '@tidecall/core/position/format';
import { DAY_MS, hongKongClock } from '@tidecall/core/time';
import { describe, expect, test } from 'vitest';
import { incidentBody } from '../support/samples';
import { headlineOf, startAlertScene } from './alert-scene';

const scene = await startAlertScene();
const { server, report, revise, remove, acknowledge, letMinutesPass, mailsAbout } = scene;
const { sendUpdate, closeReport, linkReports } = scene;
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

describe('while its mail waits', () => {
  async function runDuringOutage(change: (sent: any) => Promise<unknown>) {
    await server.mail.stop();
    const sent = await report({ ...injured, speciesId: 'sousa-chinensis' });
    await change(sent);
    await server.mail.start();
    await letMinutesPass(1);
    return mailsAbout(sent).map(({ text }) => text);
  }

  test('a corrected report is alerted with its new species', async () => {
    const texts = await runDuringOutage((sent) =>
      revise(sent, { speciesId: 'physeter-macrocephalus' }),
    );
    expect(texts).toEqual([expect.stringContaining('Animal: Sperm whale')]);
  });

  test('a closed report is alerted as closed', async () => {
    const texts = await runDuringOutage(closeReport);
    expect(texts).toEqual([expect.stringContaining('has already been closed')]);
  });

  test('every update joins the alert', async () => {
    const texts = await runDuringOutage(async (sent) => {
      await sendUpdate(sent, { change: 'weaker' });
      await sendUpdate(sent, { change: 'must_leave' });
    });
    expect(texts).toEqual([expect.stringMatching(/Update: Weaker.*\nUpdate: The reporter must/)]);
  });
});

describe('an update', () => {
  test('alerts with its change and position, and without its text', async () => {
    const sent = await report(injured);
    const position = { lat: 22.2, lng: 114.2 };
    await sendUpdate(sent, { change: 'moved', text: 'Ring my cousin', ...position });
    const [, mail] = mailsAbout(sent);
    expect(mail.subject).toContain('Update · Injured: Dolphin or whale · It has moved');
    expect(mail.text).toContain(formatDegreesMinutes(position));
    expect(mail.text).not.toContain('cousin');
  });

  test('gives a new position with the time at which the animal was there', async () => {
    const observedAt = new Date(Date.now() - DAY_MS).toISOString();
    const sent = await report({ ...injured, observedAt, timeEstimated: true });
    const update = { change: 'moved', lat: 22.2, lng: 114.2, observedAt: new Date().toISOString() };
    await sendUpdate(sent, update);
    const { date, time } = hongKongClock(update.observedAt);
    expect(mailsAbout(sent)[1].text).toContain(
      `Seen: ${date} ${time.slice(0, 5)} (Hong Kong time)`,
    );
  });

  test('alerts on a closed report', async () => {
    const sent = await report(injured);
    await closeReport(sent);
    await sendUpdate(sent, { change: 'weaker' });
    expect(headlines(sent)).toEqual(['Injured', 'Update · Injured']);
  });

  test('alerts on a linked report, with a corrected status', async () => {
    const sent = await report(injured);
    await linkReports(sent, await report(injured));
    await sendUpdate(sent, { change: 'correction', correctedFields: { status: 'live_stranded' } });
    expect(headlines(sent)).toEqual(['Injured', 'Update · Live stranded']);
  });

  test('alerts on a sighting that was once an incident', async () => {
    const sent = await revise(await report(injured), { status: 'sighting' });
    await sendUpdate(sent, { change: 'swam_off' });
    expect(headlines(sent)).toEqual(['Injured', 'Withdrawn · Injured', 'Update · Sighting']);
  });

  test.each([
    [{ change: 'swam_off' }, []],
    [{ change: 'seems_dead' }, ['Update · Sighting']],
    [{ change: 'correction', correctedFields: injured }, ['Update · Injured']],
  ])('%j on an acknowledged ordinary sighting sends %j', async (update, expected) => {
    const sent = await report({ status: 'sighting' });
    await acknowledge(sent);
    await sendUpdate(sent, update);
    expect(headlines(sent)).toEqual(expected);
  });
});

describe('after a restore', () => {
  test('a report sent again as closed alerts nobody, whatever follows', async () => {
    const sent = await report({ ...injured, lastKnownState: 'closed' });
    await sendUpdate(sent, { change: 'weaker' });
    await letMinutesPass(10);
    await closeReport(sent);
    expect(headlines(sent)).toEqual([]);
  });

  test('a report sent again in any other state alerts', async () => {
    const sent = await report({ ...injured, lastKnownState: 'responded' });
    expect(headlines(sent)).toEqual(['Injured']);
  });

  test('an edit sent again as closed alerts nobody', async () => {
    const sent = await report(injured);
    await revise(sent, { status: 'dead', lastKnownState: 'closed' });
    await acknowledge(sent);
    expect(headlines(sent)).toEqual(['Injured']);
  });

  test('an update sent again as closed alerts nobody', async () => {
    const sent = await report(injured);
    await sendUpdate(sent, { change: 'moved', lat: 22.2, lng: 114.2, lastKnownState: 'closed' });
    await acknowledge(sent);
    expect(headlines(sent)).toEqual(['Injured']);
  });
});

describe('reminders', () => {
  const countReminders = (sent: any) =>
    mailsAbout(sent).filter(({ subject }) => subject.includes('Still waiting')).length;

  test('a live animal that nobody has acknowledged is alerted again after 10 and 30 minutes', async () => {
    const sent = await report();
    const counts = [];
    for (const minutes of [9, 1, 19, 1, 600]) {
      await letMinutesPass(minutes);
      counts.push(countReminders(sent));
    }
    expect(counts).toEqual([0, 1, 1, 2, 2]);
  });

  test('reminders follow the report: only one that is live, standing and unanswered gets them', async () => {
    const [acknowledged, deleted] = [await report(), await report()];
    await acknowledge(acknowledged);
    await remove(deleted);
    const carcass = await report({ status: 'dead' });
    const died = await revise(await report(), { status: 'dead' });
    const aliveAfterAll = await revise(await report({ status: 'dead' }), {
      status: 'live_stranded',
    });

    await letMinutesPass(10);
    const counts = [acknowledged, deleted, carcass, died, aliveAfterAll].map(countReminders);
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

  test('linked reports stop reminding', async () => {
    const reports = [await report(), await report()];
    await linkReports(reports[0], reports[1]);
    await letMinutesPass(30);
    expect(reports.map(countReminders)).toEqual([0, 0]);
  });

  test('a reminder that is waiting when its report is closed is not sent', async () => {
    const sent = await report(injured);
    await server.mail.stop();
    await letMinutesPass(10);
    await closeReport(sent);
    await server.mail.start();
    await letMinutesPass(1);
    expect(headlines(sent)).toEqual(['Injured']);
  });
});
