import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/hooks/use-localizer';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

type ConfirmSheetProps = {
  title: string;
  /** Names what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  isBusy?: boolean;
};

/** Asks before a destructive action. Open for as long as it is rendered. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isBusy,
}: ConfirmSheetProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{message}</Text>
      <View className="gap-3">
        <Button variant="destructive" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
        <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      </View>
    </Sheet>
  );
}
