import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { MediaPicker, MediaPickerResult } from '../core/media/mediaPicker';

function toResult({ didCancel, errorCode, assets = [] }: ImagePickerResponse): MediaPickerResult {
  if (didCancel) return { status: 'cancelled' };
  if (errorCode === 'permission') return { status: 'permission_denied' };
  if (errorCode === 'camera_unavailable') return { status: 'camera_unavailable' };
  if (errorCode !== undefined)
    throw new Error(`The image picker failed with errorCode ${errorCode}.`);

  const media = assets.map(({ uri, type, duration }) => {
    if (uri === undefined) throw new Error('The image picker returned an asset without a uri.');
    // Android reports a duration of 0 when it cannot read the metadata.
    return { uri, mimeType: type ?? null, durationSeconds: duration || null };
  });
  return media.length === 0 ? { status: 'cancelled' } : { status: 'picked', media };
}

/** `includeExtra` stays off, because on iOS it asks for access to the whole photo library. */
export function createImagePicker(): MediaPicker {
  return {
    async pickPhotos({ source, maxCount }) {
      // iOS can return HEIC data named .jpg. `storePhoto` decodes by content and writes a JPEG.
      return toResult(
        source === 'camera'
          ? await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' })
          : await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount }),
      );
    },
    async pickVideo({ source, maxDurationSeconds }) {
      return toResult(
        source === 'camera'
          ? await launchCamera({
              mediaType: 'video',
              durationLimit: maxDurationSeconds,
              presentationStyle: 'fullScreen',
            })
          : await launchImageLibrary({ mediaType: 'video', selectionLimit: 1 }),
      );
    },
  };
}
