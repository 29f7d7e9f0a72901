import LockOpen from 'lucide-react-native/icons/lock-open';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { summarizeBackup } from '@/domain/backup';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppState } from '@/hooks/use-stores';
import type { BackupStep } from '@/stores/backup-store';

import { BackupContentsSection } from './backup-contents-section';
import { BackupProgress } from './backup-progress';
import { useBackup } from './use-backup';
import { useFailureMessage } from './use-failure-message';

// The share sheet does not report a cancellation, so no outcome claims that the file was saved.
function SaveOutcome({ step }: { step: BackupStep }): ReactNode {
  const { t } = useLocalizer();
  const failureMessage = useFailureMessage(step);
  if (failureMessage) return <Banner isAlert tone="destructive" message={failureMessage} />;
  if (step.name !== 'shared') return null;
  return step.missingPhotoCount > 0 ? (
    <Banner isAlert tone="warning" message={t('backup.missingPhotos')} />
  ) : (
    <Banner isAlert tone="primary" message={t('backup.shared')} />
  );
}

export function SaveBackupScreen(): ReactNode {
  const { t } = useLocalizer();
  const { step, progress, saveBackup } = useBackup();
  // The file also holds the premium data that the overview hides.
  const storedData = useAppState((state) => state.storedData);

  const controls =
    progress === null ? (
      <>
        <SaveOutcome step={step} />
        <Button icon={Share2} label={t('backup.saveAction')} onPress={() => void saveBackup()} />
      </>
    ) : (
      <BackupProgress label={t('backup.writing')} fraction={progress} />
    );

  return (
    <Screen title={t('backup.saveTitle')}>
      <Text tone="muted">{t('backup.saveIntroduction')}</Text>
      <Banner
        tone="warning"
        icon={LockOpen}
        title={t('backup.privacyTitle')}
        message={t('backup.privacyMessage')}
      />
      <BackupContentsSection contents={summarizeBackup(storedData)} />
      <View className="mt-auto gap-2 pt-3">{controls}</View>
    </Screen>
  );
}
