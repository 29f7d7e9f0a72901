import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { Stores } from '@/stores/create-stores';

// Catches midnight and time-zone changes while the app stays open.
const CLOCK_CHECK_INTERVAL_MS = 30_000;

/** Loads the data, starts the stores that depend on it, and follows foreground changes. */
export function useAppLifecycle(stores: Stores): void {
  const { appStore, storageStore, purchaseStore, reminderStore, photoStore } = stores;
  const isLoaded = useStore(storageStore, (state) => state.status === 'ready');

  useEffect(() => {
    void storageStore.getState().load();
  }, [storageStore]);

  useEffect(() => {
    if (!isLoaded) return undefined;
    void purchaseStore.getState().start();
    void reminderStore.getState().start();
    void photoStore.getState().start();

    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        appStore.getState().refreshToday();
        void reminderStore.getState().refresh();
        void purchaseStore.getState().refresh();
      } else {
        void storageStore.getState().flush();
      }
    });
    const interval = setInterval(appStore.getState().refreshToday, CLOCK_CHECK_INTERVAL_MS);
    return () => {
      subscription.remove();
      clearInterval(interval);
    };
  }, [isLoaded, appStore, storageStore, purchaseStore, reminderStore, photoStore]);
}
