import fc from 'fast-check';

import { createBottlePack, createPresetPack } from '../../../dev/samples/data-editor';
import { appDataArbitrary, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import {
  buyEverything,
  createFreeHousehold,
  createPremiumHousehold,
  openHousehold,
  removePremium,
  requireValue,
  type TestHousehold,
} from '../../../test/builders';
import { appDataSchema } from '../schema';
import { changeSharePackCount, createShoppingList } from '../shopping-list';
import { markLineBought } from './shopping';

function getLine(household: TestHousehold, templateKey: string) {
  const lines = createShoppingList(household.getOverview().kits);
  return requireValue(lines.find(({ entry }) => entry.item.templateKey === templateKey));
}

function buyLine(household: TestHousehold, templateKey: string) {
  household.runUpdate(markLineBought, getLine(household, templateKey));
}

function listStoredWater(household: TestHousehold) {
  const waterId = household.getItem('home', 'water').id;
  return household
    .getData()
    .items.filter((item) => (item.parentItemId ?? item.id) === waterId)
    .map(({ heldCount, expiry }) => [heldCount, expiry]);
}

test('packs are added to the undated row of the same size', () => {
  const household = createFreeHousehold();
  household.editItem('home', 'water', { heldCount: 6 });
  buyLine(household, 'water');
  expect(listStoredWater(household)).toEqual([[18, null]]);
});

test('packs go into a new row when the old one has a date', () => {
  const household = createPremiumHousehold();
  household.editItem('home', 'water', { heldCount: 6, expiry: '2027-06-01' });
  buyLine(household, 'water');
  expect(listStoredWater(household)).toEqual([
    [6, '2027-06-01'],
    [12, null],
  ]);
});

test('a date that is hidden without premium is not inherited either', () => {
  const premiumHousehold = createPremiumHousehold();
  premiumHousehold.editItem('home', 'water', { heldCount: 6, expiry: '2027-06-01' });
  const household = openHousehold(removePremium(premiumHousehold.getData()));
  buyLine(household, 'water');
  expect(listStoredWater(household)).toEqual([
    [6, '2027-06-01'],
    [12, null],
  ]);
});

test('an undated sub-item of the same size is reused', () => {
  const household = createPremiumHousehold();
  household.editItem('home', 'water', { heldCount: 6, expiry: '2027-06-01' });
  household.addItem('home', { ...createBottlePack(1.5), heldCount: 2 });
  buyLine(household, 'water');
  expect(listStoredWater(household)).toEqual([
    [6, '2027-06-01'],
    [12, null],
  ]);
});

test('a kit that uses another pack gets the bought pack as a sub-item', () => {
  const household = createFreeHousehold();
  household.editItem('home', 'food', { ...createPresetPack('nuts'), heldCount: 1 });
  buyLine(household, 'food');
  expect(household.getEntry('go', 'food').stock).toMatchObject([
    { heldCount: 0 },
    { presetKey: 'nuts', heldCount: 14 },
  ]);
});

test('a count above 9,999 continues in a new row', () => {
  const household = createFreeHousehold();
  household.editItem('home', 'water', { unitSize: 0.002, heldCount: 1 });
  buyLine(household, 'water');
  expect(listStoredWater(household)).toEqual([
    [9999, null],
    [3501, null],
  ]);
});

test('a purchase that needs more rows than the item limit is refused', () => {
  const household = createFreeHousehold();
  household.editItem('home', 'food', { unitSize: 0.001, heldCount: 1 });
  expect(() => buyLine(household, 'food')).toThrow('Exceeded limit "items"');
});

test('a share set to 0 leaves its kit unchanged', () => {
  const household = createFreeHousehold();
  const goTorchId = household.getItem('go', 'torch').id;
  household.runUpdate(
    markLineBought,
    changeSharePackCount(getLine(household, 'torch'), goTorchId, 0)
  );
  expect([
    household.getItem('home', 'torch').ticked,
    household.getItem('go', 'torch').ticked,
  ]).toEqual([true, false]);
});

test('buying an expired tick item clears its date', () => {
  const household = createPremiumHousehold();
  household.editItem('home', 'batteries', { ticked: true, expiry: '2027-01-09' });
  buyLine(household, 'batteries');
  expect(household.getItem('home', 'batteries')).toMatchObject({ ticked: true, expiry: null });
});

test('buying everything takes each kit to 100%', () => {
  fc.assert(
    fc.property(appDataArbitrary, (data) => {
      const household = openHousehold(data);
      buyEverything(household);
      for (const { percent } of household.getOverview().kits) expect(percent).toBe(100);
      expect(appDataSchema.safeParse(household.getData()).error).toBeUndefined();
    }),
    PROPERTY_OPTIONS
  );
});

test('buying everything changes no dated pack', () => {
  fc.assert(
    fc.property(appDataArbitrary, (data) => {
      const household = openHousehold(data);
      buyEverything(household);
      const listDatedPacks = ({ items }: typeof data) =>
        items.filter((item) => item.expiry !== null && item.unitKind !== 'pcs');
      expect(listDatedPacks(household.getData())).toEqual(listDatedPacks(data));
    }),
    PROPERTY_OPTIONS
  );
});
