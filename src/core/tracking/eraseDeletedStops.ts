import { sql } from 'kysely';
import type { Db } from '../database/database';
import type { DetectorState } from '../detection/detectorState';
import { discardEvidence } from '../detection/discardEvidence';
import { listProvisionalStops } from '../detection/provisionalStops';
import type { Coordinate } from '../geo/coordinate';
import { MINUTE_MS } from '../time/durations';
import { listCheckpoints, replaceCheckpoints, type Checkpoint } from './checkpoints';
import { isAtSamePosition } from './planStops';

/** The OS dates a region exit or the end of a visit up to this long after the departure. */
const MAX_EXIT_MARKER_DELAY_MS = 30 * MINUTE_MS;

/** Returns the end of the last deleted stop that the checkpoints can still hold or replay. */
async function findDeletionEndMs(db: Db, nowMs: number): Promise<number | null> {
  const { rows } = await sql<{ ended_at: number | null }>`
    select max(ended_at) as ended_at from detection_exclusions
    where rejects_points = 1 and ended_at <= ${nowMs} and ended_at >= (
      select coalesce(
        state ->> '$.previous.firstMs', state ->> '$.cluster.firstMs', processed_until + 1
      )
      from detector_checkpoints order by epoch_hour limit 1
    )`.execute(db);
  return rows[0]?.ended_at ?? null;
}

function parseState({ stateJson }: Checkpoint): DetectorState {
  return JSON.parse(stateJson) as DetectorState;
}

/** Whether the device has not left the position where it was at `sinceMs`. */
function isStillPresent(state: DetectorState, sinceMs: number, nowMs: number): boolean {
  if (state.coverage === 'off') return false;
  return listProvisionalStops(state, nowMs).some(
    (stop) => stop.departedAtMs === null && stop.arrivedAtMs <= sinceMs,
  );
}

/**
 * Removes deleted stops from the detector's checkpoints and markers. `db` must be a transaction.
 *
 * No checkpoint before the stop's end remains, because a replay without its points would give its
 * time to the stops around it. While the device is still at the stop, its cluster stays: without
 * it the next points would open the stop again. A call after the departure removes it.
 */
export async function eraseDeletedStops(db: Db, nowMs: number): Promise<void> {
  const endMs = await findDeletionEndMs(db, nowMs);
  if (endMs === null) return;
  const checkpoints = await listCheckpoints(db);
  const latest = checkpoints.at(-1);
  if (latest === undefined) return;

  const keepsCluster = isStillPresent(parseState(latest), endMs, nowMs);
  const keptCheckpoints = checkpoints
    .filter((checkpoint) => checkpoint.processedUntilMs >= endMs || checkpoint === latest)
    .map((checkpoint) => {
      const state = parseState(checkpoint);
      discardEvidence(state, { untilMs: endMs, keepsCluster });
      return {
        processedUntilMs: Math.max(checkpoint.processedUntilMs, endMs),
        stateJson: JSON.stringify(state),
      };
    });
  if (JSON.stringify(keptCheckpoints) === JSON.stringify(checkpoints)) return;
  await replaceCheckpoints(db, keptCheckpoints);
}

/** Deletes the markers that follow a stop's departure but carry its coordinate. */
export async function deleteExitMarkers(
  db: Db,
  coordinate: Coordinate,
  departedAtMs: number,
): Promise<void> {
  const markers = await db
    .selectFrom('location_markers')
    .selectAll()
    .where((eb) => eb.between('recorded_at', departedAtMs, departedAtMs + MAX_EXIT_MARKER_DELAY_MS))
    .where('kind', 'in', ['region_exit', 'visit_departure'])
    .execute();
  for (const marker of markers) {
    if (!isAtSamePosition(coordinate, { latitude: marker.lat, longitude: marker.lon })) continue;
    await db
      .deleteFrom('location_markers')
      .where((eb) => eb.and(marker))
      .execute();
  }
}
