import { createStores } from '@/stores/create-stores';

import { createTestServices, type TestServices } from './test-services';

/**
 * Loads what `services` holds and starts the stores, as `useAppLifecycle` does. Uses no Jest global,
 * because the benchmarks run it under plain Node.
 */
export async function launchStores(services: TestServices = createTestServices()) {
  const stores = createStores(services);
  const { appStore, storageStore, purchaseStore, reminderStore, photoStore } = stores;
  await storageStore.getState().load();
  if (storageStore.getState().status === 'ready') {
    await Promise.all(
      [purchaseStore, reminderStore, photoStore].map((store) => store.getState().start())
    );
  }
  return {
    ...stores,
    services,
    getData: () => appStore.getState().storedData,
    getApp: appStore.getState,
    getBackup: stores.backupStore.getState,
    getDiagnostics: stores.diagnosticsStore.getState,
    getStorage: storageStore.getState,
  };
}

export type LaunchedStores = Awaited<ReturnType<typeof launchStores>>;
