import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { ListCard } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useLocalizer } from '@/hooks/use-localizer';
import { useStores } from '@/hooks/use-stores';

type EraseStatus = 'idle' | 'confirming' | 'erasing' | 'failed';

export function DataSection(): ReactNode {
  const { t } = useLocalizer();
  const { storageStore } = useStores();
  const [eraseStatus, setEraseStatus] = useState<EraseStatus>('idle');

  // An erase removes the kits, and the route guard then shows onboarding.
  async function eraseData(): Promise<void> {
    setEraseStatus('erasing');
    const isErased = await storageStore.getState().eraseAll();
    setEraseStatus(isErased ? 'idle' : 'failed');
  }

  return (
    <Section title={t('storage.sectionTitle')}>
      {eraseStatus === 'failed' && (
        <Banner
          isAlert
          tone="destructive"
          icon={TriangleAlert}
          message={t('storage.eraseFailed')}
        />
      )}
      <ListCard>
        <ListRow
          icon={FileUp}
          title={t('backup.saveTitle')}
          onPress={() => router.navigate('/save-backup')}
        />
        <ListRow
          icon={FileDown}
          title={t('backup.loadTitle')}
          onPress={() => router.navigate('/load-backup')}
        />
        <ListRow
          icon={Trash2}
          iconTone="destructive"
          titleTone="destructive"
          title={t('storage.erase')}
          onPress={() => setEraseStatus('confirming')}
        />
      </ListCard>
      {(eraseStatus === 'confirming' || eraseStatus === 'erasing') && (
        <ConfirmSheet
          title={t('storage.eraseTitle')}
          message={t('storage.eraseMessage')}
          confirmLabel={t('storage.eraseConfirm')}
          isBusy={eraseStatus === 'erasing'}
          onConfirm={() => void eraseData()}
          onClose={() => setEraseStatus('idle')}
        />
      )}
    </Section>
  );
}
