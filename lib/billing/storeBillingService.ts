import {
  requireStoreBillingModule,
  type StoreErrorCode,
  type StorePurchase,
} from '@/modules/store-billing';

import {
  REMOVE_ADS_PRODUCT_ID,
  StoreRefusalError,
  type BillingService,
  type Ownership,
  type Purchased,
  type PurchaseResult,
  type RestoreResult,
} from './BillingService';

function hasErrorCode(error: unknown, code: StoreErrorCode): boolean {
  return error instanceof Object && 'code' in error && error.code === code;
}

/** Maps a cancellation to its result and rethrows every other error as `BillingService` defines. */
function mapStoreError(error: unknown): { status: 'cancelled' } {
  if (hasErrorCode(error, 'ERR_STORE_CANCELLED')) return { status: 'cancelled' };
  if (hasErrorCode(error, 'ERR_STORE_UNAVAILABLE')) throw error;
  throw new StoreRefusalError(`The store refused ${REMOVE_ADS_PRODUCT_ID}.`, { cause: error });
}

/** Sells ad removal through StoreKit 2 on iOS and Play Billing on Android. */
export function createStoreBillingService(): BillingService {
  const store = requireStoreBillingModule();

  function getPrice(): Promise<string> {
    return store.getPrice(REMOVE_ADS_PRODUCT_ID);
  }

  function acceptPurchase(purchase: StorePurchase): Purchased | { status: 'pending' } {
    if (purchase.state === 'pending') return { status: 'pending' };
    // Play refunds a purchase that is unacknowledged after 3 days. Each entitlement check repeats
    // this call, so a failure here does not withhold what the user has paid for.
    store.finishPurchases(REMOVE_ADS_PRODUCT_ID).catch((error) => {
      console.warn('finishPurchases failed; the next entitlement check retries it.', error);
    });
    return { status: 'purchased', transactionId: purchase.transactionId ?? null };
  }

  async function getEntitlement(): Promise<Ownership> {
    const purchase = await store.getPurchase(REMOVE_ADS_PRODUCT_ID);
    if (purchase) return acceptPurchase(purchase);
    // Offline, an empty store cache also reports no purchase. The price request rejects then.
    await getPrice();
    return { status: 'notOwned' };
  }

  async function buy(): Promise<PurchaseResult> {
    try {
      return acceptPurchase(await store.requestPurchase(REMOVE_ADS_PRODUCT_ID));
    } catch (error) {
      const existingPurchase =
        hasErrorCode(error, 'ERR_STORE_ALREADY_OWNED') &&
        (await store.getPurchase(REMOVE_ADS_PRODUCT_ID));
      return existingPurchase ? acceptPurchase(existingPurchase) : mapStoreError(error);
    }
  }

  async function restore(): Promise<RestoreResult> {
    try {
      await store.syncPurchases?.();
      return await getEntitlement();
    } catch (error) {
      return mapStoreError(error);
    }
  }

  function onEntitlementChange(listener: () => void): () => void {
    const subscription = store.addListener('onPurchasesChange', listener);
    return () => subscription.remove();
  }

  return { getPrice, buy, restore, getEntitlement, onEntitlementChange };
}
