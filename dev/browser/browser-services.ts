import { randomUUID } from 'expo-crypto';

import type { AppData } from '@/domain/schema';
import type { Services } from '@/services/services';
import { createPhoneKeyValueStorage } from '@/services/storage/phone-key-value-storage';
import { createFreshData } from '@/stores/app-store';

import { createFakeBackupExclusion } from '../fakes/fake-backup-exclusion';
import { createFakeBilling, type FakeBilling } from '../fakes/fake-billing';
import { fakeDatePicker } from '../fakes/fake-date-picker';
import { createFakeDevice, type FakeDevice } from '../fakes/fake-device';
import { createFakeKeyValueStorage } from '../fakes/fake-key-value-storage';
import { createFakeNetworkStatus, type FakeNetworkStatus } from '../fakes/fake-network-status';
import { createFakeNotifications, type FakeNotifications } from '../fakes/fake-notifications';
import { createFakePdfPrinter, type FakePdfPrinter } from '../fakes/fake-pdf-printer';
import type { FakeShareSheet } from '../fakes/fake-share-sheet';
import type { PreviewParameters } from '../preview-parameters';
import { createSample } from '../samples/create-sample';
import { seedStorage } from '../seed-storage';
import { createBrowserDocumentPicker } from './browser-document-picker';
import { createBrowserFiles } from './browser-files';
import { createBrowserPhotoPicker } from './browser-photo-picker';
import { createBrowserShareSheet } from './browser-share-sheet';

export type BrowserServices = Services & {
  billing: FakeBilling;
  device: FakeDevice;
  networkStatus: FakeNetworkStatus;
  notifications: FakeNotifications;
  pdfPrinter: FakePdfPrinter;
  shareSheet: FakeShareSheet;
};

function createSeedData(
  { sample, language, theme }: PreviewParameters,
  services: Services
): AppData {
  const data = sample ? createSample(sample, services.getCurrentTime()) : createFreshData(services);
  const settings = {
    ...data.settings,
    language: language ?? data.settings.language,
    theme: theme ?? data.settings.theme,
  };
  return { ...data, settings };
}

/** Parameters that seed data use memory only, so they never touch the persistent install. */
export async function createBrowserServices(
  parameters: PreviewParameters
): Promise<BrowserServices> {
  const { sample, language, theme, storage, billing, now } = parameters;
  const isPersistent = !(sample ?? language ?? theme ?? storage);
  const clockOffsetMs = now ? Date.parse(now) - Date.now() : 0;
  const files = await createBrowserFiles({ isPersistent });
  const memoryStorage = createFakeKeyValueStorage();

  const services: BrowserServices = {
    backupExclusion: createFakeBackupExclusion(),
    billing: createFakeBilling(billing),
    datePicker: fakeDatePicker,
    device: createFakeDevice(language ? [language] : [...navigator.languages]),
    documentPicker: createBrowserDocumentPicker(files),
    files,
    keyValueStorage: isPersistent ? createPhoneKeyValueStorage() : memoryStorage,
    networkStatus: createFakeNetworkStatus(),
    notifications: createFakeNotifications(),
    pdfPrinter: createFakePdfPrinter(files),
    photoPicker: createBrowserPhotoPicker(files),
    shareSheet: createBrowserShareSheet(),
    getCurrentTime: () => new Date(Date.now() + clockOffsetMs),
    createId: randomUUID,
  };

  if (!isPersistent) {
    const data = createSeedData(parameters, services);
    await seedStorage({ keyValueStorage: memoryStorage, files }, data, storage);
  }
  return services;
}
