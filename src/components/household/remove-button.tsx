import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';

import { RemoveSheet } from './remove-sheet';

type RemoveButtonProps = { label: string; name: string; message: string; onRemove: () => void };

/** Removes a member or a pet after naming what goes with them. */
export function RemoveButton({ label, name, message, onRemove }: RemoveButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="destructiveOutline" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <RemoveSheet
          name={name}
          message={message}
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
