/** Maximum record counts. An update that exceeds one is refused. */
export const RECORD_LIMITS = {
  items: 600,
  peoplePerCategory: 20,
  treatments: 20,
  specialNeeds: 5,
  pets: 20,
  planEntries: 60,
  photos: 50,
} as const;

export type RecordLimit = keyof typeof RECORD_LIMITS;

/**
 * Maximum text lengths in UTF-16 code units, as `String.length` counts them. zod's `max` counts
 * code points, which would let the largest document exceed Android's 2 MB value limit.
 */
export const TEXT_LIMITS = {
  name: 60,
  location: 60,
  note: 500,
  planValue: 120,
  planDetail: 500,
} as const;

export const MAX_HELD_COUNT = 9999;
export const MAX_DURATION_DAYS = 30;
export const MIN_PET_WEIGHT_KG = 0.1;
export const MAX_PET_WEIGHT_KG = 150;
export const MAX_UNIT_SIZE = 1_000_000;
