import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface MockResponse {
  status: number;
  body: unknown;
}

interface MockHttpServer {
  url: string;
  stop(): Promise<void>;
}

export async function startMockHttpServer(
  getResponse: (request: IncomingMessage) => MockResponse,
): Promise<MockHttpServer> {
  const server = createServer((request, response) => {
    const { status, body } = getResponse(request);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => server.close(() => resolve())),
  };
}
