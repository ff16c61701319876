import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findBrowser, HEADLESS_SHELL } from './support/browser';

export default defineConfig({
  testDir: 'tests',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: Math.min(3, availableParallelism()),
  // Generous, because tests assert results, never speed.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findBrowser(HEADLESS_SHELL) },
  },
});
