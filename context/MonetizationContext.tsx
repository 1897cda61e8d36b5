import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StoreApi, useStore } from 'zustand';

import { type AdState, createAdStore } from '@/lib/ads/adStore';
import {
  canShowAds,
  createEntitlementStore,
  type EntitlementState,
} from '@/lib/stores/entitlementStore';
import { subscribeToForeground } from '@/lib/subscribeToForeground';

import { type Services, useServices } from './ServicesContext';
import { useShowToast } from './ToastContext';
import { useRequiredContext } from './useRequiredContext';

type MonetizationStores = {
  entitlementStore: StoreApi<EntitlementState>;
  adStore: StoreApi<AdState>;
};

const MonetizationContext = createContext<MonetizationStores | null>(null);

function createMonetizationStores({ ads, billing, storage }: Services): MonetizationStores {
  const entitlementStore = createEntitlementStore(billing, storage);
  const adStore = createAdStore(ads, () => canShowAds(entitlementStore.getState()));
  return { entitlementStore, adStore };
}

/** Renders `children` only after it has read the cached entitlement. */
export function MonetizationProvider({ children }: { children: ReactNode }): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const services = useServices();
  const [stores] = useState(() => createMonetizationStores(services));
  const [isCacheRead, setIsCacheRead] = useState(false);
  const { hasSaveFailed, loadCachedEntitlement, verifyEntitlement } = useStore(
    stores.entitlementStore,
  );

  useEffect(() => {
    void loadCachedEntitlement().then(() => setIsCacheRead(true));
  }, [loadCachedEntitlement]);

  useEffect(() => {
    // A build without ads sells nothing, so it never contacts the store.
    if (!isCacheRead || !services.ads) return undefined;
    void verifyEntitlement();
    const unsubscribers = [
      services.ads.onLoadResult(stores.adStore.getState().applyLoadResult),
      services.billing.onEntitlementChange(verifyEntitlement),
      // Play may send no event for a payment that completes while the app is in the background.
      subscribeToForeground(verifyEntitlement),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [isCacheRead, services, stores, verifyEntitlement]);

  useEffect(() => {
    if (hasSaveFailed) showToast(t('ads.saveFailed'));
  }, [hasSaveFailed, showToast, t]);

  if (!isCacheRead) return null;
  return <MonetizationContext value={stores}>{children}</MonetizationContext>;
}

export function useEntitlementState(): EntitlementState {
  return useStore(useRequiredContext(MonetizationContext, 'MonetizationContext').entitlementStore);
}

export function useAdState(): AdState {
  return useStore(useRequiredContext(MonetizationContext, 'MonetizationContext').adStore);
}
