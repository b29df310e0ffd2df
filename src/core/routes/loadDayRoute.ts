import { sql } from 'kysely';
import type { Db } from '../database/database';
import { MAX_ACCURACY_METERS } from '../detection/thresholds';
import type { Coordinate } from '../geo/coordinate';
import type { Stop } from '../stops/stop';
import { listStopsByDay } from '../stops/stopQueries';
import { getDaySearchWindow } from '../time/days';
import { SECOND_MS } from '../time/durations';
import { cleanTrack } from './cleanTrack';
import { measureTrack, type RouteLine } from './measureTrack';
import { preferRecordedPoints } from './preferRecordedPoints';
import type { TrackPoint } from './trackPoint';

export interface RouteLeg {
  fromStopId: string;
  toStopId: string;
  distanceMeters: number;
  /** From the departure to the next arrival. */
  durationMs: number;
}

export interface DayRoute {
  day: string;
  stops: Stop[];
  /** In time order. */
  lines: RouteLine[];
  /** `legs[n]` leads from `stops[n]` to `stops[n + 1]`. */
  legs: RouteLeg[];
  /** The last position, when the day ends away from a stop. */
  endCoordinate: Coordinate | null;
  /** Includes the travel before the first stop and after the last one. */
  distanceMeters: number;
  movingDurationMs: number;
}

/** SQLite returns one point for each interval of this length, which bounds the work in JS. */
const SAMPLE_INTERVAL_MS = 8 * SECOND_MS;

/**
 * Returns `stops.length + 1` tracks: before the first stop, between each pair, and after the last.
 * Points recorded during a stop are never read, so their jitter adds no distance.
 */
async function listTracks(db: Db, day: string, stops: Stop[]): Promise<TrackPoint[][]> {
  const { startMs, endMs } = getDaySearchWindow(day);
  const startTimes = [startMs - 1, ...stops.map((stop) => stop.departure?.epochMs ?? endMs)];
  const intervals = startTimes.map((time, index) => [time, stops[index]?.arrival.epochMs ?? endMs]);

  // With min(), SQLite takes the other columns from the row that has the minimum.
  const { rows } = await sql<TrackPoint & { trackIndex: number }>`
    select intervals.key as trackIndex, recorded_at as timeMs, lat as latitude, lon as longitude,
      source = 'import' as isImported, min(coalesce(accuracy_m, 0)) as accuracyMeters
    from json_each(${JSON.stringify(intervals)}) as intervals cross join points
    where recorded_at > intervals.value ->> 0 and recorded_at < intervals.value ->> 1
      and day = ${day} and coalesce(accuracy_m, 0) <= ${MAX_ACCURACY_METERS}
    group by recorded_at / ${sql.lit(SAMPLE_INTERVAL_MS)}
    order by recorded_at / ${sql.lit(SAMPLE_INTERVAL_MS)}
  `.execute(db);

  const tracks = intervals.map((): TrackPoint[] => []);
  for (const row of rows) tracks[row.trackIndex]?.push(row);
  stops.forEach(({ coordinate, arrival, departure }, index) => {
    const stopPoint = { ...coordinate, accuracyMeters: 0, isStop: true };
    tracks[index]?.push({ ...stopPoint, timeMs: arrival.epochMs });
    tracks[index + 1]?.unshift({ ...stopPoint, timeMs: (departure ?? arrival).epochMs });
  });
  return tracks;
}

/** Loads the stops of `day` and the travel around them, in two statements. */
export async function loadDayRoute(db: Db, day: string): Promise<DayRoute> {
  const stops = await listStopsByDay(db, day);
  const tracks = (await listTracks(db, day, stops)).map(preferRecordedPoints).map(cleanTrack);
  const measurements = tracks.map(measureTrack);

  const legs = stops.flatMap((from, index): RouteLeg[] => {
    const to = stops[index + 1];
    if (to === undefined) return [];
    return [
      {
        fromStopId: from.id,
        toStopId: to.id,
        distanceMeters: measurements[index + 1]?.distanceMeters ?? 0,
        durationMs: Math.max(0, to.arrival.epochMs - (from.departure ?? to.arrival).epochMs),
      },
    ];
  });
  const end = tracks.at(-1)?.at(-1);
  return {
    day,
    stops,
    lines: measurements.flatMap(({ lines }) => lines),
    legs,
    endCoordinate: end && !end.isStop ? { latitude: end.latitude, longitude: end.longitude } : null,
    distanceMeters: measurements.reduce((sum, track) => sum + track.distanceMeters, 0),
    movingDurationMs: measurements.reduce((sum, track) => sum + track.movingDurationMs, 0),
  };
}
