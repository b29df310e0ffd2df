import { MIN_GAP_MS } from './measureTrack';
import type { TrackPoint } from './trackPoint';

/**
 * Keeps imported points only where the recording has a gap. Google rounds times to the minute, so
 * two sources of one journey would alternate between positions and multiply its distance.
 */
export function preferRecordedPoints(track: TrackPoint[]): TrackPoint[] {
  const keptPoints: TrackPoint[] = [];
  let importedPoints: TrackPoint[] = [];
  let lastRecorded: TrackPoint | undefined;
  for (const point of track) {
    if (point.isImported) {
      importedPoints.push(point);
      continue;
    }
    const isGap =
      lastRecorded === undefined ||
      (lastRecorded.isStop && point.isStop) ||
      point.timeMs - lastRecorded.timeMs >= MIN_GAP_MS;
    if (isGap) keptPoints.push(...importedPoints);
    keptPoints.push(point);
    importedPoints = [];
    lastRecorded = point;
  }
  return keptPoints.concat(importedPoints);
}
