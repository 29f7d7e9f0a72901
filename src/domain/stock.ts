import { toAmount, type Amount } from './amount';
import type { CalendarDate } from './calendar-date';
import { getTemplate } from './item-templates';
import type { Item } from './schema';
import { getComparisonKey } from './text';

/** Stock is good through its expiry date and expired from the next day. */
export function isExpired(item: Pick<Item, 'expiry'>, today: CalendarDate): boolean {
  return item.expiry !== null && item.expiry < today;
}

export function calculateStockAmount(item: Pick<Item, 'heldCount' | 'unitSize'>): Amount {
  return item.heldCount * toAmount(item.unitSize);
}

/** Number of whole packs of `pack` that cover `amount`. */
export function countPacks(amount: Amount, pack: Pick<Item, 'unitSize'>): number {
  return Math.ceil(amount / toAmount(pack.unitSize));
}

/** True for stock that is counted one by one, and so has no pack size to show. */
export function isSinglePiece(pack: Pick<Item, 'unitKind' | 'unitSize'>): boolean {
  return pack.unitKind === 'pcs' && pack.unitSize === 1;
}

/** True for a quantity item and its sub-items; false for a tick item. */
export function isCounted(item: Item): boolean {
  return item.parentItemId !== null || getTemplate(item)?.targetRule !== undefined;
}

export function isHeld(item: Item): boolean {
  return isCounted(item) ? item.heldCount > 0 : item.ticked;
}

/** True for stock that is held and has not expired. */
export function isUsable(item: Item, today: CalendarDate): boolean {
  return isHeld(item) && !isExpired(item, today);
}

/** Equal for the items that are the same supply in different kits. */
export function getSupplyKey({
  templateKey,
  sourceId,
  name,
}: Pick<Item, 'templateKey' | 'sourceId' | 'name'>): string {
  const isIdentifiedByName = templateKey === null || templateKey === 'specialNeed';
  return `${templateKey}/${sourceId}/${isIdentifiedByName ? getComparisonKey(name) : ''}`;
}
