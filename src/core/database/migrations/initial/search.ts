/**
 * The search index. Text is folded in JS, so a trigger cannot index a row. Instead it removes the
 * FTS5 rows of a changed row at once and clears `is_indexed`; `updateSearchIndex` does the rest.
 *
 * FTS5 returns matches in rowid order, so a document's id is derived from its time. The newest
 * page of a common word is then read without visiting or sorting the other matches.
 */

/** The largest power of two that keeps an id of the year 8,000 a safe integer in JS. */
export const DOCUMENT_IDS_PER_MS = 32;

/** Inserts a document with the first free id at or after the time `timeSql`, unless it is null. */
function insertDocument(table: string, column: string, keySql: string, timeSql: string): string {
  return `insert into ${table} (id, ${column})
    select
      case when not exists (select 1 from ${table} where id = first_id) then first_id else (
        select used.id + 1 from ${table} as used
        where used.id >= first_id and not exists (select 1 from ${table} where id = used.id + 1)
        order by used.id limit 1
      ) end,
      ${keySql}
    from (select ${timeSql} * ${DOCUMENT_IDS_PER_MS} as first_id)
    where first_id is not null;`;
}

const REPLACE_ENTRY_DOCUMENT = `delete from search_entries where entry_id = new.id;
  ${insertDocument('search_entries', 'entry_id', 'new.id', 'new.at')}`;

/** The time of a place is the arrival of its last stop. */
function replacePlaceDocument(placeIdSql: string): string {
  const timeSql = `(select max(arrived_at) from stops where place_id = ${placeIdSql})`;
  return `delete from search_places where place_id = ${placeIdSql};
    ${insertDocument('search_places', 'place_id', placeIdSql, timeSql)}`;
}

function invalidateEntries(entryIdsSql: string): string {
  return `update search_entries set is_indexed = 0
    where entry_id in (${entryIdsSql}) and is_indexed = 1;`;
}

function createFtsTable(name: string, { hasPrefixIndex }: { hasPrefixIndex: boolean }): string[] {
  const options = hasPrefixIndex ? `, prefix = '1 2 3'` : '';
  return [
    // The `ascii` tokenizer splits at spaces and leaves the folded tokens unchanged.
    `create virtual table ${name} using fts5 (tokens, tokenize = ascii, columnsize = 0${options})`,
    // By default a deletion only adds a marker, and the words remain until a later merge.
    `insert into ${name} (${name}, rank) values ('secure-delete', 1)`,
  ];
}

function createDocumentTable(
  table: string,
  column: string,
  parentTable: string,
  ftsTables: string[],
): string[] {
  const deleteFtsRows = ftsTables
    .map((name) => `delete from ${name} where rowid = old.id;`)
    .join('\n');
  return [
    `create table ${table} (
      id integer primary key,
      ${column} text not null unique references ${parentTable} (id) on delete cascade,
      is_indexed integer not null default 0 check (is_indexed in (0, 1))
    ) strict`,
    `create index ${table}_queue on ${table} (id) where is_indexed = 0`,
    `create trigger ${table}_delete after delete on ${table} when old.is_indexed
      begin ${deleteFtsRows} end`,
    `create trigger ${table}_invalidate after update of is_indexed on ${table} when old.is_indexed
      begin ${deleteFtsRows} end`,
  ];
}

function createChildTableTriggers(table: string): string[] {
  return [
    `create trigger search_${table}_insert after insert on ${table}
      begin ${invalidateEntries('new.entry_id')} end`,
    `create trigger search_${table}_update after update on ${table}
      begin ${invalidateEntries('old.entry_id, new.entry_id')} end`,
    `create trigger search_${table}_delete after delete on ${table}
      begin ${invalidateEntries('old.entry_id')} end`,
  ];
}

export const SEARCH_STATEMENTS = [
  ...createFtsTable('search_entries_fts', { hasPrefixIndex: true }),
  ...createFtsTable('search_photos_fts', { hasPrefixIndex: false }),
  ...createFtsTable('search_places_fts', { hasPrefixIndex: true }),
  ...createDocumentTable('search_entries', 'entry_id', 'entries', [
    'search_entries_fts',
    'search_photos_fts',
  ]),
  ...createDocumentTable('search_places', 'place_id', 'places', ['search_places_fts']),

  // Covers the scan for the places that were visited in a range of days.
  'create index search_stops_by_day on stops (day, arrived_at, place_id, departure_day)',

  `create trigger search_entry_insert after insert on entries begin ${REPLACE_ENTRY_DOCUMENT} end`,
  `create trigger search_entry_move after update of at on entries when old.at <> new.at
    begin ${REPLACE_ENTRY_DOCUMENT} end`,
  `create trigger search_entry_update after update of type, text, file_name, stop_id on entries
    begin ${invalidateEntries('new.id')} end`,
  ...createChildTableTriggers('entry_tags'),
  ...createChildTableTriggers('photo_labels'),
  `create trigger search_tag_rename after update of name on tags when old.name <> new.name
    begin ${invalidateEntries('select entry_id from entry_tags where tag_id = new.id')} end`,

  `create trigger search_stop_insert after insert on stops
    begin ${replacePlaceDocument('new.place_id')} end`,
  `create trigger search_stop_delete after delete on stops
    begin ${replacePlaceDocument('old.place_id')} end`,
  `create trigger search_stop_move after update of arrived_at on stops
    when old.arrived_at <> new.arrived_at
    begin ${replacePlaceDocument('new.place_id')} end`,
  // An entry is indexed with the country of its stop's place.
  `create trigger search_stop_reassign after update of place_id on stops
    when old.place_id <> new.place_id begin
    ${replacePlaceDocument('old.place_id')}
    ${replacePlaceDocument('new.place_id')}
    ${invalidateEntries('select id from entries where stop_id = new.id')}
  end`,

  `create trigger search_place_update after update of name, street, locality, country_code on places
    begin update search_places set is_indexed = 0 where place_id = new.id; end`,
  `create trigger search_place_country after update of country_code on places
    when old.country_code is not new.country_code begin
    ${invalidateEntries(`select entries.id from stops join entries on entries.stop_id = stops.id
      where stops.place_id = new.id`)}
  end`,
];
