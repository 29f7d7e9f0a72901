import { applyEntitlement } from './entitlement';
import { DEFAULT_DURATION_DAYS } from './initial-data';
import { countPeople } from './people';
import type { AppData } from './schema';
import { isHeld } from './stock';
import type { Update } from './updates/apply-update';
import { addMissingMembers } from './updates/members';

/** Replaces the data with that of a backup, and keeps what belongs to this phone. */
export const applyBackup: Update<AppData> = (data, backupData, context) => {
  const { premium, notificationPermissionRequested } = data.settings;
  const nextData: AppData = {
    ...backupData,
    settings: { ...backupData.settings, premium, notificationPermissionRequested },
    // `syncReminders` keeps those whose item and date still match, so none fires a second time.
    reminders: data.reminders,
    purchase: data.purchase,
    purchaseInProgress: data.purchaseInProgress,
  };
  return premium ? addMissingMembers(nextData, context) : nextData;
};

export type BackupContents = {
  personCount: number;
  /** Items that are ticked or have stock. */
  heldItemCount: number;
  planEntryCount: number;
  photoCount: number;
  /** True when the free plan hides a part of the data. */
  hasPremiumData: boolean;
};

function hasPremiumData(data: AppData): boolean {
  const freeData = applyEntitlement({ ...data, settings: { ...data.settings, premium: false } });
  const freeItems = new Set(freeData.items);
  return (
    [data.members, data.pets, data.planEntries, data.docPhotos].some(({ length }) => length > 0) ||
    data.household.durationDays !== DEFAULT_DURATION_DAYS ||
    data.items.some((item) => isHeld(item) && !freeItems.has(item))
  );
}

export function summarizeBackup(data: AppData): BackupContents {
  return {
    personCount: countPeople(data.household),
    heldItemCount: data.items.filter(isHeld).length,
    planEntryCount: data.planEntries.length,
    photoCount: data.docPhotos.length,
    hasPremiumData: hasPremiumData(data),
  };
}
