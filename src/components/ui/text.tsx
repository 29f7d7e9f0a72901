import { cva } from 'class-variance-authority';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  getFontFamily,
  MAX_FONT_SCALE,
  MAX_TITLE_FONT_SCALE,
  type FontWeight,
} from '@/constants/fonts';
import type { Language } from '@/domain/languages';
import { useLocalizer } from '@/hooks/use-localizer';
import { mergeClasses } from '@/lib/class-names';

export type Tone = 'default' | 'muted' | 'primary' | 'warning' | 'destructive' | 'inverse';

type TextVariant = 'gauge' | 'title' | 'heading' | 'guide' | 'body' | 'secondary' | 'caption';

const getTextClasses = cva('', {
  variants: {
    variant: {
      gauge: 'text-5xl',
      title: 'text-3xl',
      heading: 'text-xl',
      guide: 'text-lg',
      body: 'text-base',
      secondary: 'text-sm',
      caption: 'text-xs',
    },
    tone: {
      default: 'text-foreground',
      muted: 'text-muted-foreground',
      primary: 'text-primary',
      warning: 'text-warning',
      destructive: 'text-destructive',
      inverse: 'text-primary-foreground',
    },
  },
});

const SEMIBOLD_VARIANTS: readonly TextVariant[] = ['gauge', 'title', 'heading'];

// The space between a figure and a short word, which is usually its unit: "1.5 L", "15 cm".
const SPACE_BEFORE_UNIT = /(\d) (?=\p{L}{1,4}(?!\p{L}))/gu;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  /** `secondary` text is muted unless a tone is given. */
  tone?: Tone;
  weight?: FontWeight;
  /** The text's language, where it differs from the app's. */
  language?: Language;
};

export function Text({
  variant = 'body',
  tone,
  weight,
  language,
  className,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const appLanguage = useLocalizer().language;
  const defaultTone = variant === 'secondary' ? 'muted' : 'default';
  const defaultWeight = SEMIBOLD_VARIANTS.includes(variant) ? 'semibold' : 'regular';
  const fontFamily = getFontFamily(language ?? appLanguage, weight ?? defaultWeight);
  return (
    <NativeText
      accessibilityLanguage={language ?? appLanguage}
      className={mergeClasses(getTextClasses({ variant, tone: tone ?? defaultTone }), className)}
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[{ fontFamily }, style]}
      {...props}>
      {typeof children === 'string' ? children.replace(SPACE_BEFORE_UNIT, '$1\u00a0') : children}
    </NativeText>
  );
}
