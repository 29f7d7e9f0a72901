import { createPhoneServices } from '@/services/phone-services';
import type { Services } from '@/services/services';

import { createFakeBackupExclusion } from './fakes/fake-backup-exclusion';
import { createFakeBilling } from './fakes/fake-billing';

/** The phone adapters, with fakes for the two native modules that Expo Go lacks. */
export function createDevPhoneServices(): Services {
  return {
    ...createPhoneServices(),
    backupExclusion: createFakeBackupExclusion(),
    billing: createFakeBilling(),
  };
}
