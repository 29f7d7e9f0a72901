import { addCalendarDays, type CalendarDate } from '@/domain/calendar-date';
import { ITEM_CATEGORIES, type KitType } from '@/domain/enums';
import type { ItemFields } from '@/domain/updates/items';

import { createBottlePack, createPresetPack, type DataEditor } from './data-editor';

// The cycle lengths are pairwise coprime, so that kits, kinds, names and locations mix.
const KIT_CYCLE: KitType[] = ['home', 'go', 'home', 'car', 'home', 'work', 'home'];
const KIND_CYCLE_LENGTH = 5;
const NAMES = ['Rope', 'Work gloves', 'Waterproof storage box with the camping stove and spares'];
const LOCATION_COUNT = 41;

function getKindFields(index: number): Partial<ItemFields> {
  const heldCount = index % 4;
  if (index % KIND_CYCLE_LENGTH === 0) return { ...createBottlePack(0.5), heldCount };
  if (index % KIND_CYCLE_LENGTH === 1) return { ...createPresetPack('cerealBar'), heldCount };
  return {
    name: `${NAMES[index % NAMES.length]} ${index}`,
    category: ITEM_CATEGORIES[Math.floor(index / KIND_CYCLE_LENGTH) % ITEM_CATEGORIES.length],
    ticked: index % 2 === 0,
  };
}

function getLocation(index: number): string {
  const boxNumber = index % LOCATION_COUNT;
  return boxNumber === 0
    ? 'Behind the winter tyres on the top shelf of the garden shed'
    : `Storage box ${boxNumber}`;
}

/** Adds sub-items and custom items until the document holds `itemCount` items. */
export function fillWithItems(editor: DataEditor, itemCount: number, today: CalendarDate): void {
  for (let index = editor.getData().items.length; index < itemCount; index++) {
    editor.addItem(KIT_CYCLE[index % KIT_CYCLE.length] ?? 'home', {
      ...getKindFields(index),
      location: getLocation(index),
      expiry: index % 4 === 2 ? addCalendarDays(today, index - 110) : null,
      note: index % 11 === 0 ? 'Check the seal at each kit check.' : '',
    });
  }
}
