import { z } from 'zod';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { defineJob, enqueue, type JobRequest } from '../jobs/job';
import { findReport, type StoredReport } from '../reports/sql/reports';
import { findPushRecipient } from './recipients';
import { wordReporterPush } from './wording';

/** It runs after reviewers' alerts, and is retried for about an hour. */
const JOB_OPTIONS = { priority: 10, maxAttempts: 240 };

const payloadSchema = z.object({ userId: z.uuid(), channel: z.string(), reportId: z.uuid() });
type Payload = z.infer<typeof payloadSchema>;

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

export const reporterPushJob = defineJob('push_to_reporter', payloadSchema, pushToReporter, 'push');

function createPushJob(payload: Payload, delayMs = 0): JobRequest {
  return reporterPushJob.with(payload, { ...JOB_OPTIONS, delayMs });
}

function findLatestMessageTime({ entries, history }: StoredReport): Date | undefined {
  const times = [
    ...entries.filter(({ kind }) => kind === 'message'),
    ...history.filter(({ note }) => note),
  ].map(({ at }) => new Date(at).getTime());
  return times.length > 0 ? new Date(Math.max(...times)) : undefined;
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

/** Queues a push to each of the reporter's devices if the report has a new message or state note. */
export async function notifyReporter(context: ServerContext, reportId: string): Promise<void> {
  const report = await findReport(context.db, reportId);
  const userId = report?.userId;
  const messageAt = report && findLatestMessageTime(report);
  if (!userId || !messageAt) return;

  const channels = (await findPushRecipient(context, userId))?.channels ?? [];
  const jobs = channels.map(({ id: channel }) => createPushJob({ userId, channel, reportId }));
  await context.db.transaction().execute(async (trx) => {
    if (await claimNotification(trx, reportId, messageAt)) await enqueue(trx, ...jobs);
  });
}
