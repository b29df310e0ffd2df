import { countDaysBetween, toUtcMidnightMs } from '../time/days';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { toWallClockMs, type ZonedTime } from '../time/zonedTime';
import type { LocaleSettings } from './locale';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];

/** The examples are for en-GB. A style without a year gains one for a day in another year. */
const DAY_STYLES = {
  /** Saturday 12 June */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Sat 12 Jun */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 12 June */
  short: { day: 'numeric', month: 'long' },
  /** 12 Jun 2027 */
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  /** June 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Jun */
  monthName: { month: 'short' },
  /** Saturday */
  weekdayName: { weekday: 'long' },
  /** Sat */
  weekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayStyle = keyof typeof DAY_STYLES;

export interface Formatter {
  /** `13:50` or `1:50 PM`, in the zone where it happened. */
  formatTime(time: ZonedTime): string;
  formatDay(day: string, style: DayStyle): string;
  /** `Today`, `Yesterday`, or the day in `style`. */
  formatRelativeDay(day: string, style: DayStyle): string;
  /** `42 min`, `1 h 15 min`, `2 d 14 h` */
  formatDuration(durationMs: number): string;
  /** `just now`, `4 min ago`, `3 h ago`, `9 days ago` */
  formatTimeAgo(elapsedMs: number): string;
  /** `620 m`, `1.7 km`, `400 ft`, `1.1 mi` */
  formatDistance(distanceMeters: number): string;
  formatBytes(sizeBytes: number): string;
  formatNumber(value: number): string;
  /** `1 entry`, `1,200 entries`. `plural` defaults to `singular` followed by an s. */
  formatCount(count: number, singular: string, plural?: string): string;
}

export function createFormatter(locale: LocaleSettings, today: string): Formatter {
  // Constructing an Intl.DateTimeFormat is slow on Android.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  const numberFormat = new Intl.NumberFormat(locale.languageTag, { maximumFractionDigits: 1 });

  /** Formats in UTC, because Hermes keeps a stale local offset after a zone change. */
  function formatWallClock(wallClockMs: number, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    let format = dateFormats.get(key);
    if (!format) {
      const utcOptions = { ...options, timeZone: 'UTC', calendar: 'gregory' };
      format = new Intl.DateTimeFormat(locale.languageTag, utcOptions);
      dateFormats.set(key, format);
    }
    return format.format(wallClockMs);
  }

  function formatDay(day: string, style: DayStyle): string {
    const options = DAY_STYLES[style];
    const needsYear = 'day' in options && day.slice(0, 4) !== today.slice(0, 4);
    return formatWallClock(
      toUtcMidnightMs(day),
      needsYear ? { ...options, year: 'numeric' } : options,
    );
  }

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.round(durationMs / MINUTE_MS);
    if (totalMinutes < 60) return `${totalMinutes} min`;
    const hours = Math.floor(totalMinutes / 60);
    if (hours >= 48) {
      const days = numberFormat.format(Math.floor(hours / 24));
      return hours % 24 === 0 ? `${days} d` : `${days} d ${hours % 24} h`;
    }
    return totalMinutes % 60 === 0 ? `${hours} h` : `${hours} h ${totalMinutes % 60} min`;
  }

  /** One decimal below 10, and none from 10. */
  function formatQuantity(value: number, unit: string): string {
    return `${numberFormat.format(value < 10 ? value : Math.round(value))} ${unit}`;
  }

  function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${numberFormat.format(count)} ${count === 1 ? singular : plural}`;
  }

  return {
    formatDay,
    formatDuration,
    formatCount,
    formatNumber: (value) => numberFormat.format(value),
    formatTime: (time) =>
      formatWallClock(
        toWallClockMs(time),
        locale.uses24HourClock
          ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
          : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
      ),
    formatRelativeDay(day, style) {
      if (day === today) return 'Today';
      return countDaysBetween(day, today) === 1 ? 'Yesterday' : formatDay(day, style);
    },
    formatTimeAgo(elapsedMs) {
      if (elapsedMs < MINUTE_MS) return 'just now';
      if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
      if (elapsedMs < DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
      return `${formatCount(Math.floor(elapsedMs / DAY_MS), 'day')} ago`;
    },
    formatDistance(distanceMeters) {
      if (locale.usesMiles) {
        const feet = Math.round(distanceMeters / METERS_PER_FOOT / 10) * 10;
        return feet < 1000 ? `${feet} ft` : formatQuantity(distanceMeters / METERS_PER_MILE, 'mi');
      }
      const meters = Math.round(distanceMeters / 10) * 10;
      return meters < 1000 ? `${meters} m` : formatQuantity(distanceMeters / 1000, 'km');
    },
    formatBytes(sizeBytes) {
      let value = Math.ceil(sizeBytes / 1000);
      let unitIndex = 0;
      for (; value >= 999.5 && unitIndex < BYTE_UNITS.length - 1; unitIndex++) value /= 1000;
      return formatQuantity(value, BYTE_UNITS[unitIndex] ?? '');
    },
  };
}
