import {
  createPhoto,
  createPhotoServices,
  PAST_MONTH,
  planLibrary,
  type PhotoServices,
} from '../../../../test/support/photoImport';
import { TEST_DAY, TEST_NOW_MS } from '../../../../test/support/testJournal';
import { updateSettings } from '../../settings/settings';
import { scanPhotos } from './scanPhotos';

const EVERYTHING = { fromDay: null, toDay: TEST_DAY };
const TOKYO = { latitude: 35.68, longitude: 139.77 };

function getJob({ db }: PhotoServices) {
  return db.selectFrom('import_jobs').selectAll().executeTakeFirstOrThrow();
}

test.each([{ fromDay: '2026-04-03', toDay: TEST_DAY }, EVERYTHING])(
  'a range from $fromDay is locked without Plus, before any prompt',
  async (range) => {
    const services = createPhotoServices([createPhoto(0)]);
    const requestAccess = jest.spyOn(services.photoLibrary, 'requestAccess');

    expect(await scanPhotos(services, range)).toEqual({ kind: 'locked' });
    expect(requestAccess).not.toHaveBeenCalled();
  },
);

test('denied access is reported', async () => {
  const services = createPhotoServices([createPhoto(0)]);
  services.photoLibrary.setAccess('denied');

  expect(await scanPhotos(services, PAST_MONTH)).toEqual({ kind: 'denied' });
});

test('limited access scans only the selected photos', async () => {
  const services = createPhotoServices([createPhoto(0), createPhoto(1)]);
  services.photoLibrary.setAccess('limited', 1);

  expect(await scanPhotos(services, PAST_MONTH)).toMatchObject({
    isAccessLimited: true,
    scan: { photos: [{ id: createPhoto(1).id }] },
  });
});

test('photos without a usable location are skipped and counted', async () => {
  const services = createPhotoServices([
    createPhoto(0),
    createPhoto(1, { coordinate: null }),
    createPhoto(2, { coordinate: { latitude: 0, longitude: 0 } }),
    createPhoto(3, { coordinate: { latitude: NaN, longitude: 8 } }),
  ]);

  const { scan } = await planLibrary(services);

  expect(scan).toMatchObject({ photos: [{ id: createPhoto(0).id }], withoutLocationCount: 3 });
});

test('photos with capture time 0 or a future time are skipped and counted', async () => {
  const services = createPhotoServices([
    createPhoto(0),
    createPhoto(1, { takenAtMs: 0 }),
    createPhoto(2, { takenAtMs: TEST_NOW_MS + 1 }),
  ]);
  await updateSettings(services.db, { plus_owned: 1 });

  const { scan } = await planLibrary(services, EVERYTHING);

  expect(scan).toMatchObject({ photos: [{ id: createPhoto(0).id }], withoutDateCount: 2 });
});

test('a refusal to read locations is reported as withheld locations', async () => {
  const services = createPhotoServices([createPhoto(0)]);
  services.photoLibrary.setLocationsWithheld(true);

  expect(await scanPhotos(services, PAST_MONTH)).toMatchObject({ kind: 'locationsWithheld' });
});

test('a library with every location redacted is reported as withheld locations', async () => {
  const services = createPhotoServices([createPhoto(0, { coordinate: null })]);

  expect(await scanPhotos(services, PAST_MONTH)).toMatchObject({ kind: 'locationsWithheld' });
});

test('the range applies to the local day of each photo', async () => {
  const takenAtMs = Date.parse('2026-04-03T16:00:00Z');
  const services = createPhotoServices([
    createPhoto(0, { id: 'porto', takenAtMs }),
    createPhoto(0, { id: 'tokyo', takenAtMs, coordinate: TOKYO }),
  ]);

  const { scan } = await planLibrary(services);

  expect(scan.photos).toMatchObject([{ id: 'tokyo', day: '2026-04-04' }]);
});

test('every page is read', async () => {
  const services = createPhotoServices(
    Array.from({ length: 450 }, (_, index) => createPhoto(index)),
  );

  expect((await planLibrary(services)).scan.photos).toHaveLength(450);
});

test('pages that repeat and reorder photos give each photo once, in time order', async () => {
  const services = createPhotoServices([]);
  const createAsset = (minute: number) => ({ ...createPhoto(minute), uri: 'ph://photo' });
  jest
    .spyOn(services.photoLibrary, 'listPhotos')
    .mockResolvedValueOnce({ assets: [0, 2].map(createAsset), totalCount: 3, nextCursor: '2' })
    .mockResolvedValueOnce({ assets: [2, 1].map(createAsset), totalCount: 3, nextCursor: null });

  const { scan } = await planLibrary(services);

  expect(scan.photos.map((photo) => photo.id)).toEqual(
    [0, 1, 2].map((minute) => createPhoto(minute).id),
  );
});

test('a finished scan leaves its job ready', async () => {
  const services = createPhotoServices([createPhoto(0), createPhoto(1)]);

  await scanPhotos(services, PAST_MONTH);

  expect(await getJob(services)).toMatchObject({ state: 'ready', photos_found: 2 });
});

test('an aborted scan leaves its job cancelled', async () => {
  const services = createPhotoServices([createPhoto(0)]);

  await expect(scanPhotos(services, PAST_MONTH, { signal: AbortSignal.abort() })).rejects.toThrow();

  expect(await getJob(services)).toMatchObject({ state: 'cancelled' });
});

test('a library error leaves the job failed', async () => {
  const services = createPhotoServices([]);
  jest.spyOn(services.photoLibrary, 'listPhotos').mockRejectedValue(new Error('Invalid cursor.'));

  await expect(scanPhotos(services, PAST_MONTH)).rejects.toThrow('Invalid cursor.');

  expect(await getJob(services)).toMatchObject({ state: 'failed' });
});
