import type { Tone } from '../../components/tones';
import type { OutboxSummary } from '../../engine/queue/outbox-summary';
import type { Trouble } from '../../models/report/job';

const MOST_PRESSING_FIRST = ['unsent', 'refused', 'notices', 'photosLeft', 'deletions'] as const;

export interface OutboxNews {
  tone: Tone;
  what: (typeof MOST_PRESSING_FIRST)[number] | 'unsaved';
  number: number;
  why:
    | Trouble
    | 'sending'
    | 'signIn'
    | 'signalBack'
    | 'unclaimed'
    | 'storageFull'
    | 'correct'
    | 'look';
}

/** The most pressing thing that has not gone, and why. Null when everything has. */
export function outboxNewsOf(summary: OutboxSummary, canSend: boolean): OutboxNews | null {
  const what = MOST_PRESSING_FIRST.find((kind) => summary[kind] > 0);
  const number = what ? summary[what] : 0;
  if (summary.storageFull) {
    return {
      tone: 'danger',
      what: what === 'unsent' ? what : 'unsaved',
      number,
      why: 'storageFull',
    };
  }
  if (!what) return null;
  if (what === 'refused') return { tone: 'warning', what, number, why: 'correct' };
  if (what === 'notices') return { tone: 'warning', what, number, why: 'look' };
  const tone = summary.unsentIncidents > 0 ? 'danger' : 'info';
  return { tone, what, number, why: reasonOf(summary, canSend) };
}

function reasonOf({ unsent, needSignIn, hasSignal, retry }: OutboxSummary, canSend: boolean) {
  if (!canSend) return hasSignal ? 'signalBack' : 'signIn';
  if (unsent > 0 && needSignIn === unsent) return 'unclaimed';
  return retry?.trouble ?? 'sending';
}
