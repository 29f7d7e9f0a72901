import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFreeHousehold, createPremiumHousehold } from '../builders';
import { pressButton, pressControl } from '../interactions';
import { flushAsyncWork, renderApp } from '../render-app';
import { createTestServices } from '../test-services';

const DENIED_MESSAGE = 'Notifications are off for Tideover';

const household = createPremiumHousehold();
const item = household.addItem('home', { name: 'Flares', expiry: '2027-12-01' });
const reminderId = `expiry-${item.id}`;

async function openApp(url: string, services = createTestServices()) {
  const app = await renderApp({ data: household.getData(), services, url });
  return { ...app, system: services.notifications.system };
}

function createPermittedServices() {
  const services = createTestServices();
  services.notifications.system.permission = { granted: true, canAskAgain: true };
  return services;
}

test('check 8: an expiry 40 days ahead reminds in 10 days at 09:00, and deleting cancels it', async () => {
  const { system, relaunch } = await openApp(`/item/${item.id}`);
  await pressButton(/Expiry date/);
  fireEvent.changeText(screen.getByTestId('date-picker'), '2027-02-19');
  await pressButton('Save');
  expect(system.scheduled.get(reminderId)?.fireTime).toEqual(new Date(2027, 0, 20, 9));

  await relaunch(`/item/${item.id}`);
  await pressButton('Delete item');
  expect([...system.scheduled.keys()]).toEqual(['kit-check']);
});

test('check 12: erase leaves no scheduled or delivered reminder', async () => {
  const { system, services, getPathname } = await openApp('/settings', createPermittedServices());
  services.notifications.deliverDue(new Date(2027, 7, 1));
  expect([system.scheduled.size, system.delivered.length]).toEqual([1, 1]);
  await pressButton(/Erase all data/);
  await pressButton('Erase everything');
  expect(getPathname()).toBe('/onboarding');
  expect([system.scheduled.size, system.delivered.length]).toEqual([0, 0]);
});

describe.each([
  ['an expiry reminder', reminderId, `/item/${item.id}`],
  ['the kit check reminder', 'kit-check', '/kit-check'],
  ['the reminder of a deleted item', 'expiry-deleted', '/'],
])('tapping %s', (_description, id, expectedPathname) => {
  test(`leads to ${expectedPathname} while the app runs`, async () => {
    const { services, getPathname } = await openApp('/');
    act(() => services.notifications.tapNotification(id));
    await flushAsyncWork();
    expect(getPathname()).toBe(expectedPathname);
  });

  test(`leads to ${expectedPathname} on cold start`, async () => {
    const services = createTestServices();
    services.notifications.tapNotification(id);
    expect((await openApp('/', services)).getPathname()).toBe(expectedPathname);
  });
});

describe('Settings', () => {
  test('has no toggle without premium', async () => {
    await renderApp({ data: createFreeHousehold().getData(), url: '/settings' });
    expect(screen.queryByRole('switch', { name: /Remind me/ })).toBeNull();
    expect(screen.getByRole('button', { name: /Unlock with Premium/ })).toBeOnTheScreen();
  });

  test('the toggle cancels the reminders and schedules them again', async () => {
    const { system } = await openApp('/settings', createPermittedServices());
    for (const expectedCount of [0, 2]) {
      await pressControl('switch', /Remind me/);
      expect(system.scheduled.size).toBe(expectedCount);
    }
  });

  test('shows the denied banner only after a refusal, with a way to the system settings', async () => {
    const { system, services } = await openApp('/settings');
    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
    system.promptAnswer = 'deny';
    await pressButton(/Allow notifications/);
    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    await pressButton('Open phone settings');
    expect(services.device.settingsOpenCount).toBe(1);
  });

  test('mentions the pausing of unused apps on Android only', async () => {
    await openApp('/settings', createPermittedServices());
    expect(screen.queryAllByText(/Android pauses apps/)).toHaveLength(
      Platform.OS === 'android' ? 1 : 0
    );
  });
});
