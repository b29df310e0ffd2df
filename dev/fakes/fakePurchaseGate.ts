import type { PurchaseGate, PurchaseOutcome } from '../../src/core/purchase/purchaseGate';

export interface FakePurchaseGate extends PurchaseGate {
  /** The outcome of `buy`. The default is 'owned'. */
  setBuyOutcome(outcome: PurchaseOutcome): void;
  /** The outcome of `restore`. By default it finds a purchase only if the store account has one. */
  setRestoreOutcome(outcome: PurchaseOutcome): void;
  /** Null simulates an unreachable store. */
  setPrice(price: string | null): void;
  /** The verdict of `isOwned`. It does not write `plus_owned`; the next sync does. */
  setOwned(isOwned: boolean | null): void;
  /** Simulates a pending payment that is approved later. */
  completePendingPurchase(): void;
  /** Delays `getPrice`, `buy` and `restore` until the returned function is called. */
  pauseResponses(): () => void;
}

export function createFakePurchaseGate(): FakePurchaseGate {
  const listeners = new Set<() => void>();
  let price: string | null = '£14.99';
  let buyOutcome: PurchaseOutcome = 'owned';
  let restoreOutcome: PurchaseOutcome | null = null;
  let verdict: boolean | null = null;
  let hasUnfinishedPurchase = false;
  let pause = Promise.resolve();

  return {
    async getPrice() {
      await pause;
      return price;
    },
    async buy() {
      await pause;
      if (buyOutcome === 'owned') verdict = true;
      return buyOutcome;
    },
    async restore() {
      await pause;
      return restoreOutcome ?? (verdict ? 'owned' : 'nothing_to_restore');
    },
    async isOwned() {
      if (verdict) hasUnfinishedPurchase = false;
      return verdict;
    },
    hasUnfinishedPurchase: async () => hasUnfinishedPurchase,
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setBuyOutcome(outcome) {
      buyOutcome = outcome;
    },
    setRestoreOutcome(outcome) {
      restoreOutcome = outcome;
    },
    setPrice(nextPrice) {
      price = nextPrice;
    },
    setOwned(isOwned) {
      verdict = isOwned;
    },
    completePendingPurchase() {
      verdict = true;
      hasUnfinishedPurchase = true;
      listeners.forEach((listener) => listener());
    },
    pauseResponses() {
      const { promise, resolve } = Promise.withResolvers<undefined>();
      pause = promise;
      return () => resolve(undefined);
    },
  };
}
