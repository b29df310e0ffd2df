import Supercluster, { type PointFeature } from 'supercluster';
import type { Coordinate } from '../geo/coordinate';
import type { MapRegion } from '../geo/mapRegion';
import { getZoomLevel, TILE_SIZE, type MapSize } from '../geo/mercator';
import type { WorldPlace } from './loadWorld';

interface SinglePlace {
  kind: 'place';
  id: string;
  coordinate: Coordinate;
  place: WorldPlace;
}

interface PlaceGroup {
  kind: 'cluster';
  id: string;
  coordinate: Coordinate;
  placeCount: number;
  /** False for places so close together that no zoom level separates them. */
  canExpand: boolean;
  listPlaces(): WorldPlace[];
}

export type PlaceCluster = SinglePlace | PlaceGroup;

export interface PlaceClusterIndex {
  /** Returns at most `MAX_MARKER_COUNT` clusters in and around `region`. */
  listClusters(region: MapRegion, size: MapSize): PlaceCluster[];
}

/** Places that are too close together to be told apart at one zoom level. */
interface Cell {
  places: [WorldPlace, ...WorldPlace[]];
}

type ZoomIndex = Supercluster<Cell, { placeCount: number }>;

export const MAX_MARKER_COUNT = 150;
const CLUSTER_RADIUS_POINTS = 42;
const CELL_SIZE_POINTS = 8;
const MAX_ZOOM = 18;
/** With whole levels, the radius on screen would double before the clusters split. */
const ZOOM_STEP = 0.5;
/** Markers just outside the region are kept, so a short pan does not reveal an empty strip. */
const OVERSCAN_FACTOR = 1.8;

function listClustersAtZoom(index: ZoomIndex, region: MapRegion, zoom: number): PlaceCluster[] {
  const halfWidth = (region.longitudeDelta * OVERSCAN_FACTOR) / 2;
  const halfHeight = (region.latitudeDelta * OVERSCAN_FACTOR) / 2;
  // supercluster wraps the longitudes and splits a box that crosses the antimeridian.
  const features = index.getClusters(
    [
      region.longitude - halfWidth,
      region.latitude - halfHeight,
      region.longitude + halfWidth,
      region.latitude + halfHeight,
    ],
    Math.floor(zoom),
  );
  return features.map(({ geometry, properties }): PlaceCluster => {
    const [longitude = 0, latitude = 0] = geometry.coordinates;
    const coordinate = { latitude, longitude };
    const group = { kind: 'cluster', coordinate, canExpand: zoom < MAX_ZOOM } as const;
    if ('places' in properties) {
      const { places } = properties;
      const [place] = places;
      return places.length === 1
        ? { kind: 'place', id: place.id, coordinate: place.coordinate, place }
        : { ...group, id: `cell-${place.id}`, placeCount: places.length, listPlaces: () => places };
    }
    return {
      ...group,
      id: `cluster-${properties.cluster_id}`,
      placeCount: properties.placeCount,
      listPlaces: () =>
        index.getLeaves(properties.cluster_id, Infinity).flatMap((leaf) => leaf.properties.places),
    };
  });
}

/** Zoomed out, a city is a few cells, so the cost of clustering does not grow with its places. */
function groupIntoCells(places: readonly WorldPlace[], zoom: number): PointFeature<Cell>[] {
  const cellsPerDegree = (TILE_SIZE * 2 ** zoom) / (360 * CELL_SIZE_POINTS);
  const columnCount = Math.ceil(360 * cellsPerDegree) + 1;
  const cellsByKey = new Map<number, Cell>();
  for (const place of places) {
    const row = Math.floor((place.coordinate.latitude + 90) * cellsPerDegree);
    const column = Math.floor((place.coordinate.longitude + 180) * cellsPerDegree);
    const key = row * columnCount + column;
    const cell = cellsByKey.get(key);
    if (cell === undefined) cellsByKey.set(key, { places: [place] });
    else cell.places.push(place);
  }
  return Array.from(cellsByKey.values(), (cell) => {
    const { latitude, longitude } = cell.places[0].coordinate;
    return {
      type: 'Feature',
      properties: cell,
      geometry: { type: 'Point', coordinates: [longitude, latitude] },
    };
  });
}

function createZoomIndex(places: readonly WorldPlace[], zoom: number): ZoomIndex {
  const level = Math.floor(zoom);
  const index: ZoomIndex = new Supercluster({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE * 2 ** (zoom - level),
    minZoom: level,
    maxZoom: level,
    map: (cell) => ({ placeCount: cell.places.length }),
    reduce(total, { placeCount }) {
      total.placeCount += placeCount;
    },
  });
  return index.load(groupIntoCells(places, zoom));
}

export function createPlaceClusterIndex(places: readonly WorldPlace[]): PlaceClusterIndex {
  const indexesByZoom = new Map<number, ZoomIndex>();

  // Clustering every zoom level at once blocks an interpreter for about ten times as long.
  function getZoomIndex(zoom: number): ZoomIndex {
    const index = indexesByZoom.get(zoom) ?? createZoomIndex(places, zoom);
    indexesByZoom.set(zoom, index);
    return index;
  }

  return {
    listClusters(region, size) {
      const steppedZoom = Math.floor(getZoomLevel(region, size) / ZOOM_STEP) * ZOOM_STEP;
      // A region or a size with no extent has no zoom level.
      const firstZoom = Math.max(0, Math.min(MAX_ZOOM, steppedZoom || 0));
      for (let zoom = firstZoom; ; zoom -= ZOOM_STEP) {
        const clusters = listClustersAtZoom(getZoomIndex(zoom), region, zoom);
        if (clusters.length <= MAX_MARKER_COUNT || zoom === 0) return clusters;
      }
    },
  };
}
