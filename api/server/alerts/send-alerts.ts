import { uuidString } from '@tidecall/core/base-schemas';
import * as v from 'valibot';
import type { ServerContext } from '../context';
import { defineJob } from '../jobs/job';
import type { PushOutcome } from '../push/gateway';
import { compareAlerts, type DueAlert } from './alert-rules';
import { readDueAlerts, recordDeliveries } from './deliveries';
import { SEND_JOB_NAMES, finishSendJob, readPendingAlerts, withAlertLock } from './outbox';
import { readReviewers } from './recipients';
import type { Recipient } from './tables';
import { wordAlerts } from './wording';

/** Keeps a mail far below any server's size limit. The rest go in the next one. */
const MAX_ALERTS_PER_MESSAGE = 500;

/** Returns undefined if there is nothing to send, or `recipient` is no longer a reviewer's channel. */
async function sendMessage(
  context: ServerContext,
  { userId, channel: channelId }: Recipient,
  alerts: DueAlert[],
): Promise<PushOutcome | undefined> {
  const [reviewer] = await readReviewers(context, userId);
  const channel = reviewer?.channels.find(({ id }) => id === channelId);
  const message = reviewer && wordAlerts(alerts, reviewer.language, context.settings.PUBLIC_URL);
  if (!channel || !message) return undefined;

  const outcome = await channel.send(message);
  if ('reason' in outcome) {
    const details = { userId, medium: channel.medium, reason: outcome.reason };
    context.logger.warn(details, `An alert was ${outcome.result}`);
  }
  return outcome;
}

/** Sends all that is pending for `recipient` as one message, live animals first. */
async function sendPendingAlerts(recipient: Recipient, context: ServerContext): Promise<void> {
  const { db, logger } = context;
  const pending = await readPendingAlerts(db, recipient);
  const unexpired = pending.filter(({ isExpired }) => !isExpired);
  if (unexpired.length < pending.length) {
    logger.warn({ userId: recipient.userId }, 'An alert expired unsent after three days');
  }

  const { alerts, deliveries } = await readDueAlerts(db, recipient, unexpired);
  const overflow = alerts.sort(compareAlerts).splice(MAX_ALERTS_PER_MESSAGE);
  const overflowIds = new Set(overflow.map(({ summary }) => summary.id));
  const outcome = await sendMessage(context, recipient, alerts);

  await withAlertLock(db, async (trx) => {
    if (outcome?.result === 'deferred') {
      return finishSendJob(trx, recipient, { delayMs: outcome.retryAfterMs });
    }
    if (outcome?.result === 'sent' || alerts.length === 0) {
      const delivered = deliveries.filter(({ summary }) => !overflowIds.has(summary.id));
      await recordDeliveries(trx, recipient, delivered);
    }
    const handled = pending.filter(({ reportId }) => !overflowIds.has(reportId));
    return finishSendJob(trx, recipient, { pendingIds: handled.map(({ id }) => id) });
  });
}

export const recipientSchema = v.object({ userId: uuidString, channel: v.string() });

export const SEND_JOBS = [
  defineJob(SEND_JOB_NAMES.mail, recipientSchema, sendPendingAlerts, 'mail'),
  defineJob(SEND_JOB_NAMES.push, recipientSchema, sendPendingAlerts, 'push'),
];
