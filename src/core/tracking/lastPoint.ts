import type { Db } from '../database/database';

/** Returns the time of the last point that this phone recorded at or after `sinceMs`. */
export async function findLastPointMs(db: Db, sinceMs: number): Promise<number | null> {
  const point = await db
    .selectFrom('points')
    .select('recorded_at')
    .where('recorded_at', '>=', sinceMs)
    .where('source', 'in', ['lowpower', 'detailed'])
    .orderBy('recorded_at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return point?.recorded_at ?? null;
}
