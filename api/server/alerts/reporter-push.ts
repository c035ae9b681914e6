import { uuidString } from '@tidecall/core/base-schemas';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { LOW_PRIORITY, defineJob, enqueue, type JobRequest } from '../jobs/job';
import { findReport } from '../reports/sql/reports';
import { findPushRecipient } from './recipients';
import type { ReportSnapshot } from './summary';
import { wordReporterPush } from './wording';

/** 240 attempts last about an hour. */
const JOB_OPTIONS = { priority: LOW_PRIORITY, maxAttempts: 240 };

const payloadSchema = v.object({ userId: uuidString, channel: v.string(), reportId: uuidString });
type Payload = v.InferOutput<typeof payloadSchema>;

async function pushToReporter(payload: Payload, context: ServerContext): Promise<void> {
  const { userId, reportId } = payload;
  const report = await findReport(context.db, reportId);
  const reporter = await findPushRecipient(context, userId);
  const channel = reporter?.channels.find(({ id }) => id === payload.channel);
  if (report?.userId !== userId || !reporter || !channel) return;

  const outcome = await channel.send({ push: wordReporterPush(report, reporter.language) });
  if (outcome.result === 'deferred') {
    await enqueue(context.db, createPushJob(payload, outcome.retryAfterMs));
  }
}

const reporterPushJob = defineJob('push_to_reporter', payloadSchema, pushToReporter, 'push');

function createPushJob(payload: Payload, delayMs = 0): JobRequest {
  return reporterPushJob.with(payload, { ...JOB_OPTIONS, delayMs });
}

/** Returns true for the first caller that gives this `messageAt`, or a later one. */
async function claimNotification(trx: Database, reportId: string, messageAt: Date) {
  const claimed = await trx
    .insertInto('reporterNotifications')
    .values({ reportId, messageAt })
    .onConflict((conflict) =>
      conflict
        .column('reportId')
        .doUpdateSet({ messageAt })
        .where('reporterNotifications.messageAt', '<', messageAt),
    )
    .returning('reportId')
    .execute();
  return claimed.length > 0;
}

/** Queues a push to each of the reporter's devices, unless they were told of `messageAt` before. */
const notifyReporterJob = defineJob(
  'notify_reporter',
  v.object({ reportId: uuidString, messageAt: v.pipe(v.string(), v.toDate()) }),
  async ({ reportId, messageAt }, context) => {
    const userId = (await findReport(context.db, reportId))?.userId;
    if (!userId) return;
    const channels = (await findPushRecipient(context, userId))?.channels ?? [];
    const jobs = channels.map(({ id: channel }) => createPushJob({ userId, channel, reportId }));
    await context.db.transaction().execute(async (trx) => {
      if (await claimNotification(trx, reportId, messageAt)) await enqueue(trx, ...jobs);
    });
  },
);

export const REPORTER_PUSH_JOBS = [notifyReporterJob, reporterPushJob];

export function notifyReporters(db: Database, reports: ReportSnapshot[]): Promise<void> {
  const jobs = reports.flatMap(({ summary, latestMessageAt: messageAt }) =>
    messageAt ? notifyReporterJob.with({ reportId: summary.id, messageAt }, JOB_OPTIONS) : [],
  );
  return enqueue(db, ...jobs);
}
