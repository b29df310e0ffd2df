import { createId } from '../database/createId';
import type { Db } from '../database/database';
import { runInTransaction } from '../database/runInTransaction';
import { findOrCreatePlace, type PlaceRequest } from '../places/findOrCreatePlace';
import { toStopTimeColumns, type StopTimes } from './stopTimeColumns';

/** A stop that the user added has no points from which to measure its radius. */
export const MANUAL_STOP_RADIUS_METERS = 25;

interface NewStop extends PlaceRequest, StopTimes {
  radiusMeters: number;
  importJobId?: number | null;
}

/**
 * Inserts a stop at a reused or new place and returns its identifier. The caller ensures that the
 * stop overlaps no other.
 */
export function insertStop(db: Db, stop: NewStop): Promise<string> {
  return runInTransaction(db, async (trx) => {
    const stopId = createId();
    const placeId = await findOrCreatePlace(trx, stop);
    await trx
      .insertInto('stops')
      .values({
        id: stopId,
        place_id: placeId,
        lat: stop.coordinate.latitude,
        lon: stop.coordinate.longitude,
        radius_m: stop.radiusMeters,
        ...toStopTimeColumns(stop),
        source: stop.source,
        import_job_id: stop.importJobId ?? null,
        created_at: stop.nowMs,
        updated_at: stop.nowMs,
      })
      .execute();
    return stopId;
  });
}
