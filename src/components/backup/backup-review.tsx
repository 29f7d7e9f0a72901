import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';
import type { BackupContents } from '@/domain/backup';
import { toCalendarDate } from '@/domain/calendar-date';
import { isOnboarded } from '@/domain/initial-data';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppState } from '@/hooks/use-stores';

import { BackupContentsSection } from './backup-contents-section';
import { PremiumDataNote } from './premium-data-note';

type BackupReviewProps = {
  createdAt: Date;
  contents: BackupContents;
  onImport: () => void;
  onPickAnother: () => void;
};

export function BackupReview({
  createdAt,
  contents,
  onImport,
  onPickAnother,
}: BackupReviewProps): ReactNode {
  const { t, format } = useLocalizer();
  const hasData = useAppState(({ overview }) => isOnboarded(overview.data));
  const [isConfirming, setIsConfirming] = useState(false);
  const title = t('backup.createdOn', { date: format.date(toCalendarDate(createdAt)) });
  useAnnouncement(title);

  return (
    <>
      <Text role="heading" variant="guide" weight="semibold">
        {title}
      </Text>
      <BackupContentsSection contents={contents} />
      <PremiumDataNote contents={contents} />
      <View className="mt-auto gap-2 pt-3">
        <Button
          label={t('backup.loadAction')}
          onPress={hasData ? () => setIsConfirming(true) : onImport}
        />
        <Button variant="outline" label={t('backup.chooseAnother')} onPress={onPickAnother} />
      </View>
      {isConfirming && (
        <ConfirmSheet
          title={t('backup.replaceTitle')}
          message={t('backup.replaceMessage')}
          confirmLabel={t('backup.replaceConfirm')}
          onConfirm={onImport}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
