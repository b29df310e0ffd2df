import { createSerialQueue } from '../async/serialQueue';
import type { Db } from '../database/database';
import type { Clock } from '../time/clock';
import { MINUTE_MS } from '../time/durations';

/** Fixes carry satellite or network time, which can be ahead of the phone's clock. */
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export interface RecordingContext {
  db: Db;
  clock: Clock;
}

/** Returns the latest time that is not in the future. */
export function getMaxEventTimeMs(clock: Clock): number {
  return clock.getNowMs() + MAX_CLOCK_SKEW_MS;
}

const enqueueDetection = createSerialQueue();

/** Serializes changes of the detector's input and state. Background tasks can overlap. */
export function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
  return enqueueDetection(operation);
}
