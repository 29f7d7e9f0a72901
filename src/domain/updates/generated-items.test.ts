import { createPresetPack } from '../../../dev/samples/data-editor';
import {
  createFreeHousehold,
  createPremiumHousehold,
  requireValue,
  type TestHousehold,
} from '../../../test/builders';
import { hasSourceStock } from './generated-items';
import { removePet, removeTreatment, savePet, saveTreatment } from './household';
import { saveMember } from './members';

function listKitTypes(household: TestHousehold, templateKey: string) {
  const { items, kits } = household.getData();
  return items
    .filter((item) => item.templateKey === templateKey)
    .map((item) => kits.find(({ id }) => id === item.kitId)?.type);
}

describe('a treatment', () => {
  function createHouseholdWithTreatment() {
    const household = createFreeHousehold();
    household.runUpdate(saveTreatment, { id: null, name: 'Insulin' });
    return { household, id: requireValue(household.getData().household.treatments[0]).id };
  }

  test('makes one item in the home kit and one in the go bag', () => {
    expect(listKitTypes(createHouseholdWithTreatment().household, 'treatment')).toEqual([
      'home',
      'go',
    ]);
  });

  test('keeps its stock when renamed', () => {
    const { household, id } = createHouseholdWithTreatment();
    household.editItem('home', 'treatment', { heldCount: 5 });
    household.runUpdate(saveTreatment, { id, name: 'Insulin pens' });
    expect(household.getEntry('home', 'treatment')).toMatchObject({
      heldAmount: 5000,
      source: { name: 'Insulin pens' },
    });
  });

  test('loses its items when removed', () => {
    const { household, id } = createHouseholdWithTreatment();
    household.runUpdate(removeTreatment, id);
    expect(listKitTypes(household, 'treatment')).toEqual([]);
  });

  test('has stock once a sub-item holds some', () => {
    const { household, id } = createHouseholdWithTreatment();
    expect(hasSourceStock(household.getData(), id)).toBe(false);
    household.addItem('go', { heldCount: 2 }, 'treatment');
    expect(hasSourceStock(household.getData(), id)).toBe(true);
  });
});

describe('a special need', () => {
  function saveNeeds(household: TestHousehold, specialNeeds: string[]) {
    const member = requireValue(household.getData().members[0]);
    household.runUpdate(saveMember, { ...member, specialNeeds });
    return member.id;
  }

  test('makes one tick item in the home kit and one in the go bag', () => {
    const household = createPremiumHousehold();
    saveNeeds(household, ['Glasses']);
    expect(listKitTypes(household, 'specialNeed')).toEqual(['home', 'go']);
    expect(household.getEntry('home', 'specialNeed').target).toBeNull();
  });

  test('keeps its stock and takes the new spelling when only its case changes', () => {
    const household = createPremiumHousehold();
    saveNeeds(household, ['epipen']);
    household.editItem('home', 'specialNeed', { ticked: true });
    saveNeeds(household, ['EpiPen']);
    expect(household.getItem('home', 'specialNeed')).toMatchObject({
      name: 'EpiPen',
      ticked: true,
    });
  });

  test('has stock independently of the member’s other needs', () => {
    const household = createPremiumHousehold();
    const memberId = saveNeeds(household, ['Glasses', 'Cane']);
    household.editItem('home', 'specialNeed', { ticked: true });
    const hasStock = (needName: string) => hasSourceStock(household.getData(), memberId, needName);
    expect([hasStock('Glasses'), hasStock('Cane')]).toEqual([true, false]);
  });
});

test('removing a pet removes its food with the sub-items and their reminders', () => {
  const household = createPremiumHousehold();
  const dataBefore = household.getData();
  household.runUpdate(savePet, { id: null, name: 'Mia', species: 'cat', weightKg: 4 });
  household.addItem('home', { ...createPresetPack('wetPetFood'), expiry: '2028-01-01' }, 'petFood');
  household.runUpdate(removePet, requireValue(household.getData().pets[0]).id);
  expect(household.getData()).toEqual(dataBefore);
});
