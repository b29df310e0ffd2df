import { toDay } from './days';
import { DAY_MS, MINUTE_MS } from './durations';

/** An instant and the UTC offset of the zone where it happened. */
export interface ZonedTime {
  epochMs: number;
  utcOffsetMinutes: number;
}

/** Returns the instant whose UTC fields equal the local fields of `time`. */
export function toWallClockMs({ epochMs, utcOffsetMinutes }: ZonedTime): number {
  return epochMs + utcOffsetMinutes * MINUTE_MS;
}

export function getLocalDay(time: ZonedTime): string {
  return toDay(toWallClockMs(time));
}

/** Whole minutes since local midnight, by the wall clock. */
export function getMinuteOfDay(time: ZonedTime): number {
  const wallClockMs = toWallClockMs(time);
  return Math.floor((wallClockMs - Math.floor(wallClockMs / DAY_MS) * DAY_MS) / MINUTE_MS);
}
