import type { Step } from '@tidecall/core/reports/state-machine';

export function stepName({ from, to }: Step) {
  if (from === 'queued') return 'early';
  return to === 'responded' || to === 'closed' ? to : 'acknowledged';
}
