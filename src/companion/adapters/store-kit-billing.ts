import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';

import type { BillingService, PurchaseOutcome } from '../services';

const PRODUCT_ID = 'plus_unlock';

const isUpgradePurchase = ({ productId, purchaseState }: Purchase) =>
  productId === PRODUCT_ID && purchaseState === 'purchased';

function getErrorOutcome(error: unknown): PurchaseOutcome {
  switch ((error as { code?: ErrorCode } | undefined)?.code) {
    case ErrorCode.UserCancelled:
      return 'cancelled';
    case ErrorCode.DeferredPayment:
      return 'pending';
    case ErrorCode.AlreadyOwned:
      return 'success';
    default:
      return 'failed';
  }
}

async function hasEntitlement(): Promise<boolean> {
  const purchases = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: true });
  return purchases.some(isUpgradePurchase);
}

export function createStoreKitBilling(): BillingService {
  const listeners = new Set<(outcome: PurchaseOutcome) => Promise<void>>();
  /** expo-iap both returns and emits a purchase, in either order. */
  const reportedPurchaseIds = new Set<string>();
  let connection: Promise<void> | undefined;

  /** A failed connection is attempted again at the next call. */
  function connectToStore(): Promise<void> {
    connection ??= initConnection()
      .then((isConnected) => {
        if (!isConnected) throw new Error('this device does not allow purchases');
      })
      .catch((error: unknown) => {
        connection = undefined;
        throw error;
      });
    return connection;
  }

  /** Resolves to whether there is a listener and every listener succeeded. */
  async function reportOutcome(outcome: PurchaseOutcome): Promise<boolean> {
    const results = await Promise.allSettled([...listeners].map((listener) => listener(outcome)));
    return results.length > 0 && results.every(({ status }) => status === 'fulfilled');
  }

  /** StoreKit delivers an unfinished transaction again at the next launch. */
  async function completePurchase(purchase: Purchase): Promise<void> {
    if (reportedPurchaseIds.has(purchase.id)) return;
    reportedPurchaseIds.add(purchase.id);
    const isPersisted = await reportOutcome('success');
    if (isPersisted) await finishTransaction({ purchase, isConsumable: false }).catch(() => {});
  }

  async function purchaseUpgrade(): Promise<Purchase> {
    await connectToStore();
    const result = await requestPurchase({
      request: { apple: { sku: PRODUCT_ID } },
      type: 'in-app',
    });
    const purchase = [result ?? []].flat().find(isUpgradePurchase);
    if (!purchase) throw new Error(`the App Store returned no purchase of "${PRODUCT_ID}"`);
    return purchase;
  }

  async function getPrice(): Promise<string> {
    await connectToStore();
    const product = (await fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' }))?.[0];
    if (!product) throw new Error(`the App Store has no product "${PRODUCT_ID}"`);
    return product.displayPrice;
  }

  async function verifyOwnership(): Promise<boolean> {
    await connectToStore();
    if (await hasEntitlement()) return true;
    // Offline, StoreKit answers from a cache that may be empty. getPrice rejects until the store
    // is reachable, so only a query after it can show a refund.
    await getPrice();
    return hasEntitlement();
  }

  // There is no error listener: requestPurchase throws the errors that it emits, and expo-iap
  // emits the errors of unrelated calls too.
  purchaseUpdatedListener((purchase) => {
    if (isUpgradePurchase(purchase)) void completePurchase(purchase);
  });

  return {
    getPrice,
    async requestPurchase() {
      // Buying an owned product returns its earlier transaction, which needs an outcome again.
      reportedPurchaseIds.clear();
      await purchaseUpgrade().then(completePurchase, (error) =>
        reportOutcome(getErrorOutcome(error)),
      );
    },
    onPurchaseUpdated(listener) {
      listeners.add(listener);
      // Connecting delivers unfinished transactions and later approvals.
      connectToStore().catch(() => {});
      return () => listeners.delete(listener);
    },
    async restorePurchase() {
      await connectToStore();
      await restorePurchases();
      return verifyOwnership();
    },
    verifyOwnership,
  };
}
