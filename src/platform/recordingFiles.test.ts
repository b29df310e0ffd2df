import { BufferSource, Input, MP4 } from 'mediabunny';
import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { ADTS_FRAME_SECONDS, createAdtsBytes } from '../../test/support/adtsAudio';
import { createAppContainer, dirs, expoFileSystem } from '../../test/support/phoneFileLibraries';
import { createMp4, findRecording } from './recordingFiles';

jest.mock(
  'react-native-blob-util',
  () => require('../../test/support/phoneFileLibraries').blobUtil,
);
jest.mock(
  'expo-file-system',
  () => require('../../test/support/phoneFileLibraries').expoFileSystem,
);

beforeEach(() => void createAppContainer());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function writeRecording(bytes: Uint8Array) {
  const directory = `${dirs.CacheDir}/${Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'}`;
  fs.mkdirSync(directory);
  fs.writeFileSync(`${directory}/recording1.aac`, bytes);
  return pathToFileURL(`${directory}/recording1.aac`).href;
}

function readMp4Seconds(uri: string) {
  const source = new BufferSource(Uint8Array.from(fs.readFileSync(fileURLToPath(uri))));
  return new Input({ source, formats: [MP4] }).computeDuration();
}

describe('findRecording', () => {
  test('returns the file with its duration', async () => {
    const uri = writeRecording(createAdtsBytes(430));

    expect(await findRecording('recording1.aac')).toEqual({
      uri,
      mimeType: 'audio/aac',
      durationSeconds: expect.closeTo(430 * ADTS_FRAME_SECONDS),
      endReason: 'interrupted',
    });
  });

  test('rejects when the file cannot be read', async () => {
    writeRecording(createAdtsBytes(430));
    jest.spyOn(expoFileSystem.File.prototype, 'open').mockImplementation(() => {
      throw new Error('EIO');
    });

    await expect(findRecording('recording1.aac')).rejects.toThrow('EIO');
  });

  test('returns null for a missing file', async () => {
    expect(await findRecording('recording1.aac')).toBeNull();
  });

  test.each([0, 5, 9])('returns null for a file of %i bytes, which has no frame', async (size) => {
    writeRecording(createAdtsBytes(1).slice(0, size));

    expect(await findRecording('recording1.aac')).toBeNull();
  });
});

describe('createMp4', () => {
  test('keeps every frame', async () => {
    const mp4Uri = await createMp4(writeRecording(createAdtsBytes(1200)));

    expect(await readMp4Seconds(mp4Uri)).toBeCloseTo(1200 * ADTS_FRAME_SECONDS);
  });

  test('converts a file of several chunks while timers are paused', async () => {
    jest.useFakeTimers();

    const mp4Uri = await createMp4(writeRecording(createAdtsBytes(20_000)));

    expect(await readMp4Seconds(mp4Uri)).toBeCloseTo(20_000 * ADTS_FRAME_SECONDS);
  });

  test.each([1, 6])('drops a last frame that lacks %i bytes', async (missingByteCount) => {
    const mp4Uri = await createMp4(
      writeRecording(createAdtsBytes(100).slice(0, -missingByteCount)),
    );

    expect(await readMp4Seconds(mp4Uri)).toBeCloseTo(99 * ADTS_FRAME_SECONDS);
  });

  test('rejects a file that is not ADTS', async () => {
    await expect(createMp4(writeRecording(new Uint8Array(1000)))).rejects.toThrow('format');
  });
});
