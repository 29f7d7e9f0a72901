import { Image } from 'expo-image';
import { router } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { DocPhoto } from '@/domain/schema';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLocalizer } from '@/hooks/use-localizer';
import { useServices } from '@/hooks/use-stores';
import { getPhotoTitle } from '@/i18n/plan-labels';
import { mergeClasses } from '@/lib/class-names';
import { getThumbnailPath } from '@/services/photos/photo-paths';

export function PhotoTile({ photo }: { photo: DocPhoto }): ReactNode {
  const localizer = useLocalizer();
  const { privateDirectory } = useServices().files;
  const isLargeText = useIsLargeText();
  // Held by identity, so that a record loaded from a backup gets a new attempt.
  const [unreadablePhoto, setUnreadablePhoto] = useState<DocPhoto | null>(null);
  const isMissing = unreadablePhoto === photo;

  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/photo/${photo.id}`)}
      className={mergeClasses('px-1 active:opacity-70', isLargeText ? 'w-full' : 'w-1/3')}>
      <View className="mb-1 aspect-3/2 items-center justify-center overflow-hidden rounded-lg border border-border bg-muted">
        {isMissing ? (
          <Icon icon={ImageOff} tone="muted" size={24} />
        ) : (
          <Image
            source={{ uri: privateDirectory.getUri(getThumbnailPath(photo.id)) }}
            style={StyleSheet.absoluteFill}
            // The default policy would keep a copy of the document in a disk cache.
            cachePolicy="none"
            onError={() => setUnreadablePhoto(photo)}
          />
        )}
      </View>
      <Text variant="secondary">{getPhotoTitle(photo, localizer)}</Text>
      {isMissing && (
        <Text variant="caption" tone="warning" weight="semibold">
          {localizer.t('photos.missingTitle')}
        </Text>
      )}
    </Pressable>
  );
}
