import ListFilter from 'lucide-react-native/icons/list-filter';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Chip } from '@/components/ui/chip';
import { Ring } from '@/components/ui/ring';
import { Text } from '@/components/ui/text';
import { getCarryFirstAdvice, type CarryFirstAdvice } from '@/domain/carry-first';
import type { KitSummary } from '@/domain/kit-summary';
import { useLocalizer } from '@/hooks/use-localizer';
import { describeCoverage } from '@/i18n/household-labels';
import { describeReadyCount } from '@/i18n/kit-labels';
import { describeCarryFirst } from '@/i18n/target-labels';

function CarryFirstBanner({ advice }: { advice: CarryFirstAdvice }): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  return (
    <Banner
      tone="warning"
      icon={Weight}
      title={t('carryFirst.weight', { weight: format.kilograms(advice.targetWaterGrams) })}
      message={t('carryFirst.neverDelay')}>
      <Text variant="secondary" tone="default" weight="semibold" className="pt-2">
        {t('carryFirst.title')}
      </Text>
      {describeCarryFirst(advice, localizer).map((sentence) => (
        <Text key={sentence} variant="secondary" tone="default">
          {sentence}
        </Text>
      ))}
    </Banner>
  );
}

type KitHeaderProps = {
  summary: KitSummary;
  isFiltered: boolean;
  onToggleFilter: () => void;
  onExplain: () => void;
};

export function KitHeader({
  summary,
  isFiltered,
  onToggleFilter,
  onExplain,
}: KitHeaderProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const advice = getCarryFirstAdvice(summary);
  return (
    <View className="gap-3 pb-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-3">
        <Pressable
          role="button"
          accessibilityHint={t('kits.why')}
          onPress={onExplain}
          className="min-w-48 flex-1 flex-row items-center gap-3 active:opacity-60">
          <Ring percent={summary.percent} size="small" />
          <View className="shrink">
            <Text weight="semibold" className="tabular-nums">
              {describeReadyCount(summary, localizer)}
            </Text>
            <Text variant="secondary">{describeCoverage(summary.coverage, localizer)}</Text>
          </View>
        </Pressable>
        <Chip
          role="switch"
          icon={ListFilter}
          label={t('kits.missingOnly')}
          isSelected={isFiltered}
          onPress={onToggleFilter}
        />
      </View>
      {advice && <CarryFirstBanner advice={advice} />}
    </View>
  );
}
