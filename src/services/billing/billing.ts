/** The non-consumable product's id in App Store Connect and in the Play Console. */
export const PREMIUM_PRODUCT_ID = 'tideover_premium';

/** A paid purchase of Premium. */
export type StorePurchase = {
  productId: string;
  transactionId: string;
  /** Acknowledges the purchase to the store. Call after premium is saved. Rejects on failure. */
  finish: () => Promise<void>;
};

export type BillingResult =
  | { status: 'purchased'; purchase: StorePurchase }
  /** After `unavailable` the payment may still have succeeded; after `refused` it has not. */
  | { status: 'cancelled' | 'pending' | 'notFound' | 'unavailable' | 'refused' };

/** No method rejects. The first asynchronous call connects to the store. */
export type Billing = {
  /** The localised price, or null when the store or the product is unavailable. */
  getPrice: () => Promise<string | null>;
  buy: () => Promise<BillingResult>;
  /** May show the store's sign-in prompt, so only a button may call it. */
  restore: () => Promise<BillingResult>;
  /** Looks for an existing purchase without any prompt. */
  findPurchase: () => Promise<BillingResult>;
  /**
   * Sets the app-wide listener for paid purchases, without connecting. It may also receive a
   * purchase that `buy` returns.
   */
  setPurchaseListener: (listener: (purchase: StorePurchase) => void) => void;
};
