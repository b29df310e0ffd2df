import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'kysely';
import { listAllEntries, saveEntry } from '../../../test/support/composer';
import { buildDraft } from '../../../test/support/drafts';
import { insertEntryRow, insertStopRow } from '../../../test/support/factories';
import { pressButton } from '../../../test/support/pressButton';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { setAppState } from '../../../test/support/setAppState';
import { TEST_NOW_MS } from '../../../test/support/testJournal';
import { listDrafts, storeDraft } from '../../core/entries/draftStore';
import { HOUR_MS } from '../../core/time/durations';

let services: Awaited<ReturnType<typeof createTestServices>>;
beforeEach(async () => {
  services = await createTestServices();
});
afterEach(() => setAppState('active'));

async function typeInto(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

test('saves text and tags under the open stop', async () => {
  const stop = await insertStopRow(services.db, { departedAtMs: null });
  await renderApp(services, '/composer');
  await screen.findByLabelText('Place: Harbour Café');

  await typeInto('Entry text', 'Window seat.');
  await typeInto('Tags', 'Lunch, summer');
  await saveEntry();

  expect(await listAllEntries(services.db)).toMatchObject([
    { stopId: stop.id, text: 'Window seat.', tags: ['lunch', 'summer'] },
  ]);
});

test('does not offer to save an empty entry', async () => {
  await renderApp(services, '/composer');

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

test('keeps a text that is too long and explains the limit', async () => {
  await renderApp(services, '/composer');

  await typeInto('Entry text', 'a'.repeat(10_001));

  expect(screen.getByText('10,001 / 10,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('explains a tag that is too long', async () => {
  await renderApp(services, '/composer');

  await typeInto('Tags', 'a'.repeat(31));

  expect(screen.getByText('A tag can be up to 30 characters long.')).toBeOnTheScreen();
});

test('suggests a tag that was used before', async () => {
  await insertEntryRow(services.db, { tags: ['lunch'] });
  await renderApp(services, '/composer');

  await fireEvent(await screen.findByLabelText('Tags'), 'focus');
  await pressButton('Add tag lunch');

  expect(screen.getByLabelText('Remove tag lunch')).toBeOnTheScreen();
});

test('choosing another stop moves the entry into that stop', async () => {
  const park = await insertStopRow(services.db, {
    arrivedAtMs: TEST_NOW_MS - 4 * HOUR_MS,
    place: { name: 'Park' },
  });
  await renderApp(services, '/composer');
  await typeInto('Entry text', 'Ducks.');

  await pressButton('Place: Between stops');
  await fireEvent.press(await screen.findByRole('radio', { name: /^Park/ }));
  await saveEntry();

  expect(await listAllEntries(services.db)).toMatchObject([
    { stopId: park.id, time: { epochMs: park.departed_at! - 1 } },
  ]);
});

test('saves the moment that the user chose', async () => {
  await renderApp(services, '/composer');
  await typeInto('Entry text', 'Ducks.');

  await pressButton('Time: Today, 13:00');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Today' }));
  await fireEvent.press(await screen.findByRole('radio', { name: /Saturday,? 2 May/ }));
  await pressButton('Done');
  await saveEntry();

  expect(await listAllEntries(services.db)).toMatchObject([{ day: '2026-05-02' }]);
});

test('Cancel asks before it discards text', async () => {
  await renderApp(services, '/composer');
  await typeInto('Entry text', 'Window seat.');

  await pressButton('Cancel');
  await pressButton('Keep writing');

  expect(await screen.findByDisplayValue('Window seat.')).toBeOnTheScreen();
});

test('Discard closes the composer and deletes the stored draft', async () => {
  const draft = buildDraft();
  await storeDraft(services.db, draft, TEST_NOW_MS);
  await renderApp(services, `/composer?draftId=${draft.id}`);

  await pressButton('Cancel');
  await pressButton('Discard');

  await waitFor(() => expect(screen.queryByLabelText('Tags')).toBeNull());
  expect(await listDrafts(services.db)).toEqual([]);
});

test('stores the draft when the app goes to the background', async () => {
  await renderApp(services, '/composer');
  await typeInto('Entry text', 'Window seat.');

  await setAppState('background');

  expect(await act(() => listDrafts(services.db))).toMatchObject([{ text: 'Window seat.' }]);
});

test.each(['/', '/composer'])('%s offers a draft from an earlier session', async (url) => {
  await storeDraft(services.db, buildDraft({ text: 'Half a thought' }), TEST_NOW_MS);
  await renderApp(services, url);

  await screen.findByText('“Half a thought”');
  await pressButton('Continue');

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('the excerpt of a long draft ends with a whole word', async () => {
  const text = 'Window seat. Cardamom buns straight from the bakery oven.';
  await storeDraft(services.db, buildDraft({ text }), TEST_NOW_MS);

  await renderApp(services, '/composer');

  expect(
    await screen.findByText('“Window seat. Cardamom buns straight from the…”'),
  ).toBeOnTheScreen();
});

test('a failed save keeps the text and says so', async () => {
  await renderApp(services, '/composer');
  await typeInto('Entry text', 'Window seat.');
  await sql`pragma query_only = on`.execute(services.db);

  await pressButton('Save');

  expect(await screen.findByText('This entry could not be saved')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Window seat.')).toBeOnTheScreen();
});

test('edits an entry', async () => {
  const entry = await insertEntryRow(services.db, { tags: ['lunch'] });
  await renderApp(services, `/composer?entryId=${entry.id}`);

  await typeInto('Entry text', 'Corner seat.');
  await pressButton('Remove tag lunch');
  await saveEntry();

  expect(await listAllEntries(services.db)).toMatchObject([
    { id: entry.id, text: 'Corner seat.', tags: [] },
  ]);
});

test('deletes an entry after a confirmation', async () => {
  const entry = await insertEntryRow(services.db);
  await renderApp(services, `/composer?entryId=${entry.id}`);

  await pressButton('Delete entry');
  await pressButton('Delete');

  await waitFor(() => expect(screen.queryByLabelText('Tags')).toBeNull());
  expect(await listAllEntries(services.db)).toEqual([]);
});

test('says so when the entry to edit does not exist', async () => {
  await renderApp(services, '/composer?entryId=unknown');

  expect(await screen.findByText('This entry is no longer here')).toBeOnTheScreen();
});
