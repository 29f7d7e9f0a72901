import type { KitType } from '@/domain/enums';
import { FOOD_PRESETS, type FoodPresetKey } from '@/domain/food-presets';
import { createInitialData } from '@/domain/initial-data';
import { createFoodPack, getPack, SINGLE_PIECE, type Pack } from '@/domain/item-factory';
import type { TemplateKey } from '@/domain/item-templates';
import type { AppData, Item } from '@/domain/schema';
import { applyUpdate, type Update } from '@/domain/updates/apply-update';
import { saveItem, type ItemFields } from '@/domain/updates/items';

/** Builds a document through the app's own updates, with deterministic ids. */
export type DataEditor = {
  getData: () => AppData;
  /** Throws when a record limit refuses the update. */
  runUpdate: <Input>(update: Update<Input>, input: Input) => void;
  /** Returns the first built-in item of `templateKey` in the kit. Throws when there is none. */
  getItem: (kitType: KitType, templateKey: TemplateKey) => Item;
  editItem: (kitType: KitType, templateKey: TemplateKey, changes: Partial<ItemFields>) => void;
  /** Adds a custom item, or a sub-item where the pack or `parentKey` selects a quantity item. */
  addItem: (kitType: KitType, fields: Partial<ItemFields>, parentKey?: TemplateKey) => Item;
};

export function createBottlePack(litres: number): Pack {
  return { ...SINGLE_PIECE, unitKind: 'L', unitSize: litres };
}

export function createPresetPack(presetKey: FoodPresetKey): Pack {
  const { netWeightGrams, kcalPer100Grams } = FOOD_PRESETS[presetKey];
  return { ...createFoodPack(netWeightGrams, kcalPer100Grams), presetKey };
}

export function getItemFields(item: Item): ItemFields {
  const { name, category, heldCount, ticked, location } = item;
  return { ...getPack(item), name, category, heldCount, ticked, location };
}

const NEW_ITEM_FIELDS: ItemFields = {
  ...SINGLE_PIECE,
  name: '',
  category: 'other',
  heldCount: 1,
  ticked: false,
  location: '',
};

export function createDataEditor(
  now: Date,
  initialData: AppData = createInitialData('en'),
  idPrefix: string = 'sample'
): DataEditor {
  let data = initialData;
  let idCount = 0;
  const createId = (): string => `${idPrefix}-${++idCount}`;

  function runUpdate<Input>(update: Update<Input>, input: Input): void {
    const result = applyUpdate(data, update, input, { now, createId });
    if ('exceededLimit' in result) throw new Error(`Exceeded limit "${result.exceededLimit}"`);
    data = result.data;
  }

  function getKitId(kitType: KitType): string {
    const kit = data.kits.find(({ type }) => type === kitType);
    if (!kit) throw new Error(`No kit of type "${kitType}": run completeOnboarding first`);
    return kit.id;
  }

  function getItem(kitType: KitType, templateKey: TemplateKey): Item {
    const kitId = getKitId(kitType);
    const item = data.items.find((it) => it.kitId === kitId && it.templateKey === templateKey);
    if (!item) throw new Error(`No item of template "${templateKey}" in kit "${kitType}"`);
    return item;
  }

  return {
    getData: () => data,
    runUpdate,
    getItem,
    editItem: (kitType, templateKey, changes) => {
      const item = getItem(kitType, templateKey);
      const fields = { ...getItemFields(item), ...changes };
      runUpdate(saveItem, { itemId: item.id, kitId: item.kitId, parentItemId: null, fields });
    },
    addItem: (kitType, fields, parentKey) => {
      runUpdate(saveItem, {
        itemId: null,
        kitId: getKitId(kitType),
        parentItemId: parentKey ? getItem(kitType, parentKey).id : null,
        fields: { ...NEW_ITEM_FIELDS, ...fields },
      });
      const item = data.items.at(-1);
      if (!item) throw new Error(`saveItem added no item to kit "${kitType}"`);
      return item;
    },
  };
}
