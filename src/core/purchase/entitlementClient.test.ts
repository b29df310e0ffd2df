import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createEntitlementClient } from './entitlementClient';

const REQUEST = { platform: 'ios', purchaseToken: 'token' } as const;

let server: Server | undefined;

async function startServer(listener: RequestListener) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

afterEach(() => {
  server?.closeAllConnections();
  server?.close();
});

test('verify posts only the platform and the token', async () => {
  const requests: unknown[] = [];
  const backendUrl = await startServer(async (request, response) => {
    requests.push([request.method, request.url, JSON.parse(await text(request))]);
    response.end();
  });
  const requestWithExtraField = { ...REQUEST, transactionDate: 1 };

  await createEntitlementClient({ backendUrl: `${backendUrl}/` }).verify(requestWithExtraField);

  expect(requests).toEqual([['POST', '/entitlement/verify', REQUEST]]);
});

test.each([
  [200, '{"status":"owned"}', 'owned'],
  [200, '{"status":"pending"}', 'pending'],
  [200, '{"status":"not_owned"}', 'not_owned'],
  [200, '<html>Sign in to the Wi-Fi</html>', 'unavailable'],
  [200, '{"status":"yes"}', 'unavailable'],
  [429, '{"error":"rate_limited"}', 'unavailable'],
  [503, '{"status":"not_owned"}', 'unavailable'],
])('HTTP %i with %s gives %s', async (statusCode, body, expectedStatus) => {
  const backendUrl = await startServer((_request, response) =>
    response.writeHead(statusCode).end(body),
  );

  expect(await createEntitlementClient({ backendUrl }).verify(REQUEST)).toBe(expectedStatus);
});

test('a backend that does not answer is unavailable', async () => {
  const backendUrl = await startServer(() => undefined);

  expect(await createEntitlementClient({ backendUrl, timeoutMs: 20 }).verify(REQUEST)).toBe(
    'unavailable',
  );
});

test('a build without a backend is unavailable', async () => {
  expect(await createEntitlementClient({ backendUrl: null }).verify(REQUEST)).toBe('unavailable');
});
