import type { DatePicker } from '@/services/date-picker/date-picker';
import type { Services } from '@/services/services';

import { createFakeBackupExclusion } from '../dev/fakes/fake-backup-exclusion';
import { createFakeBilling } from '../dev/fakes/fake-billing';
import { createFakeDevice } from '../dev/fakes/fake-device';
import { createFakeDocumentPicker } from '../dev/fakes/fake-document-picker';
import { createFakeFiles } from '../dev/fakes/fake-files';
import { createFakeKeyValueStorage } from '../dev/fakes/fake-key-value-storage';
import { createFakeNetworkStatus } from '../dev/fakes/fake-network-status';
import { createFakeNotifications } from '../dev/fakes/fake-notifications';
import { createFakePdfPrinter } from '../dev/fakes/fake-pdf-printer';
import { createFakePhotoPicker } from '../dev/fakes/fake-photo-picker';
import { createFakeShareSheet } from '../dev/fakes/fake-share-sheet';
import { createFaultInjector } from '../dev/fakes/fault-injector';
import { NOW } from './builders';

const datePicker: DatePicker = {
  presentation: 'inline',
  // Required at render, because tests in the `node` project cannot load react-native.
  get Component() {
    return require('../dev/fakes/fake-date-picker').fakeDatePicker.Component;
  },
};

function createFakes() {
  const faults = createFaultInjector();
  const files = createFakeFiles(faults);
  let currentTime = NOW;
  let idCount = 0;

  return {
    backupExclusion: createFakeBackupExclusion(),
    billing: createFakeBilling(),
    datePicker,
    device: createFakeDevice(),
    documentPicker: createFakeDocumentPicker(files),
    files,
    keyValueStorage: createFakeKeyValueStorage(faults),
    networkStatus: createFakeNetworkStatus(),
    notifications: createFakeNotifications(),
    pdfPrinter: createFakePdfPrinter(files),
    photoPicker: createFakePhotoPicker(files),
    shareSheet: createFakeShareSheet(),
    getCurrentTime: () => new Date(currentTime),
    createId: () => `test-id-${(idCount += 1)}`,
    /** Shared by `files` and `keyValueStorage`. */
    faults,
    setCurrentTime: (time: Date) => {
      currentTime = time;
    },
  } satisfies Services & Record<string, unknown>;
}

export type TestServices = ReturnType<typeof createFakes>;

/** Every service as an in-memory fake, with a clock at `NOW` that only `setCurrentTime` moves. */
export function createTestServices(overrides: Partial<TestServices> = {}): TestServices {
  return { ...createFakes(), ...overrides };
}
