import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GuideRow } from '@/components/guides/guide-row';
import { HazardGrid } from '@/components/guides/hazard-grid';
import { useGuides } from '@/components/guides/use-guides';
import { Screen } from '@/components/layout/screen';
import { ScreenSectionList } from '@/components/layout/screen-section-list';
import { PlanEntryRow } from '@/components/plan/plan-entry-row';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section, SectionHint } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { isOnboarded } from '@/domain/initial-data';
import { useLocalizer } from '@/hooks/use-localizer';
import { useOverview } from '@/hooks/use-stores';

import { EmergencyCallButton } from './emergency-call-button';
import { listEmergencySections, type EmergencyRecord } from './emergency-sections';

const FEATURED_GUIDE_IDS = ['information', 'sheltering', 'evacuating'];

function renderRecord(record: EmergencyRecord): ReactNode {
  if (record.type === 'plan') return <PlanEntryRow key={record.key} entry={record.entry} />;
  if (record.type === 'location') {
    const { icon, title, description } = record;
    return <ListRow isTitleStrong icon={icon} title={title} description={description} />;
  }
  return (
    <ListRow isTitleStrong icon={HeartPulse} title={record.title}>
      <Text>{record.description}</Text>
    </ListRow>
  );
}

function MoreGuides(): ReactNode {
  const { t } = useLocalizer();
  const { generalGuides } = useGuides();
  return (
    <Section title={t('emergency.moreGuides')}>
      <ListCard>
        {generalGuides
          .filter(({ id }) => FEATURED_GUIDE_IDS.includes(id))
          .map((guide) => (
            <GuideRow key={guide.id} guide={guide} />
          ))}
        <ListRow
          icon={BookOpen}
          title={t('emergency.allGuides')}
          onPress={() => router.navigate('/guide-library')}
        />
      </ListCard>
    </Section>
  );
}

/** Read-only, and complete without stored data: error screens and onboarding open it too. */
export function EmergencyScreen(): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const overview = useOverview();
  const sections = listEmergencySections(overview, localizer);
  const hasLocations = sections.some(({ records }) => records[0]?.type === 'location');

  const header = (
    <View className="gap-2">
      <EmergencyCallButton variant="destructive" />
      <Section title={t('emergency.hazards')}>
        <HazardGrid />
      </Section>
    </View>
  );
  const footer = (
    <View className="gap-3 pt-3">
      <MoreGuides />
      {isOnboarded(overview.data) && !hasLocations && (
        <Section title={t('emergency.locations')}>
          <SectionHint text={t('emergency.noLocations')} />
        </Section>
      )}
    </View>
  );
  return (
    <Screen kind="modal" title={t('common.emergency')} isScrollable={false}>
      <ScreenSectionList
        sections={sections}
        renderRecord={renderRecord}
        header={header}
        footer={footer}
      />
    </Screen>
  );
}
