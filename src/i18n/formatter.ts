import type { TFunction } from 'i18next';

import {
  fromAmount,
  roundAmount,
  toAmount,
  toGallons,
  type Amount,
  type Measure,
  type Rounding,
} from '@/domain/amount';
import { toLocalTime, type CalendarDate } from '@/domain/calendar-date';
import type { VolumeUnit } from '@/domain/enums';
import type { Pack } from '@/domain/item-factory';
import type { Language } from '@/domain/languages';
import { getContainerSize } from '@/domain/pack-form';
import type { Target } from '@/domain/targets';

const MONTH_KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11', '12'] as const;

const DECIMAL_POINT_LANGUAGES: readonly Language[] = ['en', 'ga', 'mt'];

export type Formatter = {
  number: (value: number) => string;
  /** Ungrouped, so that a text field parses it back to the same value. */
  input: (value: number) => string;
  /** A held or daily amount with its unit. Volumes are in the user's unit. */
  amount: (amount: Amount, measure: Measure) => string;
  /** A missing amount, rounded up so that it never reads as zero. */
  shortfall: (amount: Amount, measure: Measure) => string;
  target: (target: Target) => string;
  /** "19 of 27 L" */
  progress: (heldAmount: Amount, target: Target) => string;
  /** Exact litres, whatever the user's unit. */
  litres: (amount: Amount) => string;
  /** The size of one pack as its label prints it: "1.5 L", "400 g", "360 kcal" or "40". */
  packSize: (pack: Pack) => string;
  kilograms: (grams: number) => string;
  hours: (hours: number) => string;
  percent: (percent: number) => string;
  /** A unit on its own, such as "kg". */
  symbol: (unit: 'litres' | 'gallons' | 'kcal' | 'grams' | 'kilograms' | 'hours') => string;
  /** Always with the year. */
  date: (date: CalendarDate) => string;
};

export function createFormatter(t: TFunction, language: Language, unit: VolumeUnit): Formatter {
  // A device that lacks the language must not fall back to English, where "16,500" is not 16.5.
  const locales = [language, DECIMAL_POINT_LANGUAGES.includes(language) ? 'en' : 'fr'];
  const groupedFormat = new Intl.NumberFormat(locales, { maximumFractionDigits: 3 });
  const plainFormat = new Intl.NumberFormat(locales, {
    maximumFractionDigits: 3,
    useGrouping: false,
  });
  const formatNumber = (value: number): string => groupedFormat.format(value);

  function roundForDisplay(amount: Amount, measure: Measure, rounding: Rounding): number {
    if (measure !== 'volume') return roundAmount(amount, 0, rounding);
    return unit === 'gal' ? toGallons(amount, 1, rounding) : roundAmount(amount, 2, rounding);
  }

  function formatAmount(amount: Amount, measure: Measure, rounding: Rounding): string {
    const count = roundForDisplay(amount, measure, rounding);
    const value = formatNumber(count);
    switch (measure) {
      case 'volume':
        return t(unit === 'gal' ? 'units.gallons' : 'units.litres', { value });
      case 'energy':
        return t('units.kcal', { value });
      case 'days':
        return t('units.days', { count });
      case 'pieces':
        return value;
    }
  }

  const getHeldRounding = (measure: Measure): Rounding =>
    measure === 'volume' ? 'nearest' : 'down';

  const formatTarget = ({ amount, measure }: Target): string =>
    formatAmount(amount, measure, measure === 'volume' ? 'nearest' : 'up');

  const formatLitres = (amount: Amount): string =>
    t('units.litres', { value: formatNumber(fromAmount(amount)) });

  function formatPackSize(pack: Pack): string {
    const { unitKind, unitSize, sizeUnit, netWeightGrams } = pack;
    if (unitKind === 'pcs') return formatNumber(unitSize);
    if (netWeightGrams !== null) return t('units.grams', { value: formatNumber(netWeightGrams) });
    if (unitKind === 'kcal') return t('units.kcal', { value: formatNumber(unitSize) });
    if (sizeUnit === 'L') return formatLitres(toAmount(unitSize));
    return t('units.gallons', { value: formatNumber(getContainerSize(pack)) });
  }

  return {
    number: formatNumber,
    input: (value) => plainFormat.format(value),
    amount: (amount, measure) => formatAmount(amount, measure, getHeldRounding(measure)),
    shortfall: (amount, measure) => formatAmount(amount, measure, 'up'),
    target: formatTarget,
    progress: (heldAmount, target) => {
      const { measure } = target;
      const roundedHeld = roundForDisplay(heldAmount, measure, getHeldRounding(measure));
      // An unmet target must not read as met: "7 of 7.1 gal", never "7.1 of 7.1 gal".
      const roundsToTarget =
        heldAmount < target.amount &&
        roundedHeld >= roundForDisplay(target.amount, measure, 'nearest');
      const held = formatNumber(
        roundsToTarget ? roundForDisplay(heldAmount, measure, 'down') : roundedHeld
      );
      return measure === 'days'
        ? t('units.progressDays', { held, count: fromAmount(target.amount) })
        : t('units.progress', { held, target: formatTarget(target) });
    },
    litres: formatLitres,
    packSize: formatPackSize,
    kilograms: (grams) =>
      t('units.kilograms', { value: formatNumber(roundAmount(grams, 2, 'up')) }),
    hours: (hours) => t('units.hours', { value: formatNumber(hours) }),
    percent: (percent) => t('units.percent', { value: formatNumber(percent) }),
    symbol: (unitKey) => t(`units.${unitKey}`, { value: '' }).trim(),
    // Month names come from the translations: a phone's own locale data may lack the language.
    date: (date) => {
      const localTime = toLocalTime(date);
      const month = t(`date.months.${MONTH_KEYS[localTime.getMonth()] ?? '1'}`);
      return t('date.long', { day: localTime.getDate(), month, year: localTime.getFullYear() });
    },
  };
}
