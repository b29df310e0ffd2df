import type { Formatter } from '../../core/format/formatter';
import type { DayRange } from '../../core/time/days';
import { joinPhrases } from '../../ui/joinPhrases';

export function formatDayRange(formatter: Formatter, { fromDay, toDay }: DayRange): string {
  const from = formatter.formatDay(fromDay, 'date');
  return fromDay === toDay ? from : joinPhrases([from, formatter.formatDay(toDay, 'date')], '–');
}
