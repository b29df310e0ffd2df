import * as fc from 'fast-check';
import type { FakePhoto } from '../../../../dev/fakes/samplePhotos';
import { COORDINATE_A, COORDINATE_B, insertStopRow } from '../../../../test/support/factories';
import {
  createPhoto,
  createPhotoServices,
  getMinuteMs,
  importLibrary,
  listEntryRows,
  listPhotoMinutesByStop,
  listStopRows,
  planLibrary,
} from '../../../../test/support/photoImport';
import { offsetCoordinate } from '../../geo/coordinate';

function createPhotoNorthOfA(minute: number, northMeters: number) {
  return createPhoto(minute, { coordinate: offsetCoordinate(COORDINATE_A, { northMeters }) });
}

async function importIntoEmptyJournal(photos: FakePhoto[]) {
  const services = createPhotoServices(photos);
  await importLibrary(services);
  return services.db;
}

/** The journal has a stop at A from minute 100 to minute 130. */
async function importAroundStop(photos: FakePhoto[]) {
  const services = createPhotoServices(photos);
  await insertStopRow(services.db, {
    arrivedAtMs: getMinuteMs(100),
    departedAtMs: getMinuteMs(130),
  });
  await importLibrary(services);
  return services.db;
}

test('a gap of 60 minutes continues a stop, and a longer one starts another', async () => {
  const db = await importIntoEmptyJournal([0, 60, 120, 181].map((minute) => createPhoto(minute)));

  expect(await listPhotoMinutesByStop(db)).toEqual([[0, 60, 120], [181]]);
});

test('a photo within 200 m continues a stop, and a farther one starts another', async () => {
  const db = await importIntoEmptyJournal([
    createPhoto(0),
    createPhotoNorthOfA(1, 199),
    createPhotoNorthOfA(2, 201),
  ]);

  expect(await listPhotoMinutesByStop(db)).toEqual([[0, 1], [2]]);
});

test('a stop lasts from its first photo to its last', async () => {
  const db = await importIntoEmptyJournal([createPhoto(0), createPhoto(25)]);

  expect(await listStopRows(db)).toMatchObject([
    { source: 'import', arrived_at: getMinuteMs(0), departed_at: getMinuteMs(25) },
  ]);
});

test('photos on both sides of the antimeridian form one stop near longitude 180', async () => {
  const db = await importIntoEmptyJournal([
    createPhoto(0, { coordinate: { latitude: -16.8, longitude: 179.9995 } }),
    createPhoto(1, { coordinate: { latitude: -16.8, longitude: -179.9995 } }),
  ]);

  expect((await listStopRows(db)).map((stop) => Math.abs(stop.lon))).toEqual([expect.closeTo(180)]);
});

test('a photo taken during a stop at its position joins it', async () => {
  const db = await importAroundStop([createPhoto(110)]);

  expect(await listPhotoMinutesByStop(db)).toEqual([[110]]);
});

test('photos at the position of a stop shortly before and after it join it', async () => {
  const db = await importAroundStop([createPhoto(95), createPhoto(140)]);

  expect(await listPhotoMinutesByStop(db)).toEqual([[95, 140]]);
});

test('a return to the position of a stop after a visit elsewhere is another stop', async () => {
  const db = await importAroundStop([
    createPhoto(140, { coordinate: COORDINATE_B }),
    createPhoto(150),
  ]);

  expect(await listPhotoMinutesByStop(db)).toEqual([[], [140], [150]]);
});

test('a stop elsewhere splits the photos around it', async () => {
  const db = await importAroundStop(
    [90, 135].map((minute) => createPhoto(minute, { coordinate: COORDINATE_B })),
  );

  expect(await listPhotoMinutesByStop(db)).toEqual([[90], [], [135]]);
});

test('a photo taken elsewhere during a stop is filed without a stop', async () => {
  const db = await importAroundStop([createPhoto(110, { coordinate: COORDINATE_B })]);

  expect(await listEntryRows(db)).toMatchObject([{ stop_id: null }]);
});

test('a photo does not recreate a stop that the user removed', async () => {
  const services = createPhotoServices([createPhoto(10)]);
  await services.db
    .insertInto('detection_exclusions')
    .values({ started_at: getMinuteMs(0), ended_at: getMinuteMs(30), rejects_points: 1 })
    .execute();

  expect(await importLibrary(services)).toMatchObject({ photoCount: 1, stopCount: 0 });
});

test('for any photos, the import adds what the preview says and no stops overlap', async () => {
  const photoArbitrary = fc.tuple(fc.nat(40), fc.constantFrom(0, 150, 300, 2000));
  await fc.assert(
    fc.asyncProperty(fc.array(photoArbitrary, { minLength: 1, maxLength: 12 }), async (values) => {
      const services = createPhotoServices(
        values.map(([step, northMeters], index) => ({
          ...createPhotoNorthOfA(step * 5, northMeters),
          id: `photo-${index}`,
        })),
      );
      await insertStopRow(services.db, {
        arrivedAtMs: getMinuteMs(100),
        departedAtMs: getMinuteMs(130),
      });
      const plan = await planLibrary(services);

      const result = await importLibrary(services);

      expect(result).toMatchObject({ photoCount: values.length, stopCount: plan.newStopCount });
      const times = (await listStopRows(services.db)).flatMap((stop) => [
        stop.arrived_at,
        stop.departed_at ?? Infinity,
      ]);
      expect(times).toEqual([...times].sort((first, second) => first - second));
    }),
    { seed: 6, numRuns: 40 },
  );
});
