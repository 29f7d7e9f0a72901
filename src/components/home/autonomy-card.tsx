import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { CATEGORY_ICONS } from '@/constants/icons';
import {
  GAUGE_SUPPLIES,
  summarizeAutonomy,
  type Autonomy,
  type GaugeSupply,
} from '@/domain/autonomy';
import type { KitSummary } from '@/domain/kit-summary';
import { useLocalizer } from '@/hooks/use-localizer';
import { useLongestWordWidth } from '@/hooks/use-longest-word-width';

import { AutonomySheet } from './autonomy-sheet';
import { Gauge } from './gauge';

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

// In points: the screen's and the card's padding, the gap, and two icons with their own gaps.
const WIDTH_OUTSIDE_SUPPLY_TEXT = 142;

/** False when a supply's name and hours do not fit on one line of half the card. */
function useFitsTwoColumns(targetHours: number): boolean {
  const { t, format } = useLocalizer();
  const lines = GAUGE_SUPPLIES.map((supply) =>
    `${t(`categories.${supply}`)}${format.hours(targetHours)}`.replace(/\s/g, '')
  );
  const columnWidth = (useWindowDimensions().width - WIDTH_OUTSIDE_SUPPLY_TEXT) / 2;
  return useLongestWordWidth(lines, 'secondary') <= columnWidth;
}

export function AutonomyCard({ homeKit }: { homeKit: KitSummary }): ReactNode {
  const { t } = useLocalizer();
  const [isExplaining, setIsExplaining] = useState(false);
  const autonomy = summarizeAutonomy(homeKit);
  const hasTwoColumns = useFitsTwoColumns(autonomy.targetHours);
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
      <View className={hasTwoColumns ? 'flex-row gap-5 pt-3' : 'gap-3 pt-3'}>
        {GAUGE_SUPPLIES.map((supply) => (
          <View key={supply} className={hasTwoColumns ? 'flex-1' : undefined}>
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
