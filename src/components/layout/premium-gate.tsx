import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useLocalizer } from '@/hooks/use-localizer';
import { useIsPremium } from '@/hooks/use-stores';
import { openPaywall } from '@/lib/navigation';

import { Screen } from './screen';

type LockedScreenProps = {
  title: string;
  /** What the locked screen is for. */
  description: string;
};

export function LockedScreen({ title, description }: LockedScreenProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <Screen title={title}>
      <EmptyState icon={Lock} title={t('common.premium')} message={description}>
        <Button label={t('locked.unlock')} onPress={openPaywall} />
      </EmptyState>
    </Screen>
  );
}

/** Renders a premium screen, or its locked state, however the route was reached. */
export function PremiumGate({
  children,
  ...text
}: LockedScreenProps & { children: ReactNode }): ReactNode {
  return useIsPremium() ? children : <LockedScreen {...text} />;
}
