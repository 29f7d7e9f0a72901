import { groupBy } from '@/lib/collections';

import { getTemplate } from './item-templates';
import type { KitSummary, StockReference } from './kit-summary';
import type { Item } from './schema';
import { isHeld } from './stock';
import { getComparisonKey } from './text';

/** Distinct locations of `items`, most used first. */
export function listUsedLocations(items: readonly Item[]): string[] {
  const locations = items.map((item) => item.location).filter((location) => location !== '');
  return [...groupBy(locations, getComparisonKey).values()]
    .sort((first, second) => second.length - first.length)
    .flatMap((spellings) => spellings.slice(0, 1));
}

export type LocationGroup = {
  /** As first typed. */
  location: string;
  /** Essentials first. */
  stock: StockReference[];
};

function countEssentials(stock: readonly StockReference[]): number {
  const entries = [...new Set(stock.map(({ entry }) => entry))];
  return entries.filter(({ item }) => getTemplate(item)?.isEssential).length;
}

/**
 * Held stock by location, expired stock included: in a crisis it may be all there is. Locations
 * with the most essentials come first.
 */
export function groupStockByLocation(summaries: readonly KitSummary[]): LocationGroup[] {
  const locatedStock = summaries.flatMap(({ kit, entries }) =>
    entries.flatMap((entry) =>
      entry.stock
        .filter((item) => item.location !== '' && isHeld(item))
        .map((item) => ({ item, entry, kit }))
    )
  );
  const groups = [...groupBy(locatedStock, ({ item }) => getComparisonKey(item.location)).values()];
  return groups
    .map((references) => {
      const stock = [...references].sort(
        (first, second) => countEssentials([second]) - countEssentials([first])
      );
      return { location: references[0]?.item.location ?? '', stock };
    })
    .sort((first, second) => countEssentials(second.stock) - countEssentials(first.stock));
}
