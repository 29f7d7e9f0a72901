import { memoizeByReference } from '@/lib/memoize-by-reference';

import type { KitType } from './enums';
import { DEFAULT_DURATION_DAYS } from './initial-data';
import type { AppData, Item } from './schema';

const FREE_KIT_TYPES: readonly KitType[] = ['home', 'go'];

// Memoised so that unchanged items keep their identity and their rows skip rendering.
const removePremiumFields = memoizeByReference((item: Item): Item => ({
  ...item,
  expiry: null,
  note: '',
}));

function listFreeItems(data: AppData, freeKitIds: ReadonlySet<string>): Item[] {
  const isPremiumItem = (item: Item): boolean =>
    item.templateKey === 'petFood' || item.templateKey === 'specialNeed';
  const premiumItemIds = new Set(data.items.filter(isPremiumItem).map((item) => item.id));
  return data.items
    .filter(
      (item) => freeKitIds.has(item.kitId) && !premiumItemIds.has(item.parentItemId ?? item.id)
    )
    .map((item) => (item.expiry === null && item.note === '' ? item : removePremiumFields(item)));
}

/**
 * Returns the data that the user may see. Without premium it omits everything premium, which stays
 * in the stored data. Screens and calculations read this result; updates take the stored data.
 */
export const applyEntitlement = memoizeByReference((data: AppData): AppData => {
  if (data.settings.premium) return data;
  const kits = data.kits.filter((kit) => FREE_KIT_TYPES.includes(kit.type));
  return {
    ...data,
    household: { ...data.household, durationDays: DEFAULT_DURATION_DAYS },
    members: [],
    pets: [],
    kits,
    items: listFreeItems(data, new Set(kits.map((kit) => kit.id))),
    planEntries: [],
    docPhotos: [],
    reminders: [],
  };
});
