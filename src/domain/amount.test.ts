import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import {
  calculatePackKcal,
  gallonsToMillilitres,
  roundAmount,
  toAmount,
  toGallons,
} from './amount';

test('one gallon is stored as 3,785 ml', () => {
  expect(gallonsToMillilitres(1)).toBe(3785);
});

test.each([
  ['nearest', 1.3],
  ['up', 1.3],
  ['down', 1.2],
] as const)('1.25 rounded %s to one decimal is %d', (rounding, expected) => {
  expect(roundAmount(1250, 1, rounding)).toBe(expected);
});

test('a size with up to three decimals converts without error', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), (thousandths) => {
      expect(toAmount(thousandths / 1000)).toBe(thousandths);
    }),
    PROPERTY_OPTIONS
  );
});

test('the energy of a pack is exact for any label values', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 50_000 }),
      fc.integer({ min: 1, max: 2000 }),
      (grams, kcal) => {
        expect(toAmount(calculatePackKcal(grams, kcal))).toBe(grams * kcal * 10);
      }
    ),
    PROPERTY_OPTIONS
  );
});

test('gallons match exact arithmetic in every rounding mode', () => {
  const divisor = 100_000_000n;
  fc.assert(
    fc.property(fc.nat(20_000_000), (millilitres) => {
      const dividend = BigInt(millilitres) * 264_172n;
      const toTenths = (offset: bigint) => Number((dividend + offset) / divisor) / 10;
      expect(toGallons(millilitres, 1, 'down')).toBe(toTenths(0n));
      expect(toGallons(millilitres, 1, 'nearest')).toBe(toTenths(divisor / 2n));
      expect(toGallons(millilitres, 1, 'up')).toBe(toTenths(divisor - 1n));
    }),
    PROPERTY_OPTIONS
  );
});
