import type { Formatter } from '../../core/format/formatter';
import type { DayRange } from '../../core/time/days';

export function formatDayRange(formatter: Formatter, { fromDay, toDay }: DayRange): string {
  const from = formatter.formatDay(fromDay, 'date');
  return fromDay === toDay ? from : `${from} – ${formatter.formatDay(toDay, 'date')}`;
}
