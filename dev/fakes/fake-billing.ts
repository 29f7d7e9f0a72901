import {
  PREMIUM_PRODUCT_ID,
  type Billing,
  type BillingResult,
  type StorePurchase,
} from '@/services/billing/billing';

export const BILLING_MODES = [
  'succeed',
  'refuse',
  'unavailable',
  'slow',
  'pending',
  'cancel',
] as const;
export type BillingMode = (typeof BILLING_MODES)[number];

export const SLOW_BILLING_DELAY_MS = 8000;

/** The user's store account. It outlives a relaunch and an erase, as the real one does. */
type StoreAccount = { ownership: 'none' | 'pending' | 'owned'; finishCount: number };

export type FakeBilling = Billing & {
  account: StoreAccount;
  /** The names of the store calls so far, in order. */
  calls: string[];
  setMode: (mode: BillingMode) => void;
  /** Completes a payment outside `buy`, as an approval or a cash payment does. */
  completePayment: () => void;
};

export function createFakeBilling(initialMode: BillingMode = 'succeed'): FakeBilling {
  const account: StoreAccount = { ownership: 'none', finishCount: 0 };
  const calls: string[] = [];
  let mode = initialMode;
  let purchaseListener: ((purchase: StorePurchase) => void) | undefined;
  let isConnected = false;

  /** Resolves false when the store is unreachable. */
  async function connectToStore(callName: string): Promise<boolean> {
    calls.push(callName);
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_BILLING_DELAY_MS));
    isConnected = mode !== 'unavailable';
    return isConnected;
  }

  const purchase: StorePurchase = {
    productId: PREMIUM_PRODUCT_ID,
    transactionId: 'fake-transaction',
    finish: async () => {
      if (!(await connectToStore('finish'))) throw new Error('finish failed: store unavailable');
      account.finishCount += 1;
    },
  };

  function getOwnershipResult(): BillingResult {
    if (account.ownership === 'owned') return { status: 'purchased', purchase };
    return { status: account.ownership === 'pending' ? 'pending' : 'notFound' };
  }

  async function queryOwnership(callName: string): Promise<BillingResult> {
    return (await connectToStore(callName)) ? getOwnershipResult() : { status: 'unavailable' };
  }

  function completePayment(): void {
    account.ownership = 'owned';
    if (isConnected) purchaseListener?.(purchase);
  }

  return {
    account,
    calls,
    completePayment,
    setMode: (nextMode) => {
      mode = nextMode;
    },
    getPrice: async () => ((await connectToStore('getPrice')) ? '€4.99' : null),
    buy: async () => {
      if (!(await connectToStore('buy'))) return { status: 'unavailable' };
      if (account.ownership === 'owned') return getOwnershipResult();
      if (mode === 'refuse') return { status: 'refused' };
      if (mode === 'cancel') return { status: 'cancelled' };
      if (mode === 'pending') account.ownership = 'pending';
      else completePayment();
      return getOwnershipResult();
    },
    restore: () => queryOwnership('restore'),
    findPurchase: () => queryOwnership('findPurchase'),
    setPurchaseListener: (listener) => {
      // A new listener means a new launch, which starts disconnected.
      purchaseListener = listener;
      isConnected = false;
    },
  };
}
