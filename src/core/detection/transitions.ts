import { getDistanceMeters } from '../geo/coordinate';
import { MINUTE_MS } from '../time/durations';
import {
  addPosition,
  createCluster,
  extendStay,
  getCentroidDistanceMeters,
  getDistanceAfterStayMeters,
  hasStayed,
  isConfirmedByUser,
  isReported,
  mergeClusters,
  refinesLastPosition,
  toCoordinate,
  type Cluster,
} from './cluster';
import { toStop } from './clusterStop';
import { estimateDepartureMs, REGION_EXIT_DELAY_MS } from './departure';
import type { DetectorState } from './detectorState';
import type { LocationPoint } from './observation';
import { isJump, isOutlierCluster } from './outlierCluster';
import {
  EXIT_RADIUS_METERS,
  MAX_EXTENSION_GAP_MS,
  MAX_REJOIN_GAP_MS,
  MAX_UNRECORDED_GAP_MS,
  STOP_RADIUS_METERS,
  STOP_TIMEOUT_MS,
} from './thresholds';
import { isWalk } from './travelTime';

const LONG_SILENCE_MS = 30 * MINUTE_MS;
/** A shorter cluster beside the previous stop is the walk away from it, and not a return. */
const MIN_RETURN_DURATION_MS = MINUTE_MS;

/** The duration of a reported stop that timed out with no later evidence. */
const ASSUMED_STOP_DURATION_MS = 15 * MINUTE_MS;
/** The OS averages a visit's coordinate over many fixes, so it is better than one such fix. */
const COARSE_ACCURACY_METERS = 50;

function isSilenceEvidence({ coverage }: DetectorState): boolean {
  return coverage === 'background' || coverage === 'import';
}

export function settlePrevious(state: DetectorState): void {
  const stop = state.previous && toStop(state.previous);
  if (stop) state.settledStops.push(stop);
  state.previous = null;
}

export function closeCluster(state: DetectorState): void {
  const { cluster } = state;
  state.cluster = null;
  state.directExit = null;
  if (cluster === null || toStop(cluster) === null) return;
  settlePrevious(state);
  state.previous = cluster;
}

function canRejoin(previous: Cluster | null, returnMs: number): previous is Cluster {
  return previous !== null && returnMs - previous.lastMs <= MAX_REJOIN_GAP_MS;
}

function reopenPrevious(state: DetectorState): void {
  state.cluster = state.previous;
  state.previous = null;
  state.directExit = null;
}

function openCluster(state: DetectorState, point: LocationPoint): Cluster {
  if (state.directExit === null && !canRejoin(state.previous, point.recordedAtMs)) {
    settlePrevious(state);
  }
  state.cluster = createCluster(point, state.stopMinutes * MINUTE_MS);
  return state.cluster;
}

/** Continues the previous stop if the device is back inside it. */
export function rejoinPrevious(state: DetectorState): void {
  const { previous, cluster } = state;
  if (cluster === null || !canRejoin(previous, cluster.firstMs)) return;
  if (cluster.lastMs - cluster.firstMs < MIN_RETURN_DURATION_MS) return;
  const centroid = toCoordinate(cluster, cluster.centroid);
  if (getCentroidDistanceMeters(previous, centroid) > STOP_RADIUS_METERS) return;
  mergeClusters(previous, cluster);
  reopenPrevious(state);
}

/** Returns the longest gap across which evidence `distanceMeters` away relates to `cluster`. */
function getMaxGapMs(state: DetectorState, cluster: Cluster, distanceMeters: number): number {
  if (!isSilenceEvidence(state)) {
    return isConfirmedByUser(cluster) ? STOP_TIMEOUT_MS : MAX_UNRECORDED_GAP_MS;
  }
  if (cluster.exit?.kind === 'visit_departure') return MAX_REJOIN_GAP_MS;
  const canExtend = distanceMeters <= STOP_RADIUS_METERS || cluster.exit !== null;
  return state.coverage === 'background' && canExtend ? MAX_EXTENSION_GAP_MS : STOP_TIMEOUT_MS;
}

/** A long silent stay weighs on the centroid before the point that ends it is compared. */
export function getPointDistanceMeters(cluster: Cluster, point: LocationPoint): number {
  const distanceMeters = getCentroidDistanceMeters(cluster, point);
  if (point.recordedAtMs - cluster.lastMs < LONG_SILENCE_MS) return distanceMeters;
  return Math.min(distanceMeters, getDistanceAfterStayMeters(cluster, point, point.recordedAtMs));
}

function addPoint(cluster: Cluster, point: LocationPoint, distanceMeters: number): void {
  if (distanceMeters <= STOP_RADIUS_METERS) cluster.exit = null;
  cluster.inaccuratePoint = null;
  const departureMs = estimateDepartureMs(cluster, point);
  // The silence counts for the better fix, so that a poor first fix does not place the stop.
  if (
    departureMs - cluster.lastMs >= cluster.minDurationMs &&
    refinesLastPosition(cluster, point)
  ) {
    addPosition(cluster, point, cluster.lastMs);
  }
  extendStay(cluster, departureMs);
  const isCoarse = (point.accuracyMeters ?? 0) > COARSE_ACCURACY_METERS;
  if (isCoarse && cluster.visitArrivalMs !== null) extendStay(cluster, point.recordedAtMs);
  else addPosition(cluster, point, point.recordedAtMs);
}

/** A reported stop often has a single point, so closing it there would leave it no duration. */
function applyTimeout(cluster: Cluster, atMs: number): void {
  const hasTimedOut = cluster.exit === null && atMs - cluster.lastMs > STOP_TIMEOUT_MS;
  if (hasTimedOut && isReported(cluster)) {
    extendStay(cluster, cluster.firstMs + ASSUMED_STOP_DURATION_MS);
  }
}

/** Replaces the cluster with the previous stop, which lasted until `untilMs`. */
function discardOutlierCluster(state: DetectorState, untilMs: number): void {
  reopenPrevious(state);
  if (state.cluster === null) return;
  state.cluster.exit = null;
  extendStay(state.cluster, untilMs);
}

/** Adds `point` to the cluster if it belongs to it, and otherwise starts a cluster at it. */
export function acceptPoint(state: DetectorState, point: LocationPoint): Cluster {
  const { cluster } = state;
  if (cluster === null) return openCluster(state, point);

  const distanceMeters = getPointDistanceMeters(cluster, point);
  const gapMs = point.recordedAtMs - cluster.lastMs;
  const isLinked = gapMs <= getMaxGapMs(state, cluster, distanceMeters);
  if (isLinked && distanceMeters <= EXIT_RADIUS_METERS) {
    addPoint(cluster, point, distanceMeters);
    rejoinPrevious(state);
    return state.cluster ?? cluster;
  }

  if (isLinked && isOutlierCluster(state, point)) {
    discardOutlierCluster(state, cluster.lastMs);
    return acceptPoint(state, point);
  }

  const directExit = { isJump: isJump(cluster, point) };
  if (!isLinked) applyTimeout(cluster, point.recordedAtMs);
  else if (isSilenceEvidence(state)) extendStay(cluster, estimateDepartureMs(cluster, point));
  rejoinPrevious(state);
  const exitedCluster = state.cluster;
  closeCluster(state);
  const isExitInferred =
    isLinked && state.coverage === 'background' && cluster.exit?.kind !== 'visit_departure';
  if (isExitInferred && state.previous === exitedCluster) state.directExit = directExit;
  return openCluster(state, point);
}

export function clearExit(state: DetectorState): void {
  state.unconfirmedExit = null;
  state.inaccuratePointAfterExit = null;
}

export function confirmExit(state: DetectorState): void {
  const { unconfirmedExit, inaccuratePointAfterExit } = state;
  if (unconfirmedExit === null) return;
  acceptPoint(state, unconfirmedExit).inaccuratePoint = inaccuratePointAfterExit;
  clearExit(state);
}

/** Whether `point` is the far end of a walk out and back, which resembles an outlier. */
function isTurningPoint(cluster: Cluster, point: LocationPoint, next: LocationPoint): boolean {
  return (
    !hasStayed(cluster) &&
    isWalk(getCentroidDistanceMeters(cluster, point), point.recordedAtMs - cluster.lastMs) &&
    isWalk(getDistanceMeters(point, next), next.recordedAtMs - point.recordedAtMs)
  );
}

/** Decides by the evidence that follows it whether the unconfirmed exit was an outlier. */
export function resolveExit(state: DetectorState, next: LocationPoint): void {
  const { cluster, unconfirmedExit } = state;
  if (cluster === null || unconfirmedExit === null) return;
  const distanceMeters = getCentroidDistanceMeters(cluster, next);
  const isOutlier =
    distanceMeters <= EXIT_RADIUS_METERS &&
    distanceMeters < getDistanceMeters(unconfirmedExit, next) &&
    cluster.exit === null &&
    !isTurningPoint(cluster, unconfirmedExit, next);
  if (isOutlier) clearExit(state);
  else confirmExit(state);
}

/** Applies the absence of observations until `atMs`. Returns whether the device is still there. */
export function applySilence(state: DetectorState, cluster: Cluster, atMs: number): boolean {
  const { exit } = cluster;
  if (exit !== null) {
    if (exit.kind === 'region_exit') extendStay(cluster, exit.recordedAtMs - REGION_EXIT_DELAY_MS);
    return false;
  }
  if (atMs - cluster.lastMs > getMaxGapMs(state, cluster, Infinity)) {
    applyTimeout(cluster, atMs);
    return false;
  }
  if (state.coverage === 'background') extendStay(cluster, atMs);
  return true;
}
