import { getDistanceMeters, type Coordinate } from '../geo/coordinate';
import { interpolateGreatCircle, simplifyPolyline } from '../geo/polyline';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import type { TrackPoint } from './trackPoint';

export interface RouteLine {
  coordinates: Coordinate[];
  /** True where nothing was recorded, so the real path is unknown. It is drawn dashed. */
  isGap: boolean;
}

export interface TrackMeasurement {
  lines: RouteLine[];
  distanceMeters: number;
  movingDurationMs: number;
}

export const MIN_GAP_MS = 10 * MINUTE_MS;
const MIN_GAP_METERS = 200;
/** In metres per second. A long step that is slower was mostly spent standing still. */
const MIN_MOVING_SPEED = 0.5;
const SIMPLIFICATION_TOLERANCE_METERS = 4;

function toCoordinate({ latitude, longitude }: Coordinate): Coordinate {
  return { latitude, longitude };
}

/** Measures a cleaned track and converts it to simplified lines, split at its gaps. */
export function measureTrack(track: TrackPoint[]): TrackMeasurement {
  const lines: RouteLine[] = [];
  let distanceMeters = 0;
  let movingDurationMs = 0;
  let recordedPoints: TrackPoint[] = [];

  function finishRecordedLine(): void {
    if (recordedPoints.length > 1) {
      const simplified = simplifyPolyline(recordedPoints, SIMPLIFICATION_TOLERANCE_METERS);
      lines.push({ coordinates: simplified.map(toCoordinate), isGap: false });
    }
    recordedPoints = [];
  }

  let previous: TrackPoint | undefined;
  for (const point of track) {
    if (previous !== undefined) {
      const stepMeters = getDistanceMeters(previous, point);
      const stepMs = Math.max(0, point.timeMs - previous.timeMs);
      const isLongStep = stepMs >= MIN_GAP_MS;
      distanceMeters += stepMeters;
      if (!isLongStep || stepMeters >= (stepMs / SECOND_MS) * MIN_MOVING_SPEED) {
        movingDurationMs += stepMs;
      }
      if ((isLongStep && stepMeters >= MIN_GAP_METERS) || (previous.isStop && point.isStop)) {
        finishRecordedLine();
        const coordinates = interpolateGreatCircle(toCoordinate(previous), toCoordinate(point));
        lines.push({ coordinates, isGap: true });
      }
    }
    recordedPoints.push(point);
    previous = point;
  }
  finishRecordedLine();
  return { lines, distanceMeters, movingDurationMs };
}
