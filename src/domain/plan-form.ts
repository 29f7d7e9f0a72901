import { z } from 'zod';

import { UTILITY_KINDS, type PlanEntryKind, type UtilityKind } from './enums';
import { createLineField, createParagraphsField, createRequiredLineField } from './form-fields';
import { TEXT_LIMITS } from './limits';
import type { PlanEntry } from './schema';

// Numbers copied from a contacts app carry typographic dashes (Pd) and direction marks (Cf).
const PHONE_NUMBER_PATTERN = /^[(\p{Cf}]*\+?[\d ()./\p{Pd}\p{Cf}]+$/u;
const MIN_PHONE_DIGITS = 2;

export type PlanFormValues = {
  utilityKind: UtilityKind | null;
  label: string;
  value: string;
  detail: string;
};

export function isPhoneNumber(text: string): boolean {
  return PHONE_NUMBER_PATTERN.test(text) && text.replace(/\D/g, '').length >= MIN_PHONE_DIGITS;
}

/** True for the kinds whose `value` is a phone number. */
export function isPhoneKind(kind: PlanEntryKind): boolean {
  return kind === 'contact' || kind === 'number';
}

/** True unless the utility's kind supplies a label. */
export function isLabelRequired(utilityKind: UtilityKind | null): boolean {
  return utilityKind === null || utilityKind === 'other';
}

function createValueField(kind: PlanEntryKind): z.ZodType<string, string> {
  if (kind === 'meeting') return createLineField(TEXT_LIMITS.planValue);
  const field = createRequiredLineField(TEXT_LIMITS.planValue);
  return isPhoneKind(kind) ? field.refine(isPhoneNumber, 'notPhoneNumber') : field;
}

export function createPlanFormSchema(
  kind: PlanEntryKind
): z.ZodType<PlanFormValues, PlanFormValues> {
  return z
    .object({
      utilityKind: z.enum(UTILITY_KINDS).nullable(),
      label: createLineField(TEXT_LIMITS.name),
      value: createValueField(kind),
      detail: createParagraphsField(TEXT_LIMITS.planDetail),
    })
    .refine(({ utilityKind, label }) => label !== '' || !isLabelRequired(utilityKind), {
      path: ['label'],
      message: 'required',
    });
}

/** The values of `entry`, or those of a new entry of `kind`. */
export function createPlanFormValues(kind: PlanEntryKind, entry?: PlanEntry): PlanFormValues {
  return {
    utilityKind: entry?.utilityKind ?? (kind === 'utility' ? 'water' : null),
    label: entry?.label ?? '',
    value: entry?.value ?? '',
    detail: entry?.detail ?? '',
  };
}
