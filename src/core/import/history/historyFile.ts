import type { Coordinate } from '../../geo/coordinate';
import type { StopCandidate } from '../occupiedIntervals';

export type HistoryFormat =
  'google_records' | 'google_semantic' | 'google_android' | 'google_ios' | 'gpx';

export const MAX_FILE_BYTES = 8_000_000_000;
export const MAX_NESTING_DEPTH = 64;
export const MAX_RECORD_CHARACTERS = 4_000_000;
/** Stops are held in memory between the preview and the import. Ten years have about 30,000. */
export const MAX_VISITS_PER_FILE = 250_000;
export const MAX_STORED_ACCURACY_METERS = 1_000_000;

export type RefusalCause =
  | 'unknown_format'
  | 'empty_file'
  | 'takeout_without_history'
  | 'archive'
  | 'unknown_encoding'
  | 'unreadable'
  | 'file_too_large'
  | 'too_many_visits'
  | 'nesting_too_deep'
  | 'record_too_large';

/** Nothing of a refused file is imported. */
export class FileRefusedError extends Error {
  constructor(readonly refusalCause: RefusalCause) {
    super(`The history file was refused with refusalCause '${refusalCause}'.`);
  }
}

/** Of two overlapping visits, the one with the lower rank is kept. Google's levels start at 0. */
export const VISIT_RANKS = { stated: 0, deepestLevel: 9, detected: 10, waypoint: 11 } as const;

/** A stop that a file states or that the detector found. */
export interface HistoryVisit extends StopCandidate {
  rank: number;
  name: string | null;
  radiusMeters: number;
  /** The zone or the offset at arrival, where the file is a reliable source of it. */
  timeZone: string | null;
  utcOffsetMinutes: number | null;
}

/** The files state no radius. */
export const STATED_VISIT_RADIUS_METERS = 50;

/** The values of a record as read. Null marks a missing or malformed one. */
export interface RawPoint {
  coordinate: Coordinate | null;
  epochMs: number | null;
  accuracyMeters?: number | null;
  deviceTag?: number | null;
}

export interface RawVisit extends Partial<Pick<HistoryVisit, 'timeZone' | 'utcOffsetMinutes'>> {
  coordinate: Coordinate | null;
  startMs: number | null;
  endMs: number | null;
  rank: number;
  name: string | null;
  /** True where a visit without duration is valid, which is only in GPX. */
  allowsZeroDuration?: boolean;
}

export interface RecordSink {
  addPoint(point: RawPoint): void;
  addVisit(visit: RawVisit): void;
}

export interface ParseResult {
  format: HistoryFormat;
  /** False when the text ends early or has a syntax error. Records before that were delivered. */
  isComplete: boolean;
  /** False for a source that states its stops, even if this file has none. */
  allowsDetection: boolean;
}

/** Both methods throw `FileRefusedError` for an unknown format or an exceeded limit. */
export interface HistoryParser {
  /** Returns false when no further text can be used. */
  write(text: string): boolean;
  end(): ParseResult;
}
