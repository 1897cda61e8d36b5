import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type BillingService,
  type Ownership,
  REMOVE_ADS_PRODUCT_ID,
  StoreRefusalError,
} from '@/lib/billing/BillingService';
import { loadEntitlement, saveEntitlement } from '@/lib/storage/entitlementRepository';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

type StoreFailure = { status: 'refused' } | { status: 'unavailable' };

export type EntitlementState = {
  /** Null until the cache or the store has answered. */
  adsRemoved: boolean | null;
  purchaseStatus: 'idle' | 'buying' | 'pending' | 'cancelled' | StoreFailure['status'];
  restoreStatus: 'idle' | 'restoring' | 'notOwned' | StoreFailure['status'];
  hasSaveFailed: boolean;
  loadCachedEntitlement(): Promise<void>;
  /** Asks the store. A failure keeps the current value; only `notOwned` clears it. */
  verifyEntitlement(): Promise<void>;
  buyAdRemoval(): Promise<void>;
  restorePurchase(): Promise<void>;
};

/** False while the entitlement is unknown, so that a buyer never sees a banner. */
export function canShowAds({ adsRemoved }: EntitlementState): boolean {
  return adsRemoved === false;
}

function classifyFailure(error: unknown): StoreFailure {
  return { status: error instanceof StoreRefusalError ? 'refused' : 'unavailable' };
}

/** The rules for the ad removal purchase, for any `BillingService`. */
export function createEntitlementStore(
  billing: BillingService,
  storage: KeyValueStorage,
): StoreApi<EntitlementState> {
  let confirmationCount = 0;
  let lastSave = Promise.resolve();

  return createStore<EntitlementState>((set, get) => {
    function setEntitlement(adsRemoved: boolean, transactionId: string | null): void {
      set({ adsRemoved });
      const entitlement = {
        adsRemoved,
        productId: REMOVE_ADS_PRODUCT_ID,
        transactionId,
        verifiedAt: new Date().toISOString(),
      };
      // One save at a time, so that an older one can never finish after a newer one.
      lastSave = lastSave
        .then(() => saveEntitlement(storage, entitlement))
        .then(
          () => set({ hasSaveFailed: false }),
          () => set({ hasSaveFailed: true }),
        );
    }

    function applyOwnership(ownership: Ownership): void {
      if (ownership.status === 'purchased') {
        confirmationCount += 1;
        set({ purchaseStatus: 'idle', restoreStatus: 'idle' });
        setEntitlement(true, ownership.transactionId);
      } else if (ownership.status === 'pending') {
        set({ purchaseStatus: 'pending' });
      } else if (get().adsRemoved !== false) {
        // purchaseStatus stays: StoreKit reports a purchase that awaits approval as not owned.
        setEntitlement(false, null);
      }
    }

    /** Resolves to null when the store confirmed a purchase while `request` was in flight. */
    async function discardStaleResponse<Result>(request: Promise<Result>): Promise<Result | null> {
      const countAtRequest = confirmationCount;
      const result = await request;
      return confirmationCount === countAtRequest ? result : null;
    }

    function isStoreBusy(): boolean {
      return get().purchaseStatus === 'buying' || get().restoreStatus === 'restoring';
    }

    return {
      adsRemoved: null,
      purchaseStatus: 'idle',
      restoreStatus: 'idle',
      hasSaveFailed: false,

      async loadCachedEntitlement() {
        const adsRemoved = await loadEntitlement(storage).then(
          (entitlement) => entitlement?.adsRemoved ?? false,
          () => null,
        );
        set({ adsRemoved });
      },

      async verifyEntitlement() {
        const ownership = await discardStaleResponse(billing.getEntitlement().catch(() => null));
        if (ownership) applyOwnership(ownership);
      },

      async buyAdRemoval() {
        if (isStoreBusy()) return;
        set({ purchaseStatus: 'buying', restoreStatus: 'idle' });
        const result = await billing.buy().catch(classifyFailure);
        if (result.status === 'purchased') applyOwnership(result);
        else set({ purchaseStatus: result.status });
      },

      async restorePurchase() {
        if (isStoreBusy()) return;
        set({ purchaseStatus: 'idle', restoreStatus: 'restoring' });
        try {
          const result = await discardStaleResponse(billing.restore());
          if (!result) return;
          set({ restoreStatus: result.status === 'notOwned' ? 'notOwned' : 'idle' });
          if (result.status !== 'cancelled') applyOwnership(result);
        } catch (error) {
          set({ restoreStatus: classifyFailure(error).status });
        }
      },
    };
  });
}
