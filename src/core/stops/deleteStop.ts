import type { Db } from '../database/database';
import {
  editStop,
  excludeFromDetection,
  getStopInterval,
  type StopEditRequest,
  type StopEditResult,
} from './stopEdit';

/** Deletes a stop with its entries and the points recorded during it. */
export function deleteStop(db: Db, { stopId, nowMs }: StopEditRequest): Promise<StopEditResult> {
  return editStop(db, stopId, async (trx, stop) => {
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
    return { status: 'saved', stopId };
  });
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
