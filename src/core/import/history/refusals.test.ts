import { COORDINATE_A } from '../../../../test/support/factories';
import { createRecordsFile } from '../../../../test/support/historyFiles';
import {
  createPlusJournal,
  importAndRead,
  importFiles,
  readHistoryFixture,
} from '../../../../test/support/historyImport';
import { TEST_NOW_MS } from '../../../../test/support/testJournal';
import {
  MAX_FILE_BYTES,
  MAX_NESTING_DEPTH,
  MAX_RECORD_CHARACTERS,
  MAX_VISITS_PER_FILE,
} from './historyFile';
import { readHistoryFile } from './readHistoryFile';
import { RecordBuffer } from './RecordBuffer';

const LONG_TEXT = 'x'.repeat(MAX_RECORD_CHARACTERS + 100_000);

test.each<[string, string, string | Uint8Array]>([
  ['an empty file', 'empty_file', ' \n'],
  ['CSV', 'unknown_format', 'lat,lon\n1,2'],
  ['other JSON', 'unknown_format', '{"data": {"locations": [1]}}'],
  ['KML', 'unknown_format', '<kml><gpx/></kml>'],
  ['Timeline Edits', 'takeout_without_history', '{"timelineEdits": [{}]}'],
  ['a zip', 'archive', Uint8Array.of(0x50, 0x4b, 3, 4, 0)],
  ['an unknown encoding', 'unknown_encoding', '<?xml version="1.0" encoding="x-none"?><gpx/>'],
  ['deep JSON', 'nesting_too_deep', `{"locations": ${'['.repeat(MAX_NESTING_DEPTH)}`],
  ['deep XML', 'nesting_too_deep', `<gpx>${'<a>'.repeat(MAX_NESTING_DEPTH)}`],
  ['a long JSON record', 'record_too_large', `{"locations": [{"source": "${LONG_TEXT}"}]}`],
  ['a long XML record', 'record_too_large', `<gpx><wpt><name>${LONG_TEXT}</name></wpt></gpx>`],
])('%s is refused as %s', async (_description, cause, content) => {
  expect((await importAndRead(content)).file).toMatchObject({
    outcome: 'unsupported',
    format: null,
    cause,
  });
});

test('a file above the size limit is refused before it is read', async () => {
  const reader = { sizeBytes: MAX_FILE_BYTES + 1, read: jest.fn(), close: jest.fn() };

  const reading = readHistoryFile(reader, new RecordBuffer(0, TEST_NOW_MS), jest.fn());

  await expect(reading).rejects.toMatchObject({ refusalCause: 'file_too_large' });
  expect(reader.read).not.toHaveBeenCalled();
});

test('endless JSON of another kind is refused', async () => {
  const reads = [Buffer.from('{"samples": [')];
  const filler = Buffer.from(`"${'x'.repeat(1000)}",`.repeat(100));
  const reader = { sizeBytes: 0, read: async () => reads.pop() ?? filler, close: jest.fn() };

  const reading = readHistoryFile(reader, new RecordBuffer(0, TEST_NOW_MS), jest.fn());

  await expect(reading).rejects.toMatchObject({ refusalCause: 'unknown_format' });
});

test('a visit above the limit refuses the file', () => {
  const buffer = new RecordBuffer(0, TEST_NOW_MS);
  buffer.visitCount = MAX_VISITS_PER_FILE;
  const visit = {
    coordinate: COORDINATE_A,
    startMs: TEST_NOW_MS - 1,
    endMs: TEST_NOW_MS,
    rank: 0,
    name: null,
  };

  expect(() => buffer.addVisit(visit)).toThrow('too_many_visits');
});

test('a file that is refused part-way contributes nothing', async () => {
  const locations = Array.from({ length: 3000 }, (_, index) => ({
    coordinate: COORDINATE_A,
    epochMs: TEST_NOW_MS - index,
  }));
  const text = createRecordsFile(locations).replace(/\]\}$/, `,${'['.repeat(MAX_NESTING_DEPTH)}`);

  const { points } = await importAndRead(text, readHistoryFixture('waypoints.gpx'));

  expect(points).toHaveLength(1);
});

test('a file that cannot be opened is reported as unreadable', async () => {
  const journal = await createPlusJournal();
  jest.spyOn(journal.fileStore, 'openReader').mockRejectedValue(new Error('EACCES'));

  const { files } = await importFiles(journal, ['[]']);

  expect(files).toMatchObject([{ outcome: 'unsupported', cause: 'unreadable' }]);
});
