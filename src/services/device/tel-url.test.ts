import { createTelUrl } from './tel-url';

test.each([
  ['112', 'tel:112'],
  ['+351 912 345 678', 'tel:+351912345678'],
  ['(020) 7946-0018', 'tel:02079460018'],
  ['01.23.45.67.89', 'tel:0123456789'],
  ['(+34) 600 123 456', 'tel:+34600123456'],
  ['+1 (202) 555-0100', 'tel:+12025550100'],
])('removes the separators from %s', (phoneNumber, expectedUrl) => {
  expect(createTelUrl(phoneNumber)).toBe(expectedUrl);
});

test.each([
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['+44 (020) 7946 0018', 'tel:+442079460018'],
  ['0049 (0) 30 123456', 'tel:004930123456'],
  ['(+358) (0)9 123 456', 'tel:+3589123456'],
])('drops the bracketed trunk prefix from %s', (phoneNumber, expectedUrl) => {
  expect(createTelUrl(phoneNumber)).toBe(expectedUrl);
});

test('keeps the leading 0 of an Italian number', () => {
  expect(createTelUrl('+39 (06) 1234 5678')).toBe('tel:+390612345678');
});

test('keeps service codes and URL syntax out of the URL', () => {
  expect(createTelUrl('*21*+123#?x=y')).toBe('tel:21123');
});

test('returns null for text with no digit', () => {
  expect(createTelUrl('+ ( )')).toBeNull();
});
