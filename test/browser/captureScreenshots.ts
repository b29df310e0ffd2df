import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

const USAGE = `Usage: npm run screenshots -- <output_directory> [--grep <state>] [playwright options]
With SCREENSHOT_STRESS=1 it also captures each state 320 points wide and with the largest text.`;

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (outputDirectory === undefined) {
  console.error(USAGE);
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [require.resolve('@playwright/test/cli'), 'test', 'states.spec', ...playwrightArguments],
  { stdio: 'inherit', env: { ...process.env, SCREENSHOT_DIRECTORY: resolve(outputDirectory) } },
);
process.exit(status ?? 1);
