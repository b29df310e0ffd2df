import Supercluster from 'supercluster';
import type { Coordinate } from '../geo/coordinate';
import type { MapRegion } from '../geo/mapRegion';
import { getZoomLevel, TILE_SIZE, type MapSize } from '../geo/mercator';
import type { WorldPlace } from './loadWorld';

export type PlaceCluster = { id: string; coordinate: Coordinate } & (
  { kind: 'place'; place: WorldPlace } | { kind: 'cluster'; clusterId: number; placeCount: number }
);

export interface PlaceClusterIndex {
  /** Returns at most `MAX_MARKER_COUNT` clusters in and around `region`. */
  listClusters(region: MapRegion, size: MapSize): PlaceCluster[];
  listClusterPlaces(clusterId: number): WorldPlace[];
  /** False for places so close together that no zoom level separates them. */
  canExpand(clusterId: number): boolean;
}

export const MAX_MARKER_COUNT = 150;
const CLUSTER_RADIUS_POINTS = 44;
const MAX_ZOOM = 17;
/** Markers just outside the region are kept, so a short pan does not reveal an empty strip. */
const OVERSCAN_FACTOR = 1.8;

export function createPlaceClusterIndex(places: readonly WorldPlace[]): PlaceClusterIndex {
  const index = new Supercluster<{ place: WorldPlace }>({
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
  }).load(
    places.map((place) => ({
      type: 'Feature',
      properties: { place },
      geometry: {
        type: 'Point',
        coordinates: [place.coordinate.longitude, place.coordinate.latitude],
      },
    })),
  );

  function listClustersAtZoom(region: MapRegion, zoom: number): PlaceCluster[] {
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
        clusterId: properties.cluster_id,
        placeCount: properties.point_count,
      };
    });
  }

  return {
    listClusters(region, size) {
      // Above MAX_ZOOM supercluster would return coincident places as markers that hide each other.
      let zoom = Math.max(0, Math.min(MAX_ZOOM, Math.floor(getZoomLevel(region, size))));
      let clusters = listClustersAtZoom(region, zoom);
      while (clusters.length > MAX_MARKER_COUNT && zoom > 0) {
        clusters = listClustersAtZoom(region, --zoom);
      }
      return clusters;
    },
    listClusterPlaces: (clusterId) =>
      index.getLeaves(clusterId, Infinity).map(({ properties }) => properties.place),
    canExpand: (clusterId) => index.getClusterExpansionZoom(clusterId) <= MAX_ZOOM,
  };
}
