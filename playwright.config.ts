import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { PHONE, launchOptions } from './scripts/browser';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/package/**',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A busy machine can starve a browser. A test that needed its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, actionTimeout: 20_000, launchOptions: launchOptions() },
});
