import {
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapLongitude,
  type Coordinate,
} from './coordinate';

/** A rectangle in degrees around its centre. It can cross the antimeridian. */
export interface MapRegion extends Coordinate {
  latitudeDelta: number;
  longitudeDelta: number;
}

/** Web Mercator ends here, and both native maps reject or distort regions beyond it. */
export const MAX_MAP_LATITUDE = 85;

/** Android wraps both edges, so a span of 360 degrees would collapse to nothing. */
const MAX_LONGITUDE_DELTA = 340;
const DEFAULT_MIN_SPAN_METERS = 600;
/** Leaves room for the markers at the edges. */
const PADDING_FACTOR = 1.3;

export const WORLD_REGION: MapRegion = {
  latitude: 30,
  longitude: 10,
  latitudeDelta: 70,
  longitudeDelta: 100,
};

/** Returns the shortest arc that contains every longitude: the circle minus its largest gap. */
function getLongitudeArc(coordinates: readonly Coordinate[]): { west: number; span: number } {
  const longitudes = Float64Array.from(coordinates, ({ longitude }) => longitude).sort();
  let previous = (longitudes[longitudes.length - 1] ?? 0) - 360;
  let west = 0;
  let largestGap = 0;
  for (const longitude of longitudes) {
    if (longitude - previous > largestGap) {
      largestGap = longitude - previous;
      west = longitude;
    }
    previous = longitude;
  }
  return { west, span: 360 - largestGap };
}

/** Returns the padded region that shows `coordinates`, or `WORLD_REGION` when there are none. */
export function getEnclosingRegion(
  coordinates: readonly Coordinate[],
  minSpanMeters = DEFAULT_MIN_SPAN_METERS,
): MapRegion {
  if (coordinates.length === 0) return WORLD_REGION;

  let south = 90;
  let north = -90;
  for (const { latitude } of coordinates) {
    south = Math.min(south, latitude);
    north = Math.max(north, latitude);
  }
  const minDelta = minSpanMeters / METERS_PER_DEGREE;
  const paddedDelta = Math.max((north - south) * PADDING_FACTOR, minDelta);
  const latitudeDelta = Math.min(paddedDelta, 2 * MAX_MAP_LATITUDE);
  const latitudeLimit = MAX_MAP_LATITUDE - latitudeDelta / 2;
  const latitude = Math.max(-latitudeLimit, Math.min(latitudeLimit, (south + north) / 2));

  const { west, span } = getLongitudeArc(coordinates);
  const minLongitudeDelta = minDelta / Math.cos(latitude * RADIANS_PER_DEGREE);
  const longitudeDelta = Math.max(span * PADDING_FACTOR, minLongitudeDelta);
  return {
    latitude,
    longitude: wrapLongitude(west + span / 2),
    latitudeDelta,
    longitudeDelta: Math.min(longitudeDelta, MAX_LONGITUDE_DELTA),
  };
}

export function isInRegion({ latitude, longitude }: Coordinate, region: MapRegion): boolean {
  return (
    Math.abs(latitude - region.latitude) <= region.latitudeDelta / 2 &&
    Math.abs(wrapLongitude(longitude - region.longitude)) <= region.longitudeDelta / 2
  );
}
