import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { createIntegerField, validateField, type FieldError } from '@/domain/form-fields';

import { StepperField, type StepperLayoutProps } from './stepper-field';

type StepperProps = StepperLayoutProps & { value: number; onChange: (value: number) => void };

/**
 * A stepper for a stored number. Steps apply at once. Typed text applies when typing ends, so that
 * "31" is refused whole and never applied as "3".
 */
export function Stepper({ value, onChange, onPressTitle, ...layout }: StepperProps): ReactNode {
  const [draft, setDraft] = useState<string | null>(null);
  const [error, setError] = useState<FieldError>();

  function applyValue(nextValue: number): void {
    setDraft(null);
    setError(undefined);
    if (nextValue !== value) onChange(nextValue);
  }

  function commitDraft(): void {
    if (draft === null) return;
    const result = validateField(createIntegerField(layout.min, layout.max), draft);
    if ('output' in result) applyValue(result.output);
    else setError(result.error);
  }

  // Android's back button hides the keyboard without a blur, and leaving the screen sends none.
  const commitLatestDraft = useEffectEvent(commitDraft);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => commitLatestDraft());
    return () => {
      subscription.remove();
      commitLatestDraft();
    };
  }, []);

  return (
    <StepperField
      {...layout}
      value={draft ?? String(value)}
      error={error}
      onChangeText={(text) => {
        setDraft(text);
        setError(undefined);
      }}
      onStep={applyValue}
      onBlur={commitDraft}
      onPressTitle={
        onPressTitle &&
        (() => {
          // A tap does not end the typing, and the next screen must read the typed number.
          commitDraft();
          onPressTitle();
        })
      }
    />
  );
}
