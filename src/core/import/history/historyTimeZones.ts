import { MINUTE_MS } from '../../time/durations';
import { getTimeZoneAt, toZonedTime } from '../../time/timeZones';
import { getLocalDay } from '../../time/zonedTime';
import type { HistoryVisit } from './historyFile';
import { E7_SCALE } from './parsers/values';
import type { PointRow } from './StagingDatabase';

/** Every UTC offset since 1990 is a multiple of this, so a local day starts only between slots. */
const SLOT_MS = 15 * MINUTE_MS;
/** About a kilometre, which is finer than the zone boundaries of the lookup. */
const CELL_E7 = 0.01 * E7_SCALE;

/** One zone for each offset in use that is not a whole hour. */
const FRACTIONAL_OFFSET_ZONES = [
  'Pacific/Marquesas',
  'America/St_Johns',
  'Asia/Tehran',
  'Asia/Kabul',
  'Asia/Kolkata',
  'Asia/Kathmandu',
  'Asia/Yangon',
  'Australia/Eucla',
  'Australia/Darwin',
  'Australia/Adelaide',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
];

function listZonesForOffset(utcOffsetMinutes: number): string[] {
  const hours = utcOffsetMinutes / 60;
  if (!Number.isInteger(hours) || hours < -12) return FRACTIONAL_OFFSET_ZONES;
  // The signs of these zones' names are inverted.
  return [`Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`];
}

/** A stated offset overrules the lookup by coordinate, which can be wrong near a boundary. */
export function getVisitTimeZone(visit: HistoryVisit): string {
  const { timeZone, utcOffsetMinutes, startMs } = visit;
  if (timeZone !== null) return timeZone;
  const localZone = getTimeZoneAt(visit.coordinate);
  if (utcOffsetMinutes === null) return localZone;
  const matchingZone = [localZone, ...listZonesForOffset(utcOffsetMinutes)].find(
    (zone) => toZonedTime(startMs, zone).utcOffsetMinutes === utcOffsetMinutes,
  );
  return matchingZone ?? localZone;
}

export function getVisitDay(visit: HistoryVisit, epochMs: number): string {
  return getLocalDay(toZonedTime(epochMs, getVisitTimeZone(visit)));
}

/** Returns a function from a point to its local day. It is fast for points in time order. */
export function createPointDayResolver(): (point: PointRow) => string {
  let cell = { latitudeE7: Infinity, longitudeE7: Infinity };
  let timeZone = '';
  let slotIndex = NaN;
  let day = '';

  return (point) => {
    const [epochMs, latitudeE7, longitudeE7] = point;
    if (
      Math.abs(latitudeE7 - cell.latitudeE7) > CELL_E7 ||
      Math.abs(longitudeE7 - cell.longitudeE7) > CELL_E7
    ) {
      cell = { latitudeE7, longitudeE7 };
      timeZone = getTimeZoneAt({
        latitude: latitudeE7 / E7_SCALE,
        longitude: longitudeE7 / E7_SCALE,
      });
      slotIndex = NaN;
    }
    if (Math.floor(epochMs / SLOT_MS) !== slotIndex) {
      slotIndex = Math.floor(epochMs / SLOT_MS);
      day = getLocalDay(toZonedTime(epochMs, timeZone));
    }
    return day;
  };
}
