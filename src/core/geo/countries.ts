import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, type Coordinate } from './coordinate';

export type LongitudeLatitude = [longitude: number, latitude: number];
/** The outer ring, then the holes. Rings are closed and do not cross the antimeridian. */
export type CountryPolygon = LongitudeLatitude[][];

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  polygons: CountryPolygon[];
}

interface CountryFeature {
  properties: { ISO_A2: string; NAME: string };
  geometry: { coordinates: CountryPolygon[] };
}

interface BoundedPolygon {
  code: string;
  rings: CountryPolygon;
  west: number;
  south: number;
  east: number;
  north: number;
}

/** At 1:50m many coastal cities, such as New York and Lisbon, lie outside every polygon. */
const MAX_COAST_DISTANCE_DEGREES = 25_000 / METERS_PER_DEGREE;

let countries: Country[] | undefined;
let boundedPolygons: BoundedPolygon[] | undefined;

/** The first call loads the boundary file, which `npm run generate:countries` writes. */
export function listCountries(): Country[] {
  countries ??= (require('./countries.json') as { features: CountryFeature[] }).features.map(
    ({ properties, geometry }) => ({
      code: properties.ISO_A2,
      name: properties.NAME,
      polygons: geometry.coordinates,
    }),
  );
  return countries;
}

/** The result is empty for a territory that has no boundary of its own, such as Gibraltar. */
export function getCountryPolygons(code: string): CountryPolygon[] {
  return listCountries().find((country) => country.code === code)?.polygons ?? [];
}

function toBoundedPolygon(code: string, rings: CountryPolygon): BoundedPolygon {
  const polygon = { code, rings, west: 180, south: 90, east: -180, north: -90 };
  for (const position of rings[0] ?? []) {
    if (position[0] < polygon.west) polygon.west = position[0];
    if (position[0] > polygon.east) polygon.east = position[0];
    if (position[1] < polygon.south) polygon.south = position[1];
    if (position[1] > polygon.north) polygon.north = position[1];
  }
  return polygon;
}

function getLongitudeScale(latitude: number): number {
  return Math.cos(latitude * RADIANS_PER_DEGREE);
}

/** Returns the polygons whose bounding box is within the coast distance of the coordinate. */
function listCandidatePolygons({ latitude, longitude }: Coordinate): BoundedPolygon[] {
  boundedPolygons ??= listCountries().flatMap(({ code, polygons }) =>
    polygons.map((rings) => toBoundedPolygon(code, rings)),
  );
  const longitudeMargin = MAX_COAST_DISTANCE_DEGREES / getLongitudeScale(latitude);
  return boundedPolygons.filter(
    ({ west, south, east, north }) =>
      latitude >= south - MAX_COAST_DISTANCE_DEGREES &&
      latitude <= north + MAX_COAST_DISTANCE_DEGREES &&
      longitude >= west - longitudeMargin &&
      longitude <= east + longitudeMargin,
  );
}

function visitEdges(
  rings: CountryPolygon,
  visitEdge: (start: LongitudeLatitude, end: LongitudeLatitude) => void,
): void {
  for (const ring of rings) {
    let start: LongitudeLatitude | undefined;
    for (const end of ring) {
      if (start !== undefined) visitEdge(start, end);
      start = end;
    }
  }
}

/** Ray casting by the even-odd rule, which also excludes holes. */
function containsCoordinate(rings: CountryPolygon, { latitude, longitude }: Coordinate): boolean {
  let isInside = false;
  visitEdges(rings, (start, end) => {
    if (start[1] > latitude === end[1] > latitude) return;
    const fraction = (latitude - start[1]) / (end[1] - start[1]);
    if (longitude < start[0] + fraction * (end[0] - start[0])) isInside = !isInside;
  });
  return isInside;
}

/** Distance to the nearest edge in degrees of latitude, on a flat projection at the coordinate. */
function getBoundaryDistanceDegrees(rings: CountryPolygon, coordinate: Coordinate): number {
  const scale = getLongitudeScale(coordinate.latitude);
  let minDistance = Infinity;
  visitEdges(rings, (start, end) => {
    const startX = (start[0] - coordinate.longitude) * scale;
    const startY = start[1] - coordinate.latitude;
    const edgeX = (end[0] - start[0]) * scale;
    const edgeY = end[1] - start[1];
    const projection = -(startX * edgeX + startY * edgeY) / (edgeX * edgeX + edgeY * edgeY);
    const fraction = Math.max(0, Math.min(1, projection));
    const distance = Math.hypot(startX + fraction * edgeX, startY + fraction * edgeY);
    if (distance < minDistance) minDistance = distance;
  });
  return minDistance;
}

/** Returns the country that contains the coordinate, else the nearest within 25 km, else null. */
export function findCountryCode(coordinate: Coordinate): string | null {
  const candidates = listCandidatePolygons(coordinate);
  const containingPolygon = candidates.find(({ rings }) => containsCoordinate(rings, coordinate));
  if (containingPolygon !== undefined) return containingPolygon.code;

  const [nearest] = candidates
    .map(({ code, rings }) => ({ code, distance: getBoundaryDistanceDegrees(rings, coordinate) }))
    .filter(({ distance }) => distance <= MAX_COAST_DISTANCE_DEGREES)
    .sort((first, second) => first.distance - second.distance);
  return nearest?.code ?? null;
}
