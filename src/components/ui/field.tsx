import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FieldError } from '@/domain/form-fields';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLocalizer } from '@/hooks/use-localizer';
import { mergeClasses } from '@/lib/class-names';

import { Text } from './text';

export function FieldErrorText({ error }: { error: FieldError }): ReactNode {
  const { t, format } = useLocalizer();
  const message = t(`form.errors.${error.code}`, { limit: format.number(error.limit) });
  useAnnouncement(message);
  return (
    <Text role="alert" variant="secondary" tone="destructive">
      {message}
    </Text>
  );
}

type FieldProps = {
  label: string;
  hint?: string;
  error?: FieldError;
  className?: string;
  children: ReactNode;
};

/** The label above a control, and its error or hint below. */
export function Field({ label, hint, error, className, children }: FieldProps): ReactNode {
  return (
    <View className={mergeClasses('gap-1.5', className)}>
      <Text variant="secondary">{label}</Text>
      {children}
      {error && <FieldErrorText error={error} />}
      {!error && hint ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}
