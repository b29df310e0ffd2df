import type { LocaleSettings } from '../../src/core/format/locale';
import type { AppServices } from '../../src/services/appServices';
import { createFakeArchiver } from './fakeArchiver';
import { createFakeAudioPlayer } from './fakeAudioPlayer';
import { createFakeAudioRecorder } from './fakeAudioRecorder';
import type { FakeDependencies } from './fakeDependencies';
import { createFakeDeviceAuthenticator } from './fakeDeviceAuthenticator';
import { createFakeDocumentPicker } from './fakeDocumentPicker';
import { createFakeImageProcessor } from './fakeImageProcessor';
import { createFakeLocationTracker } from './fakeLocationTracker';
import { FakeMapView } from './FakeMapView';
import { createFakeMediaPicker } from './fakeMediaPicker';
import { createFakeNotifier } from './fakeNotifier';
import { createFakePermissions } from './fakePermissions';
import { createFakePhotoLabeler } from './fakePhotoLabeler';
import { createFakePhotoLibrary } from './fakePhotoLibrary';
import { createFakePlaceNamer } from './fakePlaceNamer';
import { createFakePurchaseGate } from './fakePurchaseGate';
import { createFakeShareSheet } from './fakeShareSheet';
import { FakeTimePicker } from './FakeTimePicker';
import { FakeVideoPlayer } from './FakeVideoPlayer';

const FAKE_LOCALE: LocaleSettings = {
  languageTag: 'en-GB',
  uses24HourClock: true,
  usesMiles: false,
  firstWeekday: 1,
};

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- The inferred type keeps the controls of each fake.
export function createFakeServices(dependencies: FakeDependencies) {
  const { database, sqlite, fileStore, clock } = dependencies;
  return {
    database,
    sqlite,
    fileStore,
    clock,
    locale: { getSettings: () => FAKE_LOCALE },
    haptics: { playSelection: () => undefined, playSuccess: () => undefined },
    screenWakeLock: { acquire: () => () => undefined },
    locationTracker: createFakeLocationTracker(dependencies),
    permissions: createFakePermissions(),
    placeNamer: createFakePlaceNamer(),
    purchaseGate: createFakePurchaseGate(),
    photoLibrary: createFakePhotoLibrary(dependencies),
    photoLabeler: createFakePhotoLabeler(dependencies),
    mediaPicker: createFakeMediaPicker(dependencies),
    documentPicker: createFakeDocumentPicker(dependencies),
    imageProcessor: createFakeImageProcessor(dependencies),
    audioRecorder: createFakeAudioRecorder(dependencies),
    audioPlayer: createFakeAudioPlayer(dependencies),
    archiver: createFakeArchiver(dependencies),
    shareSheet: createFakeShareSheet(),
    notifier: createFakeNotifier(),
    deviceAuthenticator: createFakeDeviceAuthenticator(),
    MapView: FakeMapView,
    VideoPlayer: FakeVideoPlayer,
    TimePicker: FakeTimePicker,
  } satisfies AppServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
