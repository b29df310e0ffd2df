import type { Db } from '../database/database';
import { getDistanceMeters, isValidCoordinate, type Coordinate } from '../geo/coordinate';
import { countVisits } from '../places/countVisits';
import { findOrCreatePlace } from '../places/findOrCreatePlace';
import type { Stop } from './stop';
import { editStop, saveStopEdit, type StopEditRequest, type StopEditResult } from './stopEdit';

/** After a longer move, the street, locality and country of a place are no longer trusted. */
const MAX_SAME_ADDRESS_DISTANCE_METERS = 500;
const CLEARED_ADDRESS = {
  street: null,
  locality: null,
  country_code: null,
  is_country_checked: 0,
} as const;

type MoveRequest = StopEditRequest & { coordinate: Coordinate };

async function movePlace(db: Db, stop: Stop, { coordinate, nowMs }: MoveRequest): Promise<void> {
  const isSameAddress =
    getDistanceMeters(stop.coordinate, coordinate) <= MAX_SAME_ADDRESS_DISTANCE_METERS;
  await db
    .updateTable('places')
    .set({
      lat: coordinate.latitude,
      lon: coordinate.longitude,
      ...(isSameAddress ? {} : CLEARED_ADDRESS),
      updated_at: nowMs,
    })
    .where('id', '=', stop.placeId)
    .execute();
}

/**
 * Moves the pin. A place that the user named and visited only this once moves with it. Otherwise
 * the stop gets the place at its new position, as a recorded stop would.
 */
export function moveStop(db: Db, request: MoveRequest): Promise<StopEditResult> {
  const { coordinate, nowMs } = request;
  return editStop(db, request.stopId, async (trx, stop) => {
    if (!isValidCoordinate(coordinate)) return { status: 'refused', reason: 'invalid_coordinate' };

    const isOnlyVisit = (await countVisits(trx, stop.placeId)) === 1;
    const placeId =
      isOnlyVisit && stop.nameState === 'user'
        ? stop.placeId
        : await findOrCreatePlace(trx, { coordinate, source: 'manual', nowMs });
    if (isOnlyVisit && placeId === stop.placeId) await movePlace(trx, stop, request);

    return saveStopEdit(trx, request, {
      place_id: placeId,
      lat: coordinate.latitude,
      lon: coordinate.longitude,
    });
  });
}
