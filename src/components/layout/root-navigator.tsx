import { DarkTheme, DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { Uniwind, useUniwind } from 'uniwind';
import { useStore } from 'zustand';

import { SheetProvider } from '@/components/ui/sheet-provider';
import { isOnboarded } from '@/domain/initial-data';
import { useColor } from '@/hooks/use-color';
import { useAppState, useStores } from '@/hooks/use-stores';
import { useUndoTimeout } from '@/hooks/use-undo-timeout';

import { LimitSheet } from './limit-sheet';

/** Applies the user's theme setting and returns the matching theme for the navigators. */
function useNavigationTheme(): Theme {
  const themeSetting = useAppState((state) => state.overview.data.settings.theme);
  useLayoutEffect(() => Uniwind.setTheme(themeSetting), [themeSetting]);
  const baseTheme = useUniwind().theme === 'dark' ? DarkTheme : DefaultTheme;
  const background = useColor('background');
  return { ...baseTheme, colors: { ...baseTheme.colors, background, card: background } };
}

/** Routes that no guard names, the Emergency screen and the guides among them, are always open. */
export function RootNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const status = useStore(useStores().storageStore, (state) => state.status);
  const hasOnboarded = useAppState((state) => isOnboarded(state.overview.data));
  useUndoTimeout();

  useEffect(() => {
    if (status !== 'loading') void hideAsync();
  }, [status]);

  if (status === 'loading') return null;
  const isLoaded = status === 'ready';
  return (
    <ThemeProvider value={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <SheetProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isLoaded && hasOnboarded}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={isLoaded && !hasOnboarded}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
          <Stack.Protected guard={!isLoaded}>
            <Stack.Screen name="storage-error" />
          </Stack.Protected>
          <Stack.Protected guard={isLoaded}>
            <Stack.Screen name="language" />
            <Stack.Screen name="load-backup" />
          </Stack.Protected>
        </Stack>
        <LimitSheet />
      </SheetProvider>
    </ThemeProvider>
  );
}
