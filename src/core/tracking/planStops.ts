import type { DetectedStop } from '../detection/observation';
import { EXIT_RADIUS_METERS, MIN_STOP_DURATION_MS } from '../detection/thresholds';
import { getDistanceMeters, type Coordinate } from '../geo/coordinate';
import type { TimeInterval } from '../time/days';

/** Time that belongs to the user: a stop that detection may not change, or an exclusion. */
export interface ReservedInterval extends TimeInterval {
  /** Null for an exclusion, which applies at any position. */
  coordinate: Coordinate | null;
  isImported: boolean;
}

/** A stored stop that detection created and may change. */
interface AutomaticStop extends TimeInterval {
  coordinate: Coordinate;
}

export interface PlannedStop<Stored> {
  detected: DetectedStop;
  /** The stored stops that it replaces. The first keeps its identifier. */
  storedStops: Stored[];
}

/** The interval of an open stop ends at Infinity. */
export function toInterval(stop: Pick<DetectedStop, 'arrivedAtMs' | 'departedAtMs'>): TimeInterval {
  return { startMs: stop.arrivedAtMs, endMs: stop.departedAtMs ?? Infinity };
}

/** Negative when the intervals are disjoint. */
function getOverlapMs(first: TimeInterval, second: TimeInterval): number {
  return Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs);
}

export function isAtSamePosition(first: Coordinate, second: Coordinate): boolean {
  return getDistanceMeters(first, second) <= EXIT_RADIUS_METERS;
}

/** Whether the user has already created, edited or deleted the stop that `detected` describes. */
function isClaimedBy(detected: DetectedStop, reserved: ReservedInterval): boolean {
  if (reserved.isImported) return false;
  const { userPresenceTimes = [] } = detected;
  if (userPresenceTimes.some((atMs) => atMs >= reserved.startMs && atMs <= reserved.endMs)) {
    return true;
  }
  if (reserved.coordinate && !isAtSamePosition(reserved.coordinate, detected.coordinate)) {
    return false;
  }
  const interval = toInterval(detected);
  const minOverlapMs = Math.min(
    MIN_STOP_DURATION_MS,
    reserved.endMs - reserved.startMs,
    interval.endMs - interval.startMs,
  );
  return getOverlapMs(interval, reserved) >= minOverlapMs;
}

/** Returns the parts of `detected` outside `reservedIntervals`, which are sorted by start. */
function subtractIntervals(
  detected: DetectedStop,
  reservedIntervals: TimeInterval[],
): DetectedStop[] {
  const interval = toInterval(detected);
  const overlapping = reservedIntervals.filter(
    ({ startMs, endMs }) => startMs < interval.endMs && endMs > interval.startMs,
  );
  if (overlapping.length === 0) return [detected];

  const parts: TimeInterval[] = [];
  let startMs = interval.startMs;
  for (const reserved of overlapping) {
    parts.push({ startMs, endMs: reserved.startMs });
    startMs = Math.max(startMs, reserved.endMs);
  }
  parts.push({ startMs, endMs: interval.endMs });
  return parts
    .filter(
      (part) => part.startMs < part.endMs && part.endMs - part.startMs >= MIN_STOP_DURATION_MS,
    )
    .map((part) => ({
      ...detected,
      arrivedAtMs: part.startMs,
      departedAtMs: part.endMs === Infinity ? null : part.endMs,
    }));
}

/** Returns an overlapping planned stop, by preference at its position. */
function findSuccessor<Plan extends { detected: DetectedStop }>(
  stored: AutomaticStop,
  plans: Plan[],
): Plan | undefined {
  const overlapping = plans
    .map((plan) => ({ plan, overlapMs: getOverlapMs(toInterval(plan.detected), stored) }))
    .filter(({ overlapMs }) => overlapMs >= 0);
  const match =
    overlapping.find(({ plan }) => isAtSamePosition(plan.detected.coordinate, stored.coordinate)) ??
    overlapping.find(({ overlapMs }) => overlapMs > 0);
  return match?.plan;
}

/** Decides which stops to store, and which stored stops each of them replaces. */
export function planStops<Stored extends AutomaticStop>(
  detectedStops: DetectedStop[],
  storedStops: Stored[],
  reservedIntervals: ReservedInterval[],
): { plannedStops: PlannedStop<Stored>[]; retractedStops: Stored[] } {
  const sortedIntervals = [...reservedIntervals].sort(
    (first, second) => first.startMs - second.startMs,
  );
  const plans = detectedStops.flatMap((whole) => {
    const isClaimed = sortedIntervals.some((reserved) => isClaimedBy(whole, reserved));
    return subtractIntervals(whole, sortedIntervals).map((detected) => ({
      detected,
      isClaimed,
      storedStops: [] as Stored[],
    }));
  });

  const retractedStops: Stored[] = [];
  for (const stored of storedStops) {
    (findSuccessor(stored, plans)?.storedStops ?? retractedStops).push(stored);
  }
  const plannedStops = plans.filter((plan) => !plan.isClaimed || plan.storedStops.length > 0);
  return { plannedStops, retractedStops };
}
