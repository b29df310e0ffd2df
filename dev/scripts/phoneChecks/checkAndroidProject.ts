import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { REPOSITORY_DIRECTORY, runExpoTool } from './runExpoTool';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const LIBRARY_MANIFESTS = 'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml';

/** Each permission of the app, with the feature that uses it. */
const EXPECTED_PERMISSIONS = {
  ACCESS_BACKGROUND_LOCATION: 'recording',
  ACCESS_COARSE_LOCATION: 'recording',
  ACCESS_FINE_LOCATION: 'recording',
  ACCESS_MEDIA_LOCATION: 'photo import',
  ACCESS_NETWORK_STATE: 'maps',
  BILLING: 'Plus',
  DETECT_SCREEN_CAPTURE: 'app lock: expo-screen-capture throws at start-up without it',
  FOREGROUND_SERVICE: 'recording',
  FOREGROUND_SERVICE_LOCATION: 'recording',
  INTERNET: 'maps, name lookups and Plus',
  MODIFY_AUDIO_SETTINGS: 'voice notes',
  POST_NOTIFICATIONS: 'recording notice and backup reminder',
  READ_EXTERNAL_STORAGE: 'photo import up to Android 12',
  READ_MEDIA_IMAGES: 'photo import',
  READ_MEDIA_VISUAL_USER_SELECTED: 'photo import with limited access',
  RECEIVE_BOOT_COMPLETED: 'recording after a restart',
  RECORD_AUDIO: 'voice notes',
  USE_BIOMETRIC: 'app lock',
  USE_FINGERPRINT: 'app lock up to Android 8',
  VIBRATE: 'haptics',
  WAKE_LOCK: 'background tasks',
  WRITE_EXTERNAL_STORAGE: 'photo import up to Android 12: expo-media-library reads only with it',
};

/** Approximates Gradle's merge. Permissions of Maven dependencies are not visible without it. */
async function listMergedPermissions(appManifest: AndroidManifest): Promise<string[]> {
  const libraryManifests = await Promise.all(
    globSync(join(REPOSITORY_DIRECTORY, LIBRARY_MANIFESTS)).map((path) =>
      AndroidConfig.Manifest.readAndroidManifestAsync(path),
    ),
  );
  const declarations = [appManifest, ...libraryManifests].flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const names = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].map((name) => name.slice(name.lastIndexOf('.') + 1)).sort();
}

function checkBackupExclusion(manifest: AndroidManifest, mainDirectory: string): void {
  assert.partialDeepStrictEqual(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$, {
    'android:allowBackup': 'false',
    'android:fullBackupContent': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  const rules = readFileSync(join(mainDirectory, 'res/xml/data_extraction_rules.xml'), 'utf8');
  for (const section of ['cloud-backup', 'device-transfer']) {
    assert.match(rules, new RegExp(`<${section}>.*<exclude domain="file".*</${section}>`, 's'));
  }
}

function checkTelemetryRemoval(manifest: AndroidManifest): void {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.match(JSON.stringify(application.service), /CctBackendFactory","tools:node":"remove"/);
  for (const flag of [
    'firebase_messaging_auto_init_enabled',
    'firebase_analytics_collection_enabled',
  ]) {
    assert.equal(AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, flag), 'false');
  }
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const mainDirectory = join(projectDirectory, 'android/app/src/main');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(mainDirectory, 'AndroidManifest.xml'),
  );

  assert.deepEqual(await listMergedPermissions(manifest), Object.keys(EXPECTED_PERMISSIONS));
  checkBackupExclusion(manifest, mainDirectory);
  checkTelemetryRemoval(manifest);
  assert.equal(
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$['android:supportsRtl'],
    'false',
  );
  assert.match(
    runExpoTool('autolinking', ['react-native-config', '--platform', 'android', '--json']),
    /react-native-ml-kit/,
  );
  console.log('android: permissions, backup exclusion and telemetry removal are as expected');
}
