export const VOLUME_UNITS = ['L', 'gal'] as const;
export type VolumeUnit = (typeof VOLUME_UNITS)[number];

export const WATER_LEVELS = [3, 6, 10] as const;
export type WaterLevel = (typeof WATER_LEVELS)[number];

export const THEMES = ['system', 'light', 'dark'] as const;

export const PERSON_CATEGORIES = ['adult', 'child', 'baby'] as const;
export type PersonCategory = (typeof PERSON_CATEGORIES)[number];

export const PET_SPECIES = ['dog', 'cat', 'other'] as const;
export type PetSpecies = (typeof PET_SPECIES)[number];

export const KIT_TYPES = ['home', 'go', 'car', 'work'] as const;
export type KitType = (typeof KIT_TYPES)[number];

/** Not every household has a car or a workplace. */
export function isOptionalKit(type: KitType): boolean {
  return type === 'car' || type === 'work';
}

/** In display order. */
export const ITEM_CATEGORIES = [
  'water',
  'food',
  'light',
  'radio',
  'firstaid',
  'medication',
  'documents',
  'hygiene',
  'other',
] as const;
export type ItemCategory = (typeof ITEM_CATEGORIES)[number];

export const UNIT_KINDS = ['L', 'kcal', 'pcs'] as const;
export type UnitKind = (typeof UNIT_KINDS)[number];

export const PLAN_ENTRY_KINDS = ['meeting', 'contact', 'utility', 'number'] as const;
export type PlanEntryKind = (typeof PLAN_ENTRY_KINDS)[number];

export const UTILITY_KINDS = ['water', 'gas', 'electricity', 'heating', 'other'] as const;
export type UtilityKind = (typeof UTILITY_KINDS)[number];
