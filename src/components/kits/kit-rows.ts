import type { ItemCategory } from '@/domain/enums';
import type { KitEntry } from '@/domain/kit-summary';
import type { Item } from '@/domain/schema';
import type { Target } from '@/domain/targets';
import { groupBy } from '@/lib/collections';

export type CardRowContent =
  | { type: 'target'; entry: KitEntry; target: Target }
  | { type: 'stock'; entry: KitEntry; target: Target; item: Item }
  | { type: 'addStock'; entry: KitEntry; target: Target }
  | { type: 'tick'; entry: KitEntry };

export type KitRow =
  | { type: 'category'; category: ItemCategory }
  | { type: 'card'; content: CardRowContent; isFirst: boolean; isLast: boolean };

/** The sheet that the kit screen shows. */
export type KitSheet =
  | { type: 'readiness' }
  | { type: 'hidden' }
  | { type: 'target'; itemId: string }
  | { type: 'replace'; itemId: string; heldCount?: number };

function toCard(rows: readonly CardRowContent[]): KitRow[] {
  return rows.map((content, index) => ({
    type: 'card',
    content,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}

function listQuantityRows(entry: KitEntry, target: Target): CardRowContent[] {
  const rows: CardRowContent[] = [{ type: 'target', entry, target }];
  for (const item of entry.stock) rows.push({ type: 'stock', entry, target, item });
  if (target.rule !== 'perPerson') rows.push({ type: 'addStock', entry, target });
  return rows;
}

/** Flattens entries for the list. Per category: a card for each quantity item, then one of ticks. */
export function listKitRows(entries: readonly KitEntry[]): KitRow[] {
  return [...groupBy(entries, (entry) => entry.item.category)].flatMap(
    ([category, categoryEntries]): KitRow[] => [
      { type: 'category', category },
      ...categoryEntries.flatMap((entry) =>
        entry.target ? toCard(listQuantityRows(entry, entry.target)) : []
      ),
      ...toCard(
        categoryEntries.filter((entry) => !entry.target).map((entry) => ({ type: 'tick', entry }))
      ),
    ]
  );
}

export function getKitRowKey(row: KitRow): string {
  if (row.type === 'category') return row.category;
  const { content } = row;
  return `${content.type}/${content.type === 'stock' ? content.item.id : content.entry.item.id}`;
}

export function getKitRowType(row: KitRow): string {
  return row.type === 'card' ? row.content.type : row.type;
}
