import { STATES, type State } from './vocabulary';

export interface Step {
  from: State;
  to: State;
}

/** Taken when the last full photo is stored. */
export const SUBMISSION_STEP: Step = { from: 'queued', to: 'submitted' };

export function hasReached(state: State, milestone: State): boolean {
  return STATES.indexOf(state) >= STATES.indexOf(milestone);
}

/** From here on the reporter can't edit, and deleting keeps the record. */
export function isAcknowledged(state: State): boolean {
  return hasReached(state, 'acknowledged');
}

export function deletionOutcome(state: State): 'erased' | 'anonymised' {
  return isAcknowledged(state) ? 'anonymised' : 'erased';
}

// A rescue can't wait for photos, so a queued report may be acknowledged too.
const REVIEWER_MOVES: Partial<Record<State, State>> = {
  queued: 'acknowledged',
  submitted: 'acknowledged',
  acknowledged: 'responded',
  responded: 'closed',
};

export function nextReviewerState(state: State): State | undefined {
  return REVIEWER_MOVES[state];
}

export type MovePlan =
  { ok: true; steps: Step[] } | { ok: false; reason: 'illegal' | 'out_of_date' };

/** The history entries that a reviewer's move writes, given where the report now stands. */
export function planReviewerMove(current: State, { from, to }: Step): MovePlan {
  if (nextReviewerState(from) !== to) return { ok: false, reason: 'illegal' };
  const lastPhotoJustLanded = from === 'queued' && current === 'submitted';
  if (current !== from && !lastPhotoJustLanded) return { ok: false, reason: 'out_of_date' };
  if (current !== 'queued') return { ok: true, steps: [{ from: current, to }] };
  return {
    ok: true,
    steps: [SUBMISSION_STEP, { from: 'submitted', to }],
  };
}
