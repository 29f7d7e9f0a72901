import fc from 'fast-check';

import { createBottlePack } from '../../dev/samples/data-editor';
import { appDataArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import {
  createFreeHousehold,
  createHouseholdWithTenLitres,
  createPremiumHousehold,
  openHousehold,
  requireValue,
  type TestHousehold,
} from '../../test/builders';
import {
  calculateAutonomyGain,
  changeSharePackCount,
  countLinePacks,
  createShoppingList,
} from './shopping-list';
import { saveTreatment } from './updates/household';
import { setHidden } from './updates/items';
import { saveMember } from './updates/members';

function listLines(household: TestHousehold, templateKey: string | null) {
  const lines = createShoppingList(household.getOverview().kits);
  return lines.filter(({ entry }) => entry.item.templateKey === templateKey);
}

function getWaterLine(household: TestHousehold) {
  return requireValue(listLines(household, 'water')[0]);
}

test('holding 10 of 27 L gives 12 × 1.5 L', () => {
  const { packItem, shares } = getWaterLine(createHouseholdWithTenLitres());
  expect([shares[0]?.packCount, packItem?.unitSize]).toEqual([12, 1.5]);
});

test('a supply that two kits lack is one line with a share for each', () => {
  const line = getWaterLine(createHouseholdWithTenLitres());
  expect(line.shares.map(({ summary, packCount }) => [summary.kit.type, packCount])).toEqual([
    ['home', 12],
    ['go', 18],
  ]);
  expect(countLinePacks(line)).toBe(30);
});

test('the pack comes from the first kit that holds stock, even a complete one', () => {
  const household = createFreeHousehold();
  household.editItem('go', 'water', { unitSize: 2, heldCount: 14 });
  expect(getWaterLine(household)).toMatchObject({
    packItem: { unitSize: 2 },
    shares: [{ packCount: 14 }],
  });
});

test('a household that holds only another size is offered that size', () => {
  const household = createFreeHousehold();
  household.addItem('home', { ...createBottlePack(5), heldCount: 2 });
  const { packItem, shares } = getWaterLine(household);
  expect([shares[0]?.packCount, packItem?.unitSize]).toEqual([4, 5]);
});

test('a tick item is listed with its own count', () => {
  const household = createFreeHousehold();
  household.addItem('home', { name: 'Candles', heldCount: 12 });
  const line = createShoppingList(household.getOverview().kits).find(
    ({ entry }) => entry.item.name === 'Candles'
  );
  expect(line?.shares[0]?.packCount).toBe(12);
});

test('water and food lead the list', () => {
  const lines = createShoppingList(createFreeHousehold().getOverview().kits);
  expect(lines.slice(0, 3).map(({ entry }) => entry.item.templateKey)).toEqual([
    'water',
    'food',
    'waterCanister',
  ]);
});

test('each treatment has its own line', () => {
  const household = createFreeHousehold();
  household.runUpdate(saveTreatment, { id: null, name: 'Insulin' });
  household.runUpdate(saveTreatment, { id: null, name: 'Inhaler' });
  expect(listLines(household, 'treatment').map(countLinePacks)).toEqual([6, 6]);
});

test('each special need of a member has its own line', () => {
  const household = createPremiumHousehold();
  const member = requireValue(household.getData().members[0]);
  household.runUpdate(saveMember, { ...member, specialNeeds: ['Glasses', 'Cane'] });
  expect(listLines(household, 'specialNeed').map(countLinePacks)).toEqual([2, 2]);
});

test('custom items of one name share a line across kits, ignoring case', () => {
  const household = createFreeHousehold();
  household.addItem('home', { name: 'Rope' });
  household.addItem('go', { name: 'rope' });
  expect(listLines(household, null).map(countLinePacks)).toEqual([2]);
});

test('custom items of one name in one kit stay on separate lines', () => {
  const household = createFreeHousehold();
  household.addItem('home', { name: 'Rope' });
  household.addItem('home', { name: 'Rope' });
  expect(listLines(household, null).map(countLinePacks)).toEqual([1, 1]);
});

test('a hidden item is not listed', () => {
  const household = createFreeHousehold();
  household.runUpdate(setHidden, {
    itemIds: [household.getItem('home', 'matches').id],
    hidden: true,
  });
  expect(listLines(household, 'matches')).toEqual([]);
});

test('the shares add up to the missing count on Home', () => {
  fc.assert(
    fc.property(appDataArbitrary, (data) => {
      const { kits, missingCount } = openHousehold(data).getOverview();
      expect(createShoppingList(kits).flatMap(({ shares }) => shares)).toHaveLength(missingCount);
    }),
    PROPERTY_OPTIONS
  );
});

describe('calculateAutonomyGain', () => {
  test('buying the water takes 10 L from 26 h to 72 h', () => {
    const gain = calculateAutonomyGain(getWaterLine(createHouseholdWithTenLitres()));
    expect(gain).toEqual({ supply: 'water', currentHours: 26, nextHours: 72 });
  });

  test('follows a changed amount', () => {
    const household = createHouseholdWithTenLitres();
    const line = changeSharePackCount(
      getWaterLine(household),
      household.getItem('home', 'water').id,
      6
    );
    expect(calculateAutonomyGain(line)?.nextHours).toBe(50);
  });

  test('is null when only the go bag lacks the supply', () => {
    const household = createFreeHousehold();
    household.editItem('home', 'water', { heldCount: 18 });
    expect(calculateAutonomyGain(getWaterLine(household))).toBeNull();
  });
});
