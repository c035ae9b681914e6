import { z } from 'zod';
import type { ServerContext } from '../context';
import { defineJob, enqueue, type JobRequest } from '../jobs/job';
import { ATTEMPTS_FOR_THREE_DAYS } from '../jobs/upkeep';
import { readDueAlert, recordDelivery } from './deliveries';
import { MAIL_CHANNEL, readReviewers } from './recipients';
import { readAlerted, summarySchema, type Summary } from './summary';
import type { AlertKind } from './tables';
import { wordAlert } from './wording';

const addressee = z.object({ userId: z.uuid(), channel: z.string() });
const sendingSchema = z.union([
  addressee.extend({ alertId: z.uuid() }),
  // A deleted report leaves nothing to look up.
  addressee.extend({ withdrawn: summarySchema }),
]);
type Sending = z.infer<typeof sendingSchema>;

async function send(sending: Sending, context: ServerContext): Promise<void> {
  const { db, logger } = context;
  const [reviewer] = await readReviewers(context, sending.userId);
  const channel = reviewer?.channels.find(({ id }) => id === sending.channel);
  if (!reviewer || !channel) return;

  const deliver = async (kind: AlertKind | 'withdrawn', summary: Summary) => {
    const outcome = await channel.send(wordAlert(kind, summary, reviewer.language));
    if (outcome.result === 'busy') await enqueue(db, sendingJob(sending, outcome.retryAfterMs));
    if (outcome.result === 'refused') {
      const about = { userId: reviewer.id, medium: channel.medium, reason: outcome.reason };
      logger.warn(about, 'An alert was refused');
    }
    return outcome.result === 'sent';
  };

  if ('withdrawn' in sending) {
    const reportedAgain = await readAlerted(db, sending.withdrawn.id);
    if (!reportedAgain) await deliver('withdrawn', sending.withdrawn);
    return;
  }

  const alert = await readDueAlert(db, sending);
  if (!alert || !(await deliver(alert.kind, alert.summary))) return;
  const stands = await recordDelivery(db, alert.summary.id, sending);
  if (!stands) {
    await enqueue(db, sendingJob({ ...addressee.parse(sending), withdrawn: alert.summary }));
  }
}

export const mailAlertJob = defineJob('mail_alert', sendingSchema, send, 'mail');
export const pushAlertJob = defineJob('push_alert', sendingSchema, send, 'push');

/** The job that takes one alert to one reviewer by one channel. */
export function sendingJob(sending: Sending, delayMs = 0): JobRequest {
  const job = sending.channel === MAIL_CHANNEL ? mailAlertJob : pushAlertJob;
  return job.with(sending, { delayMs, maxAttempts: ATTEMPTS_FOR_THREE_DAYS });
}
