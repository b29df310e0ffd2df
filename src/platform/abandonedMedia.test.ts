import fs from 'node:fs';
import { dirname } from 'node:path';
import { Platform } from 'react-native';
import { createAppContainer, dirs } from '../../test/support/phoneFileLibraries';
import { deleteAbandonedMedia } from './abandonedMedia';

jest.mock(
  'react-native-blob-util',
  () => require('../../test/support/phoneFileLibraries').blobUtil,
);

let container: string;

beforeEach(() => void (container = createAppContainer()));

async function isDeleted(path: string) {
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, 'content');
  await deleteAbandonedMedia();
  return !fs.existsSync(path);
}

test.each([
  'ExpoAudio/recording-1.m4a',
  'Audio/recording-1.m4a',
  'ImageManipulator/1.jpg',
  'rn_image_picker_lib_temp_1.jpg',
])('the cached file %s is deleted', async (path) => {
  expect(await isDeleted(`${dirs.CacheDir}/${path}`)).toBe(true);
});

test('an export is kept, because a share target can still be reading it', async () => {
  expect(await isDeleted(`${dirs.CacheDir}/cache/exports/journal.gpx`)).toBe(false);
});

test('the tmp directory is emptied on iOS only', async () => {
  expect(await isDeleted(`${container}/tmp/5D1A.jpg`)).toBe(Platform.OS === 'ios');
});
