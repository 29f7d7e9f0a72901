import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

import { ROW_CLASSES } from './list-row';

type RadioRowProps = { isSelected: boolean; onPress: () => void; children: ReactNode };

/** One option of a list. Screen readers name it by the text in `children`. */
export function RadioRow({ isSelected, onPress, children }: RadioRowProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={mergeClasses(ROW_CLASSES, 'min-h-13 active:opacity-60')}>
      <View className="flex-1">{children}</View>
      <View
        className={mergeClasses(
          'size-6 items-center justify-center rounded-full border-2',
          isSelected ? 'border-primary' : 'border-muted-foreground'
        )}>
        {isSelected && <View className="size-3 rounded-full bg-primary" />}
      </View>
    </Pressable>
  );
}
