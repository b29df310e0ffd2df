import { createPrivateKey, X509Certificate } from 'node:crypto';
import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  VerificationException,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { PLUS_PRODUCT_ID } from '../../src/core/backend/apiSchemas';
import type { AppStoreConfig } from '../config';
import { getErrorCode } from '../log';
import { UnavailableError } from '../unavailableError';
import { readCredentialFile } from './readCredentialFile';
import type { PurchaseVerifier } from './verifyPurchase';

/** TestFlight and App Review use Sandbox. The library skips signature checks in the other two. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

/**
 * Online checks validate certificates at the current date, which would reject a purchase that
 * outlives its signing certificate. Without them the signing date is used.
 */
const ENABLE_ONLINE_CHECKS = false;

function grantsPlus(transaction: JWSTransactionDecodedPayload): boolean {
  return transaction.productId === PLUS_PRODUCT_ID && transaction.revocationDate === undefined;
}

/** Returns `null` for an invalid signature, another app or another environment. */
async function decodeTransaction(
  verifier: SignedDataVerifier,
  signedTransaction: string,
): Promise<JWSTransactionDecodedPayload | null> {
  try {
    return await verifier.verifyAndDecodeTransaction(signedTransaction);
  } catch (error) {
    if (error instanceof VerificationException) return null;
    throw error;
  }
}

/** A transaction that was signed before a refund stays valid; only the API has its current state. */
async function checkCurrentTransaction(
  apiClient: AppStoreServerAPIClient,
  verifier: SignedDataVerifier,
  transactionId: string,
): Promise<boolean> {
  try {
    const { signedTransactionInfo = '' } = await apiClient.getTransactionInfo(transactionId);
    return grantsPlus(await verifier.verifyAndDecodeTransaction(signedTransactionInfo));
  } catch (error) {
    if (!(error instanceof APIException)) {
      throw new UnavailableError('App Store', getErrorCode(error));
    }
    if (error.apiError === APIError.TRANSACTION_ID_NOT_FOUND) return false;
    const isRejected = [401, 403].includes(error.httpStatusCode);
    throw new UnavailableError(
      'App Store',
      `HTTP ${error.httpStatusCode}`,
      isRejected ? 'app_store_credentials_rejected' : undefined,
    );
  }
}

function readApiKey(path: string): string {
  return readCredentialFile('APP_STORE_API_KEY_FILE', path, (content) =>
    createPrivateKey(content).export({ type: 'pkcs8', format: 'pem' }).toString(),
  );
}

/** Never returns 'pending': StoreKit issues no transaction until a deferred purchase is approved. */
export function createAppStoreVerifier(
  { bundleId, appAppleId, rootCertificatePaths, apiKey }: AppStoreConfig,
  ApiClient: typeof AppStoreServerAPIClient = AppStoreServerAPIClient,
): PurchaseVerifier {
  const rootCertificates = rootCertificatePaths.map((path) =>
    readCredentialFile(
      'APP_STORE_ROOT_CERTIFICATE_FILES',
      path,
      (content) => new X509Certificate(content).raw,
    ),
  );
  const clients = ENVIRONMENTS.map((environment) => ({
    verifier: new SignedDataVerifier(
      rootCertificates,
      ENABLE_ONLINE_CHECKS,
      environment,
      bundleId,
      appAppleId,
    ),
    apiClient:
      apiKey &&
      new ApiClient(readApiKey(apiKey.path), apiKey.keyId, apiKey.issuerId, bundleId, environment),
  }));

  return async (signedTransaction) => {
    for (const { verifier, apiClient } of clients) {
      const transaction = await decodeTransaction(verifier, signedTransaction);
      if (!transaction) continue;
      if (!grantsPlus(transaction) || !transaction.transactionId) return 'not_owned';
      if (!apiClient) return 'owned';
      const isOwned = await checkCurrentTransaction(apiClient, verifier, transaction.transactionId);
      return isOwned ? 'owned' : 'not_owned';
    }
    return 'not_owned';
  };
}
