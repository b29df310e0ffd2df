import { getDistanceMeters } from '../geo/coordinate';
import { MINUTE_MS } from '../time/durations';
import { addPosition, extendStay, getCentroidDistanceMeters, hasStayed } from './cluster';
import { takeSettledStops, type DetectorState } from './detectorState';
import {
  isValidPoint,
  type ClosedStop,
  type ConfigurationObservation,
  type LocationPoint,
  type MarkerObservation,
  type Observation,
} from './observation';
import {
  EXIT_RADIUS_METERS,
  MAX_ACCURACY_METERS,
  MAX_EXTENSION_GAP_MS,
  MAX_REJOIN_GAP_MS,
  STOP_RADIUS_METERS,
} from './thresholds';
import {
  acceptPoint,
  applySilence,
  clearExit,
  closeCluster,
  confirmExit,
  getPointDistanceMeters,
  resolveExit,
  settlePrevious,
} from './transitions';

/** The exit region is centred on any point of a stop, and a visit's coordinate is approximate. */
const MAX_MARKER_DISTANCE_METERS = 2 * EXIT_RADIUS_METERS;

/** An inaccurate point has no usable position, but it dates the departure if an exit follows. */
function observeInaccuratePoint(state: DetectorState, point: LocationPoint): void {
  if (state.unconfirmedExit !== null) state.inaccuratePointAfterExit ??= point;
  else if (state.cluster !== null) state.cluster.inaccuratePoint ??= point;
}

/** Whether `point` lies outside the stop by less than its own error, which exceeds the stop's size. */
function isAmbiguousExit({ cluster }: DetectorState, point: LocationPoint): boolean {
  const accuracyMeters = point.accuracyMeters ?? 0;
  if (cluster === null || accuracyMeters <= STOP_RADIUS_METERS || !hasStayed(cluster)) return false;
  const excessMeters = getCentroidDistanceMeters(cluster, point) - EXIT_RADIUS_METERS;
  return excessMeters > 0 && excessMeters <= accuracyMeters;
}

function observePoint(state: DetectorState, point: LocationPoint): void {
  if (!isValidPoint(point)) return;
  if (state.lastPointMs !== null && point.recordedAtMs <= state.lastPointMs) return;
  state.lastPointMs = point.recordedAtMs;
  if ((point.accuracyMeters ?? 0) > MAX_ACCURACY_METERS || isAmbiguousExit(state, point)) {
    observeInaccuratePoint(state, point);
    return;
  }

  resolveExit(state, point);
  const { cluster } = state;
  if (cluster !== null && getPointDistanceMeters(cluster, point) > EXIT_RADIUS_METERS) {
    state.unconfirmedExit = point;
  } else {
    acceptPoint(state, point);
  }
}

/** Unlike a point, a presence marker needs no confirmation. */
function observePresence(state: DetectorState, marker: MarkerObservation): void {
  const point = { ...marker, accuracyMeters: null };
  resolveExit(state, point);
  const cluster = acceptPoint(state, point);
  if (marker.kind === 'visit_arrival') cluster.visitArrivalMs ??= marker.recordedAtMs;
  else cluster.userPresenceTimes.push(marker.recordedAtMs);
}

function observeDeparture(state: DetectorState, marker: MarkerObservation): void {
  const { recordedAtMs } = marker;
  // The OS reports a departure late, so the first point of the trip can precede it.
  const { unconfirmedExit } = state;
  if (unconfirmedExit && getDistanceMeters(unconfirmedExit, marker) <= EXIT_RADIUS_METERS) {
    confirmExit(state);
  }
  const { cluster } = state;
  if (cluster === null || state.coverage !== 'background') return;
  if (getCentroidDistanceMeters(cluster, marker) > MAX_MARKER_DISTANCE_METERS) return;
  if (recordedAtMs - cluster.lastMs > MAX_EXTENSION_GAP_MS) return;
  if (cluster.exit?.kind === 'visit_departure') return;

  if (marker.kind === 'region_exit') {
    cluster.exit ??= { kind: 'region_exit', recordedAtMs };
  } else {
    // A single point long before the reported departure is an outlier during the visit.
    const exitMs = state.unconfirmedExit?.recordedAtMs ?? recordedAtMs;
    if (recordedAtMs - exitMs > MAX_REJOIN_GAP_MS) clearExit(state);
    // The silence before the departure counts for the visit's coordinate, not for the last fix.
    if (getCentroidDistanceMeters(cluster, marker) <= EXIT_RADIUS_METERS) {
      addPosition(cluster, { ...marker, accuracyMeters: null }, cluster.lastMs);
    }
    extendStay(cluster, Math.min(recordedAtMs, state.unconfirmedExit?.recordedAtMs ?? Infinity));
    cluster.exit = { kind: 'visit_departure', recordedAtMs };
  }
}

function observeConfiguration(state: DetectorState, change: ConfigurationObservation): void {
  if (change.coverage !== state.coverage) {
    confirmExit(state);
    const { cluster } = state;
    if (cluster && !applySilence(state, cluster, change.recordedAtMs)) closeCluster(state);
  }
  state.coverage = change.coverage;
  state.stopMinutes = change.stopMinutes;
  // A higher threshold applies from the next cluster, so that it never removes the current stop.
  if (state.cluster !== null) {
    const minDurationMs = change.stopMinutes * MINUTE_MS;
    state.cluster.minDurationMs = Math.min(state.cluster.minDurationMs, minDurationMs);
  }
}

/** Advances `state` by one observation. Observations must be in ascending time order. */
export function applyObservation(state: DetectorState, observation: Observation): void {
  switch (observation.kind) {
    case 'point':
      return observePoint(state, observation);
    case 'configuration':
      return observeConfiguration(state, observation);
    case 'visit_arrival':
    case 'user_presence':
      return observePresence(state, observation);
    case 'visit_departure':
    case 'region_exit':
      return observeDeparture(state, observation);
  }
}

/** Ends the input and returns every remaining stop, the last one closed at its last evidence. */
export function finishDetection(state: DetectorState): ClosedStop[] {
  confirmExit(state);
  closeCluster(state);
  settlePrevious(state);
  return takeSettledStops(state);
}
