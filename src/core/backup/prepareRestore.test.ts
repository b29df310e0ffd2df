import {
  createBackupBytes,
  createBackupServices,
  createZipBytes,
  findFilesContaining,
  insertSmallJournal,
  readJournalContent,
  readZipFiles,
  restoreBackupBytes,
  writePickedFile,
} from '../../../test/support/backups';
import { prepareRestore, type RestorePhase } from './prepareRestore';

type Files = Map<string, string>;

const ENTRIES_PATH = 'tables/entries/000001.json';

async function createSourceBackup(password: string | null = null) {
  const source = createBackupServices();
  await insertSmallJournal(source, 'harbour');
  return createBackupBytes(source, password);
}

async function createEditedBackup(editFiles: (files: Files) => void) {
  const files = await readZipFiles(await createSourceBackup());
  editFiles(files);
  return createZipBytes(files);
}

function replaceText(path: string, search: string | RegExp, replacement: string) {
  return (files: Files) => {
    expect(files.get(path)).toMatch(search);
    files.set(path, files.get(path)!.replace(search, replacement));
  };
}

/** Restores over an existing journal, and asserts that it and the staging area are unchanged. */
async function restoreExpectingNoChange(bytes: Uint8Array, password: string | null = null) {
  const target = createBackupServices();
  await insertSmallJournal(target, 'meadow');
  const expectedContent = await readJournalContent(target);

  const result = await restoreBackupBytes(target, bytes, password);

  expect(await readJournalContent(target)).toEqual(expectedContent);
  expect(findFilesContaining(`${target.rootDirectory}/journal`, 'harbour')).toEqual([]);
  return result.status;
}

test('a valid backup is summarized without changing the journal', async () => {
  const target = createBackupServices();
  const archiveUri = await writePickedFile(target, await createSourceBackup());

  const result = await prepareRestore(target, { archiveUri, password: null });

  expect(result).toMatchObject({
    summary: {
      stopCount: 1,
      placeCount: 1,
      entryCount: 2,
      mediaCount: 1,
      dayRange: { fromDay: '2026-05-04', toDay: '2026-05-04' },
    },
  });
  expect(await target.db.selectFrom('stops').selectAll().execute()).toEqual([]);
});

test('a backup that another zip tool packed again is accepted', async () => {
  const bytes = await createEditedBackup((files) => files.set('.DS_Store', 'unrelated'));

  expect((await restoreBackupBytes(createBackupServices(), bytes)).status).toBe('prepared');
});

test('a backup that a desktop zipped with its directory is restored whole', async () => {
  const source = createBackupServices();
  await insertSmallJournal(source, 'harbour');
  const wrappedFiles: Files = new Map([['Backup 2/media/.DS_Store', 'Finder settings']]);
  for (const [path, text] of await readZipFiles(await createBackupBytes(source))) {
    wrappedFiles.set(`Backup 2/${path}`, text);
    wrappedFiles.set(`__MACOSX/Backup 2/${path.replace(/[^/]+$/, '._$&')}`, 'Resource fork');
  }
  const target = createBackupServices();

  await restoreBackupBytes(target, await createZipBytes(wrappedFiles));

  expect(await readJournalContent(target)).toEqual(await readJournalContent(source));
});

test.each<[string, (files: Files) => void]>([
  ['a second backup inside', (files) => files.set('older/manifest.json', '{}')],
  ['a missing manifest', (files) => files.delete('manifest.json')],
  ['the manifest of another app', (files) => files.set('manifest.json', '{"name":"other"}')],
  ['a manifest that is not JSON', (files) => files.set('manifest.json', '<manifest/>')],
  ['a missing chunk', (files) => files.delete(ENTRIES_PATH)],
  ['a missing row', (files) => files.set('tables/points/000001.json', '[]')],
  ['a wrong row count', replaceText('manifest.json', '"row_count": 2', '"row_count": 3')],
  ['a missing table', replaceText('manifest.json', '"points"', '"other"')],
  ['a stop threshold of 0', replaceText('manifest.json', '"stop_minutes": 5', '"stop_minutes": 0')],
  ['a missing media file', (files) => files.delete('media/harbour.jpg')],
  ['a dangling stop reference', replaceText(ENTRIES_PATH, /"stop_id":"\w+"/, '"stop_id":"none"')],
  ['a media path with ..', replaceText(ENTRIES_PATH, 'media/harbour.jpg', 'media/../journal.db')],
  ['a time that is text', replaceText(ENTRIES_PATH, /"at":\d+/, '"at":"noon"')],
  ['a time beyond year 9999', replaceText(ENTRIES_PATH, /"at":\d+/, '"at":9000000000000000')],
  ['an unknown entry type', replaceText(ENTRIES_PATH, '"type":"photo"', '"type":"poem"')],
  ['an invalid waveform', replaceText(ENTRIES_PATH, '"waveform":null', '"waveform":"{"')],
  ['a latitude of 91', replaceText('tables/points/000001.json', /"lat":[\d.]+/, '"lat":91')],
])('a backup with %s is unreadable and changes nothing', async (_, editFiles) => {
  expect(await restoreExpectingNoChange(await createEditedBackup(editFiles))).toBe('unreadable');
});

test('a zip with a .. entry is unreadable and changes nothing', async () => {
  const bytes = await createEditedBackup((files) => files.set('media/XX/outside.txt', 'text'));
  const unsafeText = Buffer.from(bytes).toString('latin1').replaceAll('media/XX/', 'media/../');

  expect(await restoreExpectingNoChange(Buffer.from(unsafeText, 'latin1'))).toBe('unreadable');
});

test('a listing with a .. entry is refused before anything is extracted', async () => {
  const target = createBackupServices();
  const extractArchive = jest.spyOn(target.archiver, 'extractArchive');
  jest.spyOn(target.archiver, 'listEntries').mockResolvedValue(
    ['manifest.json', 'media/../../journal.db'].map((path) => ({
      path,
      sizeBytes: 1,
      isEncrypted: false,
    })),
  );

  const result = await restoreBackupBytes(target, new Uint8Array());

  expect(result.status).toBe('unreadable');
  expect(extractArchive).not.toHaveBeenCalled();
});

test.each([0, 0.5, 0.99])('a zip truncated to %d of its length is unreadable', async (fraction) => {
  const bytes = await createSourceBackup();

  const status = await restoreExpectingNoChange(bytes.subarray(0, bytes.length * fraction));

  expect(status).toBe('unreadable');
});

test('a zip with one changed media byte is unreadable', async () => {
  const bytes = Buffer.from(
    await createEditedBackup((files) => files.set('media/harbour.jpg', 'PIXELS')),
  );
  bytes.write('X', bytes.indexOf('PIXELS'));

  expect(await restoreExpectingNoChange(bytes)).toBe('unreadable');
});

test('a newer format version is reported, whatever else its manifest holds', async () => {
  const manifest = { format: 'private-location-journal-backup', format_version: 2 };
  const bytes = await createZipBytes(new Map([['manifest.json', JSON.stringify(manifest)]]));

  expect(await restoreExpectingNoChange(bytes)).toBe('newer_version');
});

test('an encrypted backup requires a password', async () => {
  const bytes = await createSourceBackup('correct horse');

  expect(await restoreExpectingNoChange(bytes)).toBe('password_required');
});

test('a wrong password is reported', async () => {
  const bytes = await createSourceBackup('correct horse');

  expect(await restoreExpectingNoChange(bytes, 'wrong horse')).toBe('wrong_password');
});

test('a password matches whether its accents are composed or not', async () => {
  const bytes = await createSourceBackup('cre\u0300me bru\u0302le\u0301e');

  const result = await restoreBackupBytes(createBackupServices(), bytes, 'crème brûlée');

  expect(result.status).toBe('prepared');
});

test('a backup that would not fit is refused', async () => {
  const bytes = await createEditedBackup((files) =>
    files.set('media/a.mp4', 'x'.repeat(6_000_000)),
  );
  const target = createBackupServices();
  target.fileStore.setFreeBytes(55_000_000);

  expect((await restoreBackupBytes(target, bytes)).status).toBe('insufficient_storage');
});

test('a disk that fills during extraction is not blamed on the backup', async () => {
  const target = createBackupServices();
  jest.spyOn(target.archiver, 'extractArchive').mockImplementation(async () => {
    target.fileStore.setFreeBytes(0);
    throw new Error('ERR_UNZIP');
  });

  await expect(restoreBackupBytes(target, await createSourceBackup())).rejects.toThrow('ERR_UNZIP');
});

test('a media file that no entry refers to is not restored', async () => {
  const target = createBackupServices();
  const bytes = await createEditedBackup((files) => files.set('media/draft.jpg', 'draft'));

  await restoreBackupBytes(target, bytes);

  expect((await readJournalContent(target)).media).not.toHaveProperty(['draft.jpg']);
});

test.each<RestorePhase>(['extracting', 'checking', 'indexing'])(
  'cancelling while %s leaves no staged file',
  async (cancelledPhase) => {
    const target = createBackupServices();
    const controller = new AbortController();

    const result = await prepareRestore(target, {
      archiveUri: await writePickedFile(target, await createSourceBackup()),
      password: null,
      signal: controller.signal,
      onProgress: ({ phase }) => phase === cancelledPhase && controller.abort(),
    });

    expect(result).toEqual({ status: 'cancelled' });
    expect(await target.fileStore.getSizeBytes('journal')).toBe(0);
  },
);
