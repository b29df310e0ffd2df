import { insertEntryRow, insertStopRow } from '../../../test/support/factories';
import { createTestJournal } from '../../../test/support/testJournal';
import { loadSearchSuggestions } from './searchSuggestions';

test('an empty journal has no suggestions', async () => {
  const { db } = createTestJournal();

  expect(await loadSearchSuggestions(db)).toEqual({
    isJournalEmpty: true,
    tags: [],
    labels: [],
    countryCodes: [],
  });
});

test('tags are ordered by use', async () => {
  const { db } = createTestJournal();
  await insertEntryRow(db, { tags: ['art', 'lunch'] });
  await insertEntryRow(db, { tags: ['lunch'] });

  expect((await loadSearchSuggestions(db)).tags).toEqual(['lunch', 'art']);
});

test('labels are ordered by use, each with a photo that has it', async () => {
  const { db } = createTestJournal();
  await insertEntryRow(db, { type: 'photo', labels: ['beach'], thumbnail_path: 'media/beach.jpg' });
  await insertEntryRow(db, { type: 'photo', labels: ['dog'], thumbnail_path: 'media/dog.jpg' });
  await insertEntryRow(db, { type: 'photo', labels: ['dog'], thumbnail_path: 'media/dog.jpg' });

  expect((await loadSearchSuggestions(db)).labels).toEqual([
    { label: 'dog', thumbnailPath: 'media/dog.jpg' },
    { label: 'beach', thumbnailPath: 'media/beach.jpg' },
  ]);
});

test('a label is not suggested when another covers all its photos', async () => {
  const { db } = createTestJournal();
  await insertEntryRow(db, { type: 'photo', labels: ['dog', 'puppy'] });
  await insertEntryRow(db, { type: 'photo', labels: ['dog'] });

  expect((await loadSearchSuggestions(db)).labels).toMatchObject([{ label: 'dog' }]);
});

test('a place without a country adds no country', async () => {
  const { db } = createTestJournal();
  await insertStopRow(db, { arrivedAtMs: 0, place: { country_code: null } });
  await insertStopRow(db, { place: { country_code: 'PT' } });

  expect((await loadSearchSuggestions(db)).countryCodes).toEqual(['PT']);
});
