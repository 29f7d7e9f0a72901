import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressArc } from '@/components/ui/progress-arc';
import { Text } from '@/components/ui/text';
import { MAX_TITLE_FONT_SCALE } from '@/constants/fonts';
import type { Autonomy } from '@/domain/autonomy';
import { useLocalizer } from '@/hooks/use-localizer';

/** Its size is fixed, so its text grows no more than a title does. */
export function Gauge({ autonomy: { hours, targetHours } }: { autonomy: Autonomy }): ReactNode {
  const { t, format } = useLocalizer();
  const target = format.hours(targetHours);
  return (
    <View
      accessible
      role="img"
      aria-label={t('home.gaugeLabel', {
        hours: hours === null ? '—' : format.hours(hours),
        target,
      })}
      className="items-center">
      <ProgressArc
        fraction={(hours ?? 0) / targetHours}
        diameter={208}
        height={164}
        strokeWidth={16}
        startAngle={-120}
        sweepAngle={240}>
        <View className="flex-row items-baseline gap-1 pt-10">
          <Text
            variant="gauge"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            className="tabular-nums">
            {hours === null ? '—' : format.number(hours)}
          </Text>
          <Text variant="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {format.symbol('hours')}
          </Text>
        </View>
        <Text variant="secondary" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {t('home.gaugeTarget', { hours: target })}
        </Text>
      </ProgressArc>
    </View>
  );
}
