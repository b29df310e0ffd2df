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
    primary key (recorded_at, lat, lon)
  ) strict, without rowid`,

  `create table detection_exclusions (
    started_at integer not null,
    ended_at integer not null check (ended_at >= started_at),
    rejects_points integer not null check (rejects_points in (0, 1))
  ) strict`,
  'create index detection_exclusions_by_end on detection_exclusions (ended_at)',
];
