import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { useLocalizer } from '@/hooks/use-localizer';
import { useStores } from '@/hooks/use-stores';

import { PurchaseStatus } from './purchase-status';
import { useStorePrice } from './use-store-price';

/** Buy works without a loaded price, since the store's own sheet shows it before any charge. */
export function PurchaseActions(): ReactNode {
  const { t } = useLocalizer();
  const { operation, notice, buy, restore, dismissNotice } = useStore(useStores().purchaseStore);
  const { price, retryPrice } = useStorePrice();

  // A failure from an earlier visit says nothing about the store now.
  useEffect(() => dismissNotice(), [dismissNotice]);

  function runOperation(start: () => Promise<void>): void {
    retryPrice();
    void start();
  }

  return (
    <View className="gap-2">
      <PurchaseStatus status={operation === null ? (notice ?? price.status) : 'loading'} />
      <Button
        label={
          price.status === 'ready'
            ? t('paywall.buyForPrice', { price: price.text })
            : t('paywall.buy')
        }
        isBusy={operation === 'buy'}
        isDisabled={operation === 'restore'}
        onPress={() => runOperation(buy)}
      />
      <Button
        variant="link"
        label={t('paywall.restore')}
        isBusy={operation === 'restore'}
        isDisabled={operation === 'buy'}
        onPress={() => runOperation(restore)}
      />
    </View>
  );
}
