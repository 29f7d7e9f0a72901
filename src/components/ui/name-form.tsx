import { use, useEffect, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { z } from 'zod';

import { createUniqueLineField } from '@/domain/form-fields';
import { TEXT_LIMITS } from '@/domain/limits';
import { useForm } from '@/hooks/use-form';
import { useLocalizer } from '@/hooks/use-localizer';

import { Button } from './button';
import { SheetOpenedContext } from './sheet';
import { TextField } from './text-field';

type NameFormProps = {
  initialName: string;
  placeholder: string;
  takenNames: readonly string[];
  /** Returns false when the name was not saved, so that the user can try again. */
  onSave: (name: string) => boolean;
};

/** One name field with Save, as the content of a sheet. */
export function NameForm({
  initialName,
  placeholder,
  takenNames,
  onSave,
}: NameFormProps): ReactNode {
  const { t } = useLocalizer();
  const form = useForm({ name: initialName });
  // The sheet stays on screen while it closes, where a second tap would save again.
  const isSavedRef = useRef(false);
  const inputRef = useRef<TextInput>(null);
  const shouldFocus = use(SheetOpenedContext) && initialName === '';

  // Focusing earlier would open the keyboard while the sheet is still off screen.
  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus]);

  function saveName(): void {
    if (isSavedRef.current) return;
    const fields = form.validate(
      z.object({ name: createUniqueLineField(TEXT_LIMITS.name, takenNames) })
    );
    if (fields) isSavedRef.current = onSave(fields.name);
  }

  return (
    <>
      <TextField
        label={t('common.name')}
        placeholder={placeholder}
        ref={inputRef}
        onSubmitEditing={saveName}
        {...form.getFieldProps('name')}
      />
      <Button label={t('common.save')} onPress={saveName} />
    </>
  );
}
