import type { Billing, StorePurchase } from './billing';
import type { IapBilling } from './iap-billing';

/** Defers loading expo-iap until the first store call, so an ordinary launch never evaluates it. */
export function createPhoneBilling(): Billing {
  let iapBilling: IapBilling | undefined;
  let purchaseListener: ((purchase: StorePurchase) => void) | undefined;

  function getIapBilling(): IapBilling {
    const { createIapBilling }: typeof import('./iap-billing') = require('./iap-billing');
    iapBilling ??= createIapBilling((purchase) => purchaseListener?.(purchase));
    return iapBilling;
  }

  return {
    getPrice: () => getIapBilling().getPrice(),
    buy: () => getIapBilling().buy(),
    restore: () => getIapBilling().restore(),
    findPurchase: () => getIapBilling().findPurchase(),
    setPurchaseListener: (listener) => {
      purchaseListener = listener;
    },
  };
}
