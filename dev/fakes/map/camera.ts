import { wrapLongitude, type Coordinate } from '../../../src/core/geo/coordinate';
import type { MapRegion } from '../../../src/core/geo/mapRegion';
import {
  getZoomLevel,
  TILE_SIZE,
  toLatitude,
  toMercatorY,
  type MapSize,
} from '../../../src/core/geo/mercator';
import type { MapInsets } from '../../../src/services/mapViewProps';

export interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are Web Mercator units from 0 to 1, at the centre of the area between the insets. */
export interface Camera extends Point {
  zoom: number;
}

export type Frame = MapSize & MapInsets;

const MIN_ZOOM = 1.5;
const MAX_ZOOM = 19;

export function getWorldSize({ zoom }: Camera): number {
  return TILE_SIZE * 2 ** zoom;
}

export function getFrameCentre({ width, height, top, bottom }: Frame): Point {
  return { x: width / 2, y: (top + height - bottom) / 2 };
}

function getInnerSize({ width, height, top, bottom }: Frame): MapSize {
  return { width, height: Math.max(1, height - top - bottom) };
}

function clampZoom(zoom: number): number {
  return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
}

export function fitCamera(region: MapRegion, frame: Frame): Camera {
  const northY = toMercatorY(region.latitude + region.latitudeDelta / 2);
  const southY = toMercatorY(region.latitude - region.latitudeDelta / 2);
  const zoom = clampZoom(getZoomLevel(region, getInnerSize(frame)));
  return { x: region.longitude / 360 + 0.5, y: (northY + southY) / 2, zoom };
}

export function getCameraRegion(camera: Camera, frame: Frame): MapRegion {
  const halfHeight = getInnerSize(frame).height / 2 / getWorldSize(camera);
  const north = toLatitude(camera.y - halfHeight);
  const south = toLatitude(camera.y + halfHeight);
  return {
    latitude: (north + south) / 2,
    longitude: wrapLongitude((camera.x - 0.5) * 360),
    latitudeDelta: north - south,
    longitudeDelta: (frame.width / getWorldSize(camera)) * 360,
  };
}

/** Returns the position on screen in the copy of the world that is nearest to the camera. */
export function projectCoordinate(coordinate: Coordinate, camera: Camera, frame: Frame): Point {
  const centre = getFrameCentre(frame);
  const longitudeOffset = wrapLongitude(coordinate.longitude - (camera.x - 0.5) * 360);
  return {
    x: centre.x + (longitudeOffset / 360) * getWorldSize(camera),
    y: centre.y + (toMercatorY(coordinate.latitude) - camera.y) * getWorldSize(camera),
  };
}

export function panCamera(camera: Camera, offset: Point): Camera {
  const x = camera.x - offset.x / getWorldSize(camera);
  const y = camera.y - offset.y / getWorldSize(camera);
  return { x: x - Math.floor(x), y: Math.max(0, Math.min(1, y)), zoom: camera.zoom };
}

export function zoomCamera(camera: Camera, levelCount: number): Camera {
  return { ...camera, zoom: clampZoom(camera.zoom + levelCount) };
}

export function toSvgPath(points: Point[], fractionDigits = 1): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(fractionDigits)} ${y.toFixed(fractionDigits)}`).join('L')}`;
}
