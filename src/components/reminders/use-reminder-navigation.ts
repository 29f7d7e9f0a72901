import { router } from 'expo-router';
import { useEffect } from 'react';

import { findStock } from '@/domain/kit-summary';
import { getReminderItemId } from '@/domain/reminder-schedule';
import { useServices, useStores } from '@/hooks/use-stores';

/** Opens the screen of a tapped reminder. Call it where the data and the router are ready. */
export function useReminderNavigation(): void {
  const { notifications } = useServices();
  const { appStore } = useStores();

  useEffect(
    () =>
      notifications.subscribeToTaps((reminderId) => {
        const itemId = getReminderItemId(reminderId);
        if (itemId === null) router.navigate('/kit-check');
        // `navigate` would reuse an open editor and discard its unsaved edits.
        else if (findStock(appStore.getState().overview.kits, itemId))
          router.push(`/item/${itemId}`);
      }),
    [notifications, appStore]
  );
}
