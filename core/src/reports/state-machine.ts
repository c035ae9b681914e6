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

export interface PlannedStep extends Step {
  /** The step is recorded to keep the history in order, but did not happen. */
  skipped: boolean;
}

/** Every step from `current` to `target`. Empty if `current` has already reached `target`. */
export function listStepsBetween(current: State, target: State): Step[] {
  const steps: Step[] = [];
  let from = current;
  for (const to of STATES.slice(STATES.indexOf(current) + 1, STATES.indexOf(target) + 1)) {
    steps.push({ from, to });
    from = to;
  }
  return steps;
}

/** The steps from `current` to `target`. A reviewer's step before the last one is skipped. */
export function planStepsTo(current: State, target: State): PlannedStep[] {
  return listStepsBetween(current, target).map((step) => ({
    ...step,
    skipped: step.to !== target && step.to !== SUBMISSION_STEP.to,
  }));
}

export type MovePlan =
  { ok: true; steps: PlannedStep[] } | { ok: false; reason: 'illegal' | 'out_of_date' };

/** The history entries that a reviewer's move writes. With an outcome, any state can be closed. */
export function planReviewerMove(
  current: State,
  { from, to }: Step,
  { hasOutcome } = { hasOutcome: false },
): MovePlan {
  const nextState = nextReviewerState(from);
  const closesEarly = hasOutcome && to === 'closed' && nextState !== undefined;
  if (nextState !== to && !closesEarly) return { ok: false, reason: 'illegal' };
  const lastPhotoJustStored = from === 'queued' && current === 'submitted';
  if (current !== from && !lastPhotoJustStored) return { ok: false, reason: 'out_of_date' };
  return { ok: true, steps: planStepsTo(current, to) };
}
