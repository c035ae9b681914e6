import type { NodeDevice } from '../support/node-device';
import { createFakeOperatingSystem } from '../support/fake-background';
import type { ManualClock } from '../support/manual-clock';
import type { SeededRandom } from './seeded-random';

const hangForever = () => new Promise<never>(() => undefined);

/**
 * One launch of the app. Every await of the engine ends in one of the device's calls, so a kill
 * just before or just after one of them is a kill at any await. Random delays vary their order.
 */
export function createSimulatedProcess(
  device: NodeDevice,
  platform: 'ios' | 'android',
  { clock, random }: { clock: ManualClock; random: SeededRandom },
) {
  const system = createFakeOperatingSystem(platform, device.clock);
  let remainingKillPoints = Infinity;
  const isKilled = () => remainingKillPoints <= 0;
  const passKillPoint = () => ((remainingKillPoints -= 1) <= 0 ? hangForever() : undefined);

  function makeKillable(call: (...inputs: any[]) => Promise<any>) {
    return async (...inputs: unknown[]) => {
      if (random.isOneIn(25)) await clock.sleep(random.nextInt(200));
      await passKillPoint();
      return call(...inputs).finally(passKillPoint);
    };
  }
  const makeAllKillable = (calls: object): any =>
    Object.fromEntries(Object.entries(calls).map(([name, call]) => [name, makeKillable(call)]));

  return {
    device: {
      ...device,
      background: system.background,
      openDatabase: async () => makeAllKillable(await device.openDatabase()),
      tokens: makeAllKillable(device.tokens),
      files: makeAllKillable(device.files),
      httpAdapter: makeKillable(system.wrapAdapter(device.httpAdapter)),
      clock: {
        ...system.clock,
        after: (delayMs, task) => system.clock.after(delayMs, () => isKilled() || task()),
      },
    },
    system,
    isKilled,
    killAfter(killPointCount: number) {
      remainingKillPoints = Math.min(remainingKillPoints, killPointCount);
    },
  };
}
