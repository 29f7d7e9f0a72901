import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLocalizer } from '@/hooks/use-localizer';

import type { GuideSection } from './guide-search';

export function StepList({ steps }: { steps: readonly string[] }): ReactNode {
  const { t, format } = useLocalizer();
  return (
    <View className="gap-3">
      <Text role="heading" variant="heading">
        {t('guides.steps')}
      </Text>
      {steps.map((step, index) => (
        <View key={step} accessible className="flex-row items-start gap-3">
          <View className="min-w-7 items-center rounded-full bg-primary-subtle px-1.5 py-1">
            <Text variant="secondary" tone="primary" weight="semibold" className="tabular-nums">
              {format.number(index + 1)}
            </Text>
          </View>
          <Text variant="guide" className="flex-1">
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function WarningList({ warnings }: { warnings: readonly string[] }): ReactNode {
  const { t } = useLocalizer();
  return (
    <View className="gap-3 rounded-xl bg-destructive-subtle p-4">
      <View className="flex-row items-center gap-2">
        <Icon icon={TriangleAlert} tone="destructive" />
        <Text
          role="heading"
          variant="guide"
          tone="destructive"
          weight="semibold"
          className="flex-1">
          {t('guides.warnings')}
        </Text>
      </View>
      {warnings.map((warning) => (
        <View key={warning} className="border-t border-destructive/20 pt-3">
          <Text variant="guide">{warning}</Text>
        </View>
      ))}
    </View>
  );
}

export function PointList({ heading, points }: GuideSection): ReactNode {
  return (
    <View className="gap-2.5">
      <Text role="heading" variant="heading">
        {heading}
      </Text>
      {points.map((point) => (
        <View key={point} className="flex-row gap-3">
          <Text aria-hidden variant="guide" tone="primary" weight="semibold">
            •
          </Text>
          <Text variant="guide" className="flex-1">
            {point}
          </Text>
        </View>
      ))}
    </View>
  );
}
