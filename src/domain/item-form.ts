import { z } from 'zod';

import type { CalendarDate } from './calendar-date';
import { ITEM_CATEGORIES, type ItemCategory, type UnitKind } from './enums';
import type { FoodPresetKey } from './food-presets';
import {
  createIntegerField,
  createLineField,
  createParagraphsField,
  createRequiredLineField,
} from './form-fields';
import type { Pack } from './item-factory';
import { MAX_HELD_COUNT, TEXT_LIMITS } from './limits';
import { createPackSchema, type PackFormValues } from './pack-form';
import type { ItemFields } from './updates/items';

export type ItemFormValues = PackFormValues & {
  name: string;
  presetKey: FoodPresetKey | null;
  category: ItemCategory;
  heldCount: string;
  ticked: boolean;
  location: string;
  expiry: CalendarDate | null;
  note: string;
};

/** The ways to count a custom item of `category`; the first is the default. */
export function listUnitKinds(category: ItemCategory): [UnitKind, ...UnitKind[]] {
  if (category === 'water') return ['L', 'pcs'];
  if (category === 'food') return ['kcal', 'pcs'];
  return ['pcs'];
}

const expiryField = z.iso.date().nullable();

export const replacementFormSchema = z.object({
  heldCount: createIntegerField(1, MAX_HELD_COUNT),
  expiry: expiryField,
});

export type ItemFormOptions = {
  storedPack: Pack | null;
  /** Stock of a quantity item needs no name, since its size can label it. */
  isCounted: boolean;
  /** The translated template or preset name. It is never stored, so that it follows the language. */
  builtInName: string | null;
  isPremium: boolean;
};

export function createItemSchema(
  values: ItemFormValues,
  options: ItemFormOptions
): z.ZodType<ItemFields> {
  const createNameField = options.isCounted ? createLineField : createRequiredLineField;
  const detailsSchema = z.object({
    name: createNameField(TEXT_LIMITS.name),
    category: z.enum(ITEM_CATEGORIES),
    heldCount: createIntegerField(0, MAX_HELD_COUNT),
    ticked: z.boolean(),
    location: createLineField(TEXT_LIMITS.location),
    expiry: expiryField,
    note: createParagraphsField(TEXT_LIMITS.note),
  });
  return z
    .intersection(detailsSchema, createPackSchema(values, options.storedPack))
    .transform(({ name, expiry, note, ...fields }) => {
      const hasBuiltInName = name === options.builtInName;
      return {
        ...fields,
        name: hasBuiltInName ? '' : name,
        presetKey: hasBuiltInName && fields.unitKind === 'kcal' ? values.presetKey : null,
        ...(options.isPremium && { expiry, note }),
      };
    });
}
