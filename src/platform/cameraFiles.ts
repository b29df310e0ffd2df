import { File } from 'expo-file-system';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { CameraCapture } from '../core/media/mediaPicker';
import { toFileUri } from './storagePaths';

const CAMERA_FILE_PATTERNS = {
  photo: /^rn_image_picker_lib_temp_.*\.jpg$/,
  video: /^rn_image_picker_lib_temp_.*\.mp4$/,
};

/**
 * On Android the picker creates an empty file, which the camera app then writes. Files that were
 * modified later belong to other captures. On iOS the camera ends with the app and leaves no file.
 */
export async function findCameraFile({ type, startedAtMs }: CameraCapture): Promise<File | null> {
  const { fs } = ReactNativeBlobUtil;
  const getModifiedAtMs = (file: File): number => file.lastModified ?? 0;
  const files = (await fs.ls(fs.dirs.CacheDir))
    .filter((name) => CAMERA_FILE_PATTERNS[type].test(name))
    .map((name) => new File(toFileUri(`${fs.dirs.CacheDir}/${name}`)))
    .filter((file) => getModifiedAtMs(file) >= startedAtMs)
    .sort((first, second) => getModifiedAtMs(first) - getModifiedAtMs(second));
  return files[0] ?? null;
}
