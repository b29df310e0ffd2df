import { openNodeJournal } from '../../../dev/node/nodeJournal';
import { attachPhoto, buildDraft, createMediaJournal } from '../../../test/support/drafts';
import { saveDraft } from '../entries/saveDraft';
import { labelNextPhotos } from './labelQueue';

let journal: ReturnType<typeof createMediaJournal>;
beforeEach(() => {
  journal = createMediaJournal();
});

async function saveDogPhotos(photoCount = 1) {
  const attachments = await Promise.all(
    Array.from({ length: photoCount }, () => attachPhoto(journal, 'dog')),
  );
  await saveDraft(journal, buildDraft({ attachments }));
}

const listLabels = () =>
  journal.db
    .selectFrom('photo_labels')
    .select(['label', 'confidence'])
    .orderBy('confidence', 'desc')
    .execute();
const listLabelStates = async () =>
  (await journal.db.selectFrom('entries').select('label_state').execute()).map(
    (row) => row.label_state,
  );

test('labels a saved photo', async () => {
  await saveDogPhotos();

  await labelNextPhotos(journal);

  expect((await listLabels()).map(({ label }) => label)).toEqual(['dog', 'pet', 'grass']);
});

test('normalizes the labels and keeps the most confident duplicate', async () => {
  await saveDogPhotos();
  jest.spyOn(journal.photoLabeler, 'labelPhoto').mockResolvedValue([
    { label: 'dog', confidence: 0.6 },
    { label: 'Dog', confidence: 1.0000001 },
    { label: 'blue_sky', confidence: 0.5 },
    { label: 'cat', confidence: NaN },
  ]);

  await labelNextPhotos(journal);

  expect(await listLabels()).toEqual([
    { label: 'dog', confidence: 1 },
    { label: 'blue sky', confidence: 0.5 },
  ]);
});

test('a failure leaves that entry saved and labels the next', async () => {
  await saveDogPhotos(2);
  jest.spyOn(journal.photoLabeler, 'labelPhoto').mockRejectedValueOnce(new Error('Unreadable'));

  await labelNextPhotos(journal);

  expect((await listLabelStates()).sort()).toEqual(['done', 'failed']);
});

test('resumes with the remaining photos after a restart', async () => {
  await saveDogPhotos(12);
  await labelNextPhotos(journal);

  const restartedJournal = openNodeJournal(journal.rootDirectory, journal.clock);

  expect(await labelNextPhotos({ ...restartedJournal, photoLabeler: journal.photoLabeler })).toBe(
    2,
  );
});

test('stores nothing for a photo that is deleted while it is classified', async () => {
  await saveDogPhotos();
  jest.spyOn(journal.photoLabeler, 'labelPhoto').mockImplementation(async () => {
    await journal.db.deleteFrom('entries').execute();
    return [{ label: 'dog', confidence: 0.9 }];
  });

  await labelNextPhotos(journal);

  expect(await listLabels()).toEqual([]);
});
