import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { photoTitleSchema } from '@/domain/plan-form';
import { useForm } from '@/hooks/use-form';
import { useLocalizer } from '@/hooks/use-localizer';
import { useStores } from '@/hooks/use-stores';

type PhotoTitleSheetProps = { photoId: string; initialTitle: string; onClose: () => void };

function PhotoTitleForm({ photoId, initialTitle, onClose }: PhotoTitleSheetProps): ReactNode {
  const { t } = useLocalizer();
  const { photoStore } = useStores();
  const form = useForm({ title: initialTitle });

  function saveTitle(): void {
    const fields = form.validate(photoTitleSchema);
    if (!fields) return;
    photoStore.getState().renamePhoto(photoId, fields.title);
    onClose();
  }

  return (
    <>
      <TextField
        label={t('common.name')}
        placeholder={t('photos.namePlaceholder')}
        onSubmitEditing={saveTitle}
        {...form.getFieldProps('title')}
      />
      <Button label={t('common.save')} onPress={saveTitle} />
    </>
  );
}

export function PhotoTitleSheet(props: PhotoTitleSheetProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <Sheet title={t('photos.nameTitle')} onClose={props.onClose}>
      <PhotoTitleForm {...props} />
    </Sheet>
  );
}
