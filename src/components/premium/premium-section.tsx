import BadgeCheck from 'lucide-react-native/icons/badge-check';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useLocalizer } from '@/hooks/use-localizer';
import { useIsPremium, useStores } from '@/hooks/use-stores';
import { openPaywall } from '@/lib/navigation';

export function PremiumSection(): ReactNode {
  const { t } = useLocalizer();
  const isPremium = useIsPremium();
  const isPending = useStore(useStores().purchaseStore, (state) => state.notice === 'pending');
  return (
    <Section title={t('common.premium')}>
      <ListCard>
        {isPremium ? (
          <ListRow icon={BadgeCheck} title={t('premiumSettings.active')} isTitleStrong />
        ) : (
          <ListRow
            icon={LockOpen}
            title={t('locked.unlock')}
            description={t(isPending ? 'paywall.pending' : 'paywall.subtitle')}
            isTitleStrong
            onPress={openPaywall}
          />
        )}
      </ListCard>
    </Section>
  );
}
