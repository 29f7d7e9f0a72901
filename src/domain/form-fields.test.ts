import { z } from 'zod';

import {
  createDecimalField,
  createIntegerField,
  createParagraphsField,
  createRequiredLineField,
  createUniqueLineField,
  validateForm,
} from './form-fields';

const FIELDS = {
  name: createRequiredLineField(60),
  need: createUniqueLineField(60, ['Glasses']),
  note: createParagraphsField(500),
  days: createIntegerField(1, 30),
  weight: createDecimalField(0.1, 150),
};

function validateField(field: keyof typeof FIELDS, text: string) {
  return validateForm(z.object({ value: FIELDS[field] }), { value: text });
}

test.each([
  ['name', '  Hall   drawer ', 'Hall drawer'],
  ['name', ` ${'x'.repeat(60)} `, 'x'.repeat(60)],
  ['note', 'One\r\nTwo', 'One\nTwo'],
  ['days', '30', 30],
  ['weight', '0,1', 0.1],
] as const)('the %s field accepts %j', (field, text, value) => {
  expect(validateField(field, text)).toEqual({ output: { value } });
});

test.each([
  ['name', '   ', 'required', 0],
  ['name', 'x'.repeat(61), 'tooLong', 60],
  ['need', ' glasses', 'duplicate', 0],
  ['days', '31', 'tooLarge', 30],
  ['days', '0', 'tooSmall', 1],
  ['days', '1.5', 'notInteger', 0],
  ['weight', '0', 'tooSmall', 0.1],
  ['weight', '4 kg', 'notDecimal', 0],
] as const)('the %s field refuses %j as %s', (field, text, code, limit) => {
  expect(validateField(field, text)).toEqual({ errors: { value: { code, limit } } });
});

test('every invalid field of a form gets its own error', () => {
  const result = validateForm(z.object(FIELDS), {
    name: '',
    need: 'Cane',
    note: '',
    days: 'x',
    weight: '1',
  });
  expect(result).toEqual({
    errors: { name: { code: 'required', limit: 0 }, days: { code: 'notInteger', limit: 0 } },
  });
});
