import {
  addCalendarDays,
  compareDates,
  toCalendarDate,
  toLocalTime,
  type CalendarDate,
} from './calendar-date';
import { EXPIRY_NOTICE_DAYS, getKitCheckDueDate } from './expiry';
import type { Overview } from './overview';
import type { AppData, Reminder, Settings } from './schema';

const REMINDER_HOUR = 9;
const KIT_CHECK_REMINDER_ID = 'kit-check';
const EXPIRY_REMINDER_ID_PREFIX = 'expiry-';
// iOS keeps 64 pending requests.
const MAX_SCHEDULED_REMINDERS = 60;

export function areRemindersEnabled({ premium, notifications }: Settings): boolean {
  return premium && notifications;
}

/** Returns the id of the item that `reminderId` is for, or null for the kit check. */
export function getReminderItemId(reminderId: string): string | null {
  return reminderId === KIT_CHECK_REMINDER_ID
    ? null
    : reminderId.slice(EXPIRY_REMINDER_ID_PREFIX.length);
}

/** Returns `date`, or tomorrow when 09:00 on `date` has passed. */
function deferPastDate(date: CalendarDate, now: Date): CalendarDate {
  return toLocalTime(date, REMINDER_HOUR) > now ? date : addCalendarDays(toCalendarDate(now), 1);
}

/** 09:00 local time 30 days before `expiry`, or 09:00 tomorrow when that has passed. */
export function calculateExpiryReminderTime(expiry: string, now: Date): Date {
  const fireDate = deferPastDate(addCalendarDays(expiry, -EXPIRY_NOTICE_DAYS), now);
  return toLocalTime(fireDate, REMINDER_HOUR);
}

/**
 * Keeps one stored reminder per dated item and one for the kit check. A stored reminder keeps its
 * day for as long as its date stands, so a deferred reminder fires once however often the app opens.
 * Returns `data` itself when nothing changes.
 */
export function syncReminders(data: AppData, now: Date): AppData {
  if (!areRemindersEnabled(data.settings)) return removeOrphanReminders(data);
  const storedByItemId = new Map(data.reminders.map((reminder) => [reminder.itemId, reminder]));
  const reminders: Reminder[] = [];

  const dueDate = getKitCheckDueDate(data);
  if (dueDate !== null) {
    const stored = storedByItemId.get(null);
    reminders.push(stored?.expiry === dueDate ? stored : createCheckReminder(dueDate, now));
  }
  for (const { id, expiry } of data.items) {
    if (expiry === null) continue;
    const stored = storedByItemId.get(id);
    reminders.push(stored?.expiry === expiry ? stored : createExpiryReminder(id, expiry, now));
  }

  const isUnchanged =
    reminders.length === data.reminders.length &&
    reminders.every((reminder, index) => reminder === data.reminders[index]);
  return isUnchanged ? data : { ...data, reminders };
}

function createCheckReminder(dueDate: CalendarDate, now: Date): Reminder {
  const fireAt = deferPastDate(dueDate, now);
  return { id: KIT_CHECK_REMINDER_ID, itemId: null, kind: 'check', fireAt, expiry: dueDate };
}

function createExpiryReminder(itemId: string, expiry: CalendarDate, now: Date): Reminder {
  const fireAt = toCalendarDate(calculateExpiryReminderTime(expiry, now));
  return { id: EXPIRY_REMINDER_ID_PREFIX + itemId, itemId, kind: 'expiry', fireAt, expiry };
}

function removeOrphanReminders(data: AppData): AppData {
  if (data.reminders.length === 0) return data;
  const itemIds = new Set(data.items.map((item) => item.id));
  const reminders = data.reminders.filter(({ itemId }) => itemId === null || itemIds.has(itemId));
  return reminders.length === data.reminders.length ? data : { ...data, reminders };
}

/** True when the change saved or restored an expiry date, turned reminders on or marked a check. */
export function isReminderRequested(previous: AppData, next: AppData): boolean {
  if (!areRemindersEnabled(next.settings)) return false;
  if (!previous.settings.premium) return next.reminders.some(({ kind }) => kind === 'expiry');
  if (!previous.settings.notifications) return true;
  if (previous.settings.lastCheckAt !== next.settings.lastCheckAt) return true;
  if (previous.reminders === next.reminders) return false;
  const previousReminders = new Set(previous.reminders);
  return next.reminders.some((reminder) => !previousReminders.has(reminder));
}

export type ScheduledReminder = { reminder: Reminder; fireTime: Date };

/** The reminders that the system must hold at `now`: the kit check, then the soonest, 60 in all. */
export function calculateReminderSchedule(
  { data, kits }: Overview,
  now: Date
): ScheduledReminder[] {
  if (!data.settings.notifications) return [];
  const visibleItemIds = new Set<string>();
  for (const { entries } of kits) {
    for (const { stock } of entries) {
      for (const { id, expiry } of stock) if (expiry !== null) visibleItemIds.add(id);
    }
  }
  const firstDate = deferPastDate(toCalendarDate(now), now);
  const upcoming = data.reminders.filter(({ fireAt }) => fireAt >= firstDate);
  const checkReminders = upcoming.filter(({ kind }) => kind === 'check');
  const expiryReminders = upcoming
    .filter(({ itemId }) => itemId !== null && visibleItemIds.has(itemId))
    .sort((first, second) => compareDates(first.fireAt, second.fireAt));

  return [...checkReminders, ...expiryReminders]
    .slice(0, MAX_SCHEDULED_REMINDERS)
    .map((reminder) => ({ reminder, fireTime: toLocalTime(reminder.fireAt, REMINDER_HOUR) }));
}
