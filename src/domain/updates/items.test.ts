import {
  createBottlePack,
  createPresetPack,
  getItemFields,
} from '../../../dev/samples/data-editor';
import { createFreeHousehold, createPremiumHousehold, requireValue } from '../../../test/builders';
import { savePet } from './household';
import { deleteItem, replaceStock, saveItem, setHeldCount, setHidden } from './items';
import { saveMember } from './members';

describe('saveItem', () => {
  test('a custom item in litres becomes a sub-item of that kit’s water', () => {
    const household = createFreeHousehold();
    expect(household.addItem('go', createBottlePack(5))).toMatchObject({
      parentItemId: household.getItem('go', 'water').id,
      category: 'water',
    });
  });

  test('a custom item in kcal becomes a sub-item of that kit’s food', () => {
    const household = createFreeHousehold();
    expect(household.addItem('home', createPresetPack('nuts')).parentItemId).toBe(
      household.getItem('home', 'food').id
    );
  });

  test('food added to a pet’s food stays there', () => {
    const household = createPremiumHousehold();
    household.runUpdate(savePet, { id: null, name: 'Mia', species: 'cat', weightKg: 4 });
    const item = household.addItem('home', createPresetPack('wetPetFood'), 'petFood');
    expect(item.parentItemId).toBe(household.getItem('home', 'petFood').id);
  });

  test('a custom item in pieces is a tick item, even in the water category', () => {
    const household = createFreeHousehold();
    const { id } = household.addItem('home', { name: 'Filter', category: 'water', heldCount: 2 });
    const entry = household.getKit('home').entries.find(({ item }) => item.id === id);
    expect(entry).toMatchObject({ target: null, isSatisfied: false });
  });

  test('new stock unhides its supply', () => {
    const household = createFreeHousehold();
    household.runUpdate(setHidden, {
      itemIds: [household.getItem('home', 'water').id],
      hidden: true,
    });
    household.addItem('home', createBottlePack(5));
    expect(household.getEntry('home', 'water').heldAmount).toBe(5000);
  });

  test('saving an item that was deleted meanwhile changes nothing', () => {
    const household = createFreeHousehold();
    const item = household.addItem('home', { name: 'Rope' });
    household.runUpdate(deleteItem, item.id);
    const data = household.getData();
    household.runUpdate(saveItem, {
      itemId: item.id,
      kitId: item.kitId,
      parentItemId: null,
      fields: getItemFields(item),
    });
    expect(household.getData()).toBe(data);
  });

  test('a special need keeps its stock when its item was saved under another name', () => {
    const household = createPremiumHousehold();
    const member = { ...requireValue(household.getData().members[0]), specialNeeds: ['Glasses'] };
    household.runUpdate(saveMember, member);
    household.editItem('home', 'specialNeed', { name: 'Reading glasses', ticked: true });
    household.runUpdate(saveMember, member);
    expect(household.getItem('home', 'specialNeed').ticked).toBe(true);
  });
});

test('a built-in item cannot be deleted', () => {
  const household = createFreeHousehold();
  const torch = household.getItem('home', 'torch');
  household.runUpdate(deleteItem, torch.id);
  expect(household.getData().items).toContain(torch);
});

test('changing a count leaves the date as it is', () => {
  const household = createPremiumHousehold();
  household.editItem('home', 'water', { heldCount: 6, expiry: '2027-06-01' });
  household.runUpdate(setHeldCount, {
    itemId: household.getItem('home', 'water').id,
    heldCount: 7,
  });
  expect(household.getItem('home', 'water')).toMatchObject({ heldCount: 7, expiry: '2027-06-01' });
});

describe('replaceStock', () => {
  test('expired stock counts again, with its own date', () => {
    const household = createPremiumHousehold();
    household.editItem('home', 'water', { heldCount: 6, expiry: '2027-01-01' });
    const itemId = household.getItem('home', 'water').id;
    household.runUpdate(replaceStock, { itemId, heldCount: 18, expiry: '2028-01-01' });
    expect(household.getEntry('home', 'water')).toMatchObject({
      isSatisfied: true,
      item: { expiry: '2028-01-01' },
    });
  });

  test('a tick item is ticked', () => {
    const household = createPremiumHousehold();
    household.editItem('home', 'batteries', { expiry: '2027-01-01' });
    household.runUpdate(replaceStock, {
      itemId: household.getItem('home', 'batteries').id,
      heldCount: 0,
      expiry: null,
    });
    expect(household.getEntry('home', 'batteries').isSatisfied).toBe(true);
  });
});
