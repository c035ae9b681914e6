import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../time';
import { becomesSubmitted, improvesOn, planSubmission } from './revision-rules';
import { PHOTO_KINDS, STATES, type State, type StoredLevel } from './vocabulary';

fc.configureGlobal({ seed: 1823 });

const now = new Date('2027-01-07T12:00:00Z');
const ago = (ms: number) => new Date(now.getTime() - ms).toISOString();
const stored = (revision: number, state: State, observedAt = ago(0)) => ({
  revision,
  submissionId: 'stored-submission',
  state,
  observedAt,
  observedAtAsSent: observedAt,
});
const revisions = fc.integer({ min: 1, max: 20 });

describe('planSubmission', () => {
  test('creates a report that is not stored, at any revision', () => {
    const plan = planSubmission(undefined, { revision: 3, observedAt: ago(DAY_MS) }, now);
    expect(plan).toEqual({ action: 'create', revision: 3, observedAt: ago(DAY_MS) });
  });

  test('a revision that is not higher is a repeat, whatever the state or time', () => {
    const ages = fc.integer({ min: -100, max: 100 });
    fc.assert(
      fc.property(
        revisions,
        fc.nat(5),
        fc.constantFrom(...STATES),
        ages,
        (n, more, state, days) => {
          const sent = { revision: n, observedAt: ago(days * DAY_MS) };
          expect(planSubmission(stored(n + more, state), sent, now)).toEqual({ action: 'repeat' });
        },
      ),
    );
  });

  test('the highest revision wins, in any order of arrival', () => {
    fc.assert(
      fc.property(fc.array(revisions, { minLength: 1 }), (arrivals) => {
        let held: ReturnType<typeof stored> | undefined;
        for (const revision of arrivals) {
          const { action } = planSubmission(held, { revision, observedAt: ago(0) }, now);
          if (action !== 'repeat') held = stored(revision, 'submitted');
        }
        expect(held?.revision).toBe(Math.max(...arrivals));
      }),
    );
  });

  test.each(['acknowledged', 'responded', 'closed'] as const)(
    'an edit is too late once %s',
    (state) => {
      const plan = planSubmission(stored(1, state), { revision: 2, observedAt: ago(0) }, now);
      expect(plan).toEqual({ action: 'too_late' });
    },
  );

  test.each([
    ['the stored revision', { revision: 2, baseRevision: 4 }, { action: 'revise', revision: 5 }],
    [
      'the stored revision, after unsent edits',
      { revision: 7, baseRevision: 4 },
      { action: 'revise', revision: 7 },
    ],
    ['an older revision', { revision: 9, baseRevision: 3 }, { action: 'repeat' }],
    ['a revision that a restore lost', { revision: 9, baseRevision: 8 }, { action: 'repeat' }],
  ])('an edit made from %s', (_, revisionFields, expected) => {
    const sent = { ...revisionFields, observedAt: ago(0) };
    expect(planSubmission(stored(4, 'submitted'), sent, now)).toMatchObject(expected);
  });

  test('the stored submission is a repeat, whatever its revisions', () => {
    const sent = {
      revision: 5,
      baseRevision: 4,
      submissionId: 'stored-submission',
      observedAt: ago(0),
    };
    expect(planSubmission(stored(4, 'submitted'), sent, now)).toEqual({ action: 'repeat' });
  });

  test('the 30-day rule applies to a time that is new or changed, and to no other', () => {
    const sent = { revision: 2, observedAt: ago(31 * DAY_MS) };
    const tooOld = { action: 'bad_time', reason: 'too_old' };
    expect(planSubmission(undefined, sent, now)).toEqual(tooOld);
    expect(planSubmission(stored(1, 'queued'), sent, now)).toEqual(tooOld);
    expect(planSubmission(stored(1, 'queued', sent.observedAt), sent, now).action).toBe('revise');
  });

  test('an edit does not undo the correction of a fast clock', () => {
    const held = {
      ...stored(1, 'queued', ago(20 * MINUTE_MS)),
      observedAtAsSent: ago(10 * MINUTE_MS),
    };
    const plan = planSubmission(held, { revision: 2, observedAt: held.observedAtAsSent }, now);
    expect(plan).toEqual({ action: 'revise', revision: 2, observedAt: held.observedAt });
  });
});

describe('photos', () => {
  test('in any order of uploads, each kind is stored once at most and the best one stays', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...PHOTO_KINDS), { minLength: 1 }), (uploads) => {
        const kept: StoredLevel[] = ['none'];
        for (const kind of uploads) if (improvesOn(kept.at(-1)!, kind)) kept.push(kind);
        expect(new Set(kept).size).toBe(kept.length);
        expect(kept.at(-1)).toBe(uploads.includes('full') ? 'full' : 'preview');
      }),
    );
  });

  test.each<[State, StoredLevel[], boolean]>([
    ['queued', [], true],
    ['queued', ['full', 'full'], true],
    ['queued', ['full', 'preview'], false],
    ['queued', ['none'], false],
    ['submitted', ['full'], false],
    ['acknowledged', ['full'], false],
  ])('a %s report with photos %j becomes submitted: %s', (state, levels, expected) => {
    const photos = levels.map((level) => ({ stored: level }));
    expect(becomesSubmitted(state, photos)).toBe(expected);
  });
});
