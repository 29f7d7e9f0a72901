type FoodPreset = { netWeightGrams: number; kcalPer100Grams: number; consumer: 'person' | 'pet' };

/** Typical packs. Energy values are from USDA data; the product's own label takes precedence. */
export const FOOD_PRESETS = {
  bakedBeans: { netWeightGrams: 415, kcalPer100Grams: 94, consumer: 'person' },
  tunaInOil: { netWeightGrams: 104, kcalPer100Grams: 198, consumer: 'person' },
  crispbread: { netWeightGrams: 250, kcalPer100Grams: 366, consumer: 'person' },
  nuts: { netWeightGrams: 200, kcalPer100Grams: 607, consumer: 'person' },
  ravioli: { netWeightGrams: 800, kcalPer100Grams: 97, consumer: 'person' },
  chickpeas: { netWeightGrams: 240, kcalPer100Grams: 139, consumer: 'person' },
  peanutButter: { netWeightGrams: 350, kcalPer100Grams: 598, consumer: 'person' },
  muesli: { netWeightGrams: 500, kcalPer100Grams: 352, consumer: 'person' },
  cerealBar: { netWeightGrams: 25, kcalPer100Grams: 443, consumer: 'person' },
  biscuits: { netWeightGrams: 200, kcalPer100Grams: 406, consumer: 'person' },
  raisins: { netWeightGrams: 250, kcalPer100Grams: 299, consumer: 'person' },
  chocolate: { netWeightGrams: 100, kcalPer100Grams: 535, consumer: 'person' },
  longLifeMilk: { netWeightGrams: 1030, kcalPer100Grams: 61, consumer: 'person' },
  dryPetFood: { netWeightGrams: 2000, kcalPer100Grams: 380, consumer: 'pet' },
  wetPetFood: { netWeightGrams: 400, kcalPer100Grams: 95, consumer: 'pet' },
} as const satisfies Record<string, FoodPreset>;

export type FoodPresetKey = keyof typeof FOOD_PRESETS;

function isFoodPresetKey(key: string): key is FoodPresetKey {
  return Object.hasOwn(FOOD_PRESETS, key);
}

export const FOOD_PRESET_KEYS: FoodPresetKey[] = Object.keys(FOOD_PRESETS).filter(isFoodPresetKey);
