import type { Db } from '../database/database';
import { runInTransaction } from '../database/runInTransaction';
import { attachEntriesToStop } from '../entries/entryFiling';
import { getDistanceMeters, isValidCoordinate, type Coordinate } from '../geo/coordinate';
import { getTimeZoneAt } from '../time/timeZones';
import { insertStop, MANUAL_STOP_RADIUS_METERS } from './insertStop';
import { validatePlaceName } from './renameStop';
import type { Stop } from './stop';
import type { StopEditResult } from './stopEdit';
import { validateStopTimes } from './validateStopTimes';

const MAX_SAME_ZONE_DISTANCE_METERS = 30_000;

interface PastStop {
  coordinate: Coordinate;
  arrivedAtMs: number;
  departedAtMs: number;
  timeZone: string;
  /** A blank name leaves the naming to place reuse and the lookup. */
  name: string;
  nowMs: number;
}

/** A nearby stop's zone came from the OS, so it is more reliable than the offline estimate. */
export function getPastStopTimeZone(coordinate: Coordinate, referenceStop: Stop | null): string {
  const isNearReference =
    referenceStop !== null &&
    getDistanceMeters(coordinate, referenceStop.coordinate) <= MAX_SAME_ZONE_DISTANCE_METERS;
  return isNearReference ? referenceStop.timeZone : getTimeZoneAt(coordinate);
}

export async function addPastStop(db: Db, stop: PastStop): Promise<StopEditResult> {
  if (!isValidCoordinate(stop.coordinate)) {
    return { status: 'refused', reason: 'invalid_coordinate' };
  }
  const nameValidation = stop.name.trim() === '' ? null : validatePlaceName(stop.name);
  if (nameValidation?.status === 'refused') return nameValidation;

  return runInTransaction(db, async (trx) => {
    const validation = await validateStopTimes(trx, { ...stop, stopId: null });
    if (validation.status === 'refused') return validation;

    const stopId = await insertStop(trx, {
      ...stop,
      arrivedAtMs: validation.arrivedAtMs,
      radiusMeters: MANUAL_STOP_RADIUS_METERS,
      source: 'manual',
      name: nameValidation?.name,
      nameState: 'user',
    });
    await attachEntriesToStop(trx, stopId);
    return { status: 'saved', stopId };
  });
}
