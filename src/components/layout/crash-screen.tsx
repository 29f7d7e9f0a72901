import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useLocalizer } from '@/hooks/use-localizer';
import { useStores } from '@/hooks/use-stores';

import { CrisisLinks } from './crisis-links';
import { Screen } from './screen';

/** Replaces one screen that threw. The stores and the navigator live above it, so no data is lost. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocalizer();
  const { diagnosticsStore } = useStores();
  useEffect(() => {
    diagnosticsStore.getState().record('screen.renderFailed');
  }, [diagnosticsStore]);
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}>
        <Button label={t('common.retry')} onPress={() => void retry()} />
        <CrisisLinks />
      </EmptyState>
    </Screen>
  );
}
