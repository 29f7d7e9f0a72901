import { z } from 'zod';

import { parseDecimal, parseInteger } from './number-input';
import { getComparisonKey, normalizeLine, normalizeParagraphs } from './text';

const FIELD_ERROR_CODES = [
  'required',
  'tooLong',
  'duplicate',
  'notInteger',
  'notDecimal',
  'tooSmall',
  'tooLarge',
  'notPhoneNumber',
] as const;

/** Field schemas give one of these codes as the message of each zod issue. */
export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

/** `limit` is the bound that `tooLong`, `tooSmall` and `tooLarge` name. */
export type FieldError = { code: FieldErrorCode; limit: number };

type TextField = z.ZodType<string, string>;
type NumberField = z.ZodType<number, string>;

function createTextField(normalize: (text: string) => string, maxLength: number): TextField {
  return z
    .string()
    .overwrite(normalize)
    .superRefine((text, context) => {
      if (text.length <= maxLength) return;
      context.addIssue({
        code: 'too_big',
        origin: 'string',
        maximum: maxLength,
        message: 'tooLong',
      });
    });
}

export function createLineField(maxLength: number): TextField {
  return createTextField(normalizeLine, maxLength);
}

export function createRequiredLineField(maxLength: number): TextField {
  return createLineField(maxLength).refine((text) => text !== '', 'required');
}

/** A required line that differs from each of `takenNames`, ignoring case. */
export function createUniqueLineField(maxLength: number, takenNames: readonly string[]): TextField {
  const takenKeys = new Set(takenNames.map(getComparisonKey));
  return createRequiredLineField(maxLength).refine(
    (text) => !takenKeys.has(getComparisonKey(text)),
    'duplicate'
  );
}

export function createParagraphsField(maxLength: number): TextField {
  return createTextField(normalizeParagraphs, maxLength);
}

export function createIntegerField(min: number, max: number): NumberField {
  return z
    .string()
    .transform(parseInteger)
    .pipe(z.number('notInteger').min(min, 'tooSmall').max(max, 'tooLarge'));
}

export function createDecimalField(min: number, max: number): NumberField {
  return z
    .string()
    .transform(parseDecimal)
    .pipe(z.number('notDecimal').min(min, 'tooSmall').max(max, 'tooLarge'));
}

function toFieldError(issue: z.core.$ZodIssue): FieldError {
  const code = FIELD_ERROR_CODES.find((errorCode) => errorCode === issue.message) ?? 'required';
  if (issue.code === 'too_small') return { code, limit: Number(issue.minimum) };
  if (issue.code === 'too_big') return { code, limit: Number(issue.maximum) };
  return { code, limit: 0 };
}

export function validateField<Output>(
  schema: z.ZodType<Output, string>,
  text: string
): { output: Output } | { error: FieldError | undefined } {
  const result = schema.safeParse(text);
  return result.success
    ? { output: result.data }
    : { error: result.error.issues.map(toFieldError)[0] };
}

/** The first error of each field, by field name. */
export type FormErrors = Partial<Record<string, FieldError>>;

export type FormResult<Output> = { output: Output } | { errors: FormErrors };

export function validateForm<Output>(
  schema: z.ZodType<Output>,
  values: unknown
): FormResult<Output> {
  const result = schema.safeParse(values);
  if (result.success) return { output: result.data };
  const errors: FormErrors = {};
  for (const issue of result.error.issues) errors[String(issue.path[0])] ??= toFieldError(issue);
  return { errors };
}
