import { finishDetection, applyObservation } from './detector';
import { createDetectorState, takeSettledStops } from './detectorState';
import type { ClosedStop, LocationPoint } from './observation';

interface ImportDetector {
  /** Returns the stops that `point` completes. A point not later than the last one is ignored. */
  addPoint(point: LocationPoint): ClosedStop[];
  /** Returns the remaining stops. */
  finish(): ClosedStop[];
}

/** Detects the stops of an imported file. Its memory use is independent of the point count. */
export function createImportDetector(stopMinutes: number): ImportDetector {
  const state = createDetectorState('import', stopMinutes);
  return {
    addPoint(point) {
      applyObservation(state, { ...point, kind: 'point' });
      return takeSettledStops(state);
    },
    finish: () => finishDetection(state),
  };
}
