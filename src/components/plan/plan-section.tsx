import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/card';
import { Section, SectionHint } from '@/components/ui/section';
import type { PlanEntryKind } from '@/domain/enums';
import { RECORD_LIMITS } from '@/domain/limits';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppState } from '@/hooks/use-stores';

import { AddButton } from './add-button';
import { PlanEntryRow } from './plan-entry-row';

export function PlanSection({ kind }: { kind: PlanEntryKind }): ReactNode {
  const { t } = useLocalizer();
  const planEntries = useAppState((state) => state.overview.data.planEntries);
  const reportExceededLimit = useAppState((state) => state.reportExceededLimit);
  const entries = planEntries.filter((entry) => entry.kind === kind);

  // The limit is checked first, so that nobody fills in a form that cannot be saved.
  function openNewEntry(): void {
    if (planEntries.length >= RECORD_LIMITS.planEntries) reportExceededLimit('planEntries');
    else router.navigate({ pathname: '/plan-entry/[id]', params: { id: 'new', kind } });
  }

  return (
    <Section
      title={t(`plan.sections.${kind}`)}
      action={<AddButton accessibilityLabel={t(`plan.add.${kind}`)} onPress={openNewEntry} />}>
      {entries.length === 0 ? (
        <SectionHint text={t(`plan.explanations.${kind}`)} />
      ) : (
        <ListCard>
          {entries.map((entry) => (
            <PlanEntryRow
              key={entry.id}
              entry={entry}
              onPress={() => router.navigate(`/plan-entry/${entry.id}`)}
            />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
