import { readServerConfig, type Environment } from '../config';
import type { PurchaseVerifiers } from '../entitlement/verifyPurchase';
import { startServer, type RunningServer } from '../startServer';

export interface TestServer extends RunningServer {
  logMessages: string[];
}

/** Starts the server in this process, on a free loopback port. */
export async function startTestServer(
  settings: Environment,
  verifiers: Partial<PurchaseVerifiers> = {},
): Promise<TestServer> {
  const logMessages: string[] = [];
  const server = await startServer(
    readServerConfig({ PORT: '0', RATE_LIMIT_PER_MINUTE: '1000000', ...settings }),
    { ios: null, android: null, ...verifiers },
    (_level, message) => logMessages.push(message),
  );
  return { ...server, logMessages };
}

/** Sends a string as it is and any other body as JSON. */
export function postJson(
  url: string,
  body: unknown,
  headers: Record<string, string> = {},
): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
}
