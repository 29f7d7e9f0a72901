import { KIT_TYPES } from '@/domain/enums';
import { FOOD_PRESET_KEYS } from '@/domain/food-presets';
import { createInitialData } from '@/domain/initial-data';
import { createItem } from '@/domain/item-factory';
import { MAX_HELD_COUNT, RECORD_LIMITS, TEXT_LIMITS } from '@/domain/limits';
import { parseAppData } from '@/domain/parse-app-data';
import type { AppData } from '@/domain/schema';

import { TODAY } from './builders';

// SQLite's CursorWindow, which must hold a whole row for AsyncStorage to read it.
const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;
const LONGEST_NUMBER = 0.001_234_567_890_123_456_7;

const createId = (index: number, length = 36) => String(index).padStart(length, '0');

function createRecords<const Fields>(length: number, fields: Fields) {
  return Array.from({ length }, (_value, index) => ({ ...fields, id: createId(index) }));
}

function createFullDocument(character: string): AppData {
  const createText = (length: number) => character.repeat(length);
  const name = createText(TEXT_LIMITS.name);
  const note = createText(TEXT_LIMITS.note);
  const data = createInitialData('pt-PT');
  const item = createItem({
    id: createId(0),
    kitId: createId(0),
    templateKey: 'specialNeed',
    parentItemId: createId(0),
    sourceId: createId(0),
    presetKey: [...FOOD_PRESET_KEYS].sort((first, second) => second.length - first.length)[0],
    name,
    category: 'medication',
    unitSize: LONGEST_NUMBER,
    unitKind: 'kcal',
    sizeUnit: 'gal',
    netWeightGrams: Number.MAX_SAFE_INTEGER,
    kcalPer100Grams: Number.MAX_SAFE_INTEGER,
    heldCount: MAX_HELD_COUNT,
    location: createText(TEXT_LIMITS.location),
    expiry: TODAY,
    note,
  });
  const specialNeeds = Array.from({ length: RECORD_LIMITS.specialNeeds }, () => name);
  return {
    ...data,
    household: { ...data.household, treatments: createRecords(RECORD_LIMITS.treatments, { name }) },
    members: createRecords(RECORD_LIMITS.peoplePerCategory * 3, {
      name,
      category: 'adult',
      specialNeeds,
      healthNote: note,
    }),
    pets: createRecords(RECORD_LIMITS.pets, { name, species: 'other', weightKg: 1 / 7 }),
    kits: KIT_TYPES.map((type, index) => ({ id: createId(index), type, createdAt: TODAY })),
    items: [{ ...item, parentItemId: null }, ...createRecords(RECORD_LIMITS.items, item).slice(1)],
    planEntries: createRecords(RECORD_LIMITS.planEntries, {
      kind: 'utility',
      utilityKind: 'electricity',
      label: name,
      value: createText(TEXT_LIMITS.planValue),
      detail: createText(TEXT_LIMITS.planDetail),
    }),
    docPhotos: createRecords(RECORD_LIMITS.photos, {
      title: name,
      fileUri: `photos/${createId(0)}.jpg`,
      createdAt: TODAY,
    }),
    reminders: Array.from({ length: RECORD_LIMITS.items + 1 }, (_value, index) => ({
      id: createId(index, 48),
      itemId: createId(index),
      kind: 'expiry',
      fireAt: TODAY,
      expiry: TODAY,
    })),
    purchase: { productId: createId(0, 150), transactionId: createId(0, 500), restoredAt: TODAY },
  };
}

test("the largest valid document stays under Android's value limit", () => {
  // In stored JSON these take two, three, four, six and six bytes.
  const byteCounts = ['"', 'ა', '😀', '\u0001', '\ud800']
    .map(createFullDocument)
    .filter((data) => parseAppData(data).status === 'valid')
    .map((data) => Buffer.byteLength(JSON.stringify(data)));
  expect(byteCounts.length).toBeGreaterThan(0);
  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES);
});
