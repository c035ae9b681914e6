import { expect, test } from 'vitest';
import { makeJpeg } from '../support/samples';
import { SOURCE_NODE_ARGUMENTS } from '../support/server-process';
import { runDrill } from './drill';

test('kills and cut connections lose nothing of 12 phones', { timeout: 180_000 }, async () => {
  const drill = await runDrill({
    phoneCount: 12,
    photo: await makeJpeg(),
    nodeArguments: SOURCE_NODE_ARGUMENTS,
  });
  expect(drill.failures).toEqual([]);
  expect(drill.statusCounts.none).toBeGreaterThan(0);
});
