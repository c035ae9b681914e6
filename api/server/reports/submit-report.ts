import { randomBytes } from 'node:crypto';
import type { Report } from '@tidecall/core/reports/answer-schemas';
import { makeRefCode } from '@tidecall/core/reports/ref-code';
import type { Submission } from '@tidecall/core/reports/request-schemas';
import { planSubmission } from '@tidecall/core/reports/revision-rules';
import { speciesEverExisted } from '../content/known-species';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { asUser, lockReport } from '../db/locks';
import { ApiError, invalid } from '../http/api-error';
import type { Caller } from '../middleware/authenticate';
import { tidyPhotos } from '../photos/tidy-photos';
import { findOwnReport, readReport } from './read-report';
import { reviseReport } from './revise-report';
import { storeNewReports } from './store-new-reports';

async function applySubmission(trx: Database, userId: string, sent: Submission, now: Date) {
  await lockReport(trx, sent.id);
  const stored = await findOwnReport(trx, userId, sent.id);
  if (stored === 'deleted') throw new ApiError('report_deleted');

  const revision = stored && {
    ...stored,
    observedAt: stored.observedAt.toISOString(),
    observedAtAsSent: stored.observedAtAsSent.toISOString(),
  };
  const plan = planSubmission(revision, sent, now);
  if (plan.action === 'too_late') throw new ApiError('already_acknowledged');
  if (plan.action === 'bad_time') throw invalid({ observedAt: plan.reason });
  if (plan.action === 'repeat') return plan.action;

  if (stored) {
    await reviseReport(trx, stored, sent, { ...plan, now });
  } else {
    // Under the locks, only a taken code can stop it.
    const newcomer = { userId, sent, observedAt: plan.observedAt, now };
    while ((await storeNewReports(trx, [newcomer])).includes(undefined)) {
      newcomer.sent = { ...sent, refCode: makeRefCode(randomBytes) };
    }
  }
  return plan.action;
}

export async function submitReport(
  context: ServerContext,
  caller: Caller,
  sent: Submission,
): Promise<{ created: boolean; report: Report }> {
  const { db } = context;
  const { userId } = caller;
  const now = context.clock();
  if (sent.speciesId !== null && !(await speciesEverExisted(db, sent.speciesId))) {
    throw invalid({ speciesId: 'unknown_species' });
  }

  // Nearly every submission is new, and its alert is waiting: try that before looking anything up.
  const ifNew = planSubmission(undefined, sent, now);
  if (ifNew.action === 'create') {
    const report = await context.storeIfNew({ userId, sent, observedAt: ifNew.observedAt, now });
    if (report) return { created: true, report };
  }

  const { action, report } = await asUser(db, userId, async (trx) => ({
    action: await applySubmission(trx, userId, sent, now),
    report: await readReport(trx, caller, sent.id),
  }));
  if (action === 'revise') await tidyPhotos(context, sent.id);
  return { created: action === 'create', report };
}
