import { ErrorCode, finishTransaction, type Purchase } from 'expo-iap';

import { PREMIUM_PRODUCT_ID, type BillingResult, type StorePurchase } from './billing';

export type IapResult = BillingResult | { status: 'alreadyOwned' };

type ErrorStatus = Exclude<IapResult['status'], 'purchased'>;

// Any other code leaves the payment's state unknown, and maps to `unavailable`.
const STATUS_BY_ERROR_CODE = new Map<unknown, ErrorStatus>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.AlreadyOwned, 'alreadyOwned'],
  [ErrorCode.BillingUnavailable, 'refused'],
  [ErrorCode.DeveloperError, 'refused'],
  [ErrorCode.IapNotAvailable, 'refused'],
  [ErrorCode.ItemUnavailable, 'refused'],
  [ErrorCode.SkuNotFound, 'refused'],
  [ErrorCode.UserError, 'refused'],
]);

/** Maps a rejection or a `purchaseErrorListener` event. */
export function mapPurchaseError(error: unknown): IapResult {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  return { status: STATUS_BY_ERROR_CODE.get(code) ?? 'unavailable' };
}

function createStorePurchase(purchase: Purchase): StorePurchase {
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  return {
    productId: purchase.productId,
    // Android can omit `transactionId`.
    transactionId: purchase.transactionId ?? purchase.id,
    finish: async () => {
      if (!isAcknowledged) await finishTransaction({ purchase, isConsumable: false });
    },
  };
}

/** Only a purchase of Premium in the `purchased` state maps to `purchased`. */
export function mapPurchases(purchases: readonly Purchase[]): BillingResult {
  const premiumPurchases = purchases.filter(({ productId }) => productId === PREMIUM_PRODUCT_ID);
  const paidPurchase = premiumPurchases.find(({ purchaseState }) => purchaseState === 'purchased');
  if (paidPurchase) return { status: 'purchased', purchase: createStorePurchase(paidPurchase) };
  const isPending = premiumPurchases.some(({ purchaseState }) => purchaseState === 'pending');
  return { status: isPending ? 'pending' : 'notFound' };
}
