import { searchLanguages } from './language-search';

test('an empty query lists all 40 languages', () => {
  expect(searchLanguages(' ')).toHaveLength(40);
});

test.each([
  ['cestina', 'cs'],
  ['ΕΛΛΗΝΙΚΑ', 'el'],
  ['укра', 'uk'],
  ['Georgian', 'ka'],
])('"%s" finds %s', (query, expectedLanguage) => {
  expect(searchLanguages(query)).toEqual([expectedLanguage]);
});
