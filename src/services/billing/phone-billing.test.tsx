import * as iap from 'expo-iap';

import { PREMIUM_PRODUCT_ID, type BillingResult } from './billing';
import { createPhoneBilling } from './phone-billing';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const library = jest.requireMock<Record<keyof typeof iap, jest.Mock>>('expo-iap');
const PAID = {
  id: 'purchase-id',
  transactionId: 'transaction-id',
  productId: PREMIUM_PRODUCT_ID,
  purchaseState: 'purchased',
};
const PENDING = { ...PAID, purchaseState: 'pending' };

const emitPurchase = (purchase: object) =>
  library.purchaseUpdatedListener.mock.calls[0][0](purchase);
const emitError = (code: string) => library.purchaseErrorListener.mock.calls[0][0]({ code });
const getCallOrder = (mock: jest.Mock) => mock.mock.invocationCallOrder[0] ?? NaN;

function getPurchase(result: BillingResult) {
  if (result.status !== 'purchased')
    throw new Error(`Expected a purchase, received ${result.status}`);
  return result.purchase;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  library.initConnection.mockResolvedValue(true);
  library.getAvailablePurchases.mockResolvedValue([]);
});

describe('connecting', () => {
  test('does not happen before the first store call', () => {
    createPhoneBilling().setPurchaseListener(jest.fn());
    expect(library.purchaseUpdatedListener).not.toHaveBeenCalled();
    expect(library.initConnection).not.toHaveBeenCalled();
  });

  test('adds the listeners once, before the connection', async () => {
    const billing = createPhoneBilling();
    await billing.getPrice();
    await billing.findPurchase();
    expect(library.purchaseUpdatedListener).toHaveBeenCalledTimes(1);
    expect(getCallOrder(library.purchaseErrorListener)).toBeLessThan(
      getCallOrder(library.initConnection)
    );
  });

  test.each([
    ['resolves false', () => library.initConnection.mockResolvedValue(false)],
    ['rejects', () => library.initConnection.mockRejectedValue({ code: 'init-connection' })],
    [
      'has no native module',
      () =>
        library.purchaseUpdatedListener.mockImplementation(() => {
          throw new Error("Cannot find native module 'ExpoIap'");
        }),
    ],
  ])('reports the store as unavailable when it %s', async (_description, breakConnection) => {
    breakConnection();
    const billing = createPhoneBilling();
    expect(await billing.getPrice()).toBeNull();
    expect(await billing.buy()).toEqual({ status: 'unavailable' });
    expect(await billing.restore()).toEqual({ status: 'unavailable' });
  });

  test('is retried after a failure', async () => {
    library.initConnection.mockResolvedValueOnce(false);
    const billing = createPhoneBilling();
    await billing.findPurchase();
    expect(await billing.findPurchase()).toEqual({ status: 'notFound' });
  });
});

describe('getPrice', () => {
  test('returns the display price of the in-app product', async () => {
    library.fetchProducts.mockResolvedValue([{ displayPrice: '4,99 €' }]);
    expect(await createPhoneBilling().getPrice()).toBe('4,99 €');
    expect(library.fetchProducts).toHaveBeenCalledWith({
      skus: [PREMIUM_PRODUCT_ID],
      type: 'in-app',
    });
  });

  test.each([[[]], [null], [[{ displayPrice: '' }]]])('returns null for %j', async (products) => {
    library.fetchProducts.mockResolvedValue(products);
    expect(await createPhoneBilling().getPrice()).toBeNull();
  });
});

describe('buy', () => {
  test.each([[PAID], [[PAID]]])('returns the purchase in %j, unfinished', async (response) => {
    library.requestPurchase.mockResolvedValue(response);
    expect(getPurchase(await createPhoneBilling().buy()).transactionId).toBe('transaction-id');
    expect(library.finishTransaction).not.toHaveBeenCalled();
    expect(library.requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      request: { apple: { sku: PREMIUM_PRODUCT_ID }, google: { skus: [PREMIUM_PRODUCT_ID] } },
    });
  });

  test.each([
    ['purchased', () => emitPurchase(PAID)],
    ['pending', () => emitPurchase(PENDING)],
    ['cancelled', () => emitError(iap.ErrorCode.UserCancelled)],
    ['unavailable', () => jest.runAllTimers()],
  ])('settles as %s after an empty response', async (status, emitOutcome) => {
    library.requestPurchase.mockResolvedValue([]);
    const result = createPhoneBilling().buy();
    await jest.advanceTimersByTimeAsync(1000);
    emitOutcome();
    expect(await result).toMatchObject({ status });
  });

  test('keeps the first outcome when an event and the promise disagree', async () => {
    library.requestPurchase.mockImplementation(async () => {
      emitPurchase(PAID);
      throw new Error('late rejection');
    });
    expect(await createPhoneBilling().buy()).toMatchObject({ status: 'purchased' });
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['billing-unavailable', 'refused'],
    ['item-unavailable', 'refused'],
    ['network-error', 'unavailable'],
    [undefined, 'unavailable'],
  ])('maps the error code %s to %s', async (code, status) => {
    library.requestPurchase.mockRejectedValue({ code });
    expect(await createPhoneBilling().buy()).toEqual({ status });
  });

  test('restores a product that is already owned', async () => {
    library.requestPurchase.mockRejectedValue({ code: 'already-owned' });
    library.getAvailablePurchases.mockResolvedValue([PAID]);
    expect(await createPhoneBilling().buy()).toMatchObject({ status: 'purchased' });
  });
});

describe('existing purchases', () => {
  async function findPurchase(purchase: object) {
    library.getAvailablePurchases.mockResolvedValue([purchase]);
    return createPhoneBilling().findPurchase();
  }

  test('restore synchronises with the store, then reads the purchases', async () => {
    expect(await createPhoneBilling().restore()).toEqual({ status: 'notFound' });
    expect(getCallOrder(library.restorePurchases)).toBeLessThan(
      getCallOrder(library.getAvailablePurchases)
    );
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['sync-error', 'unavailable'],
  ])('restore maps the error code %s to %s', async (code, status) => {
    library.restorePurchases.mockRejectedValue({ code });
    expect(await createPhoneBilling().restore()).toEqual({ status });
  });

  test('restore finds a listed purchase although the synchronisation failed', async () => {
    library.restorePurchases.mockRejectedValue({ code: 'sync-error' });
    library.getAvailablePurchases.mockResolvedValue([PAID]);
    expect(await createPhoneBilling().restore()).toMatchObject({ status: 'purchased' });
  });

  test('findPurchase never triggers the sign-in prompt', async () => {
    await findPurchase(PAID);
    expect(library.restorePurchases).not.toHaveBeenCalled();
  });

  test.each([
    [{ purchaseState: 'pending' }, 'pending'],
    [{ purchaseState: 'unknown' }, 'notFound'],
    [{ productId: 'other_product' }, 'notFound'],
  ])('a purchase with %j is %s', async (changes, status) => {
    expect(await findPurchase({ ...PAID, ...changes })).toEqual({ status });
  });

  test('the id stands in for a null transactionId', async () => {
    const result = await findPurchase({ ...PAID, transactionId: null });
    expect(getPurchase(result).transactionId).toBe('purchase-id');
  });

  test.each([false, null])(
    'finish acknowledges when isAcknowledgedAndroid is %s',
    async (value) => {
      const purchase = { ...PAID, isAcknowledgedAndroid: value };
      await getPurchase(await findPurchase(purchase)).finish();
      expect(library.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
    }
  );

  test('finish skips an acknowledged purchase', async () => {
    await getPurchase(await findPurchase({ ...PAID, isAcknowledgedAndroid: true })).finish();
    expect(library.finishTransaction).not.toHaveBeenCalled();
  });

  test('the listener receives only paid purchases of Premium', async () => {
    const listener = jest.fn();
    const billing = createPhoneBilling();
    billing.setPurchaseListener(listener);
    await billing.getPrice();
    [PENDING, { ...PAID, productId: 'other_product' }, PAID].forEach(emitPurchase);
    expect(listener.mock.calls).toEqual([
      [expect.objectContaining({ productId: PREMIUM_PRODUCT_ID })],
    ]);
  });
});
