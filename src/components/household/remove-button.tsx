import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useLocalizer } from '@/hooks/use-localizer';

type RemoveButtonProps = { label: string; name: string; message: string; onRemove: () => void };

/** Removes a member or a pet after naming what goes with them. */
export function RemoveButton({ label, name, message, onRemove }: RemoveButtonProps): ReactNode {
  const { t } = useLocalizer();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="destructiveOutline" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('household.removeTitle', { name })}
          message={message}
          confirmLabel={t('common.remove')}
          onConfirm={() => {
            setIsConfirming(false);
            onRemove();
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
