import {
  createFreeHousehold,
  createPremiumHousehold,
  openHousehold,
  buyEverything,
} from '../../test/builders';
import { findKit, getNextAction } from './overview';

const CHECK_DUE_DATE = '2027-07-11';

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
    expect(getNextAction(buyEverything(createPremiumHousehold()).getOverview(today))).toBe(
      expected
    );
  });

  test('no check is due without premium', () => {
    expect(getNextAction(buyEverything(createFreeHousehold()).getOverview(CHECK_DUE_DATE))).toBe(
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
