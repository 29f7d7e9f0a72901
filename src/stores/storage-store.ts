import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppData } from '@/domain/schema';
import { applyUpdate, type Update } from '@/domain/updates/apply-update';
import { setPurchaseInProgress } from '@/domain/updates/purchase';
import { createTaskQueue } from '@/lib/task-queue';
import { isDiskFullError } from '@/services/files/is-disk-full-error';
import type { Services } from '@/services/services';
import {
  createDocumentStorage,
  type OpenResult,
  type StorageNotice,
} from '@/services/storage/document-storage';
import { removeTransferFiles } from '@/services/storage/transfer-files';

import { createFreshData, type AppStore } from './app-store';
import type { DiagnosticsStore } from './diagnostics-store';

// Keeps validating and serialising the document out of the frame that renders a tap.
const SAVE_DELAY_MS = 100;

export type StorageState = {
  /** Nothing is written in any status but `ready`. */
  status: 'loading' | OpenResult['status'];
  notice: StorageNotice | null;
  /** True while the storage is behind the app's data. `flush` retries. */
  hasSaveFailed: boolean;
  /** True while files of an erase remain. `flush` retries, as does the next launch. */
  hasEraseFailed: boolean;
  /** Can be called again after a read failure. */
  load: () => Promise<void>;
  /** Resolves true once every change made before the call is stored. */
  flush: () => Promise<boolean>;
  /** Stores the result of `update`, then applies it. Resolves false when nothing changed. */
  commitUpdate: <Input>(update: Update<Input>, input: Input) => Promise<boolean>;
  /** Resolves true once everything is removed. */
  eraseAll: () => Promise<boolean>;
  dismissNotice: () => void;
};

export type StorageStore = StoreApi<StorageState>;

type StorageStoreDependencies = {
  appStore: AppStore;
  diagnosticsStore: DiagnosticsStore;
  services: Pick<
    Services,
    | 'backupExclusion'
    | 'createId'
    | 'device'
    | 'files'
    | 'getCurrentTime'
    | 'keyValueStorage'
    | 'notifications'
  >;
};

export function createStorageStore(dependencies: StorageStoreDependencies): StorageStore {
  const { appStore, diagnosticsStore, services } = dependencies;
  const { backupExclusion, files, notifications } = services;
  const enqueueTask = createTaskQueue();
  /** A save that has not started yet, and that later changes therefore share. */
  let queuedSave: Promise<boolean> | null = null;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function recordError(code: string): void {
    diagnosticsStore.getState().record(`storage.${code}`);
  }

  const documentStorage = createDocumentStorage(services, () =>
    notifications.cancelAll().catch(() => recordError('cancelRemindersFailed'))
  );

  async function saveData(data: AppData): Promise<boolean> {
    try {
      await documentStorage.save(data);
      return true;
    } catch (error) {
      recordError(isDiskFullError(error) ? 'diskFull' : 'saveFailed');
      return false;
    }
  }

  async function prepareDirectories(): Promise<void> {
    await backupExclusion
      .excludeDirectory(files.privateDirectory.getUri(''))
      .catch(() => recordError('backupExclusionFailed'));
    await removeTransferFiles(files).catch(() => recordError('cleanupFailed'));
  }

  return createStore<StorageState>()((set, get) => {
    function runWhenReady(task: () => Promise<boolean>): Promise<boolean> {
      return enqueueTask(async () => get().status === 'ready' && task());
    }

    async function saveCurrentData(): Promise<boolean> {
      const isSaved = await saveData(appStore.getState().storedData);
      set({ hasSaveFailed: !isSaved, hasEraseFailed: documentStorage.isErasePending() });
      return isSaved;
    }

    function scheduleSave(): void {
      saveTimer ??= setTimeout(() => void get().flush(), SAVE_DELAY_MS);
    }

    async function loadData(): Promise<void> {
      if (get().status === 'ready') return;
      const result = await documentStorage
        .open(createFreshData(services))
        .catch((): OpenResult => ({ status: 'readFailed' }));
      if (result.status !== 'ready') return set({ status: result.status });

      appStore.getState().replaceData(result.data);
      appStore.subscribe((state, previousState) => {
        if (state.storedData !== previousState.storedData) scheduleSave();
      });
      set({ status: 'ready', notice: result.notice });

      await diagnosticsStore.getState().load();
      if (result.notice) recordError(result.notice);
      await prepareDirectories();
      await saveCurrentData();
    }

    async function commitUpdate<Input>(update: Update<Input>, input: Input): Promise<boolean> {
      const { storedData: baseData, runUpdate, reportExceededLimit } = appStore.getState();
      const context = { now: services.getCurrentTime(), createId: services.createId };
      const result = applyUpdate(baseData, update, input, context);
      if ('exceededLimit' in result) {
        reportExceededLimit(result.exceededLimit);
        return false;
      }
      if (!(await saveData(result.data))) return false;
      // A change made during the write has queued a save, which stores both changes together.
      return runUpdate(
        (data) => (data === baseData ? result.data : update(data, input, context)),
        undefined
      );
    }

    async function eraseData(): Promise<boolean> {
      const freshData = createFreshData(services);
      if (!(await documentStorage.beginErase(freshData))) {
        recordError('eraseFailed');
        return false;
      }
      set({ notice: null });
      const { storedData, replaceData, runUpdate } = appStore.getState();
      replaceData(freshData);
      // A payment that clears later must still be acknowledged, or Google refunds it.
      runUpdate(setPurchaseInProgress, storedData.purchaseInProgress);
      return saveCurrentData();
    }

    return {
      status: 'loading',
      notice: null,
      hasSaveFailed: false,
      hasEraseFailed: false,
      load: () => enqueueTask(loadData),
      flush: () => {
        clearTimeout(saveTimer);
        saveTimer = undefined;
        queuedSave ??= enqueueTask(async () => {
          queuedSave = null;
          return get().status === 'ready' && saveCurrentData();
        });
        return queuedSave;
      },
      commitUpdate: (update, input) => runWhenReady(() => commitUpdate(update, input)),
      eraseAll: () => runWhenReady(eraseData),
      dismissNotice: () => set({ notice: null }),
    };
  });
}
