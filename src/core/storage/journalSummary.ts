import type { Db } from '../database/database';
import type { DayRange } from '../time/days';

export interface JournalSummary {
  stopCount: number;
  placeCount: number;
  entryCount: number;
  /** Entries that have a photo, recording or file. */
  mediaCount: number;
  /** From the first to the last day with a stop, entry or point. Null for an empty journal. */
  dayRange: DayRange | null;
}

export async function findJournalDayRange(db: Db): Promise<DayRange | null> {
  const selectDays = (direction: 'asc' | 'desc') =>
    [
      db.selectFrom('stops').select('day').orderBy('day', direction).limit(1),
      db.selectFrom('entries').select('day').orderBy('day', direction).limit(1),
      db.selectFrom('points').select('day').orderBy('recorded_at', direction).limit(1),
    ] as const;
  const row = await db
    .selectNoFrom(
      [...selectDays('asc'), ...selectDays('desc')].map((query, index) => query.as(`day_${index}`)),
    )
    .executeTakeFirstOrThrow();
  const days = Object.values(row)
    .filter((day) => typeof day === 'string')
    .sort();
  const fromDay = days[0];
  const toDay = days.at(-1);
  return fromDay === undefined || toDay === undefined ? null : { fromDay, toDay };
}

export async function getJournalSummary(db: Db): Promise<JournalSummary> {
  const rowCount = db.fn.countAll<number>().as('row_count');
  const counts = await db
    .selectNoFrom([
      db.selectFrom('stops').select(rowCount).$asScalar().as('stopCount'),
      db.selectFrom('places').select(rowCount).$asScalar().as('placeCount'),
      db.selectFrom('entries').select(rowCount).$asScalar().as('entryCount'),
      db
        .selectFrom('entries')
        .select(rowCount)
        .where('type', '<>', 'text')
        .$asScalar()
        .as('mediaCount'),
    ])
    .$narrowType<Record<Exclude<keyof JournalSummary, 'dayRange'>, number>>()
    .executeTakeFirstOrThrow();
  return { ...counts, dayRange: await findJournalDayRange(db) };
}
