import { randomUUID } from 'node:crypto';
import type { Report, StateChange } from '@tidecall/core/reports/answer-schemas';
import type { StateMove } from '@tidecall/core/reports/request-schemas';
import { becomesSubmitted } from '@tidecall/core/reports/revision-rules';
import { planReviewerMove, SUBMISSION_STEP } from '@tidecall/core/reports/state-machine';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { asUser, lockReport } from '../db/locks';
import { ApiError, invalid } from '../http/api-error';
import type { Caller } from '../middleware/authenticate';
import { readReport, type StoredReport } from './read-report';

type Entry = Pick<StateChange, 'from' | 'to' | 'byUserId'> & { id?: string; note?: string | null };

/** The only way that a stored report's state changes, so its history is always complete. */
async function takeSteps(trx: Database, reportId: string, entries: Entry[], at: Date) {
  await trx
    .insertInto('stateChanges')
    .values(entries.map((entry) => ({ id: randomUUID(), ...entry, reportId, at })))
    .execute();
  await trx
    .updateTable('reports')
    .set({ state: entries.at(-1)?.to, updatedAt: at })
    .where('id', '=', reportId)
    .execute();
}

/** Call with the report locked, after its photos or their list changed. */
export async function submitIfComplete(trx: Database, report: StoredReport, at: Date) {
  const photos = await trx
    .selectFrom('reportPhotos')
    .select('stored')
    .where('reportId', '=', report.id)
    .execute();
  if (!becomesSubmitted(report.state, photos)) return;
  await takeSteps(trx, report.id, [{ ...SUBMISSION_STEP, byUserId: report.userId }], at);
}

export function moveState(
  { db, clock }: ServerContext,
  reviewer: Caller,
  reportId: string,
  move: StateMove,
): Promise<Report> {
  return asUser(db, reviewer.userId, async (trx) => {
    await lockReport(trx, reportId);
    // Deleting an account locks its reports by their rows, as there may be thousands.
    await trx.selectFrom('reports').select('id').where('id', '=', reportId).forUpdate().execute();
    const report = await readReport(trx, reviewer, reportId);
    if (report.history.some(({ id }) => id === move.id)) return report;

    const plan = planReviewerMove(report.state, move);
    if (!plan.ok) {
      throw plan.reason === 'illegal'
        ? invalid({ to: 'invalid' })
        : new ApiError('state_out_of_date');
    }
    const entries = plan.steps.map((step) => ({
      ...step,
      ...(step.to === move.to && { id: move.id, note: move.note || null }),
      byUserId: reviewer.userId,
    }));
    await takeSteps(trx, reportId, entries, clock());
    return readReport(trx, reviewer, reportId);
  });
}
