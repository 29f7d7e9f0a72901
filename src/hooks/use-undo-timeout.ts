import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useLocalizer } from './use-localizer';
import { useAppState } from './use-stores';

const UNDO_TIMEOUT_MS = 8000;

/** Announces each Undo offer and withdraws it after a few seconds, across screen changes. */
export function useUndoTimeout(): void {
  const { t } = useLocalizer();
  const undoOffer = useAppState((state) => state.undoOffer);
  const dismissUndoOffer = useAppState((state) => state.dismissUndoOffer);
  useEffect(() => {
    if (!undoOffer) return undefined;
    AccessibilityInfo.announceForAccessibility(
      `${undoOffer.message}\n${t('common.undoAvailable')}`
    );
    const timeout = setTimeout(dismissUndoOffer, UNDO_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [undoOffer, dismissUndoOffer, t]);
}
