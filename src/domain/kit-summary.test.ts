import fc from 'fast-check';

import { createBottlePack } from '../../dev/samples/data-editor';
import { appDataArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import {
  createFreeHousehold,
  createPremiumHousehold,
  openHousehold,
  TODAY,
} from '../../test/builders';
import { createFoodPack } from './item-factory';
import { findEntry, findStock } from './kit-summary';
import { countPacks } from './stock';
import { setDuration, setPersonCount } from './updates/household';
import { setHidden } from './updates/items';

describe('a quantity item', () => {
  test('6 × 1.5 L is 9 L and still missing', () => {
    const household = createFreeHousehold();
    household.editItem('home', 'water', { heldCount: 6 });
    expect(household.getEntry('home', 'water')).toMatchObject({
      heldAmount: 9000,
      isSatisfied: false,
    });
  });

  test('6 × 1.5 L and 2 × 5 L are 19 L held and 8 L missing', () => {
    const household = createFreeHousehold();
    household.editItem('home', 'water', { heldCount: 6 });
    household.addItem('home', { ...createBottlePack(5), heldCount: 2 });
    expect(household.getEntry('home', 'water')).toMatchObject({
      heldAmount: 19_000,
      missingAmount: 8000,
    });
  });

  test('counts once in the ring, whatever its sub-items', () => {
    const household = createFreeHousehold();
    const entryCount = household.getKit('home').entries.length;
    household.addItem('home', { ...createBottlePack(5), heldCount: 6 });
    const { entries, satisfiedCount } = household.getKit('home');
    expect([entries.length, satisfiedCount]).toEqual([entryCount, 1]);
  });

  test('90 × 0.7 L satisfies 63 L', () => {
    const household = createPremiumHousehold();
    household.runUpdate(setDuration, 7);
    household.editItem('home', 'water', { unitSize: 0.7, heldCount: 90 });
    expect(household.getEntry('home', 'water')).toMatchObject({
      heldAmount: 63_000,
      isSatisfied: true,
    });
  });

  test('4 × 400 g at 90 kcal per 100 g is 1,440 kcal', () => {
    const household = createFreeHousehold();
    household.addItem('home', { ...createFoodPack(400, 90), heldCount: 4 });
    expect(household.getEntry('home', 'food').heldAmount).toBe(1_440_000);
  });

  test('holding 10 L, 12 bottles of 1.5 L cover the rest', () => {
    const household = createFreeHousehold();
    household.addItem('home', { ...createBottlePack(5), heldCount: 2 });
    const { missingAmount, item } = household.getEntry('home', 'water');
    expect(countPacks(missingAmount, item)).toBe(12);
  });

  test('27 L is missing again, against 36 L, once a baby is added', () => {
    const household = createFreeHousehold();
    household.editItem('home', 'water', { heldCount: 18 });
    household.runUpdate(setPersonCount, { category: 'baby', count: 1 });
    expect(household.getEntry('home', 'water')).toMatchObject({
      target: { amount: 36_000 },
      isSatisfied: false,
    });
  });

  test('is not satisfied by a stored tick', () => {
    const household = createFreeHousehold();
    household.editItem('home', 'water', { ticked: true });
    expect(household.getEntry('home', 'water').isSatisfied).toBe(false);
  });

  test('held amounts match exact arithmetic', () => {
    fc.assert(
      fc.property(appDataArbitrary, (data) => {
        const entries = openHousehold(data)
          .getOverview()
          .kits.flatMap((kit) => kit.entries);
        for (const { stock, heldAmount } of entries.filter(({ target }) => target !== null)) {
          const expected = stock
            .filter(({ expiry }) => expiry === null || expiry >= TODAY)
            .map(
              (item) => BigInt(item.heldCount) * BigInt(item.unitSize.toFixed(3).replace('.', ''))
            )
            .reduce((sum, amount) => sum + amount, 0n);
          expect(heldAmount).toBe(Number(expected));
        }
      }),
      PROPERTY_OPTIONS
    );
  });
});

describe('expiry', () => {
  test.each([
    ['counts through its expiry date', '2027-01-10', { heldAmount: 27_000, expiredAmount: 0 }],
    [
      'is shown but not counted from the next day',
      '2027-01-09',
      { heldAmount: 0, expiredAmount: 27_000 },
    ],
  ])('stock %s', (_description, expiry, expected) => {
    const household = createPremiumHousehold();
    household.editItem('home', 'water', { heldCount: 18, expiry });
    expect(household.getEntry('home', 'water')).toMatchObject(expected);
  });

  test('an expired tick item is missing', () => {
    const household = createPremiumHousehold();
    household.editItem('home', 'batteries', { ticked: true, expiry: '2027-01-09' });
    expect(household.getEntry('home', 'batteries').isSatisfied).toBe(false);
  });
});

describe('visibility', () => {
  test('a hidden item leaves the ring and can still be found by id', () => {
    const household = createFreeHousehold();
    household.editItem('home', 'torch', { ticked: true });
    const itemId = household.getItem('home', 'torch').id;
    household.runUpdate(setHidden, { itemIds: [itemId], hidden: true });
    expect(household.getKit('home')).toMatchObject({
      percent: 0,
      hiddenEntries: [{ item: { id: itemId } }],
    });
    expect(findStock(household.getOverview().kits, itemId)?.kit.type).toBe('home');
  });

  test('a kit with no visible item is at 0%', () => {
    const household = createFreeHousehold();
    for (const { item } of household.getKit('go').entries) {
      household.runUpdate(setHidden, { itemIds: [item.id], hidden: true });
    }
    expect(household.getKit('go')).toMatchObject({ entries: [], percent: 0 });
  });

  test('baby items apply only while there is a baby, and keep their stock', () => {
    const household = createFreeHousehold();
    household.runUpdate(setPersonCount, { category: 'baby', count: 1 });
    household.editItem('home', 'nappies', { heldCount: 12 });
    household.runUpdate(setPersonCount, { category: 'baby', count: 0 });
    expect(findEntry(household.getKit('home'), 'nappies')).toBeUndefined();
    household.runUpdate(setPersonCount, { category: 'baby', count: 1 });
    expect(household.getEntry('home', 'nappies').heldAmount).toBe(12_000);
  });
});
