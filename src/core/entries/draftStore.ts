import type { Db } from '../database/database';
import { truncateWal } from '../database/truncateWal';
import type { Draft } from './draft';

function listDraftFilePaths(draft: Draft): string[] {
  return draft.attachments
    .filter((attachment) => attachment.entryId === null)
    .flatMap(({ mediaPath, thumbnailPath }) =>
      thumbnailPath === null ? [mediaPath] : [mediaPath, thumbnailPath],
    );
}

/** Stores `draft` and keeps its files. Files that it has dropped are queued for deletion. */
export function storeDraft(db: Db, draft: Draft, nowMs: number): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await deleteDraft(trx, draft.id);
    await trx
      .insertInto('entry_drafts')
      .values({
        id: draft.id,
        // Null when the edited entry was deleted, which must not stop the draft from being stored.
        entry_id: trx
          .selectFrom('entries')
          .select('id')
          .where('id', 'in', draft.editedEntryIds)
          .limit(1),
        content: JSON.stringify(draft),
        updated_at: nowMs,
      })
      .execute();
    const fileRows = listDraftFilePaths(draft).map((path) => ({ draft_id: draft.id, path }));
    if (fileRows.length > 0) await trx.insertInto('draft_files').values(fileRows).execute();
  });
}

/** Also queues the files of the draft for deletion. */
export async function deleteDraft(db: Db, draftId: string): Promise<void> {
  await db.deleteFrom('entry_drafts').where('id', '=', draftId).execute();
}

/** Like `deleteDraft`, and also removes the text from the write-ahead log. */
export async function discardDraft(db: Db, draftId: string): Promise<void> {
  await deleteDraft(db, draftId);
  await truncateWal(db);
}

/** Returns the stored drafts, the last changed first. There is seldom more than one. */
export async function listDrafts(db: Db): Promise<Draft[]> {
  const rows = await db
    .selectFrom('entry_drafts')
    .select('content')
    .orderBy('updated_at', 'desc')
    .execute();
  return rows.map((row) => JSON.parse(row.content) as Draft);
}
