import '../global.css';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/app-providers';
import type { Services } from '@/services/services';

// The root navigator hides the splash screen once the stored data has been read.
void preventAutoHideAsync();

const routes = require.context('../app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
