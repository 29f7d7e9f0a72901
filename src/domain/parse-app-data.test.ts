import fc from 'fast-check';

import { createSample, SAMPLE_NAMES } from '../../dev/samples/create-sample';
import { appDataArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';
import { NOW, requireValue } from '../../test/builders';
import { createInitialData } from './initial-data';
import { parseAppData } from './parse-app-data';
import { SCHEMA_VERSION, type Item } from './schema';

const data = createSample('premium', NOW);
const subItem = requireValue(data.items.find((item) => item.parentItemId !== null));
const torch = requireValue(data.items.find((item) => item.templateKey === 'torch'));
const otherKit = requireValue(data.kits.find((kit) => kit.id !== subItem.kitId));

function addItem(item: Item, changes: Partial<Item>) {
  return { ...data, items: [...data.items, { ...item, id: 'added', ...changes }] };
}

test('accepts whatever user actions produce', () => {
  const property = fc.property(appDataArbitrary, (generatedData) => {
    const decodedData: unknown = JSON.parse(JSON.stringify(generatedData));
    expect(parseAppData(decodedData)).toEqual({ status: 'valid', data: generatedData });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each(SAMPLE_NAMES)('accepts the %s sample', (name) => {
  const sample = createSample(name, NOW);
  expect(parseAppData(sample)).toEqual({ status: 'valid', data: sample });
});

test.each([
  ['data before onboarding', createInitialData('en')],
  ['members that trail the counts', { ...data, household: { ...data.household, adults: 9 } }],
  [
    'stale reminders',
    { ...data, reminders: data.reminders.map((reminder) => ({ ...reminder, itemId: 'gone' })) },
  ],
])('accepts %s', (_name, value) => {
  expect(parseAppData(value).status).toBe('valid');
});

test.each([
  ['expected object', null],
  ['schemaVersion', { ...data, schemaVersion: 0 }],
  ['heldCount', addItem(torch, { heldCount: -1 })],
  ['items has a duplicate id', addItem(torch, { id: torch.id })],
  ['one kit per type', { ...data, kits: data.kits.map((kit) => ({ ...kit, type: 'home' })) }],
  ['kitId names no kit', addItem(torch, { kitId: 'gone' })],
  ['parentItemId names no item', addItem(subItem, { parentItemId: 'gone' })],
  ['parentItemId names a sub-item', addItem(subItem, { parentItemId: subItem.id })],
  ['kitId differs', addItem(subItem, { kitId: otherKit.id })],
  ['unitKind differs', addItem(subItem, { unitKind: 'pcs' })],
  ['sourceId', { ...data, pets: [] }],
])('rejects with the reason "%s"', (reason, value) => {
  expect(parseAppData(value)).toEqual({
    status: 'invalid',
    reason: expect.stringContaining(reason),
  });
});

test('recognises a newer schema whatever its shape', () => {
  expect(parseAppData({ schemaVersion: SCHEMA_VERSION + 1 })).toEqual({ status: 'newerVersion' });
});
