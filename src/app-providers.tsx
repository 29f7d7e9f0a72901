import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useAppLifecycle } from '@/hooks/use-app-lifecycle';
import { LocalizerContext } from '@/hooks/use-localizer';
import { AppContext, useAppState } from '@/hooks/use-stores';
import { createFormatter } from '@/i18n/formatter';
import { getI18n } from '@/i18n/localizer';
import type { Services } from '@/services/services';
import { createStores } from '@/stores/create-stores';

function LocalizerProvider({ children }: { children: ReactNode }): ReactNode {
  const language = useAppState((state) => state.overview.data.settings.language);
  const unit = useAppState((state) => state.overview.data.settings.unit);
  const { t } = useTranslation('translation', { i18n: getI18n(language) });
  const format = createFormatter(t, language, unit);
  return <LocalizerContext value={{ t, format, language }}>{children}</LocalizerContext>;
}

type AppProvidersProps = { services: Services; children: ReactNode };

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  useAppLifecycle(context.stores);
  return (
    <AppContext value={context}>
      <LocalizerProvider>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <KeyboardProvider>{children}</KeyboardProvider>
        </GestureHandlerRootView>
      </LocalizerProvider>
    </AppContext>
  );
}
