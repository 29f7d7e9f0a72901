import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/card';
import { StepperField } from '@/components/ui/stepper-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import type { Measure } from '@/domain/amount';
import type { Pack } from '@/domain/item-factory';
import type { ItemFormValues } from '@/domain/item-form';
import { MAX_HELD_COUNT } from '@/domain/limits';
import { parseInteger } from '@/domain/number-input';
import { createPackSchema } from '@/domain/pack-form';
import { calculateStockAmount, isSinglePiece } from '@/domain/stock';
import type { Form } from '@/hooks/use-form';
import { useLocalizer } from '@/hooks/use-localizer';
import { describePacks } from '@/i18n/item-labels';

type LiveTotalProps = { pack: Pack; heldCount: number; measure: Measure };

function LiveTotal({ pack, heldCount, measure }: LiveTotalProps): ReactNode {
  const localizer = useLocalizer();
  // Without its weight, a food pack reads as its energy: "8 × 360 kcal".
  const packs = describePacks(heldCount, { ...pack, netWeightGrams: null }, measure, localizer);
  return (
    <View
      accessible
      className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-3 py-3">
      <Text variant="secondary" className="shrink tabular-nums">
        {packs}
      </Text>
      <Text tone="primary" weight="semibold" className="shrink tabular-nums">
        {localizer.format.amount(calculateStockAmount({ ...pack, heldCount }), measure)}
      </Text>
    </View>
  );
}

type CountCardProps = {
  form: Form<ItemFormValues>;
  storedPack: Pack | null;
  /** Null for a tick item. */
  measure: Measure | null;
};

export function CountCard({ form, storedPack, measure }: CountCardProps): ReactNode {
  const { t } = useLocalizer();
  const { values } = form;
  const pack = createPackSchema(values, storedPack).safeParse(values).data;
  const heldCount = parseInteger(values.heldCount);

  return (
    <ListCard>
      {measure === null && (
        <SwitchRow
          title={t('item.ticked')}
          value={values.ticked}
          onChange={(ticked) => form.setValues({ ticked })}
        />
      )}
      <StepperField
        title={t(measure === null ? 'item.count' : 'item.heldCount')}
        min={measure === null ? 1 : 0}
        max={MAX_HELD_COUNT}
        {...form.getFieldProps('heldCount')}
      />
      {measure !== null && pack && heldCount !== null && !isSinglePiece(pack) && (
        <LiveTotal pack={pack} heldCount={heldCount} measure={measure} />
      )}
    </ListCard>
  );
}
