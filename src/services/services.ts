import type { BackupExclusion } from './backup-exclusion/backup-exclusion';
import type { Billing } from './billing/billing';
import type { DatePicker } from './date-picker/date-picker';
import type { Device } from './device/device';
import type { DocumentPicker } from './document-picker/document-picker';
import type { PdfPrinter } from './export/pdf-printer';
import type { Files } from './files/files';
import type { NetworkStatus } from './network/network-status';
import type { Notifications } from './notifications/notifications';
import type { PhotoPicker } from './photos/photo-picker';
import type { ShareSheet } from './share/share-sheet';
import type { KeyValueStorage } from './storage/key-value-storage';

/** Every platform capability that the app uses. An entry point creates them and hands them in. */
export type Services = {
  backupExclusion: BackupExclusion;
  billing: Billing;
  datePicker: DatePicker;
  device: Device;
  documentPicker: DocumentPicker;
  files: Files;
  keyValueStorage: KeyValueStorage;
  networkStatus: NetworkStatus;
  notifications: Notifications;
  pdfPrinter: PdfPrinter;
  photoPicker: PhotoPicker;
  shareSheet: ShareSheet;
  getCurrentTime: () => Date;
  createId: () => string;
};
