import type { Coordinate } from '../geo/coordinate';
import { getCountryPolygons, type CountryPolygon } from '../geo/countries';

export interface CountryShape {
  id: string;
  outline: Coordinate[];
  holes: Coordinate[][];
}

/** Each shape is a native view, and Canada alone has over a hundred islands. */
const MAX_ISLAND_COUNT = 120;

function toCountryShape(id: string, polygon: CountryPolygon): CountryShape {
  const [outline = [], ...holes] = polygon.map((ring) =>
    ring.map(([longitude, latitude]) => ({ latitude, longitude })),
  );
  return { id, outline, holes };
}

function compareByVertexCount(first: CountryShape, second: CountryShape): number {
  return second.outline.length - first.outline.length;
}

/** Returns the mainland of each country, and the largest of all their islands. */
export function listCountryShapes(countryCodes: readonly string[]): CountryShape[] {
  const shapesByCountry = countryCodes.map((code) =>
    getCountryPolygons(code)
      .map((polygon, index) => toCountryShape(`${code}-${index}`, polygon))
      .sort(compareByVertexCount),
  );
  const mainlands = shapesByCountry.flatMap((shapes) => shapes.slice(0, 1));
  const islands = shapesByCountry.flatMap((shapes) => shapes.slice(1)).sort(compareByVertexCount);
  return [...mainlands, ...islands.slice(0, MAX_ISLAND_COUNT)];
}
