import type { Generated } from 'kysely';

/** `failed`: the backend answered with no name, street or city. `user`: typed by the user. */
export type NameState = 'pending' | 'named' | 'failed' | 'user';
export type StopSource = 'auto' | 'manual' | 'import';

export interface PlaceTable {
  id: string;
  lat: number;
  lon: number;
  name: string | null;
  street: string | null;
  locality: string | null;
  country_code: string | null;
  name_state: NameState;
  /** 1 when an import chose to look the place up only after the user opens it. */
  is_lookup_deferred: Generated<0 | 1>;
  /** 1 when the place was recorded or opened. Its lookup precedes those of imported places. */
  is_lookup_prioritized: Generated<0 | 1>;
  /** 1 after a search of the bundled boundaries, so that a place at sea is searched only once. */
  is_country_checked: Generated<0 | 1>;
  created_at: number;
  updated_at: number;
}

export interface StopTable {
  id: string;
  place_id: string;
  lat: number;
  lon: number;
  radius_m: number;
  arrived_at: number;
  /** Null for the single open stop. */
  departed_at: number | null;
  day: string;
  /** The last local day that the stop covers. */
  departure_day: string | null;
  time_zone: string;
  utc_offset_minutes: number;
  departure_utc_offset_minutes: number | null;
  source: StopSource;
  /** 1 after a change by the user. Detection then only closes the stop, if it is open. */
  is_user_edited: Generated<0 | 1>;
  import_job_id: number | null;
  created_at: number;
  updated_at: number;
}

export interface StopTables {
  places: PlaceTable;
  stops: StopTable;
}
