import type { Db } from '../database/database';
import {
  EARTH_RADIUS_METERS,
  getDistanceMeters,
  RADIANS_PER_DEGREE,
  type Coordinate,
} from '../geo/coordinate';
import { getReuseRadiusMeters } from '../places/findOrCreatePlace';
import type { TimeSlicer } from '../storage/job';

const CELL_METERS = 200;
const PLACE_PAGE_SIZE = 500;

interface KnownPlace {
  coordinate: Coordinate;
  name: string | null;
  reuseRadiusMeters: number;
  /** True while the place is unnamed and would be looked up only because of the import. */
  needsLookup: boolean;
}

/** Returns the cubic cells within `radiusMeters`. Cubes need no case for poles or longitude 180. */
function listCellKeys({ latitude, longitude }: Coordinate, radiusMeters: number): string[] {
  const parallelRadius = Math.cos(latitude * RADIANS_PER_DEGREE);
  const unitVector = [
    parallelRadius * Math.cos(longitude * RADIANS_PER_DEGREE),
    parallelRadius * Math.sin(longitude * RADIANS_PER_DEGREE),
    Math.sin(latitude * RADIANS_PER_DEGREE),
  ];
  let keys = [''];
  for (const component of unitVector) {
    const first = Math.floor((component * EARTH_RADIUS_METERS - radiusMeters) / CELL_METERS);
    const last = Math.floor((component * EARTH_RADIUS_METERS + radiusMeters) / CELL_METERS);
    keys = keys.flatMap((key) =>
      first === last ? [`${key} ${first}`] : [`${key} ${first}`, `${key} ${last}`],
    );
  }
  return keys;
}

/** Finds reusable places in memory by the rule of `findOrCreatePlace`. */
class PlaceIndex {
  private readonly placesByCell = new Map<string, KnownPlace[]>();

  add(place: KnownPlace): void {
    for (const key of listCellKeys(place.coordinate, place.reuseRadiusMeters)) {
      const places = this.placesByCell.get(key) ?? [];
      places.push(place);
      this.placesByCell.set(key, places);
    }
  }

  findReusable(coordinate: Coordinate, name: string | null): KnownPlace | undefined {
    return listCellKeys(coordinate, 0)
      .flatMap((key) => this.placesByCell.get(key) ?? [])
      .filter((place) => name === null || place.name === name)
      .map((place) => ({ place, distanceMeters: getDistanceMeters(place.coordinate, coordinate) }))
      .filter(({ place, distanceMeters }) => distanceMeters <= place.reuseRadiusMeters)
      .sort((first, second) => first.distanceMeters - second.distanceMeters)[0]?.place;
  }
}

async function loadPlaceIndex(db: Db, yieldIfDue: TimeSlicer): Promise<PlaceIndex> {
  const index = new PlaceIndex();
  for (let afterId: string | undefined = ''; afterId !== undefined;) {
    const rows = await db
      .selectFrom('places')
      .select(['id', 'lat', 'lon', 'name', 'name_state', 'is_lookup_deferred'])
      .where('id', '>', afterId)
      .orderBy('id')
      .limit(PLACE_PAGE_SIZE)
      .execute();
    for (const row of rows) {
      index.add({
        coordinate: { latitude: row.lat, longitude: row.lon },
        name: row.name,
        reuseRadiusMeters: getReuseRadiusMeters(row.name_state),
        needsLookup: row.name_state === 'pending' && row.is_lookup_deferred === 1,
      });
    }
    afterId = rows.at(-1)?.id;
    await yieldIfDue();
  }
  return index;
}

/** Returns the number of name lookups that inserting `stops`, in this order, would cause. */
export async function countLookups(
  db: Db,
  stops: readonly { coordinate: Coordinate; name?: string | null }[],
  yieldIfDue: TimeSlicer,
): Promise<number> {
  const index = await loadPlaceIndex(db, yieldIfDue);
  const lookedUpPlaces = new Set<KnownPlace>();
  for (const { coordinate, name = null } of stops) {
    let place = index.findReusable(coordinate, name);
    if (place === undefined) {
      const reuseRadiusMeters = getReuseRadiusMeters(name === null ? 'pending' : 'named');
      place = { coordinate, name, reuseRadiusMeters, needsLookup: name === null };
      index.add(place);
    }
    if (place.needsLookup) lookedUpPlaces.add(place);
    await yieldIfDue();
  }
  return lookedUpPlaces.size;
}
