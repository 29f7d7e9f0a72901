import { createStore, type StoreApi } from 'zustand/vanilla';

import { RECORD_LIMITS } from '@/domain/limits';
import { addPhoto, deletePhoto, renamePhoto } from '@/domain/updates/photos';
import { isDiskFullError } from '@/services/files/is-disk-full-error';
import {
  removeCachedCopies,
  removeOrphanedFiles,
  removePhotoFiles,
  storePhotoFiles,
} from '@/services/photos/photo-files';
import { getPhotoPath } from '@/services/photos/photo-paths';
import type { PhotoSource } from '@/services/photos/photo-picker';
import type { Services } from '@/services/services';

import type { AppStore } from './app-store';
import type { DiagnosticsStore } from './diagnostics-store';
import type { StorageStore } from './storage-store';

export type ImportFailure = 'permissionDenied' | 'noCamera' | 'diskFull' | 'saveFailed';

export type ImportResult =
  | { status: 'saved'; photoId: string }
  | { status: ImportFailure | 'cancelled' | 'limitReached' };

export type PhotoState = {
  isImporting: boolean;
  /** Removes orphaned files, recovers Android's pending pick and clears cached copies. */
  start: () => Promise<void>;
  /** Returns false, and reports the limit, when no more photos fit. */
  checkCapacity: () => boolean;
  importPhoto: (source: PhotoSource) => Promise<ImportResult>;
  renamePhoto: (photoId: string, title: string) => void;
  /** Resolves false when the deletion could not be saved; the photo is then unchanged. */
  deletePhoto: (photoId: string) => Promise<boolean>;
};

export type PhotoStore = StoreApi<PhotoState>;

type PhotoStoreDependencies = {
  appStore: AppStore;
  storageStore: StorageStore;
  diagnosticsStore: DiagnosticsStore;
  services: Pick<Services, 'files' | 'photoPicker' | 'createId'>;
};

/**
 * Files are written before their record and removed after it. An interruption can therefore leave
 * only files without a record, which `start` removes.
 */
export function createPhotoStore(dependencies: PhotoStoreDependencies): PhotoStore {
  const { appStore, storageStore, diagnosticsStore, services } = dependencies;
  const { files, photoPicker, createId } = services;

  function recordError(code: string): void {
    diagnosticsStore.getState().record(code);
  }

  // Whatever a failed cleanup leaves is removed at the next launch.
  function awaitCleanup(cleanup: Promise<void>): Promise<void> {
    return cleanup.catch(() => recordError('photo.cleanupFailed'));
  }

  async function savePhoto(sourceUri: string): Promise<ImportResult> {
    const id = createId();
    let isSaved = false;
    try {
      await storePhotoFiles(files, id, await photoPicker.encodePhoto(sourceUri));
      // An erase during a slow pick removes premium, and the photo must not outlive it.
      await storageStore.getState().flush();
      if (!appStore.getState().storedData.settings.premium) return { status: 'cancelled' };
      const photo = { id, fileUri: getPhotoPath(id) };
      isSaved = await storageStore.getState().commitUpdate(addPhoto, photo);
    } finally {
      if (!isSaved) await awaitCleanup(removePhotoFiles(files, id));
    }
    return isSaved ? { status: 'saved', photoId: id } : { status: 'saveFailed' };
  }

  async function pickAndSavePhoto(source: PhotoSource): Promise<ImportResult> {
    // Android may end the app while the picker is open.
    await storageStore.getState().flush();
    // An unfinished erase would later remove the new files.
    if (storageStore.getState().hasEraseFailed) return { status: 'saveFailed' };
    const result = await photoPicker.pickPhoto(source);
    return result.status === 'picked' ? savePhoto(result.uri) : result;
  }

  async function savePendingPhoto(): Promise<ImportResult> {
    const uri = await photoPicker.getPendingPhotoUri();
    return uri === null ? { status: 'cancelled' } : savePhoto(uri);
  }

  return createStore<PhotoState>()((set, get) => {
    async function runImport(importTask: () => Promise<ImportResult>): Promise<ImportResult> {
      if (get().isImporting) return { status: 'cancelled' };
      set({ isImporting: true });
      try {
        return await importTask();
      } catch (error) {
        const status = isDiskFullError(error) ? 'diskFull' : 'saveFailed';
        recordError(`photo.${status}`);
        return { status };
      } finally {
        await awaitCleanup(removeCachedCopies(files));
        set({ isImporting: false });
      }
    }

    return {
      isImporting: false,

      start: async () => {
        // After a recovery the records may be incomplete, and a file may be a document's only copy.
        if (storageStore.getState().notice === null) {
          await awaitCleanup(removeOrphanedFiles(files, appStore.getState().storedData.docPhotos));
        }
        await runImport(savePendingPhoto);
      },

      checkCapacity: () => {
        const { storedData, reportExceededLimit } = appStore.getState();
        const hasCapacity = storedData.docPhotos.length < RECORD_LIMITS.photos;
        if (!hasCapacity) reportExceededLimit('photos');
        return hasCapacity;
      },

      importPhoto: async (source) =>
        get().checkCapacity()
          ? runImport(() => pickAndSavePhoto(source))
          : { status: 'limitReached' },

      renamePhoto: (id, title) => {
        appStore.getState().runUpdate(renamePhoto, { id, title });
      },

      deletePhoto: async (photoId) => {
        const isDeleted = await storageStore.getState().commitUpdate(deletePhoto, photoId);
        if (isDeleted) await awaitCleanup(removePhotoFiles(files, photoId));
        return isDeleted;
      },
    };
  });
}
