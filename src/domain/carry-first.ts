import { toAmount, type Amount } from './amount';
import { findEntry, type KitSummary } from './kit-summary';
import { calculateTarget } from './targets';

// A litre of water weighs a kilogram, so a volume amount is also a weight in grams.
const MAX_WATER_GRAMS_PER_ADULT = toAmount(10);

export type CarryFirstAdvice = {
  /** Weight of the go bag's whole water target. */
  targetWaterGrams: number;
  /** One day's water and food. */
  waterAmount: Amount;
  foodAmount: Amount;
  waterGramsPerAdult: number;
  /** What the bag lacks of that one day; both are 0 when it is packed. */
  missingWaterAmount: Amount;
  missingFoodAmount: Amount;
};

/** Returns what to take first, or null unless this is a go bag with over 10 kg of water per adult. */
export function getCarryFirstAdvice(summary: KitSummary): CarryFirstAdvice | null {
  if (summary.kit.type !== 'go') return null;
  const { coverage } = summary;
  const water = calculateTarget('water', coverage);
  if (water.amount <= MAX_WATER_GRAMS_PER_ADULT * coverage.adults) return null;
  const food = calculateTarget('food', coverage);
  const heldWater = findEntry(summary, 'water')?.heldAmount ?? 0;
  const heldFood = findEntry(summary, 'food')?.heldAmount ?? 0;
  return {
    targetWaterGrams: water.amount,
    waterAmount: water.baseAmount,
    foodAmount: food.baseAmount,
    waterGramsPerAdult: Math.ceil(water.baseAmount / coverage.adults),
    missingWaterAmount: Math.max(0, water.baseAmount - heldWater),
    missingFoodAmount: Math.max(0, food.baseAmount - heldFood),
  };
}
