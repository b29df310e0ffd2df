import type { Db } from '../database/database';
import { truncateWal } from '../database/truncateWal';
import { listEntriesSavedTogether } from './entryQueries';

/** Deletes the entry with the other photos of the same save. A trigger queues their files. */
export async function deleteEntry(db: Db, entryId: string): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const entryIds = (await listEntriesSavedTogether(trx, entryId)).map((entry) => entry.id);
    await trx.deleteFrom('entries').where('id', 'in', entryIds).execute();
  });
  await truncateWal(db);
}

/** Deletes one photo or video. Its caption moves to the next photo of the same save, if any. */
export async function deleteMediaEntry(db: Db, entryId: string): Promise<void> {
  await db.transaction().execute(async (trx) => {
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
    await trx.deleteFrom('entries').where('id', '=', entryId).execute();
  });
  await truncateWal(db);
}
