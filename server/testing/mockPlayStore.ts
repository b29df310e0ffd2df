import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from '../../dev/node/temporaryDirectories';
import { PLUS_PRODUCT_ID } from '../../src/core/backend/apiSchemas';
import { createPlayStoreVerifier } from '../entitlement/playStoreVerifier';
import type { PurchaseVerifier } from '../entitlement/verifyPurchase';
import { startMockHttpServer, type MockResponse } from './mockHttpServer';

const PACKAGE_NAME = 'org.example.journal';
const ACCESS_TOKEN = 'mock-access-token';
const PURCHASE_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases/productsv2/tokens/`;

export interface MockPlayStore {
  /** The real verifier, with its requests redirected to the mock. */
  verifier: PurchaseVerifier;
  responsesByToken: Map<string, MockResponse>;
  rejectServiceAccount(): void;
  stop(): Promise<void>;
}

export function createPurchaseResponse(
  purchaseState: string,
  productId = PLUS_PRODUCT_ID,
): MockResponse {
  return {
    status: 200,
    body: { purchaseStateContext: { purchaseState }, productLineItem: [{ productId }] },
  };
}

export function createErrorResponse(status: number, reason = 'invalid'): MockResponse {
  return { status, body: { error: { code: status, message: reason, errors: [{ reason }] } } };
}

function writeServiceAccount(): string {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const path = join(createTemporaryDirectory(), 'service-account.json');
  const serviceAccount = {
    client_email: 'verifier@example.org',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  writeFileSync(path, JSON.stringify(serviceAccount));
  return path;
}

/** Mocks Google's OAuth token endpoint and `purchases.productsv2.getproductpurchasev2`. */
export async function startMockPlayStore(): Promise<MockPlayStore> {
  const responsesByToken = new Map<string, MockResponse>();
  let oauthResponse: MockResponse = {
    status: 200,
    body: { access_token: ACCESS_TOKEN, expires_in: 3600 },
  };

  const server = await startMockHttpServer(({ url = '', headers }) => {
    if (url === '/token') return oauthResponse;
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return createErrorResponse(401);
    if (!url.startsWith(PURCHASE_PATH)) return createErrorResponse(404, 'notFound');
    const token = decodeURIComponent(url.slice(PURCHASE_PATH.length));
    return responsesByToken.get(token) ?? createErrorResponse(400);
  });

  return {
    verifier: createPlayStoreVerifier(
      { packageName: PACKAGE_NAME, serviceAccountPath: writeServiceAccount() },
      (url, options) => fetch(server.url + new URL(String(url)).pathname, options),
    ),
    responsesByToken,
    rejectServiceAccount() {
      oauthResponse = { status: 400, body: { error: 'invalid_grant' } };
    },
    stop: server.stop,
  };
}
