import type { EngineDevice } from '@tidecall/app/src/services/device-services';
import type { ManualClock } from '../support/manual-clock';
import type { Dice } from './dice';

const forever = () => new Promise<never>(() => undefined);

/**
 * One launch of the app. Every await of the engine ends in one of the device's calls, so a kill
 * just before or just after one of them is a kill at any await. Some calls dawdle, to vary the order.
 */
export function mortalDevice(device: EngineDevice, clock: ManualClock, dice: Dice) {
  let momentsLeft = Infinity;
  const isDead = () => momentsLeft <= 0;
  const dies = () => (momentsLeft -= 1) <= 0;

  function mortal(call: (...inputs: any[]) => Promise<any>) {
    return async (...inputs: unknown[]) => {
      if (dice.oneIn(25)) await clock.sleep(dice.below(200));
      if (dies()) await forever();
      return call(...inputs).finally(() => (dies() ? forever() : undefined));
    };
  }
  const allMortal = <Calls extends object>(calls: Calls) =>
    Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, mortal(call)])) as Calls;

  const launch: EngineDevice = {
    ...device,
    openDatabase: async () => allMortal(await device.openDatabase()),
    tokens: allMortal(device.tokens),
    files: allMortal(device.files),
    httpAdapter: mortal(device.httpAdapter as () => Promise<unknown>),
    clock: {
      now: clock.now,
      getUptime: clock.getUptime,
      after: (ms, task) => clock.after(ms, () => isDead() || task()),
    },
  };
  return {
    device: launch,
    isDead,
    killAfter: (moments: number) => void (momentsLeft = Math.min(momentsLeft, moments)),
  };
}
