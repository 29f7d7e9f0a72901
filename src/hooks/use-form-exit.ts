import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { goBack } from '@/lib/navigation';

export type FormExit = {
  /**
   * Runs `commit` and, if it returns true, closes the screen without the discard question.
   * Does nothing once the screen is closing, so a double tap commits once.
   */
  commitAndClose: (commit: () => boolean) => void;
  isAskingToDiscard: boolean;
  discard: () => void;
  keepEditing: () => void;
};

/** Asks before a form with unsaved changes is closed by a button, a gesture or Android back. */
export function useFormExit(isDirty: boolean): FormExit {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    commitAndClose: (commit) => {
      if (isClosingRef.current || !commit()) return;
      isClosingRef.current = true;
      goBack();
    },
    isAskingToDiscard: blockedAction !== null,
    discard: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    keepEditing: () => setBlockedAction(null),
  };
}
