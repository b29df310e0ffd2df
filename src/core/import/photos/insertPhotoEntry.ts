import { createId } from '../../database/createId';
import type { Db } from '../../database/database';
import { findStopForMoment } from '../../entries/entryFiling';
import type { StoredMedia } from '../../media/storeMedia';
import { insertStop } from '../../stops/insertStop';
import { toZonedTime } from '../../time/timeZones';
import { addImportCounts, runJobTransaction } from '../importJobs';
import { fitStop, listOccupiedIntervals } from '../occupiedIntervals';
import type { NewPhotoStop, PhotoDestination } from './groupPhotos';
import { toImportKey } from './importedPhotos';
import type { LocatedPhoto } from './scanPhotos';

interface PhotoInsertion {
  jobId: number;
  photo: LocatedPhoto;
  media: StoredMedia;
  destination: PhotoDestination;
  nowMs: number;
}

/** Recording continues during an import, so the overlap check belongs to this transaction. */
async function insertPhotoStop(
  trx: Db,
  stop: NewPhotoStop,
  { jobId, nowMs }: PhotoInsertion,
): Promise<string | null> {
  const fit = fitStop(stop, await listOccupiedIntervals(trx, stop));
  if (fit.kind === 'duplicate') return fit.stopId;
  if (fit.kind === 'occupied') return null;
  await addImportCounts(trx, jobId, { stopCount: 1 });
  return insertStop(trx, {
    coordinate: stop.coordinate,
    radiusMeters: stop.radiusMeters,
    arrivedAtMs: fit.interval.startMs,
    departedAtMs: fit.interval.endMs,
    timeZone: stop.timeZone,
    source: 'import',
    importJobId: jobId,
    isLookupDeferred: true,
    nowMs,
  });
}

async function resolveStopId(trx: Db, insertion: PhotoInsertion): Promise<string | null> {
  const { destination, photo } = insertion;
  if (destination.kind === 'noStop') return null;
  if (destination.kind === 'newStop') return insertPhotoStop(trx, destination.stop, insertion);

  // Detection can have replaced the stop since the preview.
  const stop =
    (await trx
      .selectFrom('stops')
      .select('id')
      .where('id', '=', destination.stopId)
      .executeTakeFirst()) ??
    (await findStopForMoment(trx, { momentMs: photo.takenAtMs, preferredStopId: null }));
  return stop?.id ?? null;
}

/**
 * Inserts a copied photo together with its new stop, so that no imported stop is ever empty.
 * Returns the destination for the other photos of its group.
 */
export function insertPhotoEntry(db: Db, insertion: PhotoInsertion): Promise<PhotoDestination> {
  const { jobId, photo, media, nowMs } = insertion;
  return runJobTransaction<PhotoDestination>(db, { jobId, state: 'importing' }, async (trx) => {
    const stopId = await resolveStopId(trx, insertion);
    await trx
      .insertInto('entries')
      .values({
        id: createId(),
        stop_id: stopId,
        type: 'photo',
        at: photo.takenAtMs,
        day: photo.day,
        time_zone: photo.timeZone,
        utc_offset_minutes: toZonedTime(photo.takenAtMs, photo.timeZone).utcOffsetMinutes,
        media_path: media.mediaPath,
        thumbnail_path: media.thumbnailPath,
        mime: media.mimeType,
        size_bytes: media.sizeBytes,
        label_state: 'pending',
        import_job_id: jobId,
        import_key: toImportKey(photo),
        created_at: nowMs,
        updated_at: nowMs,
      })
      .execute();
    await addImportCounts(trx, jobId, { photoCount: 1 });
    return stopId === null ? { kind: 'noStop' } : { kind: 'existingStop', stopId };
  });
}
