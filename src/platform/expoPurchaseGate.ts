import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import { PLUS_PRODUCT_ID } from '../core/backend/apiSchemas';
import type { EntitlementClient, EntitlementStatus } from '../core/purchase/entitlementClient';
import type { PurchaseGate, PurchaseOutcome } from '../core/purchase/purchaseGate';

const OUTCOMES_BY_STATUS: Record<EntitlementStatus, PurchaseOutcome> = {
  owned: 'owned',
  pending: 'pending',
  not_owned: 'refused',
  unavailable: 'unverified',
};

/** With several purchases, such as a refunded one and its replacement, the first listed wins. */
const STATUS_PRECEDENCE: EntitlementStatus[] = ['owned', 'unavailable', 'pending', 'not_owned'];

const STORE_UNREACHABLE_CODES: unknown[] = [
  ErrorCode.BillingUnavailable,
  ErrorCode.ConnectionClosed,
  ErrorCode.IapNotAvailable,
  ErrorCode.InitConnection,
  ErrorCode.NetworkError,
  ErrorCode.NotPrepared,
  ErrorCode.QueryProduct,
  ErrorCode.RemoteError,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
];

function getErrorCode(error: unknown): unknown {
  return error instanceof Object && 'code' in error ? error.code : undefined;
}

function toFailedPurchaseOutcome(code: unknown): PurchaseOutcome {
  if (code === ErrorCode.UserCancelled) return 'cancelled';
  if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return 'pending';
  return STORE_UNREACHABLE_CODES.includes(code) ? 'store_unreachable' : 'refused';
}

function isPlus(purchase: Purchase): boolean {
  return purchase.productId === PLUS_PRODUCT_ID;
}

function isAcknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

async function listPlusPurchases(): Promise<Purchase[]> {
  // Inactive items include a refunded App Store purchase, which lets the backend revoke Plus.
  const purchases = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
  return purchases.filter(isPlus);
}

/** The store can report one attempt through a listener, through the promise, or through both. */
async function requestPlusPurchase(): Promise<Purchase> {
  const { promise, resolve, reject } = Promise.withResolvers<Purchase>();
  const resolveIfPlus = (purchase: Purchase | null | undefined): void => {
    if (purchase && isPlus(purchase)) resolve(purchase);
  };
  const subscriptions = [purchaseUpdatedListener(resolveIfPlus), purchaseErrorListener(reject)];
  requestPurchase({
    type: 'in-app',
    request: { apple: { sku: PLUS_PRODUCT_ID }, google: { skus: [PLUS_PRODUCT_ID] } },
  }).then((result) => [result].flat().forEach(resolveIfPlus), reject);

  try {
    return await promise;
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

/** Every operation calls `initConnection`, because Google Play can disconnect at any time. */
export function createExpoPurchaseGate(entitlementClient: EntitlementClient): PurchaseGate {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  let isBuying = false;

  async function verifyAndFinish(purchase: Purchase): Promise<EntitlementStatus> {
    if (purchase.purchaseState === 'pending') return 'pending';
    const { purchaseToken } = purchase;
    if (!purchaseToken) return 'unavailable';

    const status = await entitlementClient.verify({ platform, purchaseToken });
    if (status === 'owned' && !isAcknowledged(purchase)) {
      // After a failure the store still lists it as unfinished, and the next foreground retries.
      await finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
    }
    return status;
  }

  /** Returns undefined when the store lists no purchase of Plus. */
  async function verifyListedPurchases(): Promise<EntitlementStatus | undefined> {
    const statuses = await Promise.all((await listPlusPurchases()).map(verifyAndFinish));
    return STATUS_PRECEDENCE.find((status) => statuses.includes(status));
  }

  async function restore(): Promise<PurchaseOutcome> {
    try {
      await initConnection();
      await restorePurchases();
      const status = await verifyListedPurchases();
      if (status === undefined || status === 'not_owned') return 'nothing_to_restore';
      return OUTCOMES_BY_STATUS[status];
    } catch (error) {
      return getErrorCode(error) === ErrorCode.UserCancelled ? 'cancelled' : 'store_unreachable';
    }
  }

  return {
    restore,

    async getPrice() {
      try {
        await initConnection();
        const products = await fetchProducts({ skus: [PLUS_PRODUCT_ID], type: 'in-app' });
        return products?.[0]?.displayPrice ?? null;
      } catch {
        return null;
      }
    },

    async buy() {
      isBuying = true;
      try {
        await initConnection();
        return OUTCOMES_BY_STATUS[await verifyAndFinish(await requestPlusPurchase())];
      } catch (error) {
        const code = getErrorCode(error);
        const isAlreadyOwned =
          code === ErrorCode.AlreadyOwned || code === ErrorCode.DuplicatePurchase;
        return isAlreadyOwned ? await restore() : toFailedPurchaseOutcome(code);
      } finally {
        isBuying = false;
      }
    },

    async isOwned() {
      try {
        await initConnection();
        const status = await verifyListedPurchases();
        return status === 'owned' || status === 'not_owned' ? status === 'owned' : null;
      } catch {
        return null;
      }
    },

    async hasUnfinishedPurchase() {
      try {
        await initConnection();
        if (platform === 'ios') return (await getPendingTransactionsIOS()).some(isPlus);
        return (await listPlusPurchases()).some((purchase) => !isAcknowledged(purchase));
      } catch {
        return false;
      }
    },

    subscribeToPurchases(listener) {
      const subscription = purchaseUpdatedListener((purchase) => {
        if (!isBuying && isPlus(purchase)) listener();
      });
      return () => subscription.remove();
    },
  };
}
