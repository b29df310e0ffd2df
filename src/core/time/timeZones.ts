import type lookUpTimeZone from '@photostructure/tz-lookup';
import type moment from 'moment-timezone';
import type { Coordinate } from '../geo/coordinate';
import { toUtcMidnightMs } from './days';
import { MINUTE_MS } from './durations';
import type { ZonedTime } from './zonedTime';

const zonesByName = new Map<string, moment.MomentZone | null>();

function findZone(timeZone: string): moment.MomentZone | null {
  let zone = zonesByName.get(timeZone);
  if (zone === undefined) {
    zone = (require('moment-timezone') as typeof moment).tz.zone(timeZone);
    zonesByName.set(timeZone, zone);
  }
  return zone;
}

function getZone(timeZone: string): moment.MomentZone {
  const zone = findZone(timeZone);
  if (zone === null) throw new Error('timeZone is not in the bundled IANA database.');
  return zone;
}

export function isKnownTimeZone(timeZone: string): boolean {
  return findZone(timeZone) !== null;
}

export function toZonedTime(epochMs: number, timeZone: string): ZonedTime {
  // Moment counts offsets westward. Subtracting from 0 avoids a negative zero.
  return { epochMs, utcOffsetMinutes: 0 - Math.round(getZone(timeZone).utcOffset(epochMs)) };
}

/** Returns the instant of a wall-clock time. A time that a transition skips moves forward. */
export function toEpochMs(day: string, minuteOfDay: number, timeZone: string): number {
  const wallClockMs = toUtcMidnightMs(day) + minuteOfDay * MINUTE_MS;
  return wallClockMs + Math.round(getZone(timeZone).parse(wallClockMs)) * MINUTE_MS;
}

/** An offline estimate for imports. It can be wrong near a zone boundary. */
export function getTimeZoneAt({ latitude, longitude }: Coordinate): string {
  return (require('@photostructure/tz-lookup') as typeof lookUpTimeZone)(latitude, longitude);
}

/** The OS can report a zone that the bundled rules lack, such as "GMT+05:30". */
export function resolveTimeZone(reportedTimeZone: string, coordinate: Coordinate): string {
  return isKnownTimeZone(reportedTimeZone) ? reportedTimeZone : getTimeZoneAt(coordinate);
}
