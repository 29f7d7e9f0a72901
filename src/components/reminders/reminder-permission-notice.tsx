import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppState, useServices, useStores } from '@/hooks/use-stores';

/** Shows what, in the system, can keep enabled reminders from arriving. */
export function ReminderPermissionNotice(): ReactNode {
  const { t } = useLocalizer();
  const { device } = useServices();
  const { permission, requestPermission } = useStore(useStores().reminderStore);
  const wasRequested = useAppState(
    (state) => state.overview.data.settings.notificationPermissionRequested
  );
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void device.openSystemSettings(),
  };

  if (permission === null) return null;
  if (permission.granted) {
    return Platform.OS === 'android' ? (
      <Banner
        tone="muted"
        icon={Info}
        message={t('reminders.androidPause')}
        action={settingsAction}
      />
    ) : null;
  }
  if (permission.canAskAgain && !wasRequested) {
    return (
      <ListCard>
        <ListRow
          icon={BellRing}
          title={t('reminders.allow')}
          description={t('reminders.allowDescription')}
          onPress={() => void requestPermission()}
        />
      </ListCard>
    );
  }
  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('reminders.denied')}
      message={t('reminders.deniedDescription')}
      action={
        // Until it has prompted, iOS has no notification switch in the app's system settings.
        permission.canAskAgain && Platform.OS === 'ios'
          ? { label: t('reminders.allow'), onPress: () => void requestPermission() }
          : settingsAction
      }
    />
  );
}
