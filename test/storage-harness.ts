import type { AppData } from '@/domain/schema';
import { listPhotoPaths } from '@/services/photos/photo-paths';

import { seedStorage } from '../dev/seed-storage';
import { requireValue } from './builders';
import { launchStores, type LaunchedStores } from './launch-stores';
import { createTestServices, type TestServices } from './test-services';

/** Launches on a phone that holds `data`, with different bytes in every photo file. */
export async function launchWithData(data: AppData, photoSalt = '') {
  const services = createTestServices();
  await seedStorage(services, data);
  for (const path of listRecordedPaths(data)) {
    await services.files.privateDirectory.write(path, `${photoSalt}${path}`);
  }
  return launchStores(services);
}

function listRecordedPaths(data: AppData) {
  return data.docPhotos.flatMap(({ id }) => listPhotoPaths(id));
}

/** The content of each record's photo and thumbnail, in record order. */
export function readPhotos({ services, getData }: LaunchedStores) {
  const { privateDirectory } = services.files;
  return Promise.all(listRecordedPaths(getData()).map((path) => privateDirectory.readBytes(path)));
}

/** Every stored key and file URI. */
export function listStoredNames({ keyValueStorage, files }: TestServices) {
  return [...keyValueStorage.values.keys(), ...files.contents.keys()];
}

export async function saveArchive({ services, getBackup }: LaunchedStores) {
  await getBackup().saveBackup();
  const { uri } = requireValue(services.shareSheet.sharedFiles.at(-1));
  return requireValue(services.files.contents.get(uri));
}

/** Resolves the step that the check ends in. */
export async function pickArchive({ services, getBackup }: LaunchedStores, bytes: Uint8Array) {
  services.documentPicker.selectFile(bytes);
  await getBackup().pickBackup();
  return getBackup().step;
}

export async function loadArchive(stores: LaunchedStores, bytes: Uint8Array) {
  await pickArchive(stores, bytes);
  await stores.getBackup().importBackup();
  return stores.getBackup().step;
}
