import type { AppData } from '@/domain/schema';

import { seedStorage } from '../dev/seed-storage';
import { launchStores } from './launch-stores';
import type { TestServices } from './test-services';

/** Stores `data` when given, launches, and runs every pending timer. Requires fake timers. */
export async function launchPremiumStores(services: TestServices, data?: AppData) {
  if (data) await seedStorage(services, data);
  const stores = await launchStores(services);
  await jest.runAllTimersAsync();
  return stores;
}
