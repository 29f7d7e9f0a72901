import ImageOff from 'lucide-react-native/icons/image-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/layout/screen';
import { Banner } from '@/components/ui/banner';
import { Button, IconButton } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import type { DocPhoto } from '@/domain/schema';
import { useLocalizer } from '@/hooks/use-localizer';
import { useServices, useStores } from '@/hooks/use-stores';
import { getPhotoTitle } from '@/i18n/plan-labels';
import { goBack } from '@/lib/navigation';

import { PhotoTitleSheet } from './photo-title-sheet';
import { ZoomableImage } from './zoomable-image';

type ViewerMode = 'viewing' | 'renaming' | 'confirmingDelete' | 'deleting' | 'deleteFailed';

export function PhotoViewer({ photo }: { photo: DocPhoto }): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { photoStore } = useStores();
  const { privateDirectory } = useServices().files;
  const [mode, setMode] = useState<ViewerMode>('viewing');
  const [isMissing, setIsMissing] = useState(false);
  const title = getPhotoTitle(photo, localizer);
  const askToDelete = (): void => setMode('confirmingDelete');
  const closeSheet = (): void => setMode('viewing');

  async function deletePhoto(): Promise<void> {
    setMode('deleting');
    const isDeleted = await photoStore.getState().deletePhoto(photo.id);
    setMode(isDeleted ? 'viewing' : 'deleteFailed');
    if (isDeleted) goBack();
  }

  const headerAction = (
    <>
      <IconButton
        icon={Pencil}
        accessibilityLabel={t('photos.rename')}
        onPress={() => setMode('renaming')}
      />
      <IconButton
        icon={Trash2}
        tone="destructive"
        accessibilityLabel={t('common.delete')}
        onPress={askToDelete}
      />
    </>
  );

  return (
    <Screen title={title} headerAction={headerAction} isScrollable={isMissing}>
      {mode === 'deleteFailed' && (
        <Banner
          isAlert
          tone="warning"
          icon={TriangleAlert}
          message={t('photos.deleteFailed')}
          className={isMissing ? undefined : 'mx-4 mb-3'}
        />
      )}
      {isMissing ? (
        <EmptyState
          icon={ImageOff}
          tone="warning"
          title={t('photos.missingTitle')}
          message={t('photos.missingMessage')}>
          <Button
            variant="destructiveOutline"
            icon={Trash2}
            label={t('common.delete')}
            onPress={askToDelete}
          />
        </EmptyState>
      ) : (
        <>
          <ZoomableImage
            uri={privateDirectory.getUri(photo.fileUri)}
            accessibilityLabel={title}
            onError={() => setIsMissing(true)}
          />
          <Text variant="secondary" className="px-4 py-3 text-center">
            {t('photos.zoomHint')}
          </Text>
        </>
      )}
      {mode === 'renaming' && (
        <PhotoTitleSheet photoId={photo.id} initialTitle={photo.title} onClose={closeSheet} />
      )}
      {(mode === 'confirmingDelete' || mode === 'deleting') && (
        <ConfirmSheet
          title={t('photos.deleteTitle')}
          message={t('photos.deleteMessage', { name: title })}
          confirmLabel={t('common.delete')}
          isBusy={mode === 'deleting'}
          onConfirm={() => void deletePhoto()}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
