import type { Services } from '@/services/services';

import { createActions } from './actions';
import { createAppStore } from './app-store';
import { createBackupStore } from './backup-store';
import { createDiagnosticsStore } from './diagnostics-store';
import { createExportStore } from './export-store';
import { createPhotoStore } from './photo-store';
import { createPurchaseStore } from './purchase-store';
import { createReminderStore } from './reminder-store';
import { createStorageStore } from './storage-store';

/** Creates the stores of one app run. Does no I/O. */
export function createStores(services: Services) {
  const appStore = createAppStore(services);
  const diagnosticsStore = createDiagnosticsStore({ appStore, services });
  const storageStore = createStorageStore({ appStore, diagnosticsStore, services });
  const dependencies = { appStore, storageStore, diagnosticsStore, services };
  return {
    appStore,
    actions: createActions(appStore),
    diagnosticsStore,
    storageStore,
    backupStore: createBackupStore(dependencies),
    purchaseStore: createPurchaseStore(dependencies),
    reminderStore: createReminderStore(dependencies),
    photoStore: createPhotoStore(dependencies),
    exportStore: createExportStore(dependencies),
  };
}

export type Stores = ReturnType<typeof createStores>;
