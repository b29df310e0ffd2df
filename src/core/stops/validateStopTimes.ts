import type { Db } from '../database/database';
import { MINUTE_MS } from '../time/durations';
import { findLastStopBefore } from './adjacentStops';
import type { StopRefusal } from './stopEdit';

interface RequestedTimes {
  /** The stop whose times change, or null for a stop that does not exist yet. */
  stopId: string | null;
  arrivedAtMs: number;
  departedAtMs: number | null;
  nowMs: number;
}

/** Checks times that the user chose, and returns the arrival to store. */
export async function validateStopTimes(
  db: Db,
  { stopId, arrivedAtMs, departedAtMs, nowMs }: RequestedTimes,
): Promise<{ status: 'valid'; arrivedAtMs: number } | StopRefusal> {
  if (departedAtMs !== null && departedAtMs <= arrivedAtMs) {
    return { status: 'refused', reason: 'departure_not_after_arrival' };
  }
  if ((departedAtMs ?? arrivedAtMs) > nowMs) return { status: 'refused', reason: 'future_time' };

  // Stops do not overlap each other, so only the last one that begins before the end can overlap.
  const endMs = departedAtMs ?? Number.MAX_SAFE_INTEGER;
  const lastStop = await findLastStopBefore(db, endMs, stopId);
  const lastDepartureMs = lastStop?.departure?.epochMs ?? Infinity;
  if (lastStop === null || lastDepartureMs <= arrivedAtMs) return { status: 'valid', arrivedAtMs };

  // Times are shown and chosen in whole minutes: 13:50 may follow a departure at 13:50:40.
  if (lastDepartureMs - arrivedAtMs < MINUTE_MS && lastDepartureMs < endMs) {
    return { status: 'valid', arrivedAtMs: lastDepartureMs };
  }
  return { status: 'refused', reason: 'overlap', overlappingStop: lastStop };
}
