import * as fc from 'fast-check';
import type { FileReader } from '../../src/core/files/fileStore';
import { FileRefusedError } from '../../src/core/import/history/historyFile';
import { readHistoryFile } from '../../src/core/import/history/readHistoryFile';
import { RecordBuffer } from '../../src/core/import/history/RecordBuffer';
import { undoImport } from '../../src/core/import/undoImport';
import { MINUTE_MS } from '../../src/core/time/durations';
import { offsetCoordinate } from '../../src/core/geo/coordinate';
import { COORDINATE_A, insertEntryRow, insertPointRow, insertStopRow } from '../support/factories';
import { createSemanticFile } from '../support/historyFiles';
import {
  createPlusJournal,
  dumpJournal,
  importFiles,
  listStopSummaries,
  readHistoryFixture,
} from '../support/historyImport';
import { TEST_NOW_MS } from '../support/testJournal';

const SEED = 20260504;

const FIXTURE_TEXTS = [
  'records.json',
  'records-legacy.json',
  'semantic.json',
  'android.json',
  'ios.json',
  'track.gpx',
  'waypoints.gpx',
].map(readHistoryFixture);
const NON_FINITE_TEXT = readHistoryFixture('records.json').replaceAll(
  '"accuracy": 12',
  '"accuracy": NaN',
);

const fixtures = fc
  .constantFrom(...FIXTURE_TEXTS, NON_FINITE_TEXT)
  .map((text) => Buffer.from(text));
const chunkSizeLists = fc.array(fc.integer({ min: 1, max: 700 }), { minLength: 1, maxLength: 8 });
const insertions = fc.oneof(
  fc.uint8Array({ maxLength: 4 }),
  fc
    .constantFrom(...'{}[]",:<>/&\\-9e', '},{"a"', 'null', '<wpt>')
    .map((text) => Buffer.from(text)),
);
const mutations = fc.record({
  offset: fc.nat(3000),
  deleteCount: fc.nat(6),
  insertion: insertions,
});

const damagedFiles = fc
  .tuple(fixtures, fc.array(mutations, { maxLength: 3 }), fc.option(fc.nat(2000), { freq: 2 }))
  .map(([fixture, edits, length]) => {
    let bytes = fixture;
    for (const { offset, deleteCount, insertion } of edits) {
      const index = offset % bytes.length;
      bytes = Buffer.concat([
        bytes.subarray(0, index),
        insertion,
        bytes.subarray(index + deleteCount),
      ]);
    }
    return bytes.subarray(0, length ?? bytes.length);
  });

function createChunkedReader(bytes: Uint8Array, chunkSizes: number[]): FileReader {
  let offset = 0;
  let readCount = 0;
  return {
    sizeBytes: bytes.length,
    async read() {
      const chunk = bytes.subarray(offset, offset + chunkSizes[readCount++ % chunkSizes.length]!);
      offset += chunk.length;
      return chunk;
    },
    close: async () => undefined,
  };
}

async function readRecords(bytes: Uint8Array, chunkSizes: number[]) {
  const buffer = new RecordBuffer(0, TEST_NOW_MS);
  try {
    const result = await readHistoryFile(
      createChunkedReader(bytes, chunkSizes),
      buffer,
      async () => undefined,
    );
    return { result, points: buffer.points, visits: buffer.visits };
  } catch (error) {
    if (!(error instanceof FileRefusedError)) throw error;
    return { cause: error.refusalCause, points: [], visits: [] };
  }
}

test('the records of a whole or damaged file do not depend on the chunk sizes', async () => {
  await fc.assert(
    fc.asyncProperty(damagedFiles, chunkSizeLists, async (bytes, chunkSizes) => {
      expect(await readRecords(bytes, chunkSizes)).toEqual(
        await readRecords(bytes, [bytes.length]),
      );
    }),
    { seed: SEED, numRuns: 1500 },
  );
});

test('a truncated file gives a prefix of its records and is never reported as complete', async () => {
  await fc.assert(
    fc.asyncProperty(fixtures, fc.nat(), chunkSizeLists, async (bytes, offset, chunkSizes) => {
      const whole = await readRecords(bytes, [bytes.length]);

      // The last two bytes are a line end and the closing character.
      const truncated = await readRecords(
        bytes.subarray(0, offset % (bytes.length - 2)),
        chunkSizes,
      );

      expect(truncated.result?.isComplete).not.toBe(true);
      expect(truncated.points).toEqual(whole.points.slice(0, truncated.points.length));
      expect(truncated.visits).toEqual(whole.visits.slice(0, truncated.visits.length));
    }),
    { seed: SEED, numRuns: 1000 },
  );
});

test('importing a damaged file in random chunks changes no existing row', async () => {
  const journal = await createPlusJournal();
  const arrivedAtMs = Date.parse('2019-04-01T01:00:00Z');
  const stop = await insertStopRow(journal.db, { arrivedAtMs });
  await insertEntryRow(journal.db, { stop_id: stop.id });
  await insertPointRow(journal.db, { recorded_at: arrivedAtMs });
  const existingRows = await dumpJournal(journal.db);

  await fc.assert(
    fc.asyncProperty(damagedFiles, chunkSizeLists, async (bytes, chunkSizes) => {
      const fileStore = {
        ...journal.fileStore,
        openReader: async () => createChunkedReader(bytes, chunkSizes),
      };

      const { result } = await importFiles({ ...journal, fileStore }, [bytes]);

      expect(result?.state ?? 'done').toBe('done');
      if (result !== null) await undoImport(journal.db, result.jobId);
      expect(await dumpJournal(journal.db)).toEqual(existingRows);
    }),
    { seed: SEED, numRuns: 200 },
  );
});

test('stops never overlap, and a repeated import adds none', async () => {
  const visitLists = fc.array(
    fc
      .tuple(fc.nat(600), fc.integer({ min: 1, max: 120 }), fc.nat(4))
      .map(([startMinute, minutes, placeIndex]) => {
        const startMs = TEST_NOW_MS - (1000 - startMinute) * MINUTE_MS;
        const coordinate = offsetCoordinate(COORDINATE_A, { northMeters: placeIndex * 150 });
        return { coordinate, startMs, endMs: startMs + minutes * MINUTE_MS };
      }),
    { minLength: 1, maxLength: 12 },
  );

  await fc.assert(
    fc.asyncProperty(visitLists, visitLists, async (firstVisits, secondVisits) => {
      const journal = await createPlusJournal();
      await importFiles(journal, [createSemanticFile(firstVisits)]);
      await importFiles(journal, [createSemanticFile(secondVisits)]);

      const { result } = await importFiles(journal, [createSemanticFile(secondVisits)]);

      const times = (await listStopSummaries(journal.db)).flatMap((stop) => [
        stop.arrival,
        stop.departure,
      ]);
      expect(times).toEqual([...times].sort());
      expect(result?.stopCount).toBe(0);
    }),
    { seed: SEED, numRuns: 40 },
  );
});
