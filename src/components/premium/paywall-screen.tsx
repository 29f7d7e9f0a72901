import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocalizer } from '@/hooks/use-localizer';
import { useIsPremium } from '@/hooks/use-stores';
import { goBack } from '@/lib/navigation';

import { PremiumFeatures } from './premium-features';
import { PurchaseActions } from './purchase-actions';

export function PaywallScreen(): ReactNode {
  const { t } = useLocalizer();
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  // At large text sizes a fixed footer would leave no room for the features.
  const isLargeText = useIsLargeText();

  useAnnouncement(isPremium ? t('premiumSettings.active') : null);
  useEffect(() => {
    if (isPremium && isFocused) goBack();
  }, [isPremium, isFocused]);

  return (
    <Screen kind="modal" title={t('paywall.title')} footer={!isLargeText && <PurchaseActions />}>
      <Text tone="muted" className="pb-1">
        {t('paywall.subtitle')}
      </Text>
      <PremiumFeatures />
      {isLargeText && <PurchaseActions />}
    </Screen>
  );
}
