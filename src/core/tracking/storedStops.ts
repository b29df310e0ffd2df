import { sql } from 'kysely';
import type { Db } from '../database/database';
import type { StopSource } from '../database/tables/stops';
import type { Coordinate } from '../geo/coordinate';
import type { TimeInterval } from '../time/days';
import type { ReservedInterval } from './planStops';

export interface StoredStop extends TimeInterval {
  id: string;
  coordinate: Coordinate;
  radiusMeters: number;
  timeZone: string;
  source: StopSource;
  isUserEdited: boolean;
  hasEntries: boolean;
  /** When the stop was last known to be open. Null if detection may not set its departure. */
  openAtMs: number | null;
}

/** Returns the stops that can overlap `window`, in arrival order. */
export async function listStoredStops(db: Db, window: TimeInterval): Promise<StoredStop[]> {
  const ids = db.selectFrom('stops').select('id');
  const rows = await db
    .selectFrom('stops')
    .leftJoin('detection_closures as closures', (join) =>
      join
        .onRef('closures.stop_id', '=', 'stops.id')
        .onRef('closures.departed_at', '=', 'stops.departed_at')
        .onRef('closures.updated_at', '=', 'stops.updated_at'),
    )
    .selectAll('stops')
    .select('closures.open_at')
    .select(sql<0 | 1>`exists (select 1 from entries where stop_id = stops.id)`.as('has_entries'))
    .where((eb) =>
      eb.or([
        eb.between('arrived_at', window.startMs, window.endMs),
        eb(
          'id',
          '=',
          ids.where('arrived_at', '<', window.startMs).orderBy('arrived_at', 'desc').limit(1),
        ),
        eb('id', '=', ids.where('departed_at', 'is', null)),
      ]),
    )
    .execute();

  rows.sort((first, second) => first.arrived_at - second.arrived_at);
  return rows.map((row) => ({
    id: row.id,
    startMs: row.arrived_at,
    endMs: row.departed_at ?? Infinity,
    coordinate: { latitude: row.lat, longitude: row.lon },
    radiusMeters: row.radius_m,
    timeZone: row.time_zone,
    source: row.source,
    isUserEdited: row.is_user_edited === 1,
    hasEntries: row.has_entries === 1,
    openAtMs: row.departed_at === null ? Math.max(row.arrived_at, row.updated_at) : row.open_at,
  }));
}

export async function listExclusions(db: Db, window: TimeInterval): Promise<ReservedInterval[]> {
  const rows = await db
    .selectFrom('detection_exclusions')
    .select(['started_at as startMs', 'ended_at as endMs'])
    .where('ended_at', '>=', window.startMs)
    .where('started_at', '<=', window.endMs)
    .execute();
  return rows.map((row) => ({ ...row, coordinate: null, isImported: false }));
}
