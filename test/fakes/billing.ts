import type { BillingService, PurchaseOutcome } from '../../src/companion/services';
import { createMemoryStore } from './storage';
import { sleep } from './translation';

export interface BillingScenario {
  isOffline: boolean;
  purchaseOutcome: PurchaseOutcome;
  billingDelayMs: number;
}

const DEFAULT_SCENARIO: BillingScenario = {
  isOffline: false,
  purchaseOutcome: 'success',
  billingDelayMs: 0,
};

export const FAKE_PRICE = '¥980';
/** "verified" when this device knows of the purchase, "restorable" when only the account does. */
export const FAKE_PURCHASE_KEY = 'fakePurchase';

/** `store` holds the purchase. Removing FAKE_PURCHASE_KEY from it is a refund. */
export function createFakeBilling(
  store = createMemoryStore(),
  getScenario: () => Partial<BillingScenario> = () => ({}),
): BillingService & { approvePendingPurchase(): Promise<void> } {
  const listeners = new Set<(outcome: PurchaseOutcome) => Promise<void>>();
  const readScenario = () => ({ ...DEFAULT_SCENARIO, ...getScenario() });
  const isVerified = () => store.getItem(FAKE_PURCHASE_KEY) === 'verified';

  async function connectToStore() {
    await sleep(readScenario().billingDelayMs);
    if (readScenario().isOffline) throw new Error('the App Store is unreachable');
  }

  async function emitOutcome(outcome: PurchaseOutcome) {
    if (outcome === 'success') store.setItem(FAKE_PURCHASE_KEY, 'verified');
    await Promise.allSettled([...listeners].map((listener) => listener(outcome)));
  }

  return {
    getPrice: () => connectToStore().then(() => FAKE_PRICE),
    requestPurchase: () =>
      connectToStore().then(
        () => emitOutcome(readScenario().purchaseOutcome),
        () => emitOutcome('failed'),
      ),
    onPurchaseUpdated(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async restorePurchase() {
      await connectToStore();
      if (store.getItem(FAKE_PURCHASE_KEY)) store.setItem(FAKE_PURCHASE_KEY, 'verified');
      return isVerified();
    },
    verifyOwnership: () => connectToStore().then(isVerified),
    approvePendingPurchase: () => emitOutcome('success'),
  };
}
