import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const DISABLED_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

/** expo-notifications links Firebase Messaging, although the app uses only local notifications. */
export const withoutFirebaseStartup: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    for (const flag of DISABLED_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    }
    return manifestConfig;
  });
