import { toAmount, type Amount } from '@/domain/amount';
import type { CarryFirstAdvice } from '@/domain/carry-first';
import type { Coverage } from '@/domain/coverage';
import type { Target, TargetTerm } from '@/domain/targets';

import { describePeople } from './household-labels';
import type { Localizer } from './localizer';

export type FormulaLine = {
  label: string;
  /** The calculation behind `value`. */
  product?: string;
  /** A remark that the calculation does not need. */
  detail?: string;
  value: string;
};

const SUBJECT_KEYS = {
  people: 'target.people',
  adults: 'people.adults',
  children: 'people.children',
  babies: 'people.babies',
  petWeight: 'target.petWeight',
} as const satisfies Record<TargetTerm['subject'], string>;

/**
 * The lines that lead to `target`, without the result. Volumes are in litres, because rounded
 * gallons would not multiply to the result.
 */
export function describeTarget(
  target: Target,
  coverage: Coverage,
  localizer: Localizer
): FormulaLine[] {
  const { t, format } = localizer;
  const formatExact = (amount: Amount): string =>
    target.measure === 'volume' ? format.litres(amount) : format.shortfall(amount, target.measure);
  const formatCount = ({ subject, count }: TargetTerm): string =>
    subject === 'petWeight' ? format.kilograms(toAmount(count)) : format.number(count);

  function describeProduct(term: TargetTerm): FormulaLine[] {
    const dailyRateKey = term.subject === 'petWeight' ? 'perKilogram' : 'daily';
    return [
      {
        label: t(SUBJECT_KEYS[term.subject]),
        detail: term.subject === 'people' ? describePeople(coverage, 0, localizer) : undefined,
        value: formatCount(term),
      },
      {
        label: t(`target.rates.${target.days === null ? 'once' : dailyRateKey}`),
        detail:
          target.rule === 'water' ? t(`settings.waterLevels.${coverage.waterLevel}`) : undefined,
        value: `× ${formatExact(term.rate)}`,
      },
    ];
  }

  function describeSum(terms: readonly TargetTerm[]): FormulaLine[] {
    const addends = terms.map((term, index) => ({
      label: t(term.subject === 'petWeight' ? 'household.pets' : SUBJECT_KEYS[term.subject]),
      product: `${formatCount(term)} × ${formatExact(term.rate)}`,
      value: `${index === 0 ? '' : '+ '}${formatExact(term.subtotal)}`,
    }));
    return [
      ...addends,
      { label: t('target.dailyTotal'), value: `= ${formatExact(target.baseAmount)}` },
    ];
  }

  const lines =
    target.terms.length > 1 ? describeSum(target.terms) : target.terms.flatMap(describeProduct);
  if (target.days !== null) {
    const operator = lines.length > 0 ? '× ' : '';
    lines.push({ label: t('target.days'), value: `${operator}${format.number(target.days)}` });
  }
  if (target.measure === 'volume' && format.target(target) !== formatExact(target.amount)) {
    lines.push({ label: t('target.inLitres'), value: `= ${formatExact(target.amount)}` });
  }
  return lines;
}

/** The caution that belongs with a target, if there is one. */
export function getTargetNote(target: Target, coverage: Coverage, { t }: Localizer): string | null {
  if (target.rule === 'water') return coverage.babies > 0 ? t('target.notes.formulaWater') : null;
  if (target.rule === 'food' && coverage.babies > 0) {
    return `${t('target.notes.food')}\n${t('target.notes.babyFood')}`;
  }
  if (target.rule === 'nappies' || target.rule === 'perPerson') return null;
  return t(`target.notes.${target.rule}`);
}

/** The sentences under "Take one day's supplies first". */
export function describeCarryFirst(advice: CarryFirstAdvice, { t, format }: Localizer): string[] {
  const { missingWaterAmount, missingFoodAmount } = advice;
  const sentences = [
    t('carryFirst.supplies', {
      water: format.amount(advice.waterAmount, 'volume'),
      food: format.amount(advice.foodAmount, 'energy'),
    }),
    t('carryFirst.weightPerAdult', { weight: format.kilograms(advice.waterGramsPerAdult) }),
  ];
  if (missingWaterAmount > 0) {
    const amount = format.shortfall(missingWaterAmount, 'volume');
    sentences.push(t('carryFirst.waterMissing', { amount }));
  }
  if (missingFoodAmount > 0) {
    const amount = format.shortfall(missingFoodAmount, 'energy');
    sentences.push(t('carryFirst.foodMissing', { amount }));
  }
  if (missingWaterAmount + missingFoodAmount === 0) sentences.push(t('carryFirst.packed'));
  return sentences;
}
