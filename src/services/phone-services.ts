import { randomUUID } from 'expo-crypto';

import { createPhoneBackupExclusion } from './backup-exclusion/phone-backup-exclusion';
import { createPhoneBilling } from './billing/phone-billing';
import { phoneDatePicker } from './date-picker/phone-date-picker';
import { createPhoneDevice } from './device/phone-device';
import { createPhoneDocumentPicker } from './document-picker/phone-document-picker';
import { createPhonePdfPrinter } from './export/phone-pdf-printer';
import { createPhoneFiles } from './files/phone-files';
import { createPhoneNetworkStatus } from './network/phone-network-status';
import { createPhoneNotifications } from './notifications/phone-notifications';
import { createPhonePhotoPicker } from './photos/phone-photo-picker';
import type { Services } from './services';
import { createPhoneShareSheet } from './share/phone-share-sheet';
import { createPhoneKeyValueStorage } from './storage/phone-key-value-storage';

export function createPhoneServices(): Services {
  return {
    backupExclusion: createPhoneBackupExclusion(),
    billing: createPhoneBilling(),
    datePicker: phoneDatePicker,
    device: createPhoneDevice(),
    documentPicker: createPhoneDocumentPicker(),
    files: createPhoneFiles(),
    keyValueStorage: createPhoneKeyValueStorage(),
    networkStatus: createPhoneNetworkStatus(),
    notifications: createPhoneNotifications(),
    pdfPrinter: createPhonePdfPrinter(),
    photoPicker: createPhonePhotoPicker(),
    shareSheet: createPhoneShareSheet(),
    getCurrentTime: () => new Date(),
    createId: randomUUID,
  };
}
