import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { findStock } from '@/domain/kit-summary';
import { findKit, type Overview } from '@/domain/overview';
import { useOverview } from '@/hooks/use-stores';

import { ItemEditor } from './item-editor';
import type { ItemSubject } from './item-subject';

/** `id` is "new" with either `parentItemId` or `kitType`. */
type ItemRouteParams = { id: string; parentItemId?: string; kitType?: string };

function findSubject(
  overview: Overview,
  { id, parentItemId, kitType }: ItemRouteParams
): ItemSubject | null {
  if (id !== 'new') return findStock(overview.kits, id);
  if (parentItemId !== undefined) {
    const parent = findStock(overview.kits, parentItemId);
    return parent?.entry.target ? { ...parent, item: null } : null;
  }
  const summary = findKit(overview, kitType ?? '');
  return summary ? { kit: summary.kit, item: null, entry: null } : null;
}

function ItemRoute({ params }: { params: ItemRouteParams }): ReactNode {
  const overview = useOverview();
  // Read once, so that the editor stays on screen while it closes after a deletion.
  const [subject] = useState(() => findSubject(overview, params));
  return subject ? <ItemEditor subject={subject} /> : <NotFoundScreen />;
}

export function ItemScreen(): ReactNode {
  const params = useLocalSearchParams<ItemRouteParams>();
  return <ItemRoute key={params.id} params={params} />;
}
