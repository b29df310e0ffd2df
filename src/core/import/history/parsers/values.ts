import type { Coordinate } from '../../../geo/coordinate';
import { MAX_PLACE_NAME_LENGTH } from '../../../stops/renameStop';
import { MINUTE_MS } from '../../../time/durations';

const MAX_UTC_OFFSET_MINUTES = 14 * 60;
/** Bounds the backtracking of the patterns. */
const MAX_VALUE_LENGTH = 100;
const UINT32_RANGE = 2 ** 32;
export const E7_SCALE = 1e7;

const DECIMAL_PATTERN = /^\s*[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?\s*$/i;
/** The form that `Date.parse` must support on every engine, and that most records use. */
const CANONICAL_TIME_PATTERN = /^\d{4}-\d\d-(?:[01]\d|2[0-8])T\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;
const TIME_PATTERN =
  /^\s*(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)?\s*(?:Z|UTC|([+-])(\d\d)(?::?(\d\d))?)?\s*$/i;
/** Degree signs are skipped in whatever form an encoding left them. */
const LAT_LNG_PATTERN = /^\s*(?:geo:)?([-+.\de]+)[^-+.,\d]*,\s*([-+.\de]+)/i;
/** Tried first, because the pattern above would read `45,3°, 12,5°` as latitude 45, longitude 3. */
const DECIMAL_COMMA_LAT_LNG_PATTERN = /^\s*(?:geo:)?([-+]?\d+,\d+)[^-+.,\d]*,\s*([-+]?\d+,\d+)/;

/** Reads a number, or a string with one, including a decimal comma and exponent notation. */
export function parseNumber(value: unknown): number | null {
  if (typeof value === 'string') {
    if (value.length > MAX_VALUE_LENGTH || !DECIMAL_PATTERN.test(value)) return null;
    return parseNumber(Number(value.replace(',', '.')));
  }
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}

export function parseDegrees(latitudeValue: unknown, longitudeValue: unknown): Coordinate | null {
  const latitude = parseNumber(latitudeValue);
  const longitude = parseNumber(longitudeValue);
  return latitude === null || longitude === null ? null : { latitude, longitude };
}

/** Some archives wrote negative values as unsigned 32-bit integers. */
export function parseE7(latitudeValue: unknown, longitudeValue: unknown): Coordinate | null {
  const latitudeE7 = parseNumber(latitudeValue);
  const longitudeE7 = parseNumber(longitudeValue);
  if (latitudeE7 === null || longitudeE7 === null) return null;
  return {
    latitude: (latitudeE7 > 90 * E7_SCALE ? latitudeE7 - UINT32_RANGE : latitudeE7) / E7_SCALE,
    longitude: (longitudeE7 > 180 * E7_SCALE ? longitudeE7 - UINT32_RANGE : longitudeE7) / E7_SCALE,
  };
}

/** Reads `45.3°, -122.3°` and `geo:45.3,-122.3`. A third component is ignored. */
export function parseLatLng(value: unknown): Coordinate | null {
  if (typeof value !== 'string') return null;
  const text = value.slice(0, MAX_VALUE_LENGTH);
  const match = DECIMAL_COMMA_LAT_LNG_PATTERN.exec(text) ?? LAT_LNG_PATTERN.exec(text);
  return match === null ? null : parseDegrees(match[1], match[2]);
}

function matchTime(value: string): RegExpExecArray | null {
  return TIME_PATTERN.exec(value.trim().slice(0, MAX_VALUE_LENGTH));
}

/** Returns the numeric suffix of an ISO 8601 time in minutes, or null for `Z` or none. */
export function parseTimeSuffix(value: string): number | null {
  const [sign, hours, minutes = '0'] = matchTime(value)?.slice(5) ?? [];
  if (sign === undefined) return null;
  const offsetMinutes = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - offsetMinutes : offsetMinutes;
}

/** Reads an ISO 8601 time to the millisecond. A time without a zone is UTC. */
export function parseTime(value: unknown): number | null {
  if (typeof value !== 'string') return null;
  if (CANONICAL_TIME_PATTERN.test(value)) return parseNumber(Date.parse(value));

  const match = matchTime(value);
  if (match === null) return null;
  const [, day, hoursAndMinutes, seconds = '00', fraction = ''] = match;
  // `Date.parse` turns 30 February into a day in March.
  if (new Date(`${day}T00:00:00Z`).getUTCDate() !== Number(day?.slice(8))) return null;
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const wallClockMs = Date.parse(`${day}T${hoursAndMinutes}:${seconds}.${milliseconds}Z`);
  return parseNumber(wallClockMs - (parseTimeSuffix(value) ?? 0) * MINUTE_MS);
}

export function parseUtcOffset(value: unknown): number | null {
  const offsetMinutes = parseNumber(value);
  if (offsetMinutes === null || Math.abs(offsetMinutes) > MAX_UTC_OFFSET_MINUTES) return null;
  return Math.round(offsetMinutes);
}

/** Returns one line without control characters or unpaired surrogates, or null for none. */
export function parseName(value: unknown): string | null {
  if (typeof value !== 'string') return null;
  const line = value.replace(/[\p{Cc}\p{Cs} ]+/gu, ' ').trim();
  const characters = [...line.slice(0, 2 * MAX_PLACE_NAME_LENGTH)];
  return characters.slice(0, MAX_PLACE_NAME_LENGTH).join('').trim() || null;
}
