import { execFile } from 'node:child_process';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { getLibpqEnvironment } from '../connectionConfig';
import { getErrorCode } from '../log';

/** Loads the extracts into the `osm_*` tables of the staging schema. Overlaps are merged. */
export async function runOsm2pgsql(databaseUrl: string, extractPaths: string[]): Promise<void> {
  const commandArguments = [
    '--output=flex',
    `--style=${join(__dirname, 'style.lua')}`,
    '--log-level=error',
    '--log-progress=false',
    // An absolute path cannot be read as an option or as a URL.
    ...extractPaths.map((path) => resolve(path)),
  ];
  try {
    await promisify(execFile)('osm2pgsql', commandArguments, {
      env: { ...process.env, ...getLibpqEnvironment(databaseUrl) },
    });
  } catch (error) {
    const errorCode = getErrorCode(error);
    const message =
      errorCode === 'ENOENT'
        ? 'osm2pgsql is not on PATH. Install version 1.8 or later.'
        : `osm2pgsql failed (${errorCode}): ${(error as { stderr: string }).stderr.trim()}`;
    throw new Error(message, { cause: error });
  }
}
