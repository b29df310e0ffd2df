import { sql } from 'kysely';
import type { Db } from '../database/database';
import { getDistanceMeters, type Coordinate } from '../geo/coordinate';
import type { TimeInterval } from '../time/days';
import { MINUTE_MS } from '../time/durations';

/** Two sources place the same visit within this distance. */
const SAME_VISIT_RADIUS_METERS = 200;
const MIN_SHORTENED_STOP_MS = 3 * MINUTE_MS;
/** Two sources can disagree by less than this about the ends of one visit. */
const MIN_REMAINDER_MS = 30 * MINUTE_MS;

/** A stop to import. `endMs` equals `startMs` for a single photo or a waypoint. */
export interface StopCandidate extends TimeInterval {
  coordinate: Coordinate;
}

/** Time that an import must leave alone. The open stop ends at `Infinity`. */
export interface OccupiedInterval extends TimeInterval {
  /** Null where the user removed or shortened a stop. */
  stop: { id: string; coordinate: Coordinate; importJobId: number | null } | null;
}

export type StopFit =
  | { kind: 'free'; interval: TimeInterval }
  /** The journal already has this visit. */
  | { kind: 'duplicate'; stopId: string }
  | { kind: 'occupied' };

/** Returns the stops and exclusions that touch `span`, by start time, in two statements. */
export async function listOccupiedIntervals(
  db: Db,
  span: TimeInterval,
): Promise<OccupiedInterval[]> {
  // Stops never overlap, so only the last one that arrives before the span can reach into it.
  const firstArrivalMs = sql<number>`coalesce(
    (select max(arrived_at) from stops where arrived_at < ${span.startMs}), ${span.startMs})`;
  const stops = await db
    .selectFrom('stops')
    .select(['id', 'lat', 'lon', 'arrived_at', 'departed_at', 'import_job_id'])
    .where('arrived_at', '>=', firstArrivalMs)
    .where('arrived_at', '<=', span.endMs)
    .orderBy('arrived_at')
    .execute();
  const exclusions = await db
    .selectFrom('detection_exclusions')
    .select(['started_at as startMs', 'ended_at as endMs'])
    .where('ended_at', '>=', span.startMs)
    .where('started_at', '<=', span.endMs)
    .execute();

  const intervals: OccupiedInterval[] = [
    ...stops.map((row) => ({
      startMs: row.arrived_at,
      endMs: row.departed_at ?? Infinity,
      stop: {
        id: row.id,
        coordinate: { latitude: row.lat, longitude: row.lon },
        importJobId: row.import_job_id,
      },
    })),
    ...exclusions.map((exclusion) => ({ ...exclusion, stop: null })),
  ];
  return intervals.sort((first, second) => first.startMs - second.startMs);
}

/** Equal starts count, so that an interval without duration overlaps its own copy. */
function isOverlapping(first: TimeInterval, second: TimeInterval): boolean {
  return (
    first.startMs === second.startMs ||
    (first.startMs < second.endMs && second.startMs < first.endMs)
  );
}

function findLongestGap(span: TimeInterval, overlaps: readonly TimeInterval[]): TimeInterval {
  let longestGap = { startMs: span.startMs, endMs: span.startMs };
  let gapStartMs = span.startMs;
  for (const { startMs, endMs } of [...overlaps, { startMs: span.endMs, endMs: span.endMs }]) {
    if (startMs - gapStartMs > longestGap.endMs - longestGap.startMs) {
      longestGap = { startMs: gapStartMs, endMs: startMs };
    }
    gapStartMs = Math.max(gapStartMs, endMs);
  }
  return longestGap;
}

function getDurationMs({ startMs, endMs }: TimeInterval): number {
  return endMs - startMs;
}

/** An imported stop can be a small part of the visit, as one that was made from a photo is. */
function isFragment(nearbyStop: OccupiedInterval, remainder: TimeInterval): boolean {
  return (
    nearbyStop.stop?.importJobId !== null &&
    getDurationMs(remainder) > Math.max(MIN_REMAINDER_MS, getDurationMs(nearbyStop))
  );
}

/**
 * Decides where a candidate can go. One that overlaps other stops is shortened to its longest free
 * part. That part makes it a duplicate in the next import, so importing twice adds nothing.
 */
export function fitStop(candidate: StopCandidate, occupied: readonly OccupiedInterval[]): StopFit {
  const { startMs, endMs, coordinate } = candidate;
  const overlaps = occupied.filter((interval) => isOverlapping(candidate, interval));
  if (overlaps.length === 0) return { kind: 'free', interval: { startMs, endMs } };

  const remainder = findLongestGap(candidate, overlaps);
  for (const overlap of overlaps) {
    const { stop } = overlap;
    const isNearby =
      stop !== null && getDistanceMeters(stop.coordinate, coordinate) <= SAME_VISIT_RADIUS_METERS;
    if (isNearby && !isFragment(overlap, remainder)) return { kind: 'duplicate', stopId: stop.id };
  }
  const isLongEnough = getDurationMs(remainder) >= MIN_SHORTENED_STOP_MS;
  return isLongEnough ? { kind: 'free', interval: remainder } : { kind: 'occupied' };
}
