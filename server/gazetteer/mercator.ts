const EARTH_RADIUS_METERS = 6_378_137;

/** The limit of EPSG:3857. */
export const MAX_MERCATOR_LATITUDE = 85;

interface MercatorPoint {
  x: number;
  y: number;
  /** Projected units per metre on the ground at this latitude. */
  scale: number;
}

/** Projects to EPSG:3857, the gazetteer's reference system. */
export function projectToMercator(latitude: number, longitude: number): MercatorPoint {
  const latitudeRadians = (latitude * Math.PI) / 180;
  return {
    x: (EARTH_RADIUS_METERS * longitude * Math.PI) / 180,
    y: EARTH_RADIUS_METERS * Math.asinh(Math.tan(latitudeRadians)),
    scale: 1 / Math.cos(latitudeRadians),
  };
}
