import { createSerialQueue } from '../async/serialQueue';
import type { JournalDatabase } from '../database/journalDatabase';
import { runInTransaction } from '../database/runInTransaction';
import type { TrackingMode } from '../database/tables/settings';
import { getSettings } from '../settings/settings';
import type { Clock } from '../time/clock';
import { CURRENT_POINT_TIMEOUT_MS } from './currentPoint';
import { findLastPointMs } from './lastPoint';
import type { LocationTracker } from './locationTracker';
import { hasLocationAccess, type LocationPermission, type Permissions } from './permissions';
import { runExclusively, type RecordingContext } from './recordingContext';
import { findCurrentPeriod, hasConfiguration } from './recordingPeriods';
import { recordCoverage, recordPoints, refreshStops } from './recordPoints';
import { resetDetection } from './resetDetection';

export interface RecordingServices {
  database: Pick<JournalDatabase, 'db'>;
  clock: Clock;
  locationTracker: LocationTracker;
  permissions: Permissions;
}

type RecordingCoverage = 'background' | 'foreground' | 'off';

const enqueueSync = createSerialQueue();

function getCoverage(mode: TrackingMode, permission: LocationPermission): RecordingCoverage {
  if (mode === 'off' || !hasLocationAccess(permission) || !permission.areServicesEnabled) {
    return 'off';
  }
  // Approximate fixes do not reveal a departure, so silence would prove nothing.
  return permission.access === 'always' && permission.isPrecise ? 'background' : 'foreground';
}

/** Ends background coverage at the last point, because the OS does not say when it ended. */
async function recordLostCoverage(
  context: RecordingContext,
  coverage: RecordingCoverage,
): Promise<void> {
  const period = await findCurrentPeriod(context.db);
  if (period?.coverage !== 'background') return recordCoverage(context, coverage);
  const lastPointMs = await findLastPointMs(context.db, period.startedAtMs);
  return recordCoverage(
    context,
    coverage,
    lastPointMs === null ? period.startedAtMs : lastPointMs + 1,
  );
}

async function applyMode(services: RecordingServices): Promise<RecordingCoverage> {
  const { database, clock, locationTracker, permissions } = services;
  const context = { db: database.db, clock };
  const settings = await getSettings(context.db);
  const mode = settings.onboarded ? settings.tracking_mode : 'off';
  const permission = await permissions.getLocationPermission();
  const coverage = getCoverage(mode, permission);

  if (mode === 'off') {
    await locationTracker.stopUpdates();
    await recordCoverage(context, 'off');
    return coverage;
  }

  await locationTracker.recordQueuedEvents();
  const configuration = { coverage, stopMinutes: settings.stop_minutes };
  if (coverage !== 'background') {
    await recordLostCoverage(context, coverage);
  } else if (!hasConfiguration(await findCurrentPeriod(context.db), configuration)) {
    await recordCoverage(context, coverage);
  }

  try {
    if (permission.access === 'always') await locationTracker.startBackgroundUpdates(mode);
    else if (permission.access === 'whileUsing') await locationTracker.startForegroundUpdates(mode);
    else await locationTracker.stopUpdates();
  } catch (error) {
    await recordLostCoverage(context, 'foreground');
    throw error;
  }
  return coverage;
}

/**
 * Makes the phone's location sources and the detector follow the settings and the permission,
 * and then records a fresh fix. Call it on each foreground and after either of them changes.
 * Unless something changed, detection waits for the fix: the silence before it would otherwise open
 * a stop at a position that the phone only passed.
 */
export async function syncRecording(services: RecordingServices): Promise<void> {
  const coverage = await enqueueSync(() => applyMode(services));
  if (coverage === 'off') return;
  const point = await services.locationTracker.getCurrentPoint(CURRENT_POINT_TIMEOUT_MS);
  const context = { db: services.database.db, clock: services.clock };
  await (point === null ? refreshStops(context) : recordPoints(context, [point]));
}

/** Discards everything that recording holds about the journal that was replaced or deleted. */
export function restartRecording(services: RecordingServices): Promise<void> {
  const { database, clock, locationTracker } = services;
  return enqueueSync(async () => {
    await locationTracker.stopUpdates();
    await runExclusively(() =>
      runInTransaction(database.db, (trx) => resetDetection({ db: trx, clock })),
    );
    await applyMode(services);
  });
}
