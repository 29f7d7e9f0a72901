import {
  createFreeHousehold,
  createPremiumHousehold,
  openHousehold,
  type TestHousehold,
} from '../../test/builders';
import { findKit, getNextAction } from './overview';
import { createShoppingList } from './shopping-list';
import { markLineBought } from './updates/shopping';

const CHECK_DUE_DATE = '2027-07-11';

function completeKits(household: TestHousehold) {
  for (const line of createShoppingList(household.getOverview().kits)) {
    household.runUpdate(markLineBought, line);
  }
  return household;
}

describe('getNextAction', () => {
  test('expired stock comes before expiring stock', () => {
    const household = createPremiumHousehold();
    household.editItem('home', 'batteries', { ticked: true, expiry: '2027-01-20' });
    household.editItem('go', 'batteries', { ticked: true, expiry: '2027-01-09' });
    expect(getNextAction(household.getOverview())).toBe('expired');
  });

  test('expiring stock comes before missing items', () => {
    const household = createPremiumHousehold();
    household.editItem('home', 'batteries', { ticked: true, expiry: '2027-01-20' });
    expect(getNextAction(household.getOverview())).toBe('expiring');
  });

  test('missing items come before a due check', () => {
    expect(getNextAction(createPremiumHousehold().getOverview(CHECK_DUE_DATE))).toBe('missing');
  });

  test.each([
    ['2027-07-10', 'allReady'],
    [CHECK_DUE_DATE, 'checkDue'],
    ['2029-01-01', 'checkDue'],
  ])('complete kits created on 2027-01-10 are, on %s, %s', (today, expected) => {
    expect(getNextAction(completeKits(createPremiumHousehold()).getOverview(today))).toBe(expected);
  });

  test('no check is due without premium', () => {
    expect(getNextAction(completeKits(createFreeHousehold()).getOverview(CHECK_DUE_DATE))).toBe(
      'allReady'
    );
  });
});

test('a locked kit is not found', () => {
  expect(findKit(createFreeHousehold().getOverview(), 'car')).toBeUndefined();
});

test('before onboarding there are no kits and nothing is missing', () => {
  expect(openHousehold().getOverview()).toMatchObject({ kits: [], missingCount: 0 });
});
