import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AddButton } from '@/components/plan/add-button';
import { Section, SectionHint } from '@/components/ui/section';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppState, useStores } from '@/hooks/use-stores';
import type { PhotoSource } from '@/services/photos/photo-picker';
import type { ImportFailure } from '@/stores/photo-store';

import { AddPhotoSheet } from './add-photo-sheet';
import { PhotoTile } from './photo-tile';
import { PhotoTitleSheet } from './photo-title-sheet';

type OpenSheet =
  | { type: 'add'; failure: ImportFailure | null }
  | { type: 'title'; photoId: string };

const ADD_SHEET: OpenSheet = { type: 'add', failure: null };

export function PhotoSection(): ReactNode {
  const { t } = useLocalizer();
  const { photoStore } = useStores();
  const photos = useAppState((state) => state.overview.data.docPhotos);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function openAddSheet(): void {
    if (photoStore.getState().checkCapacity()) setOpenSheet(ADD_SHEET);
  }

  async function importPhoto(source: PhotoSource): Promise<void> {
    setOpenSheet(ADD_SHEET);
    const result = await photoStore.getState().importPhoto(source);
    if (result.status === 'cancelled') return;
    if (result.status === 'limitReached') closeSheet();
    else if (result.status === 'saved') setOpenSheet({ type: 'title', photoId: result.photoId });
    else setOpenSheet({ type: 'add', failure: result.status });
  }

  return (
    <Section
      title={t('photos.section')}
      action={<AddButton accessibilityLabel={t('photos.add')} onPress={openAddSheet} />}>
      {photos.length === 0 ? (
        <SectionHint text={t('photos.explanation')} />
      ) : (
        <View className="-mx-1 flex-row flex-wrap gap-y-3">
          {photos.map((photo) => (
            <PhotoTile key={photo.id} photo={photo} />
          ))}
        </View>
      )}
      {openSheet?.type === 'add' && (
        <AddPhotoSheet
          failure={openSheet.failure}
          onSelectSource={(source) => void importPhoto(source)}
          onDismissFailure={() => setOpenSheet(ADD_SHEET)}
          onClose={closeSheet}
        />
      )}
      {openSheet?.type === 'title' && (
        <PhotoTitleSheet photoId={openSheet.photoId} initialTitle="" onClose={closeSheet} />
      )}
    </Section>
  );
}
