import type { Kysely } from 'kysely';
import type { EntryTables } from './tables/entries';
import type { ImportTables } from './tables/imports';
import type { SearchTables } from './tables/search';
import type { SettingsTables } from './tables/settings';
import type { StopTables } from './tables/stops';
import type { TrackingTables } from './tables/tracking';

/** Times are epoch milliseconds, days are local `YYYY-MM-DD`, and booleans are 0 or 1. */
export type Database = EntryTables &
  ImportTables &
  SearchTables &
  SettingsTables &
  StopTables &
  TrackingTables;

export type Db = Kysely<Database>;
