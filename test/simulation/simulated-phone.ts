import { startBackgroundSending } from '@tidecall/app/src/engine/background/background-sending';
import { openEngine, type Engine } from '@tidecall/app/src/engine/create-engine';
import { getSenderId } from '@tidecall/app/src/models/session-state';
import { MINUTE_MS } from '@tidecall/core/time';
import { scriptedLink } from '../link/scripted-link';
import { toHttpRequest } from '../support/fake-background';
import { createNodeDevice, type NodeDevice } from '../support/node-device';
import type { Backend } from './backend';
import type { SeededRandom } from './seeded-random';
import { createSimulatedProcess } from './simulated-process';

/** Breaks the phone from outside the source, to show that the checks detect it. */
export interface PlantedFault {
  wrapDevice?(device: NodeDevice): NodeDevice;
  patchEngine?(engine: Engine): void;
}

export type SimulatedPhone = Awaited<ReturnType<typeof startSimulatedPhone>>;

const NO_WARNING = { schedule: () => undefined, cancel: () => undefined };
const LONGEST_RUN_TIME_MS = 4 * MINUTE_MS;

/** A failure of the link, or a write to a report that the other phone has just deleted. */
const isExpectedError = (error: Error) =>
  error.name === 'ApiError' || /is deleted/.test(error.message);

/** One phone, through many launches. */
export async function startSimulatedPhone(
  backend: Backend,
  random: SeededRandom,
  fault: PlantedFault,
) {
  const { clock, apiUrl } = backend;
  const platform = random.pickItem(['ios', 'android'] as const);
  const link = scriptedLink(clock, backend.serve);
  const clockState = { skewMs: 0, sleptMs: 0 };
  const deviceClock = {
    after: clock.after,
    now: () => clock.now() + clockState.skewMs,
    getUptime: () => clock.getUptime() - clockState.sleptMs,
  };
  const device = createNodeDevice({
    apiUrl,
    clock: deviceClock,
    random,
    httpAdapter: link.adapter,
  });
  let appProcess: ReturnType<typeof createSimulatedProcess> | undefined;
  let engine: Engine;
  let launchCount = 0;

  /** Advances the clock until `action` settles or the app is killed. Undefined unless it succeeded. */
  async function tryAction<Result>(action: (engine: Engine) => Promise<Result>) {
    let outcome: PromiseSettledResult<Result> | undefined;
    void Promise.allSettled([action(engine)]).then(([settled]) => (outcome = settled));
    await clock.advance();
    for (let ms = 50; !outcome && !appProcess?.isKilled(); ms *= 2) await clock.advance(ms);
    if (outcome?.status === 'rejected' && !isExpectedError(outcome.reason)) throw outcome.reason;
    return outcome?.status === 'fulfilled' ? outcome : undefined;
  }

  async function relaunch() {
    appProcess?.killAfter(0);
    await clock.advance();
    const launchDevice = fault.wrapDevice?.(device) ?? device;
    const next = createSimulatedProcess(launchDevice, platform, { clock, random });
    appProcess = next;
    launchCount += 1;
    engine = (await tryAction(() => openEngine(next.device)))!.value;
    fault.patchEngine?.(engine);
    engine.queue.start();
    startBackgroundSending(engine, next.device, NO_WARNING);
  }

  /** iOS sends what it was handed, in any order, and may or may not wake the app for the response. */
  async function sendHeldUploads() {
    const heldUploads = appProcess!.system.listHeldUploads();
    if (random.isOneIn(2)) heldUploads.reverse();
    for (const { request, finish } of heldUploads.filter(() => !random.isOneIn(3))) {
      const { status } = await clock.during(
        backend.serve(await toHttpRequest(request, device.files)),
      );
      if (random.isOneIn(2)) finish(status);
    }
  }

  await relaunch();
  return {
    clockState,
    device,
    link,
    tryAction,
    relaunch,
    /** Runs `action` to its end, relaunching the app as often as it is killed. */
    async runAction<Result>(action: (engine: Engine) => Promise<Result>): Promise<Result> {
      for (;;) {
        if (appProcess?.isKilled()) await relaunch();
        const outcome = await tryAction(action);
        if (appProcess?.isKilled()) continue;
        if (!outcome) throw new Error('signed out: a call failed on a working link');
        return outcome.value;
      }
    },
    /** Leaves the app until it is frozen and the phone has slept, which stops its uptime. */
    async suspend() {
      const { system } = appProcess!;
      system.setForeground(false);
      await clock.advance(random.nextInt(2 * LONGEST_RUN_TIME_MS));
      if (!system.hasRunTime()) {
        const sleepMs = random.nextInt(20 * MINUTE_MS);
        await clock.advance(sleepMs);
        clockState.sleptMs += sleepMs;
      }
      await sendHeldUploads();
      await clock.advance(random.nextInt(MINUTE_MS));
      system.setForeground(true);
      engine.queue.wake();
    },
    killAfter: (killPointCount: number) => appProcess?.killAfter(killPointCount),
    getKillCount: () => launchCount - 1,
    getSession: () => engine.session.getState(),
    getSenderId: () => getSenderId(engine.session.getState()),
    async close() {
      appProcess?.killAfter(0);
      await clock.advance();
      await (await device.openDatabase()).close();
    },
  };
}
