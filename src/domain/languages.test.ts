import { LANGUAGES, matchLanguage } from './languages';

test('there are 40 languages, and each matches its own tag', () => {
  expect(LANGUAGES).toHaveLength(40);
  expect(LANGUAGES.map((tag) => matchLanguage([tag]))).toEqual(LANGUAGES);
});

test.each([
  [['de-AT'], 'de'],
  [['FR_ca'], 'fr'],
  [['pt-BR'], 'pt-PT'],
  [['nn-NO'], 'nb'],
  [['sr-Latn-RS'], 'sr'],
  [['ja-JP', 'uk-UA', 'en-GB'], 'uk'],
  [['ja-JP'], 'en'],
  [['constructor', ''], 'en'],
  [[], 'en'],
])('device languages %j select %s', (deviceTags, expected) => {
  expect(matchLanguage(deviceTags)).toBe(expected);
});
