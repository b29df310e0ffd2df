import { screen } from '@testing-library/react-native';
import { insertEntryRow, insertStopRow } from '../../../test/support/factories';
import { pressButton } from '../../../test/support/pressButton';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { TEST_NOW_MS } from '../../../test/support/testJournal';
import { DAY_MS } from '../../core/time/durations';

let services: Awaited<ReturnType<typeof createTestServices>>;
beforeEach(async () => {
  services = await createTestServices();
});

test('the total time adds up every visit', async () => {
  const { place_id } = await insertStopRow(services.db, {
    arrivedAtMs: TEST_NOW_MS - 400 * DAY_MS,
  });
  await insertStopRow(services.db, { place_id });

  await renderApp(services, `/place/${place_id}`);

  expect(await screen.findByLabelText('2 h in total')).toBeOnTheScreen();
});

test('the first visit shows its date', async () => {
  const { place_id } = await insertStopRow(services.db, {
    arrivedAtMs: TEST_NOW_MS - 365 * DAY_MS,
  });
  await insertStopRow(services.db, { place_id });

  await renderApp(services, `/place/${place_id}`);

  expect((await screen.findByText('First visit')).parent).toHaveTextContent(
    'First visit4 May 2025',
  );
});

test('a visit opens Stop detail', async () => {
  const stop = await insertStopRow(services.db);
  await insertEntryRow(services.db, { stop_id: stop.id, text: 'Still warm.' });
  await renderApp(services, `/place/${stop.place_id}`);

  await pressButton('Today, 11:00, 1 h, 1 entry');

  expect(await screen.findByText('Still warm.')).toBeOnTheScreen();
});

test('a link to a deleted place says so', async () => {
  await renderApp(services, '/place/unknown');

  expect(await screen.findByText('This place is no longer in your journal')).toBeOnTheScreen();
});
