import { screen } from '@testing-library/react-native';
import { insertEntryRow } from '../../../test/support/factories';
import { pressButton } from '../../../test/support/pressButton';
import { createTestServices, renderApp } from '../../../test/support/renderApp';

async function createServicesWithMedia() {
  const services = await createTestServices();
  await insertEntryRow(services.db, { type: 'photo', size_bytes: 880_000_000 });
  await insertEntryRow(services.db, { type: 'video', size_bytes: 370_000_000 });
  return services;
}

test('storage is shown by kind', async () => {
  await renderApp(await createServicesWithMedia(), '/settings');

  expect(await screen.findByText('Photos 880 MB')).toBeVisible();
  expect(screen.getByText('Recordings 370 MB')).toBeVisible();
});

test('a failed measurement can be retried', async () => {
  const services = await createServicesWithMedia();
  jest.spyOn(services.fileStore, 'getSizeBytes').mockRejectedValueOnce(new Error('EIO'));
  await renderApp(services, '/settings');

  await pressButton(/Storage used.*Try again/);

  expect(await screen.findByText('Photos 880 MB')).toBeVisible();
});
