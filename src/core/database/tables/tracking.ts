import type { Generated } from 'kysely';
import type { Coverage, MarkerKind } from '../../detection/observation';

export type PointSource = 'lowpower' | 'detailed' | 'import' | 'manual';

export interface PointTable {
  recorded_at: number;
  lat: number;
  lon: number;
  /** Whole metres, or null when unknown. */
  accuracy_m: number | null;
  source: PointSource;
  /** Not indexed: combine it with a `recorded_at` range from `getDaySearchWindow`. */
  day: string;
  import_job_id: number | null;
  /** Orders imported points that share a time, as their file did. Otherwise 0. */
  sequence: Generated<number>;
}

/** An interval in which the user removed or shortened a stop. Detection adds no stop in it. */
export interface DetectionExclusionTable {
  started_at: number;
  ended_at: number;
  /** 1 when the points of the interval were deleted too, and must not be stored again. */
  rejects_points: 0 | 1;
}

interface LocationMarkerTable {
  recorded_at: number;
  kind: MarkerKind;
  lat: number;
  lon: number;
}

/** The detector's configuration from `started_at` until the next row. */
interface RecordingPeriodTable {
  started_at: number;
  coverage: Coverage;
  stop_minutes: number;
}

/** The phone's time zone from `started_at` until the next row. */
interface TimeZonePeriodTable {
  started_at: number;
  time_zone: string;
}

/** The detector's state after every observation up to `processed_until`. One row an hour. */
interface DetectorCheckpointTable {
  /** Hours since the epoch, or 0 for the state with which detection began. */
  epoch_hour: number;
  processed_until: number;
  /** `DetectorState` as JSON. */
  state: string;
}

/** Detection closed this stop of the user's, and can revise the departure until it is edited. */
interface DetectionClosureTable {
  stop_id: string;
  /** A time at which the stop was known to be open. */
  open_at: number;
  /** Equal to the stop's columns for as long as the user has not edited it again. */
  departed_at: number;
  updated_at: number;
}

export interface TrackingTables {
  points: PointTable;
  detection_exclusions: DetectionExclusionTable;
  location_markers: LocationMarkerTable;
  recording_periods: RecordingPeriodTable;
  time_zone_periods: TimeZonePeriodTable;
  detector_checkpoints: DetectorCheckpointTable;
  detection_closures: DetectionClosureTable;
}
