import type { PickedDocument } from '../files/documentPicker';
import { toStorePath } from '../files/paths';
import type { AudioRecording } from '../media/audioRecorder';
import type { PickedMedia } from '../media/mediaPicker';
import {
  storeFile,
  storePhoto,
  storeVideo,
  storeVoice,
  type MediaDependencies,
  type StoredMedia,
  type VoiceDependencies,
} from '../media/storeMedia';
import { resampleWaveform, STORED_WAVEFORM_LENGTH } from '../media/waveform';
import type { Attachment } from './draft';
import { findAttachmentViolation, type LimitViolation } from './entryLimits';

type AttachmentDependencies = MediaDependencies & VoiceDependencies;

/** A temporary file from a picker or the recorder. */
export type AttachmentSource =
  | ({ type: 'photo' | 'video' } & PickedMedia)
  | ({ type: 'voice'; levels: number[] } & AudioRecording)
  | ({ type: 'file' } & PickedDocument);

export type AttachmentResult =
  { status: 'created'; attachment: Attachment } | { status: 'rejected'; violation: LimitViolation };

function storeSource(
  dependencies: AttachmentDependencies,
  source: AttachmentSource,
): Promise<StoredMedia> {
  const sourceUri = source.uri;
  switch (source.type) {
    case 'photo':
      return storePhoto(dependencies, { sourceUri });
    case 'video':
      return storeVideo(dependencies, {
        sourceUri,
        mimeType: source.mimeType ?? 'video/mp4',
        originalName: sourceUri,
      });
    case 'voice':
      return storeVoice(dependencies, {
        sourceUri,
        mimeType: source.mimeType,
        originalName: sourceUri,
      });
    case 'file':
      return storeFile(dependencies, {
        sourceUri,
        mimeType: source.mimeType ?? 'application/octet-stream',
        originalName: source.name,
      });
  }
}

async function copyWithinLimits(
  dependencies: AttachmentDependencies,
  source: AttachmentSource,
): Promise<AttachmentResult> {
  const measures = {
    type: source.type,
    durationSeconds: source.type === 'file' ? null : source.durationSeconds,
    sizeBytes: source.type === 'file' ? source.sizeBytes : 0,
  };
  const reportedViolation = findAttachmentViolation(measures);
  if (reportedViolation !== null) return { status: 'rejected', violation: reportedViolation };

  const attachment: Attachment = {
    ...measures,
    ...(await storeSource(dependencies, source)),
    entryId: null,
    fileName: source.type === 'file' ? source.name : null,
    waveform:
      source.type === 'voice' ? resampleWaveform(source.levels, STORED_WAVEFORM_LENGTH) : null,
  };
  // A document provider can report a wrong size, so the copy is measured too.
  const violation = findAttachmentViolation(attachment);
  if (violation === null) return { status: 'created', attachment };
  await dependencies.fileStore.delete(toStorePath(attachment.mediaPath));
  return { status: 'rejected', violation };
}

/**
 * Moves `source` into the journal if it is within the limits. When the copy throws, `source` is
 * kept for another attempt, because a recording or a camera photo has no other copy.
 */
export async function createAttachment(
  dependencies: AttachmentDependencies,
  source: AttachmentSource,
): Promise<AttachmentResult> {
  const result = await copyWithinLimits(dependencies, source);
  await dependencies.fileStore.deleteTemporaryUri(source.uri);
  return result;
}
