import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createAppContainer, dirs } from '../../test/support/phoneFileLibraries';
import { createPhoneArchiver } from './archiver';

jest.mock(
  'react-native-blob-util',
  () => require('../../test/support/phoneFileLibraries').blobUtil,
);

// The library's own JavaScript runs over this stand-in for its native module.
const nativeModule = {
  zipFiles: jest.fn(),
  zipFilesWithPassword: jest.fn(),
  unzip: jest.fn(),
  unzipWithPassword: jest.fn(),
  listContents: jest.fn(),
  cancel: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNZipArchive = nativeModule;

const archiver = createPhoneArchiver({
  createDirectory: async () => undefined,
  getSizeBytes: async () => 4096,
});
const CREATE_OPTIONS = {
  sourceDirectories: ['journal/content'],
  archivePath: 'cache/backup.zip',
  password: null,
  isCompressed: false,
};
const EXTRACT_OPTIONS = {
  archiveUri: 'file:///tmp/My%20backup.zip',
  destinationDirectory: 'journal/staging',
  password: null,
  entryPaths: ['manifest.json'],
};

function createNativeError(code: string) {
  return Object.assign(new Error('native failure'), { code });
}

beforeEach(() => {
  for (const method of Object.values(nativeModule)) method.mockReset().mockResolvedValue(null);
  createAppContainer();
});

test('an archive without a password takes absolute paths and no compression', async () => {
  await archiver.createArchive(CREATE_OPTIONS);

  expect(nativeModule.zipFiles).toHaveBeenCalledWith(
    [`${dirs.DocumentDir}/journal/content`],
    `${dirs.CacheDir}/cache/backup.zip`,
    0,
  );
});

test('a password selects AES-256 instead of the default ZipCrypto', async () => {
  await archiver.createArchive({ ...CREATE_OPTIONS, password: 'secret', isCompressed: true });

  expect(nativeModule.zipFilesWithPassword.mock.calls[0].slice(2)).toEqual([
    'secret',
    'AES-256',
    1,
  ]);
});

test('progress is the size of the growing archive', async () => {
  const onProgress = jest.fn();
  nativeModule.zipFiles.mockReturnValue(
    new Promise((resolve) => onProgress.mockImplementation(resolve)),
  );

  await archiver.createArchive({ ...CREATE_OPTIONS, onProgress });

  expect(onProgress).toHaveBeenCalledWith(4096);
});

test('an abort cancels the native call and rejects without waiting for it', async () => {
  const controller = new AbortController();
  nativeModule.zipFiles.mockImplementation(() => new Promise(() => controller.abort()));

  const creation = archiver.createArchive({ ...CREATE_OPTIONS, signal: controller.signal });

  await expect(creation).rejects.toMatchObject({ code: 'ERR_CANCELLED' });
  expect(nativeModule.cancel).toHaveBeenCalled();
});

test('the listing omits directories', async () => {
  nativeModule.listContents.mockResolvedValue([
    { path: 'media/', size: 0, compressedSize: 0, isDirectory: true, isEncrypted: false },
    { path: 'media/a.jpg', size: 9, compressedSize: 37, isDirectory: false, isEncrypted: true },
  ]);

  expect(await archiver.listEntries(EXTRACT_OPTIONS.archiveUri)).toEqual([
    { path: 'media/a.jpg', sizeBytes: 9, isEncrypted: true },
  ]);
});

test('extraction decodes the URI and selects the entries', async () => {
  await archiver.extractArchive(EXTRACT_OPTIONS);

  expect(nativeModule.unzip).toHaveBeenCalledWith(
    '/tmp/My backup.zip',
    `${dirs.DocumentDir}/journal/staging`,
    'UTF-8',
    ['manifest.json'],
  );
});

test('extraction reports progress events until it ends', async () => {
  const onProgress = jest.fn();
  const emitProgress = (progress: number) =>
    DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress, filePath: '' });
  nativeModule.unzip.mockImplementation(async () => emitProgress(0.5));

  await archiver.extractArchive({ ...EXTRACT_OPTIONS, onProgress });
  emitProgress(0.9);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('a wrong password is an outcome', async () => {
  nativeModule.unzipWithPassword.mockRejectedValue(createNativeError('ERR_WRONG_PASSWORD'));

  const outcome = await archiver.extractArchive({ ...EXTRACT_OPTIONS, password: 'wrong' });

  expect(outcome).toBe('wrong_password');
});

test.each(['ERR_UNSAFE_PATH', 'ERR_CORRUPT_ARCHIVE', 'ERR_UNZIP'])('%s rejects', async (code) => {
  nativeModule.unzip.mockRejectedValue(createNativeError(code));

  await expect(archiver.extractArchive(EXTRACT_OPTIONS)).rejects.toMatchObject({ code });
});
