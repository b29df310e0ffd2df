import type { Insertable } from 'kysely';
import { createId } from '../database/createId';
import type { Db } from '../database/database';
import type { EntryTable } from '../database/tables/entries';
import { truncateWal } from '../database/truncateWal';
import { canCreateEntryType } from '../purchase/plusGates';
import { getSettings } from '../settings/settings';
import type { Stop } from '../stops/stop';
import { findStop } from '../stops/stopQueries';
import type { Clock } from '../time/clock';
import { toZonedTime } from '../time/timeZones';
import { getLocalDay } from '../time/zonedTime';
import { confirmUnrecordedStop } from '../tracking/userPresence';
import type { Attachment, Draft } from './draft';
import { deleteDraft } from './draftStore';
import { findStopForMoment } from './entryFiling';
import { listDraftViolations, normalizeContent, type LimitViolation } from './entryLimits';

export type SaveDraftResult =
  | { status: 'saved'; entryIds: string[] }
  | { status: 'invalid'; violations: LimitViolation[] }
  | { status: 'plus_required' };

type EditedRow = Pick<EntryTable, 'id' | 'type' | 'at' | 'stop_id' | 'time_zone' | 'created_at'>;

function listEditedRows(db: Db, draft: Draft): Promise<EditedRow[]> {
  return db
    .selectFrom('entries')
    .select(['id', 'type', 'at', 'stop_id', 'time_zone', 'created_at'])
    .where('id', 'in', draft.editedEntryIds)
    .execute();
}

/** Returns where saving files `draft`. An edit that leaves the moment alone does not move it. */
export async function findDraftFiling(
  db: Db,
  draft: Draft,
): Promise<{ stop: Stop | null; timeZone: string }> {
  const [editedRow] = await listEditedRows(db, draft);
  if (editedRow?.at === draft.momentMs && editedRow.stop_id === draft.stopId) {
    const stop = editedRow.stop_id === null ? null : await findStop(db, editedRow.stop_id);
    return { stop, timeZone: editedRow.time_zone };
  }
  const stop = await findStopForMoment(db, {
    momentMs: draft.momentMs,
    preferredStopId: draft.stopId,
  });
  return { stop, timeZone: stop?.timeZone ?? draft.timeZone };
}

function toContentColumns(
  attachment: Attachment | null,
): Pick<EntryTable, 'type'> & Partial<Insertable<EntryTable>> {
  if (attachment === null) return { type: 'text' };
  return {
    type: attachment.type,
    media_path: attachment.mediaPath,
    thumbnail_path: attachment.thumbnailPath,
    mime: attachment.mimeType,
    duration_s: attachment.durationSeconds,
    file_name: attachment.fileName,
    size_bytes: attachment.sizeBytes,
    waveform: attachment.waveform === null ? null : JSON.stringify(attachment.waveform),
    label_state: attachment.type === 'photo' ? 'pending' : null,
  };
}

async function replaceTags(trx: Db, entryIds: string[], tagNames: string[]): Promise<void> {
  await trx.deleteFrom('entry_tags').where('entry_id', 'in', entryIds).execute();
  if (tagNames.length === 0) return;
  await trx
    .insertInto('tags')
    .values(tagNames.map((name) => ({ id: createId(), name })))
    .onConflict((conflict) => conflict.column('name').doNothing())
    .execute();
  const tags = await trx.selectFrom('tags').select('id').where('name', 'in', tagNames).execute();
  await trx
    .insertInto('entry_tags')
    .values(
      entryIds.flatMap((entryId) => tags.map((tag) => ({ entry_id: entryId, tag_id: tag.id }))),
    )
    .execute();
}

/** Writes one row per attachment, or one text row. Only the first row holds the text. */
async function writeEntries(trx: Db, draft: Draft, nowMs: number): Promise<string[]> {
  const { text, tags } = normalizeContent(draft);
  const editedRows = await listEditedRows(trx, draft);
  const { stop, timeZone } = await findDraftFiling(trx, draft);
  const time = toZonedTime(draft.momentMs, timeZone);
  const textRowId = editedRows.find((row) => row.type === 'text')?.id ?? null;
  const attachments = draft.attachments.length > 0 ? draft.attachments : [null];

  const entryIds: string[] = [];
  for (const [index, attachment] of attachments.entries()) {
    const columns = {
      stop_id: stop?.id ?? null,
      at: time.epochMs,
      day: getLocalDay(time),
      time_zone: timeZone,
      utc_offset_minutes: time.utcOffsetMinutes,
      text: index === 0 && text !== '' ? text : null,
      updated_at: nowMs,
    };
    const existingId = attachment === null ? textRowId : attachment.entryId;
    const id = existingId ?? createId();
    if (existingId === null) {
      // Equal `at` and `created_at` mark the photos that are edited together.
      const createdAtMs = editedRows[0]?.created_at ?? nowMs;
      await trx
        .insertInto('entries')
        .values({ ...toContentColumns(attachment), ...columns, id, created_at: createdAtMs })
        .execute();
    } else {
      await trx.updateTable('entries').set(columns).where('id', '=', id).execute();
    }
    entryIds.push(id);
  }

  const removedIds = draft.editedEntryIds.filter((id) => !entryIds.includes(id));
  await trx.deleteFrom('entries').where('id', 'in', removedIds).execute();
  await replaceTags(trx, entryIds, tags);
  if (stop !== null && editedRows.length === 0) await confirmUnrecordedStop(trx, stop, nowMs);
  return entryIds;
}

/** Turns `draft` into entries in one transaction. Unless the status is 'saved', nothing changes. */
export async function saveDraft(
  { db, clock }: { db: Db; clock: Clock },
  draft: Draft,
): Promise<SaveDraftResult> {
  const violations = listDraftViolations(draft);
  if (violations.length > 0) return { status: 'invalid', violations };

  const result = await db.transaction().execute(async (trx): Promise<SaveDraftResult> => {
    const isPlusOwned = (await getSettings(trx)).plus_owned === 1;
    const isGated = draft.attachments.some(
      ({ entryId, type }) => entryId === null && !canCreateEntryType(type, isPlusOwned),
    );
    if (isGated) return { status: 'plus_required' };

    // Deleting the draft queues its files for deletion, and inserting the entries cancels that.
    await deleteDraft(trx, draft.id);
    return { status: 'saved', entryIds: await writeEntries(trx, draft, clock.getNowMs()) };
  });
  // The log holds the replaced text, and the text that was removed from the stored draft.
  await truncateWal(db);
  return result;
}
