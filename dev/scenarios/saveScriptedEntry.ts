import { createId } from '../../src/core/database/createId';
import { createAttachment, type AttachmentSource } from '../../src/core/entries/createAttachment';
import type { Attachment } from '../../src/core/entries/draft';
import { saveDraft } from '../../src/core/entries/saveDraft';
import type { FakeServices } from '../fakes/createFakeServices';
import { SAMPLE_ARTWORK } from '../fakes/sampleArtwork';
import { writeTemporaryFile } from '../fakes/temporaryFile';
import type { ScriptedEntry } from './itinerary';

const SAMPLE_FILE_CONTENT = ' '.repeat(184_000);

async function createSources(
  { fileStore }: FakeServices,
  { photos = [], video, voiceSeconds, fileName }: ScriptedEntry,
): Promise<AttachmentSource[]> {
  const sources: AttachmentSource[] = [];
  for (const photo of photos) {
    const uri = await writeTemporaryFile(fileStore, 'jpg', SAMPLE_ARTWORK[photo].svg);
    sources.push({ type: 'photo', uri, mimeType: 'image/jpeg', durationSeconds: null });
  }
  if (video !== undefined) {
    const uri = await writeTemporaryFile(fileStore, 'mp4', SAMPLE_ARTWORK[video].svg);
    sources.push({ type: 'video', uri, mimeType: 'video/mp4', durationSeconds: 24 });
  }
  if (voiceSeconds !== undefined) {
    sources.push({
      type: 'voice',
      uri: await writeTemporaryFile(fileStore, 'aac', String(voiceSeconds)),
      mimeType: 'audio/aac',
      durationSeconds: voiceSeconds,
      endReason: 'stopped',
      levels: Array.from({ length: 64 }, (_level, index) =>
        Math.abs(Math.sin(index * 1.3) * Math.cos(index / 5)),
      ),
    });
  }
  if (fileName !== undefined) {
    const uri = await writeTemporaryFile(fileStore, 'pdf', SAMPLE_FILE_CONTENT);
    const sizeBytes = SAMPLE_FILE_CONTENT.length;
    sources.push({ type: 'file', uri, name: fileName, mimeType: 'application/pdf', sizeBytes });
  }
  return sources;
}

/** Saves `entry` as the composer does. Without Plus, an entry that needs it is not saved. */
export async function saveScriptedEntry(
  services: FakeServices,
  entry: ScriptedEntry,
  momentMs: number,
): Promise<void> {
  const dependencies = { ...services, db: services.database.db };
  const attachments: Attachment[] = [];
  for (const source of await createSources(services, entry)) {
    const result = await createAttachment(dependencies, source);
    if (result.status === 'created') attachments.push(result.attachment);
  }
  await saveDraft(dependencies, {
    id: createId(),
    editedEntryIds: [],
    stopId: null,
    momentMs,
    timeZone: services.clock.getTimeZone(),
    text: entry.text ?? '',
    tags: entry.tags ?? [],
    tagInput: '',
    attachments,
    unfinishedCapture: null,
  });
}
