import type { Environment } from './config';
import type { PurchaseVerifiers } from './entitlement/verifyPurchase';
import { replaceGazetteer } from './gazetteer/replaceGazetteer';
import { createErrorResponse, startMockPlayStore } from './testing/mockPlayStore';
import { startSmtpInbox } from './testing/smtpInbox';
import { createTestDatabase, type TestDatabase } from './testing/testDatabase';
import { postJson, startTestServer } from './testing/testServer';

const PORTO = { latitude: 41.14961, longitude: -8.61099 };
const PURCHASE = { platform: 'android', purchaseToken: 'secret-token' };

let database: TestDatabase;
const cleanUpSteps: (() => Promise<void>)[] = [];

beforeAll(async () => {
  database = await createTestDatabase();
  await replaceGazetteer(database.url, []);
});
afterEach(async () => {
  for (const cleanUp of cleanUpSteps.splice(0).reverse()) await cleanUp();
});
afterAll(() => database.drop());

async function startApi(settings: Environment = {}, verifiers: Partial<PurchaseVerifiers> = {}) {
  const server = await startTestServer({ DATABASE_URL: database.url, ...settings }, verifiers);
  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= server.stop());
  cleanUpSteps.push(stop);
  return {
    ...server,
    stop,
    getHealth: () => fetch(`${server.url}/health`),
    postReverse: (body: unknown = PORTO, headers?: Record<string, string>) =>
      postJson(`${server.url}/geocode/reverse`, body, headers),
    postVerify: (body: unknown = PURCHASE) => postJson(`${server.url}/entitlement/verify`, body),
  };
}

async function startOutage() {
  await database.setReachable(false);
  cleanUpSteps.push(() => database.setReachable(true));
}

describe('validation', () => {
  test('a lookup returns exactly the four fields', async () => {
    const response = await (await startApi()).postReverse();

    expect(await response.json()).toEqual({
      name: null,
      street: null,
      city: 'Porto',
      isoCountryCode: 'PT',
    });
  });

  test('a malformed URL gets 400 and is not quoted', async () => {
    const response = await fetch(`${(await startApi()).url}/%zz?latitude=41.14961`);

    expect([response.status, await response.json()]).toEqual([400, { error: 'invalid_request' }]);
  });

  test.each([
    ['malformed JSON', '{"latitude": 41.14961,'],
    ['an empty body', ''],
    ['null', 'null'],
    ['an extra field', { ...PORTO, deviceId: 'a' }],
    ['an extra field named like a built-in', { ...PORTO, constructor: 1 }],
    ['a missing field', { latitude: 41 }],
    ['an array', [PORTO]],
    ['an array value', { latitude: [41], longitude: -8 }],
    ['a numeric string', { latitude: '41', longitude: -8 }],
    ['a latitude above 90', { latitude: 90.001, longitude: 0 }],
    ['a longitude below -180', { latitude: 0, longitude: -180.001 }],
    ['an infinite number', '{"latitude": 1e999, "longitude": 0}'],
  ])('a lookup with %s gets 400', async (_description, body) => {
    const response = await (await startApi()).postReverse(body);

    expect([response.status, await response.json()]).toEqual([400, { error: 'invalid_request' }]);
  });

  test.each([
    ['an unknown platform', { ...PURCHASE, platform: 'web' }],
    ['an empty token', { ...PURCHASE, purchaseToken: '' }],
    ['an extra field', { ...PURCHASE, environment: 'Xcode' }],
  ])('a purchase check with %s gets 400', async (_description, body) => {
    expect((await (await startApi()).postVerify(body)).status).toBe(400);
  });

  test('an oversized body gets 413', async () => {
    const response = await (await startApi()).postReverse({ padding: 'x'.repeat(40_000) });

    expect(response.status).toBe(413);
  });

  test.each(['ios', 'android'])('without credentials an %s purchase gets 503', async (platform) => {
    expect((await (await startApi()).postVerify({ ...PURCHASE, platform })).status).toBe(503);
  });
});

describe('rate limit', () => {
  async function startExhaustedApi(settings: Environment = {}) {
    const api = await startApi({ RATE_LIMIT_PER_MINUTE: '1', ...settings });
    await api.postReverse(PORTO, { 'x-forwarded-for': '192.0.2.1' });
    return api;
  }

  test('a request over the limit gets 429 with Retry-After', async () => {
    const response = await (await startExhaustedApi()).postReverse();

    expect(response.status).toBe(429);
    expect(response.headers.get('retry-after')).toMatch(/^[1-9]\d?$/);
  });

  test('lookups do not use up the limit of purchase checks', async () => {
    const api = await startApi({ RATE_LIMIT_PER_MINUTE: '1' }, { android: async () => 'owned' });
    await api.postReverse();

    expect((await api.postVerify()).status).toBe(200);
  });

  test('health checks are not limited', async () => {
    const api = await startExhaustedApi();
    await api.getHealth();

    expect((await api.getHealth()).status).toBe(200);
  });

  test.each([
    ['X-Forwarded-For is ignored without a trusted proxy', '', '192.0.2.2', 429],
    ['clients behind a trusted proxy have separate limits', '127.0.0.1', '192.0.2.2', 200],
    ['only the address that the proxy appended counts', '127.0.0.1', '192.0.2.2, 192.0.2.1', 429],
  ])('%s', async (_description, TRUSTED_PROXIES, forwardedFor, expectedStatus) => {
    const api = await startExhaustedApi({ TRUSTED_PROXIES });

    const response = await api.postReverse(PORTO, { 'x-forwarded-for': forwardedFor });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('database outage', () => {
  test.each(['postReverse', 'getHealth'] as const)('%s gets 503', async (sendRequest) => {
    const api = await startApi();
    await startOutage();

    expect((await api[sendRequest]()).status).toBe(503);
  });

  test('purchases are still checked', async () => {
    const api = await startApi({}, { android: async () => 'owned' });
    await startOutage();

    expect(await (await api.postVerify()).json()).toEqual({ status: 'owned' });
  });

  test('the server recovers without a restart', async () => {
    const api = await startApi();
    await startOutage();
    await api.postReverse();

    await database.setReachable(true);

    expect((await api.postReverse()).status).toBe(200);
  });

  test('the server starts during an outage and reports it', async () => {
    await startOutage();

    expect((await startApi()).logMessages.join()).toContain('database is unreachable');
  });
});

describe('alerts', () => {
  async function startInbox() {
    const inbox = await startSmtpInbox();
    cleanUpSteps.push(inbox.stop);
    return { inbox, settings: { SMTP_URL: inbox.url, ALERT_EMAIL: 'operator@example.org' } };
  }

  test('an outage sends one mail, without the coordinate', async () => {
    const { inbox, settings } = await startInbox();
    const api = await startApi(settings);
    await startOutage();

    await Promise.all([api.postReverse(), api.postReverse(), api.getHealth()]);
    await api.stop();

    expect(inbox.messages).toHaveLength(1);
    expect(inbox.messages[0]!.source).not.toMatch(/41\.14|8\.61/);
  });

  test('rejected store credentials send a mail, without the token', async () => {
    const { inbox, settings } = await startInbox();
    const playStore = await startMockPlayStore();
    cleanUpSteps.push(playStore.stop);
    playStore.responsesByToken.set('secret-token', createErrorResponse(403, 'secret-token denied'));
    const api = await startApi(settings, { android: playStore.verifier });

    await api.postVerify();
    await api.stop();

    expect(inbox.messages[0]!.source).toContain('play_store_credentials_rejected');
    expect(inbox.messages[0]!.source + api.logMessages.join()).not.toContain('secret-token');
  });
});

test('an unexpected error reaches neither the log nor the response', async () => {
  const api = await startApi({}, { android: (token) => Promise.reject(new TypeError(token)) });

  const response = await api.postVerify();

  expect([response.status, await response.json()]).toEqual([500, { error: 'internal_error' }]);
  expect(api.logMessages.at(-1)).toBe('/entitlement/verify failed (TypeError).');
});
