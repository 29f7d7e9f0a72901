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

type GuideBodyProps = { guide: Guide; callButton: ReactNode };

function GuideBody({ guide, callButton }: GuideBodyProps): ReactNode {
  const sections = guide.sections.map((section) => (
    <PointList key={section.heading} {...section} />
  ));
  const warningsAndItems = (
    <>
      {callButton}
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
  // Large text needs the height: the title moves into the header, and the call button scrolls.
  const isLargeText = useIsLargeText();
  const guide = [...hazardGuides, ...generalGuides].find((candidate) => candidate.id === id);
  if (!guide) return <NotFoundScreen />;

  const callButton = <EmergencyCallButton variant="destructiveOutline" />;
  return (
    <Screen title={isLargeText ? guide.title : undefined} footer={!isLargeText && callButton}>
      {!isLargeText && (
        <View className="mb-1 flex-row items-center gap-3">
          <IconTile icon={guide.icon} tone={guide.tone} isLarge />
          <Text role="heading" variant="title" className="flex-1">
            {guide.title}
          </Text>
        </View>
      )}
      <View className="gap-6">
        <GuideBody guide={guide} callButton={isLargeText && callButton} />
        <Text variant="secondary">{t('guides.localInstructions')}</Text>
      </View>
    </Screen>
  );
}
