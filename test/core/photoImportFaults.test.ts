import { sql } from 'kysely';
import { MEDIA_DIRECTORY_NAME, toStorePath } from '../../src/core/files/paths';
import { recoverImports } from '../../src/core/import/recoverImports';
import { deletePendingFiles } from '../../src/core/media/pendingFiles';
import { HOUR_MS } from '../../src/core/time/durations';
import { COORDINATE_B } from '../support/factories';
import { createFaultyJournal, type FaultKind } from '../support/faultInjection';
import {
  createPhoto,
  createPhotoServices,
  importLibrary,
  listEntryRows,
  listPhotoMinutesByStop,
  type PhotoServices,
} from '../support/photoImport';
import { createTestJournal } from '../support/testJournal';

const PHOTOS = [createPhoto(0), createPhoto(10), createPhoto(90, { coordinate: COORDINATE_B })];
const TEST_TIMEOUT_MS = 300_000;

/** Returns the journal of the next launch, or null when the import has no step `stepIndex`. */
async function importWithFault(stepIndex: number, kind: FaultKind) {
  const journal = createTestJournal();
  const faultyJournal = createFaultyJournal(journal);
  const services = {
    ...createPhotoServices(PHOTOS, faultyJournal.services),
    // The fake library writes its own files, which are not steps of the import.
    photoLibrary: createPhotoServices(PHOTOS, journal).photoLibrary,
  };
  await listEntryRows(services.db);
  faultyJournal.failAtStep(stepIndex, kind);
  await importLibrary(services).catch(() => undefined);
  return faultyJournal.hasFailed()
    ? createPhotoServices(PHOTOS, await faultyJournal.relaunch())
    : null;
}

async function expectWholeJournal(services: PhotoServices) {
  const { db, fileStore, clock } = services;
  clock.advanceBy(HOUR_MS);
  await deletePendingFiles(services);
  const entries = await listEntryRows(db);
  const fileNames = await fileStore.listDirectory(toStorePath(MEDIA_DIRECTORY_NAME));
  const jobs = await db.selectFrom('import_jobs').select('photos_imported').execute();

  expect(fileNames.map((name) => `${MEDIA_DIRECTORY_NAME}/${name}`).sort()).toEqual(
    entries.flatMap((entry) => [entry.media_path, entry.thumbnail_path]).sort(),
  );
  expect(jobs.reduce((sum, job) => sum + job.photos_imported, 0)).toBe(entries.length);
  expect(await listPhotoMinutesByStop(db)).not.toContainEqual([]);
  expect((await sql`pragma foreign_key_check`.execute(db)).rows).toEqual([]);
}

test.each<FaultKind>(['error', 'kill'])(
  'after a fault of kind %s at each step the journal is whole, and importing again completes it',
  async (kind) => {
    let stepIndex = 0;
    for (; ; stepIndex++) {
      const services = await importWithFault(stepIndex, kind);
      if (services === null) break;
      await recoverImports(services);
      await expectWholeJournal(services);

      await importLibrary(services);

      expect(await listPhotoMinutesByStop(services.db)).toEqual([[0, 10], [90]]);
      await expectWholeJournal(services);
    }
    expect(stepIndex).toBeGreaterThan(50);
  },
  TEST_TIMEOUT_MS,
);
