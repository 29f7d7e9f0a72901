import { toCalendarDate, type CalendarDate } from '@/domain/calendar-date';
import type { KitType } from '@/domain/enums';
import type { TemplateKey } from '@/domain/item-templates';
import { findEntry, type KitEntry, type KitSummary } from '@/domain/kit-summary';
import { createOverview, findKit, type Overview } from '@/domain/overview';
import type { AppData } from '@/domain/schema';
import { createShoppingList } from '@/domain/shopping-list';
import { markLineBought } from '@/domain/updates/shopping';

import { createBottlePack, createDataEditor, type DataEditor } from '../dev/samples/data-editor';
import { onboardHousehold } from '../dev/samples/family-sample';
import { buyPremium } from '../dev/samples/premium-sample';

/** Noon local time on 10 January 2027. */
export const NOW = new Date(2027, 0, 10, 12);
export const TODAY = toCalendarDate(NOW);

/** A `DataEditor` that also reads the derived state, as of `TODAY` by default. */
export type TestHousehold = DataEditor & {
  getOverview: (today?: CalendarDate) => Overview;
  getKit: (kitType: KitType, today?: CalendarDate) => KitSummary;
  getEntry: (kitType: KitType, templateKey: TemplateKey, today?: CalendarDate) => KitEntry;
};

export function requireValue<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Error('Expected a value, received none');
  return value;
}

// Each editor has its own id prefix, so that it can continue from another's document.
let editorCount = 0;

/** Continues from `data`, or from a fresh install when it is omitted. */
export function openHousehold(data?: AppData): TestHousehold {
  const editor = createDataEditor(NOW, data, `test${++editorCount}`);
  const getOverview = (today = TODAY) => createOverview(editor.getData(), today);
  const getKit = (kitType: KitType, today = TODAY) =>
    requireValue(findKit(getOverview(today), kitType));
  return {
    ...editor,
    getOverview,
    getKit,
    getEntry: (kitType, key, today) => requireValue(findEntry(getKit(kitType, today), key)),
  };
}

/** 2 adults and 1 child at 3 L for 3 days, holding nothing: 27 L and 16,500 kcal. */
export function createFreeHousehold(): TestHousehold {
  const household = openHousehold();
  onboardHousehold(household);
  return household;
}

/** Holds 10 of 27 L: 4 × 1.5 L and 2 × 2 L. */
export function createHouseholdWithTenLitres(): TestHousehold {
  const household = createFreeHousehold();
  household.editItem('home', 'water', { heldCount: 4 });
  household.addItem('home', { ...createBottlePack(2), heldCount: 2 });
  return household;
}

export function createPremiumHousehold(): TestHousehold {
  const household = createFreeHousehold();
  buyPremium(household);
  return household;
}

/** The state after a backup is loaded on a phone that has not restored the purchase. */
export function removePremium(data: AppData): AppData {
  return { ...data, settings: { ...data.settings, premium: false }, purchase: null };
}

/** Marks every line of the shopping list as bought. */
export function buyEverything(household: TestHousehold): TestHousehold {
  for (const line of createShoppingList(household.getOverview().kits)) {
    household.runUpdate(markLineBought, line);
  }
  return household;
}
