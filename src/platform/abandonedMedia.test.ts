import fs from 'node:fs';
import { dirname } from 'node:path';
import { Platform } from 'react-native';
import { buildDraft } from '../../test/support/drafts';
import { createAppContainer, dirs } from '../../test/support/phoneFileLibraries';
import { createTestJournal, TEST_NOW_MS } from '../../test/support/testJournal';
import type { Db } from '../core/database/database';
import { storeDraft } from '../core/entries/draftStore';
import { deleteAbandonedMedia } from './abandonedMedia';

jest.mock(
  'react-native-blob-util',
  () => require('../../test/support/phoneFileLibraries').blobUtil,
);

jest.mock(
  'expo-file-system',
  () => require('../../test/support/phoneFileLibraries').expoFileSystem,
);

const RECORDING_DIRECTORY_NAME = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';

let container: string;
let db: Db;

beforeEach(() => {
  container = createAppContainer();
  ({ db } = createTestJournal());
});

async function isDeleted(path: string) {
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, 'content');
  await deleteAbandonedMedia(db);
  return !fs.existsSync(path);
}

test.each([
  `${RECORDING_DIRECTORY_NAME}/recording-1.aac`,
  'ImageManipulator/1.jpg',
  'rn_image_picker_lib_temp_1.jpg',
])('the cached file %s is deleted', async (path) => {
  expect(await isDeleted(`${dirs.CacheDir}/${path}`)).toBe(true);
});

test('the file of an unfinished camera capture is kept', async () => {
  const unfinishedCapture = { type: 'photo', startedAtMs: 1 } as const;
  await storeDraft(db, buildDraft({ unfinishedCapture }), TEST_NOW_MS);

  expect(await isDeleted(`${dirs.CacheDir}/rn_image_picker_lib_temp_1.jpg`)).toBe(false);
});

test.each([
  ['recording-1.aac', false],
  ['recording-2.aac', true],
])('while recording-1.aac is unfinished, %s is deleted: %s', async (name, expected) => {
  const unfinishedCapture = { type: 'voice', fileName: 'recording-1.aac' } as const;
  await storeDraft(db, buildDraft({ unfinishedCapture }), TEST_NOW_MS);

  expect(await isDeleted(`${dirs.CacheDir}/${RECORDING_DIRECTORY_NAME}/${name}`)).toBe(expected);
});

test('an export is kept, because a share target can still be reading it', async () => {
  expect(await isDeleted(`${dirs.CacheDir}/cache/exports/journal.gpx`)).toBe(false);
});

test('the tmp directory is emptied on iOS only', async () => {
  expect(await isDeleted(`${container}/tmp/5D1A.jpg`)).toBe(Platform.OS === 'ios');
});
