import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useLocalizer } from '@/hooks/use-localizer';
import { useServices, useStores } from '@/hooks/use-stores';
import type { PhotoSource } from '@/services/photos/photo-picker';
import type { ImportFailure } from '@/stores/photo-store';

type AddPhotoSheetProps = {
  failure: ImportFailure | null;
  onSelectSource: (source: PhotoSource) => void;
  onDismissFailure: () => void;
  onClose: () => void;
};

export function AddPhotoSheet({
  failure,
  onSelectSource,
  onDismissFailure,
  onClose,
}: AddPhotoSheetProps): ReactNode {
  const { t } = useLocalizer();
  const { device } = useServices();
  const isImporting = useStore(useStores().photoStore, (state) => state.isImporting);

  // The refusal may be out of date on return, and the next attempt checks the permission again.
  function openSystemSettings(): void {
    onDismissFailure();
    void device.openSystemSettings();
  }

  const settingsAction = { label: t('common.openSettings'), onPress: openSystemSettings };

  return (
    <Sheet title={t('photos.add')} onClose={onClose}>
      {failure ? (
        <Banner
          isAlert
          tone="warning"
          icon={TriangleAlert}
          message={t(`photos.failures.${failure}`)}
          action={failure === 'permissionDenied' ? settingsAction : undefined}
        />
      ) : (
        <Text tone="muted">{t('photos.tip')}</Text>
      )}
      <View className="gap-3">
        <Button
          icon={Camera}
          label={t(isImporting ? 'photos.saving' : 'photos.camera')}
          isBusy={isImporting}
          onPress={() => onSelectSource('camera')}
        />
        <Button
          variant="outline"
          icon={Images}
          label={t('photos.gallery')}
          isDisabled={isImporting}
          onPress={() => onSelectSource('gallery')}
        />
      </View>
    </Sheet>
  );
}
