import { sumBy } from '@/lib/collections';

import { fromAmount, toAmount, type Amount, type Measure } from './amount';
import type { Coverage } from './coverage';
import type { TargetRule } from './item-templates';
import { countPeople } from './people';
import type { Pet } from './schema';

const ADULT_DAILY_KCAL = 2000;
const CHILD_DAILY_KCAL = 1500;
const BABY_DAILY_KCAL = 800;
const PET_DAILY_KCAL_PER_KG = 30;
const PET_DAILY_LITRES_PER_KG = 0.05;
const DAILY_NAPPIES_PER_BABY = 10;

/** One addend of a target: `count` people or kilograms, each needing `rate`. */
export type TargetTerm = {
  subject: 'people' | 'adults' | 'children' | 'babies' | 'petWeight';
  count: number;
  rate: Amount;
  subtotal: Amount;
};

/** A target with the terms that produce it: `amount` = `baseAmount` × (`days` ?? 1). */
export type Target = {
  rule: TargetRule;
  measure: Measure;
  terms: TargetTerm[];
  /** The need for one day, or the whole need when `days` is null. */
  baseAmount: Amount;
  /** Null where the duration does not affect the target. */
  days: number | null;
  amount: Amount;
};

function createTerm(subject: TargetTerm['subject'], count: number, unitsEach: number): TargetTerm {
  const rate = toAmount(unitsEach);
  // `count` can be a weight with decimals; a need rounds up.
  return { subject, count, rate, subtotal: Math.ceil(fromAmount(toAmount(count) * rate)) };
}

function createPetTerm(pets: readonly Pet[], unitsPerKg: number): TargetTerm {
  const weightKg = fromAmount(sumBy(pets, (pet) => toAmount(pet.weightKg)));
  return createTerm('petWeight', weightKg, unitsPerKg);
}

function listTerms(rule: TargetRule, coverage: Coverage, sourceId: string | null): TargetTerm[] {
  switch (rule) {
    case 'water':
      return [
        createTerm('people', countPeople(coverage), coverage.waterLevel),
        createPetTerm(coverage.pets, PET_DAILY_LITRES_PER_KG),
      ];
    case 'food':
      return [
        createTerm('adults', coverage.adults, ADULT_DAILY_KCAL),
        createTerm('children', coverage.children, CHILD_DAILY_KCAL),
        createTerm('babies', coverage.babies, BABY_DAILY_KCAL),
      ];
    case 'petFood': {
      const pets = coverage.pets.filter((pet) => pet.id === sourceId);
      return [createPetTerm(pets, PET_DAILY_KCAL_PER_KG)];
    }
    case 'nappies':
      return [createTerm('babies', coverage.babies, DAILY_NAPPIES_PER_BABY)];
    case 'perPerson':
      return [createTerm('people', countPeople(coverage), 1)];
    case 'daysOfSupply':
      return [];
  }
}

export const TARGET_MEASURES: Record<TargetRule, Measure> = {
  water: 'volume',
  food: 'energy',
  petFood: 'energy',
  nappies: 'pieces',
  perPerson: 'pieces',
  daysOfSupply: 'days',
};

/** The only source of targets. `sourceId` selects the pet for the `petFood` rule. */
export function calculateTarget(
  rule: TargetRule,
  coverage: Coverage,
  sourceId: string | null = null
): Target {
  const terms = listTerms(rule, coverage, sourceId).filter((term) => term.count > 0);
  const baseAmount = rule === 'daysOfSupply' ? toAmount(1) : sumBy(terms, (term) => term.subtotal);
  const days = rule === 'perPerson' ? null : coverage.days;
  const measure = TARGET_MEASURES[rule];
  return { rule, measure, terms, baseAmount, days, amount: baseAmount * (days ?? 1) };
}
