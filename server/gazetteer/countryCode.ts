import { iso1A2Code } from '@rapideditor/country-coder';

/**
 * Precise at land borders, but its polygons extend far into the ocean. The 'territory' level
 * matches GeoNames: Hong Kong is HK and Réunion is RE.
 */
export function findTerritoryCode(latitude: number, longitude: number): string | null {
  return iso1A2Code([longitude, latitude], { level: 'territory' });
}
