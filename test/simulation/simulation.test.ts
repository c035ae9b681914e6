import { expect, onTestFinished, test } from 'vitest';
import { createFakeBackend } from './backend';
import { startRealBackend } from './real-backend';
import { simulate } from './simulate';

const RUN_COUNT = 15;

test(`nothing is lost, doubled or revived in ${RUN_COUNT} runs, which meet every kind of event`, async () => {
  const totals: Record<string, number> = {};
  for (let seed = 1; seed <= RUN_COUNT; seed += 1) {
    const counts = await simulate(seed, createFakeBackend());
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
  }
  expect(Object.keys(totals).filter((name) => totals[name] === 0)).toEqual([]);
});

test('a run also passes against the real server', async () => {
  const backend = await startRealBackend();
  onTestFinished(backend.close);
  await simulate(201, backend);
  expect(await backend.listReports()).not.toEqual([]);
});
