import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Environment } from '../config';

interface ServerProcess {
  url: string;
  /** Everything written to stdout and stderr so far. */
  getOutput(): string;
  /** Sends SIGTERM and resolves with the exit code. */
  stop(): Promise<number | null>;
}

/** Runs `server/main.ts` on a free port. Rejects with its output if it exits during start-up. */
export async function spawnServer(settings: Environment): Promise<ServerProcess> {
  // Mail and store settings are not inherited, so that no real service is contacted.
  const inherited = Object.entries(process.env).filter(([name]) => /^(PATH$|HOME$|PG)/.test(name));
  const child = spawn(process.execPath, ['--import=tsx', join(__dirname, '../main.ts')], {
    env: { ...Object.fromEntries(inherited), NODE_ENV: 'production', PORT: '0', ...settings },
  });
  const exit = once(child, 'close');

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const listeningUrl = /Listening at (http:[^"]+)"/.exec(output)?.[1];
        if (listeningUrl) resolve(listeningUrl);
      });
    }
    exit.then(([code]) => reject(new Error(`The server exited with ${code}: ${output}`)), reject);
  });

  return {
    url,
    getOutput: () => output,
    async stop() {
      child.kill('SIGTERM');
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
