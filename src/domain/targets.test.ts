import fc from 'fast-check';

import { sumBy } from '@/lib/collections';

import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { createFreeHousehold, createPremiumHousehold } from '../../test/builders';
import { WATER_LEVELS } from './enums';
import { calculateTarget } from './targets';
import { savePet, saveTreatment, setDuration, setPersonCount } from './updates/household';
import { changeSettings } from './updates/settings';

function createHouseholdWithDog(durationDays: number) {
  const household = createPremiumHousehold();
  household.runUpdate(savePet, { id: null, name: 'Bruno', species: 'dog', weightKg: 25 });
  household.runUpdate(setDuration, durationDays);
  return household;
}

test('2 adults and 1 child need 27 L and 16,500 kcal', () => {
  const household = createFreeHousehold();
  expect(household.getEntry('home', 'water').target?.amount).toBe(27_000);
  expect(household.getEntry('home', 'food').target?.amount).toBe(16_500_000);
});

test.each([
  [6, 54_000],
  [10, 90_000],
] as const)('at %i L a day they need %i ml', (waterLevel, expected) => {
  const household = createFreeHousehold();
  household.runUpdate(changeSettings, { waterLevel });
  expect(household.getEntry('home', 'water').target?.amount).toBe(expected);
});

test.each([
  ['home', 270_000],
  ['go', 270_000],
  ['car', 9000],
  ['work', 3000],
] as const)('with a duration of 30 days the %s kit needs %i ml', (kitType, expected) => {
  const household = createPremiumHousehold();
  household.runUpdate(setDuration, 30);
  expect(household.getEntry(kitType, 'water').target?.amount).toBe(expected);
});

test('a 25 kg dog for 14 days makes 143.5 L in all and 10,500 kcal of dog food', () => {
  const household = createHouseholdWithDog(14);
  expect(household.getEntry('home', 'water').target?.amount).toBe(143_500);
  expect(household.getEntry('home', 'petFood').target?.amount).toBe(10_500_000);
});

test('a pet adds nothing to the food for people', () => {
  expect(createHouseholdWithDog(3).getEntry('home', 'food').target?.amount).toBe(16_500_000);
});

test('the car kit includes pets and the workplace kit does not', () => {
  const household = createHouseholdWithDog(14);
  expect(household.getEntry('car', 'water').target?.amount).toBe(10_250);
  expect(household.getEntry('work', 'water').target?.amount).toBe(3000);
});

test('each pet has its own food target', () => {
  const household = createHouseholdWithDog(3);
  household.runUpdate(savePet, { id: null, name: 'Mia', species: 'cat', weightKg: 4.2 });
  const entries = household
    .getKit('home')
    .entries.filter(({ item }) => item.templateKey === 'petFood');
  expect(entries.map(({ target }) => target?.amount)).toEqual([2_250_000, 378_000]);
});

test('a treatment needs one day of supply per day', () => {
  const household = createFreeHousehold();
  household.runUpdate(saveTreatment, { id: null, name: 'Insulin' });
  expect(household.getEntry('go', 'treatment').target).toMatchObject({
    measure: 'days',
    amount: 3000,
  });
});

test('per-person supplies do not depend on the duration', () => {
  expect(createHouseholdWithDog(14).getEntry('home', 'blankets').target?.amount).toBe(3000);
});

test('two babies need 60 nappies for 3 days', () => {
  const household = createFreeHousehold();
  household.runUpdate(setPersonCount, { category: 'baby', count: 2 });
  expect(household.getEntry('home', 'nappies').target?.amount).toBe(60_000);
});

describe('for any household', () => {
  const coverageArbitrary = fc.record({
    adults: fc.integer({ min: 1, max: 20 }),
    children: fc.nat(20),
    babies: fc.nat(20),
    days: fc.integer({ min: 1, max: 30 }),
    waterLevel: fc.constantFrom(...WATER_LEVELS),
    pets: fc.array(
      fc.integer({ min: 1, max: 1500 }).map((hectograms) => ({
        id: 'pet',
        name: 'Pet',
        species: 'dog' as const,
        weightKg: hectograms / 10,
      })),
      { maxLength: 20 }
    ),
  });

  test('water matches exact arithmetic', () => {
    fc.assert(
      fc.property(coverageArbitrary, (coverage) => {
        const { adults, children, babies, waterLevel, pets, days } = coverage;
        const hectograms = BigInt(sumBy(pets, (pet) => Math.round(pet.weightKg * 10)));
        const dailyMl =
          BigInt(adults + children + babies) * BigInt(waterLevel) * 1000n + hectograms * 5n;
        expect(calculateTarget('water', coverage).amount).toBe(Number(dailyMl * BigInt(days)));
      }),
      PROPERTY_OPTIONS
    );
  });

  test('food matches exact arithmetic', () => {
    fc.assert(
      fc.property(coverageArbitrary, (coverage) => {
        const { adults, children, babies, days } = coverage;
        const dailyKcal = BigInt(adults) * 2000n + BigInt(children) * 1500n + BigInt(babies) * 800n;
        expect(calculateTarget('food', coverage).amount).toBe(
          Number(dailyKcal * BigInt(days) * 1000n)
        );
      }),
      PROPERTY_OPTIONS
    );
  });

  test('the terms of an explanation add up to the target', () => {
    const ruleArbitrary = fc.constantFrom('water', 'food', 'petFood', 'nappies', 'perPerson');
    fc.assert(
      fc.property(ruleArbitrary, coverageArbitrary, (rule, coverage) => {
        const { terms, days, amount } = calculateTarget(rule, coverage, 'pet');
        expect(sumBy(terms, ({ count, rate }) => Math.round(count * rate)) * (days ?? 1)).toBe(
          amount
        );
      }),
      PROPERTY_OPTIONS
    );
  });
});
