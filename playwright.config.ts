import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './test/support/browser';
import { TEST_PORT } from './test/support/site';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `.cache/browser-results-${TEST_PORT}`,
  globalSetup: './test/browser/support/export-site.ts',
  fullyParallel: true,
  // The launcher's slow bundle goes first, so that it overlaps the other tests.
  projects: [
    { name: 'launcher', testMatch: 'launcher.spec.ts' },
    { name: 'export', testIgnore: 'launcher.spec.ts' },
  ],
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
