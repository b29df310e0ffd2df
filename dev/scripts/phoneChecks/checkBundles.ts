import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from '../../node/temporaryDirectories';
import { runExpoTool } from './runExpoTool';

const NON_PRODUCT_SOURCE =
  /^\/?(dev|test|bench|server)\/|node_modules\/(better-sqlite3|@sqlite\.org)\//;

/** Compiles both Hermes bundles from index.ts and asserts that no development code is in them. */
export function checkBundles(): void {
  const outputDirectory = createTemporaryDirectory();
  const platformArguments = ['--platform', 'ios', '--platform', 'android'];
  runExpoTool('cli', [
    'export',
    ...platformArguments,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);

  for (const platform of ['ios', 'android']) {
    const [bundlePath] = globSync(join(outputDirectory, '_expo/static/js', platform, '*.hbc'));
    assert(bundlePath, `The export has no Hermes bundle for ${platform}.`);
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
      sources: string[];
    };

    assert(
      sources.some((source) => /^\/?src\/platform\/createPhoneServices\.ts$/.test(source)),
      `The ${platform} bundle lacks src/platform/createPhoneServices.ts.`,
    );
    assert.deepEqual(
      sources.filter((source) => NON_PRODUCT_SOURCE.test(source)),
      [],
    );
    const sizeMegabytes = (statSync(bundlePath).size / 1_000_000).toFixed(1);
    console.log(`${platform}: Hermes bundle of ${sizeMegabytes} MB with no development code`);
  }
}
