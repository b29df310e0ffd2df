import { createTestJournal, TEST_NOW_MS } from '../../../test/support/testJournal';
import { HOUR_MS } from '../time/durations';
import { createExportDirectoryPath, deleteExpiredExports } from './temporaryExports';

test.each([
  { ageHours: 23, isKept: true },
  { ageHours: 24, isKept: false },
  { ageHours: -48, isKept: false },
])('an export aged $ageHours hours is kept: $isKept', async ({ ageHours, isKept }) => {
  const { fileStore } = createTestJournal();
  const path = `${createExportDirectoryPath(TEST_NOW_MS - ageHours * HOUR_MS)}/journal.gpx`;
  await fileStore.writeText(path, '<gpx/>');

  await deleteExpiredExports(fileStore, TEST_NOW_MS);

  expect(await fileStore.exists(path)).toBe(isKept);
});
