import { FAKE_TEMPORARY_DIRECTORY, writeTemporaryFile } from '../../../dev/fakes/temporaryFile';
import {
  attachPhoto,
  attachSource,
  createMediaJournal,
  createPhotoSource,
  listMediaFiles,
} from '../../../test/support/drafts';
import { createAttachment } from './createAttachment';

let journal: ReturnType<typeof createMediaJournal>;
beforeEach(() => {
  journal = createMediaJournal();
});

const listTemporaryFiles = () => journal.fileStore.listDirectory(FAKE_TEMPORARY_DIRECTORY);

async function createFileSource(name: string, sizeBytes = 7) {
  const uri = await writeTemporaryFile(journal.fileStore, 'tmp', 'content');
  return { type: 'file', uri, name, mimeType: null, sizeBytes } as const;
}

async function createVideoSource(durationSeconds: number) {
  const uri = await writeTemporaryFile(journal.fileStore, 'MOV', 'frames');
  return { type: 'video', uri, mimeType: 'video/quicktime', durationSeconds } as const;
}

function failCopy(failingCallNumber: number) {
  const { copyFromUri } = journal.fileStore;
  let callCount = 0;
  jest.spyOn(journal.fileStore, 'copyFromUri').mockImplementation(async (uri, path) => {
    // A full disk leaves a partial file behind.
    await copyFromUri(uri, path);
    if (++callCount === failingCallNumber) throw new Error('ENOSPC');
  });
}

test('a photo becomes a JPEG with a thumbnail', async () => {
  expect(await attachPhoto(journal)).toMatchObject({
    mimeType: 'image/jpeg',
    mediaPath: expect.stringMatching(/^media\/\w+\.jpg$/),
    thumbnailPath: expect.stringMatching(/^media\/\w+-thumbnail\.jpg$/),
  });
});

test('a copied photo leaves no temporary file', async () => {
  await attachPhoto(journal);

  expect(await listTemporaryFiles()).toEqual([]);
});

test.each([
  ['Tickets.PDF', 'pdf'],
  ['../../journal.db', 'db'],
  ['notes./../x', 'bin'],
  ['README', 'bin'],
])(
  'the file %s is stored under a generated name with the extension %s',
  async (name, extension) => {
    expect(await attachSource(journal, await createFileSource(name))).toMatchObject({
      fileName: name,
      mediaPath: expect.stringMatching(`^media/[a-z0-9]{16}\\.${extension}$`),
    });
  },
);

test('a voice note gets a waveform of 64 levels', async () => {
  const uri = await writeTemporaryFile(journal.fileStore, 'm4a', 'audio');
  const levels = [...Array(640).fill(0.2), ...Array(640).fill(0.8)];

  const { waveform } = await attachSource(journal, {
    type: 'voice',
    uri,
    levels,
    mimeType: 'audio/mp4',
    durationSeconds: 128,
    endReason: 'stopped',
  });

  expect(waveform).toEqual([...Array(32).fill(0.2), ...Array(32).fill(0.8)]);
});

describe('a recording', () => {
  async function attachRecording() {
    return attachSource(journal, {
      type: 'voice',
      uri: await writeTemporaryFile(journal.fileStore, 'aac', 'audio'),
      levels: [],
      mimeType: 'audio/aac',
      durationSeconds: 5,
      endReason: 'stopped',
    });
  }

  test('is stored as MP4', async () => {
    expect(await attachRecording()).toMatchObject({
      mediaPath: expect.stringMatching(/\.m4a$/),
      mimeType: 'audio/mp4',
    });
  });

  test('leaves no temporary file', async () => {
    await attachRecording();

    expect(await listTemporaryFiles()).toEqual([]);
  });

  test('is stored unconverted when the conversion fails', async () => {
    jest.spyOn(journal.audioRecorder, 'createMp4').mockRejectedValue(new Error('Invalid frame'));

    expect(await attachRecording()).toMatchObject({
      mediaPath: expect.stringMatching(/\.aac$/),
      mimeType: 'audio/aac',
    });
  });
});

test('a video over 5 minutes is rejected and leaves no file', async () => {
  const result = await createAttachment(journal, await createVideoSource(301));

  expect(result).toEqual({ status: 'rejected', violation: 'video_too_long' });
  expect([...(await listMediaFiles(journal)), ...(await listTemporaryFiles())]).toEqual([]);
});

test('a file over 100 MB is rejected when its provider reported no size', async () => {
  jest.spyOn(journal.fileStore, 'getSizeBytes').mockResolvedValue(100_000_001);

  const result = await createAttachment(journal, await createFileSource('large.zip', 0));

  expect(result).toEqual({ status: 'rejected', violation: 'file_too_large' });
  expect(await listMediaFiles(journal)).toEqual([]);
});

test('a video whose first frame cannot be decoded is kept without a thumbnail', async () => {
  journal.imageProcessor.setFailureCondition(() => true);

  const video = await attachSource(journal, await createVideoSource(10));

  expect(video).toMatchObject({ thumbnailPath: null, durationSeconds: 10 });
  expect(await listMediaFiles(journal)).toHaveLength(1);
});

test.each([
  ['photo', 1],
  ['thumbnail', 2],
])(
  'a full disk while writing the %s leaves no file in the journal',
  async (_, failingCallNumber) => {
    failCopy(failingCallNumber);

    await expect(attachPhoto(journal)).rejects.toThrow('ENOSPC');

    expect(await listMediaFiles(journal)).toEqual([]);
  },
);

test('a failed copy can be repeated with the same source', async () => {
  const source = await createPhotoSource(journal);
  failCopy(1);
  await expect(createAttachment(journal, source)).rejects.toThrow('ENOSPC');

  expect(await createAttachment(journal, source)).toMatchObject({ status: 'created' });
});
