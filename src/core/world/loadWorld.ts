import { sql } from 'kysely';
import type { Db } from '../database/database';
import type { Coordinate } from '../geo/coordinate';
import { getDisplayName } from '../places/displayName';

export interface WorldPlace {
  id: string;
  coordinate: Coordinate;
  displayName: string;
  locality: string | null;
  countryCode: string | null;
  visitCount: number;
  /** The arrival days of the first and the last visit. */
  firstDay: string;
  lastDay: string;
  /** The thumbnail of an entry of the latest visit that has one. */
  thumbnailPath: string | null;
}

export interface World {
  /** The most recently visited first. */
  places: WorldPlace[];
  /** Places that were last visited before `fromDay`. */
  olderPlaceCount: number;
}

const LATEST_THUMBNAIL_PATH = sql<string | null>`(
  select thumbnail_path from stops cross join entries on entries.stop_id = stops.id
  where stops.place_id = places.id and thumbnail_path is not null
  order by stops.arrived_at desc limit 1
)`;

/** Loads the places with a visit on or after `fromDay`, or all of them when it is null. */
export async function loadWorld(db: Db, fromDay: string | null): Promise<World> {
  // Each subquery is one seek in the stops_by_place index, so no visit is read twice.
  const rows = await db
    .selectFrom('places')
    .innerJoin('stops as last_stop', (join) =>
      join.on(sql<boolean>`last_stop.rowid = (
        select rowid from stops where place_id = places.id order by arrived_at desc limit 1
      )`),
    )
    .select([
      'places.id',
      'places.lat',
      'places.lon',
      'name',
      'street',
      'locality',
      'country_code',
      'last_stop.day as last_day',
      sql<string>`(
        select day from stops where place_id = places.id order by arrived_at limit 1
      )`.as('first_day'),
      sql<number>`(select count(*) from stops where place_id = places.id)`.as('visit_count'),
      LATEST_THUMBNAIL_PATH.as('thumbnail_path'),
    ])
    .$if(fromDay !== null, (query) =>
      query.where((eb) =>
        eb.or([
          eb('last_stop.departure_day', 'is', null),
          eb('last_stop.departure_day', '>=', fromDay),
        ]),
      ),
    )
    // The unary plus keeps SQLite from scanning every stop in arrival order.
    .orderBy(sql`+last_stop.arrived_at`, 'desc')
    .execute();
  const { placeCount } = await db
    .selectFrom('places')
    .select((eb) => eb.fn.countAll<number>().as('placeCount'))
    .executeTakeFirstOrThrow();

  return {
    places: rows.map((row) => ({
      id: row.id,
      coordinate: { latitude: row.lat, longitude: row.lon },
      displayName: getDisplayName(row),
      locality: row.locality,
      countryCode: row.country_code,
      visitCount: row.visit_count,
      firstDay: row.first_day,
      lastDay: row.last_day,
      thumbnailPath: row.thumbnail_path,
    })),
    olderPlaceCount: fromDay === null ? 0 : placeCount - rows.length,
  };
}
