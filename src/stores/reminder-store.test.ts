import { addCalendarDays, toLocalTime } from '@/domain/calendar-date';
import type { AppData } from '@/domain/schema';
import { saveTreatment } from '@/domain/updates/household';
import { saveMember } from '@/domain/updates/members';
import { createLocalizer } from '@/i18n/localizer';

import {
  createFreeHousehold,
  createPremiumHousehold,
  requireValue,
  TODAY,
} from '../../test/builders';
import { launchPremiumStores } from '../../test/launch-premium-stores';
import { createTestServices } from '../../test/test-services';
import { resetTimeZone, setTimeZone, TIME_ZONES } from '../../test/time-zone';

jest.useFakeTimers();
afterEach(resetTimeZone);

function createDatedData(expiry = '2027-04-15') {
  const household = createPremiumHousehold();
  household.editItem('home', 'torch', { expiry });
  return household.getData();
}

async function launchApp(data: AppData, { granted = true } = {}) {
  const services = createTestServices();
  const { notifications } = services;
  notifications.system.permission = { granted, canAskAgain: true };
  const app = await launchPremiumStores(services, data);
  const itemId = requireValue(data.items.find(({ templateKey }) => templateKey === 'torch')).id;
  return {
    ...app,
    services,
    notifications,
    system: notifications.system,
    refresh: app.reminderStore.getState().refresh,
    getTorchReminder: () => notifications.system.scheduled.get(`expiry-${itemId}`),
    setTorchExpiry: async (expiry: string | null) => {
      app.actions.replaceStock({ itemId, heldCount: 1, expiry });
      await jest.runAllTimersAsync();
    },
  };
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('100 dated items leave 60 scheduled at 09:00, with the check among them', async () => {
    const household = createPremiumHousehold();
    for (let index = 0; index < 100; index++) {
      household.addItem('home', { name: 'Item', expiry: addCalendarDays(TODAY, 40 + index * 6) });
    }
    const { scheduled } = (await launchApp(household.getData())).system;
    expect(scheduled.has('kit-check')).toBe(true);
    const times = [...scheduled.values()].map(({ fireTime }) =>
      fireTime.toTimeString().slice(0, 5)
    );
    expect(times).toEqual(Array(60).fill('09:00'));
  });

  test.each(['2027-03-26', '2027-10-29'])(
    'opening daily from %s gives one reminder',
    async (startDate) => {
      const { services, notifications, system, setTorchExpiry } =
        await launchApp(createDatedData());
      services.setCurrentTime(toLocalTime(startDate));
      await setTorchExpiry(addCalendarDays(startDate, 10));
      for (let dayIndex = 1; dayIndex <= 12; dayIndex++) {
        for (const hour of [8, 20]) {
          const now = toLocalTime(addCalendarDays(startDate, dayIndex), hour);
          notifications.deliverDue(now);
          services.setCurrentTime(now);
          await launchPremiumStores(services);
        }
      }
      const expiryReminders = system.delivered.filter(({ id }) => id !== 'kit-check');
      expect(expiryReminders.map(({ fireTime }) => fireTime)).toEqual([
        toLocalTime(addCalendarDays(startDate, 1), 9),
      ]);
    }
  );
});

describe('reconciling', () => {
  test('an emptied scheduler is refilled at launch', async () => {
    const { system, services } = await launchApp(createDatedData());
    system.scheduled.clear();
    await launchPremiumStores(services);
    expect(system.scheduled.size).toBe(2);
  });

  test('an emptied scheduler is refilled on foreground', async () => {
    const { system, refresh } = await launchApp(createDatedData());
    system.scheduled.clear();
    await refresh();
    expect(system.scheduled.size).toBe(2);
  });

  test('a launch re-arms reminders that the system still lists', async () => {
    const { notifications, services } = await launchApp(createDatedData());
    const schedule = jest.spyOn(notifications, 'schedule');
    await launchPremiumStores(services);
    expect(schedule).toHaveBeenCalledTimes(2);
  });

  test('a change schedules only the difference', async () => {
    const { notifications, setTorchExpiry, refresh } = await launchApp(createDatedData());
    const schedule = jest.spyOn(notifications, 'schedule');
    await setTorchExpiry('2027-05-15');
    await refresh();
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test('a change of time zone moves reminders to 09:00 there', async () => {
    const { refresh, getTorchReminder } = await launchApp(createDatedData());
    setTimeZone('America/Los_Angeles');
    await refresh();
    expect(getTorchReminder()?.fireTime.toISOString()).toBe('2027-03-16T16:00:00.000Z');
  });

  test('a reminder that the system delivers late is not cancelled', async () => {
    const { services, refresh, getTorchReminder } = await launchApp(createDatedData());
    services.setCurrentTime(new Date(2027, 2, 16, 9, 5));
    await refresh();
    expect(getTorchReminder()?.fireTime).toEqual(new Date(2027, 2, 16, 9));
  });

  test('one failed reminder stops no other, and is retried', async () => {
    const { notifications, system, refresh } = await launchApp(createDatedData());
    system.scheduled.clear();
    jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('schedule failed'));
    await refresh();
    expect(system.scheduled.size).toBe(1);
    await refresh();
    expect(system.scheduled.size).toBe(2);
  });

  test('turning reminders off cancels them', async () => {
    const { actions, system } = await launchApp(createDatedData());
    actions.changeSettings({ notifications: false });
    await jest.runAllTimersAsync();
    expect(system.scheduled.size).toBe(0);
  });

  test('erase leaves none, even when a slow schedule call ends after it', async () => {
    const { notifications, system, storageStore, setTorchExpiry } =
      await launchApp(createDatedData());
    const { schedule } = notifications;
    notifications.schedule = async (notification) => {
      await storageStore.getState().eraseAll();
      await schedule(notification);
    };
    await setTorchExpiry('2027-05-15');
    expect(system.scheduled.size).toBe(0);
  });
});

describe('text', () => {
  test('names the item, its kit and its date', async () => {
    expect((await launchApp(createDatedData())).getTorchReminder()).toMatchObject({
      title: 'Time to replace: Torch',
      body: 'Home kit: the expiry date is 15 April 2027.',
    });
  });

  test('follows a change of language, as does the channel', async () => {
    const { t } = createLocalizer('de', 'L');
    const { actions, system, getTorchReminder } = await launchApp(createDatedData());
    actions.changeSettings({ language: 'de' });
    await jest.runAllTimersAsync();
    expect(getTorchReminder()?.title).toBe(
      t('reminders.expiryTitle', { name: t('templates.torch') })
    );
    expect(system.channelName).toBe(t('reminders.title'));
  });

  test('names no treatment, special need or other medication', async () => {
    const household = createPremiumHousehold();
    const expiry = '2027-04-15';
    const member = requireValue(household.getData().members[0]);
    household.runUpdate(saveTreatment, { id: null, name: 'Insulin' });
    household.runUpdate(saveMember, { ...member, specialNeeds: ['Catheter'] });
    household.editItem('home', 'treatment', { expiry });
    household.editItem('home', 'specialNeed', { expiry });
    household.addItem('home', { name: 'Insulin pens', expiry }, 'treatment');
    household.addItem('home', { name: 'Codeine', category: 'medication', expiry });
    const { scheduled } = (await launchApp(household.getData())).system;
    scheduled.delete('kit-check');
    expect([...scheduled.values()].map(({ title, body }) => `${title}. ${body}`)).toEqual(
      Array(4).fill('Time to replace an item. Home kit: the expiry date is 15 April 2027.')
    );
  });

  test('names no special need that was moved to another category', async () => {
    const household = createPremiumHousehold();
    const member = requireValue(household.getData().members[0]);
    household.runUpdate(saveMember, { ...member, specialNeeds: ['Catheter'] });
    household.editItem('home', 'specialNeed', { category: 'other', expiry: '2027-04-15' });
    const { id, category } = household.getItem('home', 'specialNeed');
    expect(category).toBe('other');
    const { scheduled } = (await launchApp(household.getData())).system;
    expect(scheduled.get(`expiry-${id}`)).toMatchObject({
      title: 'Time to replace an item',
      body: 'Home kit: the expiry date is 15 April 2027.',
    });
  });
});

describe('permission', () => {
  const launchWithoutPermission = (data = createDatedData()) => launchApp(data, { granted: false });

  test('is not requested at launch, on foreground or by a purchase', async () => {
    const app = await launchWithoutPermission(createFreeHousehold().getData());
    await app.purchaseStore.getState().buy();
    await app.refresh();
    await launchPremiumStores(app.services);
    expect(app.system.promptCount).toBe(0);
  });

  test('is requested and recorded when an expiry date is saved', async () => {
    const { setTorchExpiry, system, getData } = await launchWithoutPermission();
    await setTorchExpiry('2027-05-15');
    expect(system).toMatchObject({
      promptCount: 1,
      channelName: 'Reminders',
      scheduled: { size: 2 },
    });
    expect(getData().settings.notificationPermissionRequested).toBe(true);
  });

  test('is not requested when a date is cleared', async () => {
    const { setTorchExpiry, system } = await launchWithoutPermission();
    await setTorchExpiry(null);
    expect(system.promptCount).toBe(0);
  });

  test('is requested when the kits are marked as checked', async () => {
    const { actions, system } = await launchWithoutPermission();
    actions.markKitsChecked();
    await jest.runAllTimersAsync();
    expect(system.promptCount).toBe(1);
  });

  test('is not requested while reminders are off', async () => {
    const { actions, system, setTorchExpiry } = await launchWithoutPermission();
    actions.changeSettings({ notifications: false });
    await setTorchExpiry('2027-05-15');
    expect(system.promptCount).toBe(0);
  });

  test('is requested when reminders are turned on', async () => {
    const { actions, system } = await launchWithoutPermission();
    actions.changeSettings({ notifications: false });
    actions.changeSettings({ notifications: true });
    await jest.runAllTimersAsync();
    expect(system.promptCount).toBe(1);
  });

  test('granted in the system settings takes effect on foreground', async () => {
    const { system, refresh } = await launchWithoutPermission();
    system.permission = { granted: true, canAskAgain: true };
    await refresh();
    expect(system.scheduled.size).toBe(2);
  });
});
