import type { Tone } from '../../components/tones';
import type { QueueSummary } from '../../engine/queue/queue-summary';
import type { RetryReason } from '../../models/report/job';

const SUBJECTS_BY_PRIORITY = [
  'unsent',
  'edits',
  'updates',
  'refused',
  'notices',
  'photosLeft',
  'deletions',
] as const;

export interface QueueMessage {
  tone: Tone;
  subject: (typeof SUBJECTS_BY_PRIORITY)[number] | 'unconfirmed' | 'unsaved';
  count: number;
  reason:
    | RetryReason
    | 'sending'
    | 'stalled'
    | 'signIn'
    | 'signalBack'
    | 'unclaimed'
    | 'ownerSignIn'
    | 'storageFull'
    | 'correct'
    | 'look';
}

function getWaitReason(summary: QueueSummary, canSend: boolean): QueueMessage['reason'] {
  const { unsent, needSignIn, hasSignal, retry, transfers } = summary;
  if (!canSend) return hasSignal ? 'signalBack' : 'signIn';
  if (unsent > 0 && needSignIn === unsent) return 'unclaimed';
  return retry?.reason ?? (transfers.some(({ isStalled }) => isStalled) ? 'stalled' : 'sending');
}

/** The highest-priority thing that has not been sent, and why. Null when there is none. */
export function getQueueMessage(summary: QueueSummary, canSend: boolean): QueueMessage | null {
  const counts = { ...summary, unsent: summary.unsent - summary.edits };
  const subject = SUBJECTS_BY_PRIORITY.find((each) => counts[each] > 0);
  const count = subject ? counts[subject] : 0;
  if (summary.storageFull) {
    return {
      tone: 'danger',
      subject: subject === 'unsent' ? subject : 'unsaved',
      count,
      reason: 'storageFull',
    };
  }
  if (!subject && summary.unsentOfOthers > 0)
    return {
      tone: 'warning',
      subject: 'unsent',
      count: summary.unsentOfOthers,
      reason: 'ownerSignIn',
    };
  if (!subject) return null;
  if (subject === 'refused') return { tone: 'warning', subject, count, reason: 'correct' };
  if (subject === 'notices') return { tone: 'warning', subject, count, reason: 'look' };
  return {
    tone: summary.unsentIncidents > 0 ? 'danger' : 'info',
    subject: subject === 'unsent' && summary.mayHaveArrived > 0 ? 'unconfirmed' : subject,
    count,
    reason: getWaitReason(summary, canSend),
  };
}
