import type { Db } from '../../src/core/database/database';
import type { Coordinate } from '../../src/core/geo/coordinate';
import { HOUR_MS, MINUTE_MS } from '../../src/core/time/durations';
import { COORDINATE_A } from './factories';
import type { TestVisit } from './historyFiles';

export const START_MS = Date.parse('2026-04-20T00:00:00Z');

export function getHourMs(hour: number) {
  return START_MS + hour * HOUR_MS;
}

export function createVisit(
  startHour: number,
  endHour: number,
  coordinate = COORDINATE_A,
): TestVisit {
  return { coordinate, startMs: getHourMs(startHour), endMs: getHourMs(endHour) };
}

/** A point every 5 minutes for half an hour. */
export function createStay(startHour: number, coordinate: Coordinate, deviceTag?: number) {
  return Array.from({ length: 7 }, (_, index) => ({
    coordinate,
    deviceTag,
    epochMs: getHourMs(startHour) + index * 5 * MINUTE_MS,
  }));
}

export async function listStopHours(db: Db) {
  const stops = await db.selectFrom('stops').selectAll().orderBy('arrived_at').execute();
  return stops.map((stop) =>
    [stop.arrived_at, stop.departed_at].map((epochMs) => epochMs && (epochMs - START_MS) / HOUR_MS),
  );
}
