import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { useLocalizer } from '@/hooks/use-localizer';
import type { PurchaseNotice } from '@/stores/purchase-store';

type PurchaseStatusProps = { status: PurchaseNotice | 'loading' | 'offline' | 'ready' };

/** The one status line above the Paywall's buttons. */
export function PurchaseStatus({ status }: PurchaseStatusProps): ReactNode {
  const { t } = useLocalizer();
  switch (status) {
    case 'ready':
      return null;
    case 'loading':
      return (
        <View className="flex-row items-center justify-center gap-2 py-1">
          <ActivityIndicator aria-hidden colorClassName="accent-primary" />
          <Text variant="secondary" className="shrink">
            {t('paywall.waiting')}
          </Text>
        </View>
      );
    case 'offline':
      return <Banner isAlert tone="muted" icon={WifiOff} message={t('paywall.offline')} />;
    case 'unavailable':
    case 'saveFailed':
      return <Banner isAlert tone="warning" icon={CircleAlert} message={t(`paywall.${status}`)} />;
    case 'pending':
    case 'notFound':
      return (
        <Banner
          isAlert
          tone={status === 'pending' ? 'primary' : 'muted'}
          icon={status === 'pending' ? Clock : Info}
          title={t(`paywall.${status}`)}
          message={t(`paywall.${status}Description`)}
        />
      );
  }
}
