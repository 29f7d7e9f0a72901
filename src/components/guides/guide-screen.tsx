import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmergencyCallButton } from '@/components/emergency/emergency-call-button';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { Screen } from '@/components/layout/screen';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocalizer } from '@/hooks/use-localizer';

import { PointList, StepList, WarningList } from './guide-sections';
import { RelatedItems } from './related-items';
import { useGuides, type Guide } from './use-guides';

function GuideBody({ guide }: { guide: Guide }): ReactNode {
  const sections = guide.sections.map((section) => (
    <PointList key={section.heading} {...section} />
  ));
  const warningsAndItems = (
    <>
      <WarningList warnings={guide.warnings} />
      <RelatedItems templateKeys={guide.relatedKeys} />
    </>
  );
  if (guide.steps.length === 0) {
    return (
      <>
        {sections}
        {warningsAndItems}
      </>
    );
  }
  return (
    <>
      <StepList steps={guide.steps} />
      {warningsAndItems}
      {sections}
    </>
  );
}

export function GuideScreen(): ReactNode {
  const { t } = useLocalizer();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { hazardGuides, generalGuides } = useGuides();
  // At large text sizes the title moves into the header, so that the first step stays in view.
  const isTitleInHeader = useIsLargeText();
  const guide = [...hazardGuides, ...generalGuides].find((candidate) => candidate.id === id);
  if (!guide) return <NotFoundScreen />;

  return (
    <Screen
      title={isTitleInHeader ? guide.title : undefined}
      footer={<EmergencyCallButton variant="destructiveOutline" />}>
      {!isTitleInHeader && (
        <View className="mb-1 flex-row items-center gap-3">
          <IconTile icon={guide.icon} tone={guide.tone} isLarge />
          <Text role="heading" variant="title" className="flex-1">
            {guide.title}
          </Text>
        </View>
      )}
      <View className="gap-6">
        <GuideBody guide={guide} />
        <Text variant="secondary">{t('guides.localInstructions')}</Text>
      </View>
    </Screen>
  );
}
