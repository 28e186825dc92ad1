import * as iap from 'expo-iap';

import { createStoreKitBilling } from './store-kit-billing';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const PRODUCT = { id: 'plus_unlock', displayPrice: '¥980' };
const PURCHASE = { id: '2000001', productId: 'plus_unlock', purchaseState: 'purchased' };

const createStoreError = (code) => Object.assign(new Error(code), { code });

async function emitPurchase(purchase) {
  iap.purchaseUpdatedListener.mock.calls[0][0](purchase);
  await new Promise(setImmediate);
}

let billing;
let listener;

beforeEach(() => {
  jest.resetAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([PRODUCT]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.requestPurchase.mockResolvedValue(PURCHASE);
  iap.finishTransaction.mockResolvedValue();
  billing = createStoreKitBilling();
  listener = jest.fn(async () => {});
});

describe('getPrice', () => {
  test("resolves to the store's display price", async () => {
    expect(await billing.getPrice()).toBe('¥980');
  });

  test('rejects when the store lacks the product', async () => {
    iap.fetchProducts.mockResolvedValue([]);
    await expect(billing.getPrice()).rejects.toThrow('plus_unlock');
  });

  test('connects again after a failed connection', async () => {
    iap.initConnection.mockRejectedValueOnce(createStoreError('init-connection'));
    await expect(billing.getPrice()).rejects.toThrow('init-connection');
    expect(await billing.getPrice()).toBe('¥980');
  });
});

describe('purchases', () => {
  let unsubscribe;

  beforeEach(() => {
    unsubscribe = billing.onPurchaseUpdated(listener);
  });

  test('subscribing connects to the store', () => {
    expect(iap.initConnection).toHaveBeenCalledTimes(1);
  });

  test('requests the upgrade', async () => {
    await billing.requestPurchase();
    expect(iap.requestPurchase).toHaveBeenCalledWith({
      request: { apple: { sku: 'plus_unlock' } },
      type: 'in-app',
    });
  });

  test('a purchase that is emitted, then returned, is reported once', async () => {
    iap.requestPurchase.mockImplementation(() => emitPurchase(PURCHASE).then(() => PURCHASE));
    await billing.requestPurchase();
    expect(listener.mock.calls).toEqual([['success']]);
  });

  test('a purchase that is returned, then emitted, is reported once', async () => {
    await billing.requestPurchase();
    await emitPurchase(PURCHASE);
    expect(listener.mock.calls).toEqual([['success']]);
  });

  test('buying an owned product again is reported again', async () => {
    await billing.requestPurchase();
    await billing.requestPurchase();
    expect(listener.mock.calls).toEqual([['success'], ['success']]);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['already-owned', 'success'],
    ['network-error', 'failed'],
    ['sku-not-found', 'failed'],
    ['iap-not-available', 'failed'],
    ['transaction-validation-failed', 'failed'],
  ])('the error %s is reported as %s', async (code, expectedOutcome) => {
    iap.requestPurchase.mockRejectedValue(createStoreError(code));
    await billing.requestPurchase();
    expect(listener.mock.calls).toEqual([[expectedOutcome]]);
  });

  test('an empty result is a failure', async () => {
    iap.requestPurchase.mockResolvedValue(null);
    await billing.requestPurchase();
    expect(listener.mock.calls).toEqual([['failed']]);
  });

  test('a later approval is reported', async () => {
    await emitPurchase(PURCHASE);
    expect(listener.mock.calls).toEqual([['success']]);
  });

  test('another product is ignored', async () => {
    await emitPurchase({ ...PURCHASE, productId: 'other' });
    expect(listener).not.toHaveBeenCalled();
  });

  test('the transaction is finished only after the listener resolves', async () => {
    let resolveListener;
    listener.mockReturnValue(new Promise((resolve) => (resolveListener = resolve)));
    await emitPurchase(PURCHASE);
    expect(iap.finishTransaction).not.toHaveBeenCalled();

    resolveListener();
    await new Promise(setImmediate);
    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  test('the transaction stays unfinished when the listener rejects', async () => {
    listener.mockRejectedValue(new Error('storage failed'));
    await billing.requestPurchase();
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('the transaction stays unfinished without a listener', async () => {
    unsubscribe();
    await emitPurchase(PURCHASE);
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('a failure to finish does not change the outcome', async () => {
    iap.finishTransaction.mockRejectedValue(createStoreError('purchase-error'));
    await billing.requestPurchase();
    expect(listener.mock.calls).toEqual([['success']]);
  });
});

describe('verifyOwnership', () => {
  test('a cached entitlement counts while offline', async () => {
    iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    iap.fetchProducts.mockRejectedValue(createStoreError('network-error'));
    expect(await billing.verifyOwnership()).toBe(true);
  });

  test('no entitlement is a refund when the store is reachable', async () => {
    expect(await billing.verifyOwnership()).toBe(false);
  });

  test('no entitlement is not an answer while offline', async () => {
    iap.fetchProducts.mockRejectedValue(createStoreError('network-error'));
    await expect(billing.verifyOwnership()).rejects.toThrow('network-error');
  });

  test('an empty cache is not a refund when the store becomes reachable afterwards', async () => {
    iap.fetchProducts.mockImplementation(async () => {
      iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
      return [PRODUCT];
    });
    expect(await billing.verifyOwnership()).toBe(true);
  });

  test('rejects when payments are restricted', async () => {
    iap.initConnection.mockResolvedValue(false);
    await expect(billing.verifyOwnership()).rejects.toThrow('does not allow purchases');
  });

  test('does not start a restore, which can prompt', async () => {
    await billing.verifyOwnership();
    expect(iap.restorePurchases).not.toHaveBeenCalled();
  });
});

describe('restorePurchase', () => {
  test('reads the entitlement after synchronizing', async () => {
    iap.restorePurchases.mockImplementation(async () => {
      iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
    });
    expect(await billing.restorePurchase()).toBe(true);
  });

  test('rejects when synchronizing fails', async () => {
    iap.restorePurchases.mockRejectedValue(createStoreError('sync-error'));
    await expect(billing.restorePurchase()).rejects.toThrow('sync-error');
  });
});
