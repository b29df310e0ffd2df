import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { PhotoLocationsWithheldError } from '../core/import/photos/photoLibrary';
import { createPhonePhotoLibrary } from './photoLibrary';

// Only the native module is replaced, so the library's own argument checks run.
jest.mock('expo', () => {
  const nativeModule = {
    MediaType: { photo: 'photo' },
    SortBy: { creationTime: 'creationTime' },
    CHANGE_LISTENER_NAME: 'mediaLibraryDidChange',
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    presentPermissionsPickerAsync: jest.fn(),
    getAssetsAsync: jest.fn(),
    addListener: jest.fn(),
  };
  return { ...jest.requireActual('expo'), requireNativeModule: () => nativeModule };
});

const nativeModule = requireNativeModule('ExpoMediaLibrary');
const photoLibrary = createPhonePhotoLibrary();
const IS_ANDROID = Platform.OS === 'android';
const FIRST_PAGE = { interval: null, cursor: null };
const LOCATION = { latitude: 41.1496, longitude: -8.611 };
const NO_ACCESS = { granted: false, accessPrivileges: 'none' };

/** As built by `MediaLibraryUtilities.swift` and `AssetUtils.kt`. */
const NATIVE_ASSET = IS_ANDROID
  ? {
      id: '17',
      uri: 'file:///storage/emulated/0/DCIM/trip #1.jpg',
      creationTime: 1777802400250,
      location: LOCATION,
      exif: { Make: 'Camera' },
    }
  : {
      id: 'A1-B2/L0/001',
      uri: 'ph://A1-B2/L0/001',
      creationTime: 1777802400250.042,
      location: LOCATION,
    };

function setNativePage(assets: object[], hasNextPage = false) {
  nativeModule.getAssetsAsync.mockResolvedValue({
    assets,
    hasNextPage,
    endCursor: '200',
    totalCount: 450,
  });
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, accessPrivileges: 'all' }, 'full'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [NO_ACCESS, 'denied'],
])('the prompt answer %j gives %s access', async (answer, expected) => {
  nativeModule.getPermissionsAsync.mockResolvedValue(NO_ACCESS);
  nativeModule.requestPermissionsAsync.mockResolvedValue(answer);

  expect(await photoLibrary.requestAccess()).toBe(expected);
});

test('limited access is not requested again', async () => {
  nativeModule.getPermissionsAsync.mockResolvedValue({
    granted: true,
    accessPrivileges: 'limited',
  });

  await photoLibrary.requestAccess();

  expect(nativeModule.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a query asks for photos with locations by ascending time, with exclusive bounds', async () => {
  setNativePage([]);

  await photoLibrary.listPhotos({ interval: { startMs: 1000, endMs: 2000 }, cursor: '200' });

  expect(nativeModule.getAssetsAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaType: ['photo'],
      sortBy: ['creationTime ASC'],
      after: '200',
      createdAfter: 999,
      createdBefore: 2000,
      resolveWithFullInfo: true,
    }),
  );
});

test('an asset keeps only its id, a readable URI, a whole time and its position', async () => {
  setNativePage([NATIVE_ASSET]);

  expect((await photoLibrary.listPhotos(FIRST_PAGE)).assets).toEqual([
    {
      id: NATIVE_ASSET.id,
      uri: IS_ANDROID ? 'content://media/external/images/media/17' : 'ph://A1-B2/L0/001',
      takenAtMs: 1777802400250,
      coordinate: LOCATION,
    },
  ]);
});

test('an asset without a time and a location has time 0 and no coordinate', async () => {
  const unknownFields = IS_ANDROID
    ? { creationTime: 0, location: null }
    : { creationTime: null, location: undefined };
  setNativePage([{ ...NATIVE_ASSET, ...unknownFields }]);

  expect((await photoLibrary.listPhotos(FIRST_PAGE)).assets).toMatchObject([
    { takenAtMs: 0, coordinate: null },
  ]);
});

test.each([
  ['a page with a successor', [NATIVE_ASSET], true, '200'],
  ['the last page', [NATIVE_ASSET], false, null],
  ['an empty page that claims a successor', [], true, null],
])('the cursor after %s', async (_name, assets, hasNextPage, expected) => {
  setNativePage(assets, hasNextPage);

  expect((await photoLibrary.listPhotos(FIRST_PAGE)).nextCursor).toBe(expected);
});

test('a missing media location permission is reported as withheld locations', async () => {
  nativeModule.getAssetsAsync.mockRejectedValue(
    new Error('Cannot access ExifInterface because of missing ACCESS_MEDIA_LOCATION permission'),
  );

  await expect(photoLibrary.listPhotos(FIRST_PAGE)).rejects.toThrow(PhotoLocationsWithheldError);
});

test('any other error is passed on', async () => {
  const error = new Error("Couldn't find cursor");
  nativeModule.getAssetsAsync.mockRejectedValue(error);

  await expect(photoLibrary.listPhotos(FIRST_PAGE)).rejects.toBe(error);
});

test('selectMorePhotos opens the picker of the platform', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34 as never);

  await photoLibrary.selectMorePhotos();

  expect(
    IS_ANDROID ? nativeModule.requestPermissionsAsync : nativeModule.presentPermissionsPickerAsync,
  ).toHaveBeenCalled();
});

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  nativeModule.addListener.mockReturnValue({ remove });

  photoLibrary.subscribeToChanges(() => undefined)();

  expect(remove).toHaveBeenCalled();
});
