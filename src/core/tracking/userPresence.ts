import type { Db } from '../database/database';
import type { Stop } from '../stops/stop';
import { invalidateCheckpoints } from './checkpoints';
import { findCurrentPeriod } from './recordingPeriods';

/** Tells the detector that the device was at the open stop. `db` must be a transaction. */
export async function saveUserPresence(
  db: Db,
  stop: Pick<Stop, 'id' | 'coordinate'>,
  atMs: number,
): Promise<void> {
  const { latitude: lat, longitude: lon } = stop.coordinate;
  await db
    .replaceInto('location_markers')
    .values({ recorded_at: atMs, kind: 'user_presence', lat, lon })
    .execute();
  // Detection matches an open stop with the cluster that contains its `updated_at`.
  await db.updateTable('stops').set({ updated_at: atMs }).where('id', '=', stop.id).execute();
  await invalidateCheckpoints(db, [atMs]);
}

/** With recording off, writing at the open stop is the only evidence of how long it lasted. */
export async function confirmUnrecordedStop(db: Db, stop: Stop, nowMs: number): Promise<void> {
  if (stop.departure !== null || (await findCurrentPeriod(db))?.coverage !== 'off') return;
  await saveUserPresence(db, stop, nowMs);
}
