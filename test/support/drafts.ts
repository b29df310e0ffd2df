import { createFakeAudioRecorder } from '../../dev/fakes/fakeAudioRecorder';
import { createFakeImageProcessor } from '../../dev/fakes/fakeImageProcessor';
import { createFakePhotoLabeler } from '../../dev/fakes/fakePhotoLabeler';
import { SAMPLE_ARTWORK, type SampleArtworkName } from '../../dev/fakes/sampleArtwork';
import { writeTemporaryFile } from '../../dev/fakes/temporaryFile';
import { createId } from '../../src/core/database/createId';
import { createAttachment, type AttachmentSource } from '../../src/core/entries/createAttachment';
import type { Attachment, Draft } from '../../src/core/entries/draft';
import type { FileStore } from '../../src/core/files/fileStore';
import { MEDIA_DIRECTORY_NAME, toStorePath } from '../../src/core/files/paths';
import { createTestJournal, TEST_NOW_MS, TEST_TIME_ZONE } from './testJournal';

export function createMediaJournal() {
  const journal = createTestJournal();
  return {
    ...journal,
    audioRecorder: createFakeAudioRecorder(journal),
    imageProcessor: createFakeImageProcessor(journal),
    photoLabeler: createFakePhotoLabeler(journal),
  };
}

type MediaJournal = ReturnType<typeof createMediaJournal>;

export function buildDraft(overrides: Partial<Draft> = {}): Draft {
  return {
    id: createId(),
    editedEntryIds: [],
    stopId: null,
    momentMs: TEST_NOW_MS,
    timeZone: TEST_TIME_ZONE,
    text: 'Window seat.',
    tags: [],
    tagInput: '',
    attachments: [],
    unfinishedCapture: null,
    ...overrides,
  };
}

/** It writes no file. */
export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  return {
    entryId: null,
    type: 'photo',
    mediaPath: `media/${createId()}.bin`,
    thumbnailPath: null,
    mimeType: 'application/octet-stream',
    sizeBytes: 1,
    durationSeconds: null,
    fileName: null,
    waveform: null,
    ...overrides,
  };
}

export async function createPhotoSource(
  { fileStore }: MediaJournal,
  artwork: SampleArtworkName = 'dog',
) {
  const uri = await writeTemporaryFile(fileStore, 'jpg', SAMPLE_ARTWORK[artwork].svg);
  return {
    type: 'photo',
    uri,
    mimeType: 'image/jpg',
    durationSeconds: null,
  } satisfies AttachmentSource;
}

export async function attachSource(journal: MediaJournal, source: AttachmentSource) {
  const result = await createAttachment(journal, source);
  if (result.status !== 'created') throw new Error(`source was rejected with ${result.violation}.`);
  return result.attachment;
}

export async function attachPhoto(journal: MediaJournal, artwork?: SampleArtworkName) {
  return attachSource(journal, await createPhotoSource(journal, artwork));
}

export function listMediaFiles({ fileStore }: { fileStore: FileStore }) {
  return fileStore.listDirectory(toStorePath(MEDIA_DIRECTORY_NAME));
}
