import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '@/lib/class-names';

import { ROW_CLASSES, RowContent, type RowContentProps } from './list-row';

type SwitchRowProps = RowContentProps & { value: boolean; onChange: (value: boolean) => void };

/** The whole row is the switch, so it is one large target and one screen-reader stop. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={mergeClasses(ROW_CLASSES, 'active:opacity-60')}>
      <RowContent {...content} />
      <View
        className={mergeClasses(
          'h-8 w-13 justify-center rounded-full border-2 px-0.5',
          value ? 'border-primary bg-primary items-end' : 'border-muted-foreground bg-muted'
        )}>
        <View
          className={mergeClasses(
            'rounded-full',
            value ? 'bg-primary-foreground size-6' : 'bg-muted-foreground ml-1 size-4'
          )}
        />
      </View>
    </Pressable>
  );
}
