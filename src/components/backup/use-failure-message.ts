import { useLocalizer } from '@/hooks/use-localizer';
import { MAX_ARCHIVE_MEGABYTES, MAX_ENTRY_MEGABYTES } from '@/services/backup/backup-format';
import type { BackupStep } from '@/stores/backup-store';

/** Returns null unless `step` is a failure. */
export function useFailureMessage(step: BackupStep): string | null {
  const { t } = useLocalizer();
  if (step.name !== 'failed') return null;
  return t(`backup.failures.${step.failure}`, {
    archiveLimit: MAX_ARCHIVE_MEGABYTES,
    photoLimit: MAX_ENTRY_MEGABYTES,
  });
}
