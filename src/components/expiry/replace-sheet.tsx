import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { StepperField } from '@/components/ui/stepper-field';
import { Text } from '@/components/ui/text';
import type { CalendarDate } from '@/domain/calendar-date';
import { replacementFormSchema } from '@/domain/item-form';
import type { StockReference } from '@/domain/kit-summary';
import { MAX_HELD_COUNT } from '@/domain/limits';
import { useForm } from '@/hooks/use-form';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions } from '@/hooks/use-stores';
import { getFullStockName } from '@/i18n/item-labels';

import { ExpiryField } from './expiry-field';

type ReplaceSheetProps = {
  stock: StockReference;
  /** The number of packs that the user tried to add. Defaults to the count of the old stock. */
  heldCount?: number;
  onClose: () => void;
};

function ReplaceForm({ stock, heldCount, onClose }: ReplaceSheetProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { replaceStock, discardStock } = useActions();
  const name = getFullStockName(stock, localizer);
  const form = useForm<{ heldCount: string; expiry: CalendarDate | null }>({
    heldCount: String(heldCount ?? Math.max(stock.item.heldCount, 1)),
    expiry: null,
  });

  function saveReplacement(): void {
    const fields = form.validate(replacementFormSchema);
    if (!fields) return;
    const undoMessage = t('expiry.replaced', { name });
    replaceStock({ itemId: stock.item.id, ...fields }, { undoMessage });
    onClose();
  }

  function removeOldStock(): void {
    discardStock(stock.item.id, { undoMessage: t('expiry.removed', { name }) });
    onClose();
  }

  return (
    <>
      <ListCard>
        <StepperField
          title={t('expiry.newCount')}
          min={1}
          max={MAX_HELD_COUNT}
          {...form.getFieldProps('heldCount')}
        />
      </ListCard>
      <ExpiryField value={form.values.expiry} onChange={(expiry) => form.setValues({ expiry })} />
      {form.values.expiry === null && <Text variant="secondary">{t('expiry.noDateHint')}</Text>}
      <View className="gap-3">
        <Button label={t('expiry.replace')} onPress={saveReplacement} />
        <Button variant="outline" label={t('expiry.removeOld')} onPress={removeOldStock} />
      </View>
    </>
  );
}

/** Records new stock in place of old stock, so that it never takes the old date. */
export function ReplaceSheet(props: ReplaceSheetProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  return (
    <Sheet title={getFullStockName(props.stock, localizer)} onClose={props.onClose}>
      <Text tone="muted">{t('expiry.replaceMessage')}</Text>
      <ReplaceForm {...props} />
    </Sheet>
  );
}
