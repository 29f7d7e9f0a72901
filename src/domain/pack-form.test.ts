import { createBottlePack } from '../../dev/samples/data-editor';
import { createFoodPack } from './item-factory';
import { findUnitMismatch } from './pack-form';

describe('findUnitMismatch', () => {
  test('accepts a 25 L container', () => {
    expect(findUnitMismatch(createBottlePack(25), null)).toBeNull();
  });

  test('accepts a 7 gal container', () => {
    expect(findUnitMismatch({ ...createBottlePack(26.498), sizeUnit: 'gal' }, null)).toBeNull();
  });

  test('reads 1,500 L as 1,500 ml', () => {
    expect(findUnitMismatch(createBottlePack(1500), null).convertedPack.unitSize).toBe(1.5);
  });

  test('does not ask again about a stored large container', () => {
    expect(findUnitMismatch(createBottlePack(200), createBottlePack(200))).toBeNull();
  });

  test('accepts 900 kcal per 100 g', () => {
    expect(findUnitMismatch(createFoodPack(100, 900), null)).toBeNull();
  });

  test('reads 1,506 per 100 g as kJ, which is 360 kcal', () => {
    expect(findUnitMismatch(createFoodPack(250, 1506), null).convertedPack).toEqual(
      createFoodPack(250, 360)
    );
  });
});
