import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { PHONE, launchOptions } from './scripts/browser';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/package/**',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, actionTimeout: 20_000, launchOptions: launchOptions() },
});
