import { getDistanceMeters } from '../geo/coordinate';
import { SECOND_MS } from '../time/durations';
import type { TrackPoint } from './trackPoint';

const MIN_STEP_METERS = 12;
const MIN_SPIKE_METERS = 80;
/** Turning back at this speed, in metres per second, is a positioning error. */
const MIN_SPIKE_SPEED = 30;
const MAX_SPIKE_POINT_COUNT = 3;
/** Above the ground speed of an airliner, in metres per second. */
const IMPOSSIBLE_SPEED = 400;

function getSpeed(from: TrackPoint, to: TrackPoint): number {
  const seconds = Math.max(1, Math.abs(to.timeMs - from.timeMs) / SECOND_MS);
  return getDistanceMeters(from, to) / seconds;
}

/** Counts the points from `startIndex` that jump away from `origin` before the track returns. */
function countSpikePoints(origin: TrackPoint, points: TrackPoint[], startIndex: number): number {
  const candidates = points.slice(startIndex, startIndex + MAX_SPIKE_POINT_COUNT + 1);
  const [first] = candidates;
  if (first === undefined) return 0;

  let last = first;
  for (const [count, next] of candidates.entries()) {
    if (count === 0) continue;
    const detourMeters = Math.min(getDistanceMeters(origin, first), getDistanceMeters(last, next));
    const isReturn = detourMeters > Math.max(MIN_SPIKE_METERS, 2 * getDistanceMeters(origin, next));
    if (isReturn && Math.max(getSpeed(origin, first), getSpeed(last, next)) > MIN_SPIKE_SPEED) {
      return count;
    }
    last = next;
  }
  return 0;
}

/** An outlier at the end of a track has one neighbour, so only its speed can identify it. */
function isEndOutlier(end?: TrackPoint, neighbour?: TrackPoint, inner?: TrackPoint): boolean {
  if (end === undefined || neighbour === undefined || end.isStop) return false;
  const isNeighbourConfirmed =
    neighbour.isStop || (inner !== undefined && getSpeed(neighbour, inner) <= IMPOSSIBLE_SPEED);
  return isNeighbourConfirmed && getSpeed(end, neighbour) > IMPOSSIBLE_SPEED;
}

/** Removes outlier spikes, and jitter within the accuracy of a point. `track` is in time order. */
export function cleanTrack(track: TrackPoint[]): TrackPoint[] {
  const points = track.slice(
    isEndOutlier(track[0], track[1], track[2]) ? 1 : 0,
    isEndOutlier(track.at(-1), track.at(-2), track.at(-3)) ? -1 : track.length,
  );

  const keptPoints: TrackPoint[] = [];
  let previous: TrackPoint | undefined;
  for (let index = 0, point = points[0]; point !== undefined; point = points[++index]) {
    if (previous !== undefined && !point.isStop) {
      const stepMeters = getDistanceMeters(previous, point);
      if (stepMeters < Math.max(MIN_STEP_METERS, point.accuracyMeters)) continue;
      const spikeCount =
        stepMeters > MIN_SPIKE_METERS ? countSpikePoints(previous, points, index) : 0;
      if (spikeCount > 0) {
        index += spikeCount - 1;
        continue;
      }
    }
    keptPoints.push(point);
    previous = point;
  }
  return keptPoints;
}
