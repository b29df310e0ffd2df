import { runInTransaction } from '../database/runInTransaction';
import type { Coverage, LocationPoint } from '../detection/observation';
import { getSettings } from '../settings/settings';
import type { LocationEvent } from './locationTracker';
import { runExclusively, type RecordingContext } from './recordingContext';
import { startPeriod } from './recordingPeriods';
import { prepareDetection } from './resetDetection';
import { runDetection } from './runDetection';
import { storeEvents } from './storeEvents';

/**
 * Commits the writes of `store`, and then updates the stops in a second transaction. A failure of
 * detection therefore loses no input, and the next call detects from it.
 */
export function storeAndDetect<Result>(
  context: RecordingContext,
  store: (transactionContext: RecordingContext) => Promise<Result>,
): Promise<Result> {
  return runExclusively(async () => {
    const result = await runInTransaction(context.db, async (trx) => {
      const transactionContext = { db: trx, clock: context.clock };
      await prepareDetection(transactionContext);
      return store(transactionContext);
    });
    await runDetection(context);
    return result;
  });
}

/** Stores events in any order, also repeated ones, and updates the stops. Off discards them. */
export function recordLocationEvents(
  context: RecordingContext,
  events: readonly LocationEvent[],
): Promise<void> {
  return storeAndDetect(context, async (transactionContext) => {
    const { tracking_mode: mode } = await getSettings(transactionContext.db);
    if (mode !== 'off') await storeEvents(transactionContext, events, mode);
  });
}

export function recordPoints(
  context: RecordingContext,
  points: readonly LocationPoint[],
): Promise<void> {
  return recordLocationEvents(
    context,
    points.map((point) => ({ ...point, kind: 'point' })),
  );
}

/** Records how points are collected from `sinceMs` on, with the current stop threshold. */
export function recordCoverage(
  context: RecordingContext,
  coverage: Exclude<Coverage, 'import'>,
  sinceMs = context.clock.getNowMs(),
): Promise<void> {
  return storeAndDetect(context, async ({ db }) => {
    const { stop_minutes: stopMinutes } = await getSettings(db);
    await startPeriod(db, { startedAtMs: sinceMs, coverage, stopMinutes });
  });
}

/** Applies the passing of time: silence opens a stop, and 12 hours of it close one. */
export function refreshStops(context: RecordingContext): Promise<void> {
  return storeAndDetect(context, async () => undefined);
}
