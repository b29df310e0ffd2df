import { sql, type Selectable } from 'kysely';
import type { Db } from '../database/database';
import type { PlaceTable } from '../database/tables/stops';
import {
  getDistanceMeters,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Coordinate,
} from '../geo/coordinate';

interface NearbyPlace {
  place: Selectable<PlaceTable>;
  distanceMeters: number;
}

/** Returns the places within `radiusMeters`, nearest first. The older place wins a tie. */
export async function listNearbyPlaces(
  db: Db,
  coordinate: Coordinate,
  radiusMeters: number,
): Promise<NearbyPlace[]> {
  const latitudeDelta = radiusMeters / METERS_PER_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos(coordinate.latitude * RADIANS_PER_DEGREE);
  const places = await db
    .selectFrom('places')
    .selectAll()
    .where('lat', '>=', coordinate.latitude - latitudeDelta)
    .where('lat', '<=', coordinate.latitude + latitudeDelta)
    // The longitude difference, measured the shorter way around the antimeridian.
    .where(sql<number>`180 - abs(180 - abs(lon - ${coordinate.longitude}))`, '<=', longitudeDelta)
    .execute();

  return places
    .map((place) => ({
      place,
      distanceMeters: getDistanceMeters(coordinate, { latitude: place.lat, longitude: place.lon }),
    }))
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .sort(
      (first, second) =>
        first.distanceMeters - second.distanceMeters ||
        first.place.created_at - second.place.created_at,
    );
}
