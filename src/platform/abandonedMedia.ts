import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { Db } from '../core/database/database';
import { listDrafts } from '../core/entries/draftStore';
import { findCameraFile } from './cameraFiles';
import { getRecordingDirectory } from './recordingFiles';
import { getIosTemporaryDirectory } from './storagePaths';

/** What expo-image-manipulator and react-native-image-picker put in the cache. */
const LIBRARY_FILE_PATTERN = /^(ImageManipulator|rn_image_picker_lib_temp_.*)$/;

/** The composer recovers these files, and Android's camera can still be writing one. */
async function listRecoverableFileNames(db: Db): Promise<string[]> {
  const fileNames: string[] = [];
  for (const { unfinishedCapture: capture } of await listDrafts(db)) {
    if (capture === null) continue;
    const fileName =
      capture.type === 'voice' ? capture.fileName : (await findCameraFile(capture))?.name;
    if (fileName !== undefined) fileNames.push(fileName);
  }
  return fileNames;
}

async function deleteChildren(
  directory: string,
  keptNames: string[],
  namePattern = /./,
): Promise<void> {
  const { fs } = ReactNativeBlobUtil;
  const names = (await fs.ls(directory)).filter(
    (name) => namePattern.test(name) && !keptNames.includes(name),
  );
  await Promise.allSettled(names.map((name) => fs.unlink(`${directory}/${name}`)));
}

/**
 * Deletes the photos, recordings and documents that a killed process left outside the journal.
 * Call it only at process start, when no picker or recorder has a file open. It never rejects: the
 * next start is the retry.
 */
export async function deleteAbandonedMedia(db: Db): Promise<void> {
  const keptNames = await listRecoverableFileNames(db).catch(() => null);
  if (keptNames === null) return;
  await Promise.allSettled([
    deleteChildren(ReactNativeBlobUtil.fs.dirs.CacheDir, keptNames, LIBRARY_FILE_PATTERN),
    deleteChildren(getRecordingDirectory(), keptNames),
    // Both iOS pickers copy into this directory, under arbitrary names.
    Platform.OS === 'ios' && deleteChildren(getIosTemporaryDirectory(), keptNames),
  ]);
}
