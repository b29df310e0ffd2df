import { createFakeClock } from '../../dev/fakes/fakeClock';
import { openNodeJournal } from '../../dev/node/nodeJournal';
import { createTemporaryDirectory } from '../../dev/node/temporaryDirectories';

/** Monday 4 May 2026, 13:00 in Lisbon. */
export const TEST_NOW_MS = Date.parse('2026-05-04T12:00:00Z');
export const TEST_DAY = '2026-05-04';
export const TEST_TIME_ZONE = 'Europe/Lisbon';

/** An empty journal in a temporary directory, with a fixed clock. */
export function createTestJournal({ nowMs = TEST_NOW_MS, timeZone = TEST_TIME_ZONE } = {}) {
  return openNodeJournal(createTemporaryDirectory(), createFakeClock({ nowMs, timeZone }));
}
