import * as v from 'valibot';
import type { Database } from '../database/database';
import {
  CountSchema,
  DaySchema,
  FlagSchema,
  IdSchema,
  IntegerSchema,
  MediaPathSchema,
  OffsetSchema,
  TimeSchema,
  TimeZoneSchema,
  WaveformSchema,
} from './valueSchemas';

export type BackupRow = Record<string, unknown>;

export interface BackupTable {
  name: keyof Database;
  /** Indexed columns that identify a row, in the order in which rows are written. */
  keyColumns: string[];
  /** Bounds the JS work for one chunk file. */
  chunkRowCount: number;
  /** A column that is added after a release needs `v.optional` with a default. */
  columns: v.ObjectEntries;
}

const NullableText = v.nullable(v.string());
const POSITION = { lat: v.number(), lon: v.number() };
const TIMESTAMPS = { created_at: TimeSchema, updated_at: TimeSchema };

/**
 * The tables of a backup, parents before children. `backupTables.test.ts` lists what is left out,
 * and fails for a table or column that is in neither list.
 */
export const BACKUP_TABLES: readonly BackupTable[] = [
  {
    name: 'import_jobs',
    keyColumns: ['id'],
    chunkRowCount: 500,
    columns: {
      id: IntegerSchema,
      kind: v.string(),
      from_date: v.nullable(DaySchema),
      to_date: v.nullable(DaySchema),
      state: v.string(),
      photos_found: CountSchema,
      photos_imported: CountSchema,
      points_created: CountSchema,
      stops_created: CountSchema,
      created_at: TimeSchema,
    },
  },
  {
    name: 'places',
    keyColumns: ['id'],
    chunkRowCount: 250,
    columns: {
      id: IdSchema,
      ...POSITION,
      name: NullableText,
      street: NullableText,
      locality: NullableText,
      country_code: NullableText,
      name_state: v.string(),
      is_lookup_deferred: FlagSchema,
      ...TIMESTAMPS,
    },
  },
  {
    name: 'stops',
    keyColumns: ['arrived_at', 'rowid'],
    chunkRowCount: 250,
    columns: {
      id: IdSchema,
      place_id: IdSchema,
      ...POSITION,
      radius_m: v.number(),
      arrived_at: TimeSchema,
      departed_at: v.nullable(TimeSchema),
      day: DaySchema,
      departure_day: v.nullable(DaySchema),
      time_zone: TimeZoneSchema,
      utc_offset_minutes: OffsetSchema,
      departure_utc_offset_minutes: v.nullable(OffsetSchema),
      source: v.string(),
      is_user_edited: FlagSchema,
      import_job_id: v.nullable(IntegerSchema),
      ...TIMESTAMPS,
    },
  },
  {
    name: 'entries',
    // Entries that share a moment are shown in insertion order, which `rowid` preserves.
    keyColumns: ['at', 'rowid'],
    chunkRowCount: 100,
    columns: {
      id: IdSchema,
      stop_id: v.nullable(IdSchema),
      at: TimeSchema,
      day: DaySchema,
      time_zone: TimeZoneSchema,
      utc_offset_minutes: OffsetSchema,
      type: v.string(),
      text: NullableText,
      media_path: v.nullable(MediaPathSchema),
      thumbnail_path: v.nullable(MediaPathSchema),
      mime: NullableText,
      duration_s: v.nullable(v.number()),
      file_name: NullableText,
      size_bytes: v.nullable(CountSchema),
      waveform: v.nullable(WaveformSchema),
      label_state: NullableText,
      import_job_id: v.nullable(IntegerSchema),
      import_key: NullableText,
      ...TIMESTAMPS,
    },
  },
  {
    name: 'tags',
    keyColumns: ['id'],
    chunkRowCount: 500,
    columns: { id: IdSchema, name: v.string() },
  },
  {
    name: 'entry_tags',
    keyColumns: ['entry_id', 'tag_id'],
    chunkRowCount: 500,
    columns: { entry_id: IdSchema, tag_id: IdSchema },
  },
  {
    name: 'photo_labels',
    keyColumns: ['entry_id', 'label'],
    chunkRowCount: 500,
    columns: { entry_id: IdSchema, label: v.string(), confidence: v.number() },
  },
  {
    name: 'detection_exclusions',
    keyColumns: ['rowid'],
    chunkRowCount: 500,
    columns: { started_at: TimeSchema, ended_at: TimeSchema, rejects_points: FlagSchema },
  },
  {
    name: 'points',
    keyColumns: ['recorded_at', 'lat', 'lon'],
    chunkRowCount: 1000,
    columns: {
      recorded_at: TimeSchema,
      ...POSITION,
      accuracy_m: v.nullable(v.number()),
      source: v.string(),
      day: DaySchema,
      import_job_id: v.nullable(v.number()),
      sequence: v.number(),
    },
  },
];

/** Returns the media paths that rows of `table` refer to. */
export function listMediaPaths(table: BackupTable, rows: BackupRow[]): string[] {
  if (table.name !== 'entries') return [];
  return rows
    .flatMap((row) => [row.media_path, row.thumbnail_path])
    .filter((path) => typeof path === 'string');
}
