export const IMPORT_STATEMENTS = [
  `create table import_jobs (
    id integer primary key autoincrement,
    kind text not null check (kind in ('photos', 'history')),
    from_date text,
    to_date text,
    state text not null check (
      state in ('scanning', 'ready', 'importing', 'done', 'cancelled', 'failed', 'undoing')
    ),
    photos_found integer not null default 0,
    photos_imported integer not null default 0,
    stops_created integer not null default 0,
    points_created integer not null default 0,
    created_at integer not null
  ) strict`,
];
