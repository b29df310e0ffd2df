import { writeTemporaryFile } from '../../dev/fakes/temporaryFile';
import type { Attachment } from '../../src/core/entries/draft';
import { saveDraft } from '../../src/core/entries/saveDraft';
import { undoImport } from '../../src/core/import/undoImport';
import { labelNextPhotos } from '../../src/core/labels/labelQueue';
import { deletePendingFiles } from '../../src/core/media/pendingFiles';
import { updateSettings } from '../../src/core/settings/settings';
import { deleteStop } from '../../src/core/stops/deleteStop';
import { mergeStops } from '../../src/core/stops/mergeStops';
import { renameStop } from '../../src/core/stops/renameStop';
import { splitStop } from '../../src/core/stops/splitStop';
import { recordCoverage } from '../../src/core/tracking/recordPoints';
import {
  createBackupBytes,
  createBackupServices,
  readJournalContent,
  restoreBackupBytes,
} from '../support/backups';
import { attachPhoto, attachSource, buildDraft, createMediaJournal } from '../support/drafts';
import { importFiles, readHistoryFixture } from '../support/historyImport';
import { createPhoto, createPhotoServices, importLibrary } from '../support/photoImport';
import { createStay, deliverEvents, listStopRows, toEpochMs } from '../support/traces';

type MediaJournal = ReturnType<typeof createMediaJournal>;

const ODD_TEXT = 'NUL \0, a lone \ud83d, "quotes", \\ and \u2028 שלום';

async function recordAndEditStops(journal: MediaJournal) {
  const { db } = journal;
  await recordCoverage(journal, 'background');
  const stays = [0, 1, 2, 3].flatMap((index) =>
    createStay(index * 40, index * 40 + 30, index * 900),
  );
  await deliverEvents(journal, stays);
  const [first, second, third, openStop] = await listStopRows(journal);
  const nowMs = journal.clock.getNowMs();
  const results = [
    await renameStop(db, { stopId: first!.id, name: ODD_TEXT, scope: 'this_visit', nowMs }),
    await splitStop(db, { stopId: first!.id, splitAtMs: toEpochMs(15), nowMs }),
    await mergeStops(db, { stopId: second!.id, otherStopId: third!.id, nowMs }),
    await deleteStop(db, { stopId: openStop!.id, nowMs }),
  ];
  expect(results.map((result) => result.status)).toEqual(Array(4).fill('saved'));
}

async function createAttachments(journal: MediaJournal): Promise<Attachment[]> {
  const writeFile = (extension: string) =>
    writeTemporaryFile(journal.fileStore, extension, ODD_TEXT);
  return [
    await attachPhoto(journal),
    await attachSource(journal, {
      type: 'video',
      uri: await writeFile('MOV'),
      mimeType: null,
      durationSeconds: 1.5,
    }),
    await attachSource(journal, {
      type: 'voice',
      uri: await writeFile('m4a'),
      mimeType: 'audio/mp4',
      durationSeconds: 2,
      endReason: 'interrupted',
      levels: [0.5, NaN],
    }),
    await attachSource(journal, {
      type: 'file',
      uri: await writeFile('tmp'),
      name: `../${ODD_TEXT}.tar.gz`,
      mimeType: null,
      sizeBytes: 0,
    }),
  ];
}

async function saveEntries(journal: MediaJournal) {
  const drafts = [
    buildDraft({ text: '😀'.repeat(10_000), tagInput: 'İstanbul, \udc00, a\0b' }),
    ...(await createAttachments(journal)).map((attachment) =>
      buildDraft({ text: ODD_TEXT, attachments: [attachment] }),
    ),
  ];
  for (const draft of drafts) expect((await saveDraft(journal, draft)).status).toBe('saved');
  await labelNextPhotos(journal);
}

async function importAndUndo(journal: MediaJournal) {
  await importLibrary(
    createPhotoServices([createPhoto(0), createPhoto(5, { id: '写真 #1?' })], journal),
  );
  await importFiles(
    journal,
    ['records.json', 'semantic.json', 'waypoints.gpx'].map(readHistoryFixture),
  );
  const { result } = await importFiles(journal, [readHistoryFixture('android.json')]);
  await undoImport(journal.db, result!.jobId);
}

test('a journal that recording, edits, entries, imports and an undo wrote is restored whole', async () => {
  const journal = createMediaJournal();
  await updateSettings(journal.db, { plus_owned: 1 });
  await recordAndEditStops(journal);
  await saveEntries(journal);
  await importAndUndo(journal);
  await deletePendingFiles(journal);
  const target = createBackupServices();

  await restoreBackupBytes(target, await createBackupBytes(createBackupServices(journal)));

  expect(await readJournalContent(target)).toEqual(await readJournalContent(journal));
});
