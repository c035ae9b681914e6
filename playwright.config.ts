import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/support/chromium';
import { WORKER_COUNT } from './test/support/worker-count.js';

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
  use: { launchOptions: chromiumOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
