import { groupBy, sumBy } from '@/lib/collections';

import type { Amount } from './amount';
import { calculateHoursWithAddedStock, GAUGE_SUPPLIES, type GaugeSupply } from './autonomy';
import { ITEM_CATEGORIES } from './enums';
import type { KitEntry, KitSummary } from './kit-summary';
import type { Item } from './schema';
import { calculateStockAmount, countPacks, getSupplyKey, isHeld } from './stock';

/** What one kit lacks of a supply. For a tick item, `packCount` is the item's own count. */
export type KitShare = { summary: KitSummary; entry: KitEntry; packCount: number };

/** One supply that is missing from at least one kit. */
export type ShoppingLine = {
  key: string;
  /** The first kit's entry, which names the line. */
  entry: KitEntry;
  /** The item whose pack is to be bought. Null for a tick item. */
  packItem: Item | null;
  shares: KitShare[];
};

type SupplyEntry = { key: string; summary: KitSummary; entry: KitEntry };

// Custom items of one name in one kit get separate keys, so that a line has one share per kit.
function listSupplyEntries(summary: KitSummary): SupplyEntry[] {
  return [...groupBy(summary.entries, ({ item }) => getSupplyKey(item))].flatMap(([key, entries]) =>
    entries.map((entry, index) => ({ key: `${index}/${key}`, summary, entry }))
  );
}

/** The first quantity item that itself holds stock, or else the sub-item that holds the most. */
function findUsedPack(supplyEntries: readonly SupplyEntry[]): Item | undefined {
  const heldStock = supplyEntries.flatMap(({ entry }) => entry.stock).filter(isHeld);
  return (
    heldStock.find((item) => item.parentItemId === null) ??
    heldStock.sort((first, second) => calculateStockAmount(second) - calculateStockAmount(first))[0]
  );
}

function createLines(supplyEntries: readonly SupplyEntry[]): ShoppingLine[] {
  const missingEntries = supplyEntries.filter(({ entry }) => !entry.isSatisfied);
  const [firstMissing] = missingEntries;
  if (!firstMissing) return [];
  const { key, entry: firstEntry } = firstMissing;
  const packItem = firstEntry.target ? (findUsedPack(supplyEntries) ?? firstEntry.item) : null;
  const shares = missingEntries.map(({ summary, entry }) => ({
    summary,
    entry,
    packCount: packItem
      ? countPacks(entry.missingAmount, packItem)
      : Math.max(entry.item.heldCount, 1),
  }));
  return [{ key, entry: firstEntry, packItem, shares }];
}

/** True for the water and the food of people, babies and pets, which lead the list. */
export function isWaterOrFood({ entry }: ShoppingLine): boolean {
  return entry.target !== null && ['water', 'food'].includes(entry.item.category);
}

function getSortRank(line: ShoppingLine): number {
  const categoryIndex = ITEM_CATEGORIES.indexOf(line.entry.item.category);
  return isWaterOrFood(line) ? categoryIndex : ITEM_CATEGORIES.length + categoryIndex;
}

/** Every missing entry of `summaries`, as one line per supply: water and food, then by category. */
export function createShoppingList(summaries: readonly KitSummary[]): ShoppingLine[] {
  return [...groupBy(summaries.flatMap(listSupplyEntries), ({ key }) => key).values()]
    .flatMap(createLines)
    .sort((first, second) => getSortRank(first) - getSortRank(second));
}

/** The pack to buy for the quantity item `itemId` and how many, as the shopping list has them. */
export function findPacksToBuy(
  summaries: readonly KitSummary[],
  itemId: string
): { packItem: Item; packCount: number } | null {
  for (const { packItem, shares } of createShoppingList(summaries)) {
    const share = shares.find(({ entry }) => entry.item.id === itemId);
    if (share && packItem) return { packItem, packCount: share.packCount };
  }
  return null;
}

export function countLinePacks({ shares }: ShoppingLine): number {
  return sumBy(shares, (share) => share.packCount);
}

/** The amount in `packCount` packs of the line. 0 for a tick item. */
function calculatePurchaseAmount({ packItem }: ShoppingLine, packCount: number): Amount {
  return packItem ? calculateStockAmount({ unitSize: packItem.unitSize, heldCount: packCount }) : 0;
}

/** Returns `line` with the user's own pack count for the share of the item `itemId`. */
export function changeSharePackCount(
  line: ShoppingLine,
  itemId: string,
  packCount: number
): ShoppingLine {
  const shares = line.shares.map((share) =>
    share.entry.item.id === itemId ? { ...share, packCount } : share
  );
  return { ...line, shares };
}

export type AutonomyGain = { supply: GaugeSupply; currentHours: number; nextHours: number };

/** How buying `line` changes the gauge's water or food hours. Null when it changes neither. */
export function calculateAutonomyGain(line: ShoppingLine): AutonomyGain | null {
  const supply = GAUGE_SUPPLIES.find((key) => key === line.entry.item.templateKey);
  const homeShare = line.shares.find(({ summary }) => summary.kit.type === 'home');
  if (!supply || !homeShare) return null;
  const addedAmount = calculatePurchaseAmount(line, homeShare.packCount);
  const currentHours = calculateHoursWithAddedStock(homeShare.summary, supply, 0);
  const nextHours = calculateHoursWithAddedStock(homeShare.summary, supply, addedAmount);
  return nextHours === currentHours ? null : { supply, currentHours, nextHours };
}
