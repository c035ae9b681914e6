import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deletionOutcome, planReviewerMove } from './state-machine';
import { STATES, type State } from './vocabulary';

test('acknowledging without waiting for photos writes both steps', () => {
  expect(planReviewerMove('queued', { from: 'queued', to: 'acknowledged' })).toEqual({
    ok: true,
    steps: [
      { from: 'queued', to: 'submitted', skipped: false },
      { from: 'submitted', to: 'acknowledged', skipped: false },
    ],
  });
});

test('it still works when the last photo has just landed', () => {
  expect(planReviewerMove('submitted', { from: 'queued', to: 'acknowledged' })).toEqual({
    ok: true,
    steps: [{ from: 'submitted', to: 'acknowledged', skipped: false }],
  });
});

test.each<[State, State, State, string]>([
  ['submitted', 'submitted', 'responded', 'illegal'],
  ['submitted', 'submitted', 'closed', 'illegal'],
  ['queued', 'queued', 'submitted', 'illegal'],
  ['closed', 'closed', 'responded', 'illegal'],
  ['acknowledged', 'submitted', 'acknowledged', 'out_of_date'],
  ['submitted', 'acknowledged', 'responded', 'out_of_date'],
])('on a %s report, %s to %s is %s', (current, from, to, reason) => {
  expect(planReviewerMove(current, { from, to })).toEqual({ ok: false, reason });
});

test.each<[State, State[]]>([
  ['queued', ['acknowledged', 'responded']],
  ['submitted', ['acknowledged', 'responded']],
  ['acknowledged', ['responded']],
  ['responded', []],
])('closing a %s report that has an outcome skips %j', (from, skippedStates) => {
  const plan = planReviewerMove(from, { from, to: 'closed' }, { hasOutcome: true });
  const skippedSteps = plan.ok ? plan.steps.filter(({ skipped }) => skipped) : undefined;
  expect(skippedSteps?.map(({ to }) => to)).toEqual(skippedStates);
});

test.each<[State, State]>([
  ['submitted', 'responded'],
  ['closed', 'closed'],
])('an outcome does not allow %s to %s', (from, to) => {
  expect(planReviewerMove(from, { from, to }, { hasOutcome: true })).toEqual({
    ok: false,
    reason: 'illegal',
  });
});

test('whatever reviewers send, the history is an unbroken chain that only goes forward', () => {
  const state = fc.constantFrom(...STATES);
  const moves = fc.array(fc.record({ from: state, to: state, hasOutcome: fc.boolean() }), {
    minLength: 100,
  });
  const chained = fc.property(moves, (sent) => {
    let current: State = 'queued';
    for (const move of sent) {
      const plan = planReviewerMove(current, move, { hasOutcome: move.hasOutcome });
      for (const step of plan.ok ? plan.steps : []) {
        expect(step).toMatchObject({ from: current, to: STATES[STATES.indexOf(current) + 1] });
        current = step.to;
      }
    }
  });
  fc.assert(chained, { seed: 1823 });
});

test('deleting erases a report until it is acknowledged', () => {
  const erased = STATES.filter((state) => deletionOutcome(state) === 'erased');
  expect(erased).toEqual(['draft', 'queued', 'submitted']);
});
