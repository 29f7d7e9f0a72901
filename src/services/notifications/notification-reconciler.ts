import type { LocalNotification, Notifications } from './notifications';

export type NotificationSchedule = {
  notifications: readonly LocalNotification[];
  /** Ids that are neither scheduled again nor cancelled. */
  retainedIds: ReadonlySet<string>;
};

/** Calls must not overlap. */
type NotificationReconciler = {
  /** Reads which notifications the system holds, so that the next `apply` repairs any drift. */
  readSystemState: () => Promise<void>;
  /** Cancels and schedules only what differs. A call that fails is retried by the next `apply`. */
  apply: (schedule: NotificationSchedule) => Promise<void>;
};

function getSignature({ fireTime, title, body }: LocalNotification): string {
  return JSON.stringify([fireTime.getTime(), title, body]);
}

export function createNotificationReconciler(
  notifications: Notifications,
  recordError: (code: string) => void
): NotificationReconciler {
  // A notification from an earlier launch has a null signature, so it is always scheduled again:
  // Android still lists the alarms that a force-stop removed.
  let signaturesById = new Map<string, string | null>();

  async function cancelNotification(id: string): Promise<void> {
    try {
      await notifications.cancel(id);
      signaturesById.delete(id);
    } catch {
      recordError('reminders.cancelFailed');
    }
  }

  async function scheduleNotification(notification: LocalNotification): Promise<void> {
    const signature = getSignature(notification);
    if (signaturesById.get(notification.id) === signature) return;
    try {
      await notifications.schedule(notification);
      signaturesById.set(notification.id, signature);
    } catch {
      recordError('reminders.scheduleFailed');
    }
  }

  return {
    readSystemState: async () => {
      const ids = await notifications.listScheduledIds();
      signaturesById = new Map(ids.map((id) => [id, signaturesById.get(id) ?? null]));
    },

    apply: async (schedule) => {
      const expectedIds = new Set(schedule.notifications.map(({ id }) => id));
      const obsoleteIds = [...signaturesById.keys()].filter(
        (id) => !expectedIds.has(id) && !schedule.retainedIds.has(id)
      );
      // Cancelling first keeps the count under the system's limit.
      await Promise.all(obsoleteIds.map(cancelNotification));
      await Promise.all(schedule.notifications.map(scheduleNotification));
    },
  };
}
