import { startOfDay } from 'date-fns/startOfDay';

import { LAST_CALENDAR_DATE } from '@/domain/calendar-date';
import { listStockExpiringBy, type DatedStock } from '@/domain/expiry';
import { getTemplate } from '@/domain/item-templates';
import type { Overview } from '@/domain/overview';
import { calculateReminderSchedule } from '@/domain/reminder-schedule';
import type { Item, Settings } from '@/domain/schema';
import { getFullStockName } from '@/i18n/item-labels';
import { createLocalizer, type Localizer } from '@/i18n/localizer';
import { memoizeByReference } from '@/lib/memoize-by-reference';

import type { NotificationSchedule } from './notification-reconciler';
import type { LocalNotification } from './notifications';

export function getChannelName({ language, unit }: Settings): string {
  return createLocalizer(language, unit).t('reminders.title');
}

type ReminderText = Pick<LocalNotification, 'title' | 'body'>;

function describeExpiryReminder(stock: DatedStock, localizer: Localizer): ReminderText {
  const { t, format } = localizer;
  // A notification shows on the lock screen. The template counts too, as the category can be edited.
  const { item } = stock.entry;
  const isPrivate = item.category === 'medication' || getTemplate(item)?.category === 'medication';
  return {
    title: isPrivate
      ? t('reminders.privateExpiryTitle')
      : t('reminders.expiryTitle', { name: getFullStockName(stock, localizer) }),
    body: t('reminders.expiryBody', {
      kit: t(`kits.names.${stock.kit.type}`),
      date: format.date(stock.expiry),
    }),
  };
}

// Translating 60 reminders takes longer than a frame, so an unedited item keeps its texts.
const getTextCache = memoizeByReference((_item: Item) => new Map<string, ReminderText>());

function describeReminder(stock: DatedStock | undefined, localizer: Localizer): ReminderText {
  const { t, language } = localizer;
  if (!stock) return { title: t('home.checkDue'), body: t('reminders.checkBody') };
  const textCache = getTextCache(stock.item);
  const cacheKey = `${language}/${stock.entry.source?.name ?? ''}`;
  const text = textCache.get(cacheKey) ?? describeExpiryReminder(stock, localizer);
  textCache.set(cacheKey, text);
  return text;
}

/** The reminder schedule at `now`, with text in the user's language. */
export function createNotificationSchedule(overview: Overview, now: Date): NotificationSchedule {
  const { language, unit } = overview.data.settings;
  const localizer = createLocalizer(language, unit);
  const stockByItemId = new Map<string | null, DatedStock>(
    listStockExpiringBy(overview.kits, LAST_CALENDAR_DATE).map((stock) => [stock.item.id, stock])
  );
  // Android delivers late, so a reminder due earlier today may not have fired yet.
  const dueTodayIds = calculateReminderSchedule(overview, startOfDay(now))
    .filter(({ fireTime }) => fireTime <= now)
    .map(({ reminder }) => reminder.id);

  return {
    notifications: calculateReminderSchedule(overview, now).map(({ reminder, fireTime }) => ({
      id: reminder.id,
      fireTime,
      ...describeReminder(stockByItemId.get(reminder.itemId), localizer),
    })),
    retainedIds: new Set(dueTodayIds),
  };
}
