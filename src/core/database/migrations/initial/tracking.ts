export const TRACKING_STATEMENTS = [
  // The primary key is the only index: it orders points by time and rejects duplicates.
  `create table points (
    recorded_at integer not null,
    lat real not null check (lat between -90 and 90),
    lon real not null check (lon between -180 and 180),
    accuracy_m integer check (accuracy_m >= 0),
    source text not null check (source in ('lowpower', 'detailed', 'import', 'manual')),
    day text not null,
    import_job_id integer,
    sequence integer not null default 0,
    primary key (recorded_at, lat, lon)
  ) strict, without rowid`,

  `create table detection_exclusions (
    started_at integer not null,
    ended_at integer not null check (ended_at >= started_at),
    rejects_points integer not null check (rejects_points in (0, 1))
  ) strict`,
  'create index detection_exclusions_by_end on detection_exclusions (ended_at)',

  `create table location_markers (
    recorded_at integer not null,
    kind text not null
      check (kind in ('visit_arrival', 'visit_departure', 'region_exit', 'user_presence')),
    lat real not null check (lat between -90 and 90),
    lon real not null check (lon between -180 and 180),
    primary key (recorded_at, kind, lat, lon)
  ) strict, without rowid`,

  `create table recording_periods (
    started_at integer primary key,
    coverage text not null check (coverage in ('background', 'foreground', 'off')),
    stop_minutes integer not null
  ) strict`,

  'create table time_zone_periods (started_at integer primary key, time_zone text not null) strict',

  `create table detector_checkpoints (
    epoch_hour integer primary key,
    processed_until integer not null,
    state text not null
  ) strict`,

  `create table detection_closures (
    stop_id text primary key,
    open_at integer not null,
    departed_at integer not null,
    updated_at integer not null
  ) strict, without rowid`,
];
