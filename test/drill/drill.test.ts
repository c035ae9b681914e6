import { expect, test } from 'vitest';
import { makeJpeg } from '../support/samples';
import { SOURCE_NODE_ARGUMENTS } from '../support/server-process';
import { runDrill } from './drill';

test(
  'a kill, a silent database and a hung disk lose nothing and make no alert late',
  { timeout: 180_000 },
  async () => {
    const drill = await runDrill({
      phoneCount: 8,
      isQuick: true,
      photo: await makeJpeg(),
      nodeArguments: SOURCE_NODE_ARGUMENTS,
    });
    expect(drill.failures).toEqual([]);
    expect(drill.statusCounts[503]).toBeGreaterThan(0);
  },
);
