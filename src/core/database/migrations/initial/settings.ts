export const SETTINGS_STATEMENTS = [
  `create table settings (
    id integer primary key check (id = 1),
    tracking_mode text not null default 'lowpower'
      check (tracking_mode in ('lowpower', 'detailed', 'off')),
    stop_minutes integer not null default 5 check (stop_minutes between 3 and 60),
    plus_owned integer not null default 0 check (plus_owned in (0, 1)),
    plus_checked_at integer,
    onboarded integer not null default 0 check (onboarded in (0, 1)),
    onboarding_step integer not null default 0,
    app_lock_enabled integer not null default 0 check (app_lock_enabled in (0, 1)),
    name_lookups_enabled integer not null default 1 check (name_lookups_enabled in (0, 1)),
    name_lookup_count integer not null default 0,
    last_backup_at integer,
    backup_reminder_dismissed_at integer,
    unsaved_content_since integer
  ) strict`,
  'insert into settings (id) values (1)',
];
