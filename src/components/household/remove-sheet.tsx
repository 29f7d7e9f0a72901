import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useLocalizer } from '@/hooks/use-localizer';

type RemoveSheetProps = {
  name: string;
  /** Names what is removed together with `name`. */
  message: string;
  onConfirm: () => void;
  onClose: () => void;
};

export function RemoveSheet({ name, ...props }: RemoveSheetProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <ConfirmSheet
      title={t('household.removeTitle', { name })}
      confirmLabel={t('common.remove')}
      {...props}
    />
  );
}
