import type { CalendarDate } from './calendar-date';
import { applyEntitlement } from './entitlement';
import { createExpiryReport, getKitCheckDueDate, type ExpiryReport } from './expiry';
import { countMissingEntries, summarizeKits, type KitSummary } from './kit-summary';
import type { AppData } from './schema';

export type NextAction = 'expired' | 'expiring' | 'missing' | 'checkDue' | 'allReady';

/** Everything that screens derive from the stored data on one day. */
export type Overview = {
  /** The entitled data. */
  data: AppData;
  today: CalendarDate;
  kits: KitSummary[];
  missingCount: number;
  expiryReport: ExpiryReport;
  isCheckDue: boolean;
};

export function createOverview(storedData: AppData, today: CalendarDate): Overview {
  const data = applyEntitlement(storedData);
  const kits = summarizeKits(data, today);
  const checkDueDate = getKitCheckDueDate(data);
  return {
    data,
    today,
    kits,
    missingCount: countMissingEntries(kits),
    expiryReport: createExpiryReport(kits, today),
    isCheckDue: checkDueDate !== null && checkDueDate <= today,
  };
}

export function getNextAction({ expiryReport, missingCount, isCheckDue }: Overview): NextAction {
  if (expiryReport.expired.length > 0) return 'expired';
  if (expiryReport.expiring.length > 0) return 'expiring';
  if (missingCount > 0) return 'missing';
  return isCheckDue ? 'checkDue' : 'allReady';
}

/** Returns undefined for an unknown `kitType`, a locked kit, and before onboarding. */
export function findKit({ kits }: Overview, kitType: string): KitSummary | undefined {
  return kits.find(({ kit }) => kit.type === kitType);
}
