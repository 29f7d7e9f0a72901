import fc from 'fast-check';

import { createBottlePack } from '../../dev/samples/data-editor';
import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { validateForm } from './form-fields';
import { createItemSchema } from './item-form';
import { getContainerSize } from './pack-form';
import { calculateStockAmount } from './stock';

const BOTTLE_VALUES = {
  name: '',
  presetKey: null,
  category: 'water',
  unitKind: 'L',
  containerSize: '1.5',
  sizeUnit: 'L',
  energyMode: 'weight',
  netWeightGrams: '',
  kcalPer100Grams: '',
  kcalPerPack: '',
  piecesPerPack: '1',
  heldCount: '6',
  ticked: false,
  location: '',
  expiry: null,
  note: '',
};
const FOOD_VALUES = {
  category: 'food',
  unitKind: 'kcal',
  netWeightGrams: '400',
  kcalPer100Grams: '90',
};

function submitForm(changes, options = {}) {
  const values = { ...BOTTLE_VALUES, ...changes };
  const defaultOptions = { storedPack: null, isCounted: true, builtInName: null, isPremium: true };
  return validateForm(createItemSchema(values, { ...defaultOptions, ...options }), values);
}

describe('createItemSchema', () => {
  test.each(['1.5', '1,5', ' 1,50 '])('reads the container size "%s" as 1.5 L', (containerSize) => {
    expect(submitForm({ containerSize }).output.unitSize).toBe(1.5);
  });

  test('stores a size in gallons as litres', () => {
    expect(submitForm({ containerSize: '1', sizeUnit: 'gal' }).output.unitSize).toBe(3.785);
  });

  test('saving an unedited size never changes it, in either unit', () => {
    const packArbitrary = fc.tuple(
      fc.integer({ min: 4, max: 25_000 }),
      fc.constantFrom('L', 'gal')
    );
    fc.assert(
      fc.property(packArbitrary, ([millilitres, sizeUnit]) => {
        const storedPack = { ...createBottlePack(millilitres / 1000), sizeUnit };
        const containerSize = String(getContainerSize(storedPack));
        expect(submitForm({ containerSize, sizeUnit }, { storedPack }).output.unitSize).toBe(
          storedPack.unitSize
        );
      }),
      PROPERTY_OPTIONS
    );
  });

  test('4 × 400 g at 90 kcal per 100 g is 1,440 kcal', () => {
    expect(calculateStockAmount(submitForm({ ...FOOD_VALUES, heldCount: '4' }).output)).toBe(
      1_440_000
    );
  });

  test('takes the energy of a whole pack, with digit grouping', () => {
    const { output } = submitForm({ ...FOOD_VALUES, energyMode: 'pack', kcalPerPack: '1.500' });
    expect(output).toMatchObject({ unitSize: 1500, netWeightGrams: null });
  });

  test('reports every invalid field at once', () => {
    const { errors } = submitForm({
      containerSize: '0',
      heldCount: '10000',
      location: 'x'.repeat(61),
    });
    expect(errors).toEqual({
      containerSize: { code: 'tooSmall', limit: 0.001 },
      heldCount: { code: 'tooLarge', limit: 9999 },
      location: { code: 'tooLong', limit: 60 },
    });
  });

  test('requires a name for a tick item', () => {
    const { errors } = submitForm({ unitKind: 'pcs', name: '  ' }, { isCounted: false });
    expect(errors.name.code).toBe('required');
  });

  test('does not store a preset name, so that it follows the language', () => {
    const { output } = submitForm(
      { ...FOOD_VALUES, name: 'Nuts', presetKey: 'nuts' },
      { builtInName: 'Nuts' }
    );
    expect(output).toMatchObject({ name: '', presetKey: 'nuts' });
  });

  test('stores a typed name in place of the preset', () => {
    const { output } = submitForm(
      { ...FOOD_VALUES, name: 'Almonds', presetKey: 'nuts' },
      { builtInName: 'Nuts' }
    );
    expect(output).toMatchObject({ name: 'Almonds', presetKey: null });
  });

  test('omits the expiry date and the note without premium', () => {
    const fieldNames = Object.keys(submitForm({}, { isPremium: false }).output);
    expect(fieldNames.filter((name) => name === 'expiry' || name === 'note')).toEqual([]);
  });
});
