import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { AppProviders } from '@/app-providers';
import type { AppData } from '@/domain/schema';
import { APP_DATA_KEY } from '@/services/storage/storage-keys';

import { seedStorage } from '../dev/seed-storage';
import { createTestServices, type TestServices } from './test-services';

type RenderAppOptions = {
  /** The stored document. Without it the app starts as a fresh install. */
  data?: AppData;
  /** Fakes that replace the defaults; a whole `createTestServices()` result works too. */
  services?: Partial<TestServices>;
  url?: string;
  now?: Date;
};

/** Covers a save and the app's transitions, and is shorter than an Undo offer. */
const DEFAULT_FLUSH_DURATION_MS = 1000;

/** A phone refuses a string outside `Text`, but the test renderer accepts one. */
function expectNoBareStrings() {
  const bareStringParents = screen.UNSAFE_root.findAll(
    (node) => node.type === 'View' && node.children.some((child) => typeof child === 'string')
  );
  expect(bareStringParents).toHaveLength(0);
}

/** Runs the promises, effects and fake timers that are due within `durationMs`. */
export async function flushAsyncWork(durationMs = DEFAULT_FLUSH_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  expectNoBareStrings();
}

async function launchApp(services: TestServices, initialUrl: string) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders services={services}>{children}</AppProviders>
  );
  const router = renderRouter('./app', { initialUrl, wrapper });
  await flushAsyncWork();
  return router;
}

/** Renders the real routes over fakes, with fake timers on, and resolves once the data is loaded. */
export async function renderApp({
  data,
  services: overrides,
  url = '/',
  now,
}: RenderAppOptions = {}) {
  const services = createTestServices(overrides);
  if (now) services.setCurrentTime(now);
  if (data) await seedStorage(services, data);
  const router = await launchApp(services, url);

  return {
    services,
    getPathname: () => router.getPathname(),

    /** Resolves to the saved document once pending saves have run, or null when there is none. */
    readStoredData: async (): Promise<AppData | null> => {
      await flushAsyncWork();
      return JSON.parse(services.keyValueStorage.values.get(APP_DATA_KEY) ?? 'null');
    },

    /** Lets pending saves run, unmounts the app, and starts it again over the same fakes. */
    relaunch: async (relaunchUrl = '/') => {
      await flushAsyncWork();
      screen.unmount();
      jest.clearAllTimers();
      await launchApp(services, relaunchUrl);
    },
  };
}
