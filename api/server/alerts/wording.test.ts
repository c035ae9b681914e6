import { LANGUAGES } from '@tidecall/core/language';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { compareAlerts, type DueAlert } from './alert-rules';
import { summarySchema, type Summary } from './summary';
import { wordAlerts } from './wording';

const MAX_PUSH_BYTES = 4096;

function createAlert(fields: Partial<Summary>, alert: Partial<DueAlert> = {}): DueAlert {
  const summary = v.parse(summarySchema, {
    id: '00000000-0000-4000-8000-000000000001',
    refCode: 'YBWNNMZP',
    status: 'entangled',
    group: 'cetacean',
    count: 999,
    setting: 'sea',
    lat: 22.17512,
    lng: 114.12534,
    accuracyM: 12,
    locationEstimated: false,
    observedAt: '2027-01-09T01:26:07.000Z',
    ...fields,
  });
  return { kind: 'new', state: 'submitted', updates: [], summary, ...alert };
}

test('alerts sort as: live and unanswered, live, carcass, then what needs no action', () => {
  const expected = [
    createAlert({ status: 'injured' }),
    createAlert({ status: 'injured' }, { kind: 'update', state: 'responded' }),
    createAlert({ status: 'dead' }),
    createAlert({ status: 'injured' }, { state: 'closed' }),
  ];
  expect([...expected].reverse().sort(compareAlerts)).toEqual(expected);
});

test('without PUBLIC_URL, a mail links straight to the app', () => {
  const alert = createAlert({});
  expect(wordAlerts([alert], 'en')?.mail.text).toContain(`tidecall://review/${alert.summary.id}`);
});

test('a push names the gear', () => {
  expect(wordAlerts([createAlert({ gear: 'net' })], 'en')?.push.body).toContain('in net or rope');
});

test('the first news of a closed report is not urgent', () => {
  expect(wordAlerts([createAlert({}, { state: 'closed' })], 'en')?.push.urgent).toBe(false);
});

test('a combined push is urgent if any alert is, and opens the Review tab', () => {
  const message = wordAlerts([createAlert({}), createAlert({ status: 'dead' })], 'en');
  expect(message?.push).toMatchObject({ urgent: true, data: { tab: 'review' } });
});

test.each(LANGUAGES)(
  'a push of 500 alerts in %s fits the gateways, and counts the rest',
  (language) => {
    const updates = [{ change: 'must_leave', observedAt: '2027-01-09T01:30:00.000Z' } as const];
    const alert = createAlert({ speciesHint: 'unlisted' }, { kind: 'update', updates });
    const push = wordAlerts(Array<DueAlert>(500).fill(alert), language)?.push;
    expect(Buffer.byteLength(JSON.stringify(push))).toBeLessThan(MAX_PUSH_BYTES * 0.75);
    expect(push?.body).toContain('490');
  },
);
