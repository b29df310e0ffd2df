import { createHttpPlaceNamer } from '../src/core/places/httpPlaceNamer';
import { createEntitlementClient } from '../src/core/purchase/entitlementClient';
import { createAppStoreVerifier } from './entitlement/appStoreVerifier';
import { replaceGazetteer } from './gazetteer/replaceGazetteer';
import { createAppStoreSigner } from './testing/appStoreSigner';
import {
  createErrorResponse,
  createPurchaseResponse,
  startMockPlayStore,
  type MockPlayStore,
} from './testing/mockPlayStore';
import { createNode, createSquare, getPosition, writeExtract } from './testing/osmFixture';
import { createTestDatabase, type TestDatabase } from './testing/testDatabase';
import { startTestServer, type TestServer } from './testing/testServer';

const signer = createAppStoreSigner();

let database: TestDatabase;
let playStore: MockPlayStore;
let server: TestServer;

beforeAll(async () => {
  database = await createTestDatabase();
  const extractPath = writeExtract([
    createNode(0, 0, { amenity: 'cafe', name: 'Harbour Café', 'addr:street': 'Quay Lane' }),
    createSquare(0, 0, 2000, { boundary: 'administrative', admin_level: '8', name: 'Testby' }),
  ]);
  await replaceGazetteer(database.url, [extractPath]);
  playStore = await startMockPlayStore();
});
beforeEach(async () => {
  server = await startTestServer(
    { DATABASE_URL: database.url, RATE_LIMIT_PER_MINUTE: '1' },
    { ios: createAppStoreVerifier(signer.config), android: playStore.verifier },
  );
});
afterEach(() => server.stop());
afterAll(async () => {
  await playStore.stop();
  await database.drop();
});

describe("the app's place namer", () => {
  const lookUpCafe = () => createHttpPlaceNamer({ backendUrl: server.url }).name(getPosition(3, 4));

  test('gets the name, street, city and country of a stop', async () => {
    expect(await lookUpCafe()).toEqual({
      name: 'Harbour Café',
      street: 'Quay Lane',
      city: 'Testby',
      isoCountryCode: 'SE',
    });
  });

  test('reports the rate limit as a refusal', async () => {
    await lookUpCafe();

    await expect(lookUpCafe()).rejects.toMatchObject({ reason: 'refused' });
  });

  test('reports a database outage as a refusal', async () => {
    await database.setReachable(false);

    const lookup = lookUpCafe().finally(() => database.setReachable(true));

    await expect(lookup).rejects.toMatchObject({ reason: 'refused' });
  });
});

describe("the app's entitlement client", () => {
  const verify = (platform: 'ios' | 'android', purchaseToken: string) =>
    createEntitlementClient({ backendUrl: server.url }).verify({ platform, purchaseToken });

  test('gets owned for a signed App Store transaction', async () => {
    expect(await verify('ios', signer.signTransaction())).toBe('owned');
  });

  test('gets not_owned for a revoked App Store transaction', async () => {
    expect(await verify('ios', signer.signTransaction({ revocationDate: 1 }))).toBe('not_owned');
  });

  test.each([
    ['owned', createPurchaseResponse('PURCHASED')],
    ['pending', createPurchaseResponse('PENDING')],
    ['not_owned', createPurchaseResponse('CANCELLED')],
    ['unavailable', createErrorResponse(503)],
  ])('gets %s for a Google Play purchase', async (expected, playResponse) => {
    playStore.responsesByToken.set('token', playResponse);

    expect(await verify('android', 'token')).toBe(expected);
  });

  test('reports the rate limit as unavailable', async () => {
    await verify('ios', signer.signTransaction());

    expect(await verify('ios', signer.signTransaction())).toBe('unavailable');
  });
});
