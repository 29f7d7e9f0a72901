import { useState } from 'react';
import type { z } from 'zod';

import { validateForm, type FieldError, type FormErrors } from '@/domain/form-fields';

type TextKey<Values> = {
  [Key in keyof Values & string]: Values[Key] extends string ? Key : never;
}[keyof Values & string];

export type FieldProps = {
  value: string;
  onChangeText: (text: string) => void;
  error: FieldError | undefined;
};

export type Form<Values> = {
  values: Values;
  isDirty: boolean;
  hasErrors: boolean;
  /** Also clears the errors of the changed fields. */
  setValues: (changes: Partial<Values>) => void;
  getFieldProps: (name: TextKey<Values>) => FieldProps;
  /** Returns the parsed values, or null after showing each error beside its field. */
  validate: <Output>(schema: z.ZodType<Output>) => Output | null;
};

/** Holds a form's values as typed. `initialValues` is read once. */
export function useForm<Values extends Record<string, unknown>>(
  initialValues: Values
): Form<Values> {
  const [savedValues] = useState(initialValues);
  const [values, setAllValues] = useState(initialValues);
  const [errors, setErrors] = useState<FormErrors>({});

  function mergeValues(changes: object): void {
    setAllValues((current) => ({ ...current, ...changes }));
    setErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([name]) => !(name in changes)))
    );
  }

  return {
    values,
    isDirty: JSON.stringify(values) !== JSON.stringify(savedValues),
    hasErrors: Object.keys(errors).length > 0,
    setValues: mergeValues,
    getFieldProps: (name) => ({
      value: String(values[name]),
      onChangeText: (text) => mergeValues({ [name]: text }),
      error: errors[name],
    }),
    validate: (schema) => {
      const result = validateForm(schema, values);
      setErrors('errors' in result ? result.errors : {});
      return 'output' in result ? result.output : null;
    },
  };
}
