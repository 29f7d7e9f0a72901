import type { Files } from '../files/files';
import { removeCachedCopies } from '../photos/photo-files';
import { PHOTO_DIRECTORY } from '../photos/photo-paths';
import { COPY_NAMES, removeCopy, type StorageServices } from './document-copies';
import { DIAGNOSTICS_KEY } from './storage-keys';
import { ERASE_MARKER_PATH, UNREADABLE_DIRECTORY } from './storage-paths';
import { removeTransferFiles } from './transfer-files';

export function hasEraseMarker({ privateDirectory }: Files): boolean {
  return privateDirectory.exists(ERASE_MARKER_PATH);
}

/** The commit point of an erase: once this resolves true, no launch loads the data again. */
export async function writeEraseMarker(files: Files): Promise<boolean> {
  // A write can create the file and still reject.
  await files.privateDirectory.write(ERASE_MARKER_PATH, '').catch(() => undefined);
  return hasEraseMarker(files);
}

/** Removes everything stored, and the marker last. Can be repeated after a rejection. */
export async function removeAllData(services: StorageServices): Promise<void> {
  const { files, keyValueStorage } = services;
  await files.privateDirectory.remove(PHOTO_DIRECTORY);
  await files.privateDirectory.remove(UNREADABLE_DIRECTORY);
  for (const copyName of COPY_NAMES) await removeCopy(services, copyName);
  await keyValueStorage.removeItem(DIAGNOSTICS_KEY);
  await removeTransferFiles(files);
  await removeCachedCopies(files);
  await files.privateDirectory.remove(ERASE_MARKER_PATH);
}
