import type { Db } from '../../database/database';
import type { Coordinate } from '../../geo/coordinate';
import { createTimeSlicer } from '../../storage/job';
import { countLookups } from '../countLookups';
import { groupPhotos, type NewPhotoStop, type PhotoGroup } from './groupPhotos';
import { loadImportedPhotos, removeDuplicates, type ImportedPhotos } from './importedPhotos';
import { getPhotoDayRange, type LocatedPhoto, type PhotoScan } from './scanPhotos';

/** An estimate for a JPEG of 1,600 px with its thumbnail. */
const BYTES_PER_PHOTO = 600_000;

export interface PhotoPlan {
  scan: PhotoScan;
  /** The photos to import, in time order. */
  photos: readonly LocatedPhoto[];
  groups: PhotoGroup[];
  imported: ImportedPhotos;
  duplicateCount: number;
  newStopCount: number;
  /** Stops of the journal that get photos. */
  joinedStopCount: number;
  /** Photos that are filed by time only. */
  withoutStopCount: number;
  /** Earlier imports that this one completes. Their places are still waiting for a lookup. */
  interruptedJobIds: number[];
  lookupCount: number;
  requiredBytes: number;
}

/** An import runs from its oldest photo on, so a scan that covers its last day has the rest. */
async function listInterruptedJobIds(db: Db, scan: PhotoScan): Promise<number[]> {
  const days = getPhotoDayRange(scan.photos);
  if (days === null) return [];
  const jobs = await db
    .selectFrom('import_jobs')
    .select('id')
    .where('kind', '=', 'photos')
    .where('id', '<>', scan.jobId)
    .where('state', 'in', ['cancelled', 'failed'])
    .where('photos_imported', '>', 0)
    .where('to_date', '>=', days.fromDay)
    .where('to_date', '<=', days.toDay)
    .execute();
  return jobs.map((job) => job.id);
}

async function listJobPlaces(db: Db, jobIds: number[]): Promise<{ coordinate: Coordinate }[]> {
  const places = await db
    .selectFrom('places')
    .select(['lat', 'lon'])
    .where(
      'id',
      'in',
      db.selectFrom('stops').select('place_id').where('import_job_id', 'in', jobIds),
    )
    .execute();
  return places.map(({ lat, lon }) => ({ coordinate: { latitude: lat, longitude: lon } }));
}

/** Computes what importing `scan` would add to the journal as it is. It writes nothing. */
export async function planPhotoImport(
  db: Db,
  scan: PhotoScan,
  signal?: AbortSignal,
): Promise<PhotoPlan> {
  const yieldIfDue = createTimeSlicer(signal);
  const imported = await loadImportedPhotos(db, yieldIfDue);
  const photos = await removeDuplicates(scan.photos, imported, yieldIfDue);
  const groups = await groupPhotos(db, photos, yieldIfDue);

  const newStops: NewPhotoStop[] = [];
  const joinedStopIds = new Set<string>();
  let withoutStopCount = 0;
  for (const group of groups) {
    const { destination } = group;
    if (destination.kind === 'newStop') newStops.push(destination.stop);
    else if (destination.kind === 'existingStop') joinedStopIds.add(destination.stopId);
    else withoutStopCount += group.photos.length;
    await yieldIfDue();
  }

  const interruptedJobIds = await listInterruptedJobIds(db, scan);
  const interruptedPlaces = await listJobPlaces(db, interruptedJobIds);
  return {
    scan,
    photos,
    groups,
    imported,
    duplicateCount: scan.photos.length - photos.length,
    newStopCount: newStops.length,
    joinedStopCount: joinedStopIds.size,
    withoutStopCount,
    interruptedJobIds,
    lookupCount: await countLookups(db, [...interruptedPlaces, ...newStops], yieldIfDue),
    requiredBytes: photos.length * BYTES_PER_PHOTO,
  };
}
