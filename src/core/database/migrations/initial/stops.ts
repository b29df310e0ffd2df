export const STOP_STATEMENTS = [
  `create table places (
    id text primary key,
    lat real not null check (lat between -90 and 90),
    lon real not null check (lon between -180 and 180),
    name text,
    street text,
    locality text,
    country_code text check (length(country_code) = 2),
    name_state text not null check (name_state in ('pending', 'named', 'failed', 'user')),
    is_lookup_deferred integer not null default 0 check (is_lookup_deferred in (0, 1)),
    is_lookup_prioritized integer not null default 0 check (is_lookup_prioritized in (0, 1)),
    is_country_checked integer not null default 0 check (is_country_checked in (0, 1)),
    created_at integer not null,
    updated_at integer not null
  ) strict`,
  'create index places_by_coordinate on places (lat, lon)',
  'create index places_by_lookup_state on places (name_state, is_lookup_deferred)',
  'create index places_without_country on places (is_country_checked) where country_code is null',

  `create table stops (
    id text primary key,
    place_id text not null references places (id),
    lat real not null check (lat between -90 and 90),
    lon real not null check (lon between -180 and 180),
    radius_m real not null check (radius_m >= 0),
    arrived_at integer not null,
    departed_at integer check (departed_at >= arrived_at),
    day text not null,
    departure_day text check ((departure_day is null) = (departed_at is null)),
    time_zone text not null,
    utc_offset_minutes integer not null,
    departure_utc_offset_minutes integer
      check ((departure_utc_offset_minutes is null) = (departed_at is null)),
    source text not null check (source in ('auto', 'manual', 'import')),
    is_user_edited integer not null default 0 check (is_user_edited in (0, 1)),
    import_job_id integer,
    created_at integer not null,
    updated_at integer not null
  ) strict`,
  'create index stops_by_arrival on stops (arrived_at)',
  'create index stops_by_day on stops (day, arrived_at)',
  // `day` and `id` let World summarize a place without reading its stops.
  'create index stops_by_place on stops (place_id, arrived_at, day, id)',
  'create index stops_by_import_job on stops (import_job_id) where import_job_id is not null',
  'create unique index stops_single_open on stops (departed_at is null) where departed_at is null',

  `create trigger stops_delete_unused_place after delete on stops begin
    delete from places where id = old.place_id
      and not exists (select 1 from stops where place_id = old.place_id);
  end`,
  `create trigger stops_update_unused_place after update of place_id on stops begin
    delete from places where id = old.place_id
      and not exists (select 1 from stops where place_id = old.place_id);
  end`,
];
