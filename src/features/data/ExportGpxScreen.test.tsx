import { fireEvent, screen } from '@testing-library/react-native';
import { insertStopRow } from '../../../test/support/factories';
import { pressButton } from '../../../test/support/pressButton';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { TEST_NOW_MS } from '../../../test/support/testJournal';
import { DAY_MS } from '../../core/time/durations';

async function openWithStop(ageDays: number) {
  const services = await createTestServices();
  await insertStopRow(services.db, { arrivedAtMs: TEST_NOW_MS - ageDays * DAY_MS });
  await renderApp(services, '/export-gpx');
  return services;
}

test('a range without data says so', async () => {
  await openWithStop(400);

  await pressButton('Create GPX file');

  expect(await screen.findByText('Nothing recorded on these days')).toBeVisible();
});

test('a free user can export everything, back to the first recorded day', async () => {
  await openWithStop(400);

  await fireEvent.press(await screen.findByRole('radio', { name: 'Everything' }));
  await pressButton('Create GPX file');

  expect(await screen.findByText('journal-2025-03-30-to-2026-05-04.gpx')).toBeVisible();
});

test('a failed write is reported', async () => {
  const { fileStore } = await openWithStop(1);
  jest.spyOn(fileStore, 'openWriter').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Create GPX file');

  expect(await screen.findByText('The file could not be created')).toBeVisible();
});

test('a failed share is reported', async () => {
  const { shareSheet } = await openWithStop(1);
  jest.spyOn(shareSheet, 'shareFile').mockRejectedValue(new Error('in progress'));
  await pressButton('Create GPX file');

  await pressButton('Save or share');

  expect(await screen.findByText('The file could not be shared. Try again.')).toBeVisible();
});
