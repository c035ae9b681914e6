import { MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import {
  arrives,
  hangs,
  isAnswered,
  isLost,
  losesAnswer,
  meetsLoginPage,
  type Fate,
} from '../link/scripted-link';
import type { ManualClock } from '../support/manual-clock';
import type { Dice } from './dice';

/** Deals each request one of the things that a link at sea does to it. */
export function roughWeather(clock: ManualClock, dice: Dice): Fate {
  const dawdle = (mostMs: number) => clock.sleep(dice.below(mostMs));
  const isSlow: Fate = async ({ deliver }) => {
    await dawdle(12 * SECOND_MS);
    return deliver().finally(() => dawdle(12 * SECOND_MS));
  };
  const arrivesLongAfterFailing: Fate = (passage) => {
    void dawdle(5 * MINUTE_MS).then(passage.deliver);
    return isLost(passage);
  };
  const failsAfterCommitting: Fate = (passage) =>
    passage.deliver().then(() => isAnswered(502)(passage));
  const arrivesTwice: Fate = async ({ deliver }) => (await Promise.all([deliver(), deliver()]))[1];

  return (passage) =>
    dice.weighted([
      [6, arrives],
      [6, isSlow],
      [2, isLost],
      [3, losesAnswer],
      [2, arrivesLongAfterFailing],
      [1, arrivesTwice],
      [1, hangs],
      [1, isAnswered(500)],
      [1, failsAfterCommitting],
      [1, isAnswered(429, undefined, { 'retry-after': '90' })],
      [1, meetsLoginPage],
    ])(passage);
}
