import type { TrackingMode } from '../database/tables/settings';
import { getSettings } from '../settings/settings';
import { DAY_MS } from '../time/durations';
import { findLastPointMs } from './lastPoint';
import { hasLocationAccess, type LocationPermission } from './permissions';
import type { RecordingContext } from './recordingContext';
import { findCurrentPeriod } from './recordingPeriods';

/** Opening the app requests a fix, so this much silence means that fixes do not arrive. */
const MAX_SILENCE_MS = DAY_MS;
/** Bounds the scan past imported points. */
const LAST_POINT_SEARCH_MS = 7 * DAY_MS;

/** `silent`: everything is allowed, yet no location arrives. */
export type RecordingProblem =
  'off' | 'servicesDisabled' | 'denied' | 'approximate' | 'whileUsing' | 'silent';

export interface RecordingStatus {
  mode: TrackingMode;
  permission: LocationPermission;
  /** The most severe reason why recording is impaired. */
  problem: RecordingProblem | null;
  /** Null when no point was recorded in the past week. */
  lastPointAtMs: number | null;
}

function findProblem(mode: TrackingMode, permission: LocationPermission): RecordingProblem | null {
  if (mode === 'off') return 'off';
  // iOS reports access as denied while the phone-wide switch is off.
  if (!permission.areServicesEnabled) return 'servicesDisabled';
  if (!hasLocationAccess(permission)) return 'denied';
  if (!permission.isPrecise) return 'approximate';
  return permission.access === 'whileUsing' ? 'whileUsing' : null;
}

export async function loadRecordingStatus(
  { db, clock }: RecordingContext,
  permission: LocationPermission,
): Promise<RecordingStatus> {
  const nowMs = clock.getNowMs();
  const { tracking_mode: mode } = await getSettings(db);
  const lastPointAtMs = await findLastPointMs(db, nowMs - LAST_POINT_SEARCH_MS);
  const periodStartMs = (await findCurrentPeriod(db))?.startedAtMs ?? nowMs;
  const isSilent = nowMs - Math.max(lastPointAtMs ?? 0, periodStartMs) > MAX_SILENCE_MS;
  const problem = findProblem(mode, permission) ?? (isSilent ? 'silent' : null);
  return { mode, permission, problem, lastPointAtMs };
}
