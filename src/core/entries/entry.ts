import type { EntryType } from '../database/tables/entries';
import type { ZonedTime } from '../time/zonedTime';

export interface Entry {
  id: string;
  stopId: string | null;
  time: ZonedTime;
  day: string;
  timeZone: string;
  type: EntryType;
  text: string | null;
  mediaPath: string | null;
  thumbnailPath: string | null;
  mimeType: string | null;
  durationSeconds: number | null;
  fileName: string | null;
  sizeBytes: number | null;
  /** Levels from 0 to 1. */
  waveform: number[] | null;
  /** In alphabetical order. */
  tags: string[];
}
