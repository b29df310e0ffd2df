import { SAMPLE_ARTWORK } from '../../../../dev/fakes/sampleArtwork';
import { COORDINATE_B, insertEntryRow, insertStopRow } from '../../../../test/support/factories';
import {
  createPhoto,
  createPhotoServices,
  getMinuteMs,
  importLibrary,
  listEntryRows,
  listPhotoMinutesByStop,
  listStopRows,
  planLibrary,
  type PhotoServices,
} from '../../../../test/support/photoImport';
import { createTestJournal, TEST_NOW_MS } from '../../../../test/support/testJournal';
import { MEDIA_DIRECTORY_NAME, toStorePath } from '../../files/paths';
import { deletePendingFiles } from '../../media/pendingFiles';
import { getMinuteOfDay } from '../../time/zonedTime';
import { recordPoints } from '../../tracking/recordPoints';
import { undoImport } from '../undoImport';
import { importPhotos } from './importPhotos';
import { planPhotoImport } from './planPhotoImport';

const OPTIONS = { isLookupDeferred: false };
const TWO_VISITS = [
  createPhoto(0),
  createPhoto(10),
  createPhoto(90, { coordinate: COORDINATE_B, artwork: 'dog' }),
];

function cancelAfterFirstPhoto(services: PhotoServices) {
  const controller = new AbortController();
  return importLibrary(services, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
}

async function listLookupDeferrals({ db }: PhotoServices) {
  const places = await db.selectFrom('places').select('is_lookup_deferred').execute();
  return places.map((place) => place.is_lookup_deferred);
}

function makeDogUnreadable({ imageProcessor }: PhotoServices) {
  imageProcessor.setFailureCondition((uri) => uri.endsWith('dog.jpg'));
}

test('a photo is copied into the journal as an entry that awaits labels', async () => {
  const services = createPhotoServices([createPhoto(0, { id: '17' })]);

  await importLibrary(services);

  expect(await listEntryRows(services.db)).toMatchObject([
    {
      type: 'photo',
      media_path: 'media/import-17.jpg',
      mime: 'image/jpeg',
      label_state: 'pending',
    },
  ]);
  expect(await services.fileStore.readText(toStorePath('media/import-17.jpg'))).toBe(
    SAMPLE_ARTWORK.town.svg,
  );
});

test('a copy is at most 1,600 px', async () => {
  const services = createPhotoServices([createPhoto(0)]);
  const createJpeg = jest.spyOn(services.imageProcessor, 'createJpeg');

  await importLibrary(services);

  expect(createJpeg.mock.calls[0]?.[1].maxEdgePixels).toBe(1600);
});

test('a photo taken at 11:01 in UTC+9 and imported in UTC is at 11:01 on its local day', async () => {
  const photo = createPhoto(0, {
    takenAtMs: Date.parse('2026-05-01T11:01:00+09:00'),
    coordinate: { latitude: 35.68, longitude: 139.77 },
  });
  const services = createPhotoServices([photo], createTestJournal({ timeZone: 'UTC' }));

  await importLibrary(services);

  const entry = await services.db.selectFrom('entries').selectAll().executeTakeFirstOrThrow();
  expect(entry).toMatchObject({ day: '2026-05-01', time_zone: 'Asia/Tokyo' });
  expect(getMinuteOfDay({ epochMs: entry.at, utcOffsetMinutes: entry.utc_offset_minutes })).toBe(
    11 * 60 + 1,
  );
});

test('the preview counts one lookup for several stops at one place', async () => {
  const services = createPhotoServices([0, 100, 200].map((minute) => createPhoto(minute)));

  expect(await planLibrary(services)).toMatchObject({ newStopCount: 3, lookupCount: 1 });
});

test.each([
  [false, [0, 0]],
  [true, [1, 1]],
])('isLookupDeferred %s applies to the imported places', async (isLookupDeferred, expected) => {
  const services = createPhotoServices(TWO_VISITS);

  await importLibrary(services, { isLookupDeferred });

  expect(await listLookupDeferrals(services)).toEqual(expected);
});

test('a cancel keeps the photos that are done', async () => {
  const services = createPhotoServices(TWO_VISITS);

  expect(await cancelAfterFirstPhoto(services)).toMatchObject({
    state: 'cancelled',
    photoCount: 1,
    stopCount: 1,
  });
});

test('importing again after a cancel gives the stops of an uninterrupted import', async () => {
  const services = createPhotoServices(TWO_VISITS);
  await cancelAfterFirstPhoto(services);

  await importLibrary(services);

  expect(await listPhotoMinutesByStop(services.db)).toEqual([[0, 10], [90]]);
});

test('importing again after a cancel counts and starts the lookups of both imports', async () => {
  const services = createPhotoServices(TWO_VISITS);
  await cancelAfterFirstPhoto(services);
  const plan = await planLibrary(services);

  await importPhotos(services, plan, OPTIONS);

  expect(plan.lookupCount).toBe(2);
  expect(await listLookupDeferrals(services)).toEqual([0, 0]);
});

test('a photo that cannot be copied is counted and leaves no empty stop', async () => {
  const services = createPhotoServices(TWO_VISITS);
  makeDogUnreadable(services);

  expect(await importLibrary(services)).toMatchObject({
    state: 'done',
    photoCount: 2,
    stopCount: 1,
    notCopiedCount: 1,
  });
});

test('a retry adds the photos that could not be copied to the same job', async () => {
  const services = createPhotoServices(TWO_VISITS);
  makeDogUnreadable(services);
  const plan = await planLibrary(services);
  const { jobId } = await importPhotos(services, plan, OPTIONS);
  services.imageProcessor.setFailureCondition(() => false);

  const result = await importPhotos(
    services,
    await planPhotoImport(services.db, plan.scan),
    OPTIONS,
  );

  expect(result).toMatchObject({ jobId, photoCount: 3, stopCount: 2, notCopiedCount: 0 });
});

test('an import fails before it fills the storage', async () => {
  const services = createPhotoServices(TWO_VISITS);
  services.fileStore.setFreeBytes(49_000_000);

  expect(await importLibrary(services)).toMatchObject({ state: 'failed', photoCount: 0 });
});

test('a location is stored while a photo is being copied', async () => {
  const services = createPhotoServices([createPhoto(0)]);
  const { createJpeg } = services.imageProcessor;
  jest.spyOn(services.imageProcessor, 'createJpeg').mockImplementationOnce(async (uri, options) => {
    await recordPoints(services, [
      { ...COORDINATE_B, recordedAtMs: TEST_NOW_MS, accuracyMeters: 10, source: 'lowpower' },
    ]);
    return createJpeg(uri, options);
  });

  expect(await importLibrary(services)).toMatchObject({ state: 'done', photoCount: 1 });
  expect(await services.db.selectFrom('points').select('recorded_at').execute()).toEqual([
    { recorded_at: TEST_NOW_MS },
  ]);
});

test('a stop that is recorded after the preview takes the photos at its position', async () => {
  const services = createPhotoServices([createPhoto(0), createPhoto(10)]);
  const plan = await planLibrary(services);
  await insertStopRow(services.db, { arrivedAtMs: getMinuteMs(5) });

  await importPhotos(services, plan, OPTIONS);

  expect(await listPhotoMinutesByStop(services.db)).toEqual([[0, 10]]);
});

test('a photo whose stop is deleted after the preview is filed without a stop', async () => {
  const services = createPhotoServices([createPhoto(10)]);
  await insertStopRow(services.db, { arrivedAtMs: getMinuteMs(0) });
  const plan = await planLibrary(services);
  await services.db.deleteFrom('stops').execute();

  await importPhotos(services, plan, OPTIONS);

  expect(await listEntryRows(services.db)).toMatchObject([{ stop_id: null }]);
});

test('undo removes the photos, their files and their stops', async () => {
  const services = createPhotoServices(TWO_VISITS);
  const { jobId } = await importLibrary(services);

  await undoImport(services.db, jobId);
  await deletePendingFiles(services);

  expect(await listEntryRows(services.db)).toEqual([]);
  expect(await listStopRows(services.db)).toEqual([]);
  expect(await services.fileStore.listDirectory(toStorePath(MEDIA_DIRECTORY_NAME))).toEqual([]);
});

test('undo keeps an entry that the user wrote at an imported stop', async () => {
  const services = createPhotoServices([createPhoto(0)]);
  const { jobId } = await importLibrary(services);
  const [stop] = await listStopRows(services.db);
  const entry = await insertEntryRow(services.db, { stop_id: stop?.id });

  await undoImport(services.db, jobId);

  expect(await listEntryRows(services.db)).toEqual([entry]);
});

test('photos can be imported again directly after an undo', async () => {
  const services = createPhotoServices(TWO_VISITS);
  await undoImport(services.db, (await importLibrary(services)).jobId);

  await importLibrary(services);
  await deletePendingFiles(services);

  expect(await services.fileStore.listDirectory(toStorePath(MEDIA_DIRECTORY_NAME))).toHaveLength(6);
});
