import type { Coordinate } from '../geo/coordinate';

/** A recorded point, or the end of a stop, on the way between two stops. */
export interface TrackPoint extends Coordinate {
  timeMs: number;
  /** 0 when unknown. */
  accuracyMeters: number;
  /** 1 for a point from a history file. */
  isImported?: 0 | 1;
  /** True for the arrival at or the departure from a stop. No filter removes it. */
  isStop?: boolean;
}
