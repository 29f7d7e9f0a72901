import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { PremiumGate } from '@/components/layout/premium-gate';
import { useLastDefined } from '@/hooks/use-last-defined';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppState } from '@/hooks/use-stores';

import { PhotoViewer } from './photo-viewer';

// On iOS a swipe anywhere could go back, which would compete with panning the photo.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export function PhotoScreen(): ReactNode {
  const { t } = useLocalizer();
  const { id } = useLocalSearchParams<{ id: string }>();
  const photo = useLastDefined(
    useAppState((state) => state.overview.data.docPhotos.find((candidate) => candidate.id === id))
  );

  return (
    <PremiumGate title={t('photos.section')} description={t('photos.explanation')}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {photo ? <PhotoViewer photo={photo} /> : <NotFoundScreen />}
    </PremiumGate>
  );
}
