import type { Services } from '../services';
import { APP_DATA_KEY } from './storage-keys';
import { BACKUP_COPY_PATH, TEMPORARY_COPY_PATH } from './storage-paths';

export type StorageServices = Pick<Services, 'keyValueStorage' | 'files'>;

/** In load order. The primary copy is in the key-value storage, and the other two are files. */
export const COPY_NAMES = ['primary', 'temporary', 'backup'] as const;
export type CopyName = (typeof COPY_NAMES)[number];

const COPY_PATHS = { temporary: TEMPORARY_COPY_PATH, backup: BACKUP_COPY_PATH };

/** Resolves null for a missing copy, and rejects on an I/O error. */
export async function readCopy(
  services: StorageServices,
  copyName: CopyName
): Promise<string | null> {
  if (copyName === 'primary') return services.keyValueStorage.getItem(APP_DATA_KEY);
  const { privateDirectory } = services.files;
  const path = COPY_PATHS[copyName];
  if (!privateDirectory.exists(path)) return null;
  // On iOS `File.text` rejects a file that ends inside a character, which looks like an I/O error.
  return new TextDecoder().decode(await privateDirectory.readBytes(path));
}

/** False when the last save stopped before it had replaced the backup copy. */
export function isBackupCopyCurrent({ files: { privateDirectory } }: StorageServices): boolean {
  return privateDirectory.exists(BACKUP_COPY_PATH) && !privateDirectory.exists(TEMPORARY_COPY_PATH);
}

export async function removeCopy(services: StorageServices, copyName: CopyName): Promise<void> {
  if (copyName === 'primary') await services.keyValueStorage.removeItem(APP_DATA_KEY);
  else await services.files.privateDirectory.remove(COPY_PATHS[copyName]);
}

export async function promoteTemporaryCopy({ files }: StorageServices): Promise<void> {
  const { privateDirectory } = files;
  await privateDirectory.moveFrom(privateDirectory.getUri(TEMPORARY_COPY_PATH), BACKUP_COPY_PATH);
}
