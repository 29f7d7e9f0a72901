import type { ReactNode } from 'react';

import { NameForm } from '@/components/ui/name-form';
import { Sheet } from '@/components/ui/sheet';
import { useLocalizer } from '@/hooks/use-localizer';
import { useStores } from '@/hooks/use-stores';

type PhotoTitleSheetProps = { photoId: string; initialTitle: string; onClose: () => void };

export function PhotoTitleSheet({
  photoId,
  initialTitle,
  onClose,
}: PhotoTitleSheetProps): ReactNode {
  const { t } = useLocalizer();
  const { photoStore } = useStores();

  function saveTitle(title: string): boolean {
    photoStore.getState().renamePhoto(photoId, title);
    onClose();
    return true;
  }

  return (
    <Sheet title={t('photos.nameTitle')} onClose={onClose}>
      <NameForm
        initialName={initialTitle}
        placeholder={t('photos.namePlaceholder')}
        takenNames={[]}
        onSave={saveTitle}
      />
    </Sheet>
  );
}
