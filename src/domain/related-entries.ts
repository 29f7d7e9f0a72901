import { groupBy } from '@/lib/collections';

import type { CalendarDate } from './calendar-date';
import type { TemplateKey } from './item-templates';
import type { KitEntry, KitSummary } from './kit-summary';
import { listUsedLocations } from './locations';
import type { Item, Kit } from './schema';
import { getSupplyKey, isUsable } from './stock';

export type RelatedEntry = { entry: KitEntry; kit: Kit; locations: string[] };

/**
 * One visible entry for each supply of `templateKeys`: that of the first kit with usable stock, so
 * that a torch in the go bag is found when the home kit has none, or else that of the first kit.
 */
export function listRelatedEntries(
  summaries: readonly KitSummary[],
  templateKeys: readonly TemplateKey[],
  today: CalendarDate
): RelatedEntry[] {
  const listUsableStock = ({ stock }: KitEntry): Item[] =>
    stock.filter((item) => isUsable(item, today));

  return templateKeys.flatMap((templateKey) => {
    const candidates = summaries.flatMap(({ kit, entries }) =>
      entries
        .filter(({ item }) => item.templateKey === templateKey)
        .map((entry) => ({ entry, kit }))
    );
    const supplies = groupBy(candidates, ({ entry }) => getSupplyKey(entry.item));
    return [...supplies.values()].flatMap((supply) => {
      const candidate = supply.find(({ entry }) => listUsableStock(entry).length > 0) ?? supply[0];
      if (!candidate) return [];
      return { ...candidate, locations: listUsedLocations(listUsableStock(candidate.entry)) };
    });
  });
}
