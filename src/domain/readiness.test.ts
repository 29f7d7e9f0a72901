import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { calculateReadinessPercent } from './readiness';

test.each([
  [4, 10, 40],
  [29, 50, 58],
  [2, 3, 66],
  [599, 600, 99],
  [7, 7, 100],
  [0, 0, 0],
])('%i of %i is %i%%', (satisfiedCount, visibleCount, expected) => {
  expect(calculateReadinessPercent(satisfiedCount, visibleCount)).toBe(expected);
});

test('matches exact arithmetic', () => {
  fc.assert(
    fc.property(fc.nat(600), fc.integer({ min: 1, max: 600 }), (satisfiedCount, missingCount) => {
      const visibleCount = satisfiedCount + missingCount;
      const expected = (BigInt(satisfiedCount) * 100n) / BigInt(visibleCount);
      expect(calculateReadinessPercent(satisfiedCount, visibleCount)).toBe(Number(expected));
    }),
    PROPERTY_OPTIONS
  );
});
