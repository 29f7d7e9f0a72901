import { groupBy } from '@/lib/collections';

import type { CalendarDate } from './calendar-date';
import { getTemplate } from './item-templates';
import type { KitEntry, KitSummary, StockReference } from './kit-summary';
import type { Item } from './schema';
import { isUsable } from './stock';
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
  /** One reference per entry, essentials first. */
  stock: StockReference[];
};

function countEssentials(entries: readonly { entry: KitEntry }[]): number {
  return entries.filter(({ entry }) => getTemplate(entry.item)?.isEssential).length;
}

/** Held, unexpired stock by location. Locations with the most essentials come first. */
export function groupStockByLocation(
  summaries: readonly KitSummary[],
  today: CalendarDate
): LocationGroup[] {
  const locatedStock = summaries.flatMap(({ kit, entries }) =>
    entries.flatMap((entry) =>
      entry.stock
        .filter((item) => item.location !== '' && isUsable(item, today))
        .map((item) => ({ item, entry, kit }))
    )
  );
  const groups = [...groupBy(locatedStock, ({ item }) => getComparisonKey(item.location)).values()];
  return groups
    .map((references) => {
      const stock = [...groupBy(references, ({ entry }) => entry).values()]
        .flatMap((entryReferences) => entryReferences.slice(0, 1))
        .sort((first, second) => countEssentials([second]) - countEssentials([first]));
      return { location: references[0]?.item.location ?? '', stock };
    })
    .sort((first, second) => countEssentials(second.stock) - countEssentials(first.stock));
}
