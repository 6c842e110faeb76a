import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

export default defineConfig({
  ...base,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results/package',
  workers: 1,
  // Installing from git builds the whole project, and may compile SQLite twice.
  timeout: 40 * 60_000,
});
