import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconComponent } from '@/constants/icons';
import { useColor, type ColorToken } from '@/hooks/use-color';
import { mergeClasses } from '@/lib/class-names';

import type { Tone } from './text';

const TONE_COLORS: Record<Tone, ColorToken> = {
  default: 'foreground',
  muted: 'muted-foreground',
  primary: 'primary',
  warning: 'warning',
  destructive: 'destructive',
  inverse: 'primary-foreground',
};

type IconProps = { icon: IconComponent; tone?: Tone; size?: number };

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ icon: Glyph, tone = 'default', size = 20 }: IconProps): ReactNode {
  const color = useColor(TONE_COLORS[tone]);
  return (
    <View aria-hidden>
      <Glyph color={color} size={size} />
    </View>
  );
}

export type TileTone = 'primary' | 'warning' | 'destructive' | 'muted';

/** The tinted surface that goes with each tone. */
export const getTintClasses = cva('', {
  variants: {
    tone: {
      primary: 'bg-primary-subtle',
      warning: 'bg-warning-subtle',
      destructive: 'bg-destructive-subtle',
      muted: 'bg-muted',
    },
  },
});

type IconTileProps = {
  icon: IconComponent;
  tone?: TileTone;
  isLarge?: boolean;
  className?: string;
};

export function IconTile({ icon, tone = 'primary', isLarge, className }: IconTileProps): ReactNode {
  return (
    <View
      className={mergeClasses(
        'items-center justify-center',
        isLarge ? 'size-14 rounded-xl' : 'size-10 rounded-lg',
        getTintClasses({ tone }),
        className
      )}>
      <Icon icon={icon} tone={tone} size={isLarge ? 28 : 20} />
    </View>
  );
}
