export const ENTRY_STATEMENTS = [
  `create table entries (
    id text primary key,
    stop_id text references stops (id) on delete set null,
    at integer not null,
    day text not null,
    time_zone text not null,
    utc_offset_minutes integer not null,
    type text not null check (type in ('text', 'photo', 'voice', 'video', 'file')),
    text text check (type <> 'text' or text is not null),
    media_path text check ((media_path is null) = (type = 'text')),
    thumbnail_path text,
    mime text,
    duration_s real check (duration_s >= 0),
    file_name text,
    size_bytes integer check (size_bytes >= 0),
    waveform text,
    label_state text check (label_state in ('pending', 'done', 'failed')),
    import_job_id integer,
    import_key text,
    created_at integer not null,
    updated_at integer not null
  ) strict`,
  'create index entries_by_stop on entries (stop_id, at)',
  // Gives World a thumbnail for each place without reading its entries.
  `create index entries_thumbnails_by_stop on entries (stop_id, at, thumbnail_path)
    where thumbnail_path is not null`,
  'create index entries_by_day on entries (day, at)',
  'create index entries_by_time on entries (at)',
  `create index entries_pending_labels on entries (at) where label_state = 'pending'`,
  'create index entries_by_import_job on entries (import_job_id) where import_job_id is not null',
  'create unique index entries_by_import_key on entries (import_key) where import_key is not null',

  'create table tags (id text primary key, name text not null unique) strict',
  `create table entry_tags (
    entry_id text not null references entries (id) on delete cascade,
    tag_id text not null references tags (id),
    primary key (entry_id, tag_id)
  ) strict, without rowid`,
  'create index entry_tags_by_tag on entry_tags (tag_id)',
  `create trigger entry_tags_delete_unused_tag after delete on entry_tags begin
    delete from tags where id = old.tag_id
      and not exists (select 1 from entry_tags where tag_id = old.tag_id);
  end`,

  `create table photo_labels (
    entry_id text not null references entries (id) on delete cascade,
    label text not null,
    confidence real not null check (confidence between 0 and 1),
    primary key (entry_id, label)
  ) strict, without rowid`,

  `create table pending_file_deletions (
    path text primary key,
    delete_after integer not null
  ) strict, without rowid`,
  `create trigger entries_delete_files after delete on entries begin
    insert or replace into pending_file_deletions (path, delete_after)
      select path, 0 from (select old.media_path as path union select old.thumbnail_path)
      where path is not null;
  end`,
  `create trigger entries_keep_files after insert on entries begin
    delete from pending_file_deletions where path in (new.media_path, new.thumbnail_path);
  end`,

  `create table entry_drafts (
    id text primary key,
    entry_id text references entries (id) on delete cascade,
    content text not null,
    updated_at integer not null
  ) strict`,
  'create index entry_drafts_by_entry on entry_drafts (entry_id)',
  `create table draft_files (
    draft_id text not null references entry_drafts (id) on delete cascade,
    path text not null,
    primary key (draft_id, path)
  ) strict, without rowid`,
  `create trigger draft_files_delete_file after delete on draft_files begin
    insert or replace into pending_file_deletions (path, delete_after) values (old.path, 0);
  end`,
  `create trigger draft_files_keep_file after insert on draft_files begin
    delete from pending_file_deletions where path = new.path;
  end`,
];
