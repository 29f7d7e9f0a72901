import { addCalendarDays, compareDates, type CalendarDate } from './calendar-date';
import type { KitSummary, StockReference } from './kit-summary';
import type { AppData } from './schema';

export const EXPIRY_NOTICE_DAYS = 30;
export const KIT_CHECK_INTERVAL_DAYS = 182;

export type DatedStock = StockReference & { expiry: CalendarDate };

/** Visible stock of all kits that expires on or before `lastDate`, soonest first. */
export function listStockExpiringBy(
  summaries: readonly KitSummary[],
  lastDate: CalendarDate
): DatedStock[] {
  const datedStock: DatedStock[] = [];
  for (const { kit, entries } of summaries) {
    for (const entry of entries) {
      for (const item of entry.stock) {
        const { expiry } = item;
        if (expiry !== null && expiry <= lastDate) datedStock.push({ item, entry, kit, expiry });
      }
    }
  }
  return datedStock.sort((first, second) => compareDates(first.expiry, second.expiry));
}

export type ExpiryReport = { expired: DatedStock[]; expiring: DatedStock[] };

/** Stock that has expired, and stock that expires within 30 days. */
export function createExpiryReport(
  summaries: readonly KitSummary[],
  today: CalendarDate
): ExpiryReport {
  const stock = listStockExpiringBy(summaries, addCalendarDays(today, EXPIRY_NOTICE_DAYS));
  return {
    expired: stock.filter(({ expiry }) => expiry < today),
    expiring: stock.filter(({ expiry }) => expiry >= today),
  };
}

/** Null without premium, and before onboarding. */
export function getKitCheckDueDate({ settings, kits }: AppData): CalendarDate | null {
  const homeKit = kits.find((kit) => kit.type === 'home');
  if (!settings.premium || !homeKit) return null;
  return addCalendarDays(settings.lastCheckAt ?? homeKit.createdAt, KIT_CHECK_INTERVAL_DAYS);
}
