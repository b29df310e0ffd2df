import { defineConfig } from '@playwright/test';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { findChromium } from './dev/scripts/findChromium';

const PREVIEW_PORT = 8199;

/** `PREVIEW_URL` selects a preview that is already running. */
const baseURL = process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  outputDir: join(tmpdir(), `location-journal-browser-tests-${process.pid}`),
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  reporter: 'list',
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npm run dev -- --no-dev --port ${PREVIEW_PORT}`,
        url: baseURL,
        // An empty DATABASE_URL keeps the backend off, so that the fake names the places.
        env: { CI: '1', DATABASE_URL: '' },
        timeout: 300_000,
      },
});
