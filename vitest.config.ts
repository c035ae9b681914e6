import { defineConfig } from 'vitest/config';
import { WORKER_COUNT } from './test/support/worker-count.js';

// `*.test.ts` runs here in plain Node. Jest takes `*.test.tsx`, and Playwright `*.journey.ts`.
export default defineConfig({
  test: {
    include: ['{core,api,app,dev,test}/**/*.test.ts'],
    maxWorkers: WORKER_COUNT,
    // Workers load each module once, so a test file must undo any global change that it makes.
    isolate: false,
    unstubEnvs: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
