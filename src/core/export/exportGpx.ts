import { sql } from 'kysely';
import type { Db } from '../database/database';
import type { FileStore, FileWriter } from '../files/fileStore';
import { getDisplayName } from '../places/displayName';
import { createTimeSlicer, type JobOptions, type TimeSlicer } from '../storage/job';
import { createExportDirectoryPath } from '../storage/temporaryExports';
import type { Clock } from '../time/clock';
import { addDays, countDaysBetween, getDaySearchWindow, toDay, type DayRange } from '../time/days';
import { HOUR_MS } from '../time/durations';
import { formatTrackPoint, formatWaypoint, GPX_FOOTER, GPX_HEADER } from './gpxElements';

export const GPX_MIME_TYPE = 'application/gpx+xml';

const STOP_PAGE_SIZE = 250;
const POINT_PAGE_SIZE = 1000;
const WESTERNMOST_OFFSET_MS = -12 * HOUR_MS;

interface GpxCounts {
  waypointCount: number;
  segmentCount: number;
  pointCount: number;
}

export type GpxExportResult =
  | ({ status: 'exported'; path: string; sizeBytes: number } & GpxCounts)
  | { status: 'empty' | 'cancelled' };

interface GpxJob extends JobOptions<'writing'> {
  db: Db;
  writer: FileWriter;
  range: DayRange;
  yieldIfDue: TimeSlicer;
}

/** Includes a stop that began before the range and continues into it. */
async function writeWaypoints({ db, writer, range, yieldIfDue }: GpxJob): Promise<number> {
  const query = db
    .selectFrom('stops')
    .innerJoin('places', 'places.id', 'stops.place_id')
    .selectAll('stops')
    .select(['name', 'street', 'locality'])
    .where('arrived_at', '<', getDaySearchWindow(range.toDay).endMs)
    // The unary plus keeps SQLite on the arrival index, which gives the order of the pages.
    .where(sql`+day`, '<=', range.toDay)
    .where((eb) => eb('departure_day', 'is', null).or('departure_day', '>=', range.fromDay))
    .orderBy('arrived_at')
    .orderBy('stops.id')
    .limit(STOP_PAGE_SIZE);

  let waypointCount = 0;
  let stops = await query.execute();
  for (let last = stops.at(-1); last !== undefined; last = stops.at(-1)) {
    const waypoints = stops.map((stop) =>
      formatWaypoint({
        lat: stop.lat,
        lon: stop.lon,
        arrivedAtMs: stop.arrived_at,
        departedAtMs: stop.departed_at,
        timeZone: stop.time_zone,
        displayName: getDisplayName(stop),
        placeName: stop.name,
      }),
    );
    await writer.write(waypoints.join(''));
    waypointCount += stops.length;
    await yieldIfDue();
    const isAfterLast = sql<boolean>`(arrived_at, stops.id) > (${last.arrived_at}, ${last.id})`;
    stops = await query.where(isAfterLast).execute();
  }
  return waypointCount;
}

/** Returns the first day from `fromDay` that can have points, which skips gaps of years. */
async function findCandidateDay(db: Db, fromDay: string): Promise<string | null> {
  const point = await db
    .selectFrom('points')
    .select('recorded_at')
    .where('recorded_at', '>=', getDaySearchWindow(fromDay).startMs)
    .orderBy('recorded_at')
    .limit(1)
    .executeTakeFirst();
  if (point === undefined) return null;
  const earliestDay = toDay(point.recorded_at + WESTERNMOST_OFFSET_MS);
  return earliestDay > fromDay ? earliestDay : fromDay;
}

/** Yields the formatted points of `day`, one page at a time. */
async function* readTrackPoints(db: Db, day: string): AsyncGenerator<string[]> {
  const { startMs, endMs } = getDaySearchWindow(day);
  const query = db
    .selectFrom('points')
    .select(['recorded_at', 'sequence', 'lat', 'lon'])
    .where('recorded_at', '<', endMs)
    .where('day', '=', day)
    .orderBy('recorded_at')
    .orderBy('sequence')
    .orderBy('lat')
    .orderBy('lon')
    .limit(POINT_PAGE_SIZE);

  let points = await query.where('recorded_at', '>=', startMs).execute();
  for (let last = points.at(-1); last !== undefined; last = points.at(-1)) {
    yield points.map(formatTrackPoint);
    const key = sql.join([last.recorded_at, last.sequence, last.lat, last.lon]);
    points = await query
      .where(sql<boolean>`(recorded_at, sequence, lat, lon) > (${key})`)
      .execute();
  }
}

async function writeTrack(job: GpxJob): Promise<Omit<GpxCounts, 'waypointCount'>> {
  const { db, writer, range } = job;
  const dayCount = countDaysBetween(range.fromDay, range.toDay) + 1;
  let segmentCount = 0;
  let pointCount = 0;

  let day = await findCandidateDay(db, range.fromDay);
  while (day !== null && day <= range.toDay) {
    let isSegmentOpen = false;
    for await (const trackPoints of readTrackPoints(db, day)) {
      if (pointCount === 0) await writer.write('  <trk>\n');
      await writer.write((isSegmentOpen ? '' : '    <trkseg>\n') + trackPoints.join(''));
      isSegmentOpen = true;
      pointCount += trackPoints.length;
      await job.yieldIfDue();
    }
    if (isSegmentOpen) {
      await writer.write('    </trkseg>\n');
      segmentCount += 1;
    }
    const fraction = (countDaysBetween(range.fromDay, day) + 1) / dayCount;
    job.onProgress?.({ phase: 'writing', fraction });
    day = await findCandidateDay(db, addDays(day, 1));
  }
  if (pointCount > 0) await writer.write('  </trk>\n');
  return { segmentCount, pointCount };
}

async function writeDocument(job: GpxJob): Promise<GpxCounts> {
  try {
    await job.writer.write(GPX_HEADER);
    const waypointCount = await writeWaypoints(job);
    const trackCounts = await writeTrack(job);
    await job.writer.write(GPX_FOOTER);
    return { waypointCount, ...trackCounts };
  } finally {
    await job.writer.close();
  }
}

/** Streams the stops and points of `range` to a temporary GPX 1.1 file. */
export async function exportGpx(
  { db, fileStore, clock }: { db: Db; fileStore: FileStore; clock: Clock },
  range: DayRange,
  options: JobOptions<'writing'> = {},
): Promise<GpxExportResult> {
  const directory = createExportDirectoryPath(clock.getNowMs());
  const path = `${directory}/journal-${range.fromDay}-to-${range.toDay}.gpx`;
  try {
    const writer = await fileStore.openWriter(path);
    const yieldIfDue = createTimeSlicer(options.signal);
    const counts = await writeDocument({ db, writer, range, yieldIfDue, ...options });
    if (counts.waypointCount + counts.pointCount === 0) {
      await fileStore.delete(directory);
      return { status: 'empty' };
    }
    return { status: 'exported', path, sizeBytes: await fileStore.getSizeBytes(path), ...counts };
  } catch (error) {
    await fileStore.delete(directory);
    if (options.signal?.aborted) return { status: 'cancelled' };
    throw error;
  }
}
