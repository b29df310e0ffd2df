import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const PREVIEW_PORT = 8199;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => join(directory, command)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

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
