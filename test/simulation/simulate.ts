import assert from 'node:assert/strict';
import { isAcknowledged } from '@tidecall/core/reports/state-machine';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import { arrives, hangs, isLost } from '../link/scripted-link';
import { registrationOf } from '../queue/world';
import type { Backend } from './backend';
import { checkAccount, checkFiles, checkInvariants, checkSecondPhone, checkServer } from './checks';
import { createFaultyLink } from './link-faults';
import {
  adoptReports,
  createReport,
  deleteReport,
  editOnBothPhones,
  editReport,
  sendUpdate,
} from './report-steps';
import type { PlantedFault } from './simulated-phone';
import { CLOCK_SKEWS_MS, startSimulationRun, type SimulationRun } from './simulation-run';

const STEPS_PER_RUN = 50;

const pickPhone = ({ phones, random }: SimulationRun) => random.pickItem(phones);

function changeLink(run: SimulationRun, phone = pickPhone(run)) {
  phone.link.set(
    run.random.pickWeighted([
      [5, createFaultyLink(run)],
      [3, arrives],
      [1, isLost],
      [1, hangs],
    ]),
  );
}

async function acknowledgeReport({ backend, random }: SimulationRun) {
  const reports = await backend.listReports();
  const report = random.pickItem(reports.filter(({ state }) => !isAcknowledged(state)));
  if (report) await backend.acknowledge(report);
}

async function endSessions({ backend, counts, phone }: SimulationRun) {
  const userId = phone.getSenderId();
  if (!userId) return;
  counts.endedSessions += 1;
  await backend.endSessions(userId);
}

async function suspendApp(run: SimulationRun) {
  run.counts.suspensions += 1;
  await pickPhone(run).suspend();
}

/** Once in a run: two changes between two responses can cancel out, and leave no evidence. */
function changeClock({ counts, phone: { clockState }, random }: SimulationRun) {
  if (counts.clockChanges > 0) return;
  counts.clockChanges += 1;
  clockState.skewMs = clockState.skewMs === 0 ? random.pickItem(CLOCK_SKEWS_MS) : 0;
}

function takeBackup(run: SimulationRun) {
  run.restoreBackup &&= run.backend.takeBackup!();
}

function restoreServer({ counts, expectedReports, restoreBackup, untrackedIds }: SimulationRun) {
  if (!restoreBackup) return;
  counts.restores += 1;
  restoreBackup();
  for (const { id, deleted } of expectedReports.values()) if (deleted) untrackedIds.add(id);
}

function switchUser({ phone, random, userNames }: SimulationRun) {
  const registration = registrationOf(userNames[random.isOneIn(3) ? 1 : 0]);
  return phone.tryAction(({ session }) => session.register(registration));
}

/** Not awaited, so that the response crosses whatever happens next. */
function startRefresh(run: SimulationRun) {
  return pickPhone(run).runAction(async ({ reports }) => {
    reports.refresh('all').catch((error) => error.name === 'ApiError' || console.error(error));
  });
}

const STEPS: [weight: number, step: (run: SimulationRun) => unknown][] = [
  [9, createReport],
  [16, editReport],
  [6, editOnBothPhones],
  [10, sendUpdate],
  [2, deleteReport],
  [3, adoptReports],
  [6, acknowledgeReport],
  [4, (run) => changeLink(run)],
  [1, endSessions],
  [2, ({ backend }) => backend.expireAccessTokens?.()],
  [4, suspendApp],
  [2, changeClock],
  [4, takeBackup],
  [4, restoreServer],
  [10, ({ clock, random }) => clock.advance(random.nextInt(15 * SECOND_MS))],
  [2, ({ clock, random }) => clock.advance(random.nextInt(12 * MINUTE_MS))],
  [8, (run) => pickPhone(run).killAfter(run.random.nextInt(80))],
  [2, (run) => pickPhone(run).device.network.reconnect()],
  [4, switchUser],
  [1, ({ phone }) => phone.tryAction(({ session }) => session.signOut())],
  [7, startRefresh],
];

async function checkQueuesDrain({ clock, phones, random }: SimulationRun) {
  for (const phone of phones) await phone.relaunch();
  await random.pickItem(phones).suspend();
  // Nothing tells the phones that the link is back.
  for (const phone of phones) phone.link.heal();
  await clock.advance(HOUR_MS / 4);
  for (const phone of phones) {
    const { jobCount } = await phone.runAction(async ({ queue }) => queue.getState());
    assert.equal(jobCount, 0, 'stuck: the queue did not drain by itself');
  }
}

/** A refresh can queue more jobs, whose results the other phone then has to fetch. */
async function synchronisePhones({ clock, phones }: SimulationRun) {
  for (const phone of phones.length > 1 ? [...phones, ...phones, ...phones] : phones) {
    await phone.runAction(({ reports }) => reports.refresh('all'));
    await clock.advance(MINUTE_MS);
  }
}

async function checkFinalState(run: SimulationRun) {
  const { clock, phone, secondPhone, signIn, userNames } = run;
  await checkQueuesDrain(run);
  if (secondPhone) await signIn(secondPhone, userNames[0]);
  for (const userName of userNames) {
    await signIn(phone, userName);
    await adoptReports(run);
    await clock.advance(2 * MINUTE_MS);
    await synchronisePhones(run);
    await checkInvariants(run);
    await checkAccount(run);
  }
  await phone.relaunch();
  await clock.advance(MINUTE_MS);
  await checkSecondPhone(run);
  await checkServer(run);
  await checkFiles(run);
}

async function countEvents({ backend, counts, expectedReports, phones }: SimulationRun) {
  const reports = [...expectedReports.values()];
  const requests = phones.flatMap(({ link }) => link.log);
  const entries = (await backend.listReports()).flatMap((report) => report.entries);
  return {
    reports: reports.length,
    submits: reports.flatMap(({ submittedForms }) => submittedForms).length,
    secondPhoneEdits: reports.flatMap((report) => report.counts).length,
    updates: reports.flatMap(({ updates }) => updates).length,
    corrections: entries.filter(({ change }) => change === 'correction').length,
    deletes: reports.filter(({ deleted }) => deleted).length,
    kills: phones.reduce((sum, phone) => sum + phone.getKillCount(), 0),
    ...counts,
    tokenRefreshes: requests.filter(({ what }) => what === 'post /auth/refresh').length,
    chunks: requests.filter(({ request }) => request.method === 'patch').length,
    requests: requests.length,
  };
}

/** One random run. Resolves to its event counts, or throws an error that names the seed. */
export async function simulate(seed: number, backend: Backend, fault: PlantedFault = {}) {
  const run = await startSimulationRun(seed, backend, fault);
  // The engine logs an unexpected exception, and then retries.
  const logError = console.error;
  let loggedError: unknown;
  console.error = (...values) => (loggedError ??= values.find((value) => value instanceof Error));
  try {
    await createReport(run);
    await editOnBothPhones(run);
    for (const phone of run.phones) changeLink(run, phone);
    for (let stepIndex = 0; stepIndex < STEPS_PER_RUN; stepIndex += 1) {
      await run.random.pickWeighted(STEPS)(run);
      await checkInvariants(run);
    }
    await checkFinalState(run);
    if (loggedError) throw loggedError;
    return await countEvents(run);
  } catch (error) {
    const cause = (loggedError ?? error) as Error;
    throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
  } finally {
    for (const phone of run.phones) await phone.close();
    console.error = logError;
  }
}
