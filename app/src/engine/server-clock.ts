import { finiteNumber } from '@tidecall/core/base-schemas';
import { MINUTE_MS } from '@tidecall/core/time';
import * as v from 'valibot';
import type { ClockReading } from '../models/report/stored-report';
import { CLOCK_TOLERANCE_MS, type ClockSample } from '../models/report/time-correction';
import type { Transport } from '../services/api/transport';
import type { Preferences } from '../services/database/preferences';
import type { EngineDevice } from '../services/device-services';

const SAVED_SAMPLE = {
  key: 'clock.sample',
  schema: v.object({ serverTime: finiteNumber, offsetMs: finiteNumber }),
};
const SAVE_INTERVAL_MS = 5 * MINUTE_MS;

/** Relates the phone's clock to the server's, from the `Date` header of each response. */
export interface ServerClock {
  /** The latest sample of this launch. */
  getSample(): ClockSample | null;
  /** The best estimate of the true time. */
  getTime(): number;
  takeReading(): ClockReading;
}

export function createServerClock(
  { clock, random }: Pick<EngineDevice, 'clock' | 'random'>,
  transport: Pick<Transport, 'onResponse'>,
  preferences: Preferences,
): ServerClock {
  const launchId = random.uuid();
  const launchUptime = clock.getUptime();
  const readClocks = () => ({
    launchId,
    deviceTime: clock.now(),
    uptime: clock.getUptime() - launchUptime,
  });
  let sample: ClockSample | null = null;
  let saved = preferences.get(SAVED_SAMPLE);

  transport.onResponse(({ clockOffsetMs: offsetMs }) => {
    if (offsetMs === null) return;
    const serverTime = clock.now() + offsetMs;
    sample = { ...readClocks(), serverTime };
    const isSavedCurrent =
      saved &&
      serverTime - saved.serverTime < SAVE_INTERVAL_MS &&
      Math.abs(offsetMs - saved.offsetMs) < CLOCK_TOLERANCE_MS;
    if (isSavedCurrent) return;
    saved = { serverTime, offsetMs };
    // On a full disk, the next launch starts from an older sample.
    preferences.set(SAVED_SAMPLE, saved).catch(() => undefined);
  });

  const getOffsetMs = () =>
    sample ? sample.serverTime - sample.deviceTime : (saved?.offsetMs ?? 0);

  function getEarliestTime(uptime: number): number | null {
    if (sample) return sample.serverTime + uptime - sample.uptime;
    return saved ? saved.serverTime + uptime : null;
  }

  return {
    getSample: () => sample,
    getTime: () => clock.now() + (Math.abs(getOffsetMs()) > CLOCK_TOLERANCE_MS ? getOffsetMs() : 0),
    takeReading() {
      const clocks = readClocks();
      return {
        ...clocks,
        offsetMs: getOffsetMs(),
        isOffsetFromSameLaunch: sample !== null,
        earliestTime: getEarliestTime(clocks.uptime),
      };
    },
  };
}
