import { isValidCoordinate, type Coordinate } from './coordinate';

const DECIMAL_POINT_PAIR = /^(-?\d+(?:\.\d+)?)(?:\s*[,;]\s*|\s+)(-?\d+(?:\.\d+)?)$/;
const DECIMAL_COMMA_PAIR = /^(-?\d+,\d+)[,;]?\s+(-?\d+,\d+)$/;

/** Parses decimal degrees, latitude first, as map apps copy them. Returns null for other text. */
export function parseCoordinate(text: string): Coordinate | null {
  const trimmed = text.trim();
  // "41,15" is half of a pair with decimal commas, not latitude 41 and longitude 15.
  if (/^-?\d+,\d+$/.test(trimmed)) return null;
  const [, latitude, longitude] =
    DECIMAL_POINT_PAIR.exec(trimmed) ?? DECIMAL_COMMA_PAIR.exec(trimmed) ?? [];
  if (latitude === undefined || longitude === undefined) return null;
  const coordinate = {
    latitude: Number(latitude.replace(',', '.')),
    longitude: Number(longitude.replace(',', '.')),
  };
  return isValidCoordinate(coordinate) ? coordinate : null;
}
