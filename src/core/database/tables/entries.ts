export type EntryType = 'text' | 'photo' | 'voice' | 'video' | 'file';

export interface EntryTable {
  id: string;
  stop_id: string | null;
  at: number;
  day: string;
  time_zone: string;
  utc_offset_minutes: number;
  type: EntryType;
  /** The note, or the caption of a media entry. */
  text: string | null;
  /** Relative to `JOURNAL_DIRECTORY`, like `thumbnail_path`. */
  media_path: string | null;
  thumbnail_path: string | null;
  mime: string | null;
  duration_s: number | null;
  file_name: string | null;
  size_bytes: number | null;
  /** JSON array of levels from 0 to 1. */
  waveform: string | null;
  /** Null unless the entry is a photo. */
  label_state: 'pending' | 'done' | 'failed' | null;
  import_job_id: number | null;
  /** Identifies an imported photo on any phone, unlike its asset identifier. */
  import_key: string | null;
  created_at: number;
  updated_at: number;
}

/**
 * A file that no entry refers to. Deleting an entry adds its files, and inserting one removes
 * them. A path is added before it is written, so an interrupted copy leaves no orphan.
 */
export interface PendingFileDeletionTable {
  path: string;
  delete_after: number;
}

/** An entry that is being written. It is not part of a backup. */
interface EntryDraftTable {
  id: string;
  /** The entry that the draft edits, or null for a new entry. */
  entry_id: string | null;
  /** A `Draft` as JSON. */
  content: string;
  updated_at: number;
}

export interface EntryTables {
  entries: EntryTable;
  tags: { id: string; name: string };
  entry_tags: { entry_id: string; tag_id: string };
  photo_labels: { entry_id: string; label: string; confidence: number };
  pending_file_deletions: PendingFileDeletionTable;
  entry_drafts: EntryDraftTable;
  /** Files that only a draft refers to. Deleting a row queues its file for deletion. */
  draft_files: { draft_id: string; path: string };
}
