// Only the legacy API returns the locations of a whole page in one call, and downloads nothing.
import * as MediaLibrary from 'expo-media-library/legacy';
import { Platform } from 'react-native';
import {
  PhotoLocationsWithheldError,
  type PhotoAccess,
  type PhotoAsset,
  type PhotoLibrary,
  type PhotoPage,
  type PhotoQuery,
} from '../core/import/photos/photoLibrary';

/** Android reads the EXIF data of each photo, so a page takes about 0.6 s there. */
const PAGE_SIZE = 200;

async function requestAccess(): Promise<PhotoAccess> {
  // With limited access, Android would show its picker on every request.
  let permission = await MediaLibrary.getPermissionsAsync(false, ['photo']);
  if (!permission.granted)
    permission = await MediaLibrary.requestPermissionsAsync(false, ['photo']);
  if (!permission.granted) return 'denied';
  return permission.accessPrivileges === 'limited' ? 'limited' : 'full';
}

function toPhotoAsset({ id, uri, creationTime, location }: MediaLibrary.Asset): PhotoAsset {
  return {
    id,
    // Android's `uri` is an unescaped path, which a `#` or `%` in the file name breaks.
    uri: Platform.OS === 'android' ? `content://media/external/images/media/${id}` : uri,
    // iOS reports fractions of a millisecond, and null for an unknown time.
    takenAtMs: Math.round(creationTime ?? 0),
    coordinate: location ? { latitude: location.latitude, longitude: location.longitude } : null,
  };
}

/** Android rejects the whole page without the `ACCESS_MEDIA_LOCATION` permission. */
function isLocationPermissionError(error: unknown): boolean {
  return error instanceof Error && error.message.includes('ACCESS_MEDIA_LOCATION');
}

async function listPhotos({ interval, cursor }: PhotoQuery): Promise<PhotoPage> {
  try {
    const page = await MediaLibrary.getAssetsAsync({
      mediaType: 'photo',
      first: PAGE_SIZE,
      after: cursor ?? undefined,
      sortBy: [['creationTime', true]],
      // Both bounds are exclusive.
      ...(interval && { createdAfter: interval.startMs - 1, createdBefore: interval.endMs }),
      // Android returns locations only with this option. iOS ignores it.
      resolveWithFullInfo: true,
    });
    // An empty page leaves the cursor unchanged, so following it would never end.
    const hasNextPage = page.hasNextPage && page.assets.length > 0;
    return {
      assets: page.assets.map(toPhotoAsset),
      totalCount: page.totalCount,
      nextCursor: hasNextPage ? page.endCursor : null,
    };
  } catch (error) {
    throw isLocationPermissionError(error) ? new PhotoLocationsWithheldError() : error;
  }
}

export function createPhonePhotoLibrary(): PhotoLibrary {
  return {
    requestAccess,
    listPhotos,
    selectMorePhotos: () => MediaLibrary.presentPermissionsPickerAsync(['photo']),
    subscribeToChanges(listener) {
      const subscription = MediaLibrary.addListener(() => listener());
      return () => subscription.remove();
    },
  };
}
