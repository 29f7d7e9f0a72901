import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { IconComponent } from '@/constants/icons';
import { mergeClasses } from '@/lib/class-names';

import { Field } from './field';
import { Icon } from './icon';
import { Text } from './text';
import { INPUT_FRAME_CLASSES } from './text-field';

type SelectFieldProps = {
  label: string;
  valueLabel: string;
  isEmpty?: boolean;
  icon: IconComponent;
  onPress: () => void;
};

/** Looks like a text field and opens a picker. */
export function SelectField({
  label,
  valueLabel,
  isEmpty,
  icon,
  onPress,
}: SelectFieldProps): ReactNode {
  return (
    <Field label={label}>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueLabel}`}
        onPress={onPress}
        className={mergeClasses(
          INPUT_FRAME_CLASSES,
          'min-h-12.5 gap-2 px-3 py-2 active:opacity-70'
        )}>
        <Text tone={isEmpty ? 'muted' : 'default'} className="flex-1">
          {valueLabel}
        </Text>
        <Icon icon={icon} tone="muted" size={18} />
      </Pressable>
    </Field>
  );
}
