import type { Insertable } from 'kysely';
import { createId } from '../../src/core/database/createId';
import type { Db } from '../../src/core/database/database';
import type { EntryTable } from '../../src/core/database/tables/entries';
import type { PlaceTable, StopTable } from '../../src/core/database/tables/stops';
import type { PointTable } from '../../src/core/database/tables/tracking';
import { offsetCoordinate } from '../../src/core/geo/coordinate';
import { toStopTimeColumns, type StopTimes } from '../../src/core/stops/stopTimeColumns';
import { HOUR_MS } from '../../src/core/time/durations';
import { toZonedTime } from '../../src/core/time/timeZones';
import { getLocalDay } from '../../src/core/time/zonedTime';
import { TEST_NOW_MS, TEST_TIME_ZONE } from './testJournal';

/** Two coordinates in Porto, 2 km apart. */
export const COORDINATE_A = { latitude: 41.1496, longitude: -8.611 };
export const COORDINATE_B = offsetCoordinate(COORDINATE_A, { northMeters: 2000 });

const DEFAULT_POSITION = { lat: COORDINATE_A.latitude, lon: COORDINATE_A.longitude };
const DEFAULT_TIMESTAMPS = { created_at: TEST_NOW_MS, updated_at: TEST_NOW_MS };

export function insertPlaceRow(db: Db, overrides: Partial<Insertable<PlaceTable>> = {}) {
  return db
    .insertInto('places')
    .values({
      id: createId(),
      name: 'Harbour Café',
      locality: 'Porto',
      country_code: 'PT',
      name_state: 'named',
      ...DEFAULT_POSITION,
      ...DEFAULT_TIMESTAMPS,
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

type StopOverrides = Partial<StopTimes & Insertable<StopTable>> & {
  /** Columns of the place that is created when `place_id` is absent. */
  place?: Partial<Insertable<PlaceTable>>;
};

/** By default a stop of one hour that began two hours before `TEST_NOW_MS`. */
export async function insertStopRow(db: Db, overrides: StopOverrides = {}) {
  const {
    arrivedAtMs = TEST_NOW_MS - 2 * HOUR_MS,
    departedAtMs = arrivedAtMs + HOUR_MS,
    timeZone = TEST_TIME_ZONE,
    lat = DEFAULT_POSITION.lat,
    lon = DEFAULT_POSITION.lon,
    place,
    ...columns
  } = overrides;
  const placeId = columns.place_id ?? (await insertPlaceRow(db, { lat, lon, ...place })).id;
  return db
    .insertInto('stops')
    .values({
      id: createId(),
      place_id: placeId,
      lat,
      lon,
      radius_m: 20,
      source: 'auto',
      ...toStopTimeColumns({ arrivedAtMs, departedAtMs, timeZone }),
      ...DEFAULT_TIMESTAMPS,
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

type EntryOverrides = Partial<Insertable<EntryTable>> & { tags?: string[]; labels?: string[] };

/** By default a text entry within the default stop's interval. It writes no media file. */
export async function insertEntryRow(db: Db, overrides: EntryOverrides = {}) {
  const { tags = [], labels = [], ...columns } = overrides;
  const { id = createId(), type = 'text', at = TEST_NOW_MS - 1.5 * HOUR_MS } = columns;
  const time = toZonedTime(at, columns.time_zone ?? TEST_TIME_ZONE);
  const entry = await db
    .insertInto('entries')
    .values({
      id,
      type,
      at,
      day: getLocalDay(time),
      time_zone: TEST_TIME_ZONE,
      utc_offset_minutes: time.utcOffsetMinutes,
      ...(type === 'text' ? { text: 'Window seat.' } : { media_path: `media/${id}.bin` }),
      ...DEFAULT_TIMESTAMPS,
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  for (const name of tags) {
    const tag = await db
      .insertInto('tags')
      .values({ id: createId(), name })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
      .returning('id')
      .executeTakeFirstOrThrow();
    await db.insertInto('entry_tags').values({ entry_id: id, tag_id: tag.id }).execute();
  }
  for (const label of labels) {
    await db.insertInto('photo_labels').values({ entry_id: id, label, confidence: 0.9 }).execute();
  }
  return entry;
}

export async function insertPointRow(db: Db, overrides: Partial<Insertable<PointTable>> = {}) {
  const recordedAtMs = overrides.recorded_at ?? TEST_NOW_MS;
  await db
    .insertInto('points')
    .values({
      recorded_at: recordedAtMs,
      accuracy_m: 10,
      source: 'lowpower',
      day: getLocalDay(toZonedTime(recordedAtMs, TEST_TIME_ZONE)),
      ...DEFAULT_POSITION,
      ...overrides,
    })
    .execute();
}
