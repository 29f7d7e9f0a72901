import { createFreeHousehold, createPremiumHousehold, openHousehold } from '../../../test/builders';
import { saveTreatment } from './household';
import { changeSettings, completeOnboarding } from './settings';

test('a fresh install has the documented defaults', () => {
  expect(openHousehold().getData()).toMatchObject({
    settings: {
      unit: 'L',
      waterLevel: 3,
      theme: 'system',
      notifications: true,
      diagnostics: false,
      premium: false,
    },
    household: { adults: 1, children: 0, babies: 0, durationDays: 3 },
  });
});

test('switching the unit changes no item', () => {
  const household = createFreeHousehold();
  const { items } = household.getData();
  household.runUpdate(changeSettings, { unit: 'gal' });
  expect(household.getData().items).toBe(items);
});

describe('completeOnboarding', () => {
  test.each(['home', 'go'] as const)('the %s kit has the core items', (kitType) => {
    const { entries } = createFreeHousehold().getKit(kitType);
    expect(entries.map(({ item }) => item.templateKey)).toEqual(
      expect.arrayContaining([
        'water',
        'food',
        'torch',
        'radio',
        'firstAidKit',
        'medicines',
        'documents',
      ])
    );
  });

  test('creates the items of treatments entered beforehand', () => {
    const household = openHousehold();
    household.runUpdate(saveTreatment, { id: null, name: 'Insulin' });
    household.runUpdate(completeOnboarding, undefined);
    expect(household.getEntry('go', 'treatment').source).toMatchObject({ name: 'Insulin' });
  });

  test('a second call changes nothing', () => {
    const household = createPremiumHousehold();
    const data = household.getData();
    household.runUpdate(completeOnboarding, undefined);
    expect(household.getData()).toBe(data);
  });
});
