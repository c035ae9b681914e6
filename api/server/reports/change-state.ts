import { randomUUID } from 'node:crypto';
import type { ReviewerReport } from '@tidecall/core/reports/answer-schemas';
import type { StateMove } from '@tidecall/core/reports/request-schemas';
import { becomesSubmitted } from '@tidecall/core/reports/revision-rules';
import {
  planReviewerMove,
  planStepsTo,
  SUBMISSION_STEP,
  type PlannedStep,
} from '@tidecall/core/reports/state-machine';
import { enqueueAlertCheck } from '../alerts/alert-check';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { asUser } from '../db/locks';
import { ApiError, createValidationError } from '../http/api-error';
import { readStoredReport, requireReport } from './read-report';
import { serialiseForReviewer } from './serialise-report';
import { insertStateChanges } from './sql/history';
import { listStoredLevels } from './sql/photos';
import { lockLinkedReports, updateReports, type StoredReport } from './sql/reports';

type OwnedReport = Pick<StoredReport, 'id' | 'userId'>;

/**
 * The only way that a stored report's state changes, so its history is always complete. The step to
 * `submitted` is the reporter's, even when an acknowledgement by `actorId` causes it.
 */
export async function applySteps(
  trx: Database,
  report: OwnedReport,
  steps: (PlannedStep & Partial<Pick<StateMove, 'id' | 'note'>>)[],
  { actorId, at }: { actorId: string | null; at: Date },
): Promise<void> {
  const state = steps.at(-1)?.to;
  if (!state) return;
  const rows = steps.map(({ id = randomUUID(), note, ...step }) => ({
    ...step,
    id,
    reportId: report.id,
    byUserId: step.to === SUBMISSION_STEP.to ? report.userId : actorId,
    note: note || null,
    at,
  }));
  await insertStateChanges(trx, rows);
  await updateReports(trx, [report.id], { state, updatedAt: at });
}

/** Call with the report locked, after its photos or their list changed. It also sets `updatedAt`. */
export async function submitIfComplete(
  trx: Database,
  report: OwnedReport & Pick<StoredReport, 'state'>,
  at: Date,
): Promise<void> {
  if (becomesSubmitted(report.state, await listStoredLevels(trx, report.id))) {
    const steps = planStepsTo(report.state, SUBMISSION_STEP.to);
    await applySteps(trx, report, steps, { actorId: report.userId, at });
  } else {
    await updateReports(trx, [report.id], { updatedAt: at });
  }
}

/** Moves the report and every report linked to it. Only `reportId` gets the note. */
export function moveState(
  { db, clock }: ServerContext,
  reviewerId: string,
  reportId: string,
  move: StateMove,
): Promise<ReviewerReport> {
  return asUser(db, reviewerId, async (trx) => {
    const members = await lockLinkedReports(trx, [reportId]);
    const report = requireReport(members, reportId);
    if (report.history.some(({ id }) => id === move.id)) return serialiseForReviewer(report);

    const plan = planReviewerMove(report.state, move, { hasOutcome: report.outcome !== null });
    if (!plan.ok) {
      throw plan.reason === 'illegal'
        ? createValidationError(
            { to: 'invalid' },
            { from: move.from, to: move.to, outcome: report.outcome },
          )
        : new ApiError('state_out_of_date', { values: { from: move.from, state: report.state } });
    }

    const change = { actorId: reviewerId, at: clock() };
    const steps = plan.steps.map((step) =>
      step.to === move.to ? { ...step, id: move.id, note: move.note } : step,
    );
    for (const member of members) {
      const memberSteps = member === report ? steps : planStepsTo(member.state, move.to);
      await applySteps(trx, member, memberSteps, change);
    }
    await enqueueAlertCheck(
      trx,
      members.map(({ id }) => id),
    );
    return serialiseForReviewer(await readStoredReport(trx, reportId));
  });
}
