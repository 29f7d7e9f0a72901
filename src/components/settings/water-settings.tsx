import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { RadioRow } from '@/components/ui/radio-row';
import { Text } from '@/components/ui/text';
import { toAmount } from '@/domain/amount';
import { VOLUME_UNITS, WATER_LEVELS } from '@/domain/enums';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions, useOverview } from '@/hooks/use-stores';

export function WaterSettings(): ReactNode {
  const { t, format } = useLocalizer();
  const { unit, waterLevel } = useOverview().data.settings;
  const { changeSettings } = useActions();
  return (
    <>
      <ChoiceChips
        label={t('settings.unit')}
        options={VOLUME_UNITS}
        getOptionLabel={(option) => t(`settings.unitNames.${option}`)}
        value={unit}
        onChange={(option) => changeSettings({ unit: option })}
      />
      <Field label={t('settings.waterLevel')}>
        <ListCard role="radiogroup" aria-label={t('settings.waterLevel')}>
          {WATER_LEVELS.map((level) => (
            <RadioRow
              key={level}
              isSelected={level === waterLevel}
              onPress={() => changeSettings({ waterLevel: level })}>
              <Text weight="semibold">{format.amount(toAmount(level), 'volume')}</Text>
              <Text variant="secondary">{t(`settings.waterLevels.${level}`)}</Text>
            </RadioRow>
          ))}
        </ListCard>
      </Field>
    </>
  );
}
