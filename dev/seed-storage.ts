import { SCHEMA_VERSION, type AppData } from '@/domain/schema';
import type { Files } from '@/services/files/files';
import { APP_DATA_KEY } from '@/services/storage/storage-keys';
import { BACKUP_COPY_PATH } from '@/services/storage/storage-paths';

import type { FakeKeyValueStorage } from './fakes/fake-key-value-storage';
import type { PreviewParameters } from './preview-parameters';
import { writeSamplePhotos } from './samples/sample-photos';

type StorageFakes = { keyValueStorage: FakeKeyValueStorage; files: Files };

/** Stores `data` as an earlier launch would have, then applies `fault`. */
export async function seedStorage(
  { keyValueStorage, files }: StorageFakes,
  data: AppData,
  fault?: PreviewParameters['storage']
): Promise<void> {
  const schemaVersion = fault === 'newerVersion' ? SCHEMA_VERSION + 1 : data.schemaVersion;
  const json = JSON.stringify({ ...data, schemaVersion });
  const isTruncated = fault === 'corrupt' || fault === 'backup';
  keyValueStorage.values.set(APP_DATA_KEY, isTruncated ? json.slice(0, -1) : json);
  await writeSamplePhotos(files, data.docPhotos);

  if (fault === 'backup') await files.privateDirectory.write(BACKUP_COPY_PATH, json);
  if (fault === 'readFailure') keyValueStorage.faults.failReads();
  if (fault === 'writeFailure') keyValueStorage.faults.fillDisk();
}
