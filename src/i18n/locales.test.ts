import { LANGUAGES } from '@/domain/languages';

import { readAllStrings, readGuides, readMessages } from '../../test/locale-files';
import './localizer';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{.*?\}\}/g;
const SCRIPTS = {
  be: 'Cyrillic',
  bg: 'Cyrillic',
  mk: 'Cyrillic',
  ru: 'Cyrillic',
  sr: 'Cyrillic',
  uk: 'Cyrillic',
  el: 'Greek',
  hy: 'Armenian',
  ka: 'Georgian',
};
// Close languages share some short sentences, but a copy would share most.
const MAX_SHARED_SENTENCE_RATIO = 0.5;

const english = readAllStrings('en');
const listMatches = (text, pattern) => (text.match(pattern) ?? []).sort().join();
const countWords = (text) => text.replace(PLACEHOLDER, '').match(/\p{L}{3,}/gu)?.length ?? 0;

describe.each(LANGUAGES)('%s', (language) => {
  const strings = readAllStrings(language);

  function listFailingKeys(isFailing) {
    return [...strings]
      .filter(([key, text]) => isFailing(text, english.get(key.replace(PLURAL_SUFFIX, '_other'))))
      .map(([key]) => key);
  }

  test('has the keys of English, with exactly its own plural categories', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...readMessages('en').keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key
    );
    expect(new Set(readMessages(language).keys())).toEqual(new Set(expectedKeys));
  });

  test('has the guide structure of English', () => {
    expect([...readGuides(language).keys()]).toEqual([...readGuides('en').keys()]);
  });

  test('keeps every placeholder', () => {
    const isChanged = (text, source) =>
      listMatches(text, PLACEHOLDER) !== listMatches(source, PLACEHOLDER);
    expect(listFailingKeys(isChanged)).toEqual([]);
  });

  test('keeps every figure in every string', () => {
    const isChanged = (text, source) => listMatches(text, /\d+/g) !== listMatches(source, /\d+/g);
    expect(listFailingKeys(isChanged)).toEqual([]);
  });

  test('is written in its script', () => {
    const letterPattern = new RegExp(`\\p{Script=${SCRIPTS[language] ?? 'Latin'}}`, 'u');
    const isOtherScript = (text, source) =>
      countWords(source) >= 2 && !letterPattern.test(text.replace(PLACEHOLDER, ''));
    expect(listFailingKeys(isOtherScript)).toEqual([]);
  });
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))(
  'the %s translation',
  (language) => {
    const sentences = [...readAllStrings(language)].filter(([, text]) => countWords(text) >= 3);

    test('leaves no English sentence', () => {
      expect(sentences.filter(([key, text]) => text === english.get(key))).toEqual([]);
    });

    test('is not a copy of another language', () => {
      const copiedLanguages = LANGUAGES.filter((otherLanguage) => {
        const otherStrings = readAllStrings(otherLanguage);
        const sharedCount = sentences.filter(
          ([key, text]) => text === otherStrings.get(key)
        ).length;
        return sharedCount / sentences.length > MAX_SHARED_SENTENCE_RATIO;
      });
      expect(copiedLanguages).toEqual([language]);
    });
  }
);
