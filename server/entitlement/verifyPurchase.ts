import type { EntitlementRequest, EntitlementResponse } from '../../src/core/backend/apiSchemas';
import { UnavailableError } from '../unavailableError';

export type PurchaseStatus = EntitlementResponse['status'];

/** Throws `UnavailableError` when the store gives no verdict on the token. */
export type PurchaseVerifier = (purchaseToken: string) => Promise<PurchaseStatus>;

/** `null` for a store without credentials. */
export type PurchaseVerifiers = Record<EntitlementRequest['platform'], PurchaseVerifier | null>;

/** Shorter than the app's own limit. Apple's client has no timeout option. */
export const STORE_TIMEOUT_MS = 8_000;

const STORE_NAMES = { ios: 'App Store', android: 'Google Play' } as const;

export async function verifyPurchase(
  verifiers: PurchaseVerifiers,
  { platform, purchaseToken }: EntitlementRequest,
): Promise<PurchaseStatus> {
  const verifier = verifiers[platform];
  if (!verifier) throw new UnavailableError(STORE_NAMES[platform], 'NOT_CONFIGURED');

  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new UnavailableError(STORE_NAMES[platform], 'TIMEOUT')),
      STORE_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([verifier(purchaseToken), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
