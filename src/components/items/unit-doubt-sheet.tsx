import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Pack } from '@/domain/item-factory';
import type { UnitDoubt } from '@/domain/pack-form';
import { useLocalizer } from '@/hooks/use-localizer';

type UnitDoubtSheetProps = {
  doubt: UnitDoubt;
  typedPack: Pack;
  onChoose: (pack: Pack) => void;
  onClose: () => void;
};

/** Asks whether an implausible figure is millilitres or kJ before it inflates the gauge. */
export function UnitDoubtSheet({
  doubt,
  typedPack,
  onChoose,
  onClose,
}: UnitDoubtSheetProps): ReactNode {
  const { t, format } = useLocalizer();
  const formatFigure = (pack: Pack): string =>
    pack.kcalPer100Grams === null
      ? format.packSize(pack)
      : t('units.kcal', { value: format.number(pack.kcalPer100Grams) });
  const typed = formatFigure(typedPack);
  const converted = formatFigure(doubt.convertedPack);
  const message =
    doubt.suspectedUnit === 'millilitres'
      ? t('item.millilitresMessage', { typed })
      : t('item.kilojoulesMessage', { typed: format.number(doubt.typedValue), converted });
  return (
    <Sheet title={t(`item.${doubt.suspectedUnit}Title`)} onClose={onClose}>
      <Text tone="muted">{message}</Text>
      <View className="gap-3">
        <Button
          label={t('item.useValue', { value: converted })}
          onPress={() => onChoose(doubt.convertedPack)}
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
