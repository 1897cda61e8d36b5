import { createFakeBillingService } from '@/dev/fakeBillingService';
import { loadEntitlement } from '@/lib/storage/entitlementRepository';
import { createFakeStorage } from '@/test/support/fakeStorage';

import { canShowAds, createEntitlementStore } from './entitlementStore';

async function launchStore(fakeState = {}, storage = createFakeStorage()) {
  const billing = createFakeBillingService(fakeState);
  const { getState } = createEntitlementStore(billing, storage);
  await getState().loadCachedEntitlement();
  await getState().verifyEntitlement();
  await jest.runAllTimersAsync();
  return { billing, storage, getState };
}

function respondNotOwnedLate() {
  return new Promise((resolve) => setTimeout(() => resolve({ status: 'notOwned' }), 5_000));
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T09:00:00Z') }));

it('caches the record of a verified purchase', async () => {
  const { storage } = await launchStore({ account: 'purchased' });
  await expect(loadEntitlement(storage)).resolves.toEqual({
    adsRemoved: true,
    productId: 'kazunote.remove_ads',
    transactionId: 'fake-transaction',
    verifiedAt: '2027-01-08T09:00:00.000Z',
  });
});

it('keeps a cached purchase while the store is unreachable', async () => {
  const { storage } = await launchStore({ account: 'purchased' });
  const { getState } = await launchStore({ connection: 'offline' }, storage);
  expect(getState().adsRemoved).toBe(true);
});

it('clears a cached purchase that the store reports as not owned', async () => {
  const { storage } = await launchStore({ account: 'purchased' });
  const { getState } = await launchStore({ account: 'notOwned' }, storage);
  expect(getState().adsRemoved).toBe(false);
  await expect(loadEntitlement(storage)).resolves.toMatchObject({ adsRemoved: false });
});

it.each([
  ['offline', false],
  ['online', true],
])('with an unreadable cache and the store %s, canShowAds is %s', async (connection, expected) => {
  const storage = Object.assign(createFakeStorage(), { readFailureCount: Infinity });
  const { getState } = await launchStore({ connection }, storage);
  expect(canShowAds(getState())).toBe(expected);
});

it.each(['pending', 'cancelled', 'refused'])('keeps ads after a %s payment', async (payment) => {
  const { getState } = await launchStore({ payment });
  await getState().buyAdRemoval();
  expect(getState()).toMatchObject({ adsRemoved: false, purchaseStatus: payment });
});

it('ignores a notOwned response to a check that started before the purchase', async () => {
  const { billing, getState } = await launchStore();
  billing.getEntitlement = respondNotOwnedLate;
  void getState().verifyEntitlement();
  await getState().buyAdRemoval();
  await jest.runAllTimersAsync();
  expect(getState().adsRemoved).toBe(true);
});

it('ignores a notOwned response to a restore that started before the purchase', async () => {
  const { billing, getState } = await launchStore();
  billing.restore = respondNotOwnedLate;
  void getState().restorePurchase();
  billing.setState({ account: 'purchased' });
  await getState().verifyEntitlement();
  await jest.runAllTimersAsync();
  expect(getState()).toMatchObject({ adsRemoved: true, restoreStatus: 'idle' });
});

it('caches a purchase although an earlier write is slow', async () => {
  const { billing, storage, getState } = await launchStore({ account: 'purchased' });
  storage.beforeCall = jest
    .fn()
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 5_000)));
  billing.setState({ account: 'notOwned' });
  await getState().verifyEntitlement();
  await getState().buyAdRemoval();
  await jest.runAllTimersAsync();
  await expect(loadEntitlement(storage)).resolves.toMatchObject({ adsRemoved: true });
});

it('stays pending while the store reports an unapproved purchase as not owned', async () => {
  const { billing, getState } = await launchStore({ payment: 'pending' });
  await getState().buyAdRemoval();
  billing.setState({ account: 'notOwned' });
  await getState().verifyEntitlement();
  expect(getState().purchaseStatus).toBe('pending');
});

it('opens one payment sheet for concurrent calls', async () => {
  const { billing, getState } = await launchStore();
  const buy = jest.spyOn(billing, 'buy');
  await Promise.all([getState().buyAdRemoval(), getState().buyAdRemoval()]);
  expect(buy).toHaveBeenCalledTimes(1);
});

it('reports nothing for a restore that the user cancels', async () => {
  const { billing, getState } = await launchStore();
  billing.restore = async () => ({ status: 'cancelled' });
  await getState().restorePurchase();
  expect(getState()).toMatchObject({ adsRemoved: false, restoreStatus: 'idle' });
});
