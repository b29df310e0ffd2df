import type { Db } from '../database/database';

/** Returns the zone that the phone reported at `atMs`, or null if nothing was recorded by then. */
export async function findTimeZone(db: Db, atMs: number): Promise<string | null> {
  const period = await db
    .selectFrom('time_zone_periods')
    .select('time_zone')
    .where('started_at', '<=', atMs)
    .orderBy('started_at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return period?.time_zone ?? null;
}

/** Stores that the phone was in `timeZone` from `atMs`, unless that is known. */
export async function saveTimeZone(db: Db, atMs: number, timeZone: string): Promise<void> {
  if ((await findTimeZone(db, atMs)) === timeZone) return;
  await db
    .insertInto('time_zone_periods')
    .values({ started_at: atMs, time_zone: timeZone })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
