import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { parseDecimal, parseInteger } from './number-input';

describe('parseDecimal', () => {
  test.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    [' 0,33 ', 0.33],
    [',5', 0.5],
    ['2', 2],
    ['1,500', 1.5],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test.each([
    '',
    ' ',
    '.',
    '-1',
    '+1',
    '1.5 L',
    '1e3',
    '0x10',
    '1.2.3',
    '1,500.5',
    '1 5',
    'Infinity',
  ])('refuses %j', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });

  test('refuses a number too long to represent', () => {
    expect(parseDecimal('9'.repeat(400))).toBeNull();
  });
});

describe('parseInteger', () => {
  test.each(['1500', '1 500', '1.500', '1,500', '1\u00A0500', '1\u202F500', ' 1500 '])(
    'reads %j as 1500',
    (text) => {
      expect(parseInteger(text)).toBe(1500);
    }
  );

  test.each([
    '',
    '1.5',
    '1,50',
    '0.500',
    '1500,000',
    '1.500,000',
    '-3',
    '1e3',
    '12 tins',
    '9'.repeat(20),
  ])('refuses %j', (text) => {
    expect(parseInteger(text)).toBeNull();
  });

  test('reads any integer under any grouping', () => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom('', ' ', '.', ','), (value, separator) => {
        expect(parseInteger(value.toLocaleString('en').replaceAll(',', separator))).toBe(value);
      }),
      PROPERTY_OPTIONS
    );
  });
});
