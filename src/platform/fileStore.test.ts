import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { blobUtil, createAppContainer, dirs } from '../../test/support/phoneFileLibraries';
import { createPhoneFileStore } from './fileStore';

jest.mock(
  'react-native-blob-util',
  () => require('../../test/support/phoneFileLibraries').blobUtil,
);
jest.mock(
  'expo-file-system',
  () => require('../../test/support/phoneFileLibraries').expoFileSystem,
);
jest.mock(
  'expo-file-system/legacy',
  () => require('../../test/support/phoneFileLibraries').expoLegacyFileSystem,
);

const fileStore = createPhoneFileStore();
let container: string;

beforeEach(() => {
  jest.clearAllMocks();
  container = createAppContainer();
});

function writePickerFile(name: string) {
  const path = `${dirs.CacheDir}/${name}`;
  fs.writeFileSync(path, 'picked');
  return { path, uri: pathToFileURL(path).href };
}

test('the journal is stored in the documents directory and the cache in the cache directory', async () => {
  await fileStore.writeText('journal/a/note.txt', 'note');
  await fileStore.writeText('cache/b/export.txt', 'export');

  expect(fs.readFileSync(`${dirs.DocumentDir}/journal/a/note.txt`, 'utf8')).toBe('note');
  expect(fs.readFileSync(`${dirs.CacheDir}/cache/b/export.txt`, 'utf8')).toBe('export');
});

test.each(['other/file', 'journal/../file', '/etc/file'])('the path %s is refused', (path) => {
  expect(() => fileStore.getUri(path)).toThrow('path');
});

test('a writer replaces the file and appends UTF-8', async () => {
  await fileStore.writeText('cache/a.gpx', 'a much longer earlier text');

  const writer = await fileStore.openWriter('cache/a.gpx');
  await writer.write('東京');
  await writer.write('🚉');
  await writer.close();

  expect(await fileStore.readText('cache/a.gpx')).toBe('東京🚉');
});

test('a reader returns chunks and then an empty array', async () => {
  const reader = await fileStore.openReader(writePickerFile('a.json').uri);

  const chunks = [await reader.read(4), await reader.read(4), await reader.read(4)];
  await reader.close();

  expect([reader.sizeBytes, chunks.map((chunk) => chunk.length)]).toEqual([6, [4, 2, 0]]);
});

test('a percent-encoded picker URI is copied', async () => {
  await fileStore.copyFromUri(writePickerFile('100% café #1.pdf').uri, 'journal/media/a.pdf');

  expect(await fileStore.readText('journal/media/a.pdf')).toBe('picked');
});

test('a content URI is passed to the library without decoding', async () => {
  blobUtil.fs.cp.mockResolvedValueOnce();

  await fileStore.copyFromUri('content://documents/primary%3Aa.zip', 'cache/a.zip');

  expect(blobUtil.fs.cp.mock.calls[0]![0]).toBe('content://documents/primary%3Aa.zip');
});

test('a copy never overwrites its destination', async () => {
  await fileStore.writeText('journal/a.pdf', 'original');

  const copy = fileStore.copyFromUri(writePickerFile('a.pdf').uri, 'journal/a.pdf');

  await expect(copy).rejects.toThrow('exists');
  expect(await fileStore.readText('journal/a.pdf')).toBe('original');
});

test('a move never overwrites its destination', async () => {
  await fileStore.writeText('journal/a.db', 'a');
  await fileStore.writeText('journal/b.db', 'b');

  await expect(fileStore.move('journal/a.db', 'journal/b.db')).rejects.toThrow('exists');
});

test('a directory moves into a parent that does not exist yet', async () => {
  await fileStore.writeText('journal/content/a.jpg', 'a');

  await fileStore.move('journal/content', 'journal/old/1/content');

  expect(await fileStore.listDirectory('journal/old/1/content')).toEqual(['a.jpg']);
});

test('a missing path is empty and can be deleted', async () => {
  await fileStore.delete('journal/missing');

  expect(await fileStore.listDirectory('journal/missing')).toEqual([]);
  expect(await fileStore.getSizeBytes('journal/missing')).toBe(0);
});

test('creating an existing directory is not an error', async () => {
  await fileStore.createDirectory('journal/content');
  await fileStore.createDirectory('journal/content');

  expect(await fileStore.exists('journal/content')).toBe(true);
});

test('the size of a directory includes its subdirectories', async () => {
  await fileStore.writeText('journal/a', '12');
  await fileStore.writeText('journal/media/b', '345');

  expect(await fileStore.getSizeBytes('journal')).toBe(5);
});

test('a temporary copy is deleted', async () => {
  const { path, uri } = writePickerFile('a b.zip');

  await fileStore.deleteTemporaryUri(uri);

  expect(fs.existsSync(path)).toBe(false);
});

test('the document behind a content URI is never deleted', async () => {
  await fileStore.deleteTemporaryUri('content://documents/7');

  expect(blobUtil.fs.unlink).not.toHaveBeenCalled();
});

test('clearCaches deletes the files of libraries too, and keeps the journal', async () => {
  await fileStore.writeText('journal/journal.db', 'journal');
  await fileStore.writeText('cache/exports/a.gpx', 'export');
  writePickerFile('rn_image_picker_lib_temp_1.jpg');

  await fileStore.clearCaches();

  expect(fs.readdirSync(dirs.CacheDir)).toEqual([]);
  expect(await fileStore.exists('journal/journal.db')).toBe(true);
});

test('clearCaches empties the tmp directory on iOS only', async () => {
  fs.mkdirSync(`${container}/tmp`);
  fs.writeFileSync(`${container}/tmp/photo.jpg`, 'photo');

  await fileStore.clearCaches();

  expect(fs.existsSync(`${container}/tmp/photo.jpg`)).toBe(Platform.OS !== 'ios');
});

test('clearCaches continues past a file that the OS protects', async () => {
  writePickerFile('Snapshots');
  const { path } = writePickerFile('photo.jpg');
  blobUtil.fs.unlink.mockRejectedValueOnce(new Error('Operation not permitted'));

  await fileStore.clearCaches();

  expect(fs.existsSync(path)).toBe(false);
});
