import type { Db } from '../../src/core/database/database';
import type { LocationPoint } from '../../src/core/detection/observation';
import { recordCoverage, recordPoints } from '../../src/core/tracking/recordPoints';
import type { FakeClock } from '../fakes/fakeClock';

/** One minute of fixes at 1 Hz. */
const DEFAULT_BATCH_SIZE = 60;

/**
 * Passes points in ascending time order through the app's recording code, with background
 * recording active. The clock follows the points and is left at the last one.
 */
export async function replayPoints(
  context: { db: Db; clock: FakeClock },
  points: readonly LocationPoint[],
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<void> {
  const [firstPoint] = points;
  if (firstPoint === undefined) return;
  context.clock.setNowMs(firstPoint.recordedAtMs);
  await recordCoverage(context, 'background', firstPoint.recordedAtMs);

  for (let index = 0; index < points.length; index += batchSize) {
    const batch = points.slice(index, index + batchSize);
    context.clock.setNowMs(Math.max(...batch.map((point) => point.recordedAtMs)));
    await recordPoints(context, batch);
  }
}
