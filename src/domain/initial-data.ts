import type { Language } from './languages';
import { SCHEMA_VERSION, type AppData } from './schema';

export const DEFAULT_DURATION_DAYS = 3;

export function createInitialData(language: Language): AppData {
  return {
    schemaVersion: SCHEMA_VERSION,
    settings: {
      language,
      unit: 'L',
      waterLevel: 3,
      theme: 'system',
      notifications: true,
      notificationPermissionRequested: false,
      diagnostics: false,
      premium: false,
      lastCheckAt: null,
    },
    household: {
      adults: 1,
      children: 0,
      babies: 0,
      durationDays: DEFAULT_DURATION_DAYS,
      treatments: [],
    },
    members: [],
    pets: [],
    kits: [],
    items: [],
    planEntries: [],
    docPhotos: [],
    reminders: [],
    purchase: null,
    purchaseInProgress: false,
  };
}

export function isOnboarded(data: AppData): boolean {
  return data.kits.length > 0;
}
