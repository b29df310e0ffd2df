import { getLocalDay, type ZonedTime } from './zonedTime';

export interface Clock {
  getNowMs(): number;
  /** The IANA zone that the OS reports at the time of the call. */
  getTimeZone(): string;
  /** The current offset of that zone. It avoids loading the time zone rules at start-up. */
  getUtcOffsetMinutes(): number;
}

export function getZonedNow(clock: Clock): ZonedTime {
  return { epochMs: clock.getNowMs(), utcOffsetMinutes: clock.getUtcOffsetMinutes() };
}

export function getToday(clock: Clock): string {
  return getLocalDay(getZonedNow(clock));
}
