import { startOfDay } from 'date-fns/startOfDay';

import { getTemplate } from '@/domain/item-templates';
import { findStock } from '@/domain/kit-summary';
import type { Overview } from '@/domain/overview';
import { calculateReminderSchedule } from '@/domain/reminder-schedule';
import type { Reminder, Settings } from '@/domain/schema';
import { getFullStockName } from '@/i18n/item-labels';
import { createLocalizer, type Localizer } from '@/i18n/localizer';

import type { NotificationSchedule } from './notification-reconciler';
import type { LocalNotification } from './notifications';

export function getChannelName({ language, unit }: Settings): string {
  return createLocalizer(language, unit).t('reminders.title');
}

function describeReminder(
  { itemId, expiry }: Reminder,
  overview: Overview,
  localizer: Localizer
): Pick<LocalNotification, 'title' | 'body'> {
  const { t, format } = localizer;
  const stock = itemId === null ? null : findStock(overview.kits, itemId);
  if (!stock) return { title: t('home.checkDue'), body: t('reminders.checkBody') };
  // A notification shows on the lock screen. The template counts too, as the category can be edited.
  const { item } = stock.entry;
  const isPrivate = item.category === 'medication' || getTemplate(item)?.category === 'medication';
  return {
    title: isPrivate
      ? t('reminders.privateExpiryTitle')
      : t('reminders.expiryTitle', { name: getFullStockName(stock, localizer) }),
    body: t('reminders.expiryBody', {
      kit: t(`kits.names.${stock.kit.type}`),
      date: format.date(expiry),
    }),
  };
}

/** The reminder schedule at `now`, with text in the user's language. */
export function createNotificationSchedule(overview: Overview, now: Date): NotificationSchedule {
  const { language, unit } = overview.data.settings;
  const localizer = createLocalizer(language, unit);
  // Android delivers late, so a reminder due earlier today may not have fired yet.
  const dueTodayIds = calculateReminderSchedule(overview, startOfDay(now))
    .filter(({ fireTime }) => fireTime <= now)
    .map(({ reminder }) => reminder.id);

  return {
    notifications: calculateReminderSchedule(overview, now).map(({ reminder, fireTime }) => ({
      id: reminder.id,
      fireTime,
      ...describeReminder(reminder, overview, localizer),
    })),
    retainedIds: new Set(dueTodayIds),
  };
}
