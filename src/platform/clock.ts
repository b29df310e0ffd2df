import { getCalendars } from 'expo-localization';
import type { Clock } from '../core/time/clock';
import { isKnownTimeZone, toZonedTime } from '../core/time/timeZones';

function getSystemTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

function getEngineOffsetMinutes(): number {
  return 0 - new Date().getTimezoneOffset();
}

/** The `Etc/GMT` zones have whole hours and an inverted sign. */
function toFixedOffsetZone(utcOffsetMinutes: number): string {
  const hours = Math.round(utcOffsetMinutes / 60);
  return `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`;
}

export function createPhoneClock(): Clock {
  const launchTimeZone = getSystemTimeZone();

  function getTimeZone(): string {
    const timeZone = getSystemTimeZone();
    // A zone newer than the bundled rules must not prevent points and entries from being stored.
    if (timeZone !== null && isKnownTimeZone(timeZone)) return timeZone;
    return toFixedOffsetZone(getEngineOffsetMinutes());
  }

  return {
    getNowMs: () => Date.now(),
    getTimeZone,
    // Hermes keeps the offset of the zone in which it started, so `Date` is right only there.
    getUtcOffsetMinutes: () =>
      getSystemTimeZone() === launchTimeZone
        ? getEngineOffsetMinutes()
        : toZonedTime(Date.now(), getTimeZone()).utcOffsetMinutes,
  };
}
