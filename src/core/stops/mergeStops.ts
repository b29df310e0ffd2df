import type { Db } from '../database/database';
import { attachEntriesToStop } from '../entries/entryFiling';
import { findAdjacentStops } from './adjacentStops';
import { getStopDurationMs, type Stop } from './stop';
import { editStop, saveStopEdit, type StopEditRequest, type StopEditResult } from './stopEdit';
import { toStopTimeColumns } from './stopTimeColumns';

/** Returns the stop whose place a merge keeps: the one that the user named, else the longer. */
export function getDominantStop(earlier: Stop, later: Stop, nowMs: number): Stop {
  const isEarlierUserNamed = earlier.nameState === 'user';
  if (isEarlierUserNamed !== (later.nameState === 'user')) {
    return isEarlierUserNamed ? earlier : later;
  }
  return getStopDurationMs(earlier, nowMs) >= getStopDurationMs(later, nowMs) ? earlier : later;
}

/** Undoing an import must not delete a stop that is partly from somewhere else. */
async function findSharedImportJobId(db: Db, stopIds: string[]): Promise<number | null> {
  const [first, second] = await db
    .selectFrom('stops')
    .select('import_job_id')
    .where('id', 'in', stopIds)
    .execute();
  return first?.import_job_id === second?.import_job_id ? (first?.import_job_id ?? null) : null;
}

/**
 * Merges two consecutive stops. The later one keeps its identifier, so an open stop remains the
 * one that detection continues.
 */
export function mergeStops(
  db: Db,
  { stopId, otherStopId, nowMs }: StopEditRequest & { otherStopId: string },
): Promise<StopEditResult> {
  return editStop(db, stopId, async (trx, stop) => {
    const { previous, next } = await findAdjacentStops(trx, stop);
    const other = [previous, next].find((adjacentStop) => adjacentStop?.id === otherStopId);
    if (!other) return { status: 'refused', reason: 'not_adjacent' };

    const [earlier, later] = other === previous ? [other, stop] : [stop, other];
    const dominant = getDominantStop(earlier, later, nowMs);
    // Detection continues an open stop only at the position where the device is.
    const { coordinate, radiusMeters } = later.departure === null ? later : dominant;
    // The update precedes the delete, which would otherwise remove the earlier stop's place.
    const result = await saveStopEdit(
      trx,
      { stopId: later.id, nowMs },
      {
        ...toStopTimeColumns({
          arrivedAtMs: earlier.arrival.epochMs,
          departedAtMs: later.departure?.epochMs ?? null,
          timeZone: dominant.timeZone,
        }),
        place_id: dominant.placeId,
        lat: coordinate.latitude,
        lon: coordinate.longitude,
        radius_m: radiusMeters,
        import_job_id: await findSharedImportJobId(trx, [earlier.id, later.id]),
      },
    );
    await trx
      .updateTable('entries')
      .set({ stop_id: later.id })
      .where('stop_id', '=', earlier.id)
      .execute();
    await trx.deleteFrom('stops').where('id', '=', earlier.id).execute();
    await attachEntriesToStop(trx, later.id);
    return result;
  });
}
