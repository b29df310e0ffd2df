import type { Formatter } from '../../core/format/formatter';
import type { Stop } from '../../core/stops/stop';
import { getLocalDay, type ZonedTime } from '../../core/time/zonedTime';

/** `09:10 – 10:55`. A time on a day other than `referenceDay` is preceded by its day. */
export function formatStopSpan(
  formatter: Formatter,
  { arrival, departure }: Pick<Stop, 'arrival' | 'departure'>,
  referenceDay: string | null,
): string {
  function formatMoment(time: ZonedTime, impliedDay: string | null): string {
    const day = getLocalDay(time);
    const clockTime = formatter.formatTime(time);
    return day === impliedDay ? clockTime : `${formatter.formatDay(day, 'medium')}, ${clockTime}`;
  }
  const end = departure === null ? 'now' : formatMoment(departure, getLocalDay(arrival));
  return `${formatMoment(arrival, referenceDay)} – ${end}`;
}
