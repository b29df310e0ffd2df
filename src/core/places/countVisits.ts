import type { Db } from '../database/database';

export async function countVisits(db: Db, placeId: string): Promise<number> {
  const row = await db
    .selectFrom('stops')
    .select((eb) => eb.fn.countAll<number>().as('visit_count'))
    .where('place_id', '=', placeId)
    .executeTakeFirstOrThrow();
  return row.visit_count;
}
