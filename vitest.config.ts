import { defineConfig } from 'vitest/config';

// `*.test.ts` runs here in plain Node. Jest takes `*.test.tsx`, and Playwright `*.journey.ts`.
export default defineConfig({
  test: {
    include: ['{core,api,app,dev,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
