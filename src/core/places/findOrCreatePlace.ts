import { createId } from '../database/createId';
import type { Db } from '../database/database';
import type { NameState, StopSource } from '../database/tables/stops';
import type { Coordinate } from '../geo/coordinate';
import { listNearbyPlaces } from './nearbyPlaces';
import { requestPlaceName } from './requestPlaceName';

const USER_NAMED_REUSE_RADIUS_METERS = 50;
const DEFAULT_REUSE_RADIUS_METERS = 30;

export interface PlaceRequest {
  coordinate: Coordinate;
  /** The source of the stop that the place is for. */
  source: StopSource;
  nowMs: number;
  /** A name from an import or from the user. Only a place with the same name is then reused. */
  name?: string | null;
  /** The origin of `name`. The default is 'named'. */
  nameState?: 'named' | 'user';
  /** True to look the name up only after the user opens the place. */
  isLookupDeferred?: boolean;
}

export function getReuseRadiusMeters(nameState: NameState): number {
  return nameState === 'user' ? USER_NAMED_REUSE_RADIUS_METERS : DEFAULT_REUSE_RADIUS_METERS;
}

/**
 * Returns the identifier of the nearest reusable place, or of a new one. Call it in the
 * transaction that writes the stop, so that no place exists without a stop.
 */
export async function findOrCreatePlace(db: Db, request: PlaceRequest): Promise<string> {
  const { coordinate, source, nowMs, nameState = 'named', isLookupDeferred = false } = request;
  const name = request.name?.trim() || null;
  const nearbyPlaces = await listNearbyPlaces(db, coordinate, USER_NAMED_REUSE_RADIUS_METERS);
  const reusedPlace = nearbyPlaces.find(
    ({ place, distanceMeters }) =>
      distanceMeters <= getReuseRadiusMeters(place.name_state) &&
      (name === null || place.name === name),
  )?.place;

  if (reusedPlace !== undefined) {
    if (reusedPlace.name_state === 'pending' && source !== 'import') {
      await requestPlaceName(db, reusedPlace.id);
    }
    return reusedPlace.id;
  }

  const placeId = createId();
  await db
    .insertInto('places')
    .values({
      id: placeId,
      lat: coordinate.latitude,
      lon: coordinate.longitude,
      name,
      name_state: name === null ? 'pending' : nameState,
      is_lookup_deferred: isLookupDeferred ? 1 : 0,
      is_lookup_prioritized: source === 'import' ? 0 : 1,
      created_at: nowMs,
      updated_at: nowMs,
    })
    .execute();
  return placeId;
}
