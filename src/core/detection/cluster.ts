import {
  getDistanceMeters,
  METERS_PER_DEGREE,
  offsetCoordinate,
  RADIANS_PER_DEGREE,
  wrapLongitude,
  type Coordinate,
} from '../geo/coordinate';
import { SECOND_MS } from '../time/durations';
import type { LocationPoint } from './observation';

/** Points are merged into cells, so that the size of a cluster is independent of its duration. */
const CELL_RADIUS_METERS = 10;
/** The weight of a point before the time spent at it is known. */
const INITIAL_WEIGHT_MS = SECOND_MS;
const MIN_REFINEMENT_FACTOR = 2;

/** Metres from the origin of a cluster. */
export interface Offset {
  eastMeters: number;
  northMeters: number;
}

export interface Cell extends Offset {
  /** The time spent in the cell. */
  weightMs: number;
  firstMs: number;
  lastMs: number;
}

/** Consecutive points around one position. It is plain JSON, because checkpoints store it. */
export interface Cluster {
  origin: Coordinate;
  /** Weighted by time, so that the approach does not pull it away from where the device stayed. */
  centroid: Offset;
  weightMs: number;
  cells: Cell[];
  /** The cell of the latest point. */
  lastCellIndex: number;
  firstMs: number;
  /** The latest time at which the device was in the cluster. */
  lastMs: number;
  lastAccuracyMeters: number | null;
  /** The first point after the latest position that was too inaccurate to be one. */
  inaccuratePoint: LocationPoint | null;
  /** The number of positions that were added to the cells. */
  pointCount: number;
  minDurationMs: number;
  /** The first `visit_arrival`. */
  visitArrivalMs: number | null;
  /** The times of `user_presence`. A cluster with one is a stop whatever its duration. */
  userPresenceTimes: number[];
  /** The event that announced the departure, until a point confirms or contradicts it. */
  exit: { kind: 'visit_departure' | 'region_exit'; recordedAtMs: number } | null;
}

export function createCluster(point: LocationPoint, minDurationMs: number): Cluster {
  const { latitude, longitude, recordedAtMs: atMs } = point;
  const offset = { eastMeters: 0, northMeters: 0 };
  return {
    origin: { latitude, longitude },
    centroid: offset,
    weightMs: INITIAL_WEIGHT_MS,
    cells: [{ ...offset, weightMs: INITIAL_WEIGHT_MS, firstMs: atMs, lastMs: atMs }],
    lastCellIndex: 0,
    firstMs: atMs,
    lastMs: atMs,
    lastAccuracyMeters: point.accuracyMeters,
    inaccuratePoint: null,
    pointCount: 1,
    minDurationMs,
    visitArrivalMs: null,
    userPresenceTimes: [],
    exit: null,
  };
}

export function getOffsetDistanceMeters(from: Offset, to: Offset): number {
  return Math.hypot(to.eastMeters - from.eastMeters, to.northMeters - from.northMeters);
}

export function toCoordinate(cluster: Cluster, offset: Offset): Coordinate {
  return offsetCoordinate(cluster.origin, offset);
}

function toOffset({ origin }: Cluster, { latitude, longitude }: Coordinate): Offset {
  const metersPerLongitude = METERS_PER_DEGREE * Math.cos(origin.latitude * RADIANS_PER_DEGREE);
  return {
    eastMeters: wrapLongitude(longitude - origin.longitude) * metersPerLongitude,
    northMeters: (latitude - origin.latitude) * METERS_PER_DEGREE,
  };
}

export function getCentroidDistanceMeters(cluster: Cluster, coordinate: Coordinate): number {
  return getDistanceMeters(toCoordinate(cluster, cluster.centroid), coordinate);
}

/** Like `getCentroidDistanceMeters`, if the device stayed at its latest position until `atMs`. */
export function getDistanceAfterStayMeters(
  cluster: Cluster,
  coordinate: Coordinate,
  atMs: number,
): number {
  const stayMs = Math.max(0, atMs - cluster.lastMs);
  const fraction = stayMs / (cluster.weightMs + stayMs);
  const centroid = moveTowards(cluster.centroid, getLastCell(cluster), fraction);
  return getDistanceMeters(toCoordinate(cluster, centroid), coordinate);
}

export function isConfirmedByUser(cluster: Cluster): boolean {
  return cluster.userPresenceTimes.length > 0;
}

/** Whether the OS or the user reported a stop here. */
export function isReported(cluster: Cluster): boolean {
  return cluster.visitArrivalMs !== null || isConfirmedByUser(cluster);
}

/** Whether the cluster is known to be a stay without counting the gap after it. */
export function hasStayed(cluster: Cluster): boolean {
  return isReported(cluster) || cluster.lastMs - cluster.firstMs >= cluster.minDurationMs;
}

export function getLastCell(cluster: Cluster): Cell {
  const cell = cluster.cells[cluster.lastCellIndex];
  if (cell === undefined) throw new Error(`lastCellIndex ${cluster.lastCellIndex} has no cell.`);
  return cell;
}

export function getLastPositionDistanceMeters(cluster: Cluster, coordinate: Coordinate): number {
  return getDistanceMeters(toCoordinate(cluster, getLastCell(cluster)), coordinate);
}

function moveTowards(from: Offset, to: Offset, fraction: number): Offset {
  return {
    eastMeters: from.eastMeters + (to.eastMeters - from.eastMeters) * fraction,
    northMeters: from.northMeters + (to.northMeters - from.northMeters) * fraction,
  };
}

/** Adds time spent at `offset` to the centroid and to the cell that contains it. */
function addToCell(cluster: Cluster, sample: Cell): void {
  cluster.weightMs += sample.weightMs;
  cluster.centroid = moveTowards(cluster.centroid, sample, sample.weightMs / cluster.weightMs);
  cluster.lastMs = Math.max(cluster.lastMs, sample.lastMs);

  const index = cluster.cells.findIndex(
    (cell) => getOffsetDistanceMeters(cell, sample) <= CELL_RADIUS_METERS,
  );
  const cell = cluster.cells[index];
  if (cell === undefined) {
    cluster.lastCellIndex = cluster.cells.push(sample) - 1;
    return;
  }
  cell.weightMs += sample.weightMs;
  cell.lastMs = Math.max(cell.lastMs, sample.lastMs);
  cluster.lastCellIndex = index;
}

export function addPosition(cluster: Cluster, point: LocationPoint, atMs: number): void {
  const offset = toOffset(cluster, point);
  addToCell(cluster, { ...offset, weightMs: INITIAL_WEIGHT_MS, firstMs: atMs, lastMs: atMs });
  cluster.pointCount += 1;
  cluster.lastAccuracyMeters = point.accuracyMeters;
  cluster.inaccuratePoint = null;
}

/** Whether `point` is a much better fix of the latest position, and not a movement from it. */
export function refinesLastPosition(cluster: Cluster, point: LocationPoint): boolean {
  const { lastAccuracyMeters } = cluster;
  if (lastAccuracyMeters === null || point.accuracyMeters === null) return false;
  const distanceMeters = getOffsetDistanceMeters(getLastCell(cluster), toOffset(cluster, point));
  return (
    point.accuracyMeters * MIN_REFINEMENT_FACTOR <= lastAccuracyMeters &&
    distanceMeters <= lastAccuracyMeters
  );
}

/** Records that the device stayed at its latest position until `untilMs`. */
export function extendStay(cluster: Cluster, untilMs: number): void {
  const durationMs = untilMs - cluster.lastMs;
  if (durationMs <= 0) return;
  const cell = getLastCell(cluster);
  cell.weightMs += durationMs;
  cell.lastMs = untilMs;
  cluster.weightMs += durationMs;
  cluster.centroid = moveTowards(cluster.centroid, cell, durationMs / cluster.weightMs);
  cluster.lastMs = untilMs;
}

/** Appends the later cluster `source` to `target`. */
export function mergeClusters(target: Cluster, source: Cluster): void {
  const cellsByLastTime = [...source.cells].sort((first, second) => first.lastMs - second.lastMs);
  for (const cell of cellsByLastTime) {
    addToCell(target, { ...cell, ...toOffset(target, toCoordinate(source, cell)) });
  }
  target.userPresenceTimes.push(...source.userPresenceTimes);
  target.pointCount += source.pointCount;
  target.exit = source.exit;
  target.lastAccuracyMeters = source.lastAccuracyMeters;
  target.inaccuratePoint = source.inaccuratePoint;
}
