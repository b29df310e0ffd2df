import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type CameraOptions,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { MediaPicker, MediaPickerResult } from '../core/media/mediaPicker';
import { findCameraFile } from './cameraFiles';
import { withLoadedVideo } from './withLoadedVideo';

/** Declared in modules/camera-permission. */
interface CameraPermissionModule {
  requestAccess(): Promise<boolean>;
}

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

async function openCamera(options: CameraOptions): Promise<MediaPickerResult> {
  // On iOS the library does not check the permission, and a denied camera shows a black preview.
  if (Platform.OS === 'ios') {
    const cameraPermission = requireNativeModule<CameraPermissionModule>('CameraPermission');
    if (!(await cameraPermission.requestAccess())) return { status: 'permission_denied' };
  }
  return toResult(await launchCamera({ ...options, presentationStyle: 'fullScreen' }));
}

function readVideoDurationSeconds(uri: string): Promise<number | null> {
  return withLoadedVideo(uri, (player) => player.duration || null).catch(() => null);
}

/** Asks the video player for each duration that the picker could not read. */
async function fillDurations(result: MediaPickerResult): Promise<MediaPickerResult> {
  if (result.status !== 'picked') return result;
  const media = result.media.map(async (video) => ({
    ...video,
    durationSeconds: video.durationSeconds ?? (await readVideoDurationSeconds(video.uri)),
  }));
  return { status: 'picked', media: await Promise.all(media) };
}

/** `includeExtra` stays off, because on iOS it asks for access to the whole photo library. */
export function createImagePicker(): MediaPicker {
  return {
    async pickPhotos({ source, maxCount }) {
      // iOS can return HEIC data named .jpg. `storePhoto` decodes by content and writes a JPEG.
      if (source === 'camera') return openCamera({ mediaType: 'photo' });
      return toResult(await launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount }));
    },
    async pickVideo({ source, maxDurationSeconds }) {
      return fillDurations(
        source === 'camera'
          ? await openCamera({ mediaType: 'video', durationLimit: maxDurationSeconds })
          : toResult(await launchImageLibrary({ mediaType: 'video', selectionLimit: 1 })),
      );
    },
    async findCameraMedia(capture) {
      const file = await findCameraFile(capture);
      if (file === null || file.size === 0) return null;
      const { uri } = file;
      return capture.type === 'photo'
        ? { uri, mimeType: 'image/jpeg', durationSeconds: null }
        : { uri, mimeType: 'video/mp4', durationSeconds: await readVideoDurationSeconds(uri) };
    },
  };
}
