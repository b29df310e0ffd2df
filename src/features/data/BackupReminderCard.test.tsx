import { screen, waitFor } from '@testing-library/react-native';
import { insertStopRow } from '../../../test/support/factories';
import { pressButton } from '../../../test/support/pressButton';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { TEST_NOW_MS } from '../../../test/support/testJournal';
import { DAY_MS } from '../../core/time/durations';

async function openLogWithUnsavedStop() {
  const services = await createTestServices();
  await insertStopRow(services.db, { created_at: TEST_NOW_MS - 30 * DAY_MS });
  await renderApp(services);
  await screen.findByText('Time for a backup');
}

test('the reminder opens the backup screen', async () => {
  await openLogWithUnsavedStop();

  await pressButton('Export backup');

  expect(await screen.findByRole('button', { name: 'Create backup' })).toBeVisible();
});

test('the reminder can be dismissed', async () => {
  await openLogWithUnsavedStop();

  await pressButton('Not now');

  await waitFor(() => expect(screen.queryByText('Time for a backup')).toBeNull());
});
