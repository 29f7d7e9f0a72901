import { createContext, use } from 'react';

import type { Localizer } from '@/i18n/localizer';

export const LocalizerContext = createContext<Localizer | null>(null);

export function useLocalizer(): Localizer {
  const localizer = use(LocalizerContext);
  if (!localizer) {
    throw new Error('LocalizerContext is null: render this component inside AppProviders.');
  }
  return localizer;
}
