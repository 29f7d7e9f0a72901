import { createPremiumHousehold } from '../../test/builders';
import { getKitCheckDueDate } from './expiry';
import { setHidden } from './updates/items';
import { markKitsChecked } from './updates/settings';

describe('the expiry report on 2027-01-10', () => {
  test.each([
    ['2027-01-09', 1, 0],
    ['2027-01-10', 0, 1],
    ['2027-02-09', 0, 1],
    ['2027-02-10', 0, 0],
  ])(
    'lists stock dated %s as %i expired and %i expiring',
    (expiry, expiredCount, expiringCount) => {
      const household = createPremiumHousehold();
      household.editItem('home', 'water', { heldCount: 1, expiry });
      const { expired, expiring } = household.getOverview().expiryReport;
      expect([expired.length, expiring.length]).toEqual([expiredCount, expiringCount]);
    }
  );

  test('lists the soonest first, across kits', () => {
    const household = createPremiumHousehold();
    household.editItem('home', 'water', { heldCount: 1, expiry: '2027-01-30' });
    household.editItem('car', 'water', { heldCount: 1, expiry: '2027-01-15' });
    expect(household.getOverview().expiryReport.expiring.map(({ kit }) => kit.type)).toEqual([
      'car',
      'home',
    ]);
  });

  test('omits hidden stock', () => {
    const household = createPremiumHousehold();
    household.editItem('home', 'water', { heldCount: 1, expiry: '2027-01-01' });
    household.runUpdate(setHidden, {
      itemIds: [household.getItem('home', 'water').id],
      hidden: true,
    });
    expect(household.getOverview().expiryReport.expired).toEqual([]);
  });
});

describe('getKitCheckDueDate', () => {
  test('is 182 days after the home kit was created', () => {
    expect(getKitCheckDueDate(createPremiumHousehold().getData())).toBe('2027-07-11');
  });

  test('is 182 days after the last check', () => {
    const context = { now: new Date(2027, 2, 1, 23, 30), createId: () => 'unused' };
    const data = markKitsChecked(createPremiumHousehold().getData(), undefined, context);
    expect(getKitCheckDueDate(data)).toBe('2027-08-30');
  });
});
