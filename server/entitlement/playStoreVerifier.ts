import { createPrivateKey } from 'node:crypto';
import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import * as v from 'valibot';
import { PLUS_PRODUCT_ID } from '../../src/core/backend/apiSchemas';
import type { PlayStoreConfig } from '../config';
import { UnavailableError } from '../unavailableError';
import { readCredentialFile } from './readCredentialFile';
import { STORE_TIMEOUT_MS, type PurchaseStatus, type PurchaseVerifier } from './verifyPurchase';

const INVALID_TOKEN_STATUSES = [400, 404, 410];
const REJECTED_CREDENTIALS_STATUSES = [401, 403];

const STATUSES_BY_PURCHASE_STATE: Record<string, PurchaseStatus> = {
  PURCHASED: 'owned',
  PENDING: 'pending',
  CANCELLED: 'not_owned',
};

const ServiceAccountSchema = v.object({ client_email: v.string(), private_key: v.string() });

const HttpErrorSchema = v.object({ response: v.object({ status: v.number(), data: v.unknown() }) });

/** A 404 for our own package name is a configuration fault and says nothing about the token. */
const UnknownPackageSchema = v.object({
  error: v.object({ errors: v.tuple([v.object({ reason: v.literal('applicationNotFound') })]) }),
});

function parseServiceAccount(content: Buffer): v.InferOutput<typeof ServiceAccountSchema> {
  const serviceAccount = v.parse(ServiceAccountSchema, JSON.parse(content.toString()));
  createPrivateKey(serviceAccount.private_key);
  return serviceAccount;
}

function getResponse(error: unknown): { status: number; data: unknown } | null {
  return v.is(HttpErrorSchema, error) ? error.response : null;
}

function createUnavailableError(error: unknown, rejectionStatuses: number[]): UnavailableError {
  const response = getResponse(error);
  if (!response) return new UnavailableError('Google Play', 'NO_RESPONSE');
  return new UnavailableError(
    'Google Play',
    `HTTP ${response.status}`,
    rejectionStatuses.includes(response.status) ? 'play_store_credentials_rejected' : undefined,
  );
}

function getPurchaseStatus(purchase: androidpublisher_v3.Schema$ProductPurchaseV2): PurchaseStatus {
  const status = STATUSES_BY_PURCHASE_STATE[purchase.purchaseStateContext?.purchaseState ?? ''];
  if (!status) throw new UnavailableError('Google Play', 'UNKNOWN_PURCHASE_STATE');
  const isPlus = purchase.productLineItem?.some((item) => item.productId === PLUS_PRODUCT_ID);
  return isPlus ? status : 'not_owned';
}

export function createPlayStoreVerifier(
  { packageName, serviceAccountPath }: PlayStoreConfig,
  fetchImplementation: typeof fetch = fetch,
): PurchaseVerifier {
  const serviceAccount = readCredentialFile(
    'PLAY_STORE_SERVICE_ACCOUNT_FILE',
    serviceAccountPath,
    parseServiceAccount,
  );
  const authClient = new auth.JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: { fetchImplementation, timeout: STORE_TIMEOUT_MS },
  });
  // The app retries an unavailable check.
  const { productsv2 } = androidpublisher({
    version: 'v3',
    auth: authClient,
    retry: false,
  }).purchases;

  return async (token) => {
    // A separate step, because OAuth answers 400 for a bad key and the API for a bad purchase token.
    await authClient.getAccessToken().catch((error: unknown) => {
      throw createUnavailableError(error, [400, ...REJECTED_CREDENTIALS_STATUSES]);
    });

    let purchase: androidpublisher_v3.Schema$ProductPurchaseV2;
    try {
      purchase = (await productsv2.getproductpurchasev2({ packageName, token })).data;
    } catch (error) {
      const response = getResponse(error);
      if (v.is(UnknownPackageSchema, response?.data)) throw createUnavailableError(error, [404]);
      if (response && INVALID_TOKEN_STATUSES.includes(response.status)) return 'not_owned';
      throw createUnavailableError(error, REJECTED_CREDENTIALS_STATUSES);
    }
    return getPurchaseStatus(purchase);
  };
}
