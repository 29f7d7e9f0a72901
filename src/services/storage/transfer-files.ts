import type { Files } from '../files/files';
import { EXPORTS_DIRECTORY, PICKED_FILES_DIRECTORY } from './storage-paths';

// expo-print renders into Print.
const TRANSFER_DIRECTORIES = [EXPORTS_DIRECTORY, PICKED_FILES_DIRECTORY, 'Print'];

/** Removes the cached PDFs and backup archives. */
export async function removeTransferFiles({ cacheDirectory }: Files): Promise<void> {
  for (const path of TRANSFER_DIRECTORIES) await cacheDirectory.remove(path);
}
