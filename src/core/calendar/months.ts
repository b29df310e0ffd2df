import { addDays, toDay, toUtcMidnightMs, type DayRange } from '../time/days';

const DAYS_PER_WEEK = 7;
/** Every month is drawn with this many rows, so that the calendar keeps its height. */
const WEEKS_PER_GRID = 6;

/** A month is identified by its first day. */
export function getMonthStart(day: string): string {
  return `${day.slice(0, 7)}-01`;
}

export function addMonths(monthStart: string, monthCount: number): string {
  const date = new Date(toUtcMidnightMs(monthStart));
  return toDay(date.setUTCMonth(date.getUTCMonth() + monthCount));
}

export function getMonthRange(monthStart: string): DayRange {
  return { fromDay: monthStart, toDay: addDays(addMonths(monthStart, 1), -1) };
}

/** Returns rows of seven days. The first and last rows include days of adjacent months. */
export function getMonthGrid(monthStart: string, firstWeekday: number): string[][] {
  const weekday = new Date(toUtcMidnightMs(monthStart)).getUTCDay();
  const gridStart = addDays(monthStart, -((weekday - firstWeekday + 7) % DAYS_PER_WEEK));
  return Array.from({ length: WEEKS_PER_GRID }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(gridStart, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}
