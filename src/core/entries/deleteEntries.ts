import type { Db } from '../database/database';
import { listEntriesSavedTogether } from './entryQueries';

/** A trigger queues the files of the entries for deletion. */
export async function deleteEntries(db: Db, entryIds: readonly string[]): Promise<void> {
  await db.deleteFrom('entries').where('id', 'in', entryIds).execute();
}

/** Deletes one photo or video. Its caption moves to the next photo of the same save, if any. */
export function deleteMediaEntry(db: Db, entryId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const entries = await listEntriesSavedTogether(trx, entryId);
    const caption = entries.find((entry) => entry.id === entryId)?.text ?? null;
    const nextPhoto = entries.find((entry) => entry.id !== entryId && entry.text === null);
    if (caption !== null && nextPhoto !== undefined) {
      await trx
        .updateTable('entries')
        .set({ text: caption })
        .where('id', '=', nextPhoto.id)
        .execute();
    }
    await deleteEntries(trx, [entryId]);
  });
}
