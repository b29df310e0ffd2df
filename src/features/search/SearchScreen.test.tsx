import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { insertEntryRow, insertStopRow } from '../../../test/support/factories';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { TEST_NOW_MS } from '../../../test/support/testJournal';
import { DAY_MS } from '../../core/time/durations';

async function typeQuery(text: string) {
  await fireEvent.changeText(await screen.findByLabelText('Search your journal'), text);
}

async function createFoodJournal() {
  const services = await createTestServices();
  const { db } = services;
  const stop = await insertStopRow(db, {
    place: { name: 'Kamppi Food Hall', locality: 'Helsinki', country_code: 'FI' },
  });
  const entry = await insertEntryRow(db, {
    stop_id: stop.id,
    text: 'Street food.',
    tags: ['lunch'],
  });
  await insertEntryRow(db, { stop_id: stop.id, type: 'photo', labels: ['food'] });
  await insertEntryRow(db, { text: 'Train food.', at: TEST_NOW_MS - 60 * DAY_MS });
  return { services, stop, entry };
}

afterEach(() => jest.spyOn(router, 'navigate').mockRestore());

test('an empty journal says that there is nothing to search', async () => {
  await renderApp(await createTestServices(), '/search');

  expect(await screen.findByText('Nothing to search yet')).toBeOnTheScreen();
});

test('results appear in three groups', async () => {
  await renderApp((await createFoodJournal()).services, '/search');

  await typeQuery('food');

  for (const name of ['Entries', 'Places', 'Photos'])
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test('each match is highlighted', async () => {
  await renderApp((await createFoodJournal()).services, '/search');

  await typeQuery('food');

  expect(
    (await screen.findAllByTestId('search-match')).map((match) => match.props.children),
  ).toEqual(['food', 'food', 'Food']);
});

test('a query without results shows "No matches"', async () => {
  await renderApp((await createFoodJournal()).services, '/search');

  await typeQuery('zeppelin');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('a suggested tag filters without a query', async () => {
  await renderApp((await createFoodJournal()).services, '/search');

  await fireEvent.press(await screen.findByLabelText('#lunch'));

  expect(await screen.findByText('Street food.')).toBeOnTheScreen();
  expect(screen.queryByText('Train food.')).toBeNull();
});

test('a suggested label becomes the query', async () => {
  await renderApp((await createFoodJournal()).services, '/search');

  await fireEvent.press(await screen.findByLabelText('Search for food'));

  expect(await screen.findByLabelText('Photo from 4 May 2026')).toBeOnTheScreen();
});

test.each([
  ['Country', 'Finland'],
  ['Dates', 'Use these dates'],
])('the %s filter narrows the results', async (filterName, choiceName) => {
  await renderApp((await createFoodJournal()).services, '/search');
  await typeQuery('food');
  await screen.findByText('Train food.');

  await fireEvent.press(screen.getByLabelText(filterName));
  await fireEvent.press(await screen.findByLabelText(choiceName));

  await waitFor(() => expect(screen.queryByText('Train food.')).toBeNull());
  expect(await screen.findByText('Street food.')).toBeOnTheScreen();
});

test('an entry result opens Stop detail at the entry', async () => {
  const { services, stop, entry } = await createFoodJournal();
  await renderApp(services, '/search');
  await typeQuery('street');
  const navigate = jest.spyOn(router, 'navigate');

  await fireEvent.press(await screen.findByText('Street food.'));

  expect(navigate).toHaveBeenCalledWith({
    pathname: '/stop/[id]',
    params: { id: stop.id, entryId: entry.id },
  });
  expect(await screen.findByText('Kamppi Food Hall')).toBeOnTheScreen();
});

test('a result without a stop opens its day in Log', async () => {
  await renderApp((await createFoodJournal()).services, '/search');
  await typeQuery('train');
  const navigate = jest.spyOn(router, 'navigate');

  await fireEvent.press(await screen.findByText('Train food.'));

  expect(navigate).toHaveBeenCalledWith({
    pathname: '/',
    params: { day: '2026-03-05', entryId: expect.any(String) },
  });
});

test('visible results follow a deletion', async () => {
  const { services } = await createFoodJournal();
  await renderApp(services, '/search');
  await typeQuery('street');
  await screen.findByText('Street food.');

  await act(() => services.db.deleteFrom('entries').execute());

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('"Show all" lists the results beyond the first page', async () => {
  const services = await createTestServices();
  for (let index = 0; index < 6; index++)
    await insertEntryRow(services.db, { text: `Walk ${index}`, at: TEST_NOW_MS - index });
  await renderApp(services, '/search');
  await typeQuery('walk');

  await fireEvent.press(await screen.findByLabelText('Show all 6 entries'));

  expect(await screen.findByText('Walk 5')).toBeOnTheScreen();
});
