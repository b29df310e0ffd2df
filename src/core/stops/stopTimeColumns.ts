import type { StopTable } from '../database/tables/stops';
import { toZonedTime } from '../time/timeZones';
import { getLocalDay } from '../time/zonedTime';

export interface StopTimes {
  arrivedAtMs: number;
  departedAtMs: number | null;
  timeZone: string;
}

type StopTimeColumns = Pick<
  StopTable,
  | 'arrived_at'
  | 'departed_at'
  | 'day'
  | 'departure_day'
  | 'time_zone'
  | 'utc_offset_minutes'
  | 'departure_utc_offset_minutes'
>;

/** Derives every time column of a stop. Each write of a stop's times goes through it. */
export function toStopTimeColumns(times: StopTimes): StopTimeColumns {
  const { arrivedAtMs, departedAtMs, timeZone } = times;
  const arrival = toZonedTime(arrivedAtMs, timeZone);
  const arrivalColumns = {
    arrived_at: arrivedAtMs,
    day: getLocalDay(arrival),
    time_zone: timeZone,
    utc_offset_minutes: arrival.utcOffsetMinutes,
  };
  if (departedAtMs === null) {
    return {
      ...arrivalColumns,
      departed_at: null,
      departure_day: null,
      departure_utc_offset_minutes: null,
    };
  }

  // A stop that ends exactly at midnight does not continue into the next day.
  const lastInstant = toZonedTime(Math.max(arrivedAtMs, departedAtMs - 1), timeZone);
  return {
    ...arrivalColumns,
    departed_at: departedAtMs,
    departure_day: getLocalDay(lastInstant),
    departure_utc_offset_minutes: toZonedTime(departedAtMs, timeZone).utcOffsetMinutes,
  };
}
