import type { FakePhoto } from '../../../../dev/fakes/samplePhotos';
import {
  createBackupBytes,
  createBackupServices,
  restoreBackupBytes,
} from '../../../../test/support/backups';
import { COORDINATE_A, COORDINATE_B } from '../../../../test/support/factories';
import {
  createPhoto,
  createPhotoServices,
  getMinuteMs,
  importLibrary,
  listEntryRows,
  planLibrary,
} from '../../../../test/support/photoImport';
import { offsetCoordinate } from '../../geo/coordinate';

/** Imports `importedPhotos`, and then replaces the library with `libraryPhotos`. */
async function replaceLibrary(importedPhotos: FakePhoto[], libraryPhotos: FakePhoto[]) {
  const services = createPhotoServices(importedPhotos);
  await importLibrary(services);
  services.photoLibrary.setPhotos(libraryPhotos);
  return services;
}

test('importing twice adds nothing', async () => {
  const photos = [createPhoto(0), createPhoto(90)];
  const services = await replaceLibrary(photos, photos);

  expect(await planLibrary(services)).toMatchObject({ photos: [], duplicateCount: 2 });
});

test('the same photos with other asset ids are duplicates after a restore on a new phone', async () => {
  const oldPhone = createBackupServices();
  await importLibrary(createPhotoServices([createPhoto(0), createPhoto(90)], oldPhone));
  const newPhone = createBackupServices();
  await restoreBackupBytes(newPhone, await createBackupBytes(oldPhone));
  const services = createPhotoServices(
    [createPhoto(0, { id: '1' }), createPhoto(90, { id: '2' })],
    newPhone,
  );

  expect(await planLibrary(services)).toMatchObject({ photos: [], duplicateCount: 2 });
});

test('a photo that lost its milliseconds and moved by rounding is a duplicate', async () => {
  const services = await replaceLibrary(
    [createPhoto(0, { takenAtMs: getMinuteMs(0) + 730 })],
    [createPhoto(0, { id: '1', coordinate: offsetCoordinate(COORDINATE_A, { eastMeters: 2 }) })],
  );

  expect(await planLibrary(services)).toMatchObject({ duplicateCount: 1 });
});

test('an iOS photo whose date was corrected is a duplicate', async () => {
  const services = await replaceLibrary(
    [createPhoto(0)],
    [createPhoto(0, { takenAtMs: getMinuteMs(120) })],
  );

  expect(await planLibrary(services)).toMatchObject({ duplicateCount: 1 });
});

test('a photo taken in the same second elsewhere is not a duplicate', async () => {
  const services = await replaceLibrary(
    [createPhoto(0)],
    [createPhoto(0, { id: '1', coordinate: COORDINATE_B })],
  );

  expect(await planLibrary(services)).toMatchObject({ duplicateCount: 0 });
});

test('the other photos of a partly imported burst are not duplicates', async () => {
  const burst = ['a', 'b', 'c'].map((id) => createPhoto(0, { id }));
  const services = await replaceLibrary(burst.slice(1, 2), burst);

  expect((await planLibrary(services)).photos).toMatchObject([{ id: 'a' }, { id: 'c' }]);
});

test('another photo with a reused Android id is imported under another file name', async () => {
  const services = await replaceLibrary(
    [createPhoto(0, { id: '17' })],
    [createPhoto(90, { id: '17' })],
  );

  await importLibrary(services);

  expect(await listEntryRows(services.db)).toMatchObject([
    { media_path: 'media/import-17.jpg' },
    { media_path: `media/import-17-${getMinuteMs(90)}.jpg` },
  ]);
});

test('an asset id cannot leave the media directory', async () => {
  const services = createPhotoServices([createPhoto(0, { id: '../A-1' })]);

  await importLibrary(services);

  expect(await listEntryRows(services.db)).toMatchObject([
    { media_path: 'media/import-_002e_002e_002fA-1.jpg' },
  ]);
});
