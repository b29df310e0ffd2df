import { sql } from 'kysely';
import type { Db } from '../database/database';
import type { PointSource } from '../database/tables/tracking';
import { isValidPoint } from '../detection/observation';
import { isValidCoordinate } from '../geo/coordinate';
import { getLocalDay } from '../time/zonedTime';
import { invalidateCheckpoints } from './checkpoints';
import type { EventZone, LocationEvent } from './locationTracker';
import { getMaxEventTimeMs, type RecordingContext } from './recordingContext';
import { saveTimeZone } from './timeZonePeriods';

type ZonedEvent = LocationEvent & { zone: EventZone };

function isValidEvent(event: LocationEvent, maxEventTimeMs: number): boolean {
  const isValid = event.kind === 'point' ? isValidPoint(event) : isValidCoordinate(event);
  return isValid && event.recordedAtMs > 0 && event.recordedAtMs <= maxEventTimeMs;
}

/** Removes the events of stops that the user deleted together with their points. */
async function rejectDeletedEvents(db: Db, events: ZonedEvent[]): Promise<ZonedEvent[]> {
  const [firstEvent] = events;
  if (firstEvent === undefined) return [];
  const exclusions = await db
    .selectFrom('detection_exclusions')
    .select(['started_at', 'ended_at'])
    .where('ended_at', '>=', firstEvent.recordedAtMs)
    .where('rejects_points', '=', 1)
    .execute();
  return events.filter(({ recordedAtMs }) =>
    exclusions.every((row) => recordedAtMs < row.started_at || recordedAtMs > row.ended_at),
  );
}

/** Returns the times of the points that were not stored yet. */
async function insertPoints(db: Db, events: ZonedEvent[], source: PointSource): Promise<number[]> {
  const rows = events
    .filter((event) => event.kind === 'point')
    .map(({ recordedAtMs, latitude, longitude, accuracyMeters, zone }) => [
      recordedAtMs,
      latitude,
      longitude,
      // Android reports an unknown accuracy as 0.
      accuracyMeters ? Math.min(Math.ceil(accuracyMeters), Number.MAX_SAFE_INTEGER) : null,
      getLocalDay({ epochMs: recordedAtMs, utcOffsetMinutes: zone.utcOffsetMinutes }),
    ]);
  if (rows.length === 0) return [];

  // One JSON parameter holds a batch of any size, and compiles faster than a VALUES list.
  const inserted = await sql<{ recorded_at: number }>`
    insert or ignore into points (recorded_at, lat, lon, accuracy_m, day, source)
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, ${source}
    from json_each(${JSON.stringify(rows)})
    returning recorded_at`.execute(db);
  return inserted.rows.map((row) => row.recorded_at);
}

/** Returns the times of the markers that were not stored yet. */
async function insertMarkers(db: Db, events: ZonedEvent[]): Promise<number[]> {
  const times: number[] = [];
  for (const { kind, recordedAtMs, latitude, longitude } of events) {
    if (kind === 'point') continue;
    const inserted = await db
      .insertInto('location_markers')
      .values({ recorded_at: recordedAtMs, kind, lat: latitude, lon: longitude })
      .onConflict((conflict) => conflict.doNothing())
      .returning('recorded_at')
      .executeTakeFirst();
    if (inserted !== undefined) times.push(recordedAtMs);
  }
  return times;
}

/** Stores the valid events that are not stored yet. `db` must be a transaction. */
export async function storeEvents(
  { db, clock }: RecordingContext,
  events: readonly LocationEvent[],
  source: PointSource,
): Promise<void> {
  const maxEventTimeMs = getMaxEventTimeMs(clock);
  const currentZone = {
    timeZone: clock.getTimeZone(),
    utcOffsetMinutes: clock.getUtcOffsetMinutes(),
  };
  const validEvents = events
    .filter((event) => isValidEvent(event, maxEventTimeMs))
    .map((event) => ({
      ...event,
      recordedAtMs: Math.round(event.recordedAtMs),
      zone: event.zone ?? currentZone,
    }))
    .sort((first, second) => first.recordedAtMs - second.recordedAtMs);
  const acceptedEvents = await rejectDeletedEvents(db, validEvents);

  const storedTimes = new Set([
    ...(await insertPoints(db, acceptedEvents, source)),
    ...(await insertMarkers(db, acceptedEvents)),
  ]);
  await invalidateCheckpoints(db, [...storedTimes]);

  let previousTimeZone: string | null = null;
  for (const { recordedAtMs, zone } of acceptedEvents) {
    if (!storedTimes.has(recordedAtMs) || zone.timeZone === previousTimeZone) continue;
    await saveTimeZone(db, recordedAtMs, zone.timeZone);
    previousTimeZone = zone.timeZone;
  }
}
