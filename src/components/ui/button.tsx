import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import type { IconComponent } from '@/constants/icons';
import { mergeClasses } from '@/lib/class-names';

import { Icon } from './icon';
import { Text, type Tone } from './text';

const VARIANT_TONES = {
  primary: 'inverse',
  outline: 'default',
  ghost: 'muted',
  link: 'primary',
  destructive: 'inverse',
  destructiveSubtle: 'destructive',
  destructiveOutline: 'destructive',
} as const satisfies Record<string, Tone>;

const getButtonClasses = cva(
  'min-w-12 flex-row items-center justify-center gap-2 rounded-lg py-2 active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-primary',
        outline: 'border border-border bg-card',
        ghost: '',
        link: '',
        destructive: 'bg-destructive',
        destructiveSubtle: 'bg-destructive-subtle',
        destructiveOutline: 'border border-border bg-card',
      },
      size: { default: 'min-h-13 px-4', small: 'min-h-12 px-3' },
      isDisabled: { true: 'opacity-50' },
    },
  }
);

type ButtonProps = {
  label: string;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_TONES;
  size?: 'default' | 'small';
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  className?: string;
};

export function Button({
  label,
  accessibilityLabel,
  onPress,
  variant = 'primary',
  size = 'default',
  icon,
  isDisabled = false,
  isBusy = false,
  className,
}: ButtonProps): ReactNode {
  const tone = VARIANT_TONES[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={mergeClasses(getButtonClasses({ variant, size, isDisabled }), className)}>
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          colorClassName={tone === 'inverse' ? 'accent-primary-foreground' : 'accent-primary'}
        />
      )}
      {icon && !isBusy && <Icon icon={icon} tone={tone} size={size === 'small' ? 18 : 20} />}
      <Text
        variant={size === 'small' ? 'secondary' : 'body'}
        tone={tone}
        weight="semibold"
        className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

type IconButtonProps = {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  tone?: Tone;
  className?: string;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  tone,
  className,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={mergeClasses(
        'size-12 items-center justify-center rounded-lg active:opacity-60',
        className
      )}>
      <Icon icon={icon} tone={tone} size={22} />
    </Pressable>
  );
}
