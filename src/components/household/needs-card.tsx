import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { GAUGE_SUPPLIES } from '@/domain/autonomy';
import { getCoverage } from '@/domain/coverage';
import { calculateTarget } from '@/domain/targets';
import { useLocalizer } from '@/hooks/use-localizer';
import { useOverview } from '@/hooks/use-stores';

/** The home kit's water and food targets, live as the household changes. */
export function NeedsCard(): ReactNode {
  const { t, format } = useLocalizer();
  const coverage = getCoverage(useOverview().data, 'home');
  return (
    <View accessible aria-live="polite" className="gap-1.5 rounded-xl bg-primary-subtle p-4">
      <Text variant="secondary">{t('household.needs', { count: coverage.days })}</Text>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        {GAUGE_SUPPLIES.map((supply) => (
          <View key={supply} className="max-w-full min-w-2/5 grow">
            <Text variant="heading" className="tabular-nums">
              {format.target(calculateTarget(supply, coverage))}
            </Text>
            <Text variant="secondary">{t(`categories.${supply}`)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
