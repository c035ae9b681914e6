import assert from 'node:assert/strict';
import { isAcknowledged } from '@tidecall/core/reports/state-machine';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import { arrives, hangs, isLost } from '../link/scripted-link';
import { registrationOf } from '../queue/world';
import type { Backend } from './backend';
import { checkAccount, checkAtSea, checkFiles, checkServer } from './checks';
import { adoptReports, beginReport, deleteReport, editReport } from './report-steps';
import { beginVoyage, type Sabotage, type Voyage } from './voyage';
import { roughWeather } from './weather';

const STEPS_PER_RUN = 40;

function changeWeather({ clock, dice, link }: Voyage) {
  link.set(
    dice.weighted([
      [5, roughWeather(clock, dice)],
      [1, arrives],
      [1, isLost],
      [1, hangs],
    ]),
  );
}

async function acknowledgeOne({ backend, dice }: Voyage) {
  const report = dice.pick((await backend.reports()).filter(({ state }) => !isAcknowledged(state)));
  if (report) await backend.acknowledge(report);
}

async function endSignIn({ backend, senderId }: Voyage) {
  const userId = senderId();
  if (userId) await backend.endSignIns(userId);
}

const STEPS: [weight: number, step: (voyage: Voyage) => unknown][] = [
  [12, beginReport],
  [14, editReport],
  [4, deleteReport],
  [4, adoptReports],
  [4, acknowledgeOne],
  [4, changeWeather],
  [1, endSignIn],
  [10, ({ clock, dice }) => clock.advance(dice.below(15 * SECOND_MS))],
  [3, ({ clock, dice }) => clock.advance(dice.below(12 * MINUTE_MS))],
  [8, ({ killAfter, dice }) => killAfter(dice.below(80))],
  [2, ({ device }) => device.network.reconnect()],
  [
    5,
    ({ attempt, dice, people }) =>
      attempt(({ session }) => session.register(registrationOf(dice.pick(people)!))),
  ],
  [1, ({ attempt }) => attempt(({ session }) => session.signOut())],
  // Not waited for, so that its answer crosses whatever happens next.
  [4, ({ attempt }) => attempt(async ({ reports }) => void reports.refresh('all').catch(() => {}))],
];

async function comeAshore(voyage: Voyage) {
  const { ask, clock, link, people, relaunch } = voyage;
  await relaunch();
  await clock.advance(voyage.dice.below(5 * MINUTE_MS));
  // Nothing tells the phone that the link is back.
  link.heal();
  await clock.advance(HOUR_MS / 4);
  const { unsent, needSignIn, photosLeft, deletions } = await ask(async ({ queue }) =>
    queue.getState(),
  );
  const left = unsent - needSignIn + photosLeft + deletions;
  assert.ok(left === 0 || !voyage.senderId(), 'stuck: the queue did not drain by itself');

  for (const name of people) {
    await ask(({ session }) => session.register(registrationOf(name)));
    await adoptReports(voyage);
    await clock.advance(MINUTE_MS);
    await ask(({ reports }) => reports.refresh('all'));
    // A refresh can reveal an earlier revision that arrived after a refusal, and start its uploads.
    const { refused: refusedCount } = await ask(async ({ queue }) => queue.getState());
    if (refusedCount > 0) await clock.advance(MINUTE_MS);
    await checkAtSea(voyage);
    await checkAccount(voyage);
  }
  await relaunch();
  await clock.advance(MINUTE_MS);
  await checkServer(voyage);
  await checkFiles(voyage);
}

/** One random voyage. Throws, naming the seed, if the queue breaks a promise. */
export async function simulate(seed: number, backend: Backend, sabotage?: Sabotage) {
  const voyage = await beginVoyage(seed, backend, sabotage);
  try {
    await voyage.ask(({ session }) => session.register(registrationOf(voyage.people[0]!)));
    changeWeather(voyage);
    for (let step = 0; step < STEPS_PER_RUN; step += 1) {
      await voyage.dice.weighted(STEPS)(voyage);
      await checkAtSea(voyage);
    }
    await comeAshore(voyage);
  } catch (cause) {
    throw new Error(`Seed ${seed}: ${(cause as Error).message}`, { cause });
  } finally {
    await voyage.end();
  }
  const wishes = [...voyage.wishes.values()];
  return {
    reports: wishes.length,
    submits: wishes.flatMap(({ submitted }) => submitted).length,
    deletes: wishes.filter(({ deleted }) => deleted).length,
    kills: voyage.killCount(),
    requests: voyage.link.log.length,
  };
}
