import { iso1A2Code, isIn } from '@rapideditor/country-coder';
import type { Coordinate } from '../../src/core/geo/coordinate';
import { findCountryCode } from '../../src/core/geo/countries';

const CRIMEA_WIKIDATA_ID = 'Q7835';

/**
 * Returns the code that GeoNames uses: Hong Kong is HK and Réunion is RE. The polygons of
 * country-coder are precise at land borders but extend far into the ocean; see `isNearLand`.
 */
export function findTerritoryCode(coordinate: Coordinate): string | null {
  const position: [number, number] = [coordinate.longitude, coordinate.latitude];
  const code = iso1A2Code(position, { level: 'territory' });
  // country-coder has no code for some disputed areas, such as northern Cyprus.
  if (!code) return findCountryCode(coordinate);
  // ISO 3166, GeoNames and the app's own boundaries have Crimea in Ukraine.
  if (code === 'RU' && isIn(position, CRIMEA_WIKIDATA_ID)) return 'UA';
  // EA, for Ceuta and Melilla, is reserved but not assigned.
  return code === 'EA' ? 'ES' : code;
}

/** True on land and within 25 km of a coast of the app's 1:50m boundaries. */
export function isNearLand(coordinate: Coordinate): boolean {
  return findCountryCode(coordinate) !== null;
}
