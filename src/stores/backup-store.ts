import { createStore, type StoreApi } from 'zustand/vanilla';

import { applyBackup, summarizeBackup, type BackupContents } from '@/domain/backup';
import { createTaskQueue } from '@/lib/task-queue';
import type { ReportProgress } from '@/services/backup/backup-format';
import { BackupRefusalError, type RefusalCause } from '@/services/backup/backup-refusal';
import { extractPhotos } from '@/services/backup/extract-photos';
import {
  readArchive,
  removePickedArchive,
  type ValidArchive,
} from '@/services/backup/read-archive';
import { writeArchive } from '@/services/backup/write-archive';
import { isDiskFullError } from '@/services/files/is-disk-full-error';
import { removeOrphanedFiles } from '@/services/photos/photo-files';
import type { Services } from '@/services/services';

import type { AppStore } from './app-store';
import type { DiagnosticsStore } from './diagnostics-store';
import type { StorageStore } from './storage-store';

export type BackupFailure = RefusalCause | 'diskFull' | 'saveFailed' | 'loadFailed';

/** Saving runs `writing`, `shared`. Loading runs `checking`, `review`, `importing`, `loaded`. */
export type BackupStep =
  | { name: 'idle' }
  | { name: 'writing' | 'checking' | 'importing' }
  | { name: 'shared'; missingPhotoCount: number }
  | { name: 'review'; archive: ValidArchive; contents: BackupContents }
  | { name: 'loaded'; contents: BackupContents }
  | { name: 'failed'; failure: BackupFailure };

export type BackupState = {
  step: BackupStep;
  /** From 0 to 1 while an operation runs, and null otherwise. */
  progress: number | null;
  saveBackup: () => Promise<void>;
  /** Lets the user pick a file and checks it. Changes no data. */
  pickBackup: () => Promise<void>;
  /** Replaces all data with that of the archive under review, or changes nothing. */
  importBackup: () => Promise<void>;
  /** Cancels the running operation at its next file, and removes the picked archive. */
  reset: () => Promise<void>;
};

export type BackupStore = StoreApi<BackupState>;

type BackupStoreDependencies = {
  appStore: AppStore;
  storageStore: StorageStore;
  diagnosticsStore: DiagnosticsStore;
  services: Pick<
    Services,
    'createId' | 'documentPicker' | 'files' | 'getCurrentTime' | 'shareSheet'
  >;
};

type Operation = (reportProgress: ReportProgress) => Promise<BackupStep>;

function classifyError(error: unknown, defaultFailure: BackupFailure): BackupFailure {
  if (error instanceof BackupRefusalError) return error.refusalCause;
  return isDiskFullError(error) ? 'diskFull' : defaultFailure;
}

export function createBackupStore(dependencies: BackupStoreDependencies): BackupStore {
  const { appStore, storageStore, diagnosticsStore, services } = dependencies;
  const { documentPicker, files, shareSheet } = services;
  // A cancelled operation cleans up before the next one uses the same paths.
  const enqueueTask = createTaskQueue();
  let abortController = new AbortController();

  function recordError(code: string): void {
    diagnosticsStore.getState().record(`backup.${code}`);
  }

  async function shareArchive(reportProgress: ReportProgress): Promise<BackupStep> {
    const manifest = { createdAt: services.getCurrentTime(), data: appStore.getState().storedData };
    const { uri, fileName, missingPhotoCount } = await writeArchive(
      files,
      manifest,
      reportProgress
    );
    await shareSheet.shareFile({ uri, type: 'zip', title: fileName });
    return { name: 'shared', missingPhotoCount };
  }

  async function checkPickedFile(reportProgress: ReportProgress): Promise<BackupStep | null> {
    // An unfinished erase would later remove the picked file and the extracted photos.
    await storageStore.getState().flush();
    if (storageStore.getState().hasEraseFailed) throw new Error('hasEraseFailed is still true');
    const uri = await documentPicker.pickFile();
    if (uri === null) return null;
    const archive = await readArchive(files, uri, reportProgress);
    return { name: 'review', archive, contents: summarizeBackup(archive.data) };
  }

  async function importArchive(
    archive: ValidArchive,
    reportProgress: ReportProgress
  ): Promise<void> {
    const { commitUpdate } = storageStore.getState();
    try {
      const currentPhotos = appStore.getState().storedData.docPhotos;
      const docPhotos = await extractPhotos(services, archive, currentPhotos, reportProgress);
      const isStored = await commitUpdate(applyBackup, { ...archive.data, docPhotos });
      if (!isStored) throw new Error('commitUpdate did not store the backup data');
      appStore.getState().dismissUndoOffer();
      storageStore.getState().dismissNotice();
    } finally {
      // Removes the replaced photos after a success, and the extracted ones after a failure.
      await removeOrphanedFiles(files, appStore.getState().storedData.docPhotos).catch(() =>
        recordError('cleanupFailed')
      );
    }
  }

  return createStore<BackupState>()((set, get) => {
    async function runOperation(
      name: 'writing' | 'checking' | 'importing',
      operation: Operation
    ): Promise<void> {
      if (get().progress !== null) return;
      const { signal } = abortController;
      set({ step: { name }, progress: 0 });

      async function reportProgress(progress: number): Promise<void> {
        // A timer, unlike a resolved promise, lets the screen render and take touches.
        await new Promise((resolve) => setTimeout(resolve, 0));
        if (signal.aborted) throw new Error(`operation ${name} was cancelled`);
        set({ progress });
      }

      const step = await enqueueTask(() => operation(reportProgress)).catch(
        (error: unknown): BackupStep => ({
          name: 'failed',
          failure: classifyError(error, name === 'writing' ? 'saveFailed' : 'loadFailed'),
        })
      );
      if (signal.aborted) return;
      if (step.name === 'failed') recordError(step.failure);
      set({ step, progress: null });
    }

    return {
      step: { name: 'idle' },
      progress: null,
      saveBackup: () => runOperation('writing', shareArchive),
      pickBackup: () => {
        const previousStep = get().step;
        return runOperation(
          'checking',
          async (reportProgress) => (await checkPickedFile(reportProgress)) ?? previousStep
        );
      },
      importBackup: async () => {
        const { step } = get();
        if (step.name !== 'review') return;
        await runOperation('importing', async (reportProgress) => {
          await importArchive(step.archive, reportProgress);
          return { name: 'loaded', contents: step.contents };
        });
      },
      reset: () => {
        abortController.abort();
        abortController = new AbortController();
        set({ step: { name: 'idle' }, progress: null });
        return enqueueTask(() => removePickedArchive(files)).catch(() =>
          recordError('cleanupFailed')
        );
      },
    };
  });
}
