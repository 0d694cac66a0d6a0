import './harness/environment';
import { defineConfig } from '@playwright/test';
import { findChromium, PHONE_CONTEXT_OPTIONS } from './harness/chromium';

export default defineConfig({
  globalSetup: './harness/browserSetup.ts',
  outputDir: '../.local/test-results',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  // Each test starts a server with a connection pool, and PostgreSQL allows 100 connections by default.
  workers: 2,
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'journeys' },
    { name: 'screens', testDir: 'screens', timeout: 300_000 },
    { name: 'release', testDir: 'release', timeout: 600_000 },
  ],
});
