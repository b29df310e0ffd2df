import { setTimeout as sleep } from 'node:timers/promises';
import { replaceGazetteer } from './gazetteer/replaceGazetteer';
import { spawnServer } from './testing/spawnServer';
import { connectClient, createTestDatabase, type TestDatabase } from './testing/testDatabase';
import { postJson } from './testing/testServer';

const PORTO = { latitude: 41.14961, longitude: -8.61099 };

let database: TestDatabase;

beforeAll(async () => {
  database = await createTestDatabase();
  await replaceGazetteer(database.url, []);
});
afterAll(() => database.drop());

async function waitUntil(isDone: () => boolean | Promise<boolean>) {
  while (!(await isDone())) await sleep(20);
}

test('without DATABASE_URL the process exits and names the setting', async () => {
  await expect(spawnServer({})).rejects.toThrow('exited with 1: DATABASE_URL is not set');
});

test('the process prints no coordinate, token or client address', async () => {
  const server = await spawnServer({ DATABASE_URL: database.url, TRUSTED_PROXIES: '127.0.0.1' });
  const sendRequest = (path: string, body: unknown) =>
    postJson(server.url + path, body, { 'x-forwarded-for': '192.0.2.77' });

  await sendRequest('/geocode/reverse', PORTO);
  await sendRequest('/geocode/reverse', '{"latitude": 41.14961,');
  await sendRequest('/geocode/reverse', { ...PORTO, longitude: 941.14961 });
  await sendRequest('/unknown?latitude=41.14961', PORTO);
  await sendRequest('/entitlement/verify', { platform: 'ios', purchaseToken: 'secret-token' });
  await database.setReachable(false);
  await sendRequest('/geocode/reverse', PORTO);
  await database.setReachable(true);
  await server.stop();

  expect(server.getOutput()).toContain('database is unreachable');
  expect(server.getOutput()).not.toMatch(/41\.14961|8\.61099|secret-token|192\.0\.2\.77/);
});

test('on SIGTERM the process finishes the request in flight and exits with 0', async () => {
  const server = await spawnServer({ DATABASE_URL: database.url, STATEMENT_TIMEOUT_MS: '60000' });
  await postJson(`${server.url}/geocode/reverse`, PORTO);
  const lockHolder = await connectClient(database.url);
  await lockHolder.query('BEGIN; LOCK TABLE gazetteer.cities');
  const response = postJson(`${server.url}/geocode/reverse`, PORTO);
  await waitUntil(async () => {
    const { rowCount } = await lockHolder.query(
      "SELECT FROM pg_locks WHERE NOT granted AND relation = 'gazetteer.cities'::regclass",
    );
    return rowCount !== 0;
  });

  const exitCode = server.stop();
  await waitUntil(() => server.getOutput().includes('Shutting down'));
  await lockHolder.end();

  expect([(await response).status, await exitCode]).toEqual([200, 0]);
});
