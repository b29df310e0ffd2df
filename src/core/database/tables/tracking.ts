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
}

/** An interval in which the user removed or shortened a stop. Detection adds no stop in it. */
export interface DetectionExclusionTable {
  started_at: number;
  ended_at: number;
  /** 1 when the points of the interval were deleted too, and must not be stored again. */
  rejects_points: 0 | 1;
}

export interface TrackingTables {
  points: PointTable;
  detection_exclusions: DetectionExclusionTable;
}
