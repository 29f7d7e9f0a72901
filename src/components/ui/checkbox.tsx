import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useServices } from '@/hooks/use-stores';
import { mergeClasses } from '@/lib/class-names';

import { Icon } from './icon';

type CheckboxProps = {
  accessibilityLabel: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

/** A 26 pt box in a 48 pt target, which overhangs the row's left padding. */
export function Checkbox({ accessibilityLabel, isChecked, onChange }: CheckboxProps): ReactNode {
  const { device } = useServices();
  return (
    <Pressable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={() => {
        device.playHaptic();
        onChange(!isChecked);
      }}
      className="-ml-2.5 min-h-12 w-12 items-center justify-center self-stretch active:opacity-60">
      <View
        className={mergeClasses(
          'size-6.5 items-center justify-center rounded-md border-2',
          isChecked ? 'border-primary bg-primary' : 'border-muted-foreground'
        )}>
        {isChecked && <Icon icon={Check} tone="inverse" size={16} />}
      </View>
    </Pressable>
  );
}
