import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { PremiumGate } from '@/components/layout/premium-gate';
import { PLAN_ENTRY_KINDS } from '@/domain/enums';
import { useLastDefined } from '@/hooks/use-last-defined';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppState } from '@/hooks/use-stores';

import { PlanEntryForm } from './plan-entry-form';

/** `id` is an entry's id, or "new" together with a `kind`. */
export function PlanEntryScreen(): ReactNode {
  const { t } = useLocalizer();
  const { id, kind: kindParameter } = useLocalSearchParams<{ id: string; kind?: string }>();
  const entry = useLastDefined(
    useAppState((state) => state.overview.data.planEntries.find((candidate) => candidate.id === id))
  );
  const kind =
    id === 'new' ? PLAN_ENTRY_KINDS.find((candidate) => candidate === kindParameter) : entry?.kind;

  return (
    <PremiumGate title={t('tabs.plan')} description={t('plan.locked')}>
      {kind ? <PlanEntryForm kind={kind} entry={entry ?? undefined} /> : <NotFoundScreen />}
    </PremiumGate>
  );
}
