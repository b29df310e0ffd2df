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
const CLUSTER_RADIUS_POINTS = 40;
const MAX_ZOOM = 18;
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
    zoom,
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
      const options = { radius: CLUSTER_RADIUS_POINTS, extent: TILE_SIZE };
      index = new Supercluster<{ place: WorldPlace }>({ ...options, minZoom: zoom, maxZoom: zoom });
      indexesByZoom.set(zoom, index.load(features));
    }
    return index;
  }

  return {
    listClusters(region, size) {
      const firstZoom = Math.max(0, Math.min(MAX_ZOOM, Math.floor(getZoomLevel(region, size))));
      for (let zoom = firstZoom; ; zoom--) {
        const clusters = listClustersAtZoom(getZoomIndex(zoom), region, zoom);
        if (clusters.length <= MAX_MARKER_COUNT || zoom === 0) return clusters;
      }
    },
  };
}
