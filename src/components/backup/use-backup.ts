import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/use-stores';
import type { BackupState } from '@/stores/backup-store';

/** The backup state for one screen. Leaving the screen cancels whatever is running. */
export function useBackup(): BackupState {
  const { backupStore } = useStores();
  useEffect(() => () => void backupStore.getState().reset(), [backupStore]);
  return useStore(backupStore);
}
