import { patchById, upsertById } from '@/lib/collections';

import type { CalendarDate } from '../calendar-date';
import { createItem, type Pack } from '../item-factory';
import type { AppData, Item } from '../schema';
import { isCounted } from '../stock';
import type { Update } from './apply-update';

function patchItem(data: AppData, itemId: string, changes: Partial<Item>): AppData {
  return { ...data, items: patchById(data.items, itemId, changes) };
}

export const setHeldCount: Update<{ itemId: string; heldCount: number }> = (
  data,
  { itemId, heldCount }
) => patchItem(data, itemId, { heldCount });

export const setTicked: Update<{ itemId: string; ticked: boolean }> = (data, { itemId, ticked }) =>
  patchItem(data, itemId, { ticked });

/** Built-in items are never deleted. */
export const deleteItem: Update<string> = (data, itemId) => ({
  ...data,
  items: data.items.filter((item) => item.id !== itemId || item.templateKey !== null),
});

export const setHidden: Update<{ itemIds: readonly string[]; hidden: boolean }> = (
  data,
  { itemIds, hidden }
) => {
  const changedIds = new Set(itemIds);
  return {
    ...data,
    items: data.items.map((item) => (changedIds.has(item.id) ? { ...item, hidden } : item)),
  };
};

/** Removes old stock with its date: a sub-item is deleted, and any other item is emptied. */
export const discardStock: Update<string> = (data, itemId, context) => {
  const isSubItem = data.items.some((item) => item.id === itemId && item.parentItemId !== null);
  return isSubItem
    ? deleteItem(data, itemId, context)
    : patchItem(data, itemId, { heldCount: 0, ticked: false, expiry: null });
};

export type Replacement = { itemId: string; heldCount: number; expiry: CalendarDate | null };

/** Records new stock in place of the item's old stock, with the new stock's own date. */
export const replaceStock: Update<Replacement> = (data, { itemId, heldCount, expiry }) => {
  const item = data.items.find(({ id }) => id === itemId);
  if (!item) return data;
  return patchItem(data, itemId, { heldCount, expiry, ticked: !isCounted(item) });
};

/** The editor's result. Without premium it omits `expiry` and `note`, which stay as stored. */
export type ItemFields = Pack &
  Pick<Item, 'name' | 'category' | 'heldCount' | 'ticked' | 'location'> &
  Partial<Pick<Item, 'expiry' | 'note'>>;

export type ItemDraft = {
  /** Null for a new item. */
  itemId: string | null;
  kitId: string;
  /** The quantity item under which the editor was opened. */
  parentItemId: string | null;
  fields: ItemFields;
};

/** Litres always belong to the kit's water, and kcal to its food unless added to a pet's food. */
function findParent(data: AppData, { kitId, parentItemId, fields }: ItemDraft): Item | undefined {
  const requestedParent = data.items.find(({ id }) => id === parentItemId);
  if (requestedParent?.unitKind === fields.unitKind) return requestedParent;
  if (fields.unitKind === 'pcs') return undefined;
  const templateKey = fields.unitKind === 'L' ? 'water' : 'food';
  return data.items.find((item) => item.kitId === kitId && item.templateKey === templateKey);
}

export const saveItem: Update<ItemDraft> = (data, draft, { createId }) => {
  const storedItem =
    draft.itemId === null
      ? createItem({ id: createId(), kitId: draft.kitId })
      : data.items.find(({ id }) => id === draft.itemId);
  if (!storedItem) return data;
  if (storedItem.templateKey !== null) {
    // The name links a special need's item to its member, so only the member editor changes it.
    const { name } = storedItem.templateKey === 'specialNeed' ? storedItem : draft.fields;
    return patchItem(data, storedItem.id, { ...draft.fields, name });
  }

  const parent = findParent(data, draft);
  const item: Item = {
    ...storedItem,
    ...draft.fields,
    parentItemId: parent?.id ?? null,
    category: parent?.category ?? draft.fields.category,
  };
  const nextData = { ...data, items: upsertById(data.items, item) };
  // New stock under a hidden supply would be invisible and uncounted.
  const isNewUnderParent = parent !== undefined && storedItem.parentItemId !== parent.id;
  return isNewUnderParent && parent.hidden
    ? patchItem(nextData, parent.id, { hidden: false })
    : nextData;
};
