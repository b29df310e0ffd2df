import {
  attachPhoto,
  buildAttachment,
  buildDraft,
  createMediaJournal,
  listMediaFiles,
} from '../../../test/support/drafts';
import { insertEntryRow, insertStopRow } from '../../../test/support/factories';
import { TEST_NOW_MS } from '../../../test/support/testJournal';
import { deletePendingFiles } from '../media/pendingFiles';
import { updateSettings } from '../settings/settings';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { deleteEntry, deleteMediaEntry } from './deleteEntries';
import type { Draft } from './draft';
import { listDrafts, storeDraft } from './draftStore';
import { listEntries, listTagNames } from './entryQueries';
import { openDraft } from './openDraft';
import { saveDraft } from './saveDraft';

let journal: ReturnType<typeof createMediaJournal>;
beforeEach(() => {
  journal = createMediaJournal();
});

const listAllEntries = () => listEntries(journal.db, (eb) => eb.and([]));

async function editEntry(entryId: string, getChanges: (draft: Draft) => Partial<Draft>) {
  const { draft } = (await openDraft(journal, { entryId }))!;
  return saveDraft(journal, { ...draft, ...getChanges(draft) });
}

async function saveTwoPhotos() {
  const attachments = [await attachPhoto(journal), await attachPhoto(journal)];
  await saveDraft(journal, buildDraft({ text: 'Milo', tags: ['walk'], attachments }));
  return listAllEntries();
}

describe('a new entry', () => {
  test('is stored with its trimmed text', async () => {
    await saveDraft(journal, buildDraft({ text: ` It's 5%; "fine"\0 too\n` }));

    expect(await listAllEntries()).toMatchObject([{ type: 'text', text: `It's 5%; "fine" too` }]);
  });

  test('includes the tag that is still in the tag field', async () => {
    await saveDraft(journal, buildDraft({ tags: ['summer'], tagInput: 'Lunch' }));

    expect(await listAllEntries()).toMatchObject([{ tags: ['lunch', 'summer'] }]);
  });

  test('takes the time zone and the local day of its stop', async () => {
    const momentMs = Date.parse('2026-04-18T02:00:00Z');
    await insertStopRow(journal.db, { arrivedAtMs: momentMs, timeZone: 'America/Los_Angeles' });

    await saveDraft(journal, buildDraft({ momentMs }));

    expect(await listAllEntries()).toMatchObject([
      { day: '2026-04-17', time: { utcOffsetMinutes: -420 } },
    ]);
  });

  test('is filed by time when its stop was deleted', async () => {
    await saveDraft(journal, buildDraft({ stopId: 'deleted' }));

    expect(await listAllEntries()).toMatchObject([{ stopId: null, day: '2026-05-04' }]);
  });

  test('goes to the stop that absorbed its stop in a merge', async () => {
    const mergedStop = await insertStopRow(journal.db, { departedAtMs: TEST_NOW_MS + HOUR_MS });

    await saveDraft(journal, buildDraft({ stopId: 'merged-away' }));

    expect(await listAllEntries()).toMatchObject([{ stopId: mergedStop.id }]);
  });

  test('is refused when it breaks a limit', async () => {
    const result = await saveDraft(journal, buildDraft({ text: '' }));

    expect(result).toEqual({ status: 'invalid', violations: ['empty'] });
    expect(await listAllEntries()).toEqual([]);
  });

  test('replaces its stored draft', async () => {
    const draft = buildDraft();
    await storeDraft(journal.db, draft, TEST_NOW_MS);

    await saveDraft(journal, draft);

    expect(await listDrafts(journal.db)).toEqual([]);
  });

  test('keeps the files of its stored draft', async () => {
    const draft = buildDraft({ attachments: [await attachPhoto(journal)] });
    await storeDraft(journal.db, draft, TEST_NOW_MS);

    await saveDraft(journal, draft);
    journal.clock.advanceBy(DAY_MS);
    await deletePendingFiles(journal);

    expect(await listMediaFiles(journal)).toHaveLength(2);
  });

  test('leaves the stored draft intact when a write fails', async () => {
    const draft = buildDraft({
      attachments: [buildAttachment(), buildAttachment({ sizeBytes: -1 })],
    });
    await storeDraft(journal.db, draft, TEST_NOW_MS);

    await expect(saveDraft(journal, draft)).rejects.toThrow('CHECK constraint');

    expect(await listDrafts(journal.db)).toEqual([draft]);
    expect(await listAllEntries()).toEqual([]);
  });
});

describe('the Plus gate', () => {
  test.each(['voice', 'video', 'file'] as const)(
    'refuses a new %s entry without Plus',
    async (type) => {
      const draft = buildDraft({ attachments: [buildAttachment({ type })] });

      expect(await saveDraft(journal, draft)).toEqual({ status: 'plus_required' });
    },
  );

  test.each(['voice', 'video', 'file'] as const)(
    'allows a new %s entry with Plus',
    async (type) => {
      await updateSettings(journal.db, { plus_owned: 1 });

      await saveDraft(journal, buildDraft({ attachments: [buildAttachment({ type })] }));

      expect(await listAllEntries()).toMatchObject([{ type }]);
    },
  );

  test('allows editing an existing voice note without Plus', async () => {
    const entry = await insertEntryRow(journal.db, { type: 'voice', duration_s: 10 });

    await editEntry(entry.id, () => ({ text: 'Gulls' }));

    expect(await listAllEntries()).toMatchObject([{ id: entry.id, type: 'voice', text: 'Gulls' }]);
  });
});

describe('several photos', () => {
  test('share their moment and tags, and only the first has the caption', async () => {
    expect(await saveTwoPhotos()).toMatchObject([
      { type: 'photo', text: 'Milo', tags: ['walk'], time: { epochMs: TEST_NOW_MS } },
      { type: 'photo', text: null, tags: ['walk'], time: { epochMs: TEST_NOW_MS } },
    ]);
  });

  test('move together when one is edited', async () => {
    const [, secondPhoto] = await saveTwoPhotos();

    await editEntry(secondPhoto!.id, () => ({ momentMs: TEST_NOW_MS - DAY_MS }));

    expect(await listAllEntries()).toMatchObject([{ day: '2026-05-03' }, { day: '2026-05-03' }]);
  });

  test('keep the caption when an edit removes the first', async () => {
    const [firstPhoto, secondPhoto] = await saveTwoPhotos();

    await editEntry(firstPhoto!.id, ({ attachments }) => ({ attachments: attachments.slice(1) }));

    expect(await listAllEntries()).toMatchObject([{ id: secondPhoto!.id, text: 'Milo' }]);
  });

  test('keep the caption when the viewer deletes the first', async () => {
    const [firstPhoto, secondPhoto] = await saveTwoPhotos();

    await deleteMediaEntry(journal.db, firstPhoto!.id);

    expect(await listAllEntries()).toMatchObject([{ id: secondPhoto!.id, text: 'Milo' }]);
  });

  test('become a text entry when an edit removes them all', async () => {
    const [firstPhoto] = await saveTwoPhotos();

    await editEntry(firstPhoto!.id, () => ({ attachments: [] }));

    expect(await listAllEntries()).toMatchObject([{ type: 'text', text: 'Milo', tags: ['walk'] }]);
  });

  test('are deleted together with their files', async () => {
    const [firstPhoto] = await saveTwoPhotos();

    await deleteEntry(journal.db, firstPhoto!.id);
    await deletePendingFiles(journal);

    expect(await listAllEntries()).toEqual([]);
    expect(await listMediaFiles(journal)).toEqual([]);
  });

  test('from an import stay separate entries', async () => {
    const firstPhoto = await insertEntryRow(journal.db, { type: 'photo', import_key: 'first' });
    const secondPhoto = await insertEntryRow(journal.db, { type: 'photo', import_key: 'second' });

    await deleteEntry(journal.db, firstPhoto.id);

    expect(await listAllEntries()).toMatchObject([{ id: secondPhoto.id }]);
  });
});

describe('an edit', () => {
  test('keeps the stop when the moment is unchanged, even outside the stop', async () => {
    const stop = await insertStopRow(journal.db);
    const entry = await insertEntryRow(journal.db, { stop_id: stop.id, at: TEST_NOW_MS });

    await editEntry(entry.id, () => ({ text: 'Changed' }));

    expect(await listAllEntries()).toMatchObject([{ id: entry.id, stopId: stop.id }]);
  });

  test('files the entry under the stop of its changed moment', async () => {
    const stop = await insertStopRow(journal.db);
    const earlierStop = await insertStopRow(journal.db, { arrivedAtMs: TEST_NOW_MS - DAY_MS });
    const entry = await insertEntryRow(journal.db, { stop_id: stop.id });

    await editEntry(entry.id, () => ({ momentMs: earlierStop.arrived_at }));

    expect(await listAllEntries()).toMatchObject([{ stopId: earlierStop.id }]);
  });

  test('removes a tag that no entry uses any more', async () => {
    const entry = await insertEntryRow(journal.db, { tags: ['lunch', 'summer'] });

    await editEntry(entry.id, () => ({ tags: ['summer'] }));

    expect(await listTagNames(journal.db)).toEqual(['summer']);
  });

  test('turns a text entry into a photo with that caption', async () => {
    const entry = await insertEntryRow(journal.db, { text: 'Milo' });

    await editEntry(entry.id, () => ({ attachments: [buildAttachment()] }));

    expect(await listAllEntries()).toMatchObject([{ type: 'photo', text: 'Milo' }]);
  });
});
