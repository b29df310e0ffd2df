import { createId } from '../database/createId';
import type { Db } from '../database/database';
import type { Stop } from '../stops/stop';
import { findStop } from '../stops/stopQueries';
import { getToday, type Clock } from '../time/clock';
import { isValidDay } from '../time/days';
import { toEpochMs } from '../time/timeZones';
import type { Attachment, Draft } from './draft';
import { listDrafts } from './draftStore';
import type { Entry } from './entry';
import { listEntriesSavedTogether } from './entryQueries';

/** Every field can come from a link, so it can be invalid or name a row that does not exist. */
export interface DraftTarget {
  draftId?: string;
  entryId?: string;
  stopId?: string;
  day?: string;
}

export interface OpenedDraft {
  draft: Draft;
  /** `draft` without the user's changes. */
  savedDraft: Draft;
  /** True when `draft` holds changes from an earlier session. */
  isRecovered: boolean;
}

const NOON_MINUTE_OF_DAY = 12 * 60;
const EMPTY_CONTENT = {
  editedEntryIds: [],
  text: '',
  tags: [],
  tagInput: '',
  attachments: [],
  unfinishedCapture: null,
};

/** Returns the instant within `stop` that is nearest to `momentMs`. */
export function clampMomentToStop(momentMs: number, stop: Stop): number {
  // The departure is exclusive, so that a stop that ends at midnight keeps the entry on its day.
  const lastMs = stop.departure === null ? Infinity : stop.departure.epochMs - 1;
  return Math.max(stop.arrival.epochMs, Math.min(momentMs, lastMs));
}

function toAttachments(entry: Entry): Attachment[] {
  const { type, mediaPath, thumbnailPath, durationSeconds, fileName, waveform } = entry;
  if (type === 'text' || mediaPath === null) return [];
  const mimeType = entry.mimeType ?? 'application/octet-stream';
  const sizeBytes = entry.sizeBytes ?? 0;
  return [
    {
      entryId: entry.id,
      type,
      mediaPath,
      thumbnailPath,
      mimeType,
      sizeBytes,
      durationSeconds,
      fileName,
      waveform,
    },
  ];
}

async function createEditDraft(db: Db, entryId: string): Promise<Draft | null> {
  const entries = await listEntriesSavedTogether(db, entryId);
  const [firstEntry] = entries;
  if (firstEntry === undefined) return null;
  return {
    id: createId(),
    editedEntryIds: entries.map((entry) => entry.id),
    stopId: firstEntry.stopId,
    momentMs: firstEntry.time.epochMs,
    timeZone: firstEntry.timeZone,
    text: entries.flatMap((entry) => entry.text ?? []).join('\n\n'),
    tags: [...new Set(entries.flatMap((entry) => entry.tags))],
    tagInput: '',
    attachments: entries.flatMap(toAttachments),
    unfinishedCapture: null,
  };
}

async function createNewDraft(db: Db, clock: Clock, { stopId, day }: DraftTarget): Promise<Draft> {
  const stop = stopId === undefined ? null : await findStop(db, stopId);
  const timeZone = stop?.timeZone ?? clock.getTimeZone();
  const isPastDay = isValidDay(day) && day < getToday(clock);
  const momentMs = isPastDay ? toEpochMs(day, NOON_MINUTE_OF_DAY, timeZone) : clock.getNowMs();
  return {
    ...EMPTY_CONTENT,
    id: createId(),
    stopId: stop?.id ?? null,
    momentMs: stop === null ? momentMs : clampMomentToStop(momentMs, stop),
    timeZone,
  };
}

/** Resolves to null when the entry or the draft that `target` names does not exist. */
export async function openDraft(
  { db, clock }: { db: Db; clock: Clock },
  target: DraftTarget,
): Promise<OpenedDraft | null> {
  const { draftId, entryId } = target;
  if (draftId === undefined && entryId === undefined) {
    const draft = await createNewDraft(db, clock, target);
    return { draft, savedDraft: draft, isRecovered: false };
  }

  const storedDraft = (await listDrafts(db)).find(
    ({ id, editedEntryIds }) =>
      id === draftId || editedEntryIds.some((editedId) => editedId === entryId),
  );
  const editedEntryId = entryId ?? storedDraft?.editedEntryIds[0];
  const editDraft = editedEntryId === undefined ? null : await createEditDraft(db, editedEntryId);
  if (storedDraft === undefined) {
    return editDraft && { draft: editDraft, savedDraft: editDraft, isRecovered: false };
  }

  // A photo can have been deleted in the viewer since the draft was stored.
  const attachments = storedDraft.attachments.filter(
    (attachment) =>
      attachment.entryId === null || editDraft?.editedEntryIds.includes(attachment.entryId),
  );
  return {
    draft: { ...storedDraft, attachments },
    savedDraft: editDraft ?? { ...storedDraft, ...EMPTY_CONTENT },
    isRecovered: true,
  };
}
