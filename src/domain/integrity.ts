import { KIT_TYPES } from './enums';
import { getTemplate } from './item-templates';
import type { AppData, Item } from './schema';

type IdentifiedRecords = readonly { id: string }[];

function collectIds(records: IdentifiedRecords): Set<string> {
  return new Set(records.map(({ id }) => id));
}

function findDuplicateIds(data: AppData): string | undefined {
  const { members, pets, kits, items, planEntries, docPhotos } = data;
  const { treatments } = data.household;
  const collections = { treatments, members, pets, kits, items, planEntries, docPhotos };
  const entry = Object.entries<IdentifiedRecords>(collections).find(
    ([, records]) => collectIds(records).size !== records.length
  );
  return entry && `${entry[0]} has a duplicate id`;
}

function findKitViolation({ kits }: AppData): string | undefined {
  const hasEveryType = new Set(kits.map((kit) => kit.type)).size === KIT_TYPES.length;
  return kits.length === 0 || hasEveryType ? undefined : 'kits must hold one kit per type';
}

function findParentViolation(item: Item, parent: Item | undefined): string | undefined {
  if (!parent) return 'parentItemId names no item';
  if (parent.parentItemId !== null) return 'parentItemId names a sub-item';
  if (parent.kitId !== item.kitId) return 'kitId differs from that of its parent';
  if (parent.unitKind !== item.unitKind) return 'unitKind differs from that of its parent';
  return undefined;
}

function findItemViolation(data: AppData): string | undefined {
  const kitIds = collectIds(data.kits);
  const itemsById = new Map(data.items.map((item) => [item.id, item]));
  const sourceIds = {
    treatment: collectIds(data.household.treatments),
    pet: collectIds(data.pets),
    member: collectIds(data.members),
  };

  function hasValidSource(item: Item): boolean {
    const sourceType = getTemplate(item)?.sourceType;
    if (sourceType === undefined) return item.sourceId === null;
    return item.sourceId !== null && sourceIds[sourceType].has(item.sourceId);
  }

  function findViolation(item: Item): string | undefined {
    if (!kitIds.has(item.kitId)) return 'kitId names no kit';
    if (!hasValidSource(item)) return 'sourceId does not match its template';
    if (item.parentItemId === null) return undefined;
    return findParentViolation(item, itemsById.get(item.parentItemId));
  }

  for (const item of data.items) {
    const violation = findViolation(item);
    if (violation) return `item ${item.id}: ${violation}`;
  }
  return undefined;
}

/**
 * Describes the first broken reference between records. Reminders are not checked, because
 * `syncReminders` repairs them, and members may outnumber or trail the household's counts.
 */
export function findIntegrityViolation(data: AppData): string | undefined {
  return findDuplicateIds(data) ?? findKitViolation(data) ?? findItemViolation(data);
}
