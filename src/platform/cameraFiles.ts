import { File } from 'expo-file-system';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { CameraCapture } from '../core/media/mediaPicker';
import { toFileUri } from './storagePaths';

/** On Android the picker creates such a file, empty, and the camera app then writes it. */
const CAMERA_FILE_PATTERNS = {
  photo: /^rn_image_picker_lib_temp_.*\.jpg$/,
  video: /^rn_image_picker_lib_temp_.*\.mp4$/,
};

/** Resolves to null on iOS, whose camera runs in the app's process and ends with it. */
export async function findCameraFileUri({
  type,
  startedAtMs,
}: CameraCapture): Promise<string | null> {
  const { fs } = ReactNativeBlobUtil;
  const uris = (await fs.ls(fs.dirs.CacheDir))
    .filter((name) => CAMERA_FILE_PATTERNS[type].test(name))
    .map((name) => toFileUri(`${fs.dirs.CacheDir}/${name}`));
  const writtenUri = uris.find((uri) => {
    const { size, lastModified } = new File(uri);
    return size > 0 && lastModified !== null && lastModified >= startedAtMs;
  });
  return writtenUri ?? null;
}
