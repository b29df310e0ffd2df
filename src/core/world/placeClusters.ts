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

type ZoomIndex = Supercluster<{ place: WorldPlace }>;

export const MAX_MARKER_COUNT = 150;
const CLUSTER_RADIUS_POINTS = 42;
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
    if ('place' in properties) {
      const { place } = properties;
      return { kind: 'place', id: place.id, coordinate: place.coordinate, place };
    }
    const [longitude = 0, latitude = 0] = geometry.coordinates;
    return {
      kind: 'cluster',
      id: `cluster-${properties.cluster_id}`,
      coordinate: { latitude, longitude },
      placeCount: properties.point_count,
      canExpand: zoom < MAX_ZOOM,
      listPlaces: () =>
        index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.place),
    };
  });
}

export function createPlaceClusterIndex(places: readonly WorldPlace[]): PlaceClusterIndex {
  const features = places.map((place): PointFeature<{ place: WorldPlace }> => ({
    type: 'Feature',
    properties: { place },
    geometry: {
      type: 'Point',
      coordinates: [place.coordinate.longitude, place.coordinate.latitude],
    },
  }));
  const indexesByZoom = new Map<number, ZoomIndex>();

  // Clustering every zoom level at once blocks an interpreter for about ten times as long.
  function getZoomIndex(zoom: number): ZoomIndex {
    let index = indexesByZoom.get(zoom);
    if (index === undefined) {
      const level = Math.floor(zoom);
      const options = { radius: CLUSTER_RADIUS_POINTS, extent: TILE_SIZE * 2 ** (zoom - level) };
      index = new Supercluster<{ place: WorldPlace }>({
        ...options,
        minZoom: level,
        maxZoom: level,
      });
      indexesByZoom.set(zoom, index.load(features));
    }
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
