import { DAY_MS, HOUR_MS } from './durations';

/** Inclusive range of `YYYY-MM-DD` days. */
export interface DayRange {
  fromDay: string;
  toDay: string;
}

/** The start is inclusive and the end is exclusive. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** Returns the UTC date of `epochMs` as `YYYY-MM-DD`. */
export function toDay(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns 00:00 UTC of `day`. */
export function toUtcMidnightMs(day: string): number {
  return Date.parse(`${day}T00:00:00Z`);
}

export function isValidDay(value: unknown): value is string {
  if (typeof value !== 'string' || !/^\d{4}-\d\d-\d\d$/.test(value)) return false;
  const midnightMs = toUtcMidnightMs(value);
  return !Number.isNaN(midnightMs) && toDay(midnightMs) === value;
}

export function addDays(day: string, dayCount: number): string {
  return toDay(toUtcMidnightMs(day) + dayCount * DAY_MS);
}

export function countDaysBetween(fromDay: string, toDay: string): number {
  return (toUtcMidnightMs(toDay) - toUtcMidnightMs(fromDay)) / DAY_MS;
}

/** Returns the interval that contains `day` in every zone, from UTC+14 to UTC-12. */
export function getDaySearchWindow(day: string): TimeInterval {
  const midnightMs = toUtcMidnightMs(day);
  return { startMs: midnightMs - 14 * HOUR_MS, endMs: midnightMs + DAY_MS + 12 * HOUR_MS };
}
