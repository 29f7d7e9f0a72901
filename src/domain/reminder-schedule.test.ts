import { createDataEditor } from '../../dev/samples/data-editor';
import { createPremiumHousehold, NOW, removePremium, TODAY } from '../../test/builders';
import { resetTimeZone, setTimeZone, TIME_ZONES } from '../../test/time-zone';
import { addCalendarDays, toCalendarDate, toLocalTime } from './calendar-date';
import { createOverview } from './overview';
import {
  calculateExpiryReminderTime,
  calculateReminderSchedule,
  getReminderItemId,
  syncReminders,
} from './reminder-schedule';
import type { AppData } from './schema';
import { deleteItem, setHidden } from './updates/items';
import { changeSettings, markKitsChecked } from './updates/settings';

afterEach(resetTimeZone);

function getSchedule(data: AppData, now = NOW) {
  return calculateReminderSchedule(createOverview(data, toCalendarDate(now)), now);
}

function listFireDates(data: AppData, kind: 'expiry' | 'check', now = NOW) {
  return getSchedule(data, now)
    .filter(({ reminder }) => reminder.kind === kind)
    .map(({ fireTime }) => toCalendarDate(fireTime));
}

describe('calculateExpiryReminderTime', () => {
  test.each([
    ['Europe/Berlin', '2027-04-15', '2027-03-16T08:00:00.000Z'],
    ['Europe/Berlin', '2027-04-27', '2027-03-28T07:00:00.000Z'],
    ['Europe/Berlin', '2027-11-15', '2027-10-16T07:00:00.000Z'],
    ['Europe/Berlin', '2027-11-30', '2027-10-31T08:00:00.000Z'],
    ['America/Los_Angeles', '2027-04-13', '2027-03-14T16:00:00.000Z'],
    ['America/Los_Angeles', '2027-12-07', '2027-11-07T17:00:00.000Z'],
    ['Asia/Kolkata', '2027-04-15', '2027-03-16T03:30:00.000Z'],
    ['Pacific/Kiritimati', '2027-04-15', '2027-03-15T19:00:00.000Z'],
  ])('in %s, expiry %s reminds at %s', (timeZone, expiry, expectedTime) => {
    setTimeZone(timeZone);
    expect(calculateExpiryReminderTime(expiry, NOW).toISOString()).toBe(expectedTime);
  });

  test.each(TIME_ZONES)(
    'in %s, is 09:00 thirty days earlier on every day of a year',
    (timeZone) => {
      setTimeZone(timeZone);
      for (let dayIndex = 0; dayIndex < 366; dayIndex++) {
        const expiry = new Date(Date.UTC(2027, 2, 31 + dayIndex)).toISOString().slice(0, 10);
        expect(calculateExpiryReminderTime(expiry, NOW)).toEqual(
          new Date(2027, 2, 1 + dayIndex, 9)
        );
      }
    }
  );

  test.each([
    ['today before 09:00', '2027-02-09', new Date(2027, 0, 10, 8, 59), new Date(2027, 0, 10, 9)],
    ['today at 09:00', '2027-02-09', new Date(2027, 0, 10, 9), new Date(2027, 0, 11, 9)],
    ['in the past', '2026-12-01', new Date(2027, 0, 10, 7), new Date(2027, 0, 11, 9)],
    ['before a short day', '2027-04-01', new Date(2027, 2, 27, 23, 30), new Date(2027, 2, 28, 9)],
    ['on a long day', '2027-11-05', new Date(2027, 9, 31, 0, 30), new Date(2027, 10, 1, 9)],
  ])('handles a reminder day %s', (_description, expiry, now, expectedTime) => {
    expect(calculateExpiryReminderTime(expiry, now)).toEqual(expectedTime);
  });
});

describe('expiry reminders', () => {
  function createDatedHousehold() {
    const household = createPremiumHousehold();
    const item = household.addItem('home', { name: 'Flares', expiry: '2027-02-19' });
    return { ...household, item };
  }

  test('an edited date moves the reminder', () => {
    const household = createPremiumHousehold();
    household.editItem('home', 'water', { expiry: '2027-02-19' });
    household.editItem('home', 'water', { expiry: '2027-04-15' });
    expect(listFireDates(household.getData(), 'expiry')).toEqual(['2027-03-16']);
  });

  test('a sub-item has its own reminder', () => {
    const household = createPremiumHousehold();
    household.addItem('home', { unitKind: 'L', unitSize: 5, expiry: '2027-04-15' });
    expect(listFireDates(household.getData(), 'expiry')).toEqual(['2027-03-16']);
  });

  test('a deleted item has none', () => {
    const { runUpdate, getData, item } = createDatedHousehold();
    runUpdate(deleteItem, item.id);
    expect(listFireDates(getData(), 'expiry')).toEqual([]);
  });

  test('a hidden item has none', () => {
    const { runUpdate, getData, item } = createDatedHousehold();
    runUpdate(setHidden, { itemIds: [item.id], hidden: true });
    expect(listFireDates(getData(), 'expiry')).toEqual([]);
  });

  test('nothing is scheduled with notifications off', () => {
    const { runUpdate, getData } = createDatedHousehold();
    runUpdate(changeSettings, { notifications: false });
    expect(getSchedule(getData())).toEqual([]);
  });

  test('nothing is scheduled without premium', () => {
    expect(getSchedule(removePremium(createDatedHousehold().getData()))).toEqual([]);
  });

  test('a reminder id identifies its item', () => {
    const { getData, item } = createDatedHousehold();
    expect(getData().reminders.map(({ id }) => getReminderItemId(id))).toEqual([null, item.id]);
  });

  test('100 dated items leave the kit check and the soonest 59', () => {
    const household = createPremiumHousehold();
    for (let index = 99; index >= 0; index--) {
      household.addItem('home', { name: 'Item', expiry: addCalendarDays(TODAY, 31 + index) });
    }
    const soonestDates = Array.from({ length: 59 }, (_, index) =>
      addCalendarDays(TODAY, 1 + index)
    );
    expect(listFireDates(household.getData(), 'expiry')).toEqual(soonestDates);
    expect(listFireDates(household.getData(), 'check')).toHaveLength(1);
  });
});

describe('the kit check reminder', () => {
  test('is due 182 days after the home kit was created', () => {
    expect(listFireDates(createPremiumHousehold().getData(), 'check')).toEqual(['2027-07-11']);
  });

  test('moves to 182 days after the kits were marked as checked', () => {
    const now = toLocalTime('2027-03-01');
    const editor = createDataEditor(now, createPremiumHousehold().getData());
    editor.runUpdate(markKitsChecked, undefined);
    expect(listFireDates(editor.getData(), 'check', now)).toEqual(['2027-08-30']);
  });

  test('fires once, the next morning, when it is overdue', () => {
    const firstOpen = toLocalTime('2028-01-10');
    const secondOpen = toLocalTime('2028-01-11');
    const data = syncReminders({ ...createPremiumHousehold().getData(), reminders: [] }, firstOpen);
    expect(listFireDates(data, 'check', firstOpen)).toEqual(['2028-01-11']);
    expect(listFireDates(syncReminders(data, secondOpen), 'check', secondOpen)).toEqual([]);
  });
});
