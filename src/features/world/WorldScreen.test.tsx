import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { COORDINATE_A, COORDINATE_B, insertStopRow } from '../../../test/support/factories';
import { createTestServices, renderApp } from '../../../test/support/renderApp';
import { TEST_NOW_MS } from '../../../test/support/testJournal';
import { updateSettings } from '../../core/settings/settings';
import { DAY_MS } from '../../core/time/durations';

const BAKERY = { name: 'Bakery', lat: COORDINATE_A.latitude, lon: COORDINATE_A.longitude };
const MARKET = { name: 'Market', lat: COORDINATE_B.latitude, lon: COORDINATE_B.longitude };
const LOUVRE = { name: 'Louvre', lat: 48.861, lon: 2.336, locality: 'Paris', country_code: 'FR' };

let services: Awaited<ReturnType<typeof createTestServices>>;
beforeEach(async () => {
  services = await createTestServices();
});

function insertVisit(place: typeof BAKERY, daysAgo: number) {
  const arrivedAtMs = TEST_NOW_MS - daysAgo * DAY_MS;
  return insertStopRow(services.db, { arrivedAtMs, lat: place.lat, lon: place.lon, place });
}

async function press(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function findMap() {
  return within(await screen.findByLabelText('Map of your places'));
}

test('an empty journal has no places', async () => {
  await renderApp(services, '/world');

  expect(await screen.findByText('No places yet')).toBeOnTheScreen();
});

test('a free user sees only the last 30 days', async () => {
  await insertVisit(BAKERY, 1);
  await insertVisit(LOUVRE, 40);

  await renderApp(services, '/world');

  expect(await screen.findByText('Bakery')).toBeOnTheScreen();
  expect(screen.queryByText('Louvre')).toBeNull();
});

test('a free user with only older places is told about them', async () => {
  await insertVisit(LOUVRE, 40);

  await renderApp(services, '/world');

  expect(await screen.findByText('Plus adds your 1 older place.')).toBeOnTheScreen();
});

test('the upsell bar opens the Purchase sheet', async () => {
  await insertVisit(BAKERY, 1);
  await renderApp(services, '/world');

  await press('Get Plus');

  expect(await screen.findByRole('button', { name: /^Buy/ })).toBeOnTheScreen();
});

test('buying Plus replaces the upsell bar with the older places', async () => {
  await insertVisit(BAKERY, 1);
  await insertVisit(LOUVRE, 40);
  await renderApp(services, '/world');
  await screen.findByText('Bakery');

  await act(() => updateSettings(services.db, { plus_owned: 1 }));

  expect(await screen.findByText('Louvre')).toBeOnTheScreen();
  expect(screen.queryByText('Get Plus')).toBeNull();
});

describe('with two places in Porto and one in Paris', () => {
  beforeEach(async () => {
    await insertVisit(LOUVRE, 3);
    await insertVisit(MARKET, 2);
    await insertVisit(BAKERY, 1);
    await renderApp(services, '/world');
  });

  test.each(['3 places', '2 cities', '2 countries'])('the totals include %s', async (total) => {
    expect(await screen.findByLabelText(total)).toBeOnTheScreen();
  });

  test('pressing a cluster zooms in to its places', async () => {
    await press('Group of 2 places');

    const map = await findMap();
    expect(map.getByLabelText('Bakery')).toBeOnTheScreen();
    expect(map.getByLabelText('Market')).toBeOnTheScreen();
  });

  test('places outside the view stay in the list', async () => {
    await press('Group of 2 places');

    expect(screen.getByText('Elsewhere')).toBeOnTheScreen();
    expect(screen.getByText('Louvre')).toBeOnTheScreen();
  });

  test('the country filter keeps only the places of that country', async () => {
    await press('France', 'radio');

    expect(screen.getByText('Louvre')).toBeOnTheScreen();
    expect(screen.queryByText('Bakery')).toBeNull();
  });

  test('pressing a place on the map opens its visits', async () => {
    await fireEvent.press((await findMap()).getByLabelText('Louvre'));

    expect(await screen.findByText('First visit')).toBeOnTheScreen();
  });
});

test('pressing places at one coordinate opens the list', async () => {
  await insertVisit(BAKERY, 2);
  await insertVisit({ ...BAKERY, name: 'Flat above' }, 1);
  await renderApp(services, '/world');

  await press('Group of 2 places');
  await press('Group of 2 places');

  expect(screen.getByRole('button', { name: 'Collapse the list' })).toBeExpanded();
});
