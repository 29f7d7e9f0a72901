import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';

import { ExpiryField } from '@/components/expiry/expiry-field';
import { FormScreen } from '@/components/layout/form-screen';
import { LockedCard } from '@/components/layout/locked-card';
import { Banner } from '@/components/ui/banner';
import { TextField } from '@/components/ui/text-field';
import type { Measure } from '@/domain/amount';
import type { UnitKind } from '@/domain/enums';
import type { Pack } from '@/domain/item-factory';
import { createItemSchema } from '@/domain/item-form';
import { findUnitMismatch, type UnitMismatch } from '@/domain/pack-form';
import { isExpired } from '@/domain/stock';
import type { ItemFields } from '@/domain/updates/items';
import { useForm } from '@/hooks/use-form';
import { useFormExit } from '@/hooks/use-form-exit';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions, useOverview } from '@/hooks/use-stores';
import { getEntryName, getFullStockName } from '@/i18n/item-labels';

import { CategoryFields } from './category-fields';
import { CountCard } from './count-card';
import { createFormValues, getBuiltInName, type ItemSubject } from './item-subject';
import { LocationField } from './location-field';
import { PresetChips } from './preset-chips';
import { RemoveItemButton } from './remove-item-button';
import { SizeFields } from './size-fields';
import { UnitMismatchSheet } from './unit-mismatch-sheet';

// A custom item in pieces is a tick item, which has no measure.
const CUSTOM_MEASURES: Record<UnitKind, Measure | null> = {
  L: 'volume',
  kcal: 'energy',
  pcs: null,
};

export function ItemEditor({ subject }: { subject: ItemSubject }): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { data, today } = useOverview();
  const { saveItem } = useActions();
  const { kit, item, entry } = subject;
  const form = useForm(createFormValues(subject, data.settings.unit, localizer));
  const exit = useFormExit(form.isDirty);
  const [pendingMismatch, setPendingMismatch] = useState<{
    mismatch: UnitMismatch;
    fields: ItemFields;
  } | null>(null);
  const isPremium = data.settings.premium;
  const parent = entry?.target ? entry.item : null;
  const measure = entry?.target?.measure ?? CUSTOM_MEASURES[form.values.unitKind];

  function commitFields(fields: ItemFields): void {
    setPendingMismatch(null);
    const draft = {
      itemId: item?.id ?? null,
      kitId: kit.id,
      parentItemId: parent?.id ?? null,
      fields,
    };
    const isEmptied = item && entry && item.heldCount > 0 && fields.heldCount === 0;
    const undoMessage = isEmptied
      ? t('kits.emptied', { name: getFullStockName({ item, entry }, localizer) })
      : undefined;
    exit.commitAndClose(() => saveItem(draft, { undoMessage }));
  }

  function submitForm(): void {
    const builtInName = getBuiltInName(subject, form.values, localizer);
    const options = { storedPack: item, isCounted: measure !== null, builtInName, isPremium };
    const fields = form.validate(createItemSchema(form.values, options));
    if (!fields) return;
    const mismatch = findUnitMismatch(fields, item);
    if (mismatch) setPendingMismatch({ mismatch, fields });
    else commitFields(fields);
  }

  return (
    <FormScreen
      title={entry ? getEntryName(entry, localizer) : t('kits.addItem')}
      exit={exit}
      hasErrors={form.hasErrors}
      onSave={submitForm}>
      {!parent && <CategoryFields form={form} isBuiltIn={Boolean(item?.templateKey)} />}
      {measure === 'energy' && (
        <PresetChips form={form} consumer={parent?.templateKey === 'petFood' ? 'pet' : 'person'} />
      )}
      {item?.templateKey !== 'specialNeed' && (
        <TextField
          label={t('common.name')}
          placeholder={measure === null ? undefined : t('common.optional')}
          {...form.getFieldProps('name')}
        />
      )}
      {measure !== null && <SizeFields form={form} measure={measure} />}
      <CountCard form={form} storedPack={item} measure={measure} />
      {isExpired(form.values, today) && (
        <Banner tone="destructive" icon={CalendarX} message={t('item.expiredMessage')} />
      )}
      <LocationField {...form.getFieldProps('location')} />
      {isPremium ? (
        <>
          <ExpiryField
            value={form.values.expiry}
            onChange={(expiry) => form.setValues({ expiry })}
          />
          <TextField
            label={t('item.note')}
            placeholder={t('common.optional')}
            multiline
            {...form.getFieldProps('note')}
          />
        </>
      ) : (
        <LockedCard description={t('locked.expiry')} />
      )}
      {item && entry && <RemoveItemButton item={item} entry={entry} exit={exit} />}
      {pendingMismatch && (
        <UnitMismatchSheet
          mismatch={pendingMismatch.mismatch}
          typedPack={pendingMismatch.fields}
          onChoose={(pack: Pack) =>
            commitFields({
              ...pendingMismatch.fields,
              ...pack,
              presetKey: pendingMismatch.fields.presetKey,
            })
          }
          onClose={() => setPendingMismatch(null)}
        />
      )}
    </FormScreen>
  );
}
