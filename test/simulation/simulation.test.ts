import { expect, onTestFinished, test } from 'vitest';
import { fakeBackend } from './backend';
import { realBackend } from './real-backend';
import { simulate } from './simulate';

const BATCH = 25;

test.each(Array.from({ length: 8 }, (_, index) => index * BATCH + 1))(
  `nothing is lost, doubled or revived in ${BATCH} voyages from seed %i`,
  async (firstSeed) => {
    let kills = 0;
    for (let seed = firstSeed; seed < firstSeed + BATCH; seed += 1) {
      kills += (await simulate(seed, fakeBackend())).kills;
    }
    expect(kills).toBeGreaterThan(3 * BATCH);
  },
);

test.each([201, 202, 203, 204])('nor against the real server, with seed %i', async (seed) => {
  const backend = await realBackend();
  onTestFinished(backend.close);
  await simulate(seed, backend);
  expect(await backend.reports()).not.toEqual([]);
});
