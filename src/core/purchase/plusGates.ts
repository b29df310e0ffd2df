import type { EntryType } from '../database/tables/entries';
import { addDays } from '../time/days';

/** How far back World and imports reach without Plus. */
export const FREE_HISTORY_DAY_COUNT = 30;

const PLUS_ENTRY_TYPES: readonly EntryType[] = ['voice', 'video', 'file'];

/** Applies when an entry is created. An existing entry stays viewable and editable without Plus. */
export function canCreateEntryType(type: EntryType, isPlusOwned: boolean): boolean {
  return isPlusOwned || !PLUS_ENTRY_TYPES.includes(type);
}

/**
 * Returns the earliest day that World shows and that an import may include,
 * or null when there is no limit.
 */
export function getFirstAllowedDay(today: string, isPlusOwned: boolean): string | null {
  return isPlusOwned ? null : addDays(today, -FREE_HISTORY_DAY_COUNT);
}
