import { createFakeStorage } from '@/test/support/fakeStorage';

import { loadEntitlement, saveEntitlement } from './entitlementRepository';

const ENTITLEMENT = {
  adsRemoved: true,
  productId: 'remove_ads',
  transactionId: '1000',
  verifiedAt: '2027-01-08T00:00:00.000Z',
};

it('saves an entitlement despite one failed write', async () => {
  const storage = createFakeStorage();
  storage.writeFailureCount = 1;
  await saveEntitlement(storage, ENTITLEMENT);

  expect(await loadEntitlement(storage)).toEqual(ENTITLEMENT);
});

it('rejects when the retry fails too', async () => {
  const storage = createFakeStorage();
  storage.writeFailureCount = 2;

  await expect(saveEntitlement(storage, ENTITLEMENT)).rejects.toThrow('Simulated setItem failure.');
});

it.each(['{"adsRem', '{"adsRemoved":"yes"}'])(
  'loads the corrupt record %s as null',
  async (row) => {
    expect(await loadEntitlement(createFakeStorage([['kazunote:entitlement', row]]))).toBeNull();
  },
);
