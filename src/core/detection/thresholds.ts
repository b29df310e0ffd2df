import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';

/** Points within this distance of the centroid belong to a stop. */
export const STOP_RADIUS_METERS = 100;
/** A point beyond this distance from the centroid ends a stop. */
export const EXIT_RADIUS_METERS = 150;
export const MIN_STOP_DURATION_MS = 3 * MINUTE_MS;
/** A stop without evidence for this long closes at its last point. */
export const STOP_TIMEOUT_MS = 12 * HOUR_MS;
/** Evidence at the same position extends a timed-out stop across a gap of at most this length. */
export const MAX_EXTENSION_GAP_MS = 7 * DAY_MS;
/** Without background recording, a longer gap between points ends a stop. */
export const MAX_UNRECORDED_GAP_MS = 5 * MINUTE_MS;
/** A less accurate point cannot be part of a stop. It can only prove that the device left one. */
export const MAX_ACCURACY_METERS = 200;
/** A return to a stop within this time continues it. */
export const MAX_REJOIN_GAP_MS = 5 * MINUTE_MS;
