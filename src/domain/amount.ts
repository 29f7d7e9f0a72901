/**
 * A quantity as an integer count of thousandths of its unit: millilitres for a volume, thousandths
 * of a kcal, day or piece otherwise. Integers keep sums exact: 90 × 0.7 L is 63 L.
 */
export type Amount = number;

export type Measure = 'volume' | 'energy' | 'days' | 'pieces';

const AMOUNT_SCALE = 1000;
const GALLONS_PER_MILLION_LITRES = 264_172;

export function toAmount(unitCount: number): Amount {
  return Math.round(unitCount * AMOUNT_SCALE);
}

export function fromAmount(amount: Amount): number {
  return amount / AMOUNT_SCALE;
}

export type Rounding = 'nearest' | 'up' | 'down';

const ROUNDING_FUNCTIONS: Record<Rounding, (value: number) => number> = {
  nearest: Math.round,
  up: Math.ceil,
  down: Math.floor,
};

/** Returns `amount` in units, rounded to `decimalCount` decimals. */
export function roundAmount(amount: Amount, decimalCount: number, rounding: Rounding): number {
  const scale = 10 ** decimalCount;
  return ROUNDING_FUNCTIONS[rounding]((amount * scale) / AMOUNT_SCALE) / scale;
}

/** Returns `millilitres` in US gallons, rounded to `decimalCount` decimals. */
export function toGallons(millilitres: Amount, decimalCount: number, rounding: Rounding): number {
  return roundAmount((millilitres * GALLONS_PER_MILLION_LITRES) / 1e6, decimalCount, rounding);
}

export function gallonsToMillilitres(gallons: number): Amount {
  return toAmount((gallons * 1e6) / GALLONS_PER_MILLION_LITRES);
}

/** Energy of one pack in kcal, exact to the two decimals that integer label values produce. */
export function calculatePackKcal(netWeightGrams: number, kcalPer100Grams: number): number {
  return (netWeightGrams * kcalPer100Grams) / 100;
}
