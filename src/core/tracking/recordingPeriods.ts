import type { Db } from '../database/database';
import type { Coverage } from '../detection/observation';
import { invalidateCheckpoints } from './checkpoints';

interface RecordingPeriod {
  startedAtMs: number;
  coverage: Coverage;
  stopMinutes: number;
}

export function findCurrentPeriod(db: Db): Promise<RecordingPeriod | undefined> {
  return db
    .selectFrom('recording_periods')
    .select(['started_at as startedAtMs', 'coverage', 'stop_minutes as stopMinutes'])
    .orderBy('started_at', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function hasConfiguration(
  period: RecordingPeriod | undefined,
  { coverage, stopMinutes }: Omit<RecordingPeriod, 'startedAtMs'>,
): boolean {
  return period?.coverage === coverage && period.stopMinutes === stopMinutes;
}

/** Stores `period` unless its configuration is the current one. */
export async function startPeriod(db: Db, period: RecordingPeriod): Promise<void> {
  const current = await findCurrentPeriod(db);
  if (hasConfiguration(current, period)) return;

  const startedAtMs = Math.max(period.startedAtMs, current?.startedAtMs ?? -Infinity);
  const columns = { coverage: period.coverage, stop_minutes: period.stopMinutes };
  await db
    .insertInto('recording_periods')
    .values({ started_at: startedAtMs, ...columns })
    .onConflict((conflict) => conflict.column('started_at').doUpdateSet(columns))
    .execute();
  await invalidateCheckpoints(db, [startedAtMs]);
}
