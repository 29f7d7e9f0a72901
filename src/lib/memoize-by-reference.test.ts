import { memoizeByReference } from './memoize-by-reference';

const copyRecord = memoizeByReference((record: { count: number }) => ({ ...record }));

test('the same argument returns the same result', () => {
  const record = { count: 1 };
  expect(copyRecord(record)).toBe(copyRecord(record));
});

test('an equal but distinct argument is computed again', () => {
  expect(copyRecord({ count: 1 })).not.toBe(copyRecord({ count: 1 }));
});
