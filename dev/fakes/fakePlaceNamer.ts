import type { ReverseGeocodeResponse } from '../../src/core/backend/apiSchemas';
import { getDistanceMeters, type Coordinate } from '../../src/core/geo/coordinate';
import { PlaceNamerError, type PlaceNamer } from '../../src/core/places/placeNamer';

const DEFAULT_RESPONSE: ReverseGeocodeResponse = {
  name: 'Harbour Café',
  street: null,
  city: 'Porto',
  isoCountryCode: 'PT',
};
const EMPTY_RESPONSE: ReverseGeocodeResponse = {
  name: null,
  street: null,
  city: null,
  isoCountryCode: null,
};
const MATCH_RADIUS_METERS = 100;

type FakePlaceNamerMode = 'online' | 'offline' | 'refusing';

export interface FakePlaceNamer extends PlaceNamer {
  /** The argument of every call, including the calls that failed. */
  readonly requests: readonly Coordinate[];
  setMode(mode: FakePlaceNamerMode): void;
  /** Sets the response near `coordinate`. Omitted fields are null, and the nearest entry wins. */
  addPlace(coordinate: Coordinate, response: Partial<ReverseGeocodeResponse>): void;
}

export function createFakePlaceNamer(): FakePlaceNamer {
  const requests: Coordinate[] = [];
  const places: { coordinate: Coordinate; response: ReverseGeocodeResponse }[] = [];
  let mode: FakePlaceNamerMode = 'online';

  return {
    requests,
    setMode(nextMode) {
      mode = nextMode;
    },
    addPlace(coordinate, response) {
      places.push({ coordinate, response: { ...EMPTY_RESPONSE, ...response } });
    },
    async name(coordinate) {
      requests.push(coordinate);
      if (mode === 'offline') throw new PlaceNamerError('unreachable', 'mode is "offline".');
      if (mode === 'refusing') throw new PlaceNamerError('refused', 'mode is "refusing".');

      const [nearestPlace] = places
        .map((place) => ({
          ...place,
          distanceMeters: getDistanceMeters(coordinate, place.coordinate),
        }))
        .filter(({ distanceMeters }) => distanceMeters <= MATCH_RADIUS_METERS)
        .sort((first, second) => first.distanceMeters - second.distanceMeters);
      return nearestPlace?.response ?? DEFAULT_RESPONSE;
    },
  };
}
