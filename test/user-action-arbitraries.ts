import fc from 'fast-check';

import { addCalendarDays } from '@/domain/calendar-date';
import { applyEntitlement } from '@/domain/entitlement';
import {
  ITEM_CATEGORIES,
  PERSON_CATEGORIES,
  PET_SPECIES,
  PLAN_ENTRY_KINDS,
  THEMES,
  VOLUME_UNITS,
  WATER_LEVELS,
} from '@/domain/enums';
import { createFoodPack, SINGLE_PIECE } from '@/domain/item-factory';
import { getMinimumCount } from '@/domain/people';
import type { AppData, Item } from '@/domain/schema';
import { isCounted } from '@/domain/stock';
import { getComparisonKey, normalizeLine } from '@/domain/text';
import {
  removePet,
  removeTreatment,
  savePet,
  saveTreatment,
  setDuration,
  setPersonCount,
} from '@/domain/updates/household';
import { deleteItem, saveItem, setHidden, type ItemFields } from '@/domain/updates/items';
import { removeMember, saveMember } from '@/domain/updates/members';
import { savePlanEntry } from '@/domain/updates/plan';
import { changeSettings, markKitsChecked } from '@/domain/updates/settings';

import { createBottlePack, getItemFields, type DataEditor } from '../dev/samples/data-editor';
import { TODAY } from './builders';

type UserAction = (editor: DataEditor) => void;

function createAction<Input>(
  inputArbitrary: fc.Arbitrary<Input>,
  run: (editor: DataEditor, input: Input) => void
): fc.Arbitrary<UserAction> {
  return inputArbitrary.map((input) => (editor) => run(editor, input));
}

/** Acts on one random record that the user can see, and does nothing when there is none. */
function createRecordAction<Value, Input>(
  listRecords: (data: AppData) => readonly Value[],
  inputArbitrary: fc.Arbitrary<Input>,
  run: (editor: DataEditor, record: Value, input: Input) => void
): fc.Arbitrary<UserAction> {
  return createAction(fc.tuple(fc.nat(), inputArbitrary), (editor, [index, input]) => {
    const records = listRecords(applyEntitlement(editor.getData()));
    const record = records[index % records.length];
    if (record) run(editor, record, input);
  });
}

const noInput = fc.constant(undefined);
const name = fc.oneof(
  fc.constantFrom('Rope', 'rope', 'Cellar', 'Вода', 'წყალი', '<b>"Tom" & Co</b>', '../..'),
  fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 6 })
    .map(normalizeLine)
    .filter((text) => text !== '' && text.length <= 60)
);
const optionalText = fc.oneof(fc.constant(''), name);
const expiry = fc.option(
  fc.integer({ min: -60, max: 400 }).map((dayCount) => addCalendarDays(TODAY, dayCount)),
  { freq: 3 }
);
const stockFields = fc.record({
  heldCount: fc.oneof({ arbitrary: fc.nat(20), weight: 5 }, { arbitrary: fc.nat(9999), weight: 1 }),
  location: optionalText,
});
const datedStockFields = fc
  .tuple(stockFields, fc.record({ expiry, note: optionalText }))
  .map(([fields, premiumFields]) => ({ ...fields, ...premiumFields }));
const pack = fc.oneof(
  fc.integer({ min: 100, max: 25_000 }).map((millilitres) => createBottlePack(millilitres / 1000)),
  fc
    .tuple(fc.integer({ min: 25, max: 2000 }), fc.integer({ min: 40, max: 900 }))
    .map(([grams, kcal]) => createFoodPack(grams, kcal)),
  fc.constant(SINGLE_PIECE)
);

function editItem(editor: DataEditor, item: Item, changes: Partial<ItemFields>): void {
  const fields = { ...getItemFields(item), ticked: !isCounted(item), ...changes };
  const { id: itemId, kitId, parentItemId } = item;
  editor.runUpdate(saveItem, { itemId, kitId, parentItemId, fields });
}

const listItems = (data: AppData) => data.items;
const listTopLevelItems = (data: AppData) => data.items.filter((item) => !item.parentItemId);
const listCountedItems = (data: AppData) => data.items.filter(isCounted);
const listQuantityItems = (data: AppData) => listTopLevelItems(data).filter(isCounted);

function listItemActions(fields: fc.Arbitrary<Partial<ItemFields>>): fc.Arbitrary<UserAction>[] {
  const customFields = fc.record({ name, category: fc.constantFrom(...ITEM_CATEGORIES) });
  return [
    createRecordAction(listItems, fields, editItem),
    createRecordAction(listCountedItems, fields, editItem),
    createRecordAction(listQuantityItems, pack, (editor, item, nextPack) => {
      if (nextPack.unitKind === item.unitKind) editItem(editor, item, nextPack);
    }),
    createRecordAction(
      (data) => data.kits,
      fc.tuple(pack, customFields, fields),
      (editor, kit, parts) => editor.addItem(kit.type, { ...parts[0], ...parts[1], ...parts[2] })
    ),
    createRecordAction(listQuantityItems, fields, (editor, parent, changes) => {
      const draft = { itemId: null, kitId: parent.kitId, parentItemId: parent.id };
      editor.runUpdate(saveItem, { ...draft, fields: { ...getItemFields(parent), ...changes } });
    }),
    createRecordAction(listTopLevelItems, fc.boolean(), (editor, { id }, hidden) =>
      editor.runUpdate(setHidden, { itemIds: [id], hidden })
    ),
    createRecordAction(listItems, noInput, (editor, { id }) => editor.runUpdate(deleteItem, id)),
  ];
}

const commonActions = [
  createAction(
    fc.record({
      unit: fc.constantFrom(...VOLUME_UNITS),
      waterLevel: fc.constantFrom(...WATER_LEVELS),
      theme: fc.constantFrom(...THEMES),
      notifications: fc.boolean(),
    }),
    (editor, changes) => editor.runUpdate(changeSettings, changes)
  ),
  createAction(name, (editor, text) => editor.runUpdate(saveTreatment, { id: null, name: text })),
  createRecordAction(
    (data) => data.household.treatments,
    noInput,
    (editor, { id }) => editor.runUpdate(removeTreatment, id)
  ),
];

const personCategory = fc.constantFrom(...PERSON_CATEGORIES);

export const freeActionArbitrary: fc.Arbitrary<UserAction> = fc.oneof(
  ...commonActions,
  ...listItemActions(stockFields),
  createAction(fc.tuple(personCategory, fc.nat(8)), (editor, [category, count]) =>
    editor.runUpdate(setPersonCount, { category, count: count + getMinimumCount(category) })
  )
);

const memberFields = fc.record({
  name: optionalText,
  category: personCategory,
  specialNeeds: fc.uniqueArray(name, { maxLength: 3, selector: getComparisonKey }),
  healthNote: optionalText,
});
const petFields = fc.record({
  name,
  species: fc.constantFrom(...PET_SPECIES),
  weightKg: fc.integer({ min: 1, max: 1500 }).map((hectograms) => hectograms / 10),
});
const planEntryFields = fc.record({
  kind: fc.constantFrom(...PLAN_ENTRY_KINDS),
  label: name,
  value: name,
  detail: optionalText,
});
const listMembers = (data: AppData) => data.members;

export const premiumActionArbitrary: fc.Arbitrary<UserAction> = fc.oneof(
  ...commonActions,
  ...listItemActions(datedStockFields),
  createAction(fc.integer({ min: 1, max: 30 }), (editor, days) =>
    editor.runUpdate(setDuration, days)
  ),
  createAction(memberFields, (editor, fields) =>
    editor.runUpdate(saveMember, { ...fields, id: null })
  ),
  createRecordAction(listMembers, memberFields, (editor, { id }, fields) =>
    editor.runUpdate(saveMember, { ...fields, id })
  ),
  createRecordAction(listMembers, noInput, (editor, { id }) => editor.runUpdate(removeMember, id)),
  createAction(petFields, (editor, fields) => editor.runUpdate(savePet, { ...fields, id: null })),
  createRecordAction(
    (data) => data.pets,
    noInput,
    (editor, { id }) => editor.runUpdate(removePet, id)
  ),
  createAction(planEntryFields, (editor, fields) => {
    const utilityKind = fields.kind === 'utility' ? 'gas' : null;
    editor.runUpdate(savePlanEntry, { ...fields, utilityKind, id: null });
  }),
  createAction(noInput, (editor) => editor.runUpdate(markKitsChecked, undefined))
);
