import { mergeForms } from '@tidecall/app/src/models/report/merge';
import {
  createPendingSubmission,
  createReport,
} from '@tidecall/app/src/models/report/stored-report';
import { storedReportSchema } from '@tidecall/app/src/models/report/stored-report-schema';
import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { sampleForm } from '../support/sample-forms';

const base = sampleForm();
const changesArbitrary = fc.record(
  {
    status: fc.constantFrom('injured', 'dead'),
    gear: fc.constantFrom('hook', 'net'),
    count: fc.constantFrom('2', '3'),
    pin: fc.constantFrom(null, { ...base.pin, lat: 22.3 }),
    notes: fc.string({ minLength: 1 }),
  },
  { requiredKeys: [] },
);

test('a merge keeps the changes of both sides, and the edited side wins a conflict', () => {
  const property = fc.property(changesArbitrary, changesArbitrary, (edits, targetChanges) => {
    const inputs = { base, edited: { ...base, ...edits }, target: { ...base, ...targetChanges } };
    expect(mergeForms(inputs)).toEqual({ ...base, ...targetChanges, ...edits });
  });
  fc.assert(property, { seed: 1 });
});

test('the schema names the invariant that a report breaks', () => {
  const report = createReport({ id: 'id', refCode: 'code' }, base, base.observedAt);
  const pending = createPendingSubmission('submission', base.observedAt);
  expect(() => v.parse(storedReportSchema, { ...report, baseForm: base, pending })).toThrow(
    'pending needs exactly one of server and pending.initialRecord',
  );
});
