import { searchLanguages } from './language-search';
import { LANGUAGES } from './languages';

test('an empty query lists every language', () => {
  expect(searchLanguages(' ')).toEqual(LANGUAGES);
});

test.each([
  ['cestina', 'cs'],
  ['ΕΛΛΗΝΙΚΑ', 'el'],
  ['укра', 'uk'],
  ['Georgian', 'ka'],
])('"%s" finds %s', (query, expectedLanguage) => {
  expect(searchLanguages(query)).toEqual([expectedLanguage]);
});
