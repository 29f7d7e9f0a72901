import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressArc } from '@/components/ui/progress-arc';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { MAX_TITLE_FONT_SCALE } from '@/constants/fonts';
import { CATEGORY_ICONS } from '@/constants/icons';
import {
  GAUGE_SUPPLIES,
  summarizeAutonomy,
  type Autonomy,
  type GaugeSupply,
} from '@/domain/autonomy';
import type { KitSummary } from '@/domain/kit-summary';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocalizer } from '@/hooks/use-localizer';

import { AutonomySheet } from './autonomy-sheet';

/** Its size is fixed, so its text grows no more than a title does. */
function Gauge({ autonomy: { hours, targetHours } }: { autonomy: Autonomy }): ReactNode {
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

function SupplyHours({ supply, autonomy }: { supply: GaugeSupply; autonomy: Autonomy }): ReactNode {
  const { t, format } = useLocalizer();
  const { hours } = autonomy[supply];
  const isLimiting = autonomy.limitingSupply === supply;
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row items-center gap-1.5">
        <Icon icon={CATEGORY_ICONS[supply]} tone="muted" size={16} />
        <Text variant="secondary" className="flex-1">
          {t(`categories.${supply}`)}
        </Text>
        <Text
          variant="secondary"
          tone={isLimiting ? 'warning' : 'default'}
          weight="semibold"
          className="tabular-nums">
          {format.hours(hours)}
        </Text>
      </View>
      <ProgressBar
        fraction={hours / autonomy.targetHours}
        tone={isLimiting ? 'warning' : 'primary'}
      />
      {isLimiting && (
        <Text variant="caption" tone="warning">
          {t('home.runsOutFirst')}
        </Text>
      )}
    </View>
  );
}

export function AutonomyCard({ homeKit }: { homeKit: KitSummary }): ReactNode {
  const { t } = useLocalizer();
  const isLargeText = useIsLargeText();
  const [isExplaining, setIsExplaining] = useState(false);
  const autonomy = summarizeAutonomy(homeKit);
  return (
    <Card className="pt-1">
      <View className="flex-row items-center">
        <Text role="heading" weight="semibold" className="flex-1 py-2">
          {t('home.gaugeTitle')}
        </Text>
        <IconButton
          icon={CircleQuestionMark}
          tone="muted"
          accessibilityLabel={t('autonomy.title')}
          onPress={() => setIsExplaining(true)}
          className="-mr-3"
        />
      </View>
      <Gauge autonomy={autonomy} />
      <View className={isLargeText ? 'gap-3 pt-3' : 'flex-row gap-5 pt-3'}>
        {GAUGE_SUPPLIES.map((supply) => (
          <View key={supply} className={isLargeText ? undefined : 'flex-1'}>
            <SupplyHours supply={supply} autonomy={autonomy} />
          </View>
        ))}
      </View>
      {isExplaining && (
        <AutonomySheet
          homeKit={homeKit}
          autonomy={autonomy}
          onClose={() => setIsExplaining(false)}
        />
      )}
    </Card>
  );
}
