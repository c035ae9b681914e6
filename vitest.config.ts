import { defineConfig } from 'vitest/config';
import { WORKER_COUNT } from './test/support/worker-count.js';

// `*.test.ts` runs here in plain Node. Jest takes `*.test.tsx`, and Playwright `*.journey.ts`.
export default defineConfig({
  test: {
    include: ['{core,api,app,dev,test}/**/*.test.ts'],
    maxWorkers: WORKER_COUNT,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
