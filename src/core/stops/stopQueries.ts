import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Database, Db } from '../database/database';
import { getDisplayName } from '../places/displayName';
import type { Stop } from './stop';

type StopFilter = (eb: ExpressionBuilder<Database, 'stops' | 'places'>) => Expression<SqlBool>;

/** Returns the stops that match `filter` in arrival order, in one statement. */
export async function listStops(db: Db, filter: StopFilter): Promise<Stop[]> {
  const rows = await db
    .selectFrom('stops')
    .innerJoin('places', 'places.id', 'stops.place_id')
    .selectAll('stops')
    .select(['name', 'street', 'locality', 'country_code', 'name_state'])
    .where(filter)
    .execute();

  // ORDER BY can make SQLite scan the arrival index instead of using the index of `filter`.
  rows.sort((first, second) => first.arrived_at - second.arrived_at);
  return rows.map((row) => ({
    id: row.id,
    placeId: row.place_id,
    coordinate: { latitude: row.lat, longitude: row.lon },
    radiusMeters: row.radius_m,
    arrival: { epochMs: row.arrived_at, utcOffsetMinutes: row.utc_offset_minutes },
    departure:
      row.departed_at === null || row.departure_utc_offset_minutes === null
        ? null
        : { epochMs: row.departed_at, utcOffsetMinutes: row.departure_utc_offset_minutes },
    day: row.day,
    departureDay: row.departure_day,
    timeZone: row.time_zone,
    source: row.source,
    displayName: getDisplayName(row),
    placeName: row.name,
    street: row.street,
    locality: row.locality,
    countryCode: row.country_code,
    nameState: row.name_state,
  }));
}

export async function findStop(db: Db, stopId: string): Promise<Stop | null> {
  const [stop] = await listStops(db, (eb) => eb('stops.id', '=', stopId));
  return stop ?? null;
}

export async function findOpenStop(db: Db): Promise<Stop | null> {
  const [stop] = await listStops(db, (eb) => eb('stops.departed_at', 'is', null));
  return stop ?? null;
}

/** Returns the stops filed under `day`, after the earlier stop that continues into it, if any. */
export async function listStopsByDay(db: Db, day: string): Promise<Stop[]> {
  // Stops do not overlap, so only the last earlier stop can continue into `day`.
  const previousStopId = db
    .selectFrom('stops')
    .select('id')
    .where('day', '<', day)
    .orderBy('day', 'desc')
    .orderBy('arrived_at', 'desc')
    .limit(1);
  const stops = await listStops(db, (eb) =>
    eb.or([eb('stops.day', '=', day), eb('stops.id', '=', previousStopId)]),
  );
  return stops.filter((stop) => stop.departureDay === null || stop.departureDay >= day);
}
