import type { FakeDependencies } from '../../dev/fakes/fakeDependencies';
import { createFakeImageProcessor } from '../../dev/fakes/fakeImageProcessor';
import { createFakePhotoLibrary } from '../../dev/fakes/fakePhotoLibrary';
import type { FakePhoto } from '../../dev/fakes/samplePhotos';
import type { Db } from '../../src/core/database/database';
import { importPhotos } from '../../src/core/import/photos/importPhotos';
import { planPhotoImport } from '../../src/core/import/photos/planPhotoImport';
import { scanPhotos, type PhotoRange } from '../../src/core/import/photos/scanPhotos';
import { MINUTE_MS } from '../../src/core/time/durations';
import { COORDINATE_A } from './factories';
import { createTestJournal, TEST_DAY } from './testJournal';

/** The range that is free on `TEST_DAY`. */
export const PAST_MONTH: PhotoRange = { fromDay: '2026-04-04', toDay: TEST_DAY };

/** Returns the instant `minute` minutes after 10:00 UTC on the day before `TEST_DAY`. */
export function getMinuteMs(minute: number) {
  return Date.parse('2026-05-03T10:00:00Z') + minute * MINUTE_MS;
}

export function createPhoto(minute: number, overrides: Partial<FakePhoto> = {}): FakePhoto {
  return {
    id: `PHOTO-${minute}/L0/001`,
    takenAtMs: getMinuteMs(minute),
    coordinate: COORDINATE_A,
    artwork: 'town',
    ...overrides,
  };
}

export function createPhotoServices(
  photos: FakePhoto[],
  journal: FakeDependencies = createTestJournal(),
) {
  const photoLibrary = createFakePhotoLibrary(journal);
  photoLibrary.setPhotos(photos);
  const imageProcessor = createFakeImageProcessor(journal);
  return { ...journal, db: journal.database.db, photoLibrary, imageProcessor };
}

export type PhotoServices = ReturnType<typeof createPhotoServices>;

export async function planLibrary(services: PhotoServices, range = PAST_MONTH) {
  const outcome = await scanPhotos(services, range);
  if (outcome.kind !== 'scanned') throw new Error(`The scan ended as ${outcome.kind}.`);
  return planPhotoImport(services.db, outcome.scan);
}

export async function importLibrary(
  services: PhotoServices,
  options: Partial<Parameters<typeof importPhotos>[2]> = {},
) {
  const plan = await planLibrary(services);
  return importPhotos(services, plan, { isLookupDeferred: false, ...options });
}

export function listEntryRows(db: Db) {
  return db.selectFrom('entries').selectAll().orderBy('at').execute();
}

export function listStopRows(db: Db) {
  return db.selectFrom('stops').selectAll().orderBy('arrived_at').execute();
}

/** Returns the minutes of each stop's photos, as given to `createPhoto`, by arrival. */
export async function listPhotoMinutesByStop(db: Db) {
  const entries = await listEntryRows(db);
  return (await listStopRows(db)).map((stop) =>
    entries
      .filter((entry) => entry.stop_id === stop.id)
      .map((entry) => (entry.at - getMinuteMs(0)) / MINUTE_MS),
  );
}
