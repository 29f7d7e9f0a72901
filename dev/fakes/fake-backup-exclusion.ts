import type { BackupExclusion } from '@/services/backup-exclusion/backup-exclusion';

export type FakeBackupExclusion = BackupExclusion & { excludedUris: string[] };

export function createFakeBackupExclusion(): FakeBackupExclusion {
  const excludedUris: string[] = [];
  return {
    excludedUris,
    excludeDirectory: async (uri) => {
      excludedUris.push(uri);
    },
  };
}
