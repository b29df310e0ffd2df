import type { DetectorState } from './detectorState';
import { clearExit, confirmExit } from './transitions';

/**
 * Removes the clusters and points of `state` that begin at or before `untilMs`. With
 * `keepsCluster`, the current cluster and its exit stay.
 */
export function discardEvidence(
  state: DetectorState,
  { untilMs, keepsCluster }: { untilMs: number; keepsCluster: boolean },
): void {
  const { previous, cluster, unconfirmedExit } = state;
  if (previous !== null && previous.firstMs <= untilMs) {
    state.previous = null;
    state.directExit = null;
  }
  if (keepsCluster || cluster === null || cluster.firstMs > untilMs) return;

  state.cluster = null;
  if (unconfirmedExit !== null && unconfirmedExit.recordedAtMs <= untilMs) clearExit(state);
  else confirmExit(state);
}
