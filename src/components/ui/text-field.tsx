import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { getFontFamily, MAX_FONT_SCALE, type FontWeight } from '@/constants/fonts';
import type { FieldError } from '@/domain/form-fields';
import { useLocalizer } from '@/hooks/use-localizer';
import { mergeClasses } from '@/lib/class-names';

import { Field } from './field';
import { Text } from './text';

type InputProps = TextInputProps & {
  ref?: Ref<TextInput>;
  'aria-label': string;
  weight?: FontWeight;
};

/** A bare text input in the app's type. */
export function Input({ weight = 'regular', className, ...props }: InputProps): ReactNode {
  const { t, language } = useLocalizer();
  return (
    <TextInput
      // A size without a line height: iOS misplaces single-line input text that has one.
      className={mergeClasses('text-foreground min-h-12 text-[16px] outline-0', className)}
      style={{ fontFamily: getFontFamily(language, weight) }}
      placeholderTextColorClassName="accent-muted-foreground"
      cursorColorClassName="accent-primary"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      returnKeyType={props.multiline ? 'default' : 'done'}
      // Titles the bar that iOS adds above a keypad, which is otherwise always in English.
      inputAccessoryViewButtonLabel={t('common.done')}
      {...props}
    />
  );
}

export const INPUT_FRAME_CLASSES = 'border-border bg-card flex-row items-center rounded-lg border';

type TextFieldProps = Omit<TextInputProps, 'onFocus' | 'onBlur'> & {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  error?: FieldError;
  /** A unit shown inside the frame. */
  suffix?: string;
  /** A control beside the frame. */
  trailing?: ReactNode;
};

export function TextField({
  label,
  hint,
  error,
  suffix,
  trailing,
  className,
  ...props
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View className="flex-row items-center gap-2">
        <View
          className={mergeClasses(
            INPUT_FRAME_CLASSES,
            'flex-1',
            isFocused && 'border-primary',
            error && 'border-destructive'
          )}>
          <Input
            aria-label={label}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            textAlignVertical={props.multiline ? 'top' : 'center'}
            className={mergeClasses('min-w-0 flex-1 px-3', props.multiline && 'min-h-24 py-3')}
            {...props}
          />
          {suffix ? (
            <Text variant="secondary" className="pr-3">
              {suffix}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
    </Field>
  );
}
