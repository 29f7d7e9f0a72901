import type { AppData } from '@/domain/schema';

import type { Services } from '../services';
import { isBackupCopyCurrent, type StorageServices } from './document-copies';
import { hasEraseMarker, removeAllData, writeEraseMarker } from './erase-data';
import { readDocument } from './read-document';
import { preserveCopies, writeDocument } from './write-document';

export type StorageNotice = 'backupUsed' | 'dataLost';

export type OpenResult =
  | { status: 'readFailed' | 'newerVersion' }
  | { status: 'ready'; data: AppData; notice: StorageNotice | null };

/** The stored document. Its caller runs one call at a time. */
export type DocumentStorage = {
  /** Writes nothing: the next `save` repairs the copies or finishes an interrupted erase. */
  open: (freshData: AppData) => Promise<OpenResult>;
  /** Brings the storage in line with `data`. Writes nothing when it already is. */
  save: (data: AppData) => Promise<void>;
  /** Resolves false when nothing changed. After true, the next `save` removes the stored data. */
  beginErase: (freshData: AppData) => Promise<boolean>;
  isErasePending: () => boolean;
};

export function createDocumentStorage(
  services: StorageServices & Pick<Services, 'getCurrentTime'>,
  cancelReminders: () => Promise<void>
): DocumentStorage {
  /** The document that needs no write: the stored one, or the fresh one while nothing is stored. */
  let savedData: AppData | null = null;
  /** Must succeed before the next write. */
  let pendingTask: (() => Promise<void>) | null = null;

  async function finishErase(): Promise<void> {
    await cancelReminders();
    await removeAllData(services);
  }

  function startFresh(freshData: AppData, notice: StorageNotice | null): OpenResult {
    savedData = freshData;
    return { status: 'ready', data: freshData, notice };
  }

  return {
    open: async (freshData) => {
      if (hasEraseMarker(services.files)) {
        pendingTask = finishErase;
        return startFresh(freshData, null);
      }
      const result = await readDocument(services);
      if (result.status === 'readFailed' || result.status === 'newerVersion') return result;
      if (result.status === 'empty') return startFresh(freshData, null);

      const loadTime = services.getCurrentTime();
      pendingTask = () => preserveCopies(services, result, loadTime);
      if (result.status === 'lost') return startFresh(freshData, 'dataLost');

      const isPrimary = result.copyName === 'primary';
      savedData = isPrimary && isBackupCopyCurrent(services) ? result.data : null;
      return { status: 'ready', data: result.data, notice: isPrimary ? null : 'backupUsed' };
    },

    save: async (data) => {
      await pendingTask?.();
      pendingTask = null;
      if (data === savedData) return;
      await writeDocument(services, data);
      savedData = data;
    },

    beginErase: async (freshData) => {
      if (!(await writeEraseMarker(services.files))) return false;
      pendingTask = finishErase;
      savedData = freshData;
      return true;
    },

    isErasePending: () => pendingTask === finishErase,
  };
}
