import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { IconComponent } from '@/constants/icons';
import type { FieldError } from '@/domain/form-fields';
import { parseInteger } from '@/domain/number-input';
import { useLocalizer } from '@/hooks/use-localizer';
import { useTextScale } from '@/hooks/use-text-scale';
import { mergeClasses } from '@/lib/class-names';

import { FieldErrorText } from './field';
import { Icon } from './icon';
import { ListRow, type RowContentProps } from './list-row';
import { Input } from './text-field';
import { useStepperLayout } from './use-stepper-layout';

const INPUT_WIDTH = 48;

type StepButtonProps = {
  icon: IconComponent;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
};

function StepButton({ icon, label, isDisabled, onPress }: StepButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="size-12 items-center justify-center active:opacity-60">
      <View
        className={mergeClasses(
          'bg-muted size-10 items-center justify-center rounded-lg',
          isDisabled && 'opacity-40'
        )}>
        <Icon icon={icon} size={18} />
      </View>
    </Pressable>
  );
}

export type StepperLayoutProps = RowContentProps & {
  min: number;
  max: number;
  /** Names the number for screen readers where `title` alone is ambiguous. */
  accessibilityLabel?: string;
  /** The titles of the steppers in one card, so that all get the same layout. */
  groupTitles?: readonly string[];
  /** Makes the text a button. */
  onPressTitle?: () => void;
};

type StepperFieldProps = StepperLayoutProps & {
  value: string;
  error?: FieldError;
  onChangeText: (text: string) => void;
  /** Defaults to passing the stepped number to `onChangeText`. */
  onStep?: (value: number) => void;
  onBlur?: () => void;
};

/** A row with a number that can be stepped or typed, whose text a form holds. */
export function StepperField({
  min,
  max,
  accessibilityLabel,
  groupTitles,
  children,
  onPressTitle,
  value,
  error,
  onChangeText,
  onStep,
  onBlur,
  ...content
}: StepperFieldProps): ReactNode {
  const { t } = useLocalizer();
  const layout = useStepperLayout(groupTitles ?? [content.title]);
  const isStacked = layout === 'stacked';
  const textScale = useTextScale();
  const label = accessibilityLabel ?? content.title;
  const count = parseInteger(value);

  function stepBy(delta: number): void {
    const nextCount = Math.min(max, Math.max(min, (count ?? min) + delta));
    if (onStep) onStep(nextCount);
    else onChangeText(String(nextCount));
  }

  return (
    <View>
      <View className={isStacked ? 'pb-2' : 'flex-row items-center gap-1'}>
        <ListRow
          {...content}
          icon={layout === 'withoutIcon' ? undefined : content.icon}
          onPress={onPressTitle}
          trailing={false}
          className={isStacked ? undefined : 'flex-1'}
        />
        <View className="-mx-1 flex-row items-center">
          <StepButton
            icon={Minus}
            label={t('common.decrease', { label })}
            isDisabled={count !== null && count <= min}
            onPress={() => stepBy(-1)}
          />
          <View style={{ width: INPUT_WIDTH * textScale }}>
            <Input
              aria-label={label}
              weight="semibold"
              keyboardType="number-pad"
              selectTextOnFocus
              value={value}
              onChangeText={onChangeText}
              onBlur={onBlur}
              onSubmitEditing={onBlur}
              className={mergeClasses(
                'w-full p-0 text-center tabular-nums',
                error && 'text-destructive'
              )}
            />
          </View>
          <StepButton
            icon={Plus}
            label={t('common.increase', { label })}
            isDisabled={count !== null && count >= max}
            onPress={() => stepBy(1)}
          />
        </View>
      </View>
      {children ? <View className="-mt-2 pb-2.5">{children}</View> : null}
      {error && (
        <View className="pb-2.5">
          <FieldErrorText error={error} />
        </View>
      )}
    </View>
  );
}
