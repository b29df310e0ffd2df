import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { createItineraryPoints } from '../../dev/scenarios/itinerary';
import { replayPoints } from '../../dev/scenarios/replayPoints';
import { createScriptedDay } from '../../dev/scenarios/sampleItineraries';
import { createHttpPlaceNamer } from '../../src/core/places/httpPlaceNamer';
import { createEntitlementClient } from '../../src/core/purchase/entitlementClient';
import { getSettings, updateSettings } from '../../src/core/settings/settings';
import { createExpoPurchaseGate } from '../../src/platform/expoPurchaseGate';
import { pressButton } from '../support/pressButton';
import { createTestServices, renderApp } from '../support/renderApp';
import { reopenApp } from '../support/setAppState';
import { TEST_DAY } from '../support/testJournal';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('../../node_modules/expo-iap/build/types').ErrorCode,
  initConnection: async () => true,
  fetchProducts: async () => [{ id: 'plus', displayPrice: '£14.99' }],
  requestPurchase: async () => ({
    productId: 'plus',
    purchaseState: 'purchased',
    purchaseToken: 'store-token',
  }),
  finishTransaction: async () => undefined,
  getAvailablePurchases: async () => [],
  getPendingTransactionsIOS: async () => [],
  purchaseUpdatedListener: () => ({ remove: () => undefined }),
  purchaseErrorListener: () => ({ remove: () => undefined }),
}));

const BACKEND_URL = 'https://backend.test';
const LOOKUP_RESPONSE = { name: 'Harbour Café', street: null, city: 'Porto', isoCountryCode: 'PT' };
const SCRIPTED_STOP_COUNT = 4;
const NOTE_TEXT = 'Sardines by the quay';

const HISTORY_GPX = `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>${[
  0, 10, 20, 30,
]
  .map(
    (minute) =>
      `<trkpt lat="38.7" lon="-9.1"><time>2026-05-01T10:${String(minute).padStart(2, '0')}:00Z</time></trkpt>`,
  )
  .join('')}</trkseg></trk></gpx>`;

const originalGlobals = {
  fetch,
  XMLHttpRequest: globalThis.XMLHttpRequest,
  WebSocket: globalThis.WebSocket,
};

afterEach(() => {
  Object.assign(globalThis, originalGlobals);
});

/** Replaces every way that JS can reach the network. Only `fetch` answers, as the backend. */
function recordRequests() {
  const requests: object[] = [];
  Object.assign(globalThis, {
    async fetch(url: string, { signal, body, ...options }: RequestInit = {}) {
      requests.push({ url, ...options, body: JSON.parse(String(body ?? null)) });
      const response = url.endsWith('/geocode/reverse') ? LOOKUP_RESPONSE : { status: 'owned' };
      return {
        ok: true,
        status: 200,
        json: async () => response,
        text: async () => JSON.stringify(response),
      };
    },
    XMLHttpRequest: jest.fn(() => requests.push({ transport: 'XMLHttpRequest' })),
    WebSocket: jest.fn(() => requests.push({ transport: 'WebSocket' })),
  });
  return requests;
}

function createExpectedRequest(path: string, body: object) {
  return {
    url: BACKEND_URL + path,
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    credentials: 'omit',
    body,
  };
}

/** A recorded day, with the app's real HTTP clients in place of the fakes. */
async function createRecordedServices() {
  const fakeServices = await createTestServices();
  await replayPoints(fakeServices, createItineraryPoints(createScriptedDay(TEST_DAY)));
  return {
    ...fakeServices,
    placeNamer: createHttpPlaceNamer({ backendUrl: BACKEND_URL }),
    purchaseGate: createExpoPurchaseGate(createEntitlementClient({ backendUrl: BACKEND_URL })),
  };
}
type Services = Awaited<ReturnType<typeof createRecordedServices>>;

async function writeEntryWithPhoto({ mediaPicker }: Services) {
  mediaPicker.setNextResult({ artworks: ['dog'] });
  await pressButton('Add entry');
  await fireEvent.changeText(await screen.findByLabelText('Entry text'), NOTE_TEXT);
  await fireEvent.changeText(screen.getByLabelText('Tags'), 'lunch,');
  await fireEvent.press(screen.getByLabelText('Photo'));
  await fireEvent.press(await screen.findByText('Choose from library'));
  await screen.findByLabelText('Remove photo 1');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Add entry' });
}

async function rereadJournal() {
  router.navigate('/routes');
  await screen.findAllByText('Harbour Café');
  router.navigate('/world');
  await screen.findByText('country');
  router.navigate('/search');
  await fireEvent.changeText(await screen.findByLabelText('Search your journal'), 'sardines');
  await pressButton(new RegExp(`^${NOTE_TEXT}`));
  await screen.findByRole('button', { name: 'Harbour Café, rename' });
  router.back();
}

async function buyPlus() {
  router.navigate('/purchase');
  await pressButton(/^Buy Plus/);
  await pressButton('Done');
  await screen.findByLabelText('Search your journal');
}

async function importHistory({ documentPicker }: Services) {
  documentPicker.setNextResult([{ name: 'Lisbon.gpx', content: HISTORY_GPX }]);
  router.navigate('/import/history');
  await pressButton('Choose files');
  await pressButton('Import');
  await screen.findByText('Import complete');
}

async function exportJournal() {
  router.navigate('/export-gpx');
  await pressButton('Create GPX file');
  await pressButton('Save or share');
  router.navigate('/backup');
  await pressButton('Create backup');
  await screen.findByText('Backup ready');
}

function waitForLookupCount({ db }: Services, expectedCount: number) {
  return waitFor(async () => expect((await getSettings(db)).name_lookup_count).toBe(expectedCount));
}

test('in the main flows a request carries one coordinate or the purchase token, and nothing else', async () => {
  const requests = recordRequests();
  const services = await createRecordedServices();
  await renderApp(services);

  await waitForLookupCount(services, SCRIPTED_STOP_COUNT);
  await writeEntryWithPhoto(services);
  await rereadJournal();
  await buyPlus();
  await importHistory(services);
  await waitForLookupCount(services, SCRIPTED_STOP_COUNT + 1);
  await exportJournal();
  await reopenApp();

  // Equality of whole requests leaves no field, header or URL part for journal text.
  const lookup = createExpectedRequest('/geocode/reverse', {
    latitude: expect.any(Number),
    longitude: expect.any(Number),
  });
  const verification = createExpectedRequest('/entitlement/verify', {
    platform: Platform.OS,
    purchaseToken: 'store-token',
  });
  expect(requests).toEqual([...Array(SCRIPTED_STOP_COUNT).fill(lookup), verification, lookup]);
});

test('with name lookups off, recording and writing send no request', async () => {
  const requests = recordRequests();
  const services = await createRecordedServices();
  await updateSettings(services.db, { name_lookups_enabled: 0 });
  await renderApp(services);

  await writeEntryWithPhoto(services);
  await reopenApp();

  expect(requests).toEqual([]);
});
