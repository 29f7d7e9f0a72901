import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { lazy, Suspense, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { Services } from '@/services/services';

import { FONT_SOURCES } from './font-sources';

// Each side is required on demand, because evaluating the other side's modules throws.
async function createServices(): Promise<Services> {
  if (Platform.OS === 'web') {
    const {
      startPreview,
    }: typeof import('./browser/start-preview') = require('./browser/start-preview');
    return startPreview();
  }
  const {
    createDevPhoneServices,
  }: typeof import('./dev-phone-services') = require('./dev-phone-services');
  return createDevPhoneServices();
}

const LoadedApp = lazy(async () => {
  // A release build embeds the fonts; Expo Go and the browser load them at run time.
  const [services] = await Promise.all([createServices(), loadAsync(FONT_SOURCES)]);
  // In the browser, Skia must have loaded before the app's modules are evaluated.
  const { AppRoot }: typeof import('@/app-root') = require('@/app-root');
  return { default: (): ReactElement => <AppRoot services={services} /> };
});

function DevApp(): ReactElement {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}

registerRootComponent(DevApp);
