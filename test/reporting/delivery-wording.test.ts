import { EMPTY_SUMMARY } from '@tidecall/app/src/engine/queue/queue-summary';
import { getHeadline } from '@tidecall/app/src/features/delivery/headline';
import { getQueueMessage } from '@tidecall/app/src/features/delivery/queue-message';
import translation from '@tidecall/app/src/locales/en/delivery.json';
import { createInstance } from 'i18next';
import { describe, expect, it } from 'vitest';

const t = await createInstance().init({ lng: 'en', resources: { en: { translation } } });
const retry = { kind: 'record', subject: '', reason: 'server', dueAt: 0 };

function readHeadline(status, context = {}) {
  const { title, message } = getHeadline(status, {
    needsResponse: true,
    isStale: false,
    t,
    ...context,
  });
  return `${title} ${message}`;
}

describe('the headline', () => {
  it('says that nobody has been told if the record never left', () => {
    expect(readHeadline({ stage: 'not_sent', retry, mayHaveArrived: false })).toContain(
      'Nobody has been told',
    );
  });

  it.each(['not_sent', 'needs_sign_in'])(
    'says "Not confirmed yet" if %s may have arrived',
    (stage) => {
      expect(readHeadline({ stage, retry, mayHaveArrived: true })).toMatch(
        /^Not confirmed yet. Call now/,
      );
    },
  );

  it('does not ask an ordinary sighting’s reporter to call', () => {
    const status = { stage: 'not_sent', retry, mayHaveArrived: true };
    expect(readHeadline(status, { needsResponse: false })).not.toMatch(/call/i);
  });

  it.each([
    { stage: 'submitted' },
    { stage: 'received', photosSent: 0, photosLost: 0, photoCount: 1 },
  ])('says at $stage that no responder has confirmed only after a recent check', (status) => {
    expect(readHeadline(status)).toContain('has confirmed yet');
    expect(readHeadline(status, { isStale: true })).not.toContain('has confirmed yet');
  });
});

describe('the queue banner', () => {
  it.each([
    [
      { unsent: 1, retry },
      { subject: 'unsent', reason: 'server' },
    ],
    [
      { unsent: 2, edits: 1, retry },
      { subject: 'unsent', count: 1 },
    ],
    [{ unsent: 1, mayHaveArrived: 1, retry }, { subject: 'unconfirmed' }],
    [{ unsent: 1, retry: { ...retry, reason: 'fault' } }, { reason: 'fault' }],
    [
      { updates: 2, photosLeft: 3 },
      { subject: 'updates', count: 2, reason: 'sending' },
    ],
    [{ photosLeft: 1, transfers: [{ isStalled: true }] }, { reason: 'stalled' }],
    [{ storageFull: true }, { subject: 'unsaved', tone: 'danger' }],
  ])('describes %j', (summary, expected) => {
    expect(getQueueMessage({ ...EMPTY_SUMMARY, ...summary }, true)).toMatchObject(expected);
  });

  it('is absent when everything has been sent', () => {
    expect(getQueueMessage(EMPTY_SUMMARY, true)).toBeNull();
  });
});
