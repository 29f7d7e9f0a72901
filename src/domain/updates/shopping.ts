import { patchById } from '@/lib/collections';

import { toCalendarDate } from '../calendar-date';
import { createItem, getPack } from '../item-factory';
import { MAX_HELD_COUNT, RECORD_LIMITS } from '../limits';
import type { Item } from '../schema';
import type { ShoppingLine } from '../shopping-list';
import { isExpired } from '../stock';
import type { Update, UpdateContext } from './apply-update';

function isSamePack(first: Item, second: Item): boolean {
  return (
    first.unitSize === second.unitSize &&
    first.netWeightGrams === second.netWeightGrams &&
    first.presetKey === second.presetKey &&
    first.name === second.name
  );
}

type PackPurchase = { quantityItem: Item; packItem: Item; packCount: number };

/** Fills the undated rows of the same pack, then adds sub-items for the remainder. */
function addPacks(
  items: readonly Item[],
  { quantityItem, packItem, packCount }: PackPurchase,
  { createId }: UpdateContext
): Item[] {
  let remainingCount = packCount;
  const fillRow = (item: Item): Item => {
    const addedCount = Math.min(remainingCount, MAX_HELD_COUNT - item.heldCount);
    remainingCount -= addedCount;
    return addedCount === 0 ? item : { ...item, heldCount: item.heldCount + addedCount };
  };

  const nextItems = items.map((item) => {
    const isOwnStock = (item.parentItemId ?? item.id) === quantityItem.id;
    return isOwnStock && item.expiry === null && isSamePack(item, packItem) ? fillRow(item) : item;
  });
  const { id: parentItemId, kitId, category, location } = quantityItem;
  const fields = {
    ...getPack(packItem),
    name: packItem.name,
    parentItemId,
    kitId,
    category,
    location,
  };
  // One item past the limit is enough for `applyUpdate` to refuse the purchase.
  while (remainingCount > 0 && nextItems.length <= RECORD_LIMITS.items) {
    nextItems.push(fillRow(createItem({ ...fields, id: createId() })));
  }
  return nextItems;
}

function tickItem(items: readonly Item[], item: Item, { now }: UpdateContext): Item[] {
  const expiry = isExpired(item, toCalendarDate(now)) ? null : item.expiry;
  return patchById(items, item.id, { ticked: true, expiry });
}

/** Records each share of `line` in its kit. A share of 0 packs is skipped. */
export const markLineBought: Update<ShoppingLine> = (data, { packItem, shares }, context) => {
  let { items } = data;
  for (const { entry, packCount } of shares) {
    // The line's own items are entitled copies, which lack their dates without premium.
    const storedItem = items.find(({ id }) => id === entry.item.id);
    if (!storedItem || packCount === 0) continue;
    items = packItem
      ? addPacks(items, { quantityItem: storedItem, packItem, packCount }, context)
      : tickItem(items, storedItem, context);
  }
  return items === data.items ? data : { ...data, items };
};
