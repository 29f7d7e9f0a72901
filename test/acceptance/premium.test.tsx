import { act, screen } from '@testing-library/react-native';

import { SLOW_BILLING_DELAY_MS, type BillingMode } from '../../dev/fakes/fake-billing';
import { createFreeHousehold, createPremiumHousehold, removePremium } from '../builders';
import { enterText, pressButton } from '../interactions';
import { flushAsyncWork, renderApp } from '../render-app';
import { createTestServices } from '../test-services';

const UNAVAILABLE_MESSAGE = 'Store unavailable, try again later';

async function openPaywall(mode: BillingMode, services = createTestServices()) {
  services.billing.setMode(mode);
  const app = await renderApp({ data: createFreeHousehold().getData(), services, url: '/kits' });
  await pressButton(/Car kit/);
  return { ...app, isPremium: async () => (await app.readStoredData())?.settings.premium };
}

test('check 6: tapping the car kit opens the Paywall', async () => {
  const { getPathname } = await openPaywall('succeed');
  expect(getPathname()).toBe('/paywall');
  expect(screen.getByRole('button', { name: 'Buy for €4.99' })).toBeEnabled();
});

test('check 7: 30 days gives 270 L, and 31 is rejected', async () => {
  const { readStoredData } = await renderApp({
    data: createPremiumHousehold().getData(),
    url: '/household',
  });
  enterText('Days to cover', '30');
  expect(screen.getByText('270 L')).toBeOnTheScreen();
  enterText('Days to cover', '31');
  expect(screen.getByText('Enter 30 or less.')).toBeOnTheScreen();
  expect((await readStoredData())?.household.durationDays).toBe(30);
});

test('check 9: Buy in airplane mode shows the store-unavailable message', async () => {
  const services = createTestServices();
  services.networkStatus.setOffline(true);
  const { isPremium } = await openPaywall('succeed', services);
  await pressButton('Buy Premium');
  expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
  expect(await isPremium()).toBe(false);
});

describe('the Paywall', () => {
  test('returns to the locked screen, unlocked, after a purchase', async () => {
    const { getPathname } = await renderApp({
      data: createFreeHousehold().getData(),
      url: '/kit/car',
    });
    await pressButton('Unlock with Premium');
    await pressButton('Buy for €4.99');
    expect(getPathname()).toBe('/kit/car');
    expect(screen.getByText('Jump leads')).toBeOnTheScreen();
  });

  test('returns after a restore', async () => {
    const { services, getPathname, isPremium } = await openPaywall('succeed');
    services.billing.account.ownership = 'owned';
    await pressButton('Restore purchase');
    expect(getPathname()).toBe('/kits');
    expect(await isPremium()).toBe(true);
  });

  test.each([
    ['refuse', /^Buy/, UNAVAILABLE_MESSAGE],
    ['unavailable', /^Buy/, UNAVAILABLE_MESSAGE],
    ['unavailable', /^Restore/, UNAVAILABLE_MESSAGE],
    ['pending', /^Buy/, 'Waiting for approval'],
    ['succeed', /^Restore/, 'No purchase found'],
  ] as const)('in mode %s, %s shows "%s" and stays free', async (mode, button, message) => {
    const { isPremium } = await openPaywall(mode);
    await pressButton(button);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await isPremium()).toBe(false);
  });

  test('is silent after a cancellation', async () => {
    await openPaywall('cancel');
    await pressButton(/^Buy/);
    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();
    expect(screen.getByRole('button', { name: 'Buy for €4.99' })).toBeEnabled();
  });

  test('closes when a pending purchase is approved', async () => {
    const { services, getPathname } = await openPaywall('pending');
    await pressButton(/^Buy/);
    act(() => services.billing.completePayment());
    await flushAsyncWork();
    expect(getPathname()).toBe('/kits');
  });

  test('shows progress until a slow price arrives', async () => {
    await openPaywall('slow');
    expect(screen.getByText('Waiting for the store…')).toBeOnTheScreen();
    await flushAsyncWork(SLOW_BILLING_DELAY_MS);
    expect(screen.getByText('Buy for €4.99')).toBeOnTheScreen();
  });

  test('can be closed during a slow purchase, which is still granted', async () => {
    const { services, getPathname, isPremium } = await openPaywall('slow');
    await pressButton(/^Buy/);
    expect(screen.getByRole('button', { name: /^Buy/ })).toBeBusy();
    await pressButton('Close');
    await flushAsyncWork(2 * SLOW_BILLING_DELAY_MS);
    expect(getPathname()).toBe('/kits');
    expect(await isPremium()).toBe(true);
    expect(services.billing.account.finishCount).toBe(1);
  });

  test('loads the price when the connection returns', async () => {
    const services = createTestServices();
    services.networkStatus.setOffline(true);
    await openPaywall('succeed', services);
    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
    act(() => services.networkStatus.setOffline(false));
    await flushAsyncWork();
    expect(screen.getByText('Buy for €4.99')).toBeOnTheScreen();
  });

  test('forgets a failure when it is opened again', async () => {
    await openPaywall('refuse');
    await pressButton(/^Buy/);
    await pressButton('Close');
    await pressButton(/Car kit/);
    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();
  });
});

describe('a deep link without premium', () => {
  const household = createPremiumHousehold();
  const carItem = household.addItem('car', { name: 'Tow rope' });
  const data = removePremium(household.getData());

  test.each([
    '/kit/car',
    '/kit/work',
    '/expiry',
    '/kit-check',
    '/member/new',
    '/pet/new',
    '/plan-entry/new',
    '/export',
  ])('to %s shows the lock', async (url) => {
    await renderApp({ data, url });
    expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeOnTheScreen();
  });

  test.each([`/item/${carItem.id}`, '/item/new?kitType=car'])(
    'to %s opens no editor',
    async (url) => {
      await renderApp({ data, url });
      expect(screen.getByText('Nothing here')).toBeOnTheScreen();
    }
  );
});
