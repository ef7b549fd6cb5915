import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/browser.js';

export default defineConfig({
  globalSetup: './test/support/webApp.js',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: Math.min(availableParallelism(), 4),
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testDir: './test/journeys' },
    { name: 'tour', testDir: './test/tour' },
  ],
});
