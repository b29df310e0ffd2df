import type { FileStore } from '../../files/fileStore';
import { getMissingBytes } from '../../files/freeSpace';
import { toStorePath } from '../../files/paths';
import { storePhoto, type MediaDependencies, type StoredMedia } from '../../media/storeMedia';
import { createTimeSlicer, type JobOptions } from '../../storage/job';
import { runImportJob, type ImportResult } from '../importJobs';
import { getPhotoBaseName } from './importedPhotos';
import { insertPhotoEntry } from './insertPhotoEntry';
import type { PhotoPlan } from './planPhotoImport';
import type { LocatedPhoto } from './scanPhotos';

const MAX_EDGE_PIXELS = 1600;
const PHOTOS_PER_STORAGE_CHECK = 20;

export interface PhotoImportResult extends ImportResult {
  /** Photos whose original could not be read, as when it is in the cloud and the phone is offline. */
  notCopiedCount: number;
}

interface PhotoImportOptions extends JobOptions<'importing'> {
  isLookupDeferred: boolean;
}

async function assertFreeStorage(fileStore: FileStore): Promise<void> {
  const missingBytes = await getMissingBytes(fileStore, 0);
  if (missingBytes > 0) throw new Error(`Free space is ${missingBytes} bytes below the reserve.`);
}

/** Returns null when this photo cannot be copied. */
async function copyPhoto(
  dependencies: MediaDependencies,
  photo: LocatedPhoto,
  plan: PhotoPlan,
): Promise<StoredMedia | null> {
  try {
    return await storePhoto(dependencies, {
      sourceUri: photo.uri,
      baseName: getPhotoBaseName(photo, plan.imported),
      maxEdgePixels: MAX_EDGE_PIXELS,
    });
  } catch {
    return null;
  }
}

/** If the journal was replaced during the copy, no pending deletion covers these files. */
async function deleteUnreferencedCopy(
  { db, fileStore }: MediaDependencies,
  { mediaPath, thumbnailPath }: StoredMedia,
): Promise<void> {
  const entry = await db
    .selectFrom('entries')
    .select('id')
    .where('media_path', '=', mediaPath)
    .executeTakeFirst();
  if (entry !== undefined) return;
  await fileStore.delete(toStorePath(mediaPath));
  if (thumbnailPath !== null) await fileStore.delete(toStorePath(thumbnailPath));
}

/**
 * Copies the photos of `plan` and commits each on its own, so that a cancel, a failure or a kill
 * keeps what is done. To continue, or to retry photos, import a new plan of the same scan: it uses
 * the same job, whose counts and undo then cover both runs.
 */
export async function importPhotos(
  dependencies: MediaDependencies,
  plan: PhotoPlan,
  { isLookupDeferred, signal, onProgress }: PhotoImportOptions,
): Promise<PhotoImportResult> {
  const { db, fileStore, clock } = dependencies;
  const { jobId } = plan.scan;
  const yieldIfDue = createTimeSlicer(signal);
  let processedCount = 0;
  let notCopiedCount = 0;

  async function insertRows(): Promise<void> {
    for (const group of plan.groups) {
      let { destination } = group;
      for (const photo of group.photos) {
        await yieldIfDue();
        if (processedCount % PHOTOS_PER_STORAGE_CHECK === 0) await assertFreeStorage(fileStore);
        const media = await copyPhoto(dependencies, photo, plan);
        if (media === null) {
          notCopiedCount += 1;
        } else {
          const nowMs = clock.getNowMs();
          try {
            destination = await insertPhotoEntry(db, { jobId, photo, media, destination, nowMs });
          } catch (error) {
            await deleteUnreferencedCopy(dependencies, media);
            throw error;
          }
        }
        processedCount += 1;
        onProgress?.({ phase: 'importing', fraction: processedCount / plan.photos.length });
      }
    }
    // These jobs have no rows left to insert. Completing them starts their lookups.
    for (const interruptedJobId of plan.interruptedJobIds) {
      const insertNoRows = (): Promise<void> => Promise.resolve();
      await runImportJob(db, {
        jobId: interruptedJobId,
        isLookupDeferred,
        insertRows: insertNoRows,
      });
    }
  }

  const result = await runImportJob(db, { jobId, isLookupDeferred, insertRows });
  return { ...result, notCopiedCount };
}
