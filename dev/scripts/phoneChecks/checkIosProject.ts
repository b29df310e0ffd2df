import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runExpoTool } from './runExpoTool';

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
/** expo-dev-launcher adds this key, and a build phase that removes it from release builds. */
const DEBUG_USAGE_KEY = 'NSLocalNetworkUsageDescription';

function readPlist(projectDirectory: string, filePattern: string): Record<string, unknown> {
  const [path] = globSync(join(projectDirectory, 'ios/*', filePattern));
  assert(path, `The iOS project has no ${filePattern}.`);
  return { ...plist.parse(readFileSync(path, 'utf8')) };
}

function checkLinkedModules(): void {
  const reactNativeModules = runExpoTool('autolinking', [
    'react-native-config',
    '--platform',
    'ios',
    '--json',
  ]);
  assert.match(reactNativeModules, /react-native-maps/);
  assert.doesNotMatch(reactNativeModules, /react-native-ml-kit/, 'ML Kit is linked on iOS.');

  const expoModules = runExpoTool('autolinking', ['resolve', '--platform', 'apple', '--json']);
  for (const name of ['camera-permission', 'image-classifier', 'visit-monitor']) {
    assert(expoModules.includes(`modules/${name}`), `modules/${name} is not linked on iOS.`);
  }
}

export function checkIosProject(projectDirectory: string): void {
  const infoPlist = readPlist(projectDirectory, 'Info.plist');
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEBUG_USAGE_KEY,
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  for (const key of usageKeys) {
    assert.doesNotMatch(String(infoPlist[key]), /PRODUCT_NAME/, `${key} is a library's default.`);
  }

  // expo-task-manager adds `fetch`.
  assert.deepEqual(infoPlist.UIBackgroundModes, ['fetch', 'location']);
  assert.equal(infoPlist.UIFileSharingEnabled, undefined);
  assert.partialDeepStrictEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
  });
  assert.deepEqual(
    readPlist(projectDirectory, '*.entitlements'),
    {},
    'The app needs no push or iCloud entitlement.',
  );
  checkLinkedModules();
  console.log(
    'ios: usage strings, background modes, entitlements and linked modules are as expected',
  );
}
