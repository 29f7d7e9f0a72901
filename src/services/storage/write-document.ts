import { parseAppData } from '@/domain/parse-app-data';
import type { AppData } from '@/domain/schema';

import {
  promoteTemporaryCopy,
  removeCopy,
  type CopyName,
  type StorageServices,
} from './document-copies';
import type { UnreadableCopy } from './read-document';
import { APP_DATA_KEY } from './storage-keys';
import { TEMPORARY_COPY_PATH, UNREADABLE_DIRECTORY } from './storage-paths';

/**
 * Stores `data` as the primary copy and in a file. The write of the primary copy is the commit
 * point: when this rejects, the next load finds the previous document.
 */
export async function writeDocument(services: StorageServices, data: AppData): Promise<void> {
  // An invalid document would replace every good copy and then fail to load.
  const result = parseAppData(data);
  if (result.status === 'invalid') throw new Error(`data is invalid: ${result.reason}`);

  const text = JSON.stringify(data);
  try {
    await services.files.privateDirectory.write(TEMPORARY_COPY_PATH, text);
    await services.keyValueStorage.setItem(APP_DATA_KEY, text);
  } catch (error) {
    await removeCopy(services, 'temporary');
    throw error;
  }
  // When the move fails, the temporary file remains the second copy, and a load tries it first.
  await promoteTemporaryCopy(services).catch(() => undefined);
}

/** Protects what a load found from the next `writeDocument`. Can be repeated after a rejection. */
export async function preserveCopies(
  services: StorageServices,
  found: { unreadableCopies: readonly UnreadableCopy[]; copyName?: CopyName },
  loadTime: Date
): Promise<void> {
  for (const { copyName, text } of found.unreadableCopies) {
    const path = `${UNREADABLE_DIRECTORY}/${loadTime.getTime()}-${copyName}.txt`;
    await services.files.privateDirectory.write(path, text);
    await removeCopy(services, copyName);
  }
  if (found.copyName === 'temporary') await promoteTemporaryCopy(services);
}
