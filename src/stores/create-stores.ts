import type { Services } from '@/services/services';

import { createActions, type Actions } from './actions';
import { createAppStore, type AppStore } from './app-store';
import { createBackupStore, type BackupStore } from './backup-store';
import { createDiagnosticsStore, type DiagnosticsStore } from './diagnostics-store';
import { createExportStore, type ExportStore } from './export-store';
import { createPhotoStore, type PhotoStore } from './photo-store';
import { createPurchaseStore, type PurchaseStore } from './purchase-store';
import { createReminderStore, type ReminderStore } from './reminder-store';
import { createStorageStore, type StorageStore } from './storage-store';

export type Stores = {
  appStore: AppStore;
  actions: Actions;
  diagnosticsStore: DiagnosticsStore;
  storageStore: StorageStore;
  backupStore: BackupStore;
  purchaseStore: PurchaseStore;
  reminderStore: ReminderStore;
  photoStore: PhotoStore;
  exportStore: ExportStore;
};

/** Creates the stores of one app run. Does no I/O. */
export function createStores(services: Services): Stores {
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
