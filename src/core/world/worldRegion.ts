import type { Coordinate } from '../geo/coordinate';
import { getEnclosingRegion, isInRegion, type MapRegion } from '../geo/mapRegion';
import { listCountryShapes } from './countryShapes';

/** A phone's map cannot zoom out much further, and would centre on an ocean between the places. */
const MAX_LONGITUDE_SPAN = 70;
const BAND_DEGREES = 10;
const MIN_SPAN_METERS = 2000;
/** Places further apart open on a view that is wide enough to show the outline of a country. */
const MAX_LOCAL_SPAN_DEGREES = 2;
const MIN_COUNTRY_SPAN_METERS = 1_200_000;
const BAND_COUNT = 360 / BAND_DEGREES;
const BANDS_PER_SPAN = MAX_LONGITUDE_SPAN / BAND_DEGREES;

/** Returns the coordinates in the adjacent bands of longitude that hold the most of them. */
function listDensestSpan(coordinates: readonly Coordinate[]): Coordinate[] {
  const bands = Array.from({ length: BAND_COUNT }, (): Coordinate[] => []);
  for (const coordinate of coordinates) {
    bands[Math.floor((coordinate.longitude + 180) / BAND_DEGREES) % BAND_COUNT]?.push(coordinate);
  }

  // A span can cross the antimeridian.
  const wrappedBands = [...bands, ...bands];
  let densest = { count: 0, span: [] as Coordinate[][] };
  for (let index = 0; index < BAND_COUNT; index += 1) {
    const span = wrappedBands.slice(index, index + BANDS_PER_SPAN);
    const count = span.reduce((sum, band) => sum + band.length, 0);
    if (count > densest.count) densest = { count, span };
  }
  return densest.span.flat();
}

/** Returns the region of all `coordinates`, or of as many as a phone can show at once. */
export function getPlacesRegion(coordinates: readonly Coordinate[]): MapRegion {
  const region = getEnclosingRegion(coordinates, MIN_SPAN_METERS);
  if (Math.max(region.latitudeDelta, region.longitudeDelta) <= MAX_LOCAL_SPAN_DEGREES)
    return region;
  const isTooWide = region.longitudeDelta > MAX_LONGITUDE_SPAN;
  return getEnclosingRegion(
    isTooWide ? listDensestSpan(coordinates) : coordinates,
    MIN_COUNTRY_SPAN_METERS,
  );
}

/** Returns the region of the country's mainland or islands where `coordinates` lie. */
export function getCountryRegion(code: string, coordinates: readonly Coordinate[]): MapRegion {
  const visitedOutlines = listCountryShapes([code])
    .map(({ outline }) => outline)
    .filter((outline) => {
      const bounds = getEnclosingRegion(outline);
      return coordinates.some((coordinate) => isInRegion(coordinate, bounds));
    });
  const region = getEnclosingRegion([...coordinates, ...visitedOutlines.flat()], MIN_SPAN_METERS);
  return region.longitudeDelta <= MAX_LONGITUDE_SPAN ? region : getPlacesRegion(coordinates);
}
