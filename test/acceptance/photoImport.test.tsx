import { fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS } from '../../src/core/time/durations';
import { COORDINATE_B } from '../support/factories';
import { createPhoto, listPhotoMinutesByStop } from '../support/photoImport';
import { createTestServices, renderApp } from '../support/renderApp';
import { TEST_NOW_MS } from '../support/testJournal';

test('acceptance 7: a free user finds a start 6 months back locked, and imports stops within 30 days', async () => {
  const services = await createTestServices();
  services.photoLibrary.setPhotos([
    createPhoto(0, { id: 'old', takenAtMs: TEST_NOW_MS - 180 * DAY_MS }),
    createPhoto(0),
    createPhoto(10),
    createPhoto(90, { coordinate: COORDINATE_B }),
  ]);
  await renderApp(services, '/import/photos');

  await fireEvent.press(await screen.findByRole('button', { name: 'From 4 Apr 2026' }));
  for (let monthIndex = 0; monthIndex < 5; monthIndex++) {
    await fireEvent.press(await screen.findByRole('button', { name: 'Previous month' }));
  }
  await fireEvent.press(screen.getByLabelText(/ 4 November 2025/));
  await fireEvent.press(screen.getByRole('button', { name: 'Use these dates' }));

  expect(await screen.findByRole('button', { name: 'From 4 Nov 2025, needs Plus' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Find photos' })).toBeNull();

  await fireEvent.press(screen.getByRole('button', { name: 'Use the past month' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Find photos' }));
  expect(await screen.findByText('3 photos → 2 stops')).toBeVisible();
  await fireEvent.press(screen.getByRole('button', { name: 'Import 3 photos' }));

  expect(await screen.findByText('Added 3 photos and 2 stops to your journal.')).toBeVisible();
  expect(await listPhotoMinutesByStop(services.db)).toEqual([[0, 10], [90]]);
});
