import type { Db } from '../database/database';
import type { Coordinate } from '../geo/coordinate';
import { getDisplayName } from './displayName';
import { listNearbyPlaces } from './nearbyPlaces';

const SEARCH_RADIUS_METERS = 300;
const MAX_PLACE_COUNT = 6;

export interface KnownPlace {
  id: string;
  displayName: string;
  distanceMeters: number;
  visitCount: number;
}

/** Returns the nearest places with a name or street, to which a stop can be assigned. */
export async function listKnownPlaces(
  db: Db,
  coordinate: Coordinate,
  excludedPlaceId: string,
): Promise<KnownPlace[]> {
  const candidates = (await listNearbyPlaces(db, coordinate, SEARCH_RADIUS_METERS))
    .filter(({ place }) => place.id !== excludedPlaceId && (place.name ?? place.street) !== null)
    .slice(0, MAX_PLACE_COUNT);
  const placeIds = candidates.map(({ place }) => place.id);
  const counts = await db
    .selectFrom('stops')
    .select((eb) => ['place_id', eb.fn.countAll<number>().as('visit_count')])
    .where('place_id', 'in', placeIds)
    .groupBy('place_id')
    .execute();

  return candidates.map(({ place, distanceMeters }) => ({
    id: place.id,
    displayName: getDisplayName(place),
    distanceMeters,
    visitCount: counts.find((row) => row.place_id === place.id)?.visit_count ?? 0,
  }));
}
