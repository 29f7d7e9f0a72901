import { calculatePackKcal } from './amount';
import { FOOD_PRESETS } from './food-presets';
import { ITEM_TEMPLATES, type TemplateKey } from './item-templates';
import type { Item } from './schema';

/** The fields that describe one pack of a supply. */
export type Pack = Pick<
  Item,
  'unitKind' | 'unitSize' | 'sizeUnit' | 'netWeightGrams' | 'kcalPer100Grams' | 'presetKey'
>;

export const SINGLE_PIECE: Pack = {
  unitKind: 'pcs',
  unitSize: 1,
  sizeUnit: 'L',
  netWeightGrams: null,
  kcalPer100Grams: null,
  presetKey: null,
};

export function createFoodPack(netWeightGrams: number, kcalPer100Grams: number): Pack {
  const unitSize = calculatePackKcal(netWeightGrams, kcalPer100Grams);
  return { ...SINGLE_PIECE, unitKind: 'kcal', unitSize, netWeightGrams, kcalPer100Grams };
}

const { dryPetFood } = FOOD_PRESETS;

const DEFAULT_PACKS: Partial<Record<TemplateKey, Pack>> = {
  water: { ...SINGLE_PIECE, unitKind: 'L', unitSize: 1.5 },
  food: createFoodPack(400, 90),
  petFood: {
    ...createFoodPack(dryPetFood.netWeightGrams, dryPetFood.kcalPer100Grams),
    presetKey: 'dryPetFood',
  },
};

export function getPack(item: Pack): Pack {
  const { unitKind, unitSize, sizeUnit, netWeightGrams, kcalPer100Grams, presetKey } = item;
  return { unitKind, unitSize, sizeUnit, netWeightGrams, kcalPer100Grams, presetKey };
}

export function createItem(fields: Pick<Item, 'id' | 'kitId'> & Partial<Item>): Item {
  return {
    templateKey: null,
    parentItemId: null,
    sourceId: null,
    name: '',
    category: 'other',
    ...SINGLE_PIECE,
    heldCount: 0,
    ticked: false,
    location: '',
    expiry: null,
    note: '',
    hidden: false,
    ...fields,
  };
}

export function createTemplateItem(
  templateKey: TemplateKey,
  fields: Pick<Item, 'id' | 'kitId'> & Partial<Item>
): Item {
  const { category } = ITEM_TEMPLATES[templateKey];
  return createItem({ templateKey, category, ...DEFAULT_PACKS[templateKey], ...fields });
}
