import type { AppData } from '@/domain/schema';
import { createStores } from '@/stores/create-stores';

import { seedStorage } from '../dev/seed-storage';
import type { TestServices } from './test-services';

/**
 * Loads the data and starts the purchase and reminder stores, as a launch does. Without `data` it
 * loads what `services` already holds. Requires fake timers.
 */
export async function launchPremiumStores(services: TestServices, data?: AppData) {
  if (data) await seedStorage(services, data);
  const stores = createStores(services);
  await stores.storageStore.getState().load();
  await stores.purchaseStore.getState().start();
  await stores.reminderStore.getState().start();
  await jest.runAllTimersAsync();
  return { ...stores, getData: () => stores.appStore.getState().storedData };
}
