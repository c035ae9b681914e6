import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deletionOutcome, planReviewerMove } from './state-machine';
import { STATES, type State } from './vocabulary';

test('acknowledging without waiting for photos writes both steps', () => {
  expect(planReviewerMove('queued', { from: 'queued', to: 'acknowledged' })).toEqual({
    ok: true,
    steps: [
      { from: 'queued', to: 'submitted' },
      { from: 'submitted', to: 'acknowledged' },
    ],
  });
});

test('it still works when the last photo has just landed', () => {
  expect(planReviewerMove('submitted', { from: 'queued', to: 'acknowledged' })).toEqual({
    ok: true,
    steps: [{ from: 'submitted', to: 'acknowledged' }],
  });
});

test.each<[State, State, State, string]>([
  ['submitted', 'submitted', 'responded', 'illegal'],
  ['queued', 'queued', 'submitted', 'illegal'],
  ['closed', 'closed', 'responded', 'illegal'],
  ['acknowledged', 'submitted', 'acknowledged', 'out_of_date'],
  ['submitted', 'acknowledged', 'responded', 'out_of_date'],
])('on a %s report, %s to %s is %s', (current, from, to, reason) => {
  expect(planReviewerMove(current, { from, to })).toEqual({ ok: false, reason });
});

test('whatever reviewers send, the history is an unbroken chain that only goes forward', () => {
  const state = fc.constantFrom(...STATES);
  const moves = fc.array(fc.record({ from: state, to: state }), { minLength: 100 });
  const chained = fc.property(moves, (sent) => {
    let current: State = 'queued';
    for (const move of sent) {
      const plan = planReviewerMove(current, move);
      for (const step of plan.ok ? plan.steps : []) {
        expect(step).toEqual({ from: current, to: STATES[STATES.indexOf(current) + 1] });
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
