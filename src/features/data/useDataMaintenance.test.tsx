import { waitFor } from '@testing-library/react-native';
import { insertStopRow } from '../../../test/support/factories';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { TEST_NOW_MS } from '../../../test/support/testJournal';
import { createStagingPath } from '../../core/storage/journalReplacement';
import { createExportDirectoryPath } from '../../core/storage/temporaryExports';
import { DAY_MS } from '../../core/time/durations';

test.each([
  ['an expired export', createExportDirectoryPath(TEST_NOW_MS - 2 * DAY_MS)],
  ['an interrupted restore', createStagingPath()],
  ['a replaced journal', 'journal/replacement/discarded/1'],
])('a launch deletes %s', async (_, directory) => {
  const services = await createTestServices();
  await services.fileStore.writeText(`${directory}/file`, 'content');

  await renderApp(services, '/settings');

  await waitFor(async () => expect(await services.fileStore.exists(directory)).toBe(false));
});

test('a launch schedules the backup reminder', async () => {
  const services = await createTestServices();
  await insertStopRow(services.db);

  await renderApp(services, '/settings');

  await waitFor(() => expect(services.notifier.listScheduledNotifications()).toHaveLength(1));
});
