import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { BackupExclusion } from './backup-exclusion';

export function createPhoneBackupExclusion(): BackupExclusion {
  return {
    excludeDirectory: async (uri) => {
      // On Android the manifest excludes the whole app, so the native module exists on iOS only.
      if (Platform.OS !== 'ios') return;
      await requireNativeModule<BackupExclusion>('BackupExclusion').excludeDirectory(uri);
    },
  };
}
