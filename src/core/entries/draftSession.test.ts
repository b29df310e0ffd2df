import { openNodeJournal } from '../../../dev/node/nodeJournal';
import {
  attachPhoto,
  buildDraft,
  createMediaJournal,
  listMediaFiles,
} from '../../../test/support/drafts';
import { deletePendingFiles } from '../media/pendingFiles';
import { DAY_MS } from '../time/durations';
import { AUTOSAVE_DELAY_MS, createDraftSession } from './draftSession';
import { listDrafts } from './draftStore';
import { openDraft, type DraftTarget } from './openDraft';
import { saveDraft } from './saveDraft';

let journal: ReturnType<typeof createMediaJournal>;
beforeEach(() => {
  journal = createMediaJournal();
});
afterEach(() => jest.useRealTimers());

async function openSession(target: DraftTarget = {}) {
  return createDraftSession(journal, (await openDraft(journal, target))!);
}

async function openSessionWithPhoto() {
  const session = await openSession();
  const photo = await attachPhoto(journal);
  session.update(() => ({ attachments: [photo] }));
  await session.flush();
  return session;
}

test('stores the text during continuous typing', async () => {
  const session = await openSession();
  jest.useFakeTimers();

  session.update(() => ({ text: 'Win' }));
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
  session.update(() => ({ text: 'Window' }));
  await jest.advanceTimersByTimeAsync(1);

  expect(await listDrafts(journal.db)).toMatchObject([{ text: 'Window' }]);
});

test('a draft and its files survive a restart a day later', async () => {
  const session = await openSessionWithPhoto();
  journal.clock.advanceBy(DAY_MS);

  const restartedJournal = openNodeJournal(journal.rootDirectory, journal.clock);
  await deletePendingFiles(restartedJournal);

  expect(await listDrafts(restartedJournal.db)).toEqual([session.getDraft()]);
  expect(await listMediaFiles(restartedJournal)).toHaveLength(2);
});

test('a draft that is emptied again is not kept', async () => {
  const session = await openSession();
  session.update(() => ({ text: 'Window' }));
  await session.flush();

  session.update(() => ({ text: '' }));
  await session.flush();

  expect(await listDrafts(journal.db)).toEqual([]);
});

test('removing a photo from a draft deletes its files', async () => {
  const session = await openSessionWithPhoto();

  session.update(() => ({ text: 'Milo', attachments: [] }));
  await session.flush();
  await deletePendingFiles(journal);

  expect(await listMediaFiles(journal)).toEqual([]);
});

test('discarding a draft deletes its files', async () => {
  const session = await openSessionWithPhoto();

  await session.discard();
  await deletePendingFiles(journal);

  expect(await listMediaFiles(journal)).toEqual([]);
});

test('discarding an edit keeps the files of the entry', async () => {
  await saveDraft(journal, buildDraft({ attachments: [await attachPhoto(journal)] }));
  const entry = await journal.db.selectFrom('entries').select('id').executeTakeFirstOrThrow();
  const session = await openSession({ entryId: entry.id });
  session.update(() => ({ text: 'Changed' }));
  await session.flush();

  await session.discard();
  await deletePendingFiles(journal);

  expect(await listMediaFiles(journal)).toHaveLength(2);
});

test('a change after saving does not store the draft again', async () => {
  const session = await openSessionWithPhoto();
  await session.save();

  session.update(() => ({ text: 'Late' }));
  await session.flush();

  expect(await listDrafts(journal.db)).toEqual([]);
});

test('two concurrent saves write one entry', async () => {
  const session = await openSession();
  session.update(() => ({ text: 'Window' }));

  await Promise.allSettled([session.save(), session.save()]);

  expect(await journal.db.selectFrom('entries').select('id').execute()).toHaveLength(1);
  expect(await listDrafts(journal.db)).toEqual([]);
});

test('a refused save leaves the draft editable', async () => {
  const session = await openSession();
  await session.save();

  session.update(() => ({ text: 'Window' }));

  expect(await session.save()).toMatchObject({ status: 'saved' });
});
