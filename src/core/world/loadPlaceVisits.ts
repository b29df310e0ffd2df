import type { Db } from '../database/database';
import type { Coordinate } from '../geo/coordinate';
import { getDisplayName } from '../places/displayName';
import { ENTRY_SUMMARY_COLUMNS, type EntrySummary } from '../routes/entrySummary';
import type { ZonedTime } from '../time/zonedTime';

export interface PlaceVisit extends EntrySummary {
  stopId: string;
  day: string;
  arrival: ZonedTime;
  /** Null while the stop is open. */
  departure: ZonedTime | null;
}

export interface PlacePhoto {
  entryId: string;
  stopId: string;
  day: string;
  thumbnailPath: string | null;
}

export interface PlaceVisits {
  coordinate: Coordinate;
  displayName: string;
  locality: string | null;
  countryCode: string | null;
  /** Newest first, like `photos`. */
  visits: PlaceVisit[];
  /** At most `MAX_PHOTO_COUNT`. */
  photos: PlacePhoto[];
}

const MAX_PHOTO_COUNT = 30;

async function listVisits(db: Db, placeId: string): Promise<PlaceVisit[]> {
  const rows = await db
    .selectFrom('stops')
    .select(['id', 'day', 'arrived_at', 'utc_offset_minutes'])
    .select(['departed_at', 'departure_utc_offset_minutes', ...ENTRY_SUMMARY_COLUMNS])
    .where('place_id', '=', placeId)
    .orderBy('arrived_at', 'desc')
    .execute();
  return rows.map((row) => ({
    stopId: row.id,
    day: row.day,
    arrival: { epochMs: row.arrived_at, utcOffsetMinutes: row.utc_offset_minutes },
    departure:
      row.departed_at === null || row.departure_utc_offset_minutes === null
        ? null
        : { epochMs: row.departed_at, utcOffsetMinutes: row.departure_utc_offset_minutes },
    entryCount: row.entryCount,
    thumbnailPath: row.thumbnailPath,
  }));
}

function listPhotos(db: Db, placeId: string): Promise<PlacePhoto[]> {
  return db
    .selectFrom('stops')
    .innerJoin('entries', 'entries.stop_id', 'stops.id')
    .select(['entries.id as entryId', 'stops.id as stopId', 'entries.day'])
    .select('thumbnail_path as thumbnailPath')
    .where('place_id', '=', placeId)
    .where('type', '=', 'photo')
    .orderBy('arrived_at', 'desc')
    .orderBy('at', 'desc')
    .limit(MAX_PHOTO_COUNT)
    .execute();
}

/** Returns null when no place has `placeId`. */
export async function loadPlaceVisits(db: Db, placeId: string): Promise<PlaceVisits | null> {
  const place = await db
    .selectFrom('places')
    .selectAll()
    .where('id', '=', placeId)
    .executeTakeFirst();
  if (place === undefined) return null;
  return {
    coordinate: { latitude: place.lat, longitude: place.lon },
    displayName: getDisplayName(place),
    locality: place.locality,
    countryCode: place.country_code,
    visits: await listVisits(db, placeId),
    photos: await listPhotos(db, placeId),
  };
}

export function getVisitDurationMs({ arrival, departure }: PlaceVisit, nowMs: number): number {
  return Math.max(0, (departure?.epochMs ?? nowMs) - arrival.epochMs);
}
