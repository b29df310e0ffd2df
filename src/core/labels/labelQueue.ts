import { sql } from 'kysely';
import { yieldToEventLoop } from '../async/yieldToEventLoop';
import type { Db } from '../database/database';
import type { FileStore } from '../files/fileStore';
import { toStorePath } from '../files/paths';
import type { PhotoLabel, PhotoLabeler } from './photoLabeler';

interface LabelDependencies {
  db: Db;
  fileStore: Pick<FileStore, 'getUri'>;
  photoLabeler: PhotoLabeler;
}

/** `labels` is null when labelling failed. */
interface LabelResult {
  entryId: string;
  labels: PhotoLabel[] | null;
}

/** Each commit makes the open screen query again, so several photos share one. */
const BATCH_SIZE = 10;
const MAX_LABELS_PER_PHOTO = 12;

/** Lower-cases the labels, replaces underscores, and keeps the most confident of each. */
function normalizeLabels(labels: PhotoLabel[]): PhotoLabel[] {
  return labels
    .map(({ label, confidence }) => ({
      label: label.replaceAll('_', ' ').trim().toLowerCase(),
      confidence: Math.min(1, confidence),
    }))
    .filter(({ label, confidence }) => label !== '' && confidence > 0)
    .sort((first, second) => second.confidence - first.confidence)
    .filter(
      ({ label }, index, sorted) => sorted.findIndex((other) => other.label === label) === index,
    )
    .slice(0, MAX_LABELS_PER_PHOTO);
}

function saveResults(db: Db, results: LabelResult[]): Promise<void> {
  return db.transaction().execute(async (trx) => {
    for (const { entryId, labels } of results) {
      const { numUpdatedRows } = await trx
        .updateTable('entries')
        .set({ label_state: labels === null ? 'failed' : 'done' })
        .where('id', '=', entryId)
        .where('label_state', '=', 'pending')
        .executeTakeFirstOrThrow();
      // No row is updated when the entry was deleted while its photo was classified.
      if (Number(numUpdatedRows) === 0 || labels === null || labels.length === 0) continue;
      await trx
        .insertInto('photo_labels')
        .values(labels.map((label) => ({ entry_id: entryId, ...label })))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  });
}

/**
 * Labels the next pending photos, the latest first, and resolves to their count. The queue is the
 * `label_state` column, so it resumes after a restart.
 */
export async function labelNextPhotos({
  db,
  fileStore,
  photoLabeler,
}: LabelDependencies): Promise<number> {
  const photos = await db
    .selectFrom('entries')
    .select((eb) => ['id', eb.fn.coalesce('thumbnail_path', 'media_path').$notNull().as('path')])
    // A literal lets SQLite use the partial index.
    .where('label_state', '=', sql.lit('pending'))
    .orderBy('at', 'desc')
    .limit(BATCH_SIZE)
    .execute();
  if (photos.length === 0) return 0;

  const results: LabelResult[] = [];
  for (const { id, path } of photos) {
    const labels = await photoLabeler
      .labelPhoto(fileStore.getUri(toStorePath(path)))
      .then(normalizeLabels, () => null);
    results.push({ entryId: id, labels });
  }
  await saveResults(db, results);
  await yieldToEventLoop();
  return photos.length;
}
