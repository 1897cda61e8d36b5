/** The non-consumable product, under the same ID in App Store Connect and Play Console. */
export const REMOVE_ADS_PRODUCT_ID = 'kazunote.remove_ads';

export type Purchased = { status: 'purchased'; transactionId: string | null };
export type PurchaseResult = Purchased | { status: 'pending' } | { status: 'cancelled' };
export type Ownership = Purchased | { status: 'pending' } | { status: 'notOwned' };
export type RestoreResult = Ownership | { status: 'cancelled' };

/** The store answered and declined. Every other rejection means that the store is unavailable. */
export class StoreRefusalError extends Error {}

export interface BillingService {
  /** Resolves to the price as the store formats it, such as "¥480". */
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt, so call it only on a user action. */
  restore(): Promise<RestoreResult>;
  /** Shows no prompt. Resolves to `notOwned` only when the store is reachable. */
  getEntitlement(): Promise<Ownership>;
  /**
   * Calls `listener` when ownership may have changed outside `buy`: a pending payment completes or
   * a purchase is refunded. Returns the function that removes `listener`.
   */
  onEntitlementChange(listener: () => void): () => void;
}
