import * as v from 'valibot';
import { InvalidBackupError } from './InvalidBackupError';
import { CountSchema, TimeSchema } from './valueSchemas';

export const BACKUP_FORMAT = 'private-location-journal-backup';
/** Raise it for any change that an older app would misread or silently drop. */
export const BACKUP_FORMAT_VERSION = 1;

export const MANIFEST_PATH = 'manifest.json';
export const TABLES_DIRECTORY_NAME = 'tables';

const HeaderSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  format_version: v.pipe(CountSchema, v.minValue(1)),
});

const ManifestSchema = v.object({
  ...HeaderSchema.entries,
  created_at: TimeSchema,
  settings: v.object({ stop_minutes: v.pipe(CountSchema, v.minValue(3), v.maxValue(60)) }),
  tables: v.record(v.string(), v.object({ row_count: CountSchema, chunk_count: CountSchema })),
  /** Files that entries refer to, but that were already missing on the phone. */
  missing_media: v.array(v.string()),
});

export type Manifest = v.InferOutput<typeof ManifestSchema>;

/** Throws when `json` is not a manifest. Only the header of a newer version can be trusted. */
export function parseManifest(json: unknown): Manifest | 'newer_version' {
  if (v.is(HeaderSchema, json) && json.format_version > BACKUP_FORMAT_VERSION) {
    return 'newer_version';
  }
  const manifest = v.safeParse(ManifestSchema, json);
  if (!manifest.success) throw new InvalidBackupError(`${MANIFEST_PATH} is invalid.`);
  return manifest.output;
}

/** Returns the path of a chunk file in the archive. `chunkIndex` starts at 0. */
export function getChunkPath(tableName: string, chunkIndex: number): string {
  return `${TABLES_DIRECTORY_NAME}/${tableName}/${String(chunkIndex + 1).padStart(6, '0')}.json`;
}
