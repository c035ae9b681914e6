import { MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import {
  arrives,
  hangs,
  isAnswered,
  isCutAt,
  isLost,
  isReset,
  losesAnswer,
  meetsLoginPage,
  type Fate,
} from '../link/scripted-link';
import type { SimulationRun } from './simulation-run';

/** Gives each request a random one of the faults of a link at sea. */
export function createFaultyLink(run: SimulationRun): Fate {
  const { clock, random } = run;

  /** Resolves to false if a restore came first: it stops the server, so no request outlives it. */
  async function waitUpTo(maxDelayMs: number) {
    const { restores } = run.counts;
    await clock.sleep(random.nextInt(maxDelayMs));
    return restores === run.counts.restores;
  }
  const isSlow: Fate = async (passage) => {
    if (!(await waitUpTo(12 * SECOND_MS))) return isReset(passage);
    return passage.deliver().finally(() => waitUpTo(12 * SECOND_MS));
  };
  const arrivesAfterFailing: Fate = (passage) => {
    void waitUpTo(5 * MINUTE_MS).then((isAlive) => isAlive && passage.deliver());
    return isReset(passage);
  };
  const failsAfterCommitting: Fate = (passage) =>
    passage.deliver().then(() => isAnswered(502)(passage));
  const arrivesTwice: Fate = async ({ deliver }) => (await Promise.all([deliver(), deliver()]))[1];

  return (passage) =>
    random.pickWeighted([
      [6, arrives],
      [6, isSlow],
      [2, isLost],
      [3, losesAnswer],
      [passage.request.method === 'patch' ? 8 : 0, isCutAt(random.nextInt(100) / 100)],
      [2, arrivesAfterFailing],
      [1, arrivesTwice],
      [1, hangs],
      [1, isAnswered(500)],
      [1, failsAfterCommitting],
      [1, isAnswered(429, undefined, { 'retry-after': '90' })],
      [1, meetsLoginPage],
    ])(passage);
}
