import { RADIANS_PER_DEGREE } from './coordinate';
import { MAX_MAP_LATITUDE, type MapRegion } from './mapRegion';

/** Width of the world at zoom level 0, in points. Each level doubles it. */
export const TILE_SIZE = 256;

export interface MapSize {
  width: number;
  height: number;
}

/** Returns the Web Mercator ordinate, from 0 in the north to 1 in the south. */
export function toMercatorY(latitude: number): number {
  const clamped = Math.max(-MAX_MAP_LATITUDE, Math.min(MAX_MAP_LATITUDE, latitude));
  return 0.5 - Math.atanh(Math.sin(clamped * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function toLatitude(mercatorY: number): number {
  return Math.atan(Math.sinh((0.5 - mercatorY) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** Returns the highest fractional zoom level at which `region` fits in `size`. */
export function getZoomLevel(region: MapRegion, size: MapSize): number {
  const southY = toMercatorY(region.latitude - region.latitudeDelta / 2);
  const northY = toMercatorY(region.latitude + region.latitudeDelta / 2);
  const worldSize = Math.min(
    (size.width * 360) / region.longitudeDelta,
    size.height / (southY - northY),
  );
  return Math.log2(worldSize / TILE_SIZE);
}
