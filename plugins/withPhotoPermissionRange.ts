import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const READ_IMAGES_PERMISSION = 'android.permission.READ_MEDIA_IMAGES';

/**
 * expo-screen-capture declares the photo permission with `maxSdkVersion="33"`. Gradle would merge
 * that limit into the app's declaration, which would disable photo import from Android 14.
 */
export const withPhotoPermissionRange: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(
        ({ $ }) => $['android:name'] !== READ_IMAGES_PERMISSION,
      ),
      { $: { 'android:name': READ_IMAGES_PERMISSION, 'tools:node': 'replace' } },
    ];
    return manifestConfig;
  });
