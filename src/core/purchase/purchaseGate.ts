/**
 * - `pending`: the store is waiting for a payment or an approval.
 * - `refused`: the store declined the payment, or the backend rejected the purchase.
 * - `unverified`: the store has a purchase, but the backend could not check it.
 */
export type PurchaseOutcome =
  | 'owned'
  | 'pending'
  | 'cancelled'
  | 'refused'
  | 'unverified'
  | 'store_unreachable'
  | 'nothing_to_restore';

/** Sells Plus through the store and verifies it with the backend. No method rejects. */
export interface PurchaseGate {
  /** Returns the store's localized price, or null when the store cannot supply it. */
  getPrice(): Promise<string | null>;
  buy(): Promise<PurchaseOutcome>;
  /** May prompt for the store account, so only a user action calls it. */
  restore(): Promise<PurchaseOutcome>;
  /**
   * Verifies and finishes the purchases that the store lists, without a prompt. Returns null when
   * there is no verdict: the backend is unreachable, or the store lists no completed purchase,
   * which also happens offline or signed out.
   */
  isOwned(): Promise<boolean | null>;
  /** Asks only the store. Google refunds a purchase that stays unfinished for three days. */
  hasUnfinishedPurchase(): Promise<boolean>;
  /** Reports purchases that complete outside `buy`. Returns the function that unsubscribes. */
  subscribeToPurchases(listener: () => void): () => void;
}
