import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { COORDINATE_B } from '../../../test/support/factories';
import { createPhoto, listEntryRows } from '../../../test/support/photoImport';
import { pressButton } from '../../../test/support/pressButton';
import { createTestServices, renderApp } from '../../../test/support/renderApp';

const PHOTOS = [
  createPhoto(0),
  createPhoto(10),
  createPhoto(90, { coordinate: COORDINATE_B, artwork: 'dog' }),
];

async function openScreen(photos = PHOTOS) {
  const services = await createTestServices();
  services.photoLibrary.setPhotos(photos);
  await renderApp(services, '/import/photos');
  return services;
}

async function startImport() {
  await pressButton('Find photos');
  await pressButton('Import 3 photos');
}

test('the preview states the skipped photos and the size', async () => {
  await openScreen([...PHOTOS, createPhoto(20, { coordinate: null })]);

  await pressButton('Find photos');

  expect(await screen.findByText('1 without a location is skipped.')).toBeVisible();
  expect(screen.getByText(/^3 May · about [\d.]+ MB$/)).toBeVisible();
});

test('changing the range discards the preview', async () => {
  await openScreen();
  await pressButton('Find photos');
  await screen.findByText('3 photos → 2 stops');

  await fireEvent.press(screen.getByRole('radio', { name: 'Past month' }));

  expect(await screen.findByRole('button', { name: 'Find photos' })).toBeVisible();
});

test('buying Plus for a locked range scans it', async () => {
  await openScreen([createPhoto(0, { takenAtMs: Date.parse('2019-07-01T12:00:00Z') })]);
  await fireEvent.press(await screen.findByRole('radio', { name: 'Everything, needs Plus' }));

  await pressButton('Unlock with Plus');
  await pressButton(/^Buy Plus ·/);

  expect(await screen.findByText('1 photo → 1 stop')).toBeVisible();
});

test('denied access leads to the settings of the phone', async () => {
  const { photoLibrary, permissions } = await openScreen();
  photoLibrary.setAccess('denied');
  const openAppSettings = jest.spyOn(permissions, 'openAppSettings');

  await pressButton('Find photos');
  await pressButton('Open Settings');

  expect(openAppSettings).toHaveBeenCalled();
});

test('adding photos to a limited selection updates the preview', async () => {
  const { photoLibrary } = await openScreen();
  photoLibrary.setAccess('limited', 1);
  await pressButton('Find photos');
  await screen.findByText('1 photo → 1 stop');

  await pressButton('Add photos');

  expect(await screen.findByText('3 photos → 2 stops')).toBeVisible();
});

test('withheld locations are explained instead of reporting no photos', async () => {
  const { photoLibrary } = await openScreen();
  photoLibrary.setLocationsWithheld(true);

  await pressButton('Find photos');

  expect(await screen.findByText(/Allow full access to photos in Settings/)).toBeVisible();
});

test('an empty range says so', async () => {
  await openScreen([]);

  await pressButton('Find photos');

  expect(await screen.findByText('No photos for these dates')).toBeVisible();
});

test('a failed scan can be retried', async () => {
  const { photoLibrary } = await openScreen();
  jest.spyOn(photoLibrary, 'listPhotos').mockRejectedValueOnce(new Error('Invalid cursor.'));

  await pressButton('Find photos');
  await pressButton('Try again');

  expect(await screen.findByText('3 photos → 2 stops')).toBeVisible();
});

test('low storage warns before anything is imported', async () => {
  const { fileStore, db } = await openScreen();
  fileStore.setFreeBytes(150_000_000);

  await startImport();

  expect(await screen.findByText('This phone is low on space')).toBeOnTheScreen();
  expect(await listEntryRows(db)).toEqual([]);
});

test('the switch defers the lookups of the imported places', async () => {
  const { db } = await openScreen();
  await pressButton('Find photos');

  await fireEvent.press(await screen.findByLabelText('Look up only when opened'));
  await pressButton('Import 3 photos');

  await screen.findByText('Import complete');
  expect(await db.selectFrom('places').select('is_lookup_deferred').distinct().execute()).toEqual([
    { is_lookup_deferred: 1 },
  ]);
});

/** Starts an import whose first photo is not copied until the returned function is called. */
async function startPausedImport() {
  const { imageProcessor } = await openScreen();
  const { createJpeg } = imageProcessor;
  const copyStart = Promise.withResolvers<undefined>();
  const createJpegSpy = jest
    .spyOn(imageProcessor, 'createJpeg')
    .mockImplementationOnce((uri, options) =>
      copyStart.promise.then(() => createJpeg(uri, options)),
    );
  await startImport();
  await waitFor(() => expect(createJpegSpy).toHaveBeenCalled());

  return () => copyStart.resolve(undefined);
}

async function cancelAfterFirstPhoto() {
  const resumeCopying = await startPausedImport();
  await pressButton('Cancel import');
  resumeCopying();
}

test('going back during an import asks first', async () => {
  await startPausedImport();

  await pressButton('Back');

  expect(await screen.findByText('Stop importing?')).toBeOnTheScreen();
});

test('a cancelled import reports what it added', async () => {
  await cancelAfterFirstPhoto();

  expect(await screen.findByText(/^Added 1 photo and 1 stop so far/)).toBeVisible();
});

test('a cancelled import can be continued', async () => {
  await cancelAfterFirstPhoto();

  await pressButton('Import the rest');

  expect(await screen.findByText('Added 3 photos and 2 stops to your journal.')).toBeVisible();
});

test('photos that could not be copied can be retried', async () => {
  const { imageProcessor } = await openScreen();
  imageProcessor.setFailureCondition((uri) => uri.endsWith('dog.jpg'));
  await startImport();
  await screen.findByText('1 photo could not be copied');
  imageProcessor.setFailureCondition(() => false);

  await pressButton('Try again');

  expect(await screen.findByText('Added 3 photos and 2 stops to your journal.')).toBeVisible();
});

test('an import that could copy no photo does not report success', async () => {
  const { imageProcessor } = await openScreen();
  imageProcessor.setFailureCondition(() => true);

  await startImport();

  expect(
    await screen.findByRole('heading', { name: '3 photos could not be copied' }),
  ).toBeVisible();
});
