import { createStore, type StoreApi } from 'zustand/vanilla';

import { areRemindersEnabled, isReminderRequested } from '@/domain/reminder-schedule';
import { isStockOnlyChange } from '@/domain/stock-change';
import { changeSettings } from '@/domain/updates/settings';
import { createTaskQueue } from '@/lib/task-queue';
import { createNotificationReconciler } from '@/services/notifications/notification-reconciler';
import type { NotificationPermission } from '@/services/notifications/notifications';
import {
  createNotificationSchedule,
  getChannelName,
} from '@/services/notifications/reminder-notifications';
import type { Services } from '@/services/services';

import type { AppState, AppStore } from './app-store';
import type { DiagnosticsStore } from './diagnostics-store';

type ReminderState = {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  /** Follows the app store from now on, and re-arms every reminder. */
  start: () => Promise<void>;
  /** Reads the permission, the system's schedule and the time zone again. */
  refresh: () => Promise<void>;
  /** Shows the system prompt, unless permission is granted or the system no longer asks. */
  requestPermission: () => Promise<void>;
};

export type ReminderStore = StoreApi<ReminderState>;

type Dependencies = {
  appStore: AppStore;
  diagnosticsStore: DiagnosticsStore;
  services: Pick<Services, 'notifications' | 'getCurrentTime'>;
};

export function createReminderStore(dependencies: Dependencies): ReminderStore {
  const { appStore, diagnosticsStore, services } = dependencies;
  const { notifications, getCurrentTime } = services;
  const recordError = (code: string): void => diagnosticsStore.getState().record(code);
  const reconciler = createNotificationReconciler(notifications, recordError);
  const enqueueTask = createTaskQueue();
  let isReconcileScheduled = false;
  let hasPrompted = false;
  let channelName: string | null = null;

  function runSerially(task: () => Promise<void>): Promise<void> {
    return enqueueTask(task).catch(() => recordError('reminders.reconcileFailed'));
  }

  async function updateChannel(): Promise<void> {
    const name = getChannelName(appStore.getState().storedData.settings);
    if (name !== channelName) await notifications.setChannelName(name);
    channelName = name;
  }

  return createStore<ReminderState>()((set, get) => {
    async function reconcileReminders(): Promise<void> {
      const { settings } = appStore.getState().storedData;
      if (!areRemindersEnabled(settings) || !get().permission?.granted) {
        return reconciler.apply({ notifications: [], retainedIds: new Set() });
      }
      await updateChannel();
      const { overview } = appStore.getState();
      return reconciler.apply(createNotificationSchedule(overview, getCurrentTime()));
    }

    function handleChange({ storedData, overview }: AppState, previous: AppState): void {
      const isSameDay = overview.today === previous.overview.today;
      if (isSameDay && isStockOnlyChange(previous.storedData, storedData)) return;
      // Android keeps asking after a dismissed prompt, so saving dates prompts once per launch.
      if (!hasPrompted && isReminderRequested(previous.storedData, storedData)) {
        void get().requestPermission();
      }
      if (isReconcileScheduled) return;
      isReconcileScheduled = true;
      // The timer lets the change render first, and merges the changes of one tap.
      setTimeout(() => {
        isReconcileScheduled = false;
        void runSerially(reconcileReminders);
      }, 0);
    }

    async function promptForPermission(): Promise<void> {
      let permission = await notifications.getPermission();
      if (!permission.granted && permission.canAskAgain) {
        await updateChannel();
        permission = await notifications.requestPermission();
        appStore.getState().runUpdate(changeSettings, { notificationPermissionRequested: true });
      }
      set({ permission });
      await reconcileReminders();
    }

    return {
      permission: null,

      start: () => {
        appStore.subscribe(handleChange);
        return get().refresh();
      },

      refresh: () =>
        runSerially(async () => {
          set({ permission: await notifications.getPermission() });
          await reconciler.readSystemState();
          await reconcileReminders();
        }),

      requestPermission: () => {
        hasPrompted = true;
        return runSerially(promptForPermission);
      },
    };
  });
}
