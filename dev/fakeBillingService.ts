import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  StoreRefusalError,
  type BillingService,
  type Ownership,
  type Purchased,
  type PurchaseResult,
} from '@/lib/billing/BillingService';

type FakeBillingState = {
  connection: 'online' | 'offline' | 'hang';
  /** The outcome of the payment sheet. */
  payment: PurchaseResult['status'] | 'refused' | 'hang';
  /** What the store account holds. It is independent of the app's storage. */
  account: Ownership['status'];
  /** After a reinstall, the device reports no purchase until `restore` or `buy` syncs it. */
  device: 'synced' | 'reinstalled';
  chargeCount: number;
};

export type FakeBillingService = BillingService & StoreApi<FakeBillingState>;

const PURCHASED: Purchased = { status: 'purchased', transactionId: 'fake-transaction' };

function waitForever(): Promise<never> {
  return new Promise(() => {});
}

/** An in-memory app store. `setState` selects its outcomes; `getState` shows what it recorded. */
export function createFakeBillingService(
  initialState?: Partial<FakeBillingState>,
): FakeBillingService {
  const store = createStore<FakeBillingState>(() => ({
    connection: 'online',
    payment: 'purchased',
    account: 'notOwned',
    device: 'synced',
    chargeCount: 0,
    ...initialState,
  }));

  async function connectToStore(): Promise<void> {
    const { connection } = store.getState();
    if (connection === 'offline') throw new Error('The fake store connection is "offline".');
    if (connection === 'hang') await waitForever();
  }

  async function syncDevice(): Promise<void> {
    await connectToStore();
    store.setState({ device: 'synced' });
  }

  function getOwnership(): Ownership {
    const { account, device } = store.getState();
    if (device === 'reinstalled') return { status: 'notOwned' };
    return account === 'purchased' ? PURCHASED : { status: account };
  }

  async function processPayment(): Promise<PurchaseResult> {
    const { account, payment, chargeCount } = store.getState();
    if (account === 'purchased') return PURCHASED;
    if (payment === 'hang') return waitForever();
    if (payment === 'refused') throw new StoreRefusalError('The fake payment is "refused".');
    if (payment !== 'cancelled') store.setState({ account: payment, chargeCount: chargeCount + 1 });
    return payment === 'purchased' ? PURCHASED : { status: payment };
  }

  return {
    ...store,
    getPrice: () => connectToStore().then(() => '¥480'),
    buy: () => syncDevice().then(processPayment),
    restore: () => syncDevice().then(getOwnership),
    getEntitlement: () => connectToStore().then(getOwnership),
    onEntitlementChange: (listener) =>
      store.subscribe((state, previousState) => {
        if (state.account !== previousState.account) listener();
      }),
  };
}
