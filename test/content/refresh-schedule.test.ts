import { scheduleRefreshes } from '@tidecall/app/src/engine/content/refresh-schedule';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@tidecall/core/time';
import { expect, it } from 'vitest';
import { manualClock } from '../support/manual-clock';
import { createNodeDevice } from '../support/node-device';

function start(attempt) {
  const clock = manualClock(0);
  const device = createNodeDevice({ clock });
  const times = [];
  const stop = scheduleRefreshes(() => attempt(times.push(clock.now()), clock), device);
  return { clock, network: device.network, times, stop };
}

it('tries again five minutes after a failure and an hour after a success, until stopped', async () => {
  const { clock, times, stop } = start((turn) =>
    turn === 1 ? Promise.reject(new Error()) : Promise.resolve(),
  );
  await clock.advance(2 * HOUR_MS);
  stop();
  await clock.advance(DAY_MS);
  expect(times.map((time) => (time - SECOND_MS) / MINUTE_MS)).toEqual([0, 5, 65]);
});

it('refreshes when signal returns, even as a request from before it fails', async () => {
  const { clock, network, times, stop } = start((_turn, clock) =>
    clock.sleep(9.5 * SECOND_MS).then(() => Promise.reject(new Error())),
  );
  await clock.advance(10 * SECOND_MS);
  network.reconnect();
  await clock.advance(2 * SECOND_MS);
  stop();
  network.reconnect();
  await clock.advance(DAY_MS);
  expect(times).toEqual([SECOND_MS, 11 * SECOND_MS]);
});
