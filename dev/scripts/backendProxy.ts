import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': 'content-type',
};

/**
 * Forwards requests to the backend on loopback and adds the CORS headers that a browser needs and
 * a phone does not. Returns the URL of the proxy.
 */
export async function startBackendProxy(backendPort: number): Promise<string> {
  const server = createServer((incoming, outgoing) => {
    const { method, headers, url: path } = incoming;
    if (method === 'OPTIONS') return void outgoing.writeHead(204, CORS_HEADERS).end();

    const target = { host: '127.0.0.1', port: backendPort, method, headers, path };
    const forwarded = request(target, (response) => {
      outgoing.writeHead(response.statusCode ?? 502, { ...response.headers, ...CORS_HEADERS });
      response.pipe(outgoing);
    });
    forwarded.on('error', () => outgoing.destroy());
    incoming.pipe(forwarded);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
