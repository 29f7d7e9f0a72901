import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { foldText, isStorableText, normalizeLine, normalizeParagraphs } from './text';

test('a line is trimmed, with its white space reduced to single spaces', () => {
  expect(normalizeLine('  Hall\t\r\n drawer ')).toBe('Hall drawer');
});

test('paragraphs keep their line breaks', () => {
  expect(normalizeParagraphs('One\r\n\r\nTwo\u0000 ')).toBe('One\n\nTwo');
});

test('emoji survive and lone surrogates do not', () => {
  expect(normalizeLine('👨‍👩‍👧\uD83D')).toBe('👨‍👩‍👧');
});

test('any normalised text is storable', () => {
  const codeUnit = fc.oneof(fc.nat(0xa0), fc.nat(0xffff)).map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: codeUnit, maxLength: 40 }), (text) => {
      expect(isStorableText(normalizeParagraphs(text))).toBe(true);
    }),
    PROPERTY_OPTIONS
  );
});

test.each([
  ['Évacuation', 'evacuation'],
  ['STRASSE', 'Straße'],
  ['Łódź', 'lodz'],
  ['ΣΕΙΣΜΟΣ', 'σεισμός'],
  ['IŞIK', 'ışık'],
  ['İlaç', 'ilac'],
  ['Ёлка', 'елка'],
  ['l’eau', "l'eau"],
])('%s and %s fold to the same text', (first, second) => {
  expect(foldText(first)).toBe(foldText(second));
});
