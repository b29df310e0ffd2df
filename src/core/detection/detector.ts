import { getDistanceMeters } from '../geo/coordinate';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import {
  addPosition,
  createCluster,
  extendStay,
  getCentroidDistanceMeters,
  mergeClusters,
  toCoordinate,
  type Cluster,
} from './cluster';
import { toStop } from './clusterStop';
import { estimateDepartureMs, REGION_EXIT_DELAY_MS } from './departure';
import {
  isValidPoint,
  type ClosedStop,
  type ConfigurationObservation,
  type Coverage,
  type DetectedStop,
  type LocationPoint,
  type MarkerObservation,
  type Observation,
} from './observation';
import {
  EXIT_RADIUS_METERS,
  MAX_ACCURACY_METERS,
  MAX_EXTENSION_GAP_MS,
  MAX_UNRECORDED_GAP_MS,
  STOP_RADIUS_METERS,
  STOP_TIMEOUT_MS,
} from './thresholds';

/** A return to a stop within this time continues it. */
const MAX_REJOIN_GAP_MS = 5 * MINUTE_MS;
/** A faster exit from a stop is a jump of the fix until another point confirms it. */
const MAX_EXIT_METERS_PER_SECOND = 70;

/** Plain JSON of bounded size. The functions of this file change it in place. */
export interface DetectorState {
  coverage: Coverage;
  stopMinutes: number;
  lastPointMs: number | null;
  /** The last stop, while a return can still continue it. */
  previous: Cluster | null;
  cluster: Cluster | null;
  /** A point outside `cluster`. It is an outlier if the next point is inside again. */
  unconfirmedExit: LocationPoint | null;
  /** Stops that no later observation can change. `takeSettledStops` empties it. */
  settledStops: ClosedStop[];
}

export function createDetectorState(coverage: Coverage, stopMinutes: number): DetectorState {
  return {
    coverage,
    stopMinutes,
    lastPointMs: null,
    previous: null,
    cluster: null,
    unconfirmedExit: null,
    settledStops: [],
  };
}

function isSilenceEvidence({ coverage }: DetectorState): boolean {
  return coverage === 'background' || coverage === 'import';
}

function settlePrevious(state: DetectorState): void {
  const stop = state.previous && toStop(state.previous);
  if (stop) state.settledStops.push(stop);
  state.previous = null;
}

function closeCluster(state: DetectorState): void {
  const { cluster } = state;
  state.cluster = null;
  if (cluster === null || toStop(cluster) === null) return;
  settlePrevious(state);
  state.previous = cluster;
}

function openCluster(state: DetectorState, point: LocationPoint): Cluster {
  const { previous } = state;
  if (previous !== null && point.recordedAtMs - previous.lastMs > MAX_REJOIN_GAP_MS) {
    settlePrevious(state);
  }
  state.cluster = createCluster(point, point.recordedAtMs, state.stopMinutes * MINUTE_MS);
  return state.cluster;
}

/** Continues the previous stop if the device is back inside it. */
function rejoinPrevious(state: DetectorState): void {
  const { previous, cluster } = state;
  if (previous === null || cluster === null) return;
  if (cluster.lastMs - cluster.firstMs < MINUTE_MS) return;
  const centroid = toCoordinate(cluster, cluster.centroid);
  if (getCentroidDistanceMeters(previous, centroid) > STOP_RADIUS_METERS) return;
  mergeClusters(previous, cluster);
  state.cluster = previous;
  state.previous = null;
}

/** Returns the longest gap across which evidence `distanceMeters` away relates to `cluster`. */
function getMaxGapMs(state: DetectorState, cluster: Cluster, distanceMeters: number): number {
  if (!isSilenceEvidence(state)) {
    return cluster.userPresenceMs === null ? MAX_UNRECORDED_GAP_MS : STOP_TIMEOUT_MS;
  }
  if (cluster.exit?.kind === 'visit_departure') return MAX_REJOIN_GAP_MS;
  const canExtend = distanceMeters <= STOP_RADIUS_METERS || cluster.exit !== null;
  return state.coverage === 'background' && canExtend ? MAX_EXTENSION_GAP_MS : STOP_TIMEOUT_MS;
}

/** Adds `point` to the cluster if it belongs to it, and otherwise starts a cluster at it. */
function acceptPoint(state: DetectorState, point: LocationPoint): Cluster {
  const { cluster } = state;
  if (cluster === null) return openCluster(state, point);

  const distanceMeters = getCentroidDistanceMeters(cluster, point);
  const isLinked =
    point.recordedAtMs - cluster.lastMs <= getMaxGapMs(state, cluster, distanceMeters);
  const isInside = distanceMeters <= EXIT_RADIUS_METERS;
  if (isLinked && (isInside || isSilenceEvidence(state))) {
    if (distanceMeters <= STOP_RADIUS_METERS) cluster.exit = null;
    extendStay(cluster, estimateDepartureMs(cluster, point));
  }
  if (isLinked && isInside) addPosition(cluster, point, point.recordedAtMs);
  rejoinPrevious(state);
  if (isLinked && isInside) return state.cluster ?? cluster;

  closeCluster(state);
  return openCluster(state, point);
}

function confirmExit(state: DetectorState): void {
  const { unconfirmedExit } = state;
  state.unconfirmedExit = null;
  if (unconfirmedExit !== null) acceptPoint(state, unconfirmedExit);
}

/** Decides by the evidence that follows it whether the unconfirmed exit was an outlier. */
function resolveExit(state: DetectorState, next: LocationPoint): void {
  const { cluster, unconfirmedExit } = state;
  if (cluster === null || unconfirmedExit === null) return;
  const distanceMeters = getCentroidDistanceMeters(cluster, next);
  const isOutlier =
    distanceMeters <= EXIT_RADIUS_METERS &&
    distanceMeters < getDistanceMeters(unconfirmedExit, next) &&
    cluster.exit === null;
  if (isOutlier) state.unconfirmedExit = null;
  else confirmExit(state);
}

function observePoint(state: DetectorState, point: LocationPoint): void {
  if (!isValidPoint(point)) return;
  if (state.lastPointMs !== null && point.recordedAtMs <= state.lastPointMs) return;
  state.lastPointMs = point.recordedAtMs;
  if ((point.accuracyMeters ?? 0) > MAX_ACCURACY_METERS) return;

  resolveExit(state, point);
  const { cluster } = state;
  if (cluster !== null && getCentroidDistanceMeters(cluster, point) > EXIT_RADIUS_METERS) {
    state.unconfirmedExit = point;
  } else {
    acceptPoint(state, point);
  }
}

function observeMarker(state: DetectorState, marker: MarkerObservation): void {
  const { kind, recordedAtMs } = marker;
  const point = { ...marker, accuracyMeters: null };
  if (kind === 'visit_arrival' || kind === 'user_presence') {
    resolveExit(state, point);
    const cluster = acceptPoint(state, point);
    if (kind === 'visit_arrival') cluster.visitArrivalMs ??= recordedAtMs;
    else cluster.userPresenceMs ??= recordedAtMs;
    return;
  }

  // The OS reports a departure late, so the first point of the trip can precede it.
  const { unconfirmedExit } = state;
  if (unconfirmedExit && getDistanceMeters(unconfirmedExit, marker) <= EXIT_RADIUS_METERS) {
    confirmExit(state);
  }
  const { cluster } = state;
  if (cluster === null || state.coverage !== 'background') return;
  if (getCentroidDistanceMeters(cluster, marker) > 2 * EXIT_RADIUS_METERS) return;
  if (recordedAtMs - cluster.lastMs > MAX_EXTENSION_GAP_MS) return;
  if (cluster.exit?.kind === 'visit_departure') return;

  if (kind === 'region_exit') {
    cluster.exit ??= { kind, recordedAtMs };
  } else {
    extendStay(cluster, Math.min(recordedAtMs, state.unconfirmedExit?.recordedAtMs ?? Infinity));
    cluster.exit = { kind, recordedAtMs };
  }
}

/** Applies the absence of observations until `atMs`. Returns whether the device is still there. */
function observeSilence(state: DetectorState, cluster: Cluster, atMs: number): boolean {
  const { exit } = cluster;
  if (exit !== null) {
    if (exit.kind === 'region_exit') extendStay(cluster, exit.recordedAtMs - REGION_EXIT_DELAY_MS);
    return false;
  }
  if (atMs - cluster.lastMs > getMaxGapMs(state, cluster, Infinity)) return false;
  if (state.coverage === 'background') extendStay(cluster, atMs);
  return true;
}

function observeConfiguration(state: DetectorState, change: ConfigurationObservation): void {
  if (change.coverage !== state.coverage) {
    confirmExit(state);
    const { cluster } = state;
    if (cluster && !observeSilence(state, cluster, change.recordedAtMs)) closeCluster(state);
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
export function observe(state: DetectorState, observation: Observation): void {
  if (observation.kind === 'point') observePoint(state, observation);
  else if (observation.kind === 'configuration') observeConfiguration(state, observation);
  else observeMarker(state, observation);
}

export function takeSettledStops(state: DetectorState): ClosedStop[] {
  return state.settledStops.splice(0);
}

/** Ends the input and returns every remaining stop, the last one closed at its last evidence. */
export function finishDetection(state: DetectorState): ClosedStop[] {
  confirmExit(state);
  closeCluster(state);
  settlePrevious(state);
  return takeSettledStops(state);
}

function isPlausibleExit({ cluster, unconfirmedExit }: DetectorState): boolean {
  if (cluster === null || unconfirmedExit === null) return false;
  const gapSeconds = (unconfirmedExit.recordedAtMs - cluster.lastMs) / SECOND_MS;
  const distanceMeters = getCentroidDistanceMeters(cluster, unconfirmedExit);
  return distanceMeters <= gapSeconds * MAX_EXIT_METERS_PER_SECOND;
}

/**
 * Returns the unsettled stops as they appear at `nowMs`, without changing `state`. Later
 * observations can move, extend or retract them.
 */
export function listProvisionalStops(state: DetectorState, nowMs: number): DetectedStop[] {
  const copy = JSON.parse(JSON.stringify(state)) as DetectorState;
  if (isPlausibleExit(copy)) confirmExit(copy);
  copy.unconfirmedExit = null;

  const isPresent = copy.cluster !== null && observeSilence(copy, copy.cluster, nowMs);
  rejoinPrevious(copy);
  const { cluster } = copy;
  const isTracked = copy.coverage !== 'off' || cluster?.userPresenceMs !== null;
  const openStop = cluster && isPresent && isTracked ? toStop(cluster) : null;
  if (openStop === null) return finishDetection(copy);

  copy.cluster = null;
  return [...finishDetection(copy), { ...openStop, departedAtMs: null }];
}

/** Returns the earliest time at which a stop that is not settled in `state` can begin. */
export function getUnsettledStartMs(state: DetectorState): number | null {
  return (state.previous ?? state.cluster)?.firstMs ?? null;
}
