import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const RULES_RESOURCE = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function createRulesXml(): string {
  const exclusions = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`);
  const sections = ['cloud-backup', 'device-transfer'].flatMap((section) => [
    `  <${section}>`,
    ...exclusions,
    `  </${section}>`,
  ]);
  return ['<data-extraction-rules>', ...sections, '</data-extraction-rules>', ''].join('\n');
}

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(join(directory, `${RULES_RESOURCE}.xml`), createRulesXml());
      return modConfig;
    },
  ]);

/** From Android 12, `allowBackup: false` stops cloud backup but not device-to-device transfer. */
export const withoutAndroidBackup: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesFile(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:fullBackupContent'] = 'false';
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE}`;
    return manifestConfig;
  });
