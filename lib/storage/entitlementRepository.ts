import { z } from 'zod';

import type { KeyValueStorage } from './keyValueStorage';
import { parseJson } from './parseJson';
import { retryOnce } from './retryOnce';
import { STORAGE_KEYS } from './storageKeys';

const entitlementSchema = z.object({
  adsRemoved: z.boolean(),
  productId: z.string(),
  transactionId: z.string().nullable(),
  verifiedAt: z.iso.datetime().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

/** Resolves to null when no valid entitlement is cached. Rejects when the read fails. */
export async function loadEntitlement(storage: KeyValueStorage): Promise<Entitlement | null> {
  return parseJson(await storage.getItem(STORAGE_KEYS.entitlement), entitlementSchema);
}

/** Rejects when the write and its one retry fail. */
export function saveEntitlement(storage: KeyValueStorage, entitlement: Entitlement): Promise<void> {
  return retryOnce(() => storage.setItem(STORAGE_KEYS.entitlement, JSON.stringify(entitlement)));
}
