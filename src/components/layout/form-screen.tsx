import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';
import type { FormExit } from '@/hooks/use-form-exit';
import { useLocalizer } from '@/hooks/use-localizer';

import { Screen } from './screen';

type FormScreenProps = {
  title: string;
  exit: FormExit;
  hasErrors: boolean;
  onSave: () => void;
  children: ReactNode;
};

/** An editor with Save above the keyboard and a question before edits are discarded. */
export function FormScreen({
  title,
  exit,
  hasErrors,
  onSave,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useLocalizer();
  const footer = (
    <>
      {hasErrors && (
        <Text variant="secondary" tone="destructive" className="text-center">
          {t('form.checkFields')}
        </Text>
      )}
      <Button label={t('common.save')} onPress={onSave} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <View className="gap-4">{children}</View>
      {exit.isAskingToDiscard && (
        <ConfirmSheet
          title={t('form.discardTitle')}
          message={t('form.discardMessage')}
          confirmLabel={t('form.discard')}
          cancelLabel={t('form.keepEditing')}
          onConfirm={exit.discard}
          onClose={exit.keepEditing}
        />
      )}
    </Screen>
  );
}
