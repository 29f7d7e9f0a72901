import type { VolumeUnit } from '@/domain/enums';
import type { ItemFormValues } from '@/domain/item-form';
import type { KitEntry } from '@/domain/kit-summary';
import { getContainerSize } from '@/domain/pack-form';
import type { Item, Kit } from '@/domain/schema';
import { getEntryName } from '@/i18n/item-labels';
import type { Localizer } from '@/i18n/localizer';

/**
 * What the editor was opened for. Both are null for a new custom item; only `item` is null for new
 * stock under the quantity item `entry`.
 */
export type ItemSubject = { kit: Kit; item: Item | null; entry: KitEntry | null };

/** The translated name that the form's item has until the user types another. */
export function getBuiltInName(
  { entry }: ItemSubject,
  { presetKey, unitKind }: Pick<ItemFormValues, 'presetKey' | 'unitKind'>,
  localizer: Localizer
): string | null {
  if (presetKey !== null && unitKind === 'kcal') return localizer.t(`presets.${presetKey}`);
  const templateKey = entry?.item.templateKey ?? null;
  if (!entry || entry.target || templateKey === null || templateKey === 'specialNeed') return null;
  return getEntryName({ ...entry, item: { ...entry.item, name: '' } }, localizer);
}

export function createFormValues(
  subject: ItemSubject,
  userUnit: VolumeUnit,
  localizer: Localizer
): ItemFormValues {
  const { item, entry } = subject;
  const toText = (value: number | null | undefined): string =>
    value ? localizer.format.input(value) : '';
  const unitKind = entry?.item.unitKind ?? 'pcs';
  const presetKey = item?.presetKey ?? null;
  const hasPackEnergy = item?.unitKind === 'kcal' && item.netWeightGrams === null;
  return {
    name: item?.name || (getBuiltInName(subject, { presetKey, unitKind }, localizer) ?? ''),
    presetKey,
    category: entry?.item.category ?? 'other',
    unitKind,
    containerSize: item?.unitKind === 'L' ? toText(getContainerSize(item)) : '',
    sizeUnit: item?.unitKind === 'L' ? item.sizeUnit : userUnit,
    energyMode: hasPackEnergy ? 'pack' : 'weight',
    netWeightGrams: toText(item?.netWeightGrams),
    kcalPer100Grams: toText(item?.kcalPer100Grams),
    kcalPerPack: hasPackEnergy ? toText(item.unitSize) : '',
    piecesPerPack: item?.unitKind === 'pcs' ? toText(item.unitSize) : '1',
    // A tick item's count says how many the tick stands for, so it starts at 1.
    heldCount: String(item && (entry?.target || item.heldCount > 0) ? item.heldCount : 1),
    ticked: item?.ticked ?? false,
    location: item?.location ?? '',
    expiry: item?.expiry ?? null,
    note: item?.note ?? '',
  };
}
