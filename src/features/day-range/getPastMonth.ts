import { FREE_HISTORY_DAY_COUNT } from '../../core/purchase/plusGates';
import { addDays, type DayRange } from '../../core/time/days';

/** The default of every date range. It is the longest that imports without Plus. */
export function getPastMonth(today: string): DayRange {
  return { fromDay: addDays(today, -FREE_HISTORY_DAY_COUNT), toDay: today };
}
