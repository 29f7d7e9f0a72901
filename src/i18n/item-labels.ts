import type { Measure } from '@/domain/amount';
import { countDaysBetween, type CalendarDate } from '@/domain/calendar-date';
import { EXPIRY_NOTICE_DAYS } from '@/domain/expiry';
import type { Pack } from '@/domain/item-factory';
import type { KitEntry, StockReference } from '@/domain/kit-summary';
import type { Item } from '@/domain/schema';
import { isExpired, isSinglePiece } from '@/domain/stock';

import { getMemberName } from './household-labels';
import type { Localizer } from './localizer';

const MAX_BOTTLE_LITRES = 3;

/** The name of a kit line. A quantity item's own `name` labels its stock, not the line. */
export function getEntryName(
  { item, source, target }: Pick<KitEntry, 'item' | 'source' | 'target'>,
  localizer: Localizer
): string {
  const { t } = localizer;
  const sourceName =
    source && 'ordinal' in source ? getMemberName(source, localizer) : source?.name;
  switch (item.templateKey) {
    case null:
      return item.name;
    case 'treatment':
      return sourceName ?? '';
    case 'specialNeed':
      return `${item.name} (${sourceName})`;
    case 'petFood':
      return t('templates.petFood', { name: sourceName ?? '' });
    default:
      return target === null && item.name ? item.name : t(`templates.${item.templateKey}`);
  }
}

/** The name of one size of a supply: as typed, else its preset's, else from its size. */
export function getStockName(
  stock: Pack & Pick<Item, 'name'>,
  measure: Measure,
  { t, format }: Localizer
): string {
  if (stock.name) return stock.name;
  if (stock.presetKey) return t(`presets.${stock.presetKey}`);
  const size = format.packSize(stock);
  switch (measure) {
    case 'volume':
      return t(stock.unitSize <= MAX_BOTTLE_LITRES ? 'stock.bottles' : 'stock.containers', {
        size,
      });
    case 'energy':
      return t('stock.packs', { size });
    case 'days':
      return stock.unitSize === 1
        ? t('stock.days')
        : t('stock.dayPacks', { count: stock.unitSize });
    case 'pieces':
      return stock.unitSize === 1 ? t('stock.pieces') : t('stock.packsOf', { size });
  }
}

/** A name that identifies an item or sub-item outside its kit: "Drinking water: 1.5 L bottles". */
export function getFullStockName(
  { item, entry }: Pick<StockReference, 'item' | 'entry'>,
  localizer: Localizer
): string {
  const entryName = getEntryName(entry, localizer);
  const isUnnamedPiece = item.name === '' && isSinglePiece(item);
  if (entry.target === null || isUnnamedPiece) return entryName;
  return `${entryName}: ${getStockName(item, entry.target.measure, localizer)}`;
}

/** "Torch", "First aid kit (expired)": each distinct supply of `stock`, in order. */
export function listStockNames(
  stock: readonly StockReference[],
  today: CalendarDate,
  localizer: Localizer
): string[] {
  const names = stock.map(({ item, entry }) => {
    const name = getEntryName(entry, localizer);
    return isExpired(item, today) ? localizer.t('stock.expired', { name }) : name;
  });
  return [...new Set(names)];
}

/** "6 × 1.5 L". Single pieces and single days read as a plain amount: "3", "2 days". */
export function describePacks(
  packCount: number,
  pack: Pack,
  measure: Measure,
  { t, format }: Localizer
): string {
  const formatDays = (count: number): string => t('units.days', { count });
  if (isSinglePiece(pack)) {
    return measure === 'days' ? formatDays(packCount) : format.number(packCount);
  }
  const size = measure === 'days' ? formatDays(pack.unitSize) : format.packSize(pack);
  return `${format.number(packCount)} × ${size}`;
}

export type ExpiryLabel = { text: string; status: 'expired' | 'expiring' | 'good' };

export function describeExpiry(
  expiry: CalendarDate,
  today: CalendarDate,
  { t, format }: Localizer
): ExpiryLabel {
  const dayCount = countDaysBetween(today, expiry);
  const date = format.date(expiry);
  if (dayCount < 0) return { text: t('expiry.expiredOn', { date }), status: 'expired' };
  if (dayCount > EXPIRY_NOTICE_DAYS)
    return { text: t('expiry.expiresOn', { date }), status: 'good' };
  const text =
    dayCount === 0 ? t('expiry.expiresToday') : t('expiry.expiresIn', { count: dayCount });
  return { text, status: 'expiring' };
}
