import type { EntryType } from '../database/tables/entries';
import type { CameraCapture } from '../media/mediaPicker';
import type { StoredMedia } from '../media/storeMedia';

export interface Attachment extends StoredMedia {
  /** The saved entry that owns the files, or null while only the draft does. */
  entryId: string | null;
  type: Exclude<EntryType, 'text'>;
  durationSeconds: number | null;
  fileName: string | null;
  waveform: number[] | null;
}

/** A recording or a camera capture that has started and is not an attachment yet. */
export type UnfinishedCapture = { type: 'voice'; fileName: string } | CameraCapture;

/** What the composer edits. It is stored as JSON, so a change of shape needs a migration. */
export interface Draft {
  id: string;
  /** The entries that saving replaces: none, one, or the photos that were saved together. */
  editedEntryIds: string[];
  /** The stop that the user chose. It can be deleted or merged before the draft is saved. */
  stopId: string | null;
  momentMs: number;
  /** Applies when the entry gets no stop. */
  timeZone: string;
  text: string;
  tags: string[];
  /** Typed in the tag field but not yet a tag. Saving includes it. */
  tagInput: string;
  /** Several photos, or one attachment of another type. */
  attachments: Attachment[];
  unfinishedCapture: UnfinishedCapture | null;
}

export function getDraftType(draft: Draft): EntryType {
  return draft.attachments[0]?.type ?? 'text';
}

/** A new draft that differs only in its moment or stop holds nothing worth recovering. */
export function hasUnsavedChanges(draft: Draft, savedDraft: Draft): boolean {
  const serialize = ({
    text,
    tags,
    tagInput,
    attachments,
    unfinishedCapture,
    momentMs,
    stopId,
  }: Draft): string =>
    JSON.stringify([
      text.trim(),
      tags,
      tagInput.trim(),
      attachments.map((attachment) => attachment.mediaPath),
      unfinishedCapture,
      draft.editedEntryIds.length > 0 ? [momentMs, stopId] : null,
    ]);
  return serialize(draft) !== serialize(savedDraft);
}

/** Photos join the photos of `draft`. Any other attachment replaces what `draft` holds. */
export function addAttachment(draft: Draft, attachment: Attachment): Draft {
  const keptAttachments = draft.attachments.filter(
    ({ type }) => type === 'photo' && attachment.type === 'photo',
  );
  return { ...draft, attachments: [...keptAttachments, attachment], unfinishedCapture: null };
}
