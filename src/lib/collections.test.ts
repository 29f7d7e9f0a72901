import { groupBy, patchById, removeById, upsertById } from './collections';

const RECORDS = [
  { id: 'a', count: 1 },
  { id: 'b', count: 2 },
];

test('groupBy keeps keys and values in first-seen order', () => {
  expect([...groupBy([3, 2, 5, 4], (value) => value % 2)]).toEqual([
    [1, [3, 5]],
    [0, [2, 4]],
  ]);
});

test('patchById changes one record and keeps the identity of the others', () => {
  const [first, second] = patchById(RECORDS, 'b', { count: 9 });
  expect(first).toBe(RECORDS[0]);
  expect(second).toEqual({ id: 'b', count: 9 });
});

test('upsertById replaces a stored record at its index', () => {
  expect(upsertById(RECORDS, { id: 'a', count: 9 }).map(({ count }) => count)).toEqual([9, 2]);
});

test('upsertById appends a new record', () => {
  expect(upsertById(RECORDS, { id: 'c', count: 9 }).map(({ count }) => count)).toEqual([1, 2, 9]);
});

test('removeById removes only the record with that id', () => {
  expect(removeById(RECORDS, 'a')).toEqual([{ id: 'b', count: 2 }]);
});
