import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import type { Db } from '../core/database/database';
import { listDrafts } from '../core/entries/draftStore';
import { getIosTemporaryDirectory } from './storagePaths';

/** What expo-audio, expo-image-manipulator and react-native-image-picker put in the cache. */
const LIBRARY_FILE_PATTERN = /^(ExpoAudio|Audio|ImageManipulator|rn_image_picker_lib_temp_.*)$/;

async function deleteChildren(directory: string, namePattern = /./): Promise<void> {
  const { fs } = ReactNativeBlobUtil;
  const names = (await fs.ls(directory)).filter((name) => namePattern.test(name));
  await Promise.allSettled(names.map((name) => fs.unlink(`${directory}/${name}`)));
}

/**
 * Deletes the photos, recordings and documents that a killed process left outside the journal.
 * Call it only at process start. It never rejects: the next start is the retry.
 */
export async function deleteAbandonedMedia(db: Db): Promise<void> {
  const drafts = await listDrafts(db).catch(() => null);
  // The composer recovers one of these files, and Android's camera can still be writing it.
  if (drafts === null || drafts.some((draft) => draft.unfinishedCapture !== null)) return;
  await Promise.allSettled([
    deleteChildren(ReactNativeBlobUtil.fs.dirs.CacheDir, LIBRARY_FILE_PATTERN),
    // Both iOS pickers copy into this directory, under arbitrary names.
    Platform.OS === 'ios' && deleteChildren(getIosTemporaryDirectory()),
  ]);
}
