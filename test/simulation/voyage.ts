import { getSenderId } from '@tidecall/app/src/models/session-state';
import type { ReportForm } from '@tidecall/app/src/models/form/report-form';
import type { ReportIdentity } from '@tidecall/app/src/models/report/stored-report';
import { openEngine, type Engine } from '@tidecall/app/src/engine/create-engine';
import type { EngineDevice } from '@tidecall/app/src/services/device-services';
import { scriptedLink } from '../link/scripted-link';
import { createNodeDevice } from '../support/node-device';
import type { Backend } from './backend';
import { seededDice } from './dice';
import { mortalDevice } from './mortal-device';

/** What the person did with a report, kept apart from anything that the engine believes. */
export interface Wish extends ReportIdentity {
  ownerId: string | null;
  form: ReportForm;
  /** Each form that Submit accepted, oldest first. No two have the same notes. */
  submitted: ReportForm[];
  deleted: boolean;
}

/** Breaks the phone from outside the source, to show that the checks notice. */
export type Sabotage = (device: EngineDevice) => EngineDevice;

export type Voyage = Awaited<ReturnType<typeof beginVoyage>>;

/** One phone through many launches, and the record of what its people asked of it. */
export async function beginVoyage(seed: number, backend: Backend, sabotage?: Sabotage) {
  const { clock, apiUrl } = backend;
  const dice = seededDice(seed);
  const link = scriptedLink(clock, backend.serve);
  const device = createNodeDevice({ apiUrl, clock, random: dice, httpAdapter: link.adapter });
  let life: ReturnType<typeof mortalDevice> | undefined;
  let engine: Engine;
  let launches = 0;

  /** Lets time pass until the action ends or the app dies. Failing on the link is no fault. */
  async function attempt<Result>(action: (engine: Engine) => Promise<Result>) {
    let ending: PromiseSettledResult<Result> | undefined;
    void Promise.allSettled([action(engine)]).then(([settled]) => (ending = settled));
    await clock.advance();
    for (let ms = 50; !ending && !life?.isDead(); ms *= 2) await clock.advance(ms);
    if (ending?.status === 'rejected' && ending.reason.name !== 'ApiError') throw ending.reason;
    return ending?.status === 'fulfilled' ? ending : undefined;
  }

  async function relaunch() {
    life?.killAfter(0);
    await clock.advance();
    const next = mortalDevice(sabotage?.(device) ?? device, clock, dice);
    life = next;
    launches += 1;
    engine = (await attempt(() => openEngine(next.device)))!.value;
    engine.queue.start();
  }

  await relaunch();
  return {
    backend,
    clock,
    device,
    dice,
    link,
    people: [`mei${seed}`, `kit${seed}`],
    wishes: new Map<string, Wish>(),
    attempt,
    relaunch,
    /** Asks the app, opening it again as often as it dies. */
    async ask<Result>(question: (engine: Engine) => Promise<Result>): Promise<Result> {
      for (;;) {
        if (life?.isDead()) await relaunch();
        const answer = await attempt(question);
        if (life?.isDead()) continue;
        if (!answer) throw new Error('A call failed on a healed link');
        return answer.value;
      }
    },
    killAfter: (moments: number) => life?.killAfter(moments),
    killCount: () => launches - 1,
    viewerId: () => engine.session.getState().user?.id ?? null,
    senderId: () => getSenderId(engine.session.getState()),
    async end() {
      life?.killAfter(0);
      await clock.advance();
      await (await device.openDatabase()).close();
    },
  };
}
