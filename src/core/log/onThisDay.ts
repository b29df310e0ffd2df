import { sql } from 'kysely';
import type { Db } from '../database/database';
import { getDisplayName } from '../places/displayName';

/** Imports accept no earlier time. */
const FIRST_YEAR = 1990;
const MAX_NOTE_LENGTH = 200;

export interface Anniversary {
  day: string;
  yearsAgo: number;
  stopCount: number;
  /** The display name and locality of the day's main stop. Null on a day with only entries. */
  placeName: string | null;
  locality: string | null;
  /** The start of the day's first note or caption. */
  note: string | null;
  thumbnailPath: string | null;
}

type AnniversaryRow = Omit<Anniversary, 'yearsAgo' | 'placeName'> & {
  name: string | null;
  street: string | null;
  lat: number | null;
  lon: number | null;
};

/** Returns one summary for each earlier year that has this date recorded, latest first. */
export async function listAnniversaries(db: Db, today: string): Promise<Anniversary[]> {
  const currentYear = Number(today.slice(0, 4));
  const days: string[] = [];
  for (let year = currentYear - 1; year >= FIRST_YEAR; year--) days.push(year + today.slice(4));

  // The main stop has the most entries. Otherwise it is the longest one that is not overnight.
  const { rows } = await sql<AnniversaryRow>`
    select days.value as day, name, street, locality, places.lat, places.lon,
      (select count(*) from stops where day = days.value) as stopCount,
      (select substr(text, 1, ${sql.lit(MAX_NOTE_LENGTH)}) from entries
        where day = days.value and text is not null order by at limit 1) as note,
      (select thumbnail_path from entries
        where day = days.value and thumbnail_path is not null order by at limit 1) as thumbnailPath
    from json_each(${JSON.stringify(days)}) as days
    left join places on places.id = (
      select place_id from stops where day = days.value
      order by (select count(*) from entries where stop_id = stops.id) desc,
        departure_day = day desc, departed_at - arrived_at desc
      limit 1
    )
    where places.id is not null or exists (select 1 from entries where day = days.value)
    order by days.key
  `.execute(db);

  return rows.map(({ name, street, lat, lon, ...row }) => ({
    ...row,
    yearsAgo: currentYear - Number(row.day.slice(0, 4)),
    placeName:
      lat === null || lon === null
        ? null
        : getDisplayName({ name, street, locality: row.locality, lat, lon }),
  }));
}
