import { groupBy } from '@/lib/collections';

import type { Amount } from './amount';
import type { CalendarDate } from './calendar-date';
import { getCoverage, type Coverage } from './coverage';
import { ITEM_CATEGORIES } from './enums';
import { getTemplate, type TemplateKey } from './item-templates';
import { COUNT_FIELDS, numberMembers, type NumberedMember } from './people';
import { calculateReadinessPercent } from './readiness';
import type { AppData, Item, Kit, Pet, Treatment } from './schema';
import { calculateStockAmount, isExpired } from './stock';
import { calculateTarget, type Target } from './targets';

export type ItemSource = Treatment | Pet | NumberedMember;

/** One line of a kit, counted once in its ring. The amounts are 0 for a tick item. */
export type KitEntry = {
  item: Item;
  source: ItemSource | null;
  /** `item`, then its sub-items. */
  stock: Item[];
  /** Null for a tick item. */
  target: Target | null;
  heldAmount: Amount;
  expiredAmount: Amount;
  missingAmount: Amount;
  isSatisfied: boolean;
};

export type KitSummary = {
  kit: Kit;
  coverage: Coverage;
  /** Visible entries by category, quantity items first within each. */
  entries: KitEntry[];
  hiddenEntries: KitEntry[];
  satisfiedCount: number;
  percent: number;
};

function createTickEntry(item: Item, source: ItemSource | null, today: CalendarDate): KitEntry {
  const isSatisfied = item.ticked && !isExpired(item, today);
  return {
    item,
    source,
    stock: [item],
    target: null,
    heldAmount: 0,
    expiredAmount: 0,
    missingAmount: 0,
    isSatisfied,
  };
}

function createTemplateEntry(
  item: Item,
  subItems: readonly Item[],
  source: ItemSource | null,
  coverage: Coverage,
  today: CalendarDate
): KitEntry {
  const rule = getTemplate(item)?.targetRule;
  if (!rule) return createTickEntry(item, source, today);
  const stock = [item, ...subItems];
  const target = calculateTarget(rule, coverage, item.sourceId);
  let heldAmount = 0;
  let expiredAmount = 0;
  for (const stockItem of stock) {
    if (isExpired(stockItem, today)) expiredAmount += calculateStockAmount(stockItem);
    else heldAmount += calculateStockAmount(stockItem);
  }
  const missingAmount = Math.max(0, target.amount - heldAmount);
  const isSatisfied = missingAmount === 0;
  return { item, source, stock, target, heldAmount, expiredAmount, missingAmount, isSatisfied };
}

function isApplicable(item: Item, coverage: Coverage): boolean {
  const requiredPerson = getTemplate(item)?.requiredPerson;
  return requiredPerson === undefined || coverage[COUNT_FIELDS[requiredPerson]] > 0;
}

function summarizeKit(kit: Kit, coverage: Coverage, allEntries: readonly KitEntry[]): KitSummary {
  // Two groups per category, in display order: its quantity items, then its tick items.
  const groups = Array.from({ length: ITEM_CATEGORIES.length * 2 }, (): KitEntry[] => []);
  const hiddenEntries: KitEntry[] = [];
  let satisfiedCount = 0;
  for (const entry of allEntries) {
    if (entry.item.hidden) {
      hiddenEntries.push(entry);
      continue;
    }
    groups[ITEM_CATEGORIES.indexOf(entry.item.category) * 2 + (entry.target ? 0 : 1)]?.push(entry);
    if (entry.isSatisfied) satisfiedCount += 1;
  }
  const entries = groups.flat();
  const percent = calculateReadinessPercent(satisfiedCount, entries.length);
  return { kit, coverage, entries, hiddenEntries, satisfiedCount, percent };
}

/** Derives every kit's entries and readiness from entitled `data`, as of `today`. */
export function summarizeKits(data: AppData, today: CalendarDate): KitSummary[] {
  // Top-level items are grouped under their kit's id, sub-items under their parent's.
  const itemsByOwnerId = groupBy(data.items, (item) => item.parentItemId ?? item.kitId);
  const sources = [...data.household.treatments, ...data.pets, ...numberMembers(data.members)];
  const sourcesById = new Map<string | null, ItemSource>(
    sources.map((source) => [source.id, source])
  );

  return data.kits.map((kit) => {
    const coverage = getCoverage(data, kit.type);
    const entries: KitEntry[] = [];
    for (const item of itemsByOwnerId.get(kit.id) ?? []) {
      if (item.templateKey === null) entries.push(createTickEntry(item, null, today));
      else if (isApplicable(item, coverage)) {
        const source = sourcesById.get(item.sourceId) ?? null;
        entries.push(
          createTemplateEntry(item, itemsByOwnerId.get(item.id) ?? [], source, coverage, today)
        );
      }
    }
    return summarizeKit(kit, coverage, entries);
  });
}

/** Returns the kit's visible entry for `templateKey`. */
export function findEntry(summary: KitSummary, templateKey: TemplateKey): KitEntry | undefined {
  return summary.entries.find((entry) => entry.item.templateKey === templateKey);
}

/** An item or sub-item with the entry and kit that hold it. */
export type StockReference = { item: Item; entry: KitEntry; kit: Kit };

/** Finds a visible or hidden item by id. */
export function findStock(summaries: readonly KitSummary[], itemId: string): StockReference | null {
  for (const { kit, entries, hiddenEntries } of summaries) {
    for (const entry of [...entries, ...hiddenEntries]) {
      const item = entry.stock.find(({ id }) => id === itemId);
      if (item) return { item, entry, kit };
    }
  }
  return null;
}

export function countMissingEntries(summaries: readonly KitSummary[]): number {
  return summaries.reduce((sum, kit) => sum + kit.entries.length - kit.satisfiedCount, 0);
}
