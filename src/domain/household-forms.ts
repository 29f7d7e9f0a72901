import { z } from 'zod';

import { PERSON_CATEGORIES, PET_SPECIES } from './enums';
import {
  createDecimalField,
  createLineField,
  createParagraphsField,
  createRequiredLineField,
} from './form-fields';
import { MAX_PET_WEIGHT_KG, MIN_PET_WEIGHT_KG, TEXT_LIMITS } from './limits';

export const memberFormSchema = z.object({
  name: createLineField(TEXT_LIMITS.name),
  category: z.enum(PERSON_CATEGORIES),
  specialNeeds: z.array(z.string()),
  healthNote: createParagraphsField(TEXT_LIMITS.note),
});

export const petFormSchema = z.object({
  name: createRequiredLineField(TEXT_LIMITS.name),
  species: z.enum(PET_SPECIES),
  weightKg: createDecimalField(MIN_PET_WEIGHT_KG, MAX_PET_WEIGHT_KG),
});
