import { z } from 'zod';

import {
  ITEM_CATEGORIES,
  KIT_TYPES,
  PERSON_CATEGORIES,
  PET_SPECIES,
  PLAN_ENTRY_KINDS,
  THEMES,
  UNIT_KINDS,
  UTILITY_KINDS,
  VOLUME_UNITS,
  WATER_LEVELS,
} from './enums';
import { FOOD_PRESET_KEYS } from './food-presets';
import { TEMPLATE_KEYS } from './item-templates';
import { LANGUAGES } from './languages';
import {
  MAX_DURATION_DAYS,
  MAX_HELD_COUNT,
  MAX_PET_WEIGHT_KG,
  MAX_UNIT_SIZE,
  MIN_PET_WEIGHT_KG,
  RECORD_LIMITS,
  TEXT_LIMITS,
} from './limits';
import { isStorableText } from './text';

export const SCHEMA_VERSION = 1;

function createTextSchema(maxLength: number, minLength: number = 0): z.ZodString {
  return z
    .string()
    .refine((text) => text.length >= minLength && text.length <= maxLength && isStorableText(text));
}

const idSchema = z.string().regex(/^[\w-]{1,36}$/);
const dateSchema = z.iso.date();
const nameSchema = createTextSchema(TEXT_LIMITS.name, 1);
const optionalNameSchema = createTextSchema(TEXT_LIMITS.name);
const noteSchema = createTextSchema(TEXT_LIMITS.note);
const personCountSchema = z.int().min(0).max(RECORD_LIMITS.peoplePerCategory);

const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  unit: z.enum(VOLUME_UNITS),
  waterLevel: z.literal(WATER_LEVELS),
  theme: z.enum(THEMES),
  notifications: z.boolean(),
  /** Android 13+ reports "denied" before the first prompt, so the prompt itself is recorded. */
  notificationPermissionRequested: z.boolean(),
  diagnostics: z.boolean(),
  premium: z.boolean(),
  lastCheckAt: dateSchema.nullable(),
});

const treatmentSchema = z.object({ id: idSchema, name: nameSchema });

const householdSchema = z.object({
  adults: personCountSchema.min(1),
  children: personCountSchema,
  babies: personCountSchema,
  durationDays: z.int().min(1).max(MAX_DURATION_DAYS),
  treatments: z.array(treatmentSchema).max(RECORD_LIMITS.treatments),
});

const memberSchema = z.object({
  id: idSchema,
  /** Empty until the user names the member. */
  name: optionalNameSchema,
  category: z.enum(PERSON_CATEGORIES),
  specialNeeds: z.array(nameSchema).max(RECORD_LIMITS.specialNeeds),
  healthNote: noteSchema,
});

const petSchema = z.object({
  id: idSchema,
  name: nameSchema,
  species: z.enum(PET_SPECIES),
  weightKg: z.number().min(MIN_PET_WEIGHT_KG).max(MAX_PET_WEIGHT_KG),
});

const kitSchema = z.object({ id: idSchema, type: z.enum(KIT_TYPES), createdAt: dateSchema });

const itemSchema = z.object({
  id: idSchema,
  kitId: idSchema,
  /** Set on built-in items only. */
  templateKey: z.enum(TEMPLATE_KEYS).nullable(),
  /** The quantity item of which this is another size, location or date. */
  parentItemId: idSchema.nullable(),
  /** The treatment, member or pet that this item was generated from. */
  sourceId: idSchema.nullable(),
  /** Supplies a translated name while `name` is empty. */
  presetKey: z.enum(FOOD_PRESET_KEYS).nullable(),
  /** As typed. Empty where the name comes from the template, the preset or the size. */
  name: optionalNameSchema,
  category: z.enum(ITEM_CATEGORIES),
  /** Litres, kcal or pieces in one pack. */
  unitSize: z.number().min(0.001).max(MAX_UNIT_SIZE),
  unitKind: z.enum(UNIT_KINDS),
  /** The unit in which a container's size is shown. `unitSize` is litres in both cases. */
  sizeUnit: z.enum(VOLUME_UNITS),
  netWeightGrams: z.int().positive().nullable(),
  kcalPer100Grams: z.int().positive().nullable(),
  heldCount: z.int().min(0).max(MAX_HELD_COUNT),
  ticked: z.boolean(),
  location: createTextSchema(TEXT_LIMITS.location),
  expiry: dateSchema.nullable(),
  note: noteSchema,
  hidden: z.boolean(),
});

const planEntrySchema = z.object({
  id: idSchema,
  kind: z.enum(PLAN_ENTRY_KINDS),
  /** Set on utilities only. Supplies a translated label while `label` is empty. */
  utilityKind: z.enum(UTILITY_KINDS).nullable(),
  label: optionalNameSchema,
  value: createTextSchema(TEXT_LIMITS.planValue),
  detail: createTextSchema(TEXT_LIMITS.planDetail),
});

const docPhotoSchema = z.object({
  id: idSchema,
  /** Empty until the user gives the saved photo a title. */
  title: optionalNameSchema,
  /** Relative to the private directory, because the iOS container path changes on update. */
  fileUri: z.string().regex(/^photos\/[\w-]{1,36}\.jpg$/),
  createdAt: dateSchema,
});

const reminderSchema = z.object({
  id: z.string().regex(/^[\w-]{1,48}$/),
  itemId: idSchema.nullable(),
  kind: z.enum(['expiry', 'check']),
  /** The day on which the reminder fires, at 09:00 local time. */
  fireAt: dateSchema,
  /** The expiry date, or the kit check's due date, that `fireAt` was computed for. */
  expiry: dateSchema,
});

const purchaseSchema = z.object({
  productId: z.string(),
  transactionId: z.string(),
  restoredAt: dateSchema.nullable(),
});

/** Field types and ranges. `parseAppData` adds the checks between records. */
export const appDataSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  settings: settingsSchema,
  household: householdSchema,
  members: z.array(memberSchema).max(RECORD_LIMITS.peoplePerCategory * PERSON_CATEGORIES.length),
  pets: z.array(petSchema).max(RECORD_LIMITS.pets),
  /** Empty until onboarding is complete, then one per kit type. */
  kits: z.array(kitSchema).max(KIT_TYPES.length),
  items: z.array(itemSchema).max(RECORD_LIMITS.items),
  planEntries: z.array(planEntrySchema).max(RECORD_LIMITS.planEntries),
  docPhotos: z.array(docPhotoSchema).max(RECORD_LIMITS.photos),
  reminders: z.array(reminderSchema).max(RECORD_LIMITS.items + 1),
  purchase: purchaseSchema.nullable(),
  /** True from the start of a purchase until the store has acknowledged or rejected it. */
  purchaseInProgress: z.boolean(),
});

export type AppData = z.infer<typeof appDataSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type Treatment = z.infer<typeof treatmentSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Pet = z.infer<typeof petSchema>;
export type Kit = z.infer<typeof kitSchema>;
export type Item = z.infer<typeof itemSchema>;
export type PlanEntry = z.infer<typeof planEntrySchema>;
export type DocPhoto = z.infer<typeof docPhotoSchema>;
export type Reminder = z.infer<typeof reminderSchema>;
export type Purchase = z.infer<typeof purchaseSchema>;
