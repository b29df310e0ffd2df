import { MINUTE_MS } from '../time/durations';
import {
  getLastCell,
  getOffsetDistanceMeters,
  isConfirmedByUser,
  toCoordinate,
  type Cell,
  type Cluster,
  type Offset,
} from './cluster';
import type { ClosedStop } from './observation';
import { STOP_RADIUS_METERS } from './thresholds';

/** Arrival and departure are taken from the points within this distance of the stop's position. */
const CORE_RADIUS_METERS = 25;
/** A longer time outside the core is part of the stop, and not a walk into or out of it. */
const MAX_WALK_MS = 5 * MINUTE_MS;
const MIN_RADIUS_METERS = 10;
/** The share of the time that the reported radius contains. */
const RADIUS_QUANTILE = 0.9;

function getWeightedQuantile(
  cluster: Cluster,
  quantile: number,
  getValue: (cell: Cell) => number,
): number {
  const cells = [...cluster.cells].sort((first, second) => getValue(first) - getValue(second));
  let remainingMs = cluster.weightMs * quantile;
  for (const cell of cells) {
    remainingMs -= cell.weightMs;
    if (remainingMs <= 0) return getValue(cell);
  }
  throw new Error(`quantile ${quantile} exceeds the weight of the cells.`);
}

/** The time-weighted median, which ignores the approach, the exit and drifting fixes. */
function getMedianOffset(cluster: Cluster): Offset {
  return {
    eastMeters: getWeightedQuantile(cluster, 0.5, (cell) => cell.eastMeters),
    northMeters: getWeightedQuantile(cluster, 0.5, (cell) => cell.northMeters),
  };
}

/** Returns the interval of the cluster without the walk into it and out of it. */
function getCoreInterval(cluster: Cluster, median: Offset): { startMs: number; endMs: number } {
  let startMs = cluster.firstMs + MAX_WALK_MS;
  let endMs = cluster.lastMs - MAX_WALK_MS;
  for (const cell of cluster.cells) {
    if (getOffsetDistanceMeters(cell, median) > CORE_RADIUS_METERS) continue;
    startMs = Math.min(startMs, cell.firstMs);
    endMs = Math.max(endMs, cell.lastMs);
  }
  return {
    startMs: Math.min(startMs, cluster.visitArrivalMs ?? startMs, ...cluster.userPresenceTimes),
    endMs: Math.max(endMs, ...cluster.userPresenceTimes),
  };
}

function isPassThrough(cluster: Cluster): boolean {
  const firstOffset = { eastMeters: 0, northMeters: 0 };
  return (
    cluster.lastMs - cluster.firstMs < 2 * cluster.minDurationMs &&
    getOffsetDistanceMeters(firstOffset, getLastCell(cluster)) > STOP_RADIUS_METERS
  );
}

/** Returns the stop that `cluster` represents, or null if the device only passed through it. */
export function toStop(cluster: Cluster): ClosedStop | null {
  const isConfirmed = isConfirmedByUser(cluster);
  if (!isConfirmed && cluster.lastMs - cluster.firstMs < cluster.minDurationMs) return null;

  const median = getMedianOffset(cluster);
  const core = getCoreInterval(cluster, median);
  const isCoreSufficient = core.endMs - core.startMs >= cluster.minDurationMs;
  if (!isCoreSufficient && !isConfirmed && isPassThrough(cluster)) return null;

  const radiusMeters = getWeightedQuantile(cluster, RADIUS_QUANTILE, (cell) =>
    getOffsetDistanceMeters(cell, median),
  );
  return {
    coordinate: toCoordinate(cluster, median),
    radiusMeters: Math.round(Math.max(MIN_RADIUS_METERS, radiusMeters)),
    arrivedAtMs: isCoreSufficient ? core.startMs : cluster.firstMs,
    departedAtMs: isCoreSufficient ? core.endMs : cluster.lastMs,
    userPresenceTimes: cluster.userPresenceTimes,
  };
}
