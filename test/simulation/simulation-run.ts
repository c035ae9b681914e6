import type { ReportForm } from '@tidecall/app/src/models/form/report-form';
import type { UpdateDraft } from '@tidecall/app/src/models/form/update-form';
import type { ReportIdentity } from '@tidecall/app/src/models/report/stored-report';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tidecall/core/time';
import { registrationOf } from '../queue/world';
import type { Backend } from './backend';
import { createSeededRandom } from './seeded-random';
import { startSimulatedPhone, type PlantedFault, type SimulatedPhone } from './simulated-phone';

export const CLOCK_SKEWS_MS = [16 * MINUTE_MS, 5 * HOUR_MS, -2 * DAY_MS, -40 * DAY_MS];

/** What the user did with a report, recorded independently of the engine. */
export interface ExpectedReport extends ReportIdentity {
  ownerId: string | null;
  /** The true time at which it was seen. */
  observedAt: number;
  form: ReportForm;
  /** Each form that Submit accepted on the first phone, oldest first. Their notes are unique. */
  submittedForms: ReportForm[];
  /** Each count that the second phone submitted. The first phone never edits the count. */
  counts: number[];
  updates: (UpdateDraft & { phone: SimulatedPhone })[];
  deleted: boolean;
}

export type SimulationRun = Awaited<ReturnType<typeof startSimulationRun>>;

/** Two users share the first phone. The first of them may also have a second phone. */
export async function startSimulationRun(seed: number, backend: Backend, fault: PlantedFault) {
  const random = createSeededRandom(seed);
  const userNames = [`mei${seed}`, `kit${seed}`];
  const signIn = (phone: SimulatedPhone, userName: string) =>
    phone.runAction(({ session }) => session.register(registrationOf(userName)));

  const phone = await startSimulatedPhone(backend, random, fault);
  if (random.isOneIn(3)) phone.clockState.skewMs = random.pickItem(CLOCK_SKEWS_MS);
  await signIn(phone, userNames[1]);
  await signIn(phone, userNames[0]);
  const secondPhone = random.isOneIn(2) ? await startSimulatedPhone(backend, random, fault) : null;
  if (secondPhone) await signIn(secondPhone, userNames[0]);

  return {
    backend,
    clock: backend.clock,
    random,
    userNames,
    signIn,
    phone,
    secondPhone,
    phones: secondPhone ? [phone, secondPhone] : [phone],
    /** Undefined in a run with no restore. Only such a run edits on both phones: see docs/queue.md. */
    restoreBackup: random.isOneIn(3) ? backend.takeBackup?.() : undefined,
    expectedReports: new Map<string, ExpectedReport>(),
    /** Reports that were deleted before a restore, which may have brought them back. */
    untrackedIds: new Set<string>(),
    /** Each photo's full-size file, by the photo's longitude, which is unique in the run. */
    photoBytes: new Map<number, Uint8Array>(),
    counts: { suspensions: 0, clockChanges: 0, restores: 0, endedSessions: 0 },
  };
}

export function listVisibleReports({ expectedReports, phone }: SimulationRun): ExpectedReport[] {
  const viewerId = phone.getSession().user?.id;
  return [...expectedReports.values()].filter(
    ({ deleted, ownerId }) => !deleted && (ownerId === null || ownerId === viewerId),
  );
}
