// Lets this file import the TypeScript modules in plugins/.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { readBuildSettings } from './plugins/buildSettings';
import { withoutAndroidBackup } from './plugins/withoutAndroidBackup';
import { withoutFirebaseStartup } from './plugins/withoutFirebaseStartup';
import { withoutMetricsTransport } from './plugins/withoutMetricsTransport';
import { withPhotoPermissionRange } from './plugins/withPhotoPermissionRange';

const { backendUrl, googleMapsApiKey, applicationId, easProjectId } = readBuildSettings(
  process.env,
);

const ACCENT_COLOR = '#B5411D';
const NOTIFICATION_ICON = './assets/notification-icon.png';
const ALWAYS_LOCATION_USAGE =
  'Your journal notes where you stop, also while the app is closed. Your history stays on this phone.';

const config: ExpoConfig = {
  name: 'Location Journal',
  slug: 'private-location-journal',
  version: '1.0.0',
  scheme: 'locationjournal',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: {
    backendUrl,
    hasMapsKey: googleMapsApiKey !== undefined,
    eas: { projectId: easProjectId },
  },
  ios: {
    bundleIdentifier: applicationId,
    infoPlist: {
      NSCameraUsageDescription: 'The camera takes photos and videos for your journal entries.',
    },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    // The template and libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // The text is English only. Android would mirror it on a phone set to a right-to-left language.
    ['expo-localization', { supportsRTL: false }],
    'expo-iap',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#F8F5EF',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#14120F' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your journal notes where you stop and draws your route. Your history stays on this phone.',
        locationAlwaysAndWhenInUsePermission: ALWAYS_LOCATION_USAGE,
        locationAlwaysPermission: ALWAYS_LOCATION_USAGE,
        locationFullAccuracyPermission:
          'Telling one stop from the next needs your precise location.',
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: 'The microphone records spoken notes and the sound of your videos.',
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission:
          'Your journal reads when and where your photos were taken to build your past stops, on this phone.',
        savePhotosPermission: false,
        preventAutomaticLimitedAccessAlert: true,
        isAccessMediaLocationEnabled: true,
        granularPermissions: ['photo'],
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Face ID unlocks your journal when App lock is on.' },
    ],
    [
      'expo-notifications',
      { icon: NOTIFICATION_ICON, color: ACCENT_COLOR, enableRemoteNotifications: false },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
};

const LOCAL_PLUGINS = [
  withoutAndroidBackup,
  withoutFirebaseStartup,
  withoutMetricsTransport,
  withPhotoPermissionRange,
];

export default LOCAL_PLUGINS.reduce((result, applyPlugin) => applyPlugin(result), config);
