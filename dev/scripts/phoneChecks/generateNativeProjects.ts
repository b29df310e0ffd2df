import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from '../../node/temporaryDirectories';
import { REPOSITORY_DIRECTORY, runExpoTool } from './runExpoTool';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'tsconfig.json', 'assets', 'plugins'];

/** Runs `expo prebuild` on a copy, which leaves a developer's ios/ and android/ untouched. */
export function generateNativeProjects(): string {
  const projectDirectory = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(REPOSITORY_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    join(REPOSITORY_DIRECTORY, 'node_modules'),
    join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpoTool('cli', ['prebuild', '--no-install'], projectDirectory);
  return projectDirectory;
}
