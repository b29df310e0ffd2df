import { sql } from 'kysely';
import type { Db } from '../database/database';
import type { Stop } from './stop';
import { listStops } from './stopQueries';

export interface AdjacentStops {
  previous: Stop | null;
  next: Stop | null;
}

/** Orders stops with equal arrivals, which occur when one of them has no duration. */
const END_ORDER = sql<number>`coalesce(departed_at, ${sql.lit(Number.MAX_SAFE_INTEGER)})`;

async function findAdjacentStop(
  db: Db,
  stop: Stop,
  side: keyof AdjacentStops,
): Promise<Stop | null> {
  const direction = side === 'previous' ? 'desc' : 'asc';
  const stopEndMs = stop.departure?.epochMs ?? Number.MAX_SAFE_INTEGER;
  const adjacentStopId = db
    .selectFrom('stops')
    .select('id')
    .where(
      sql`(arrived_at, ${END_ORDER}, id)`,
      side === 'previous' ? '<' : '>',
      sql`(${stop.arrival.epochMs}, ${stopEndMs}, ${stop.id})`,
    )
    .orderBy('arrived_at', direction)
    .orderBy(END_ORDER, direction)
    .orderBy('id', direction)
    .limit(1);
  const [adjacentStop] = await listStops(db, (eb) => eb('stops.id', '=', adjacentStopId));
  return adjacentStop ?? null;
}

export async function findAdjacentStops(db: Db, stop: Stop): Promise<AdjacentStops> {
  return {
    previous: await findAdjacentStop(db, stop, 'previous'),
    next: await findAdjacentStop(db, stop, 'next'),
  };
}

/** Returns the stop that began last before `beforeMs`, ignoring `excludedStopId`. */
export async function findLastStopBefore(
  db: Db,
  beforeMs: number,
  excludedStopId: string | null = null,
): Promise<Stop | null> {
  const lastStopId = db
    .selectFrom('stops')
    .select('id')
    .where('arrived_at', '<', beforeMs)
    .where('id', 'is not', excludedStopId)
    .orderBy('arrived_at', 'desc')
    .orderBy(END_ORDER, 'desc')
    .limit(1);
  const [stop] = await listStops(db, (eb) => eb('stops.id', '=', lastStopId));
  return stop ?? null;
}
