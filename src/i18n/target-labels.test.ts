import { savePet } from '@/domain/updates/household';

import { createFreeHousehold, createPremiumHousehold } from '../../test/builders';
import { createLocalizer } from './localizer';
import { describeTarget } from './target-labels';

function listFormulaValues(household, templateKey, unit = 'L') {
  const { target } = household.getEntry('home', templateKey);
  const lines = describeTarget(
    target,
    household.getKit('home').coverage,
    createLocalizer('en', unit)
  );
  return lines.map((line) => line.value);
}

test('water is people × level × days', () => {
  expect(listFormulaValues(createFreeHousehold(), 'water')).toEqual(['3', '× 3 L', '× 3']);
});

test('in gallons, water is calculated in litres and converted last', () => {
  expect(listFormulaValues(createFreeHousehold(), 'water', 'gal')).toEqual([
    '3',
    '× 3 L',
    '× 3',
    '= 27 L',
  ]);
});

test('food adds up the age groups before it multiplies by the days', () => {
  expect(listFormulaValues(createFreeHousehold(), 'food')).toEqual([
    '4,000 kcal',
    '+ 1,500 kcal',
    '= 5,500 kcal',
    '× 3',
  ]);
});

test('a pet adds its own line to the water', () => {
  const household = createPremiumHousehold();
  household.runUpdate(savePet, { id: null, name: 'Bruno', species: 'dog', weightKg: 25 });
  expect(listFormulaValues(household, 'water')).toEqual(['9 L', '+ 1.25 L', '= 10.25 L', '× 3']);
});

test('a per-person supply does not depend on the days', () => {
  expect(listFormulaValues(createFreeHousehold(), 'blankets')).toEqual(['3', '× 1']);
});
