import { APP_DATA_KEY } from '@/services/storage/storage-keys';

import type { BillingMode } from '../../dev/fakes/fake-billing';
import { createFreeHousehold } from '../../test/builders';
import { launchPremiumStores } from '../../test/launch-premium-stores';
import { createTestServices } from '../../test/test-services';

jest.useFakeTimers();

async function launchFreeApp(mode: BillingMode = 'succeed') {
  const services = createTestServices();
  services.billing.setMode(mode);
  const app = await launchPremiumStores(services, createFreeHousehold().getData());
  return {
    ...app,
    ...app.purchaseStore.getState(),
    services,
    billing: services.billing,
    getNotice: () => app.purchaseStore.getState().notice,
    readSavedData: () => JSON.parse(services.keyValueStorage.values.get(APP_DATA_KEY) ?? 'null'),
    relaunch: async () => {
      await jest.runAllTimersAsync();
      return launchPremiumStores(services);
    },
  };
}

const COMPLETED = { settings: { premium: true }, purchaseInProgress: false };

describe('buy', () => {
  test('grants premium and acknowledges once, though the purchase arrives twice', async () => {
    const { buy, getData, billing } = await launchFreeApp();
    await buy();
    expect(getData()).toMatchObject({ ...COMPLETED, purchase: { restoredAt: null } });
    expect(billing.account.finishCount).toBe(1);
  });

  test('saves purchaseInProgress before the purchase, and premium before finishing', async () => {
    const { buy, billing, readSavedData } = await launchFreeApp('slow');
    const purchase = buy();
    const savedDataByCall = new Map();
    jest.spyOn(billing.calls, 'push').mockImplementation((callName) => {
      return savedDataByCall.set(callName, readSavedData()).size;
    });
    await jest.runAllTimersAsync();
    await purchase;
    expect(savedDataByCall.get('buy').purchaseInProgress).toBe(true);
    expect(savedDataByCall.get('finish').settings.premium).toBe(true);
  });

  test('does not start when purchaseInProgress cannot be saved', async () => {
    const { buy, billing, services, getNotice } = await launchFreeApp();
    services.faults.fillDisk();
    await buy();
    expect(billing.calls).toEqual([]);
    expect(getNotice()).toBe('saveFailed');
  });

  test('ignores further taps while it runs', async () => {
    const { buy, restore, billing } = await launchFreeApp();
    await Promise.all([buy(), buy(), restore()]);
    expect(billing.calls).toEqual(['buy', 'finish']);
  });

  test.each([
    ['cancel', null, false],
    ['refuse', 'unavailable', false],
    ['unavailable', 'unavailable', true],
    ['pending', 'pending', true],
  ] as const)('in mode %s stays free, with notice %s', async (mode, notice, purchaseInProgress) => {
    const { buy, getData, getNotice } = await launchFreeApp(mode);
    await buy();
    expect(getNotice()).toBe(notice);
    expect(getData()).toMatchObject({ settings: { premium: false }, purchaseInProgress });
  });

  test('does not call the store while offline', async () => {
    const { buy, billing, services, getNotice } = await launchFreeApp();
    services.networkStatus.setOffline(true);
    await buy();
    expect(getNotice()).toBe('unavailable');
    expect(billing.calls).toEqual([]);
  });
});

describe('restore', () => {
  test('changes nothing without a purchase', async () => {
    const { restore, getData, getNotice } = await launchFreeApp();
    const previousData = getData();
    await restore();
    expect(getNotice()).toBe('notFound');
    expect(getData()).toBe(previousData);
  });

  test('grants premium again after an erase, and records the day', async () => {
    const { buy, restore, getData, storageStore } = await launchFreeApp();
    await buy();
    await storageStore.getState().eraseAll();
    await restore();
    expect(getData()).toMatchObject({ ...COMPLETED, purchase: { restoredAt: '2027-01-10' } });
  });
});

describe('a pending purchase', () => {
  test('is granted when it is approved while the app runs', async () => {
    const { buy, billing, getData } = await launchFreeApp('pending');
    await buy();
    billing.completePayment();
    await jest.runAllTimersAsync();
    expect(getData()).toMatchObject(COMPLETED);
  });

  test('is still pending after a relaunch', async () => {
    const { buy, relaunch } = await launchFreeApp('pending');
    await buy();
    expect((await relaunch()).purchaseStore.getState().notice).toBe('pending');
  });

  test('is granted and acknowledged once when it was approved with the app closed', async () => {
    const { buy, billing, relaunch } = await launchFreeApp('pending');
    await buy();
    billing.account.ownership = 'owned';
    await relaunch();
    expect((await relaunch()).getData()).toMatchObject(COMPLETED);
    expect(billing.account.finishCount).toBe(1);
  });

  test('is still tracked after a second attempt is cancelled', async () => {
    const { buy, billing, getData } = await launchFreeApp('pending');
    await buy();
    billing.setMode('cancel');
    await buy();
    expect(getData().purchaseInProgress).toBe(true);
  });

  test('is still tracked while the store does not list it', async () => {
    const { buy, billing, relaunch } = await launchFreeApp('pending');
    await buy();
    billing.account.ownership = 'none';
    expect((await relaunch()).getData().purchaseInProgress).toBe(true);
  });
});

describe('acknowledgement', () => {
  async function launchUnacknowledgedApp() {
    const app = await launchFreeApp('pending');
    await app.buy();
    app.billing.setMode('unavailable');
    app.billing.completePayment();
    await jest.runAllTimersAsync();
    return app;
  }

  test('an unreachable store never removes premium', async () => {
    const { relaunch } = await launchUnacknowledgedApp();
    expect((await relaunch()).getData().settings.premium).toBe(true);
  });

  test.each(['relaunch', 'refresh'] as const)('is retried on %s', async (retry) => {
    const app = await launchUnacknowledgedApp();
    app.billing.setMode('succeed');
    await app[retry]();
    expect(app.billing.account.finishCount).toBe(1);
  });

  test('waits until premium can be saved', async () => {
    const { buy, billing, services, refresh } = await launchFreeApp('pending');
    await buy();
    services.faults.fillDisk();
    billing.completePayment();
    await jest.runAllTimersAsync();
    expect(billing.account.finishCount).toBe(0);
    services.faults.reset();
    await refresh();
    expect(billing.account.finishCount).toBe(1);
  });
});

test('a launch calls the store neither before a purchase nor after it is complete', async () => {
  const { buy, billing, relaunch } = await launchFreeApp();
  await buy();
  await relaunch();
  expect(billing.calls).toEqual(['buy', 'finish']);
});
