import { openEngine } from '@tidecall/app/src/engine/create-engine';
import { recallActivity, rememberActivity } from '@tidecall/app/src/features/draft/days-activity';
import { beforeEach, expect, it } from 'vitest';
import { createNodeDevice } from '../support/node-device';

const NOON = new Date('2027-01-09T12:00:00+08:00');
let engine;

beforeEach(async () => {
  engine = await openEngine(createNodeDevice());
  await rememberActivity(engine, { activity: 'sailing', observedAt: NOON.toISOString() }, NOON);
});

it('keeps today’s activity after a report of yesterday', async () => {
  const yesterday = { activity: 'beach', observedAt: '2027-01-08T23:30:00+08:00' };
  await rememberActivity(engine, yesterday, NOON);
  expect(recallActivity(engine, NOON)).toBe('sailing');
});

it('forgets the activity at midnight in Hong Kong', () => {
  expect(recallActivity(engine, new Date('2027-01-10T00:00:00+08:00'))).toBeNull();
});
