import type { Generated } from 'kysely';

export type ImportJobState =
  'scanning' | 'ready' | 'importing' | 'done' | 'cancelled' | 'failed' | 'undoing';

export interface ImportJobTable {
  /** An integer, because every imported point stores it. */
  id: Generated<number>;
  kind: 'photos' | 'history';
  /** The days cover every point of the job, because undo searches only between them. */
  from_date: string | null;
  to_date: string | null;
  state: ImportJobState;
  photos_found: Generated<number>;
  photos_imported: Generated<number>;
  stops_created: Generated<number>;
  points_created: Generated<number>;
  created_at: number;
}

export interface ImportTables {
  import_jobs: ImportJobTable;
}
