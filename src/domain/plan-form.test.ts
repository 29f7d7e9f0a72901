import { validateForm } from './form-fields';
import { createPlanFormSchema, createPlanFormValues } from './plan-form';

function validateEntry(kind, changes) {
  return validateForm(createPlanFormSchema(kind), { ...createPlanFormValues(kind), ...changes });
}

test.each([
  '+44 20 7946 0958',
  '(020) 7946-0958',
  '(+33) 1.99.00.12.34',
  '030/23125 000',
  '\u202a+44 20\u20117946\u202c',
  '116',
])('keeps the phone number %s as typed', (value) => {
  expect(validateEntry('contact', { label: 'Jo', value })).toMatchObject({ output: { value } });
});

test.each(['call me', '+', '()', '12+34', '*#06#', '123;456'])(
  'refuses %s as a phone number',
  (value) => {
    expect(validateEntry('number', { label: 'Doctor', value })).toMatchObject({
      errors: { value: { code: 'notPhoneNumber' } },
    });
  }
);

test('reports the missing name and the missing number of a contact together', () => {
  expect(validateEntry('contact', { label: '  ' })).toMatchObject({
    errors: { label: { code: 'required' }, value: { code: 'required' } },
  });
});

test('accepts a meeting point with only a name', () => {
  expect(validateEntry('meeting', { label: 'School gate' })).toHaveProperty('output');
});

test('accepts a water shutoff without a name', () => {
  expect(validateEntry('utility', { value: 'Cellar' })).toMatchObject({
    output: { utilityKind: 'water', label: '' },
  });
});

test('requires a name for a utility of the kind "other"', () => {
  expect(validateEntry('utility', { utilityKind: 'other', value: 'Shed' })).toMatchObject({
    errors: { label: { code: 'required' } },
  });
});

test('keeps the line breaks of the instructions', () => {
  expect(validateEntry('utility', { value: 'Cellar', detail: 'Lift\r\nTurn' })).toMatchObject({
    output: { detail: 'Lift\nTurn' },
  });
});

test('names the limit when the detail is too long', () => {
  expect(validateEntry('meeting', { label: 'Gate', detail: 'a'.repeat(501) })).toEqual({
    errors: { detail: { code: 'tooLong', limit: 500 } },
  });
});
