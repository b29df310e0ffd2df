import { createVideoPlayer } from 'expo-video';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createAppContainer, dirs } from '../../test/support/phoneFileLibraries';
import { createImagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

jest.mock(
  'react-native-blob-util',
  () => require('../../test/support/phoneFileLibraries').blobUtil,
);
jest.mock(
  'expo-file-system',
  () => require('../../test/support/phoneFileLibraries').expoFileSystem,
);
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

const mockRequestCameraAccess = jest.fn();
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: () => ({ requestAccess: mockRequestCameraAccess }),
}));

const PHOTO_ASSET = Platform.select({
  ios: {
    uri: 'file:///var/mobile/tmp/5D1A.jpg',
    type: 'image/jpg',
    fileName: '5D1A.jpg',
    fileSize: 2048,
  },
  default: {
    uri: 'file:///data/user/0/app/cache/rn_image_picker_lib_temp_1.jpg',
    type: 'image/jpeg',
    originalPath: '/sdcard/1.jpg',
  },
});
const VIDEO_ASSET = Platform.select({
  ios: { uri: 'file:///var/mobile/tmp/trim.MOV', type: 'video/quicktime', duration: 12.48 },
  default: {
    uri: 'file:///data/user/0/app/cache/rn_image_picker_lib_temp_2.mp4',
    type: 'video/mp4',
    duration: 12,
  },
});
const picker = createImagePicker();
const takePhoto = () => picker.pickPhotos({ source: 'camera', maxCount: 1 });
const recordVideo = () => picker.pickVideo({ source: 'camera', maxDurationSeconds: 300 });

function setPlayerDuration(duration: number) {
  const player = { status: 'readyToPlay', duration, release: jest.fn() };
  jest.mocked(createVideoPlayer).mockReturnValue(player as never);
}

beforeEach(() => mockRequestCameraAccess.mockResolvedValue(true));

test('returns each photo chosen from the library', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [PHOTO_ASSET, PHOTO_ASSET] });
  const photo = { uri: PHOTO_ASSET.uri, mimeType: PHOTO_ASSET.type, durationSeconds: null };

  expect(await picker.pickPhotos({ source: 'library', maxCount: 5 })).toEqual({
    status: 'picked',
    media: [photo, photo],
  });
  expect(launchImageLibrary).toHaveBeenLastCalledWith({ mediaType: 'photo', selectionLimit: 5 });
});

test('returns a recorded video with its duration', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ assets: [VIDEO_ASSET] });

  expect(await recordVideo()).toMatchObject({
    media: [{ uri: VIDEO_ASSET.uri, durationSeconds: VIDEO_ASSET.duration }],
  });
  expect(launchCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({ mediaType: 'video', durationLimit: 300 }),
  );
});

test('only iOS needs the camera permission', async () => {
  mockRequestCameraAccess.mockResolvedValue(false);
  jest.mocked(launchCamera).mockResolvedValue({ assets: [PHOTO_ASSET] });

  expect((await takePhoto()).status).toBe(Platform.OS === 'ios' ? 'permission_denied' : 'picked');
});

test('the video player supplies a duration that the picker lacks', async () => {
  setPlayerDuration(421.5);
  jest.mocked(launchCamera).mockResolvedValue({ assets: [{ uri: VIDEO_ASSET.uri, duration: 0 }] });

  expect(await recordVideo()).toMatchObject({ media: [{ durationSeconds: 421.5 }] });
});

test('treats a duration of 0 and a missing type as unknown', async () => {
  setPlayerDuration(0);
  jest.mocked(launchCamera).mockResolvedValue({ assets: [{ uri: VIDEO_ASSET.uri, duration: 0 }] });

  expect(await recordVideo()).toMatchObject({ media: [{ mimeType: null, durationSeconds: null }] });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ assets: [] }, 'cancelled'],
  [{ errorCode: 'permission' as const }, 'permission_denied'],
  [{ errorCode: 'camera_unavailable' as const }, 'camera_unavailable'],
])('maps the response %j to %s', async (response, status) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await takePhoto()).toEqual({ status });
});

test('rejects on any other error without quoting its message', async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValue({ errorCode: 'others', errorMessage: '/sdcard/Home.jpg' });

  await expect(takePhoto()).rejects.toThrow(/^The image picker failed with errorCode others\.$/);
});

test('rejects an asset without a uri', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ assets: [{}] });

  await expect(takePhoto()).rejects.toThrow('without a uri');
});

describe('findCameraMedia', () => {
  const startedAtMs = Date.parse('2026-05-04T12:00:00Z');

  beforeEach(() => void createAppContainer());

  function writeCacheFile({
    name = 'rn_image_picker_lib_temp_1.jpg',
    content = 'image',
    delayMs = 5000,
  }) {
    const path = `${dirs.CacheDir}/${name}`;
    const modifiedAt = new Date(startedAtMs + delayMs);
    fs.writeFileSync(path, content);
    fs.utimesSync(path, modifiedAt, modifiedAt);
    return pathToFileURL(path).href;
  }

  test('returns the photo that the camera wrote', async () => {
    const uri = writeCacheFile({});

    expect(await picker.findCameraMedia({ type: 'photo', startedAtMs })).toMatchObject({ uri });
  });

  test('returns a video with its duration', async () => {
    const uri = writeCacheFile({ name: 'rn_image_picker_lib_temp_1.mp4' });
    setPlayerDuration(12);

    expect(await picker.findCameraMedia({ type: 'video', startedAtMs })).toEqual({
      uri,
      mimeType: 'video/mp4',
      durationSeconds: 12,
    });
  });

  test('ignores the photo of a later capture', async () => {
    writeCacheFile({ name: 'rn_image_picker_lib_temp_1.jpg', delayMs: 60_000 });
    writeCacheFile({ name: 'rn_image_picker_lib_temp_2.jpg', content: '' });

    expect(await picker.findCameraMedia({ type: 'photo', startedAtMs })).toBeNull();
  });

  test.each([
    ['the empty file of a cancelled capture', { content: '' }],
    ['a file from before the camera opened', { delayMs: -5000 }],
    ['a file of the other type', { name: 'rn_image_picker_lib_temp_1.mp4' }],
    ['a file of another library', { name: 'poster.jpg' }],
  ])('ignores %s', async (_description, file) => {
    writeCacheFile(file);

    expect(await picker.findCameraMedia({ type: 'photo', startedAtMs })).toBeNull();
  });
});
