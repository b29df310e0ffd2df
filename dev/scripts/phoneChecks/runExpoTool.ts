import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

export const REPOSITORY_DIRECTORY = resolve(__dirname, '../../..');

/** Runs a binary of the `expo` package offline and returns its standard output. */
export function runExpoTool(
  binary: 'cli' | 'autolinking',
  args: string[],
  cwd = REPOSITORY_DIRECTORY,
): string {
  const script = resolve(REPOSITORY_DIRECTORY, 'node_modules/expo/bin', binary);
  return execFileSync(process.execPath, [script, ...args], {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: 64_000_000,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
