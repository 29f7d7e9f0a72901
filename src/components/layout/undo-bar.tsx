import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppState } from '@/hooks/use-stores';

export function UndoBar(): ReactNode {
  const { t } = useLocalizer();
  const isFocused = useIsFocused();
  const undoOffer = useAppState((state) => state.undoOffer);
  const undo = useAppState((state) => state.undo);
  if (!undoOffer || !isFocused) return null;
  return (
    <View className="absolute right-4 bottom-3 left-4 flex-row flex-wrap items-center justify-end rounded-xl bg-foreground pl-4">
      <Text variant="secondary" tone="inverse" className="min-w-1/2 flex-1 py-3">
        {undoOffer.message}
      </Text>
      <Pressable
        role="button"
        onPress={undo}
        className="min-h-13 min-w-12 justify-center px-4 active:opacity-60">
        <Text tone="inverse" weight="semibold">
          {t('common.undo')}
        </Text>
      </Pressable>
    </View>
  );
}
