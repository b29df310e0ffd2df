import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { NodeJournal } from '../../dev/node/nodeJournal';
import { deleteEntry, deleteMediaEntry } from '../../src/core/entries/deleteEntries';
import { discardDraft, storeDraft } from '../../src/core/entries/draftStore';
import { openDraft } from '../../src/core/entries/openDraft';
import { saveDraft } from '../../src/core/entries/saveDraft';
import { DATABASE_PATH } from '../../src/core/files/paths';
import { deleteStop } from '../../src/core/stops/deleteStop';
import { buildDraft } from '../support/drafts';
import { insertEntryRow, insertStopRow } from '../support/factories';
import { createTestJournal, TEST_NOW_MS } from '../support/testJournal';

const TEXT = 'Appointment at the clinic';

const REMOVALS: Record<string, (journal: NodeJournal) => Promise<unknown>> = {
  async 'a deleted entry'({ db }) {
    const entry = await insertEntryRow(db, { text: TEXT });
    return deleteEntry(db, entry.id);
  },
  async 'a deleted photo'({ db }) {
    const entry = await insertEntryRow(db, { type: 'photo', text: TEXT });
    return deleteMediaEntry(db, entry.id);
  },
  async 'an edited entry'(journal) {
    const entry = await insertEntryRow(journal.db, { text: TEXT });
    const opened = await openDraft(journal, { entryId: entry.id });
    return saveDraft(journal, { ...opened!.draft, text: 'Errands' });
  },
  async 'a discarded draft'({ db }) {
    const draft = buildDraft({ text: TEXT });
    await storeDraft(db, draft, TEST_NOW_MS);
    return discardDraft(db, draft.id);
  },
  async 'a deleted stop'({ db }) {
    const stop = await insertStopRow(db, { place: { name: TEXT } });
    await insertEntryRow(db, { text: TEXT, stop_id: stop.id });
    return deleteStop(db, { stopId: stop.id, nowMs: TEST_NOW_MS });
  },
};

test.each(Object.entries(REMOVALS))(
  'the text of %s is in neither the database file nor its write-ahead log',
  async (_, removeText) => {
    const journal = createTestJournal();

    await removeText(journal);

    const path = join(journal.rootDirectory, DATABASE_PATH);
    const bytes = Buffer.concat([readFileSync(path), readFileSync(`${path}-wal`)]);
    expect(bytes.includes(TEXT)).toBe(false);
  },
);
