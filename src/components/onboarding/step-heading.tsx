import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useLocalizer } from '@/hooks/use-localizer';

const STEP_COUNT = 2;

type StepHeadingProps = { step: number; title: string; message: string; children?: ReactNode };

/** An onboarding step's progress and title. `children` goes between the two. */
export function StepHeading({ step, title, message, children }: StepHeadingProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <View className="gap-3 pb-1">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <ProgressBar fraction={step / STEP_COUNT} />
        </View>
        <Text variant="secondary" className="shrink">
          {t('onboarding.step', { step, total: STEP_COUNT })}
        </Text>
      </View>
      {children}
      <View className="gap-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="muted">{message}</Text>
      </View>
    </View>
  );
}
