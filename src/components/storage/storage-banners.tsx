import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { useLocalizer } from '@/hooks/use-localizer';
import { useStores } from '@/hooks/use-stores';
import type { StorageNotice } from '@/services/storage/document-storage';
import type { StorageState } from '@/stores/storage-store';

// The height is capped so that large text cannot push the screen's own content out of view.
const SCROLL_VIEW_STYLE = { flexGrow: 0, flexShrink: 0, maxHeight: '35%' } as const;

type StorageProblem = StorageNotice | 'eraseFailed' | 'saveFailed';

// A notice comes first because it can be dismissed, which then reveals a failure.
function selectProblem(state: StorageState): StorageProblem | null {
  if (state.notice) return state.notice;
  if (state.hasEraseFailed) return 'eraseFailed';
  return state.hasSaveFailed ? 'saveFailed' : null;
}

/** Shows one problem at a time, above every screen. */
export function StorageBanners(): ReactNode {
  const { t } = useLocalizer();
  const { storageStore } = useStores();
  const problem = useStore(storageStore, selectProblem);
  if (problem === null) return null;

  const { flush, dismissNotice } = storageStore.getState();
  const canRetry = problem === 'saveFailed' || problem === 'eraseFailed';
  const action = canRetry
    ? { label: t('common.retry'), onPress: () => void flush() }
    : { label: t('common.close'), onPress: dismissNotice };

  return (
    <ScrollView className="mx-4 mt-1 mb-2" style={SCROLL_VIEW_STYLE}>
      <Banner
        isAlert
        tone={problem === 'backupUsed' ? 'warning' : 'destructive'}
        icon={TriangleAlert}
        message={t(`storage.${problem}`)}
        action={action}
      />
    </ScrollView>
  );
}
