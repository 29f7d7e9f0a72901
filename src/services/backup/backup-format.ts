import { z } from 'zod';

import { parseAppData } from '@/domain/parse-app-data';
import type { AppData } from '@/domain/schema';
import { parseJson } from '@/lib/parse-json';

import { BackupRefusalError } from './backup-refusal';

export const MANIFEST_NAME = 'tideover-backup.json';
export const MAX_ARCHIVE_MEGABYTES = 300;
export const MAX_ENTRY_MEGABYTES = 20;

const FORMAT_VERSION = 1;

/** Takes a value from 0 to 1. Awaited between files, so it can yield, or reject to cancel. */
export type ReportProgress = (fraction: number) => Promise<void>;

export type Manifest = { createdAt: Date; data: AppData };

const newerManifestSchema = z.object({ formatVersion: z.int().gt(FORMAT_VERSION) });

const manifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: z.iso.datetime(),
  data: z.looseObject({ settings: z.looseObject({}).optional() }),
});

/** Leaves out the fields that belong to the phone: `JSON.stringify` omits undefined values. */
export function serializeManifest({ createdAt, data }: Manifest): string {
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    createdAt: createdAt.toISOString(),
    data: {
      ...data,
      settings: {
        ...data.settings,
        premium: undefined,
        notificationPermissionRequested: undefined,
      },
      reminders: undefined,
      purchase: undefined,
      purchaseInProgress: undefined,
    },
  });
}

/** The result has no premium, purchase or reminders, whatever `text` says. */
export function parseManifest(text: string): Manifest {
  const value = parseJson(text);
  if (newerManifestSchema.safeParse(value).success) {
    throw new BackupRefusalError('newerVersion', `formatVersion is above ${FORMAT_VERSION}`);
  }
  const manifest = manifestSchema.safeParse(value).data;
  if (!manifest) throw new BackupRefusalError('damaged', `${MANIFEST_NAME} is invalid`);

  const result = parseAppData({
    ...manifest.data,
    settings: { ...manifest.data.settings, premium: false, notificationPermissionRequested: false },
    reminders: [],
    purchase: null,
    purchaseInProgress: false,
  });
  if (result.status === 'newerVersion') {
    throw new BackupRefusalError('newerVersion', 'schemaVersion is above the supported one');
  }
  if (result.status === 'invalid') throw new BackupRefusalError('damaged', result.reason);
  return { createdAt: new Date(manifest.createdAt), data: result.data };
}
