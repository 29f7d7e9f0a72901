import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { FOOD_PRESET_KEYS, FOOD_PRESETS, type FoodPresetKey } from '@/domain/food-presets';
import type { ItemFormValues } from '@/domain/item-form';
import type { Form } from '@/hooks/use-form';
import { useLocalizer } from '@/hooks/use-localizer';

type PresetChipsProps = { form: Form<ItemFormValues>; consumer: 'person' | 'pet' };

export function PresetChips({ form, consumer }: PresetChipsProps): ReactNode {
  const { t, format } = useLocalizer();

  function applyPreset(presetKey: FoodPresetKey): void {
    const preset = FOOD_PRESETS[presetKey];
    form.setValues({
      presetKey,
      name: t(`presets.${presetKey}`),
      energyMode: 'weight',
      netWeightGrams: format.input(preset.netWeightGrams),
      kcalPer100Grams: format.input(preset.kcalPer100Grams),
    });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0">
      <View role="radiogroup" aria-label={t('item.presets')} className="flex-row gap-2 px-4">
        {FOOD_PRESET_KEYS.filter((key) => FOOD_PRESETS[key].consumer === consumer).map((key) => (
          <Chip
            key={key}
            role="radio"
            label={t(`presets.${key}`)}
            isSelected={key === form.values.presetKey}
            onPress={() => applyPreset(key)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
