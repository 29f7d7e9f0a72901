import { createTemplateItem } from '../item-factory';
import { ITEM_TEMPLATES, type TemplateKey } from '../item-templates';
import type { AppData, Item } from '../schema';
import { getSupplyKey, isHeld } from '../stock';
import { getComparisonKey } from '../text';
import type { UpdateContext } from './apply-update';

type ItemOrigin = Pick<Item, 'sourceId' | 'name'> & { templateKey: TemplateKey };

function listOrigins({ household, pets, members }: AppData): ItemOrigin[] {
  return [
    ...household.treatments.map(({ id }): ItemOrigin => ({
      templateKey: 'treatment',
      sourceId: id,
      name: '',
    })),
    ...pets.map(({ id }): ItemOrigin => ({ templateKey: 'petFood', sourceId: id, name: '' })),
    ...members.flatMap(({ id, specialNeeds }) =>
      specialNeeds.map((name): ItemOrigin => ({ templateKey: 'specialNeed', sourceId: id, name }))
    ),
  ];
}

function getOriginKey(item: Pick<Item, 'kitId' | 'templateKey' | 'sourceId' | 'name'>): string {
  return `${item.kitId}/${getSupplyKey(item)}`;
}

/** Adds the items that treatments, pets and special needs lack, and removes those of removed ones. */
export function syncGeneratedItems(data: AppData, { createId }: UpdateContext): AppData {
  const requiredItems = listOrigins(data).flatMap((origin) =>
    data.kits
      .filter((kit) => ITEM_TEMPLATES[origin.templateKey].kitTypes.includes(kit.type))
      .map((kit) => ({ ...origin, kitId: kit.id }))
  );
  const requiredNames = new Map(requiredItems.map((fields) => [getOriginKey(fields), fields.name]));
  const generatedItems = data.items.filter((item) => item.sourceId !== null);
  const existingKeys = new Set(generatedItems.map(getOriginKey));
  const obsoleteIds = new Set(
    generatedItems.filter((item) => !requiredNames.has(getOriginKey(item))).map((item) => item.id)
  );
  const addedItems = requiredItems
    .filter((fields) => !existingKeys.has(getOriginKey(fields)))
    .map((fields) => createTemplateItem(fields.templateKey, { ...fields, id: createId() }));
  const keptItems = data.items
    .filter((item) => !obsoleteIds.has(item.parentItemId ?? item.id))
    .map((item) => {
      if (item.templateKey !== 'specialNeed') return item;
      // A need that was retyped in another case keeps its item, under the new spelling.
      const name = requiredNames.get(getOriginKey(item)) ?? item.name;
      return name === item.name ? item : { ...item, name };
    });
  return { ...data, items: [...keptItems, ...addedItems] };
}

/** True when removing the source, or only its special need `needName`, would discard anything recorded. */
export function hasSourceStock(data: AppData, sourceId: string, needName?: string): boolean {
  const generatedIds = new Set(
    data.items
      .filter((item) => item.sourceId === sourceId)
      .filter(
        (item) =>
          needName === undefined || getComparisonKey(item.name) === getComparisonKey(needName)
      )
      .map((item) => item.id)
  );
  return data.items.some(
    (item) =>
      generatedIds.has(item.parentItemId ?? item.id) &&
      (isHeld(item) || Boolean(item.location || item.note || item.expiry))
  );
}
