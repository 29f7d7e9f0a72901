import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileDown from 'lucide-react-native/icons/file-down';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLocalizer } from '@/hooks/use-localizer';

import { BackupProgress } from './backup-progress';
import { BackupReview } from './backup-review';
import { PremiumDataNote } from './premium-data-note';
import { useBackup } from './use-backup';
import { useFailureMessage } from './use-failure-message';

function LoadBackupStep(): ReactNode {
  const { t } = useLocalizer();
  const { step, progress, pickBackup, importBackup } = useBackup();
  const failureMessage = useFailureMessage(step);
  const pickFile = (): void => void pickBackup();
  useAnnouncement(step.name === 'loaded' ? t('backup.loaded') : failureMessage);

  if (progress !== null) {
    const label = t(step.name === 'importing' ? 'backup.importing' : 'backup.checking');
    return (
      <View className="gap-6 py-10">
        <IconTile icon={FileDown} isLarge className="self-center" />
        <BackupProgress label={label} fraction={progress} />
      </View>
    );
  }
  if (step.name === 'review') {
    return (
      <BackupReview
        createdAt={step.archive.createdAt}
        contents={step.contents}
        onImport={() => void importBackup()}
        onPickAnother={pickFile}
      />
    );
  }
  if (step.name === 'loaded') {
    return (
      <EmptyState icon={CircleCheck} title={t('backup.loaded')}>
        <PremiumDataNote contents={step.contents} />
        <Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    );
  }
  if (failureMessage) {
    return (
      <EmptyState
        icon={FileX}
        tone="warning"
        title={t('backup.notLoaded')}
        message={failureMessage}>
        <Button label={t('backup.choose')} onPress={pickFile} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={FileDown} title={t('backup.chooseTitle')} message={t('backup.chooseMessage')}>
      <Button label={t('backup.choose')} onPress={pickFile} />
    </EmptyState>
  );
}

export function LoadBackupScreen(): ReactNode {
  const { t } = useLocalizer();
  return (
    <Screen title={t('backup.loadTitle')}>
      <LoadBackupStep />
    </Screen>
  );
}
