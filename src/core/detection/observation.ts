import { isValidCoordinate, type Coordinate } from '../geo/coordinate';

export interface LocationPoint extends Coordinate {
  recordedAtMs: number;
  /** Null when the source does not state it. */
  accuracyMeters: number | null;
}

/**
 * How points were collected, which determines what a gap between them means.
 *
 * - `background`: movement would have produced a point, so a gap is evidence of staying.
 * - `import`: the same, but a gap of over 12 hours always ends a stop.
 * - `foreground` and `off`: a gap is no evidence.
 */
export type Coverage = 'background' | 'import' | 'foreground' | 'off';

/**
 * Evidence that the device was at a coordinate. `region_exit` carries the centre of the region,
 * and `user_presence` the coordinate of an open stop that the user created or edited.
 */
export type MarkerKind = 'visit_arrival' | 'visit_departure' | 'region_exit' | 'user_presence';

export interface PointObservation extends LocationPoint {
  kind: 'point';
}

export interface MarkerObservation extends Coordinate {
  kind: MarkerKind;
  recordedAtMs: number;
}

export interface ConfigurationObservation {
  kind: 'configuration';
  recordedAtMs: number;
  coverage: Coverage;
  stopMinutes: number;
}

export type Observation = PointObservation | MarkerObservation | ConfigurationObservation;

export interface DetectedStop {
  coordinate: Coordinate;
  radiusMeters: number;
  arrivedAtMs: number;
  /** Null while the device is still there. */
  departedAtMs: number | null;
  /** The times of the `user_presence` markers within the stop. */
  userPresenceTimes?: number[];
}

export interface ClosedStop extends DetectedStop {
  departedAtMs: number;
}

/** iOS reports an invalid fix with a negative accuracy. */
export function isValidPoint(point: LocationPoint): boolean {
  const accuracyMeters = point.accuracyMeters ?? 0;
  const hasValidAccuracy = Number.isFinite(accuracyMeters) && accuracyMeters >= 0;
  return Number.isFinite(point.recordedAtMs) && hasValidAccuracy && isValidCoordinate(point);
}
