import type { Db } from '../database/database';
import { truncateWal } from '../database/truncateWal';
import { deleteExitMarkers, eraseDeletedStops } from '../tracking/eraseDeletedStops';
import { runExclusively } from '../tracking/recordingContext';
import {
  editStop,
  excludeFromDetection,
  getStopInterval,
  type StopEditRequest,
  type StopEditResult,
} from './stopEdit';

/** Deletes a stop with its entries, the points recorded during it, and its detector state. */
export async function deleteStop(
  db: Db,
  { stopId, nowMs }: StopEditRequest,
): Promise<StopEditResult> {
  // A detection run in progress would write back the checkpoints that it read before the deletion.
  const result = await runExclusively(() =>
    editStop(db, stopId, async (trx, stop) => {
      const interval = getStopInterval(stop, nowMs);
      // A trigger queues the media files of these entries for deletion.
      await trx.deleteFrom('entries').where('stop_id', '=', stopId).execute();
      await trx
        .deleteFrom('points')
        .where('recorded_at', '>=', interval.startMs)
        .where('recorded_at', '<=', interval.endMs)
        .execute();
      await trx.deleteFrom('stops').where('id', '=', stopId).execute();
      await excludeFromDetection(trx, interval, { rejectsPoints: true });
      await eraseDeletedStops(trx, nowMs);
      await deleteExitMarkers(trx, stop.coordinate, interval.endMs);
      return { status: 'saved', stopId };
    }),
  );
  await truncateWal(db);
  return result;
}

/** Removes a stop that was not one. Its points remain, and its entries are filed by their time. */
export function removeFalseStop(
  db: Db,
  { stopId, nowMs }: StopEditRequest,
): Promise<StopEditResult> {
  return editStop(db, stopId, async (trx, stop) => {
    // The foreign key sets `entries.stop_id` to null.
    await trx.deleteFrom('stops').where('id', '=', stopId).execute();
    await excludeFromDetection(trx, getStopInterval(stop, nowMs));
    return { status: 'saved', stopId };
  });
}
