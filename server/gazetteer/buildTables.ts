import { sql, type Kysely } from 'kysely';
import { RANKING } from './ranking';

/** Keeps distance and containment tests short on long streets and large polygons. */
const MAX_VERTEX_COUNT = 32;

/** Projected units per metre at a geometry; equal to 1 / cos(latitude). */
const SCALE_SQL = 'cosh(ST_Y(ST_Centroid(geom)) / 6378137)';

const CREATE_TABLES_SQL = `
  CREATE TABLE venues (
    name text NOT NULL,
    street text,
    base_cost float8 NOT NULL,
    distance_factor float8 NOT NULL,
    geom geometry NOT NULL,
    -- The box outside which the cost exceeds the maximum.
    reach geometry NOT NULL
  );
  CREATE TABLE homes (geom geometry NOT NULL);
  CREATE TABLE addresses (street text NOT NULL, geom geometry NOT NULL);
  CREATE TABLE streets (name text NOT NULL, geom geometry NOT NULL);
  CREATE TABLE boundaries (name text NOT NULL, priority bigint NOT NULL, geom geometry NOT NULL);
  CREATE TABLE cities (
    name text NOT NULL,
    country_code text NOT NULL,
    -- The radius of the city's claim in projected units, and the box around it.
    radius float8 NOT NULL,
    geom geometry NOT NULL,
    reach geometry GENERATED ALWAYS AS (ST_Expand(geom, radius)) STORED
  )`;

// Rows are inserted in the order of PostGIS's Hilbert curve, so that neighbours share disk pages.
const FILL_VENUES_SQL = `
  WITH measured AS (
    SELECT *, ST_Area(geom) / scale ^ 2 AS area FROM osm_venues, LATERAL ${SCALE_SQL} AS scale
  ), costed AS (
    SELECT name, street, scale, ST_Centroid(geom) AS geom, 1 AS distance_factor,
      CASE class WHEN 'primary' THEN 0 ELSE ${RANKING.secondaryPenaltyMeters} END AS base_cost
    FROM measured WHERE area < ${RANKING.minAreaSquareMeters}
    UNION ALL
    SELECT name, street, scale, ST_Subdivide(geom, ${MAX_VERTEX_COUNT}), ${RANKING.areaDistanceFactor},
      ${RANKING.areaBaseCostMeters}
        + ${RANKING.areaSizeCostMeters} * ln(area / ${RANKING.minAreaSquareMeters})
    FROM measured WHERE area >= ${RANKING.minAreaSquareMeters}
  )
  INSERT INTO venues
  SELECT name, street, base_cost, distance_factor, geom,
    ST_Expand(geom, (${RANKING.maxCostMeters} - base_cost) / distance_factor * scale)
  FROM costed WHERE base_cost <= ${RANKING.maxCostMeters} ORDER BY geom`;

const FILL_OUTLINES_SQL = `
  INSERT INTO homes SELECT geom FROM osm_homes ORDER BY geom;
  INSERT INTO addresses SELECT street, geom FROM osm_addresses ORDER BY geom;
  INSERT INTO streets
  SELECT name, ST_Subdivide(geom, ${MAX_VERTEX_COUNT}) AS piece FROM osm_streets ORDER BY piece`;

// The admin_level of a city varies by country (Berlin 4, Porto 7, Nice 8). The smallest boundary
// around a settlement of the same name is that settlement; levels 8 and 7 are the fallback.
const FILL_BOUNDARIES_SQL = `
  WITH matched AS (
    SELECT DISTINCT ON (settlement.osm_id) boundary.osm_type, boundary.osm_id
    FROM osm_settlements AS settlement
    JOIN osm_boundaries AS boundary
      ON boundary.name = settlement.name AND ST_Intersects(boundary.geom, settlement.geom)
    -- A province is often named after its capital, but only a city can be a whole province.
    WHERE settlement.place = 'city' OR boundary.admin_level >= 7
    ORDER BY settlement.osm_id, boundary.admin_level DESC
  ), ranked AS (
    SELECT name, geom, row_number() OVER (ORDER BY is_matched DESC, admin_level DESC) AS priority
    FROM osm_boundaries,
      LATERAL (SELECT (osm_type, osm_id) IN (SELECT * FROM matched) AS is_matched) AS match
    WHERE is_matched OR admin_level >= 7
  )
  INSERT INTO boundaries SELECT name, priority, ST_Subdivide(geom, ${MAX_VERTEX_COUNT}) FROM ranked`;

// A slower build for faster lookups: GiST scans a page linearly, so half-full pages cost less, and
// the pages of the default sorted build overlap more.
const INDEX_OPTIONS_SQL = 'WITH (buffering = on, fillfactor = 50)';

const INDEX_OSM_DATA_SQL = `
  CREATE INDEX ON venues USING gist (reach) ${INDEX_OPTIONS_SQL};
  CREATE INDEX ON homes USING gist (geom) ${INDEX_OPTIONS_SQL};
  CREATE INDEX ON addresses USING gist (geom) ${INDEX_OPTIONS_SQL};
  CREATE INDEX ON streets USING gist (geom) ${INDEX_OPTIONS_SQL};
  CREATE INDEX ON boundaries USING gist (geom) ${INDEX_OPTIONS_SQL};
  ANALYZE venues, homes, addresses, streets, boundaries`;

const INDEX_CITIES_SQL = `
  CREATE INDEX ON cities USING gist (geom);
  CREATE INDEX ON cities USING gist (reach);
  ANALYZE cities`;

const DROP_OSM_TABLES_SQL = `
  DROP TABLE osm_venues, osm_homes, osm_addresses, osm_streets, osm_boundaries, osm_settlements`;

// These functions need a connection whose search_path starts with the staging schema.

export async function createTables(db: Kysely<unknown>): Promise<void> {
  await sql.raw(CREATE_TABLES_SQL).execute(db);
}

export async function fillTablesFromOsm(db: Kysely<unknown>): Promise<void> {
  for (const statement of [FILL_VENUES_SQL, FILL_OUTLINES_SQL, FILL_BOUNDARIES_SQL]) {
    await sql.raw(statement).execute(db);
  }
}

export async function indexCities(db: Kysely<unknown>): Promise<void> {
  await sql.raw(INDEX_CITIES_SQL).execute(db);
}

export async function indexOsmData(db: Kysely<unknown>): Promise<void> {
  await sql.raw(INDEX_OSM_DATA_SQL).execute(db);
}

export async function dropOsmTables(db: Kysely<unknown>): Promise<void> {
  await sql.raw(DROP_OSM_TABLES_SQL).execute(db);
}
