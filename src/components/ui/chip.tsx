import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { IconComponent } from '@/constants/icons';
import { mergeClasses } from '@/lib/class-names';

import { Field } from './field';
import { Icon } from './icon';
import { Text } from './text';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** A `button` has no selected state. */
  role?: 'button' | 'radio' | 'switch';
  isSelected?: boolean;
  icon?: IconComponent;
  className?: string;
};

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  className,
}: ChipProps): ReactNode {
  const tone = isSelected ? 'primary' : 'default';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className={mergeClasses(
        'min-h-12 max-w-full min-w-12 flex-row items-center justify-center gap-2 rounded-lg py-1.5 active:opacity-70',
        // The thicker border marks the selection without colour; the padding keeps the width.
        isSelected
          ? 'border-primary bg-primary-subtle border-2 px-2.75'
          : 'border-border bg-card border px-3',
        className
      )}>
      {icon && <Icon icon={icon} tone={tone} size={18} />}
      <Text variant="secondary" tone={tone} weight="semibold" className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

type ChoiceChipsProps<Value> = {
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value | null;
  onChange: (value: Value) => void;
};

/** A labelled single choice among a few short options. */
export function ChoiceChips<Value extends string | number>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
            className="grow"
          />
        ))}
      </View>
    </Field>
  );
}
