import { useCallback, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

import { useScreenAppearance } from './useScreenAppearance';

type StorePrice = {
  /** Null before the first response, and while the store is unavailable. */
  price: string | null;
  isLoading: boolean;
  loadPrice: () => Promise<void>;
};

/** Loads the price on each screen appearance, since it depends on the store account's region. */
export function useStorePrice(): StorePrice {
  const { billing } = useServices();
  const [price, setPrice] = useState<string | null>(null);
  const [isLoading, setIsLoading] = useState(true);

  const loadPrice = useCallback(async () => {
    setIsLoading(true);
    setPrice(await billing.getPrice().catch(() => null));
    setIsLoading(false);
  }, [billing]);
  useScreenAppearance(loadPrice);

  return { price, isLoading, loadPrice };
}
