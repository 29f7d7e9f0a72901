import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Pack } from '@/domain/item-factory';
import type { UnitMismatch } from '@/domain/pack-form';
import { useLocalizer } from '@/hooks/use-localizer';

type UnitMismatchSheetProps = {
  mismatch: UnitMismatch;
  typedPack: Pack;
  onChoose: (pack: Pack) => void;
  onClose: () => void;
};

/** Asks whether an implausible figure is millilitres or kJ before it inflates the gauge. */
export function UnitMismatchSheet({
  mismatch,
  typedPack,
  onChoose,
  onClose,
}: UnitMismatchSheetProps): ReactNode {
  const { t, format } = useLocalizer();
  const formatFigure = (pack: Pack): string =>
    pack.kcalPer100Grams === null
      ? format.packSize(pack)
      : t('units.kcal', { value: format.number(pack.kcalPer100Grams) });
  const typed = formatFigure(typedPack);
  const converted = formatFigure(mismatch.convertedPack);
  const message =
    mismatch.suspectedUnit === 'millilitres'
      ? t('item.millilitresMessage', { typed })
      : t('item.kilojoulesMessage', { typed: format.number(mismatch.typedValue), converted });
  return (
    <Sheet title={t(`item.${mismatch.suspectedUnit}Title`)} onClose={onClose}>
      <Text tone="muted">{message}</Text>
      <View className="gap-3">
        <Button
          label={t('item.useValue', { value: converted })}
          onPress={() => onChoose(mismatch.convertedPack)}
        />
        <Button
          variant="outline"
          label={t('item.keepValue', { value: typed })}
          onPress={() => onChoose(typedPack)}
        />
      </View>
    </Sheet>
  );
}
