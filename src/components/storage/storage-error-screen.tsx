import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { CrisisLinks } from '@/components/layout/crisis-links';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useLocalizer } from '@/hooks/use-localizer';
import { useStores } from '@/hooks/use-stores';

export function StorageErrorScreen(): ReactNode {
  const { t } = useLocalizer();
  const { storageStore } = useStores();
  const isNewerVersion = useStore(storageStore, ({ status }) => status === 'newerVersion');
  const [isRetrying, setIsRetrying] = useState(false);
  const cause = isNewerVersion ? 'newerVersion' : 'readFailed';

  async function retryLoad(): Promise<void> {
    setIsRetrying(true);
    await storageStore.getState().load();
    setIsRetrying(false);
  }

  return (
    <Screen kind="root">
      <View className="grow justify-center">
        <EmptyState
          icon={isNewerVersion ? CircleArrowUp : TriangleAlert}
          tone="warning"
          title={t(`storage.${cause}Title`)}
          message={t(`storage.${cause}Message`)}>
          {!isNewerVersion && (
            <Button
              label={t('common.retry')}
              isBusy={isRetrying}
              onPress={() => void retryLoad()}
            />
          )}
          <CrisisLinks />
        </EmptyState>
      </View>
    </Screen>
  );
}
