import { createFreeHousehold } from '../../test/builders';
import { getCarryFirstAdvice } from './carry-first';
import { setPersonCount } from './updates/household';

test('27 kg for 2 adults gives one day of water and food to take first', () => {
  expect(getCarryFirstAdvice(createFreeHousehold().getKit('go'))).toEqual({
    targetWaterGrams: 27_000,
    waterAmount: 9000,
    foodAmount: 5_500_000,
    waterGramsPerAdult: 4500,
    missingWaterAmount: 9000,
    missingFoodAmount: 5_500_000,
  });
});

test('nothing is missing once the bag holds that day', () => {
  const household = createFreeHousehold();
  household.editItem('go', 'water', { heldCount: 6 });
  household.editItem('go', 'food', { heldCount: 16 });
  expect(getCarryFirstAdvice(household.getKit('go'))).toMatchObject({
    missingWaterAmount: 0,
    missingFoodAmount: 0,
  });
});

test('9 kg per adult needs no advice', () => {
  const household = createFreeHousehold();
  household.runUpdate(setPersonCount, { category: 'child', count: 0 });
  expect(getCarryFirstAdvice(household.getKit('go'))).toBeNull();
});

test('exactly 10 kg per adult needs no advice', () => {
  const household = createFreeHousehold();
  household.runUpdate(setPersonCount, { category: 'adult', count: 9 });
  expect(getCarryFirstAdvice(household.getKit('go'))).toBeNull();
});

test('the home kit has no advice', () => {
  expect(getCarryFirstAdvice(createFreeHousehold().getKit('home'))).toBeNull();
});
