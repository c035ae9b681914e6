import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/support/chromium';
import { WORKER_COUNT } from './test/support/worker-count.js';

const launchOptions = chromiumOptions();
// A journey ends before V8's optimising compilers repay their CPU time.
launchOptions.args.push('--js-flags=--no-opt --no-maglev --liftoff-only');

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '**/*.journey.ts',
  globalSetup: './test/journeys/support/global-setup.ts',
  fullyParallel: true,
  workers: WORKER_COUNT,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: { launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
