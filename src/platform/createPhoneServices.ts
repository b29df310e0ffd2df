import { Platform } from 'react-native';
import { createHttpPlaceNamer } from '../core/places/httpPlaceNamer';
import { createEntitlementClient } from '../core/purchase/entitlementClient';
import { createLiveDatabase } from '../core/storage/liveDatabase';
import type { AppServices } from '../services/appServices';
import { createPhoneArchiver } from './archiver';
import { getBuildConfig } from './buildConfig';
import { createPhoneClock } from './clock';
import { createExpoAudioPlayer } from './expoAudioPlayer';
import { createExpoAudioRecorder } from './expoAudioRecorder';
import { createExpoDeviceAuthenticator } from './expoDeviceAuthenticator';
import { createExpoDocumentPicker } from './expoDocumentPicker';
import { createExpoImageProcessor } from './expoImageProcessor';
import { createExpoPurchaseGate } from './expoPurchaseGate';
import { ExpoVideoPlayer } from './ExpoVideoPlayer';
import { createPhoneFileStore } from './fileStore';
import { createPhoneHaptics } from './haptics';
import { createImagePicker } from './imagePicker';
import { createPhoneLocale } from './locale';
import { createPhoneLocationTracker } from './location/phoneLocationTracker';
import { createPhonePermissions } from './location/phonePermissions';
import { createMlKitPhotoLabeler } from './mlKitPhotoLabeler';
import { createNativeMapView } from './nativeMapView';
import { NativeTimePicker } from './NativeTimePicker';
import { createPhoneNotifier } from './notifier';
import { createPhonePhotoLibrary } from './photoLibrary';
import { createPhoneScreenWakeLock } from './screenWakeLock';
import { createPhoneShareSheet } from './shareSheet';
import { createPhoneSqliteEngine } from './sqliteEngine';
import { createVisionPhotoLabeler } from './visionPhotoLabeler';

/** Call it once per process: screens and background tasks share its one database connection. */
export function createPhoneServices(): AppServices {
  const { backendUrl, hasMapsKey } = getBuildConfig();
  const clock = createPhoneClock();
  const fileStore = createPhoneFileStore();
  const sqlite = createPhoneSqliteEngine();
  const database = createLiveDatabase({ sqlite, fileStore });

  return {
    database,
    sqlite,
    clock,
    fileStore,
    locale: createPhoneLocale(),
    haptics: createPhoneHaptics(),
    screenWakeLock: createPhoneScreenWakeLock(),
    locationTracker: createPhoneLocationTracker({ db: database.db, clock }),
    permissions: createPhonePermissions(),
    placeNamer: createHttpPlaceNamer({ backendUrl }),
    purchaseGate: createExpoPurchaseGate(createEntitlementClient({ backendUrl })),
    photoLibrary: createPhonePhotoLibrary(),
    photoLabeler: Platform.OS === 'ios' ? createVisionPhotoLabeler() : createMlKitPhotoLabeler(),
    mediaPicker: createImagePicker(),
    documentPicker: createExpoDocumentPicker(),
    imageProcessor: createExpoImageProcessor(),
    audioRecorder: createExpoAudioRecorder(),
    audioPlayer: createExpoAudioPlayer(),
    archiver: createPhoneArchiver(fileStore),
    shareSheet: createPhoneShareSheet(),
    notifier: createPhoneNotifier(),
    deviceAuthenticator: createExpoDeviceAuthenticator(),
    MapView: createNativeMapView({ hasMapsKey }),
    VideoPlayer: ExpoVideoPlayer,
    TimePicker: NativeTimePicker,
  };
}
