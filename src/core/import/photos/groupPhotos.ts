import type { Db } from '../../database/database';
import { getDistanceMeters, wrapLongitude, type Coordinate } from '../../geo/coordinate';
import type { TimeSlicer } from '../../storage/job';
import { DAY_MS, HOUR_MS } from '../../time/durations';
import {
  listOccupiedIntervals,
  type OccupiedInterval,
  type StopCandidate,
} from '../occupiedIntervals';
import type { LocatedPhoto } from './scanPhotos';

const GROUP_RADIUS_METERS = 200;
const GROUP_GAP_MS = HOUR_MS;
/** The stops of this much time are in memory at once. */
const WINDOW_MS = 7 * DAY_MS;

export interface NewPhotoStop extends StopCandidate {
  radiusMeters: number;
  timeZone: string;
}

export type PhotoDestination =
  | { kind: 'newStop'; stop: NewPhotoStop }
  | { kind: 'existingStop'; stopId: string }
  /** The journal has the user elsewhere at that time, or the user removed the stop. */
  | { kind: 'noStop' };

export interface PhotoGroup {
  photos: LocatedPhoto[];
  destination: PhotoDestination;
}

/** Consecutive photos with one destination, which is null while they would form a stop. */
interface PhotoRun {
  first: LocatedPhoto;
  last: LocatedPhoto;
  photos: LocatedPhoto[];
  destination: PhotoDestination | null;
  /** The first interval that starts within `GROUP_GAP_MS` after `first`. */
  nextInterval: OccupiedInterval | undefined;
}

function isNear(first: Coordinate, second: Coordinate): boolean {
  return getDistanceMeters(first, second) <= GROUP_RADIUS_METERS;
}

function findStopToJoin(
  intervals: readonly OccupiedInterval[],
  coordinate: Coordinate,
): PhotoDestination | null {
  const stop = intervals.find(({ stop }) => stop && isNear(stop.coordinate, coordinate))?.stop;
  return stop ? { kind: 'existingStop', stopId: stop.id } : null;
}

/** `intervals` are those within `GROUP_GAP_MS` of the photo, by start time. */
function addPhoto(runs: PhotoRun[], photo: LocatedPhoto, intervals: OccupiedInterval[]): void {
  const { takenAtMs, coordinate } = photo;
  const lastRun = runs.at(-1);
  const openRun = lastRun?.destination === null ? lastRun : undefined;
  const current = intervals.filter(
    ({ startMs, endMs }) => startMs <= takenAtMs && takenAtMs <= endMs,
  );
  // An interval that ended after the last photo of `openRun` separates this photo from it.
  const separator = intervals.findLast(
    ({ endMs }) => endMs < takenAtMs && endMs > (openRun?.last.takenAtMs ?? 0),
  );

  let destination: PhotoDestination | null = null;
  if (current.length > 0) {
    destination = findStopToJoin(current, coordinate) ?? { kind: 'noStop' };
  } else if (separator !== undefined) {
    destination = findStopToJoin([separator], coordinate);
  } else if (
    openRun !== undefined &&
    takenAtMs - openRun.last.takenAtMs <= GROUP_GAP_MS &&
    isNear(openRun.first.coordinate, coordinate)
  ) {
    openRun.photos.push(photo);
    openRun.last = photo;
    return;
  }
  const nextInterval = intervals.find(({ startMs }) => startMs > takenAtMs);
  runs.push({ first: photo, last: photo, photos: [photo], destination, nextInterval });
}

async function listRuns(
  db: Db,
  photos: readonly LocatedPhoto[],
  yieldIfDue: TimeSlicer,
): Promise<PhotoRun[]> {
  const runs: PhotoRun[] = [];
  let windowIntervals: OccupiedInterval[] = [];
  let windowEndMs = -Infinity;
  for (const photo of photos) {
    const fromMs = photo.takenAtMs - GROUP_GAP_MS;
    const toMs = photo.takenAtMs + GROUP_GAP_MS;
    if (toMs > windowEndMs) {
      windowEndMs = toMs + WINDOW_MS;
      windowIntervals = await listOccupiedIntervals(db, { startMs: fromMs, endMs: windowEndMs });
    }
    const intervals = windowIntervals.filter(
      ({ startMs, endMs }) => startMs <= toMs && endMs >= fromMs,
    );
    addPhoto(runs, photo, intervals);
    await yieldIfDue();
  }
  return runs;
}

function getRadiusMeters(center: Coordinate, photos: readonly LocatedPhoto[]): number {
  return photos.reduce(
    (radiusMeters, photo) => Math.max(radiusMeters, getDistanceMeters(center, photo.coordinate)),
    0,
  );
}

function toNewStop({ first, last, photos }: PhotoRun): NewPhotoStop {
  let latitudeSum = 0;
  let longitudeOffsetSum = 0;
  for (const { coordinate } of photos) {
    latitudeSum += coordinate.latitude;
    longitudeOffsetSum += wrapLongitude(coordinate.longitude - first.coordinate.longitude);
  }
  const centroid = {
    latitude: latitudeSum / photos.length,
    longitude: wrapLongitude(first.coordinate.longitude + longitudeOffsetSum / photos.length),
  };
  // Every photo must be near its stop, so that it joins the stop when an import is continued.
  const coordinate =
    getRadiusMeters(centroid, photos) <= GROUP_RADIUS_METERS ? centroid : first.coordinate;
  return {
    coordinate,
    radiusMeters: getRadiusMeters(coordinate, photos),
    startMs: first.takenAtMs,
    endMs: last.takenAtMs,
    timeZone: first.timeZone,
  };
}

function resolveDestination(run: PhotoRun, nextRun: PhotoRun | undefined): PhotoDestination {
  if (run.destination !== null) return run.destination;
  const nextPhotoMs = nextRun?.first.takenAtMs ?? Infinity;
  // Two stops cannot start at one instant, as photos from two cameras in two places would.
  if (nextPhotoMs === run.first.takenAtMs) return { kind: 'noStop' };

  const stop = toNewStop(run);
  const { nextInterval } = run;
  const isLastBeforeInterval = nextInterval !== undefined && nextInterval.startMs <= nextPhotoMs;
  const nextStop = isLastBeforeInterval ? findStopToJoin([nextInterval], stop.coordinate) : null;
  return nextStop ?? { kind: 'newStop', stop };
}

/**
 * Assigns `photos`, which are in time order, to stops. A photo joins a stop of the journal within
 * 200 m that it was taken during, or within 60 minutes of with nothing in between. The others form
 * a stop while each is within 200 m of the first and within 60 minutes of the one before.
 */
export async function groupPhotos(
  db: Db,
  photos: readonly LocatedPhoto[],
  yieldIfDue: TimeSlicer,
): Promise<PhotoGroup[]> {
  const runs = await listRuns(db, photos, yieldIfDue);
  const groups: PhotoGroup[] = [];
  for (const [index, run] of runs.entries()) {
    groups.push({ photos: run.photos, destination: resolveDestination(run, runs[index + 1]) });
    await yieldIfDue();
  }
  return groups;
}
