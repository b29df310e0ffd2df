export interface Coordinate {
  latitude: number;
  longitude: number;
}

export const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Rejects NaN, out-of-range values and (0, 0), which sources use for "unknown". */
export function isValidCoordinate({ latitude, longitude }: Coordinate): boolean {
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  return isInRange && (latitude !== 0 || longitude !== 0);
}

/** Wraps a longitude, or a difference of longitudes, into [-180, 180]. */
export function wrapLongitude(degrees: number): number {
  return Math.abs(degrees) <= 180 ? degrees : degrees - 360 * Math.round(degrees / 360);
}

/** Great-circle distance by the haversine formula. */
export function getDistanceMeters(from: Coordinate, to: Coordinate): number {
  const latitudeSine = Math.sin(((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.latitude * RADIANS_PER_DEGREE) * Math.cos(to.latitude * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Moves `origin` on a local flat projection, which is accurate for a few kilometres. */
export function offsetCoordinate(
  origin: Coordinate,
  { northMeters = 0, eastMeters = 0 }: { northMeters?: number; eastMeters?: number },
): Coordinate {
  const metersPerLongitude = METERS_PER_DEGREE * Math.cos(origin.latitude * RADIANS_PER_DEGREE);
  return {
    latitude: origin.latitude + northMeters / METERS_PER_DEGREE,
    longitude: wrapLongitude(origin.longitude + eastMeters / metersPerLongitude),
  };
}
