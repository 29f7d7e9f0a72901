import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useLocalizer } from '@/hooks/use-localizer';

import { CrisisLinks } from './crisis-links';
import { Screen } from './screen';

/** For an unknown route, and for a link to a deleted or unknown record. */
export function NotFoundScreen(): ReactNode {
  const { t } = useLocalizer();
  return (
    <Screen>
      <EmptyState
        icon={SearchX}
        tone="muted"
        title={t('errors.notFoundTitle')}
        message={t('errors.notFoundMessage')}>
        <Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
        <CrisisLinks />
      </EmptyState>
    </Screen>
  );
}
