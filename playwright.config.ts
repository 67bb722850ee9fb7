import { defineConfig } from '@playwright/test';
import { CONTEXT_OPTIONS, launchOptions } from './e2e/support/chromium';

const AGAINST_REAL_DATA = '**/*.real.test.ts';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  // Each test runs a server and a browser, and some listen in real time.
  workers: '50%',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A starved machine can make the online voice miss its 2 s. A test that needed this is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: { ...CONTEXT_OPTIONS, launchOptions: launchOptions(), screenshot: 'only-on-failure' },
  projects: [
    { name: 'browser', testIgnore: AGAINST_REAL_DATA },
    { name: 'real', testMatch: AGAINST_REAL_DATA },
  ],
});
