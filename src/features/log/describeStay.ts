import type { Formatter } from '../../core/format/formatter';
import { getStopDurationMs, type Stop } from '../../core/stops/stop';
import { getLocalDay } from '../../core/time/zonedTime';

/** The line under a stop's name in the timeline of `day`, which already shows the arrival. */
export function describeStay(stop: Stop, day: string, nowMs: number, formatter: Formatter): string {
  const { departure } = stop;
  const isContinuing = stop.day < day;
  const start = isContinuing
    ? 'Continuing'
    : formatter.formatDuration(getStopDurationMs(stop, nowMs));
  if (departure === null) return `${start} · still here`;

  const departureDay = getLocalDay(departure);
  const time = formatter.formatTime(departure);
  if (departureDay === day) return `${start} · until ${time}`;
  if (isContinuing) return `${start} · all day`;
  return `${start} · until ${formatter.formatDay(departureDay, 'weekday')} ${time}`;
}
