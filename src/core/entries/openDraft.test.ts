import { buildDraft } from '../../../test/support/drafts';
import { insertEntryRow, insertStopRow } from '../../../test/support/factories';
import { createTestJournal, TEST_NOW_MS } from '../../../test/support/testJournal';
import { deleteEntry, deleteMediaEntry } from './deleteEntries';
import { listDrafts, storeDraft } from './draftStore';
import { openDraft } from './openDraft';

test('a draft for the open stop starts at the current time', async () => {
  const journal = createTestJournal();
  const stop = await insertStopRow(journal.db, { departedAtMs: null });

  const opened = await openDraft(journal, { stopId: stop.id });

  expect(opened?.draft).toMatchObject({ stopId: stop.id, momentMs: TEST_NOW_MS });
});

test('a draft for a past stop starts at the end of that stop', async () => {
  const journal = createTestJournal();
  const stop = await insertStopRow(journal.db);

  const opened = await openDraft(journal, { stopId: stop.id });

  expect(opened?.draft.momentMs).toBe(stop.departed_at! - 1);
});

test('a draft for a past day starts at its local noon', async () => {
  const opened = await openDraft(createTestJournal(), { day: '2026-05-01' });

  expect(opened?.draft.momentMs).toBe(Date.parse('2026-05-01T12:00:00+01:00'));
});

test.each([{ day: '2026-02-31' }, { day: '2099-01-01' }, { stopId: 'unknown' }])(
  'the unusable target %j opens a draft at the current time',
  async (target) => {
    const opened = await openDraft(createTestJournal(), target);

    expect(opened?.draft).toMatchObject({ stopId: null, momentMs: TEST_NOW_MS });
  },
);

test.each([{ entryId: 'unknown' }, { draftId: 'unknown' }])(
  'the target %j opens nothing',
  async (target) => {
    expect(await openDraft(createTestJournal(), target)).toBeNull();
  },
);

test('editing an entry resumes its stored draft', async () => {
  const journal = createTestJournal();
  const entry = await insertEntryRow(journal.db, { text: 'Saved' });
  await storeDraft(
    journal.db,
    buildDraft({ editedEntryIds: [entry.id], text: 'Unsaved' }),
    TEST_NOW_MS,
  );

  expect(await openDraft(journal, { entryId: entry.id })).toMatchObject({
    draft: { text: 'Unsaved' },
    savedDraft: { text: 'Saved' },
    isRecovered: true,
  });
});

test('a recovered edit omits a photo that was deleted in the meantime', async () => {
  const journal = createTestJournal();
  await insertEntryRow(journal.db, { id: 'first', type: 'photo' });
  await insertEntryRow(journal.db, { id: 'second', type: 'photo' });
  const { draft } = (await openDraft(journal, { entryId: 'first' }))!;
  await storeDraft(journal.db, { ...draft, text: 'Unsaved' }, TEST_NOW_MS);

  await deleteMediaEntry(journal.db, 'second');

  const opened = await openDraft(journal, { draftId: draft.id });
  expect(opened?.draft.attachments).toMatchObject([{ entryId: 'first' }]);
});

test('deleting an entry deletes the draft that edits it', async () => {
  const { db } = createTestJournal();
  const entry = await insertEntryRow(db);
  await storeDraft(db, buildDraft({ editedEntryIds: [entry.id] }), TEST_NOW_MS);

  await deleteEntry(db, entry.id);

  expect(await listDrafts(db)).toEqual([]);
});
