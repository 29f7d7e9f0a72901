import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, ChoiceChips } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { Measure } from '@/domain/amount';
import { VOLUME_UNITS } from '@/domain/enums';
import type { ItemFormValues } from '@/domain/item-form';
import { ENERGY_MODES } from '@/domain/pack-form';
import type { Form } from '@/hooks/use-form';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocalizer } from '@/hooks/use-localizer';

type FormProps = { form: Form<ItemFormValues> };

function ContainerFields({ form }: FormProps): ReactNode {
  const { t, format } = useLocalizer();
  const unitSelector = (
    <View role="radiogroup" aria-label={t('settings.unit')} className="flex-row gap-2">
      {VOLUME_UNITS.map((sizeUnit) => (
        <Chip
          key={sizeUnit}
          role="radio"
          label={format.symbol(sizeUnit === 'L' ? 'litres' : 'gallons')}
          isSelected={sizeUnit === form.values.sizeUnit}
          onPress={() => form.setValues({ sizeUnit })}
        />
      ))}
    </View>
  );
  return (
    <TextField
      label={t('item.containerSize')}
      keyboardType="decimal-pad"
      trailing={unitSelector}
      {...form.getFieldProps('containerSize')}
    />
  );
}

function EnergyFields({ form }: FormProps): ReactNode {
  const { t, format } = useLocalizer();
  const isLargeText = useIsLargeText();
  const columnClasses = isLargeText ? undefined : 'flex-1';
  return (
    <>
      <ChoiceChips
        label={t('item.energyMode')}
        options={ENERGY_MODES}
        getOptionLabel={(energyMode) => t(`item.energyModes.${energyMode}`)}
        value={form.values.energyMode}
        onChange={(energyMode) => form.setValues({ energyMode })}
      />
      {form.values.energyMode === 'pack' ? (
        <TextField
          label={t('item.kcalPerPack')}
          suffix={format.symbol('kcal')}
          keyboardType="number-pad"
          {...form.getFieldProps('kcalPerPack')}
        />
      ) : (
        <View className="gap-1.5">
          <View className={isLargeText ? 'gap-4' : 'flex-row gap-3'}>
            <TextField
              label={t('item.netWeight')}
              suffix={format.symbol('grams')}
              keyboardType="number-pad"
              className={columnClasses}
              {...form.getFieldProps('netWeightGrams')}
            />
            <TextField
              label={t('item.kcalPer100Grams')}
              suffix={format.symbol('kcal')}
              keyboardType="number-pad"
              className={columnClasses}
              {...form.getFieldProps('kcalPer100Grams')}
            />
          </View>
          {form.values.presetKey !== null && (
            <Text variant="secondary">{t('item.presetHint')}</Text>
          )}
        </View>
      )}
    </>
  );
}

/** The size of one pack, in the terms that its label uses. */
export function SizeFields({ form, measure }: FormProps & { measure: Measure }): ReactNode {
  const { t } = useLocalizer();
  if (measure === 'volume') return <ContainerFields form={form} />;
  if (measure === 'energy') return <EnergyFields form={form} />;
  return (
    <TextField
      label={t(measure === 'days' ? 'item.daysPerPack' : 'item.piecesPerPack')}
      keyboardType="number-pad"
      {...form.getFieldProps('piecesPerPack')}
    />
  );
}
