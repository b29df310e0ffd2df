import type { Pool } from 'pg';
import type {
  ReverseGeocodeRequest,
  ReverseGeocodeResponse,
} from '../../src/core/backend/apiSchemas';
import { queryRow } from '../database';
import { findTerritoryCode, isNearLand } from './countryCode';
import { MAX_MERCATOR_LATITUDE, projectToMercator } from './mercator';
import { RANKING } from './ranking';

const ADDRESS_RADIUS_METERS = 10;
const STREET_RADIUS_METERS = 150;
const CITY_RADIUS_METERS = 50_000;

const NO_RESULT = { name: null, street: null, city: null, isoCountryCode: null };

// Request data is only ever bound, because PostgreSQL logs the text of a failed statement.
const POINT = '$1::geometry';
const SCALE = '$2::float8';
const COUNTRY_CODE = '$3::text';

// COALESCE and CASE run a subquery only when the earlier alternatives gave nothing.
const LOOKUP_SQL = `
  SELECT
    venue.name,
    COALESCE(
      venue.street,
      (SELECT street FROM gazetteer.addresses
       WHERE ST_DWithin(geom, ${POINT}, ${ADDRESS_RADIUS_METERS} * ${SCALE})
       ORDER BY ST_Distance(geom, ${POINT}) LIMIT 1),
      (SELECT name FROM gazetteer.streets
       WHERE geom && ST_Expand(${POINT}, ${STREET_RADIUS_METERS} * ${SCALE})
       ORDER BY geom <-> ${POINT} LIMIT 1)
    ) AS street,
    COALESCE(
      (SELECT name FROM gazetteer.boundaries
       WHERE ST_Intersects(geom, ${POINT}) ORDER BY priority LIMIT 1),
      (SELECT name FROM gazetteer.cities
       WHERE reach && ${POINT} AND country_code = ${COUNTRY_CODE}
       ORDER BY ST_Distance(geom, ${POINT}) / radius LIMIT 1),
      (SELECT name FROM gazetteer.cities
       WHERE ST_DWithin(geom, ${POINT}, ${CITY_RADIUS_METERS} * ${SCALE})
         AND country_code = ${COUNTRY_CODE}
       ORDER BY geom <-> ${POINT} LIMIT 1)
    ) AS city
  FROM (SELECT) AS request
  LEFT JOIN (
    SELECT name, street, base_cost + distance_factor * ST_Distance(geom, ${POINT}) / ${SCALE} AS cost
    FROM gazetteer.venues WHERE reach && ${POINT} ORDER BY cost, name LIMIT 1
  ) AS venue ON CASE
    WHEN cost <= ${RANKING.homeBaseCostMeters} THEN true
    WHEN cost <= ${RANKING.maxCostMeters} THEN NOT EXISTS (
      SELECT FROM gazetteer.homes
      WHERE ST_DWithin(geom, ${POINT}, (cost - ${RANKING.homeBaseCostMeters}) * ${SCALE})
    )
  END`;

export async function reverseGeocode(
  pool: Pool,
  { latitude, longitude }: ReverseGeocodeRequest,
): Promise<ReverseGeocodeResponse> {
  if (Math.abs(latitude) > MAX_MERCATOR_LATITUDE) return NO_RESULT;

  const { x, y, scale } = projectToMercator(latitude, longitude);
  const territoryCode = findTerritoryCode({ latitude, longitude });
  const place = await queryRow<Omit<ReverseGeocodeResponse, 'isoCountryCode'>>(pool, {
    // A named statement is planned once per connection. Kysely cannot name statements.
    name: 'reverse_geocode',
    text: LOOKUP_SQL,
    values: [`SRID=3857;POINT(${x.toFixed(2)} ${y.toFixed(2)})`, scale, territoryCode],
  });
  const isInCountry =
    place.city !== null || place.street !== null || isNearLand({ latitude, longitude });
  return { ...place, isoCountryCode: isInCountry ? territoryCode : null };
}
