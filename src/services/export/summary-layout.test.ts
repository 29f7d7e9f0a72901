import { fitRowsToPage } from './summary-layout';

function createRows(rowCount, detail = '') {
  return Array.from({ length: rowCount }, (_, index) => ({
    label: `${index}`,
    value: 'Hall',
    detail,
  }));
}

test('keeps every row of a short plan', () => {
  const sections = [createRows(2), createRows(3, 'Has our key'), createRows(5)];
  expect(fitRowsToPage(sections)).toEqual(sections);
});

test('a long section does not displace a later one', () => {
  const [contacts, shutoffs] = fitRowsToPage([createRows(58), createRows(2)]);
  expect(contacts.length).toBeLessThan(58);
  expect(shutoffs).toHaveLength(2);
});

test('omits a long detail whole', () => {
  expect(fitRowsToPage([createRows(1, 'a'.repeat(500))])).toEqual([createRows(1)]);
});
