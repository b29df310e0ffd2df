import { spawn } from 'node:child_process';
import { cpSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { startBackendProxy } from './backendProxy';

const PREVIEW_DIRECTORY = dirname(__dirname);
const REPOSITORY_DIRECTORY = dirname(PREVIEW_DIRECTORY);
const DEFAULT_BACKEND_PORT = 3000;

function copySqliteAssets(): void {
  const sourceDirectory = join(REPOSITORY_DIRECTORY, 'node_modules/@sqlite.org/sqlite-wasm/dist');
  cpSync(sourceDirectory, join(PREVIEW_DIRECTORY, 'public/sqlite'), { recursive: true });
}

/** The preview ends when any of its processes does, and ends the others. */
function spawnNode(args: string[], cwd: string, env: Record<string, string>): void {
  const child = spawn(process.execPath, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  process.on('exit', () => child.kill());
}

/** Returns the URL at which the browser reaches the backend. */
function startBackend(): Promise<string> {
  const port = Number(process.env.PORT ?? DEFAULT_BACKEND_PORT);
  spawnNode(['--import', 'tsx', 'server/main.ts'], REPOSITORY_DIRECTORY, {
    HOST: '127.0.0.1',
    PORT: String(port),
  });
  return startBackendProxy(port);
}

/** Extra command-line arguments, such as `--port 8090`, go to `expo start`. */
async function startPreview(): Promise<void> {
  process.on('SIGTERM', () => process.exit());
  copySqliteAssets();
  const backendUrl = process.env.DATABASE_URL ? await startBackend() : '';
  const expoArguments = ['start', '--web', '--localhost', ...process.argv.slice(2)];
  spawnNode([require.resolve('expo/bin/cli'), ...expoArguments], PREVIEW_DIRECTORY, {
    BROWSER: 'none',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_PUBLIC_PREVIEW_BACKEND_URL: backendUrl,
  });
}

void startPreview();
