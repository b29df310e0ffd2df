import type { Db } from '../../src/core/database/database';
import { listStops } from '../../src/core/stops/stopQueries';
import { insertStopRow } from './factories';
import { TEST_DAY } from './testJournal';

/** Returns the instant of `HH:MM` or `HH:MM:SS` on `TEST_DAY` in `TEST_TIME_ZONE`. */
export function toTestMs(time: string): number {
  return Date.parse(`${TEST_DAY}T${time}+01:00`);
}

export function insertStopBetween(
  db: Db,
  arrivalTime: string,
  departureTime: string | null,
  overrides: Parameters<typeof insertStopRow>[1] = {},
) {
  return insertStopRow(db, {
    arrivedAtMs: toTestMs(arrivalTime),
    departedAtMs: departureTime === null ? null : toTestMs(departureTime),
    ...overrides,
  });
}

export function listAllStops(db: Db) {
  return listStops(db, (eb) => eb.lit(true));
}

/** Returns each stop as `HH:MM-HH:MM` or `HH:MM-open`, in arrival order. */
export async function listStopIntervals(db: Db): Promise<string[]> {
  const formatTime = (time: { epochMs: number; utcOffsetMinutes: number }) =>
    new Date(time.epochMs + time.utcOffsetMinutes * 60_000).toISOString().slice(11, 16);
  return (await listAllStops(db)).map(
    ({ arrival, departure }) =>
      `${formatTime(arrival)}-${departure === null ? 'open' : formatTime(departure)}`,
  );
}
