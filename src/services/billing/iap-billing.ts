import {
  fetchProducts,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';

import {
  PREMIUM_PRODUCT_ID,
  type Billing,
  type BillingResult,
  type StorePurchase,
} from './billing';
import { mapPurchaseError, mapPurchases, type IapResult } from './iap-results';

/** How long to wait for an event after `requestPurchase` has resolved without a purchase. */
const PURCHASE_EVENT_TIMEOUT_MS = 60_000;

export type IapBilling = Omit<Billing, 'setPurchaseListener'>;

async function findOwnedPurchase(): Promise<BillingResult> {
  return mapPurchases(await getAvailablePurchases());
}

export function createIapBilling(onPurchase: (purchase: StorePurchase) => void): IapBilling {
  let isListening = false;
  /** Settles the latest `buy`. An outcome can arrive by event and by promise; the first one wins. */
  let settleRequest: ((outcome: IapResult) => void) | undefined;

  function handlePurchaseEvent(purchase: Purchase): void {
    const result = mapPurchases([purchase]);
    if (result.status !== 'notFound') settleRequest?.(result);
    if (result.status === 'purchased') onPurchase(result.purchase);
  }

  /** Runs before every call: `initConnection` is idempotent, and Google Play can disconnect. */
  async function connectToStore(): Promise<void> {
    if (!isListening) {
      // Connecting replays unfinished transactions, so the listeners come first.
      purchaseUpdatedListener(handlePurchaseEvent);
      purchaseErrorListener((error) => settleRequest?.(mapPurchaseError(error)));
      isListening = true;
    }
    if (!(await initConnection())) throw new Error('initConnection resolved false');
  }

  function requestPremium(): Promise<IapResult> {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    return new Promise<IapResult>((resolve) => {
      settleRequest = resolve;
      requestPurchase({
        type: 'in-app',
        request: { apple: { sku: PREMIUM_PRODUCT_ID }, google: { skus: [PREMIUM_PRODUCT_ID] } },
      }).then(
        (response) => {
          const result = mapPurchases([response ?? []].flat());
          if (result.status !== 'notFound') return resolve(result);
          timeoutId = setTimeout(resolve, PURCHASE_EVENT_TIMEOUT_MS, { status: 'unavailable' });
        },
        (error: unknown) => resolve(mapPurchaseError(error))
      );
    }).finally(() => clearTimeout(timeoutId));
  }

  async function restorePremium(): Promise<BillingResult> {
    try {
      await restorePurchases();
    } catch (error) {
      // The App Store's synchronisation can fail although the device already lists the purchase.
      const result = await findOwnedPurchase();
      if (result.status !== 'purchased') throw error;
      return result;
    }
    return findOwnedPurchase();
  }

  async function runStoreCall(call: () => Promise<BillingResult>): Promise<BillingResult> {
    try {
      await connectToStore();
      return await call();
    } catch (error) {
      const isCancelled = mapPurchaseError(error).status === 'cancelled';
      return { status: isCancelled ? 'cancelled' : 'unavailable' };
    }
  }

  return {
    getPrice: async () => {
      try {
        await connectToStore();
        const products = await fetchProducts({ skus: [PREMIUM_PRODUCT_ID], type: 'in-app' });
        return products?.[0]?.displayPrice || null;
      } catch {
        return null;
      }
    },
    buy: () =>
      runStoreCall(async () => {
        const outcome = await requestPremium();
        return outcome.status === 'alreadyOwned' ? restorePremium() : outcome;
      }),
    restore: () => runStoreCall(restorePremium),
    findPurchase: () => runStoreCall(findOwnedPurchase),
  };
}
