import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { Section } from '@/components/ui/section';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLocalizer } from '@/hooks/use-localizer';

import { GuideRow } from './guide-row';
import { searchGuides } from './guide-search';
import { HazardGrid } from './hazard-grid';
import { useGuides } from './use-guides';

function SearchResults({ query, onClear }: { query: string; onClear: () => void }): ReactNode {
  const { t } = useLocalizer();
  const { hazardGuides, generalGuides } = useGuides();
  const matches = searchGuides([...hazardGuides, ...generalGuides], query);
  const title =
    matches.length === 0
      ? t('guides.noResultsTitle')
      : t('guides.resultCount', { count: matches.length });
  useAnnouncement(title);

  if (matches.length === 0) {
    return (
      <EmptyState icon={SearchX} tone="muted" title={title} message={t('guides.noResultsMessage')}>
        <Button variant="outline" label={t('common.clearSearch')} onPress={onClear} />
      </EmptyState>
    );
  }
  return (
    <Section title={title}>
      <ListCard>
        {matches.map(({ guide, excerpt }) => (
          <GuideRow key={guide.id} guide={guide} description={excerpt} />
        ))}
      </ListCard>
    </Section>
  );
}

function AllGuides(): ReactNode {
  const { t } = useLocalizer();
  const { generalGuides } = useGuides();
  return (
    <>
      <Section title={t('guides.hazards')}>
        <HazardGrid />
      </Section>
      <Section title={t('guides.general')}>
        <ListCard>
          {generalGuides.map((guide) => (
            <GuideRow key={guide.id} guide={guide} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

function GuideListScreen({ kind }: { kind: 'tab' | 'stack' }): ReactNode {
  const { t } = useLocalizer();
  const [query, setQuery] = useState('');
  return (
    <Screen kind={kind} title={t('tabs.guides')}>
      <SearchField label={t('guides.search')} value={query} onChangeText={setQuery} />
      {query.trim() === '' ? (
        <AllGuides />
      ) : (
        <SearchResults query={query} onClear={() => setQuery('')} />
      )}
    </Screen>
  );
}

export function GuidesTabScreen(): ReactNode {
  return <GuideListScreen kind="tab" />;
}

/** The same list outside the tabs, for when there is no stored data. */
export function GuideLibraryScreen(): ReactNode {
  return <GuideListScreen kind="stack" />;
}
