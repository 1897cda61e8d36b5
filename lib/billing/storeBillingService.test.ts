import { requireStoreBillingModule } from '@/modules/store-billing';

import { StoreRefusalError } from './BillingService';
import { createStoreBillingService } from './storeBillingService';

jest.mock('@/modules/store-billing', () => ({ requireStoreBillingModule: jest.fn() }));

const PAID_PURCHASE = { state: 'purchased', transactionId: 'GPA.1' };
const PURCHASED_RESULT = { status: 'purchased', transactionId: 'GPA.1' };

let nativeModule;
let billing;

function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  nativeModule = {
    getPrice: jest.fn().mockResolvedValue('¥480'),
    requestPurchase: jest.fn().mockResolvedValue(PAID_PURCHASE),
    getPurchase: jest.fn().mockResolvedValue(null),
    finishPurchases: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
  requireStoreBillingModule.mockReturnValue(nativeModule);
  billing = createStoreBillingService();
});

describe('buy', () => {
  it('finishes a paid purchase', async () => {
    await expect(billing.buy()).resolves.toEqual(PURCHASED_RESULT);
    expect(nativeModule.finishPurchases).toHaveBeenCalledWith('kazunote.remove_ads');
  });

  it('does not finish a pending purchase', async () => {
    nativeModule.requestPurchase.mockResolvedValue({ state: 'pending' });
    await expect(billing.buy()).resolves.toEqual({ status: 'pending' });
    expect(nativeModule.finishPurchases).not.toHaveBeenCalled();
  });

  it('reports a paid purchase even when finishing it fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    nativeModule.finishPurchases.mockRejectedValue(createNativeError('ERR_STORE_UNAVAILABLE'));
    await expect(billing.buy()).resolves.toEqual(PURCHASED_RESULT);
  });

  it('resolves as cancelled when the user closes the payment sheet', async () => {
    nativeModule.requestPurchase.mockRejectedValue(createNativeError('ERR_STORE_CANCELLED'));
    await expect(billing.buy()).resolves.toEqual({ status: 'cancelled' });
  });

  it('returns the existing purchase of a product that is already owned', async () => {
    nativeModule.requestPurchase.mockRejectedValue(createNativeError('ERR_STORE_ALREADY_OWNED'));
    nativeModule.getPurchase.mockResolvedValue(PAID_PURCHASE);
    await expect(billing.buy()).resolves.toEqual(PURCHASED_RESULT);
  });

  it('reports a declined payment as a refusal', async () => {
    nativeModule.requestPurchase.mockRejectedValue(createNativeError('ERR_STORE_REFUSED'));
    await expect(billing.buy()).rejects.toBeInstanceOf(StoreRefusalError);
  });

  it('does not report an unavailable store as a refusal', async () => {
    nativeModule.requestPurchase.mockRejectedValue(createNativeError('ERR_STORE_UNAVAILABLE'));
    await expect(billing.buy()).rejects.not.toBeInstanceOf(StoreRefusalError);
  });
});

describe('getEntitlement', () => {
  it('finishes a purchase that completed while the app was closed', async () => {
    nativeModule.getPurchase.mockResolvedValue(PAID_PURCHASE);
    await expect(billing.getEntitlement()).resolves.toEqual(PURCHASED_RESULT);
    expect(nativeModule.finishPurchases).toHaveBeenCalledWith('kazunote.remove_ads');
  });

  it('reports notOwned when a reachable store has no purchase', async () => {
    await expect(billing.getEntitlement()).resolves.toEqual({ status: 'notOwned' });
  });

  it('rejects when an unreachable store has no cached purchase', async () => {
    nativeModule.getPrice.mockRejectedValue(createNativeError('ERR_STORE_UNAVAILABLE'));
    await expect(billing.getEntitlement()).rejects.toThrow('ERR_STORE_UNAVAILABLE');
  });
});

describe('restore', () => {
  it('finds a purchase that appears only after the App Store sync', async () => {
    nativeModule.syncPurchases = async () => {
      nativeModule.getPurchase.mockResolvedValue(PAID_PURCHASE);
    };
    await expect(billing.restore()).resolves.toEqual(PURCHASED_RESULT);
  });

  it('finds a Play promo code purchase, which has no order ID', async () => {
    nativeModule.getPurchase.mockResolvedValue({ state: 'purchased' });
    await expect(billing.restore()).resolves.toEqual({ status: 'purchased', transactionId: null });
  });

  it('resolves as cancelled when the user closes the sign-in prompt', async () => {
    nativeModule.syncPurchases = () => Promise.reject(createNativeError('ERR_STORE_CANCELLED'));
    await expect(billing.restore()).resolves.toEqual({ status: 'cancelled' });
  });
});

it('subscribes an entitlement listener to the native event', () => {
  const listener = jest.fn();
  billing.onEntitlementChange(listener);
  expect(nativeModule.addListener).toHaveBeenCalledWith('onPurchasesChange', listener);
});
