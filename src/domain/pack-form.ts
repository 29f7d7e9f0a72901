import { z } from 'zod';

import { fromAmount, gallonsToMillilitres, toAmount, toGallons } from './amount';
import type { UnitKind, VolumeUnit } from './enums';
import { createDecimalField, createIntegerField } from './form-fields';
import { createFoodPack, SINGLE_PIECE, type Pack } from './item-factory';
import { MAX_HELD_COUNT, MAX_UNIT_SIZE } from './limits';

export const ENERGY_MODES = ['weight', 'pack'] as const;

/** A pack's size as typed. Only the fields of the current `unitKind` and `energyMode` are read. */
export type PackFormValues = {
  unitKind: UnitKind;
  containerSize: string;
  sizeUnit: VolumeUnit;
  energyMode: (typeof ENERGY_MODES)[number];
  netWeightGrams: string;
  kcalPer100Grams: string;
  kcalPerPack: string;
  piecesPerPack: string;
};

const GALLON_DECIMAL_COUNT = 3;
const MIN_CONTAINER_SIZE = 0.001;
const MAX_CONTAINER_SIZE = 20_000;
const MAX_NET_WEIGHT_GRAMS = 25_000;
// High enough for any kJ figure, so that one gets a question and not a range error.
const MAX_ENERGY_PER_100_GRAMS = 4000;
// Compared with the typed figure: 7 gal is over 25 L, but "7" is not a figure in millilitres.
const MAX_PLAUSIBLE_CONTAINER_SIZE = 25;
const MAX_PLAUSIBLE_KCAL_PER_100_GRAMS = 900;
const KILOJOULES_PER_KCAL = 4.184;

/** A container's size in the unit that it is shown in. */
export function getContainerSize({ unitSize, sizeUnit }: Pack): number {
  return sizeUnit === 'L'
    ? unitSize
    : toGallons(toAmount(unitSize), GALLON_DECIMAL_COUNT, 'nearest');
}

function createContainer(size: number, sizeUnit: VolumeUnit, storedPack: Pack | null): Pack {
  // Rounded gallons do not convert back exactly, so an unedited size keeps its stored litres.
  const isUnedited =
    storedPack?.unitKind === 'L' &&
    storedPack.sizeUnit === sizeUnit &&
    getContainerSize(storedPack) === size;
  const millilitres = sizeUnit === 'L' ? toAmount(size) : gallonsToMillilitres(size);
  const unitSize = isUnedited ? storedPack.unitSize : fromAmount(millilitres);
  return { ...SINGLE_PIECE, unitKind: 'L', unitSize, sizeUnit };
}

export function createPackSchema(values: PackFormValues, storedPack: Pack | null): z.ZodType<Pack> {
  if (values.unitKind === 'L') {
    return z
      .object({ containerSize: createDecimalField(MIN_CONTAINER_SIZE, MAX_CONTAINER_SIZE) })
      .transform(({ containerSize }) =>
        createContainer(containerSize, values.sizeUnit, storedPack)
      );
  }
  if (values.unitKind === 'pcs') {
    return z
      .object({ piecesPerPack: createIntegerField(1, MAX_HELD_COUNT) })
      .transform(({ piecesPerPack }) => ({ ...SINGLE_PIECE, unitSize: piecesPerPack }));
  }
  if (values.energyMode === 'pack') {
    return z
      .object({ kcalPerPack: createIntegerField(1, MAX_UNIT_SIZE) })
      .transform(({ kcalPerPack }): Pack => ({
        ...SINGLE_PIECE,
        unitKind: 'kcal',
        unitSize: kcalPerPack,
      }));
  }
  return z
    .object({
      netWeightGrams: createIntegerField(1, MAX_NET_WEIGHT_GRAMS),
      kcalPer100Grams: createIntegerField(1, MAX_ENERGY_PER_100_GRAMS),
    })
    .transform(({ netWeightGrams, kcalPer100Grams }) =>
      createFoodPack(netWeightGrams, kcalPer100Grams)
    );
}

/** A figure that was probably typed in another unit, with the pack that this reading gives. */
export type UnitMismatch = {
  suspectedUnit: 'millilitres' | 'kilojoules';
  typedValue: number;
  convertedPack: Pack;
};

/** A size that is already stored was confirmed before, and is not reported. */
export function findUnitMismatch(pack: Pack, storedPack: Pack | null): UnitMismatch | null {
  if (pack.unitKind === 'L' && getContainerSize(pack) > MAX_PLAUSIBLE_CONTAINER_SIZE) {
    if (pack.unitSize === storedPack?.unitSize) return null;
    const typedValue = getContainerSize(pack);
    const convertedPack = createContainer(fromAmount(typedValue), 'L', null);
    return { suspectedUnit: 'millilitres', typedValue, convertedPack };
  }
  const { netWeightGrams, kcalPer100Grams } = pack;
  if (netWeightGrams === null || kcalPer100Grams === null) return null;
  if (kcalPer100Grams <= MAX_PLAUSIBLE_KCAL_PER_100_GRAMS) return null;
  if (kcalPer100Grams === storedPack?.kcalPer100Grams) return null;
  const convertedPack = createFoodPack(
    netWeightGrams,
    Math.round(kcalPer100Grams / KILOJOULES_PER_KCAL)
  );
  return { suspectedUnit: 'kilojoules', typedValue: kcalPer100Grams, convertedPack };
}
