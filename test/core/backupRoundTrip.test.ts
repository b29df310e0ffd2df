import * as fc from 'fast-check';
import { toStorePath } from '../../src/core/files/paths';
import { deleteAllData } from '../../src/core/storage/deleteAllData';
import { DAY_MS, HOUR_MS } from '../../src/core/time/durations';
import {
  createBackupBytes,
  createBackupServices,
  readJournalContent,
  restoreBackupBytes,
  type BackupServices,
} from '../support/backups';
import { insertEntryRow, insertPointRow, insertStopRow } from '../support/factories';
import { TEST_NOW_MS } from '../support/testJournal';

const textArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 40 });
const flagArbitrary = fc.constantFrom<0 | 1>(0, 1);
const timeArbitrary = fc.integer({ min: 0, max: TEST_NOW_MS });
const timeZoneArbitrary = fc.constantFrom('Europe/Lisbon', 'Asia/Kathmandu', 'Pacific/Kiritimati');
/** JSON has no negative zero, and adding 0 removes it. */
const createNumberArbitrary = (min: number, max: number) =>
  fc.double({ min, max, noNaN: true }).map((value) => value + 0);
const position = { lat: createNumberArbitrary(-90, 90), lon: createNumberArbitrary(-180, 180) };

const entryArbitrary = fc.record({
  columns: fc.record({
    type: fc.constantFrom('text', 'photo', 'voice', 'video', 'file'),
    at: timeArbitrary,
    time_zone: timeZoneArbitrary,
    text: textArbitrary,
    file_name: fc.option(textArbitrary),
    mime: fc.option(textArbitrary),
    duration_s: fc.option(createNumberArbitrary(0, 1800)),
    waveform: fc.option(fc.array(createNumberArbitrary(0, 1)).map((list) => JSON.stringify(list))),
    label_state: fc.option(fc.constantFrom('pending', 'done', 'failed')),
    tags: fc.uniqueArray(textArbitrary, { maxLength: 3 }),
    labels: fc.uniqueArray(textArbitrary, { maxLength: 3 }),
  }),
  mediaBytes: fc.uint8Array({ maxLength: 2000 }),
});

const stopArbitrary = fc.record({
  columns: fc.record({
    ...position,
    timeZone: timeZoneArbitrary,
    radius_m: createNumberArbitrary(0, 500),
    source: fc.constantFrom('auto', 'manual', 'import'),
    is_user_edited: flagArbitrary,
    place: fc.record({
      name: fc.option(textArbitrary),
      street: fc.option(textArbitrary),
      country_code: fc.option(fc.constant('PT')),
      name_state: fc.constantFrom('pending', 'named', 'failed', 'user'),
      is_lookup_deferred: flagArbitrary,
    }),
  }),
  entries: fc.array(entryArbitrary, { maxLength: 3 }),
});

const journalArbitrary = fc.record({
  stops: fc.array(stopArbitrary, { maxLength: 5 }),
  entriesWithoutStop: fc.array(entryArbitrary, { maxLength: 3 }),
  points: fc.uniqueArray(
    fc.record({
      ...position,
      recorded_at: timeArbitrary,
      accuracy_m: fc.option(fc.nat(5000)),
      source: fc.constantFrom('lowpower', 'detailed', 'import', 'manual'),
    }),
    { selector: (point) => point.recorded_at, maxLength: 30 },
  ),
  exclusions: fc.array(fc.record({ started_at: timeArbitrary, rejects_points: flagArbitrary })),
  isImported: fc.boolean(),
});

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function insertEntries(
  { db, fileStore }: BackupServices,
  entries: Generated<typeof entryArbitrary>[],
  stopId: string | null,
) {
  for (const { columns, mediaBytes } of entries) {
    const entry = await insertEntryRow(db, { ...columns, stop_id: stopId });
    if (entry.media_path) await fileStore.writeBytes(toStorePath(entry.media_path), mediaBytes);
  }
}

async function insertJournal(
  services: BackupServices,
  journal: Generated<typeof journalArbitrary>,
) {
  const { db } = services;
  const importJobId = journal.isImported ? 7 : null;
  if (importJobId !== null) {
    await db
      .insertInto('import_jobs')
      .values({ id: importJobId, kind: 'history', state: 'done', created_at: TEST_NOW_MS })
      .execute();
  }
  for (const [index, { columns, entries }] of journal.stops.entries()) {
    const arrivedAtMs = TEST_NOW_MS - (index + 1) * DAY_MS;
    const stop = await insertStopRow(db, { ...columns, arrivedAtMs, import_job_id: importJobId });
    await insertEntries(services, entries, stop.id);
  }
  await insertEntries(services, journal.entriesWithoutStop, null);
  for (const point of journal.points) {
    await insertPointRow(db, { ...point, import_job_id: importJobId });
  }
  for (const exclusion of journal.exclusions) {
    const ended_at = exclusion.started_at + HOUR_MS;
    await db
      .insertInto('detection_exclusions')
      .values({ ...exclusion, ended_at })
      .execute();
  }
}

test('backup, deletion and restore reproduce every row and every media byte', async () => {
  const emptyContent = await readJournalContent(createBackupServices());

  await fc.assert(
    fc.asyncProperty(
      journalArbitrary,
      fc.option(fc.string({ unit: 'grapheme', minLength: 8 }), { freq: 2 }),
      async (journal, password) => {
        const services = createBackupServices();
        await insertJournal(services, journal);
        const expectedContent = await readJournalContent(services);

        const bytes = await createBackupBytes(services, password);
        await deleteAllData(services);
        expect(await readJournalContent(services)).toEqual(emptyContent);
        await restoreBackupBytes(services, bytes, password);

        expect(await readJournalContent(services)).toEqual(expectedContent);
        await services.db.destroy();
      },
    ),
    { seed: 20270110, numRuns: 30 },
  );
});
