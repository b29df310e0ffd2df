import type { Db } from '../../database/database';
import { isValidCoordinate, type Coordinate } from '../../geo/coordinate';
import { getFirstAllowedDay } from '../../purchase/plusGates';
import { getSettings } from '../../settings/settings';
import { createTimeSlicer, JobCancelledError, type JobOptions } from '../../storage/job';
import { getToday, type Clock } from '../../time/clock';
import { getDaySearchWindow, type DayRange, type TimeInterval } from '../../time/days';
import { getTimeZoneAt, toZonedTime } from '../../time/timeZones';
import { getLocalDay } from '../../time/zonedTime';
import { createImportJob, updateImportJob } from '../importJobs';
import { PhotoLocationsWithheldError, type PhotoAsset, type PhotoLibrary } from './photoLibrary';

export interface PhotoRange {
  /** Null for no lower limit. */
  fromDay: string | null;
  toDay: string;
}

export interface LocatedPhoto extends PhotoAsset {
  coordinate: Coordinate;
  /** The zone and the day at `coordinate`. */
  timeZone: string;
  day: string;
}

interface ScannedPhotos {
  /** By ascending capture time. */
  photos: LocatedPhoto[];
  withoutLocationCount: number;
  /** Photos with an unknown or a future capture time. */
  withoutDateCount: number;
}

export interface PhotoScan extends ScannedPhotos {
  jobId: number;
}

export type PhotoScanOutcome =
  | { kind: 'locked' }
  | { kind: 'denied' }
  | { kind: 'locationsWithheld'; isAccessLimited: boolean }
  | { kind: 'scanned'; isAccessLimited: boolean; scan: PhotoScan };

interface ScanDependencies {
  db: Db;
  clock: Clock;
  photoLibrary: PhotoLibrary;
}

export function isRangeLocked(range: PhotoRange, today: string, isPlusOwned: boolean): boolean {
  const firstDay = getFirstAllowedDay(today, isPlusOwned);
  return firstDay !== null && (range.fromDay === null || range.fromDay < firstDay);
}

/** Returns the first and the last day of `photos`, which are in time order. */
export function getPhotoDayRange(photos: readonly LocatedPhoto[]): DayRange | null {
  const [fromDay, toDay] = [photos[0]?.day, photos.at(-1)?.day].sort();
  return fromDay === undefined || toDay === undefined ? null : { fromDay, toDay };
}

function getQueryInterval({ fromDay, toDay }: PhotoRange): TimeInterval | null {
  if (fromDay === null) return null;
  return { startMs: getDaySearchWindow(fromDay).startMs, endMs: getDaySearchWindow(toDay).endMs };
}

/** Constant time for a photo that arrives in order. One sort of a large library would block. */
function insertInTimeOrder(photos: LocatedPhoto[], photo: LocatedPhoto): void {
  const index = photos.findLastIndex((other) => other.takenAtMs <= photo.takenAtMs) + 1;
  photos.splice(index, 0, photo);
}

function addAsset(result: ScannedPhotos, asset: PhotoAsset, range: PhotoRange, clock: Clock): void {
  const { takenAtMs } = asset;
  if (!(takenAtMs > 0 && takenAtMs <= clock.getNowMs())) {
    result.withoutDateCount += 1;
    return;
  }
  const coordinate =
    asset.coordinate !== null && isValidCoordinate(asset.coordinate) ? asset.coordinate : null;
  const timeZone = coordinate === null ? clock.getTimeZone() : getTimeZoneAt(coordinate);
  const day = getLocalDay(toZonedTime(takenAtMs, timeZone));
  if (day > range.toDay || (range.fromDay !== null && day < range.fromDay)) return;

  if (coordinate === null) result.withoutLocationCount += 1;
  else insertInTimeOrder(result.photos, { ...asset, coordinate, timeZone, day });
}

async function readPhotos(
  { photoLibrary, clock }: ScanDependencies,
  range: PhotoRange,
  { signal, onProgress }: JobOptions<'scanning'>,
): Promise<ScannedPhotos> {
  const yieldIfDue = createTimeSlicer(signal);
  const result: ScannedPhotos = { photos: [], withoutLocationCount: 0, withoutDateCount: 0 };
  const interval = getQueryInterval(range);
  const assetIds = new Set<string>();
  let cursor: string | null = null;
  do {
    const page = await photoLibrary.listPhotos({ interval, cursor });
    for (const asset of page.assets) {
      if (!assetIds.has(asset.id)) addAsset(result, asset, range, clock);
      assetIds.add(asset.id);
      await yieldIfDue();
    }
    cursor = page.nextCursor;
    const fraction = cursor === null ? 1 : assetIds.size / page.totalCount;
    onProgress?.({ phase: 'scanning', fraction });
  } while (cursor !== null);
  return result;
}

/**
 * Checks the Plus gate, requests access, and reads the time and position of each photo whose local
 * day is in `range`. Its job goes from 'scanning' to 'ready'. Rejects when `signal` is aborted.
 */
export async function scanPhotos(
  dependencies: ScanDependencies,
  range: PhotoRange,
  options: JobOptions<'scanning'> = {},
): Promise<PhotoScanOutcome> {
  const { db, clock, photoLibrary } = dependencies;
  const isPlusOwned = (await getSettings(db)).plus_owned === 1;
  if (isRangeLocked(range, getToday(clock), isPlusOwned)) return { kind: 'locked' };
  const access = await photoLibrary.requestAccess();
  if (access === 'denied') return { kind: 'denied' };
  const isAccessLimited = access === 'limited';

  const jobId = await createImportJob(db, {
    kind: 'photos',
    range: { fromDay: range.fromDay ?? range.toDay, toDay: range.toDay },
    state: 'scanning',
    nowMs: clock.getNowMs(),
  });
  let result: ScannedPhotos;
  try {
    result = await readPhotos(dependencies, range, options);
  } catch (error) {
    const state = error instanceof JobCancelledError ? 'cancelled' : 'failed';
    await updateImportJob(db, jobId, { state });
    if (!(error instanceof PhotoLocationsWithheldError)) throw error;
    return { kind: 'locationsWithheld', isAccessLimited };
  }

  const days = getPhotoDayRange(result.photos);
  await db
    .updateTable('import_jobs')
    .set({
      state: 'ready',
      photos_found: result.photos.length,
      from_date: days?.fromDay,
      to_date: days?.toDay,
    })
    .where('id', '=', jobId)
    .execute();

  // An OS that redacts locations instead of refusing looks like a camera that saves none.
  if (result.photos.length === 0 && result.withoutLocationCount > 0) {
    return { kind: 'locationsWithheld', isAccessLimited };
  }
  return { kind: 'scanned', isAccessLimited, scan: { ...result, jobId } };
}
